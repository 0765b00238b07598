import type { Garment } from '@lapel/domain/garments/garment';
import { isBlankDraft } from '@lapel/domain/wardrobe/drafts';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocumentsById } from '../sync/syncSelectors';
import { selectGarments } from '../wardrobe/wardrobeSelectors';
import type { ImportItem } from './photosSlice';

const selectImportItems = (state: RootState): ImportItem[] => state.photos.importItems;

function isPending({ status }: ImportItem): boolean {
    return status === 'queued' || status === 'stored';
}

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

export const selectImportProgress = createSelector(selectImportItems, (items): ImportProgress => ({
    totalCount: items.length,
    pendingIds: new Set(items.filter(isPending).map(({ id }) => id)),
    failures: items.filter(({ status }) => status === 'failed'),
}));

/** The photos whose analysis a running import will still take from the plan's allowance. */
export const selectQueuedAnalysisIds = createSelector(
    selectImportItems,
    (items): ReadonlySet<string> =>
        new Set(
            items.filter((item) => isPending(item) && item.isAnalysisRequested).map(({ id }) => id),
        ),
);

export type DraftStatus = 'pending' | 'blank' | 'unsure' | 'ready';

/** By draft id. `unsure` means that the analysis doubted the type or the cut-out. */
export const selectDraftStatuses = createSelector(
    [
        selectDrafts,
        selectImportItems,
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
