import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import { createLaundryChanges } from '@lapel/domain/laundry/stateMachine';
import { createDocument, deleteDocument, updateDocument } from '@lapel/domain/sync/change';
import { COLLECTION_NAMES } from '@lapel/domain/sync/collections';

import accountV1 from '../../../../dev/fixtures/accountV1.json';
import { seedRecordedAccount } from '../../../../dev/fixtures/recordedAccount';
import { adminFirestore } from '../../../../dev/testing/emulator/emulatorAdmin';
import { createSignedInClient } from '../../../../dev/testing/emulator/emulatorClient';
import {
    createTestUser,
    readDocuments,
    seedAccount,
} from '../../../../dev/testing/emulator/emulatorUsers';
import { runFaultSimulation } from '../../../../dev/testing/emulator/faultSimulation';
import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { createFirebaseServices } from '../../services/firebase/createFirebaseServices';
import { createStore } from '../../store/createStore';
import { operationQueued } from './outboxSlice';
import { selectDocuments, selectDocumentsById } from './syncSelectors';
import { commitChanges, syncNow } from './syncThunks';

// Node parses a response outside Jest's sandbox, and Firestore refuses to write those arrays back.
beforeAll(() => {
    jest.spyOn(Response.prototype, 'json').mockImplementation(async function (this: Response) {
        return JSON.parse(await this.text());
    });
});
afterAll(() => jest.restoreAllMocks());

const garment = buildGarment({ name: 'Oxford shirt' });

async function openPhone(user) {
    const { syncServer, callableClient } = createFirebaseServices(await createSignedInClient(user));
    const store = await createStore({ ...createTestServices(user), syncServer, callableClient });
    // Without retries, each test decides when a phone syncs.
    store.dispose();
    const sync = () => store.dispatch(syncNow());
    await sync();
    const getGarment = () => selectDocumentsById(store.getState(), 'garments')[garment.id]!;
    return {
        store,
        syncServer,
        sync,
        getGarment,
        commit(changes) {
            store.dispatch(commitChanges(changes));
            return sync();
        },
        createStateChanges: (state) =>
            createLaundryChanges([getGarment()], { type: 'setState', state, timestamp: 1 }),
    };
}

async function openTwoPhones() {
    const user = await createTestUser({ documents: { garments: [garment] } });
    const [first, second] = await Promise.all([openPhone(user), openPhone(user)]);
    return { user, first, second };
}

describe('two phones', () => {
    it('does not overwrite a newer edit when an operation with a lost response is replayed', async () => {
        const { first, second } = await openTwoPhones();
        const { push } = first.syncServer;
        jest.spyOn(first.syncServer, 'push').mockImplementationOnce(async (uid, operation) => {
            await push(uid, operation);
            throw new AppError('timeout', 'response lost');
        });
        await expect(first.commit(first.createStateChanges('dirty'))).rejects.toThrow();
        await second.sync();
        await second.commit(second.createStateChanges('clean'));

        await first.sync();

        expect(first.getGarment().laundryState).toBe('clean');
    });

    it('keeps a garment deleted when a stale phone renames it', async () => {
        const { first, second } = await openTwoPhones();
        await first.commit([deleteDocument('garments', garment.id, 5)]);

        await second.commit([updateDocument('garments', garment.id, { name: 'Renamed' })]);

        expect(second.getGarment().deletedAt).toBe(5);
        expect(second.store.getState().outbox).toEqual({ pending: [], rejected: [] });
    });

    it('ends with one cover when each phone chooses another', async () => {
        const { first, second } = await openTwoPhones();

        await first.commit([updateDocument('garments', garment.id, { coverPhotoId: 'front' })]);
        await second.commit([updateDocument('garments', garment.id, { coverPhotoId: 'back' })]);
        await first.sync();

        expect([first.getGarment().coverPhotoId, second.getGarment().coverPhotoId]).toEqual([
            'back',
            'back',
        ]);
    });

    it('merges edits to different fields', async () => {
        const { first, second } = await openTwoPhones();

        await first.commit([updateDocument('garments', garment.id, { name: 'Renamed' })]);
        await second.commit([updateDocument('garments', garment.id, { price: 49.9 })]);

        expect(second.getGarment()).toMatchObject({ name: 'Renamed', price: 49.9 });
    });

    it('skips a laundry transition whose expected state no longer holds', async () => {
        const { first, second } = await openTwoPhones();
        await first.commit(first.createStateChanges('dirty'));

        await second.commit(second.createStateChanges('worn'));

        expect(second.getGarment().laundryState).toBe('dirty');
    });

    it('applies every operation once and converges under faults', async () => {
        expect(await runFaultSimulation(1, 60)).toEqual({
            faultOperationCount: 60,
            lostOperationCount: 0,
            duplicatedOperationCount: 0,
            hasConverged: true,
        });
    }, 180_000);
});

