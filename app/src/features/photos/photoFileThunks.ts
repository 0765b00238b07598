import { AppError } from '@lapel/domain/core/errors';
import { MAX_MEDIA_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT } from '@lapel/domain/core/limits';
import {
    chooseImageFormat,
    getImageFileName,
    type ImageFormat,
} from '@lapel/domain/photos/imageFile';

import type { ImageSource } from '../../services/ImageEncoder';
import type { AppThunk } from '../../store/types';
import { selectDocumentsById } from '../sync/syncSelectors';
import { DELETION_DELAY_MS, selectImages } from './photosSelectors';
import { imagesChanged, imagesRemoved, imageStored, type LocalImage } from './photosSlice';

/** Bounds the full-size files that the server also has. Thumbnails are kept, for offline use. */
export const MAX_CACHE_BYTE_COUNT = 150_000_000;

/** Tried in order until the file fits a media document. */
const PHOTO_ENCODINGS = [
    { maxSideLength: 1024, quality: 0.85 },
    { maxSideLength: 1024, quality: 0.6 },
    { maxSideLength: 768, quality: 0.6 },
    { maxSideLength: 512, quality: 0.6 },
];
const THUMBNAIL_ENCODING = { maxSideLength: 400, quality: 0.8 };

type ImageName = Pick<LocalImage, 'key' | 'format'>;

export function getFullSizeName({ key, format }: ImageName): string {
    return getImageFileName(key, format);
}

export function getThumbnailName({ key, format }: ImageName): string {
    return getImageFileName(`${key}_thumbnail`, format);
}

/** Stores the file at `uri` as it is, with a thumbnail. Resolves with the file's size. */
export function storeImage(
    uri: string,
    image: Pick<LocalImage, 'key' | 'photoId' | 'format' | 'uploadStatus'>,
): AppThunk<Promise<number>> {
    return async (dispatch, _getState, { services: { imageEncoder, fileStorage, clock } }) => {
        const { format } = image;
        const thumbnail = await imageEncoder.encodeImage(uri, { ...THUMBNAIL_ENCODING, format });
        await fileStorage.saveFile(thumbnail.uri, getThumbnailName(image));
        const byteCount = await fileStorage.saveFile(uri, getFullSizeName(image));
        const aspectRatio = thumbnail.width / thumbnail.height;
        dispatch(
            imageStored({
                ...image,
                aspectRatio,
                byteCount,
                storedAt: clock.now(),
                expiresAt: null,
            }),
        );
        return byteCount;
    };
}

function readImageFormat(source: ImageSource): AppThunk<Promise<ImageFormat>> {
    return async (_dispatch, _getState, { services }) => {
        if (source.width * source.height > MAX_PHOTO_PIXEL_COUNT) {
            throw new AppError('photoTooLarge', `The photo is ${source.width}×${source.height}`);
        }
        const bytes = await services.fileStorage.readBytes(source.uri).catch((error: unknown) => {
            throw new AppError('photoUnsupported', `Cannot read the source: ${String(error)}`);
        });
        return chooseImageFormat(bytes);
    };
}

/** Re-encodes a photo from the camera or the library: upright, small and without its location. */
export function storePhoto(source: ImageSource, photoId: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const format = await dispatch(readImageFormat(source));
        const image = { key: photoId, photoId, format, uploadStatus: 'none' } as const;
        for (const encoding of PHOTO_ENCODINGS) {
            const options = { ...encoding, format };
            const { uri } = await services.imageEncoder.encodeImage(source.uri, options);
            if ((await dispatch(storeImage(uri, image))) <= MAX_MEDIA_BYTE_COUNT) {
                return;
            }
        }
        throw new AppError('photoUnsupported', `${photoId} exceeds ${MAX_MEDIA_BYTE_COUNT} bytes`);
    };
}

/** Schedules the deletion of those of `photoIds` that were not saved with a garment. */
export function discardUnsavedPhotos(photoIds: string[], delayMs = DELETION_DELAY_MS): AppThunk {
    return (dispatch, getState, { services }) => {
        const photosById = selectDocumentsById(getState(), 'garmentPhotos');
        const keys = selectImages(getState())
            .filter(({ photoId }) => !(photoId in photosById) && photoIds.includes(photoId))
            .map(({ key }) => key);
        if (keys.length > 0) {
            const expiresAt = services.clock.now() + delayMs;
            dispatch(imagesChanged({ keys, fields: { expiresAt } }));
        }
    };
}

export function removeImages(keys: string[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const images = keys.flatMap((key) => getState().photos.images[key] ?? []);
        dispatch(imagesRemoved(keys));
        for (const image of images) {
            await services.fileStorage.removeFile(getFullSizeName(image));
            await services.fileStorage.removeFile(getThumbnailName(image));
        }
    };
}

/** Evicts the oldest full-size files over the limit. A photo's only copy is never one of them. */
export function trimCache(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const photosById = selectDocumentsById(getState(), 'garmentPhotos');
        const cachedImages = selectImages(getState())
            .filter(({ photoId, byteCount }) => byteCount && photosById[photoId]?.remoteKey)
            .sort((first, second) => second.storedAt - first.storedAt);
        let cacheByteCount = 0;
        for (const image of cachedImages) {
            cacheByteCount += image.byteCount ?? 0;
            if (cacheByteCount > MAX_CACHE_BYTE_COUNT) {
                dispatch(imagesChanged({ keys: [image.key], fields: { byteCount: null } }));
                await services.fileStorage.removeFile(getFullSizeName(image));
            }
        }
    };
}

/**
 * Runs at launch. Discards the photos of an editor that was open when the app ended, deletes files
 * that the state does not list, and forgets missing files so that they are downloaded again.
 */
export function reconcileFiles(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const images = selectImages(getState());
        dispatch(discardUnsavedPhotos(images.map(({ photoId }) => photoId)));

        const fileNames = new Set(await services.fileStorage.listFileNames());
        const incompleteImages = images.filter((image) =>
            image.byteCount === null
                ? !fileNames.has(getThumbnailName(image))
                : !fileNames.has(getFullSizeName(image)),
        );
        if (incompleteImages.length > 0) {
            await dispatch(removeImages(incompleteImages.map(({ key }) => key)));
        }

        const photosById = selectDocumentsById(getState(), 'garmentPhotos');
        const importIds = new Set(getState().photos.importItems.map(({ id }) => id));
        for (const fileName of fileNames) {
            const photoId = fileName.replace(/(_cutout)?(_thumbnail)?\.\w+$/, '');
            const isReferenced =
                photoId in photosById ||
                photoId in getState().photos.images ||
                importIds.has(photoId);
            if (!isReferenced) {
                await services.fileStorage.removeFile(fileName);
            }
        }
    };
}

/** Deletes every image file on this phone. */
export function clearPhotoFiles(): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { services: { fileStorage } }) => {
        for (const fileName of await fileStorage.listFileNames()) {
            await fileStorage.removeFile(fileName);
        }
    };
}
