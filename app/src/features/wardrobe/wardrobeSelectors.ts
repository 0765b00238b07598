import type { Garment } from '@lapel/domain/garments/garment';
import type { GarmentsById } from '@lapel/domain/garments/garmentsById';
import { countWearDays } from '@lapel/domain/history/insights';
import { groupBatches } from '@lapel/domain/wardrobe/batches';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments, selectDocumentsById } from '../sync/syncSelectors';

/** The live garments, drafts included. */
export function selectGarments(state: RootState): readonly Garment[] {
    return selectDocuments(state, 'garments');
}

/** Tombstones included. */
export function selectGarmentsById(state: RootState): GarmentsById {
    return selectDocumentsById(state, 'garments');
}

/** The live garments without the drafts, which wait in their own queue. */
export const selectWardrobe = createSelector(selectGarments, (garments): Garment[] =>
    garments.filter(({ isDraft }) => !isDraft),
);

export const selectPiecesByBatchId = createSelector(
    selectWardrobe,
    (garments): ReadonlyMap<string, Garment[]> => {
        const pieces = garments
            .filter(({ batchId }) => batchId !== null)
            .sort((first, second) => (first.id < second.id ? -1 : 1));
        return new Map(groupBatches(pieces).map((group) => [group.id, group.pieces]));
    },
);

export const selectWearCounts = createSelector(
    (state: RootState) => selectDocuments(state, 'wears'),
    countWearDays,
);
