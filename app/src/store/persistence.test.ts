import { OCCASIONS } from '@lapel/domain/garments/attributes';
import { updateDocument } from '@lapel/domain/sync/change';

import { createMemoryStorage } from '../../../dev/fakes/fakeDevice';
import { disconnectSyncServer } from '../../../dev/testing/disconnectSyncServer';
import { buildGarments } from '../../../dev/testing/factories/laundryFactories';
import { createTestServices } from '../../../dev/testing/testServices';
import { createTestStore } from '../../../dev/testing/testStore';
import { userDataCleared } from '../features/auth/sessionSlice';
import { selectDocument, selectDocuments } from '../features/sync/syncSelectors';
import { commitChanges, syncNow } from '../features/sync/syncThunks';
import { createStore } from './createStore';
import { MAX_RECENT_ENTRY_COUNT } from './documentSnapshot';

const STORAGE_KEY = 'persist:lapel';
const SNAPSHOT_KEY = 'lapel:documents';

describe('persistence', () => {
    it('restores 3 MB of state and its offline edits after a restart', async () => {
        const garments = buildGarments(5000, { name: 'x'.repeat(80), occasions: [...OCCASIONS] });
        const storedValues = new Map<string, string>();
        const services = {
            ...createTestServices(),
            keyValueStorage: createMemoryStorage(storedValues),
        };
        const { store } = await createTestStore({ garments, services });
        disconnectSyncServer(services);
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
            disconnectSyncServer(services);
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
