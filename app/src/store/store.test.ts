import { analyseGarmentContract, removeBackgroundContract } from '@lapel/domain/contracts/vision';
import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import { OCCASIONS } from '@lapel/domain/garments/attributes';
import { createDocument, updateDocument } from '@lapel/domain/sync/change';

import { createMemoryStorage } from '../../../dev/fakes/fakeDevice';
import { buildGarment, buildProfile } from '../../../dev/testing/factories/coreFactories';
import { buildGarments } from '../../../dev/testing/factories/laundryFactories';
import { createTestServices, TEST_NOW, TEST_USER } from '../../../dev/testing/testServices';
import { createTestStore } from '../../../dev/testing/testStore';
import { userDataCleared } from '../features/auth/sessionSlice';
import { selectDocument, selectDocuments } from '../features/sync/syncSelectors';
import { commitChanges, syncNow, updateProfile } from '../features/sync/syncThunks';
import { callFunction } from './callFunction';
import { createStore } from './createStore';
import { MAX_RECENT_ENTRY_COUNT } from './documentSnapshot';

const STORAGE_KEY = 'persist:lapel';
const SNAPSHOT_KEY = 'lapel:documents';
const CUTOUT = { photoKey: 'photo', cutoutKey: 'photo_cutout', isDoubtful: false };

function disconnectServer(services) {
    const error = new AppError('offline', 'no network');
    const spies = [
        jest.spyOn(services.syncServer, 'push').mockRejectedValue(error),
        jest.spyOn(services.syncServer, 'pull').mockRejectedValue(error),
    ];
    return () => spies.forEach((spy) => spy.mockRestore());
}

describe('persistence', () => {
    it('restores 3 MB of state and its offline edits after a restart', async () => {
        const garments = buildGarments(5000, { name: 'x'.repeat(80), occasions: [...OCCASIONS] });
        const storedValues = new Map<string, string>();
        const services = {
            ...createTestServices(),
            keyValueStorage: createMemoryStorage(storedValues),
        };
        const { store } = await createTestStore({ garments, services });
        disconnectServer(services);
        store.dispatch(
            commitChanges([updateDocument('garments', garments[0]!.id, { name: 'Edited' })]),
        );
        await store.persistState();
        expect([...storedValues.values()].join('').length).toBeGreaterThan(3_000_000);

        const restartedState = (await createTestStore({ services })).store.getState();

        expect(selectDocuments(restartedState, 'garments')).toHaveLength(5000);
        expect(selectDocument(restartedState, 'garments', garments[0]!.id)?.name).toBe('Edited');
    });

    it('writes nothing when the storage cannot be read', async () => {
        const services = createTestServices();
        jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('locked'));
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

        await expect(createStore(services)).rejects.toMatchObject({ reason: 'storageFailed' });

        expect(setItem).not.toHaveBeenCalled();
    });

    it.each([
        ['truncated', '{"documents":"{\\"coll'],
        [
            'from a later format',
            JSON.stringify({
                _persist: '{"version":99,"rehydrated":true}',
                session: '{"owner":null}',
                documents: '{"cursor":1,"snapshotCursor":0,"recentEntries":[]}',
                outbox: '{"pending":[],"rejected":[]}',
            }),
        ],
    ])('leaves stored state that is %s untouched', async (_description, storedText) => {
        const services = createTestServices();
        await services.keyValueStorage.setItem(STORAGE_KEY, storedText);

        await expect(createStore(services)).rejects.toMatchObject({ reason: 'storageFailed' });

        expect(await services.keyValueStorage.getItem(STORAGE_KEY)).toBe(storedText);
    });
});

