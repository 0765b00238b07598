import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { createRandomWardrobe } from '../dev/demo/randomWardrobe';
import { adminFirestore } from '../dev/testing/emulator/emulatorAdmin';
import {
    createTestUser,
    readDocuments,
    readUsage,
    seedAccount,
    type TestUser,
} from '../dev/testing/emulator/emulatorUsers';
import { renderGarmentPhoto } from '../dev/testing/factories/photoFactories';
import { waitUntil } from '../dev/testing/waitUntil';
import { openSignedInPage } from './support/browser';
import { getButton, openTab } from './support/controls';
import { choosePhotos, renderThreeAngles, waitForAnalysis } from './support/photos';

const CONSENTS = { aiConsent: true, photoConsent: true };

/** The first call loads the models. */
jest.setTimeout(180_000);

async function openWardrobe(user: TestUser): Promise<Page> {
    const page = await openSignedInPage(user);
    await openTab(page, 'Wardrobe');
    return page;
}

async function addPhotos(page: Page, photos: Buffer[]): Promise<void> {
    await getButton(page, 'Add to wardrobe').click();
    await choosePhotos(page, getButton(page, 'Choose from library'), photos);
}

async function readMedia(uid: string): Promise<Buffer[]> {
    const { docs } = await adminFirestore.collection(`users/${uid}/media`).get();
    return docs.map((snapshot) => Buffer.from(snapshot.get('base64'), 'base64'));
}

it('invites a new user to add a first garment', async () => {
    const page = await openWardrobe(await createTestUser());

    await getButton(page, 'Add your first garment').click();

    await getButton(page, 'Take photos').waitFor();
});

it('saves a photographed shirt by hand without consent, and keeps its photo on the phone', async () => {
    const user = await createTestUser();
    const page = await openWardrobe(user);
    await addPhotos(page, [await renderGarmentPhoto()]);

    await page
        .getByText('This needs AI analysis and photo services, which are off.')
        .last()
        .waitFor();
    expect(await getButton(page, 'Analyse').isDisabled()).toBe(true);
    await page.getByRole('textbox', { name: 'Name' }).fill('Red linen shirt');
    await getButton(page, 'Save').click();

    await waitUntil(async () =>
        expect(await readDocuments(user.uid, 'garments')).toMatchObject([
            { type: 'shirt', colours: ['red'], material: 'linen' },
        ]),
    );
    await page.reload();
    await openTab(page, 'Wardrobe');
    await getButton(page, 'Red linen shirt')
        .getByTestId(/_thumbnail\.jpeg$/)
        .waitFor();
    expect(await readMedia(user.uid)).toEqual([]);
});

it('fills every field from three angles, removes the background and restores it', async () => {
    const user = await createTestUser({ profile: CONSENTS });
    const page = await openWardrobe(user);

    await addPhotos(page, await renderThreeAngles());
    await waitForAnalysis(
        page.getByText('Filled in from your photos.'),
        getButton(page, 'Try again'),
    );
    await getButton(page, 'Save').click();

    const [garment] = await waitUntil(async () => {
        const garments = await readDocuments(user.uid, 'garments');
        expect(garments).toHaveLength(1);
        return garments;
    });
    expect(garment).toMatchObject({
        category: 'top',
        colours: ['red'],
        material: 'linen',
        care: expect.arrayContaining(['wash30']),
        fit: expect.any(String),
        pattern: 'solid',
        occasions: expect.arrayContaining([expect.any(String)]),
    });
    const { name, coverPhotoId } = garment!;
    const tile = getButton(page, new RegExp(`^${name}`));
    await tile.getByTestId(`${coverPhotoId}_cutout_thumbnail.webp`).click({ force: true });

    await getButton(page, 'Edit').click();
    await getButton(page, 'Restore background').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await tile.getByTestId(`${coverPhotoId}_thumbnail.jpeg`).waitFor();
    await waitUntil(async () =>
        expect(await readDocuments(user.uid, 'garmentPhotos')).toContainEqual(
            expect.objectContaining({ bgRemoved: false, bgRemovedKey: `${coverPhotoId}_cutout` }),
        ),
    );
});

it('uploads a rotated photo upright without its location, and keeps a PNG’s alpha', async () => {
    const user = await createTestUser({ profile: { photoConsent: true } });
    const rotatedPhoto = await sharp(await renderGarmentPhoto())
        .rotate(-90)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .toBuffer();
    const page = await openWardrobe(user);

    await addPhotos(page, [
        rotatedPhoto,
        await renderGarmentPhoto({ background: null }),
        Buffer.from('not a photo'),
    ]);
    await page.getByText('That file isn’t a photo that Lapel can read.').waitFor();
    await page.getByRole('textbox', { name: 'Name' }).fill('T-shirt');
    await getButton(page, 'Save').click();

    await waitUntil(async () => expect(await readMedia(user.uid)).toHaveLength(2));
    const files = await Promise.all(
        (await readMedia(user.uid)).map((file) => sharp(file).metadata()),
    );
    const jpeg = files.find(({ format }) => format === 'jpeg');
    expect([jpeg?.width, jpeg?.height, jpeg?.exif]).toEqual([768, 1024, undefined]);
    expect(files.find(({ format }) => format === 'webp')?.hasAlpha).toBe(true);
});

it('keeps 120 garments visible after a downgrade to Free, and blocks a new analysis', async () => {
    const garments = createRandomWardrobe({ seed: 1, garmentCount: 120 }).map((garment, index) => ({
        ...garment,
        name: `Piece ${index + 1}`,
        createdAt: 1000 - index,
        batchId: null,
    }));
    const user = await createTestUser({
        profile: CONSENTS,
        documents: { garments },
        plan: 'stylist',
        usage: { lifetimeGarmentPhotosAnalysed: 120 },
    });
    await seedAccount(user.uid, { plan: 'free' });
    const page = await openWardrobe(user);

    await page.getByText(/^120 pieces/).waitFor();
    await getButton(page, /^Piece 1\b/).hover();
    await waitUntil(async () => {
        await page.mouse.wheel(0, 10_000);
        expect(await getButton(page, /^Piece 120/).isVisible()).toBe(true);
    });
    await addPhotos(page, [await renderGarmentPhoto()]);
    await page.getByText(/your plan has 0 left/).waitFor();
    await getButton(page, 'Analyse').click();

    await page.getByText('Premium', { exact: true }).first().waitFor();
    expect((await readUsage(user.uid)).lifetimeGarmentPhotosAnalysed).toBe(120);
});
