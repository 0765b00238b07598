import { getLocalDate } from '@lapel/domain/core/dates';
import { hashText } from '@lapel/domain/core/random';
import { isDueForWash } from '@lapel/domain/laundry/stateMachine';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { canFormOutfit } from '@lapel/domain/stylist/slots';
import { listActivityIds } from '@lapel/domain/trips/packingInput';
import {
    listPackingSections,
    listSectionGarments,
    listTickedGarments,
} from '@lapel/domain/trips/packingList';
import type { Trip } from '@lapel/domain/trips/trip';
import { getTripPhase } from '@lapel/domain/trips/tripDates';
import { isUnpackingOffered, listPiecesToUnpack } from '@lapel/domain/trips/unpacking';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments, selectDocumentsById, selectProfile } from '../sync/syncSelectors';
import type { StoredSeasonNote } from './tripsSlice';

/** Tombstones included. */
export const selectTripItems = createSelector(
    [
        (state: RootState) => selectDocumentsById(state, 'packingItems'),
        (_state: RootState, tripId: string) => tripId,
    ],
    (itemsById, tripId) =>
        Object.values(itemsById).flatMap((item) => (item?.tripId === tripId ? item : [])),
);

export const selectPackingSections = createSelector(
    [selectTripItems, (state: RootState) => selectDocumentsById(state, 'garments')],
    listPackingSections,
);

/** The outfits that the user swapped or wore on `dates` of the trip. */
export function selectChosenOutfits(
    state: RootState,
    tripId: string,
    dates: readonly string[],
): Outfit[] {
    const outfitsById = selectDocumentsById(state, 'outfits');
    return dates
        .flatMap((date) => listActivityIds(tripId, date))
        .flatMap((id) => (outfitsById[id]?.deletedAt === null ? outfitsById[id] : []));
}

/** What the daily outfits are made of: the list, or from the second day what was really packed. */
export function selectSuitcaseIds(state: RootState, trip: Trip, now: number): string[] {
    const sections = selectPackingSections(state, trip.id);
    const tickedGarments = listTickedGarments(sections);
    const isUnderWay =
        getLocalDate(now, trip.timeZone) > trip.startDate && canFormOutfit(tickedGarments);
    return (isUnderWay ? tickedGarments : listSectionGarments(sections)).map(({ id }) => id);
}

/** The pieces packed for an upcoming trip that would need a wash after one more wear. */
export function selectReservedGarmentIds(state: RootState, now: number): string[] {
    return selectDocuments(state, 'trips')
        .filter((trip) => getTripPhase(trip, now) === 'upcoming')
        .flatMap((trip) => listTickedGarments(selectPackingSections(state, trip.id)))
        .filter((garment) =>
            isDueForWash({ ...garment, wearCountSinceWash: garment.wearCountSinceWash + 1 }),
        )
        .map(({ id }) => id);
}

/** The note is kept while dates or language change, but never shown for another destination. */
export function selectSeasonNote(state: RootState, trip: Trip): StoredSeasonNote | undefined {
    const note = state.trips.seasonNotes[trip.id];
    return note?.input.lat === trip.lat && note.input.lon === trip.lon ? note : undefined;
}

/** Changes whenever the trip's advice would. Ticking a box before departure does not change it. */
export function selectAdviceSourceHash(state: RootState, trip: Trip, now: number): number {
    const { language, temperatureUnit, styleTags, avoidColours, dressiness } = selectProfile(state);
    return hashText(
        JSON.stringify([
            [trip.lat, trip.lon, trip.startDate, trip.endDate],
            Object.keys(trip.days)
                .sort()
                .map((date) => trip.days[date]?.plan),
            [language, temperatureUnit, styleTags, avoidColours, dressiness],
            listSectionGarments(selectPackingSections(state, trip.id)).map((garment) => [
                [garment.id, garment.name, garment.type, garment.colours, garment.material],
                [garment.warmth, garment.formality, garment.isWaterResistant],
                [garment.laundryState, garment.wearsPerWash],
            ]),
            selectSuitcaseIds(state, trip, now).length,
            selectChosenOutfits(state, trip.id, Object.keys(trip.days).sort()).map(
                ({ itemIds, wornAt }) => [itemIds, wornAt],
            ),
            selectDocuments(state, 'garments').length,
        ]),
    );
}

export function selectTripToUnpack(state: RootState, now: number): Trip | undefined {
    return selectDocuments(state, 'trips').find(
        (trip) =>
            isUnpackingOffered(trip, now) &&
            listPiecesToUnpack(selectPackingSections(state, trip.id)).length > 0,
    );
}
