import { AppError } from '@lapel/domain/core/errors';

import { createFakePhoto, MINIMAL_JPEG } from '../../../../dev/fakes/fakePhotoServices';
import {
    buildUploadedGarment,
    installVision,
} from '../../../../dev/testing/factories/wardrobeFactories';
import {
    addPhotographedGarment,
    createPhone,
    type Phone,
    restartPhone,
} from '../../../../dev/testing/photoPhone';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { selectDocuments } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { deleteGarments } from '../wardrobe/wardrobeThunks';
import { analysePhotos } from './analysisThunks';
import { deleteExpiredPhotos } from './deletionThunks';
import {
    clearPhotoFiles,
    MAX_CACHE_BYTE_COUNT,
    reconcileFiles,
    storePhoto,
    trimCache,
} from './photoFileThunks';
import { DELETION_DELAY_MS } from './photosSelectors';
import { imagesChanged } from './photosSlice';
import { downloadImage, uploadPendingPhotos, withTemporaryUpload } from './transferThunks';

async function deleteAfterDelay({ store, services }: Phone): Promise<void> {
    services.clock.setNow(TEST_NOW + DELETION_DELAY_MS);
    await store.dispatch(deleteExpiredPhotos());
}

describe('storing a photo', () => {
    it('refuses more than 50 megapixels before it reads the file', async () => {
        const { store } = await createPhone();

        await expect(
            store.dispatch(storePhoto({ uri: 'absent', width: 10_000, height: 5001 }, 'a')),
        ).rejects.toMatchObject({ reason: 'photoTooLarge' });
    });

    it('lowers the quality until the file fits a media document', async () => {
        const { store, services } = await createPhone();
        jest.spyOn(services.imageEncoder, 'encodeImage').mockImplementation(async (_uri, options) =>
            createFakePhoto(services.fileStorage, new Uint8Array(options.quality * 1_000_000)),
        );

        await store.dispatch(storePhoto(createFakePhoto(services.fileStorage), 'a'));

        expect(store.getState().photos.images.a?.byteCount).toBe(600_000);
    });

    it('clears every file', async () => {
        const phone = await createPhone();
        await addPhotographedGarment(phone);

        await phone.store.dispatch(clearPhotoFiles());

        expect(await phone.services.fileStorage.listFileNames()).toEqual([]);
    });
});

describe('the file cache', () => {
    it('evicts the full-size file of an uploaded photo, but never an only copy', async () => {
        const phone = await createPhone();
        const uploaded = await addPhotographedGarment(phone);
        await phone.store.dispatch(uploadPendingPhotos());
        const deviceOnly = await addPhotographedGarment(phone);
        const keys = [uploaded.photoId, deviceOnly.photoId];
        phone.store.dispatch(
            imagesChanged({ keys, fields: { byteCount: MAX_CACHE_BYTE_COUNT + 1 } }),
        );

        await phone.store.dispatch(trimCache());

        expect((await phone.services.fileStorage.listFileNames()).sort()).toEqual(
            [
                `${uploaded.photoId}_thumbnail.jpeg`,
                `${deviceOnly.photoId}.jpeg`,
                `${deviceOnly.photoId}_thumbnail.jpeg`,
            ].sort(),
        );
    });

    it('downloads a photo again after its files have been purged', async () => {
        const services = createTestServices();
        const { garment, photo } = buildUploadedGarment(services);
        const phone = await createTestStore({
            services,
            garments: [garment],
            garmentPhotos: [photo],
        });
        await phone.store.dispatch(downloadImage(photo.id, photo.id));
        await phone.store.dispatch(clearPhotoFiles());

        const { store } = await restartPhone(phone);
        await store.dispatch(reconcileFiles());
        await store.dispatch(downloadImage(photo.id, photo.id));

        expect(await services.fileStorage.listFileNames()).toHaveLength(2);
    });

    it('deletes at launch only the files that nothing refers to', async () => {
        const phone = await createPhone({});
        const { fileStorage } = phone.services;
        await addPhotographedGarment(phone);
        const expected = await fileStorage.listFileNames();
        await fileStorage.saveFile(fileStorage.createTemporaryFile(MINIMAL_JPEG), 'orphan.jpeg');

        const restarted = await restartPhone(phone);
        await restarted.store.dispatch(reconcileFiles());
        await deleteAfterDelay(restarted);

        expect(await fileStorage.listFileNames()).toEqual(expected);
    });
});

describe('deleting photos', () => {
    async function deleteUploadedGarment() {
        const phone = await createPhone();
        const { garment } = await addPhotographedGarment(phone);
        await phone.store.dispatch(uploadPendingPhotos());
        return { phone, undoChanges: phone.store.dispatch(deleteGarments([garment])) };
    }

    it('keeps everything when the deletion is undone', async () => {
        const { phone, undoChanges } = await deleteUploadedGarment();

        await phone.store.dispatch(deleteExpiredPhotos());
        phone.store.dispatch(commitChanges(undoChanges));
        await deleteAfterDelay(phone);

        expect(phone.services.mediaStore.mediaByKey.size).toBe(1);
        expect(await phone.services.fileStorage.listFileNames()).toHaveLength(2);
    });

    it('removes files and documents once Undo has passed, also after a restart', async () => {
        const phone = await restartPhone((await deleteUploadedGarment()).phone);

        await deleteAfterDelay(phone);

        expect(phone.services.mediaStore.mediaByKey.size).toBe(0);
        expect(await phone.services.fileStorage.listFileNames()).toEqual([]);
        expect(selectDocuments(phone.store.getState(), 'garmentPhotos')).toEqual([]);
    });

    it('removes the upload and cut-out of an editor that was open when the app ended', async () => {
        const phone = await createPhone();
        installVision(phone.services);
        await phone.store.dispatch(storePhoto(createFakePhoto(phone.services.fileStorage), 'a'));
        await phone.store.dispatch(analysePhotos(['a'], 'request'));

        const restarted = await restartPhone(phone);
        await restarted.store.dispatch(reconcileFiles());
        await deleteAfterDelay(restarted);

        expect(phone.services.mediaStore.mediaByKey.size).toBe(0);
        expect(await phone.services.fileStorage.listFileNames()).toEqual([]);
    });

    it('removes a temporary upload even if its action fails', async () => {
        const { store, services } = await createPhone();
        const action = (): Promise<never> => Promise.reject(new AppError('timeout', 'slow'));

        await expect(
            store.dispatch(withTemporaryUpload(createFakePhoto(services.fileStorage), action)),
        ).rejects.toMatchObject({ reason: 'timeout' });
        await store.dispatch(deleteExpiredPhotos());

        expect(services.mediaStore.mediaByKey.size).toBe(0);
    });
});
