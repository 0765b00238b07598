import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import type { NoOutfit } from '@lapel/domain/stylist/results';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Suggestion } from './suggestion';

export const MAX_SUGGESTION_COUNT = 30;

interface DailyOutfit {
    result: Suggestion | NoOutfit;
    /** Identifies the inputs of `result`. Null once the user has swapped a piece. */
    inputKey: string | null;
}

interface OutfitsState {
    /** Newest first. */
    suggestions: Suggestion[];
    daily: DailyOutfit | null;
    /** The notes of stored outfits by outfit id. Null means that the server has none. */
    stylingNotes: Record<string, string | null>;
}

interface OutfitReplacement {
    outfitId: string;
    replacement: SuggestedOutfit;
}

const initialState: OutfitsState = { suggestions: [], daily: null, stylingNotes: {} };

/** Returns whether `suggestion` contained the outfit. */
function replaceOutfit(
    suggestion: Suggestion,
    { outfitId, replacement }: OutfitReplacement,
): boolean {
    const index = suggestion.outfits.findIndex(({ id }) => id === outfitId);
    if (index >= 0) {
        suggestion.outfits[index] = replacement;
    }
    return index >= 0;
}

export const outfitsSlice = createSlice({
    name: 'outfits',
    initialState,
    reducers: {
        suggestionReceived(state, { payload }: PayloadAction<Suggestion>) {
            const others = state.suggestions.filter(({ id }) => id !== payload.id);
            state.suggestions = [payload, ...others].slice(0, MAX_SUGGESTION_COUNT);
        },
        dailyOutfitChosen(state, { payload }: PayloadAction<DailyOutfit>) {
            state.daily = payload;
        },
        suggestedOutfitReplaced(
            { daily, suggestions },
            { payload }: PayloadAction<OutfitReplacement>,
        ) {
            suggestions.forEach((suggestion) => replaceOutfit(suggestion, payload));
            if (daily?.result.kind === 'outfits' && replaceOutfit(daily.result, payload)) {
                daily.inputKey = null;
            }
        },
        stylingNoteReceived(
            state,
            { payload }: PayloadAction<{ outfitId: string; text: string | null }>,
        ) {
            state.stylingNotes[payload.outfitId] = payload.text;
        },
    },
});

export const {
    suggestionReceived,
    dailyOutfitChosen,
    suggestedOutfitReplaced,
    stylingNoteReceived,
} = outfitsSlice.actions;
