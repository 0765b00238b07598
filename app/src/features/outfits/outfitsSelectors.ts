import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import { getLocalDate } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';

import type { RootState } from '../../store/rootReducer';
import { selectDocument, selectDocuments } from '../sync/syncSelectors';
import { selectGarmentsById } from '../wardrobe/wardrobeSelectors';
import { selectTravelModeTrip } from '../weather/weatherSelectors';
import type { Suggestion } from './suggestion';

export function selectSuggestion(state: RootState, id: string | null): Suggestion | undefined {
    const dailyResult = state.outfits.daily?.result;
    return dailyResult?.kind === 'outfits' && dailyResult.id === id
        ? dailyResult
        : state.outfits.suggestions.find((suggestion) => suggestion.id === id);
}

/** The outfits of `suggestion` that the user has not dismissed. */
export function selectVisibleOutfits(state: RootState, suggestion: Suggestion): SuggestedOutfit[] {
    return suggestion.outfits.filter(
        ({ id }) => selectDocument(state, 'outfits', id)?.status !== 'dismissed',
    );
}

/** Returns null where the outfit has no note, and undefined where the server has not been asked. */
export function selectStylingNote(state: RootState, outfitId: string): string | null | undefined {
    const suggestedOutfit = state.outfits.suggestions
        .flatMap(({ outfits }) => outfits)
        .find(({ id }) => id === outfitId);
    return suggestedOutfit ? suggestedOutfit.stylingNote : state.outfits.stylingNotes[outfitId];
}

/** The garments in the suitcase of the Travel Mode trip, once that trip has started. */
export function selectPackedGarmentIds(state: RootState, now: number): string[] {
    const trip = selectTravelModeTrip(state, now);
    if (trip === null || getLocalDate(now, trip.timeZone) < trip.startDate) {
        return [];
    }
    return selectDocuments(state, 'packingItems').flatMap(({ tripId, garmentId, packed }) =>
        tripId === trip.id && packed ? (garmentId ?? []) : [],
    );
}

/** Includes tombstones, which a collage draws as removed items. */
export function selectOutfitGarments(state: RootState, itemIds: readonly string[]): Garment[] {
    const garmentsById = selectGarmentsById(state);
    return itemIds.flatMap((id) => garmentsById[id] ?? []);
}
