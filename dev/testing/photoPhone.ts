import { storePhoto } from '@lapel/app/src/features/photos/photoFileThunks';
import { commitChanges } from '@lapel/app/src/features/sync/syncThunks';
import type { Garment } from '@lapel/domain/garments/garment';
import { createDocument } from '@lapel/domain/sync/change';
import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';

import { createFakePhoto } from '../fakes/fakePhotoServices';
import { buildGarment, buildProfile, createTestId } from './factories/coreFactories';
import { createTestStore } from './testStore';

export const CONSENTS = { aiConsent: true, photoConsent: true };

/** A store with its fake services. */
export type Phone = Awaited<ReturnType<typeof createTestStore>>;

export function createPhone(consents: Partial<typeof CONSENTS> = CONSENTS): Promise<Phone> {
    return createTestStore({ profiles: [buildProfile(consents)] });
}

export async function restartPhone({ store, services }: Phone): Promise<Phone> {
    await store.persistState();
    store.dispose();
    return createTestStore({ services });
}

/** Saves a garment whose one photo is only on this phone. */
export async function addPhotographedGarment({
    store,
    services,
}: Phone): Promise<{ garment: Garment; photoId: string }> {
    const photoId = createTestId('photo');
    const garment = buildGarment({ coverPhotoId: photoId });
    await store.dispatch(storePhoto(createFakePhoto(services.fileStorage), photoId));
    store.dispatch(
        commitChanges([
            createDocument('garments', garment),
            createDocument('garmentPhotos', createPhoto(photoId, garment.id, 1)),
        ]),
    );
    return { garment, photoId };
}