describe('one phone', () => {
    it('reads a wardrobe of several pages on its first sync', async () => {
        const garments = Array.from({ length: 520 }, () => buildGarment());

        const phone = await openPhone(await createTestUser({ documents: { garments } }));

        expect(selectDocuments(phone.store.getState(), 'garments')).toHaveLength(520);
    });

    it('can change a document of each collection of an account in format version 1', async () => {
        const user = await createTestUser({ profile: null });
        await seedRecordedAccount(accountV1, user.uid);
        const phone = await openPhone(user);
        const { collections } = phone.store.getState().documents;

        await phone.commit(
            COLLECTION_NAMES.map((name) =>
                updateDocument(name, Object.keys(collections[name])[0]!, { createdAt: 1 }),
            ),
        );

        expect(phone.store.getState().outbox).toEqual({ pending: [], rejected: [] });
    });

    it('gives an idempotency record an expiry of 180 days', async () => {
        const user = await createTestUser();
        const phone = await openPhone(user);

        await phone.commit([createDocument('garments', garment)]);

        const { docs } = await adminFirestore.collection(`users/${user.uid}/operations`).get();
        expect(docs.map((record) => record.get('expiresAt').toMillis())).toEqual([
            TEST_NOW + 180 * DAY_MS,
        ]);
    });

    it('sends one request when nothing has changed', async () => {
        const phone = await openPhone(await createTestUser({ documents: { garments: [garment] } }));
        const fetchSpy = jest.spyOn(globalThis, 'fetch');

        await phone.sync();

        expect(fetchSpy).toHaveBeenCalledTimes(1);
        fetchSpy.mockRestore();
    });

    it('sets aside an operation that the rules refuse and sends the next', async () => {
        const user = await createTestUser({ documents: { garments: [garment] } });
        const phone = await openPhone(user);
        const changes = [updateDocument('garments', garment.id, { name: 'x'.repeat(500) })];
        phone.store.dispatch(
            operationQueued({ id: 'oversized', createdAt: 1, firstSentAt: null, changes }),
        );

        await phone.commit([updateDocument('garments', garment.id, { price: 10 })]);

        expect(phone.store.getState().outbox.rejected).toMatchObject([
            { operation: { id: 'oversized' } },
        ]);
        expect(phone.getGarment()).toMatchObject({ name: 'Oxford shirt', price: 10 });
    });

    it('keeps its outbox and asks to sign in when its token is revoked', async () => {
        const user = await createTestUser();
        const phone = await openPhone(user);
        await seedAccount(user.uid, { sessionsValidAfter: Date.now() + 60_000 });

        await expect(phone.commit([createDocument('garments', garment)])).rejects.toThrow();

        expect(phone.store.getState().session.refusal).toBe('sessionRevoked');
        expect(phone.store.getState().outbox.pending).toHaveLength(1);
    });

    it('recreates nothing in a deleted account', async () => {
        const user = await createTestUser();
        const phone = await openPhone(user);
        await seedAccount(user.uid, { deletedAt: Date.now() });

        await expect(phone.commit([createDocument('garments', garment)])).rejects.toThrow();

        expect(phone.store.getState().session.refusal).toBe('accountDeleted');
        expect(await readDocuments(user.uid, 'garments')).toEqual([]);
    });
});
