import type { Garment } from '@lapel/domain/garments/garment';
import { getCutoutKey, type GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';
import { isBlankDraft } from '@lapel/domain/wardrobe/drafts';
import { getDisplayedKey } from '@lapel/domain/wardrobe/photoEdits';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments, selectDocumentsById, selectProfile } from '../sync/syncSelectors';
import { selectGarments, selectGarmentsById } from '../wardrobe/wardrobeSelectors';
import type { ImportItem, LocalImage } from './photosSlice';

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

/** Photos that are deleted, belong to a deleted garment or were never saved, and still have data. */
export const selectPhotoDeletions = createSelector(
    [
        (state: RootState) => selectDocumentsById(state, 'garmentPhotos'),
        selectGarmentsById,
        selectImagesByKey,
        (state: RootState) => state.outbox.rejected,
    ],
    (photosById, garmentsById, images, rejected): PhotoDeletion[] => {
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
        // The user may still retry a rejected save, which needs its files.
        const rejectedIds = new Set(
            rejected.flatMap(({ operation }) => operation.changes.map(({ id }) => id)),
        );
        for (const image of Object.values(images)) {
            if (image === undefined || image.expiresAt === null) {
                continue;
            }
            if (!(image.photoId in photosById) && !rejectedIds.has(image.photoId)) {
                deletions.push({
                    photoId: image.photoId,
                    dueAt: image.expiresAt,
                    photo: undefined,
                });
            }
        }
        return deletions;
    },
);

export function selectNextImportItem(
    state: RootState,
    status: ImportItem['status'],
): ImportItem | undefined {
    return state.photos.importItems.find((item) => item.status === status);
}

/** Imported pieces that await review, in the order of their import. */
export const selectDrafts = createSelector(selectGarments, (garments): Garment[] =>
    garments
        .filter(({ isDraft }) => isDraft)
        .sort((first, second) => first.createdAt - second.createdAt),
);

export interface ImportProgress {
    totalCount: number;
    /** The photos that still have to be stored or analysed. */
    pendingIds: ReadonlySet<string>;
    failures: ImportItem[];
}

export const selectImportProgress = createSelector(
    (state: RootState) => state.photos.importItems,
    (items): ImportProgress => ({
        totalCount: items.length,
        pendingIds: new Set(
            items
                .filter(({ status }) => status === 'queued' || status === 'stored')
                .map(({ id }) => id),
        ),
        failures: items.filter(({ status }) => status === 'failed'),
    }),
);

/** The analyses that a running import will still take from the plan's allowance. */
export function selectQueuedAnalysisCount(state: RootState): number {
    const { pendingIds } = selectImportProgress(state);
    return state.photos.importItems.filter(
        ({ id, isAnalysisRequested }) => isAnalysisRequested && pendingIds.has(id),
    ).length;
}

export type DraftStatus = 'pending' | 'blank' | 'unsure' | 'ready';

/** By draft id. `unsure` means that the analysis doubted the type or the cut-out. */
export const selectDraftStatuses = createSelector(
    [
        selectDrafts,
        (state: RootState) => state.photos.importItems,
        selectImportProgress,
        (state: RootState) => selectDocumentsById(state, 'garmentPhotos'),
    ],
    (drafts, items, { pendingIds }, photosById): Record<string, DraftStatus | undefined> => {
        function getStatus(draft: Garment): DraftStatus {
            if (pendingIds.has(draft.id)) {
                return 'pending';
            }
            if (isBlankDraft(draft)) {
                return 'blank';
            }
            const hasCandidates = items.find(({ id }) => id === draft.id)?.typeCandidates.length;
            const isCutOut = photosById[draft.coverPhotoId ?? '']?.bgRemoved;
            return hasCandidates || !isCutOut ? 'unsure' : 'ready';
        }
        return Object.fromEntries(drafts.map((draft) => [draft.id, getStatus(draft)]));
    },
);
