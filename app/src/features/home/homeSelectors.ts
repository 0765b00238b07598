import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { isAvailable } from '@lapel/domain/garments/garment';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { NoOutfit } from '@lapel/domain/stylist/results';

import type { RootState } from '../../store/rootReducer';
import { selectOutfitGarments, selectVisibleOutfits } from '../outfits/outfitsSelectors';
import { selectHasStylistGarments } from '../outfits/stylistSelectors';
import { getWearDate, type Suggestion } from '../outfits/suggestion';
import { selectDocument, selectDocuments, selectProfile } from '../sync/syncSelectors';

export type FeaturedOutfit =
    | { kind: 'emptyWardrobe' | 'consentOff' | 'loading' | 'dismissed' }
    | { kind: 'worn'; outfit: Outfit }
    | { kind: 'suggestion'; suggestion: Suggestion; outfit: SuggestedOutfit }
    | NoOutfit;

/** Whether `featured` is Today's outfit in any of its states, and not the user's own choice. */
export function isDailyOutfit(featured: FeaturedOutfit): boolean {
    return featured.kind === 'suggestion'
        ? featured.suggestion.origin === 'daily'
        : ['loading', 'dismissed', 'noOutfit'].includes(featured.kind);
}

function selectFeaturedSuggestion(
    state: RootState,
    suggestion: Suggestion,
): FeaturedOutfit | undefined {
    const [outfit] = selectVisibleOutfits(state, suggestion);
    return outfit && { kind: 'suggestion', suggestion, outfit };
}

/** Whether `suggestion` was asked today or is meant for today, and its pieces are still clean. */
function selectIsSuggestionCurrent(
    state: RootState,
    suggestion: Suggestion,
    today: IsoDate,
): boolean {
    const isForToday = suggestion.date === today || getWearDate(suggestion) === today;
    const [outfit] = isForToday ? selectVisibleOutfits(state, suggestion) : [];
    return outfit !== undefined && selectOutfitGarments(state, outfit.itemIds).every(isAvailable);
}

function selectFeaturedDailyOutfit(state: RootState, today: IsoDate): FeaturedOutfit {
    const result = state.outfits.daily?.result;
    if (result?.kind === 'noOutfit') {
        return result;
    }
    if (result?.date !== today) {
        return { kind: 'loading' };
    }
    return selectFeaturedSuggestion(state, result) ?? { kind: 'dismissed' };
}

/**
 * What Home shows: the later of today's last wear and the last current suggestion, else
 * Today's outfit. Compare results with `shallowEqual`.
 */
export function selectFeaturedOutfit(state: RootState, today: IsoDate): FeaturedOutfit {
    if (!selectHasStylistGarments(state)) {
        return { kind: 'emptyWardrobe' };
    }
    const [wear] = selectDocuments(state, 'wears')
        .filter(({ date }) => date === today)
        .sort((first, second) => second.createdAt - first.createdAt);
    const [latestSuggestion] = state.outfits.suggestions
        .filter(({ createdAt }) => createdAt > (wear?.createdAt ?? 0))
        .filter((suggestion) => selectIsSuggestionCurrent(state, suggestion, today))
        .flatMap((suggestion) => selectFeaturedSuggestion(state, suggestion) ?? []);
    if (latestSuggestion !== undefined) {
        return latestSuggestion;
    }
    const wornOutfit = wear && selectDocument(state, 'outfits', wear.outfitId);
    if (wornOutfit !== undefined) {
        return { kind: 'worn', outfit: wornOutfit };
    }
    return selectProfile(state).aiConsent
        ? selectFeaturedDailyOutfit(state, today)
        : { kind: 'consentOff' };
}
