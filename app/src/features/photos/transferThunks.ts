import { AppError, getErrorReason } from '@lapel/domain/core/errors';
import { updateDocument } from '@lapel/domain/sync/change';
import pLimit from 'p-limit';

import type { ImageSource } from '../../services/ImageEncoder';
import { assertConsents } from '../../store/callFunction';
import { createId } from '../../store/createId';
import type { AppThunk, ThunkContext } from '../../store/types';
import { selectCanReachServer } from '../auth/sessionSelectors';
import { selectDocument, selectProfile } from '../sync/syncSelectors';
import { commitChanges, requestSync, syncConsent } from '../sync/syncThunks';
import {
    discardUnsavedPhotos,
    getFullSizeName,
    storeImage,
    storePhoto,
    trimCache,
} from './photoFileThunks';
import { selectDeviceOnlyPhotos } from './photosSelectors';
import { imagesChanged } from './photosSlice';

const DOWNLOAD_CONCURRENCY = 4;

interface Transfers {
    runningByKey: Map<string, Promise<void>>;
    limitDownloads: pLimit.Limit;
}

const transfersByStore = new WeakMap<ThunkContext, Transfers>();

function getTransfers(context: ThunkContext): Transfers {
    const transfers = transfersByStore.get(context) ?? {
        runningByKey: new Map(),
        limitDownloads: pLimit(DOWNLOAD_CONCURRENCY),
    };
    transfersByStore.set(context, transfers);
    return transfers;
}

/** Joins the transfer of `key` if one is under way. */
function runTransfer(
    context: ThunkContext,
    key: string,
    transfer: () => Promise<void>,
): Promise<void> {
    const { runningByKey } = getTransfers(context);
    const running = runningByKey.get(key) ?? transfer().finally(() => runningByKey.delete(key));
    runningByKey.set(key, running);
    return running;
}

/** Resolves once the server has the original under the key `photoId`. */
export function uploadPhoto(photoId: string): AppThunk<Promise<void>> {
    return (dispatch, getState, context) =>
        runTransfer(context, photoId, async () => {
            const image = getState().photos.images[photoId];
            const remoteKey = selectDocument(getState(), 'garmentPhotos', photoId)?.remoteKey;
            if (remoteKey || image?.uploadStatus === 'uploaded') {
                return;
            }
            if (image === undefined) {
                throw new AppError('photoMissing', `This phone has no file of photo ${photoId}`);
            }
            if (!getState().device.isOnline) {
                throw new AppError('offline', `No network for the upload of photo ${photoId}`);
            }
            await dispatch(syncConsent());
            assertConsents(getState(), ['photoConsent']);
            dispatch(imagesChanged({ keys: [photoId], fields: { uploadStatus: 'attempted' } }));
            const { mediaStore, fileStorage } = context.services;
            try {
                await mediaStore.put(fileStorage.getUri(getFullSizeName(image)));
            } catch (error) {
                if (getErrorReason(error) !== 'permissionDenied') {
                    throw error;
                }
                // The rules refuse an upload after another phone has withdrawn the consent.
                dispatch(requestSync());
                throw new AppError('photoConsentRequired', `The rules refused photo ${photoId}`);
            }
            dispatch(imagesChanged({ keys: [photoId], fields: { uploadStatus: 'uploaded' } }));
        });
}

/** Uploads each saved photo that only this phone has. One failure does not hold up the rest. */
export function uploadPendingPhotos(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const errors: unknown[] = [];
        for (const { id } of selectDeviceOnlyPhotos(getState())) {
            if (!selectProfile(getState()).photoConsent || !selectCanReachServer(getState())) {
                return;
            }
            try {
                await dispatch(uploadPhoto(id));
                dispatch(commitChanges([updateDocument('garmentPhotos', id, { remoteKey: id })]));
            } catch (error) {
                errors.push(error);
            }
        }
        await dispatch(trimCache());
        if (errors.length > 0) {
            throw errors[0];
        }
    };
}

/** Downloads the original or the cut-out of a photo, unless this phone has its full-size file. */
export function downloadImage(photoId: string, key: string): AppThunk<Promise<void>> {
    return (dispatch, getState, context) =>
        runTransfer(context, key, async () => {
            if (getState().photos.images[key]?.byteCount) {
                return;
            }
            const url = await context.services.mediaStore.get(key);
            const format = url.startsWith('data:image/jpeg') ? 'jpeg' : 'webp';
            await dispatch(storeImage(url, { key, photoId, format, uploadStatus: 'uploaded' }));
            await dispatch(trimCache());
        });
}

/** Waits for a free connection. Downloads nothing if `signal` has been aborted by then. */
export function queueDownload(
    photoId: string,
    key: string,
    signal: AbortSignal,
): AppThunk<Promise<void>> {
    return (dispatch, _getState, context) =>
        getTransfers(context).limitDownloads(() =>
            signal.aborted ? undefined : dispatch(downloadImage(photoId, key)),
        );
}

/** Uploads `source` for the duration of `action`, then deletes it here and on the server. */
export function withTemporaryUpload<Result>(
    source: ImageSource,
    action: (photoKey: string) => Promise<Result>,
): AppThunk<Promise<Result>> {
    return async (dispatch) => {
        const photoId = createId();
        try {
            await dispatch(storePhoto(source, photoId));
            await dispatch(uploadPhoto(photoId));
            return await action(photoId);
        } finally {
            dispatch(discardUnsavedPhotos([photoId], 0));
        }
    };
}
