import { analyseGarmentContract, removeBackgroundContract } from '@lapel/domain/contracts/vision';
import { mediaSchema } from '@lapel/domain/photos/garmentPhoto';

import { adminFirestore } from '../../../../dev/testing/emulator/emulatorAdmin';
import {
    callContract,
    createSignedInClient,
} from '../../../../dev/testing/emulator/emulatorClient';
import {
    createTestUser,
    readUsage,
    seedMedia,
    type TestUserOptions,
} from '../../../../dev/testing/emulator/emulatorUsers';
import {
    renderGarmentPhoto,
    renderLabelPhoto,
} from '../../../../dev/testing/factories/photoFactories';

const CONSENTS = { aiConsent: true, photoConsent: true };

async function createUserWithPhotos(files: Record<string, Buffer>, options: TestUserOptions = {}) {
    const user = await createTestUser({ profile: CONSENTS, ...options });
    for (const [key, bytes] of Object.entries(files)) {
        await seedMedia(user.uid, key, {
            contentType: 'image/jpeg',
            base64: bytes.toString('base64'),
        });
    }
    const client = await createSignedInClient(user);
    return {
        uid: user.uid,
        removeBackground: (photoKey: string) =>
            callContract(client, removeBackgroundContract, { photoKey }),
        analyseGarment: (...photoKeys: string[]) =>
            callContract(client, analyseGarmentContract, { photoKeys }),
    };
}

async function readDocument(path: string) {
    return (await adminFirestore.doc(path).get()).data();
}

let front: Buffer;

beforeAll(async () => {
    front = await renderGarmentPhoto();
});

describe('removeBackground', () => {
    it('stores a cut-out and leaves the original intact', async () => {
        const { uid, removeBackground } = await createUserWithPhotos({ front });

        const { output } = await removeBackground('front');

        expect(output).toEqual({ photoKey: 'front', cutoutKey: 'front_cutout', isDoubtful: false });
        const cutout = mediaSchema.parse(await readDocument(`users/${uid}/media/front_cutout`));
        expect(cutout.contentType).toBe('image/webp');
        expect((await readDocument(`users/${uid}/media/front`))?.base64).toBe(
            front.toString('base64'),
        );
    });

    it('needs photo consent', async () => {
        const { removeBackground } = await createUserWithPhotos({ front }, { profile: {} });

        await expect(removeBackground('front')).rejects.toMatchObject({
            reason: 'photoConsentRequired',
        });
    });

    it("does not find another user's photo by its key", async () => {
        await createUserWithPhotos({ front });
        const { removeBackground } = await createUserWithPhotos({});

        await expect(removeBackground('front')).rejects.toMatchObject({ reason: 'photoMissing' });
    });

    it('refuses a key that is a path', async () => {
        const owner = await createUserWithPhotos({ front });
        const { removeBackground } = await createUserWithPhotos({});

        await expect(removeBackground(`../../${owner.uid}/media/front`)).rejects.toMatchObject({
            reason: 'invalidInput',
        });
    });
});

describe('analyseGarment', () => {
    it('fills the fields from an angle and a label, and counts both photos', async () => {
        const label = await renderLabelPhoto(['100% linen', 'Hand wash']);
        const { analyseGarment } = await createUserWithPhotos({ front, label });

        const { output, usage } = await analyseGarment('front', 'label');

        expect(output).toMatchObject({
            type: 'tShirt',
            colours: ['red'],
            material: 'linen',
            care: ['handWash'],
            cutouts: [{ photoKey: 'front' }],
        });
        expect(usage?.lifetimeGarmentPhotosAnalysed).toBe(2);
    });

    it('stores the cut-out and the descriptor for laundry scans', async () => {
        const { uid, analyseGarment } = await createUserWithPhotos({ front });

        await analyseGarment('front');

        expect(await readDocument(`users/${uid}/media/front_cutout`)).toBeDefined();
        expect(await readDocument(`accounts/${uid}/descriptors/front`)).toBeDefined();
    });

    it('refuses three angles with one photo left', async () => {
        const { analyseGarment } = await createUserWithPhotos(
            { front, back: front, side: front },
            { usage: { lifetimeGarmentPhotosAnalysed: 49 } },
        );

        await expect(analyseGarment('front', 'back', 'side')).rejects.toMatchObject({
            details: { reason: 'limitReached', remainingCount: 1 },
        });
    });

    it('names a truncated file and counts nothing', async () => {
        const back = front.subarray(0, front.length / 2);
        const { uid, analyseGarment } = await createUserWithPhotos({ front, back });

        await expect(analyseGarment('front', 'back')).rejects.toMatchObject({
            reason: 'photoTruncated',
        });

        expect((await readUsage(uid)).lifetimeGarmentPhotosAnalysed).toBe(0);
    });
});
