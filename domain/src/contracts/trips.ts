import { z } from 'zod';

import { climateClassSchema } from '../trips/climate';
import { packingInputSchema } from '../trips/packingInput';
import { completionSchema, reviewSchema, tripTipsSchema } from '../trips/results';
import { seasonNoteInputSchema } from '../trips/seasonNote';
import { defineContract } from './contract';

const ACCESS = { requiresSignIn: true, consents: ['aiConsent'], counter: null } as const;

export const completeSuitcaseContract = defineContract({
    ...ACCESS,
    name: 'completeSuitcase',
    input: packingInputSchema,
    output: completionSchema,
});

export const reviewSuitcaseContract = defineContract({
    ...ACCESS,
    name: 'reviewSuitcase',
    input: packingInputSchema,
    output: reviewSchema,
});

export const tripTipsContract = defineContract({
    ...ACCESS,
    name: 'tripTips',
    input: packingInputSchema,
    output: tripTipsSchema,
});

/** With `climateClass`, the phone can pack for the typical climate and reword the note offline. */
const seasonNoteOutputSchema = z.object({
    text: z.string(),
    climateClass: climateClassSchema,
});
export type SeasonNote = z.infer<typeof seasonNoteOutputSchema>;

export const seasonNoteContract = defineContract({
    ...ACCESS,
    name: 'seasonNote',
    input: seasonNoteInputSchema,
    output: seasonNoteOutputSchema,
});
