import { type GarmentPhoto, getCutoutKey } from '@lapel/domain/photos/garmentPhoto';
import { getDisplayedKey } from '@lapel/domain/wardrobe/photoEdits';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments, selectDocumentsById, selectProfile } from '../sync/syncSelectors';
import { selectGarmentsById } from '../wardrobe/wardrobeSelectors';
import type { LocalImage } from './photosSlice';

/** Outlasts the Undo toast, and a server call that was under way. */
export const DELETION_DELAY_MS = 30_000;

export interface PhotoDeletion {
    photoId: string;
    dueAt: number;
    /** Undefined for a photo that was never saved with a garment. */
    photo: GarmentPhoto | undefined;
}

const selectImagesByKey = (state: RootState): RootState['photos']['images'] => state.photos.images;
const selectPhotos = (state: RootState): readonly GarmentPhoto[] =>
    selectDocuments(state, 'garmentPhotos');
const selectPhotosById = (state: RootState): Readonly<Record<string, GarmentPhoto | undefined>> =>
    selectDocumentsById(state, 'garmentPhotos');

export const selectImages = createSelector(selectImagesByKey, (images): LocalImage[] =>
    Object.values(images).filter((image) => image !== undefined),
);

/** The original stands in until the cut-out has been downloaded. */
export function selectDisplayedImage(
    state: RootState,
    photo: GarmentPhoto | undefined,
): LocalImage | undefined {
    const { images } = state.photos;
    return photo && (images[getDisplayedKey(photo)] ?? images[photo.id]);
}

/** A garment's photos in the order that they were added. */
export const selectGarmentPhotos = createSelector(
    [selectPhotos, (_state: RootState, garmentId: string) => garmentId],
    (photos, garmentId): GarmentPhoto[] =>
        photos
            .filter((photo) => photo.garmentId === garmentId)
            .sort((first, second) => first.createdAt - second.createdAt),
);

export const selectDeviceOnlyPhotos = createSelector(
    [selectPhotos, selectGarmentsById, selectImagesByKey],
    (photos, garmentsById, images): GarmentPhoto[] =>
        photos.filter(
            ({ id, garmentId, remoteKey }) =>
                remoteKey === null && images[id] && garmentsById[garmentId]?.deletedAt === null,
        ),
);

/** Counts the photos that would be lost with this phone's files. */
export function selectDeviceOnlyPhotoCount(state: RootState): number {
    return selectDeviceOnlyPhotos(state).length;
}

const selectDeviceOnlyGarmentIds = createSelector(
    selectDeviceOnlyPhotos,
    (photos) => new Set(photos.map(({ garmentId }) => garmentId)),
);

export function selectIsUploadPending(state: RootState, garmentId: string): boolean {
    return selectProfile(state).photoConsent && selectDeviceOnlyGarmentIds(state).has(garmentId);
}

const selectSavedPhotoDeletions = createSelector(
    [selectPhotosById, selectGarmentsById, selectImagesByKey],
    (photosById, garmentsById, images): PhotoDeletion[] => {
        const deletions: PhotoDeletion[] = [];
        for (const photo of Object.values(photosById)) {
            const deletedAt =
                photo && (photo.deletedAt ?? garmentsById[photo.garmentId]?.deletedAt);
            if (photo === undefined || deletedAt === null || deletedAt === undefined) {
                continue;
            }
            const hasFiles = photo.id in images || getCutoutKey(photo.id) in images;
            if (photo.deletedAt === null || photo.remoteKey !== null || hasFiles) {
                deletions.push({ photoId: photo.id, dueAt: deletedAt + DELETION_DELAY_MS, photo });
            }
        }
        return deletions;
    },
);

const selectUnsavedPhotoDeletions = createSelector(
    [selectPhotosById, selectImages, (state: RootState) => state.outbox.rejected],
    (photosById, images, rejected): PhotoDeletion[] => {
        // The user may still retry a rejected save, which needs its files.
        const rejectedIds = new Set(
            rejected.flatMap(({ operation }) => operation.changes.map(({ id }) => id)),
        );
        return images.flatMap(({ photoId, expiresAt }) =>
            expiresAt === null || photoId in photosById || rejectedIds.has(photoId)
                ? []
                : { photoId, dueAt: expiresAt, photo: undefined },
        );
    },
);

/** Photos that are deleted, belong to a deleted garment or were never saved, and still have data. */
export const selectPhotoDeletions = createSelector(
    [selectUnsavedPhotoDeletions, selectSavedPhotoDeletions],
    (unsaved, saved): PhotoDeletion[] => [...unsaved, ...saved],
);
