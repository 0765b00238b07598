import { AppError } from '@lapel/domain/core/errors';
import {
    getPendingResultAsync,
    launchImageLibraryAsync,
    type ImagePickerResult,
} from 'expo-image-picker';

import type { ImageSource } from '../services/ImageEncoder';
import type { PhotoPicker } from '../services/PhotoPicker';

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
        }
    },
    async getPendingPhotos() {
        const result = await getPendingResultAsync();
        return result !== null && 'assets' in result ? listSources(result) : [];
    },
};
