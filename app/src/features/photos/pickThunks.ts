import type { ImageSource } from '../../services/ImageEncoder';
import type { AppThunk } from '../../store/types';
import { type PhotoTarget, pickTargetChanged } from './photosSlice';

interface PendingPick {
    target: PhotoTarget;
    sources: ImageSource[];
}

/** Opens the library. `target` receives the photos if Android ends the app in the meantime. */
export function pickPhotos(
    target: PhotoTarget,
    maxCount: number,
): AppThunk<Promise<ImageSource[]>> {
    return async (dispatch, _getState, { services }) => {
        dispatch(pickTargetChanged(target));
        try {
            return await services.photoPicker.pickPhotos(maxCount);
        } finally {
            dispatch(pickTargetChanged(null));
        }
    };
}

export function takePendingPick(): AppThunk<Promise<PendingPick | null>> {
    return async (dispatch, getState, { services }) => {
        const target = getState().photos.pickTarget;
        if (target === null) {
            return null;
        }
        dispatch(pickTargetChanged(null));
        const sources = await services.photoPicker.getPendingPhotos();
        return sources.length > 0 ? { target, sources } : null;
    };
}
