import { AppError } from '@lapel/domain/core/errors';
import { createDocument, updateDocument } from '@lapel/domain/sync/change';
import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';

import { createFakePhoto, MINIMAL_JPEG } from '../../../../dev/fakes/fakePhotoServices';
import {
    buildGarment,
    buildProfile,
    createTestId,
} from '../../../../dev/testing/factories/coreFactories';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import {
    buildUploadedGarment,
    installVision,
} from '../../../../dev/testing/factories/wardrobeFactories';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { selectDocument, selectDocuments } from '../sync/syncSelectors';
import { commitChanges, syncNow, updateProfile } from '../sync/syncThunks';
import { addBatch, deleteGarments } from '../wardrobe/wardrobeThunks';
import { analysePhotos } from './analysisThunks';
import { processImportItems, startImport, storeImportItems } from './importThunks';
import {
    clearPhotoFiles,
    MAX_CACHE_BYTE_COUNT,
    reconcileFiles,
    storePhoto,
    trimCache,
} from './photoFileThunks';
import {
    DELETION_DELAY_MS,
    selectDeviceOnlyPhotoCount,
    selectDrafts,
    selectImportProgress,
} from './photosSelectors';
import { imagesChanged } from './photosSlice';
import {
    deleteExpiredPhotos,
    downloadImage,
    uploadPendingPhotos,
    uploadPhoto,
    withTemporaryUpload,
} from './transferThunks';

const CONSENTS = { aiConsent: true, photoConsent: true };

type Phone = Awaited<ReturnType<typeof createTestStore>>;

function createPhone(consents: Partial<typeof CONSENTS> = CONSENTS): Promise<Phone> {
    return createTestStore({ profiles: [buildProfile(consents)] });
}

async function restartPhone({ store, services }: Phone): Promise<Phone> {
    await store.persistState();
    store.dispose();
    return createTestStore({ services });
}

