import { scanLaundryContract } from '@lapel/domain/contracts/scans';
import type { Garment } from '@lapel/domain/garments/garment';

import { adminFirestore } from '../../../../dev/testing/emulator/emulatorAdmin';
import {
    callContract,
    createSignedInClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import { seedDescribedPhoto } from '../../../../dev/testing/emulator/emulatorScans';
import {
    createTestUser,
    readUsage,
    seedMedia,
} from '../../../../dev/testing/emulator/emulatorUsers';
import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { buildSocks } from '../../../../dev/testing/factories/laundryFactories';
import { renderPilePhoto } from '../../../../dev/testing/factories/pileFactories';

const polo = buildGarment({ type: 'polo', colours: ['green'] });
let pile: Buffer;

async function createScanner(garments: Garment[], photo = pile) {
    const user = await createTestUser({
        profile: { aiConsent: true, photoConsent: true },
        documents: { garments },
    });
    await seedMedia(user.uid, 'pile', {
        contentType: 'image/jpeg',
        base64: photo.toString('base64'),
    });
    const client = await createSignedInClient(user);
    return {
        user,
        uid: user.uid,
        runScan: (photoKey = 'pile') =>
            callContract(client, scanLaundryContract, { photoKey }, { requestId: 'scan' }),
    };
}

async function isStored(path: string): Promise<boolean> {
    return (await adminFirestore.doc(path).get()).exists;
}

beforeAll(async () => {
    pile = await renderPilePhoto([polo]);
});

it('matches a garment that was cut out, counts the scan and deletes the photo', async () => {
    const { user, uid, runScan } = await createScanner([polo]);
    await seedDescribedPhoto(user, polo);

    const { output, usage } = await runScan();

    expect(output.matches).toMatchObject([{ garmentId: polo.id, basis: 'photo' }]);
    expect(usage?.laundryScans).toBe(1);
    expect(await isStored(`users/${uid}/media/pile`)).toBe(false);
});

it('answers a retry with the stored matches, though the photo is gone', async () => {
    const { runScan } = await createScanner([polo]);
    const first = await runScan();

    expect(await runScan()).toMatchObject({ output: first.output, usage: { laundryScans: 1 } });
});

it('matches six identical socks once', async () => {
    const socks = buildSocks(6);
    const { runScan } = await createScanner(socks, await renderPilePhoto(socks.slice(0, 1)));

    expect((await runScan()).output.matches).toMatchObject([{ basis: 'colour', count: 1 }]);
});

it('counts nothing where only deleted, draft and unlaundered pieces would match', async () => {
    const { runScan } = await createScanner([
        { ...polo, id: 'deleted', deletedAt: 1 },
        { ...polo, id: 'draft', isDraft: true },
        buildGarment({ type: 'boots', colours: ['green'] }),
    ]);

    expect(await runScan()).toMatchObject({ output: { matches: [] }, usage: { laundryScans: 0 } });
});

it('deletes a photo that it cannot read, and counts nothing', async () => {
    const { uid, runScan } = await createScanner([polo], pile.subarray(0, pile.length / 2));

    await expect(runScan()).rejects.toMatchObject({ reason: 'photoTruncated' });

    expect(await isStored(`users/${uid}/media/pile`)).toBe(false);
    expect((await readUsage(uid)).laundryScans).toBe(0);
});

it('refuses the photo of a garment and keeps it', async () => {
    const { user, uid, runScan } = await createScanner([polo]);
    const photoKey = await seedDescribedPhoto(user, polo);

    await expect(runScan(photoKey)).rejects.toMatchObject({ reason: 'invalidInput' });

    expect(await isStored(`users/${uid}/media/${photoKey}`)).toBe(true);
});

it('falls back to colour for a descriptor of another version', async () => {
    const { user, uid, runScan } = await createScanner([polo]);
    const photoKey = await seedDescribedPhoto(user, polo);
    await adminFirestore.doc(`accounts/${uid}/descriptors/${photoKey}`).update({ version: 0 });

    expect((await runScan()).output.matches).toMatchObject([{ basis: 'colour' }]);
});

it('deletes the descriptor of a deleted photo', async () => {
    const { user, uid, runScan } = await createScanner([polo]);
    const photoKey = await seedDescribedPhoto(user, polo);
    await adminFirestore
        .doc(`users/${uid}/garmentPhotos/${photoKey}`)
        .update({ deletedAt: 1, remoteKey: null });

    await runScan();

    expect(await isStored(`accounts/${uid}/descriptors/${photoKey}`)).toBe(false);
});

it('matches a cover photo without its record', async () => {
    const coverPhotoId = `${polo.id}-photo`;
    const { user, uid, runScan } = await createScanner([{ ...polo, coverPhotoId }]);
    await seedDescribedPhoto(user, polo);
    await adminFirestore.doc(`users/${uid}/garmentPhotos/${coverPhotoId}`).delete();

    expect((await runScan()).output.matches).toMatchObject([{ basis: 'photo' }]);
});

it('keeps the descriptor of a deleted photo that can still be restored', async () => {
    const { user, uid, runScan } = await createScanner([polo]);
    const photoKey = await seedDescribedPhoto(user, polo);
    await adminFirestore.doc(`users/${uid}/garmentPhotos/${photoKey}`).update({ deletedAt: 1 });

    await runScan();

    expect(await isStored(`accounts/${uid}/descriptors/${photoKey}`)).toBe(true);
});

describe('the descriptor of a photo that was never saved', () => {
    async function createScannerWithUnsavedPhoto() {
        const { user, uid, runScan } = await createScanner([polo]);
        const photoKey = await seedDescribedPhoto(user, polo);
        await adminFirestore.doc(`users/${uid}/garmentPhotos/${photoKey}`).delete();
        return { uid, photoKey, runScan };
    }

    it('stays while the photo is uploaded', async () => {
        const { uid, photoKey, runScan } = await createScannerWithUnsavedPhoto();

        await runScan();

        expect(await isStored(`accounts/${uid}/descriptors/${photoKey}`)).toBe(true);
    });

    it('is deleted once the upload is gone', async () => {
        const { uid, photoKey, runScan } = await createScannerWithUnsavedPhoto();
        await adminFirestore.doc(`users/${uid}/media/${photoKey}`).delete();

        await runScan();

        expect(await isStored(`accounts/${uid}/descriptors/${photoKey}`)).toBe(false);
    });
});
