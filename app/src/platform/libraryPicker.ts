import { AppError } from '@lapel/domain/core/errors';
import {
    getPendingResultAsync,
    type ImagePickerResult,
    launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImageSource } from '../services/ImageEncoder';
import type { PhotoPicker } from '../services/PhotoPicker';

const IOS_DISMISSAL_DURATION_MS = 600;

/**
 * On iOS the result arrives while the picker is still closing. A `Modal` under it that unmounts
 * then is never dismissed, and blocks every touch.
 */
async function waitForDismissal(): Promise<void> {
    if (Platform.OS === 'ios') {
        await new Promise<void>((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    }
}

function listSources({ assets }: ImagePickerResult): ImageSource[] {
    return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** The system picker runs outside the app, so it needs no permission. */
export const libraryPicker: PhotoPicker = {
    async pickPhotos(maxCount) {
        try {
            const result = await launchImageLibraryAsync({
                mediaTypes: ['images'],
                allowsMultipleSelection: maxCount > 1,
                selectionLimit: maxCount,
                orderedSelection: true,
                shouldDownloadFromNetwork: true,
            });
            return listSources(result);
        } catch (error) {
            throw new AppError('photoUnsupported', `The picker failed: ${String(error)}`);
        } finally {
            await waitForDismissal();
        }
    },
    async getPendingPhotos() {
        const result = await getPendingResultAsync();
        return result !== null && 'assets' in result ? listSources(result) : [];
    },
};
