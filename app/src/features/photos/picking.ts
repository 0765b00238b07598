import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ImageSource } from '../../services/ImageEncoder';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { pickTargetChanged, type PhotoTarget } from './photosSlice';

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

function takePendingPick(): AppThunk<Promise<PendingPick | null>> {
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

/** Reopens the screen of a pick that outlived the app's process, with the picked photos. */
export function usePickRecovery(): void {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    useEffect(() => {
        dispatch(takePendingPick()).then((pick) => {
            if (pick?.target.screen === 'GarmentEditor') {
                const { garmentId } = pick.target;
                navigation.navigate('GarmentEditor', { garmentId, sources: pick.sources });
            } else if (pick) {
                navigation.navigate('Import', { sources: pick.sources });
            }
        }, console.warn);
    }, [dispatch, navigation]);
}
