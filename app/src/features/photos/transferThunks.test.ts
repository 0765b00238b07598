import { AppError } from '@lapel/domain/core/errors';

import { installVision } from '../../../../dev/testing/factories/wardrobeFactories';
import {
    addPhotographedGarment,
    CONSENTS,
    createPhone,
    restartPhone,
} from '../../../../dev/testing/photoPhone';
import { selectDocument } from '../sync/syncSelectors';
import { updateProfile } from '../sync/syncThunks';
import { analysePhotos } from './analysisThunks';
import { selectDeviceOnlyPhotoCount } from './photosSelectors';
import { uploadPendingPhotos, uploadPhoto } from './transferThunks';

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
