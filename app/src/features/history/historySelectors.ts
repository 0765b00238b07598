import type { IsoDate } from '@lapel/domain/core/primitives';
import { groupWearsByDate } from '@lapel/domain/history/calendar';
import { getInsights } from '@lapel/domain/history/insights';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectWears } from '../laundry/laundrySelectors';
import { selectDocuments } from '../sync/syncSelectors';
import { selectGarments } from '../wardrobe/wardrobeSelectors';

const selectOutfits = (state: RootState): readonly Outfit[] => selectDocuments(state, 'outfits');

/** Newest first. */
export const selectSavedOutfits = createSelector(selectOutfits, (outfits) =>
    outfits.filter(({ status }) => status === 'saved').sort((a, b) => b.createdAt - a.createdAt),
);

/** The outfits that a day can be logged with: the saved ones, then those worn most recently. */
export const selectLoggableOutfits = createSelector(
    [selectSavedOutfits, selectOutfits],
    (savedOutfits, outfits) => [
        ...savedOutfits,
        ...outfits
            .filter(({ status }) => status === 'worn')
            .sort((a, b) => (b.wornAt ?? 0) - (a.wornAt ?? 0)),
    ],
);

export const selectWearsByDate = createSelector(selectWears, groupWearsByDate);

export const selectInsights = createSelector(
    [selectGarments, selectWears, (_state: RootState, startDate: IsoDate | null) => startDate],
    getInsights,
);
