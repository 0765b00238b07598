import type { IsoDate } from '@lapel/domain/core/primitives';
import type { LaundryState } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { listLowStock } from '@lapel/domain/laundry/stock';
import { getTripNeeds } from '@lapel/domain/laundry/tripNeeds';
import { DEFAULT_WASH_DURATION_MIN, listWashes } from '@lapel/domain/laundry/washes';
import { findWearReview } from '@lapel/domain/laundry/wear';
import type { Wear } from '@lapel/domain/outfits/outfit';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments, selectDocumentsById } from '../sync/syncSelectors';
import { selectGarments, selectGarmentsById } from '../wardrobe/wardrobeSelectors';

export type LaundryTab = Exclude<LaundryState, 'clean'>;

/** How often the remaining time of a wash is read from the clock. */
export const TIMER_REFRESH_MS = 10_000;

export const selectWears = (state: RootState): readonly Wear[] => selectDocuments(state, 'wears');
const selectToday = (_state: RootState, today: IsoDate): IsoDate => today;

/** Within a tab, clothes come before basics and the most recently worn first. */
export const selectGarmentsByTab = createSelector(
    selectGarments,
    (garments): Record<LaundryTab, Garment[]> => {
        const listTab = (tab: LaundryTab): Garment[] =>
            garments
                .filter(({ laundryState, isDraft }) => laundryState === tab && !isDraft)
                .sort(
                    (a, b) =>
                        Number(a.isBasic) - Number(b.isBasic) ||
                        (b.lastWornAt ?? 0) - (a.lastWornAt ?? 0) ||
                        a.createdAt - b.createdAt,
                );
        return { dirty: listTab('dirty'), washing: listTab('washing'), worn: listTab('worn') };
    },
);

export const selectWashes = createSelector(
    [(state: RootState) => selectDocuments(state, 'laundryLoads'), selectGarmentsById],
    listWashes,
);

export const selectLastDurationMin = createSelector(
    (state: RootState) => selectDocuments(state, 'laundryLoads'),
    (loads) =>
        [...loads].sort((a, b) => b.startedAt - a.startedAt)[0]?.durationMin ??
        DEFAULT_WASH_DURATION_MIN,
);

export const selectLowStock = createSelector(
    [selectGarments, selectWears, selectToday, (state: RootState) => state.device.timeZone],
    (garments, wears, today, timeZone) => listLowStock({ garments, wears, today, timeZone }),
);

export const selectTripNeeds = createSelector(
    [
        (state: RootState) => selectDocuments(state, 'trips'),
        (state: RootState) => selectDocuments(state, 'packingItems'),
        (state: RootState) => selectDocumentsById(state, 'outfits'),
        selectToday,
    ],
    (trips, packingItems, outfitsById, today) =>
        getTripNeeds({ trips, packingItems, outfitsById, today }),
);

export const selectWearReview = createSelector(
    [selectWears, selectGarmentsById, selectToday],
    findWearReview,
);
