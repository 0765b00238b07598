import { removeBackgroundContract } from '@lapel/domain/contracts/vision';
import type { Garment } from '@lapel/domain/garments/garment';
import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';

import { renderCutoutPhoto } from '../factories/pileFactories';
import { callContract, createSignedInClient } from './emulatorClient';
import { seedDocuments, seedMedia, type TestUser } from './emulatorUsers';

/** Gives `garment` a photo and has the backend cut it out, which describes it. Returns its id. */
export async function seedDescribedPhoto(user: TestUser, garment: Garment): Promise<string> {
    const photoKey = `${garment.id}-photo`;
    const base64 = (await renderCutoutPhoto(garment)).toString('base64');
    await seedMedia(user.uid, photoKey, { contentType: 'image/png', base64 });
    await seedDocuments(user.uid, {
        garmentPhotos: [{ ...createPhoto(photoKey, garment.id, 1), remoteKey: photoKey }],
    });
    await callContract(await createSignedInClient(user), removeBackgroundContract, { photoKey });
    return photoKey;
}