async function addPhotographedGarment({ store, services }: Phone) {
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

async function queueImport({ store, services }: Phone, photoCount: number, analysisCount: number) {
    const sources = Array.from({ length: photoCount }, () => createFakePhoto(services.fileStorage));
    store.dispatch(startImport(sources, analysisCount));
    await store.dispatch(storeImportItems());
}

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

describe('uploads', () => {
    it('never calls put without photo consent', async () => {
        const phone = await createPhone({ aiConsent: true });
        const put = jest.spyOn(phone.services.mediaStore, 'put');
        const { photoId } = await addPhotographedGarment(phone);

        await phone.store.dispatch(uploadPendingPhotos());

        await expect(phone.store.dispatch(uploadPhoto(photoId))).rejects.toMatchObject({
            reason: 'photoConsentRequired',
        });
        expect(put).not.toHaveBeenCalled();
    });

    it('stops when consent is withdrawn with four queued, and keeps the stored photo', async () => {
        const phone = await createPhone();
        const { mediaStore } = phone.services;
        for (let index = 0; index < 5; index++) {
            await addPhotographedGarment(phone);
        }
        const { put } = mediaStore;
        jest.spyOn(mediaStore, 'put').mockImplementation((uri) => {
            phone.store.dispatch(updateProfile({ photoConsent: false }));
            return put(uri);
        });

        await phone.store.dispatch(uploadPendingPhotos());

        expect(mediaStore.put).toHaveBeenCalledTimes(1);
        expect(mediaStore.mediaByKey.size).toBe(1);
        expect(selectDeviceOnlyPhotoCount(phone.store.getState())).toBe(4);
    });

    it('keeps a photo after a failed upload, and sends it after a restart', async () => {
        const phone = await createPhone();
        const { photoId } = await addPhotographedGarment(phone);
        phone.services.mediaStore.setIsFailing(true);
        await expect(phone.store.dispatch(uploadPendingPhotos())).rejects.toThrow();

        phone.services.mediaStore.setIsFailing(false);
        const { store } = await restartPhone(phone);
        await store.dispatch(uploadPendingPhotos());

        expect(selectDocument(store.getState(), 'garmentPhotos', photoId)?.remoteKey).toBe(photoId);
    });

    it('syncs a consent that was just given before it uploads', async () => {
        const phone = await createPhone({});
        const { store, services } = phone;
        const { photoId } = await addPhotographedGarment(phone);
        installVision(services);
        const { put } = services.mediaStore;
        const pendingCounts: number[] = [];
        jest.spyOn(services.mediaStore, 'put').mockImplementation((uri) => {
            pendingCounts.push(store.getState().outbox.pending.length);
            return put(uri);
        });

        store.dispatch(updateProfile(CONSENTS));
        await store.dispatch(analysePhotos([photoId], 'request'));

        expect(pendingCounts).toEqual([0]);
    });

    it('explains the missing consent when the rules refuse an upload', async () => {
        const phone = await createPhone();
        const { photoId } = await addPhotographedGarment(phone);
        jest.spyOn(phone.services.mediaStore, 'put').mockRejectedValue(
            new AppError('permissionDenied', 'denied'),
        );

        await expect(phone.store.dispatch(uploadPhoto(photoId))).rejects.toMatchObject({
            reason: 'photoConsentRequired',
        });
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

describe('bulk import', () => {
    it('makes 60 drafts and counts 10 photos when the app ends midway', async () => {
        const phone = await createPhone();
        const { services } = phone;
        let isFirstRun = true;
        const neverSettled = new Promise<never>(() => undefined);
        const vision = installVision(services, {
            allowance: 10,
            beforeResponse: (count) => (isFirstRun && count === 4 ? neverSettled : undefined),
        });
        const sources = Array.from({ length: 60 }, () => createFakePhoto(services.fileStorage));
        const { readBytes } = services.fileStorage;
        jest.spyOn(services.fileStorage, 'readBytes').mockImplementation((uri) =>
            isFirstRun && uri === sources[30]!.uri ? neverSettled : readBytes(uri),
        );
        phone.store.dispatch(startImport(sources, 10));
        void phone.store.dispatch(storeImportItems());
        await waitUntil(() => expect(selectDrafts(phone.store.getState())).toHaveLength(30));
        void phone.store.dispatch(processImportItems());
        await waitUntil(() => expect(vision.getCountedPhotoCount()).toBe(4));

        const { store } = await restartPhone(phone);
        isFirstRun = false;
        await store.dispatch(reconcileFiles());
        await store.dispatch(storeImportItems());
        await store.dispatch(processImportItems());

        const drafts = selectDrafts(store.getState());
        expect(drafts).toHaveLength(60);
        expect(drafts.filter(({ name }) => name !== '')).toHaveLength(10);
        expect(vision.getCountedPhotoCount()).toBe(10);
    });

    it('still cuts out the photos that the server refuses to analyse', async () => {
        const phone = await createPhone();
        installVision(phone.services, { allowance: 1 });
        await queueImport(phone, 3, 3);

        await phone.store.dispatch(processImportItems());

        const photos = selectDocuments(phone.store.getState(), 'garmentPhotos');
        expect(photos.map(({ bgRemoved }) => bgRemoved)).toEqual([true, true, true]);
    });

    it('makes drafts and sends nothing without consent', async () => {
        const phone = await createPhone({});
        await queueImport(phone, 2, 0);

        await phone.store.dispatch(processImportItems());

        expect(selectDrafts(phone.store.getState())).toHaveLength(2);
        expect(phone.services.callableClient.calls).toEqual([]);
        expect(phone.services.mediaStore.mediaByKey.size).toBe(0);
    });

    it.each([
        ['edited', { name: 'Mine', isDraft: false }],
        ['deleted', { name: '', deletedAt: 5 }],
    ])('leaves a draft as it is if it was %s during its analysis', async (_name, fields) => {
        const phone = await createPhone();
        const { store, services } = phone;
        await queueImport(phone, 1, 1);
        const { id } = selectDrafts(store.getState())[0]!;
        installVision(services, {
            beforeResponse: () =>
                void store.dispatch(commitChanges([updateDocument('garments', id, fields)])),
        });

        await store.dispatch(processImportItems());
        await store.dispatch(syncNow());

        expect(store.getState().documents.collections.garments[id]).toMatchObject(fields);
    });

    it('gives up on a photo after three timeouts, and goes on to the next', async () => {
        const phone = await createPhone();
        installVision(phone.services, {
            beforeResponse: (count) =>
                count === 1 ? Promise.reject(new AppError('timeout', 'slow')) : undefined,
        });
        await queueImport(phone, 2, 2);

        await expect(phone.store.dispatch(processImportItems())).rejects.toThrow();
        await expect(phone.store.dispatch(processImportItems())).rejects.toThrow();
        await phone.store.dispatch(processImportItems());

        expect(selectImportProgress(phone.store.getState()).pendingIds.size).toBe(0);
        expect(selectDrafts(phone.store.getState()).filter(({ name }) => name)).toHaveLength(1);
    });
});

describe('adding basics', () => {
    const batch = { type: 'socks', colour: 'navy', count: 20 } as const;

    it('saves 20 pieces as one operation, so that a crash leaves none or all', async () => {
        const { store } = await createPhone();

        store.dispatch(addBatch(batch));

        expect(store.getState().outbox.pending.map(({ changes }) => changes.length)).toEqual([20]);
    });

    it('refuses a batch that would exceed 5,000 garments', async () => {
        const garments = Array.from({ length: 4981 }, () => buildGarment());
        const { store } = await createTestStore({ garments });

        expect(() => store.dispatch(addBatch(batch))).toThrow(
            expect.objectContaining({ reason: 'wardrobeFull' }),
        );
    });
});
