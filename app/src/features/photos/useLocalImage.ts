import type { GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';
import { getDisplayedKey } from '@lapel/domain/wardrobe/photoEdits';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanReachServer } from '../auth/sessionSelectors';
import { selectDisplayedImage } from './photosSelectors';
import type { LocalImage } from './photosSlice';
import { queueDownload } from './transferThunks';

const DOWNLOAD_RETRY_DELAY_MS = 20_000;

/** Returns the image to draw for `photo`, and downloads it while this phone lacks it. */
export function useLocalImage(
    photo: GarmentPhoto | undefined,
    isLarge = false,
): LocalImage | undefined {
    const dispatch = useAppDispatch();
    const [failureCount, setFailureCount] = useState(0);
    const photoId = photo?.id;
    const missingKey = useAppSelector((state) => {
        if (photo === undefined || !selectCanReachServer(state)) {
            return null;
        }
        const key = getDisplayedKey(photo);
        const image = state.photos.images[key];
        const isOnServer = key !== photo.id || photo.remoteKey !== null;
        return isOnServer && (!image || (isLarge && image.byteCount === null)) ? key : null;
    });
    useEffect(() => {
        if (photoId === undefined || missingKey === null) {
            return undefined;
        }
        const controller = new AbortController();
        let retryTimer: ReturnType<typeof setTimeout> | undefined;
        dispatch(queueDownload(photoId, missingKey, controller.signal)).catch(() => {
            if (!controller.signal.aborted) {
                const delayMs = DOWNLOAD_RETRY_DELAY_MS * (failureCount + 1);
                retryTimer = setTimeout(() => setFailureCount(failureCount + 1), delayMs);
            }
        });
        return () => {
            controller.abort();
            clearTimeout(retryTimer);
        };
    }, [dispatch, photoId, missingKey, failureCount]);
    return useAppSelector((state) => selectDisplayedImage(state, photo));
}
