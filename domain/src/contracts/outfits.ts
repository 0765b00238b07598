import { z } from 'zod';

import { MAX_REQUEST_LENGTH } from '../core/limits';
import { idSchema } from '../core/primitives';
import { outfitInputSchema, suggestionInputSchema } from '../stylist/inputs';
import {
    noOutfitSchema,
    outfitAnalysisSchema,
    styledOutfitSchema,
    type SuggestionResult,
    suggestionSchema,
    type WearWeather,
} from '../stylist/results';
import { defineContract } from './contract';

/** The server-written document at `accounts/{uid}/stylingNotes/{outfitId}`. */
export const stylingNoteSchema = z.object({ text: z.string(), createdAt: z.number() });
export type StylingNote = z.infer<typeof stylingNoteSchema>;

const suggestedOutfitSchema = styledOutfitSchema.extend({
    id: idSchema,
    /** Null below the Stylist plan. */
    stylingNote: z.string().nullable(),
});
export type SuggestedOutfit = z.infer<typeof suggestedOutfitSchema>;

const MAX_REQUEST_ID_PREFIX_LENGTH = 120;

/** A retried request yields the same ids, online and offline. */
function getSuggestedOutfitId(requestId: string, outfitIndex: number): string {
    return `${requestId.slice(0, MAX_REQUEST_ID_PREFIX_LENGTH)}-${outfitIndex}`;
}

const suggestOutfitsOutputSchema = z.discriminatedUnion('kind', [
    suggestionSchema.extend({ outfits: z.array(suggestedOutfitSchema).min(1).max(3) }),
    noOutfitSchema,
]);
export type SuggestOutfitsOutput = z.infer<typeof suggestOutfitsOutputSchema>;

/** Gives each outfit of `result` its id and its note. */
export function toSuggestOutfitsOutput(
    result: SuggestionResult,
    requestId: string,
    writeNote: (itemIds: string[], weather: WearWeather | null) => string | null = () => null,
): SuggestOutfitsOutput {
    if (result.kind === 'noOutfit') {
        return result;
    }
    const outfits = result.outfits.map((outfit, index) => ({
        ...outfit,
        id: getSuggestedOutfitId(requestId, index),
        stylingNote: writeNote(outfit.itemIds, result.weather),
    }));
    return { ...result, outfits };
}

export const suggestOutfitsContract = defineContract({
    name: 'suggestOutfits',
    /** `request` is `text` after the user's corrections, so the engine follows `request`. */
    input: suggestionInputSchema.extend({ text: z.string().max(MAX_REQUEST_LENGTH) }),
    output: suggestOutfitsOutputSchema,
    requiresSignIn: true,
    consents: ['aiConsent'],
    counter: 'outfitRequests',
});

export const rateOutfitContract = defineContract({
    name: 'rateOutfit',
    input: outfitInputSchema,
    output: outfitAnalysisSchema,
    requiresSignIn: true,
    consents: ['aiConsent'],
    counter: null,
});
