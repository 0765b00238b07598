import { deleteAccountContract } from '@lapel/domain/contracts/account';
import { doc, setDoc } from 'firebase/firestore/lite';

import { adminAuth, adminFirestore } from '../../../../dev/testing/emulator/emulatorAdmin';
import {
    callContract,
    createSignedInClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import { createTestUser, seedMedia } from '../../../../dev/testing/emulator/emulatorUsers';
import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { getAccountReference, getUserReference } from '../../infrastructure/firestorePaths';
import { savePurchase } from '../subscription/purchaseRepository';
import { deleteAccount } from './accountService';

const ONLY_TOMBSTONE = {
    account: { deletedAt: expect.any(Number) },
    hasUserDocument: false,
    collectionNames: [],
    receiptCount: 0,
    authRecordCount: 0,
};

async function createSubscriber() {
    const user = await createTestUser({
        documents: { garments: [buildGarment()] },
        usage: { outfitRequests: 1 },
    });
    await seedMedia(user.uid, 'photo', { contentType: 'image/jpeg', base64: 'AAAA' });
    await savePurchase(adminFirestore, user.uid, {
        transactionId: user.uid,
        productId: 'premium_monthly',
        purchasedAt: 1,
        expiresAt: 2,
    });
    return { uid: user.uid, client: await createSignedInClient(user) };
}

async function readRemainingData(uid: string) {
    const roots = [getAccountReference(adminFirestore, uid), getUserReference(adminFirestore, uid)];
    const [account, user] = await adminFirestore.getAll(...roots);
    const collections = await Promise.all(roots.map((root) => root.listCollections()));
    return {
        account: account!.data(),
        hasUserDocument: user!.exists,
        collectionNames: collections.flat().map((collection) => collection.id),
        receiptCount: (await adminFirestore.collection('receipts').where('uid', '==', uid).get())
            .size,
        authRecordCount: (await adminAuth.getUsers([{ uid }])).users.length,
    };
}

afterEach(() => jest.restoreAllMocks());

it('leaves only a tombstone', async () => {
    const { uid, client } = await createSubscriber();

    await callContract(client, deleteAccountContract, {});

    expect(await readRemainingData(uid)).toEqual(ONLY_TOMBSTONE);
});

it("leaves another user's data", async () => {
    const [{ client }, other] = await Promise.all([createSubscriber(), createSubscriber()]);
    const expected = await readRemainingData(other.uid);

    await callContract(client, deleteAccountContract, {});

    expect(await readRemainingData(other.uid)).toEqual(expected);
});

it('completes on a retry after failing halfway', async () => {
    const { uid, client } = await createSubscriber();
    jest.spyOn(adminFirestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Unavailable'));
    const dependencies = { firestore: adminFirestore, auth: adminAuth, getNow: Date.now };
    await expect(deleteAccount(dependencies, uid)).rejects.toThrow('Unavailable');

    await callContract(client, deleteAccountContract, {});

    expect(await readRemainingData(uid)).toEqual(ONLY_TOMBSTONE);
});

it('succeeds again when the first response was lost', async () => {
    const { uid, client } = await createSubscriber();
    await callContract(client, deleteAccountContract, {});

    await callContract(client, deleteAccountContract, {});

    expect(await readRemainingData(uid)).toEqual(ONLY_TOMBSTONE);
});

it('lets no pending write recreate data', async () => {
    const { uid, client } = await createSubscriber();
    await callContract(client, deleteAccountContract, {});

    const write = setDoc(doc(client.firestore, 'users', uid), { revision: 2 });

    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
});
