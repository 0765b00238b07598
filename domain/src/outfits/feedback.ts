import { z } from 'zod';

import { MAX_OUTFIT_ITEM_COUNT } from '../core/limits';
import { documentSchema, idSchema } from '../core/primitives';
import { garmentSchema } from '../garments/garment';

export const FEEDBACK_KINDS = ['loved', 'fine', 'notMe', 'swipeLike', 'swipeDislike'] as const;
export const FEEDBACK_TAGS = [
    'tooCold',
    'tooWarm',
    'tooFormal',
    'tooCasual',
    'wrongColours',
    'uncomfortable',
    'comfortable',
    'compliments',
] as const;

const feedbackPieceSchema = garmentSchema.pick({
    type: true,
    colours: true,
    pattern: true,
    fit: true,
    material: true,
    formality: true,
});
export type FeedbackPiece = z.infer<typeof feedbackPieceSchema>;

export const feedbackSchema = documentSchema.extend({
    /** Null for a swipe card, whose outfit is not stored. */
    outfitId: idSchema.nullable(),
    kind: z.enum(FEEDBACK_KINDS),
    tags: z.array(z.enum(FEEDBACK_TAGS)).max(FEEDBACK_TAGS.length),
    /** A snapshot of the judged pieces: taste outlives a garment, and swipe cards have none. */
    pieces: z.array(feedbackPieceSchema).max(MAX_OUTFIT_ITEM_COUNT),
});
export type Feedback = z.infer<typeof feedbackSchema>;
export type FeedbackKind = Feedback['kind'];
export type FeedbackTag = Feedback['tags'][number];

export function toFeedbackPiece(garment: FeedbackPiece): FeedbackPiece {
    const { type, colours, pattern, fit, material, formality } = garment;
    return { type, colours, pattern, fit, material, formality };
}
