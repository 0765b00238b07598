import { getCutoutKey } from '@lapel/domain/photos/garmentPhoto';
import { updateDocument } from '@lapel/domain/sync/change';

import type { AppThunk } from '../../store/types';
import { commitChanges, syncNow } from '../sync/syncThunks';
import { removeImages } from './photoFileThunks';
import { type PhotoDeletion, selectPhotoDeletions } from './photosSelectors';

function deletePhotoData({ photoId, photo }: PhotoDeletion): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const keys = [photoId, getCutoutKey(photoId)];
        const { images } = getState().photos;
        const isOnServer =
            photo?.remoteKey ||
            keys.some((key) => (images[key]?.uploadStatus ?? 'none') !== 'none');
        if (isOnServer) {
            await Promise.all(keys.map((key) => services.mediaStore.remove(key)));
        }
        if (photo !== undefined && (photo.deletedAt === null || photo.remoteKey !== null)) {
            const fields = {
                deletedAt: photo.deletedAt ?? services.clock.now(),
                remoteKey: null,
                bgRemovedKey: null,
            };
            dispatch(commitChanges([updateDocument('garmentPhotos', photoId, fields)]));
        }
        await dispatch(removeImages(keys));
    };
}

/** Deletes the files and media documents of photos whose deletion can no longer be undone. */
export function deleteExpiredPhotos(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const findDueDeletion = (): PhotoDeletion | undefined =>
            selectPhotoDeletions(getState()).find(({ dueAt }) => dueAt <= services.clock.now());
        let isSynced = false;
        for (let deletion = findDueDeletion(); deletion; deletion = findDueDeletion()) {
            if (deletion.photo === undefined || isSynced) {
                await dispatch(deletePhotoData(deletion));
            } else {
                // The server may refuse the deletion, or know of an Undo on another phone.
                await dispatch(syncNow());
                isSynced = true;
            }
        }
    };
}
