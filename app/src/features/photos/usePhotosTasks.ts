import { useEffect, useRef } from 'react';

import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createRetryScheduler, type RetryScheduler } from '../../store/retryScheduler';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { selectCanReachServer } from '../auth/sessionSelectors';
import { selectProfile } from '../sync/syncSelectors';
import { deleteExpiredPhotos } from './deletionThunks';
import { selectNextImportItem } from './importSelectors';
import { processImportItems, storeImportItems } from './importThunks';
import { reconcileFiles } from './photoFileThunks';
import { selectDeviceOnlyPhotoCount, selectPhotoDeletions } from './photosSelectors';
import { uploadPendingPhotos } from './transferThunks';
import { usePickRecovery } from './usePickRecovery';

/**
 * Runs a task, one run at a time and with retries, each time `selectTrigger` returns a new truthy
 * value. The task finds its own work in the state.
 */
function useRetriedTask(
    createTask: () => AppThunk<Promise<void>>,
    selectTrigger: (state: RootState) => unknown,
): void {
    const dispatch = useAppDispatch();
    const trigger = useAppSelector(selectTrigger);
    const scheduler = useRef<RetryScheduler>(null);
    useEffect(() => {
        scheduler.current = createRetryScheduler(() => dispatch(createTask()));
        return scheduler.current.stop;
    }, [dispatch, createTask]);
    useEffect(() => {
        if (trigger) {
            scheduler.current?.request();
        }
    }, [trigger]);
}

export function usePhotosTasks(): void {
    const dispatch = useAppDispatch();
    const now = useNow();
    usePickRecovery();
    useEffect(() => {
        dispatch(reconcileFiles()).catch(console.warn);
    }, [dispatch]);
    useRetriedTask(storeImportItems, (state) => selectNextImportItem(state, 'queued')?.id);
    useRetriedTask(
        processImportItems,
        (state) => selectCanReachServer(state) && selectNextImportItem(state, 'stored')?.id,
    );
    useRetriedTask(
        uploadPendingPhotos,
        (state) =>
            selectCanReachServer(state) &&
            selectProfile(state).photoConsent &&
            selectDeviceOnlyPhotoCount(state),
    );
    // While a deletion waits, each tick of `now` checks whether it has become due.
    useRetriedTask(deleteExpiredPhotos, (state) => {
        const deletionCount = selectPhotoDeletions(state).length;
        return selectCanReachServer(state) && deletionCount > 0 && `${deletionCount}@${now}`;
    });
}
