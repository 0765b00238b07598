import { AppError } from '@lapel/domain/core/errors';
import { configureStore, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';

import { authUserChanged } from '../features/auth/sessionSlice';
import { syncOwner } from '../features/sync/syncThunks';
import type { Services } from '../services/Services';
import { deviceChanged } from './deviceSlice';
import { updateSnapshot } from './documentSnapshot';
import { loadPersistConfig, STORE_FORMAT_VERSION } from './persistence';
import { createRetryScheduler } from './retryScheduler';
import { rootReducer, type RootState } from './rootReducer';
import { sessionGuard } from './sessionGuard';
import type { AppDispatch, ThunkContext } from './types';

export interface AppStore extends Store<RootState & PersistPartial> {
    dispatch: AppDispatch;
    persistState(): Promise<void>;
    /** Ends the subscriptions to services and any scheduled sync retry. */
    dispose(): void;
}

/** Resolves with the rehydrated store, or rejects with `storageFailed` and writes nothing. */
export async function createStore(services: Services): Promise<AppStore> {
    const { keyValueStorage } = services;
    const persistConfig = await loadPersistConfig(keyValueStorage);

    // redux-persist swallows a failed write; the user has to hear of it.
    async function writeItem(key: string, value: string): Promise<void> {
        const hasStorageFailed = await keyValueStorage.setItem(key, value).then(
            () => false,
            () => true,
        );
        if (hasStorageFailed !== store.getState().device.hasStorageFailed) {
            store.dispatch(deviceChanged({ hasStorageFailed }));
        }
    }

    async function persistState(): Promise<void> {
        // Without a new snapshot, the documents stay in redux-persist's value.
        await Promise.allSettled([snapshotScheduler.run()]);
        await persistor.flush();
        if (store.getState().device.hasStorageFailed) {
            throw new AppError('storageFailed', 'Cannot write the state to keyValueStorage');
        }
    }

    const syncScheduler = createRetryScheduler((): Promise<void> => store.dispatch(syncOwner()));
    const snapshotScheduler = createRetryScheduler((): Promise<void> =>
        store.dispatch(updateSnapshot(STORE_FORMAT_VERSION)),
    );
    const extraArgument: ThunkContext = { services, syncScheduler, persistState };
    const store = configureStore({
        reducer: persistReducer(
            { ...persistConfig, storage: { ...keyValueStorage, setItem: writeItem } },
            rootReducer,
        ),
        middleware: (getDefaultMiddleware) =>
            // The two development checks walk the whole wardrobe on every action.
            getDefaultMiddleware({
                thunk: { extraArgument },
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(sessionGuard),
    });
    const persistor = await new Promise<Persistor>((resolve) => {
        const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
    });

    let lastCursor: number | null | undefined;
    const unsubscribeFromStore = store.subscribe(() => {
        const { cursor } = store.getState().documents;
        if (cursor !== lastCursor) {
            lastCursor = cursor;
            snapshotScheduler.request();
        }
    });

    store.dispatch(deviceChanged({ timeZone: services.clock.getTimeZone() }));
    const unsubscribeFromAuth = services.auth.subscribe((user) => {
        store.dispatch(authUserChanged(user));
        syncScheduler.request();
    });
    const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
        const isReconnected = isOnline && !store.getState().device.isOnline;
        store.dispatch(deviceChanged({ isOnline }));
        if (isReconnected) {
            syncScheduler.request();
        }
    });

    function dispose(): void {
        unsubscribeFromAuth();
        unsubscribeFromConnectivity();
        unsubscribeFromStore();
        syncScheduler.stop();
        snapshotScheduler.stop();
    }

    return { ...store, persistState, dispose };
}
