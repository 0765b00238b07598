import { DAY_MS } from '@lapel/domain/core/dates';
import { createDocument, updateDocument } from '@lapel/domain/sync/change';

import { disconnectSyncServer } from '../../../dev/testing/disconnectSyncServer';
import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { TEST_NOW, TEST_USER } from '../../../dev/testing/testServices';
import { createTestStore } from '../../../dev/testing/testStore';
import { userDataCleared } from '../features/auth/sessionSlice';
import { selectDocument, selectDocuments } from '../features/sync/syncSelectors';
import { commitChanges, syncNow, updateProfile } from '../features/sync/syncThunks';

const STORAGE_KEY = 'persist:lapel';

describe('outbox', () => {
    it('refuses an invalid change before queueing anything', async () => {
        const { store } = await createTestStore();
        const changes = [
            createDocument('garments', buildGarment()),
            createDocument('garments', buildGarment({ warmth: 9 })),
        ];

        expect(() => store.dispatch(commitChanges(changes))).toThrow(/warmth/);

        expect(store.getState().outbox.pending).toEqual([]);
    });

    it('persists an operation before sending it', async () => {
        const { store, services } = await createTestStore();
        let storedText;
        jest.spyOn(services.syncServer, 'push').mockImplementationOnce(async () => {
            storedText = await services.keyValueStorage.getItem(STORAGE_KEY);
            return { revision: null, entries: [] };
        });

        store.dispatch(
            commitChanges([createDocument('garments', buildGarment({ name: 'Linen shirt' }))]),
        );
        await store.dispatch(syncNow());

        expect(storedText).toContain('Linen shirt');
    });

    it('sets aside an operation first sent over 180 days ago', async () => {
        const { store, services } = await createTestStore();
        const reconnectSyncServer = disconnectSyncServer(services);
        store.dispatch(updateProfile({ dressiness: 5 }));
        await expect(store.dispatch(syncNow())).rejects.toThrow();
        reconnectSyncServer();
        services.clock.setNow(TEST_NOW + 181 * DAY_MS);

        await store.dispatch(syncNow());

        expect(store.getState().outbox.rejected).toMatchObject([{ reason: 'operationExpired' }]);
    });

    it('keeps the identity of the garments that an edit does not touch', async () => {
        const [first, second] = [buildGarment(), buildGarment()];
        const { store, services } = await createTestStore({ garments: [first, second] });
        disconnectSyncServer(services);
        store.dispatch(commitChanges([updateDocument('garments', first.id, { price: 1 })]));
        const editedFirst = selectDocument(store.getState(), 'garments', first.id);

        store.dispatch(commitChanges([updateDocument('garments', second.id, { price: 2 })]));

        expect(selectDocument(store.getState(), 'garments', first.id)).toBe(editedFirst);
    });
});

describe('session', () => {
    it('sends the outbox once the same user signs in after an expired token', async () => {
        const { store, services } = await createTestStore();
        services.auth.setUser(null);
        store.dispatch(updateProfile({ dressiness: 5 }));
        await store.dispatch(syncNow());
        expect(store.getState().outbox.pending).toHaveLength(1);

        services.auth.setUser(TEST_USER);
        await store.dispatch(syncNow());

        expect(store.getState().outbox.pending).toEqual([]);
    });

    it('sends nothing while another user’s token is present', async () => {
        const { store, services } = await createTestStore();
        const push = jest.spyOn(services.syncServer, 'push');
        services.auth.setUser({ uid: 'other', email: 'other@example.com' });

        store.dispatch(updateProfile({ dressiness: 5 }));
        await store.dispatch(syncNow());

        expect(push).not.toHaveBeenCalled();
    });

    it('drops a result that arrives after another user has signed in', async () => {
        const { store, services } = await createTestStore();
        let finishCall;
        const lateThunk = store.dispatch(async (dispatch) => {
            await new Promise((resolve) => (finishCall = resolve));
            dispatch(commitChanges([createDocument('garments', buildGarment())]));
        });
        store.dispatch(userDataCleared());
        await services.auth.signIn('other@example.com', 'password');

        finishCall();

        await expect(lateThunk).rejects.toMatchObject({ reason: 'sessionEnded' });
        expect(selectDocuments(store.getState(), 'garments')).toEqual([]);
    });
});
