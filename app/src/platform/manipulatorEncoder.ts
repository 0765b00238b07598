import { AppError } from '@lapel/domain/core/errors';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '../services/ImageEncoder';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, webp: SaveFormat.WEBP };

async function renderImage(uri: string, maxSideLength: number): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(uri);
    try {
        // Only the decoded image has the size after its EXIF orientation is applied.
        const image = await context.renderAsync();
        const { width, height } = image;
        const scale = maxSideLength / Math.max(width, height);
        if (scale >= 1) {
            return image;
        }
        image.release();
        const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
        return await context
            .resize({ width: scaleLength(width), height: scaleLength(height) })
            .renderAsync();
    } catch (error) {
        throw new AppError('photoUnsupported', `Cannot decode the image: ${String(error)}`);
    } finally {
        context.release();
    }
}

export const manipulatorEncoder: ImageEncoder = {
    async encodeImage(sourceUri, { format, maxSideLength, quality }) {
        const image = await renderImage(sourceUri, maxSideLength);
        try {
            const options = { format: SAVE_FORMATS[format], compress: quality };
            const { uri, width, height } = await image.saveAsync(options);
            return { uri, width, height };
        } catch (error) {
            throw new AppError('storageFailed', `Cannot write the image: ${String(error)}`);
        } finally {
            image.release();
        }
    },
};