describe('the snapshot of the documents', () => {
    async function createLargeStore() {
        const garments = buildGarments(MAX_RECENT_ENTRY_COUNT + 1, { name: 'Stored shirt' });
        const storedValues = new Map<string, string>();
        const services = {
            ...createTestServices(),
            keyValueStorage: createMemoryStorage(storedValues),
        };
        const { store } = await createTestStore({ garments, services });
        await store.persistState();

        async function renameGarments(count: number) {
            const changes = garments
                .slice(0, count)
                .map(({ id }) => updateDocument('garments', id, { name: 'Edited' }));
            store.dispatch(commitChanges(changes));
            await store.dispatch(syncNow());
            await store.persistState();
        }

        async function restartOffline() {
            store.dispose();
            disconnectServer(services);
            return (await createTestStore({ services })).store.getState();
        }

        return { store, services, storedValues, renameGarments, restartOffline };
    }

    const countEdited = (state) =>
        selectDocuments(state, 'garments').filter(({ name }) => name === 'Edited').length;

    it('is not rewritten for one edit', async () => {
        const { services, renameGarments } = await createLargeStore();
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

        await renameGarments(1);

        expect(setItem.mock.calls.join()).not.toContain('Stored shirt');
    });

    it.each([1, MAX_RECENT_ENTRY_COUNT + 1])('opens with %i synced edits', async (count) => {
        const { store, renameGarments, restartOffline } = await createLargeStore();
        await renameGarments(count);

        expect((await restartOffline()).documents).toEqual(store.getState().documents);
    });

    it('keeps its newer documents when the app ends before the next write', async () => {
        const { storedValues, renameGarments, restartOffline } = await createLargeStore();
        const earlierValue = storedValues.get(STORAGE_KEY)!;
        await renameGarments(MAX_RECENT_ENTRY_COUNT + 1);
        storedValues.set(STORAGE_KEY, earlierValue);

        expect(countEdited(await restartOffline())).toBe(MAX_RECENT_ENTRY_COUNT + 1);
    });

    it('loses nothing when it cannot be written', async () => {
        const { services, storedValues, renameGarments, restartOffline } = await createLargeStore();
        jest.spyOn(services.keyValueStorage, 'setItem').mockImplementation(async (key, value) => {
            if (key === SNAPSHOT_KEY) {
                throw new Error('disk full');
            }
            storedValues.set(key, value);
        });
        await renameGarments(MAX_RECENT_ENTRY_COUNT + 1);

        expect(countEdited(await restartOffline())).toBe(MAX_RECENT_ENTRY_COUNT + 1);
    });

    it('is pulled again when it is missing', async () => {
        const { store, services, storedValues } = await createLargeStore();
        store.dispose();
        storedValues.delete(SNAPSHOT_KEY);

        const state = (await createTestStore({ services })).store.getState();

        expect(selectDocuments(state, 'garments')).toHaveLength(MAX_RECENT_ENTRY_COUNT + 1);
    });

    it('is not shown to another user', async () => {
        const { storedValues, restartOffline } = await createLargeStore();
        const snapshot = JSON.parse(storedValues.get(SNAPSHOT_KEY)!);
        storedValues.set(SNAPSHOT_KEY, JSON.stringify({ ...snapshot, uid: 'other' }));

        expect(selectDocuments(await restartOffline(), 'garments')).toEqual([]);
    });

    it('is deleted at sign-out', async () => {
        const { store, storedValues } = await createLargeStore();

        store.dispatch(userDataCleared());
        await store.persistState();

        expect([...storedValues.values()].join()).not.toContain('Stored shirt');
    });
});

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
        const reconnectServer = disconnectServer(services);
        store.dispatch(updateProfile({ dressiness: 5 }));
        await expect(store.dispatch(syncNow())).rejects.toThrow();
        reconnectServer();
        services.clock.setNow(TEST_NOW + 181 * DAY_MS);

        await store.dispatch(syncNow());

        expect(store.getState().outbox.rejected).toMatchObject([{ reason: 'operationExpired' }]);
    });

    it('keeps the identity of the garments that an edit does not touch', async () => {
        const [first, second] = [buildGarment(), buildGarment()];
        const { store, services } = await createTestStore({ garments: [first, second] });
        disconnectServer(services);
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

describe('callFunction', () => {
    it('sends nothing and names the consent that is missing', async () => {
        const { store, services } = await createTestStore({
            profiles: [buildProfile({ aiConsent: true })],
        });

        const call = store.dispatch(callFunction(analyseGarmentContract, { photoKeys: ['photo'] }));

        await expect(call).rejects.toMatchObject({ reason: 'photoConsentRequired' });
        expect(services.callableClient.calls).toEqual([]);
    });

    it('sends nothing if the consent is withdrawn while the profile syncs', async () => {
        const { store, services } = await createTestStore();
        services.callableClient.setHandler(removeBackgroundContract, () => CUTOUT);
        store.dispatch(updateProfile({ photoConsent: true }));

        const call = store.dispatch(callFunction(removeBackgroundContract, { photoKey: 'photo' }));
        store.dispatch(updateProfile({ photoConsent: false }));

        await expect(call).rejects.toMatchObject({ reason: 'photoConsentRequired' });
        expect(services.callableClient.calls).toEqual([]);
    });

    it('syncs a consent just given before it calls', async () => {
        const { store, services } = await createTestStore();
        let serverProfile;
        services.callableClient.setHandler(removeBackgroundContract, async () => {
            serverProfile = (await services.syncServer.pull(TEST_USER.uid, 0)).entries[0]?.document;
            return CUTOUT;
        });

        store.dispatch(updateProfile({ photoConsent: true }));
        await store.dispatch(callFunction(removeBackgroundContract, { photoKey: 'photo' }));

        expect(serverProfile).toMatchObject({ photoConsent: true });
    });
});
