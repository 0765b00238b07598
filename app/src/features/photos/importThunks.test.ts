import { AppError } from '@lapel/domain/core/errors';
import { updateDocument } from '@lapel/domain/sync/change';

import { createFakePhoto } from '../../../../dev/fakes/fakePhotoServices';
import { installVision } from '../../../../dev/testing/factories/wardrobeFactories';
import { createPhone, type Phone, restartPhone } from '../../../../dev/testing/photoPhone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { selectDocuments } from '../sync/syncSelectors';
import { commitChanges, syncNow } from '../sync/syncThunks';
import { selectDrafts, selectImportProgress } from './importSelectors';
import { processImportItems, startImport, storeImportItems } from './importThunks';
import { reconcileFiles } from './photoFileThunks';

async function queueImport({ store, services }: Phone, photoCount: number, analysisCount: number) {
    const sources = Array.from({ length: photoCount }, () => createFakePhoto(services.fileStorage));
    store.dispatch(startImport(sources, analysisCount));
    await store.dispatch(storeImportItems());
}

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

    it('skips a photo after three timeouts, and processes the next', async () => {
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
