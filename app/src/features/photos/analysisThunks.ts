import {
    analyseGarmentContract,
    type Cutout,
    type GarmentAnalysis,
    removeBackgroundContract,
} from '@lapel/domain/contracts/vision';
import type { Counter } from '@lapel/domain/plans/usage';
import { updateDocument } from '@lapel/domain/sync/change';
import { getCutoutFields } from '@lapel/domain/wardrobe/photoEdits';

import { assertConsents, callFunction } from '../../store/callFunction';
import type { AppThunk } from '../../store/types';
import { commitChanges } from '../sync/syncThunks';
import { downloadImage, uploadPhoto } from './transferThunks';

export const ANALYSIS_COUNTER: Counter = 'lifetimeGarmentPhotosAnalysed';

/** `photoIds` starts with the cover. Reuse `requestId` for a retry, so that it is counted once. */
export function analysePhotos(
    photoIds: string[],
    requestId: string,
): AppThunk<Promise<GarmentAnalysis>> {
    return async (dispatch, getState) => {
        assertConsents(getState(), analyseGarmentContract.consents);
        await Promise.all(photoIds.map((photoId) => dispatch(uploadPhoto(photoId))));
        const input = { photoKeys: photoIds };
        return dispatch(callFunction(analyseGarmentContract, input, requestId));
    };
}

export function removeBackground(photoId: string): AppThunk<Promise<Cutout>> {
    return async (dispatch, getState) => {
        assertConsents(getState(), removeBackgroundContract.consents);
        await dispatch(uploadPhoto(photoId));
        const cutout = await dispatch(
            callFunction(removeBackgroundContract, { photoKey: photoId }),
        );
        await dispatch(downloadImage(photoId, cutout.cutoutKey));
        return cutout;
    };
}

/** Gives saved photos their cut-outs. A photo that has one already, or is deleted, is unchanged. */
export function saveCutouts(cutouts: readonly Cutout[]): AppThunk {
    return (dispatch) => {
        const changes = cutouts.map((cutout) =>
            updateDocument('garmentPhotos', cutout.photoKey, getCutoutFields(cutout), {
                deletedAt: null,
                bgRemovedKey: null,
            }),
        );
        dispatch(commitChanges(changes));
    };
}
