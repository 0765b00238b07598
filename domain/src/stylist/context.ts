import { z } from 'zod';

import { DAY_MS, getLocalDate } from '../core/dates';
import { FEEDBACK_CONTEXT_COUNT } from '../core/limits';
import { timestampSchema, timeZoneSchema } from '../core/primitives';
import { type Feedback, feedbackSchema } from '../outfits/feedback';
import { itemIdsSchema, type Outfit, type Wear } from '../outfits/outfit';
import { createProfile, type Profile, profileSchema } from '../profile/profile';
import { type Forecast, forecastSchema } from '../weather/forecast';

/** How long a worn top and bottom are kept from being paired again. */
const ROTATION_PERIOD_MS = 14 * DAY_MS;

const MAX_DISMISSED_OUTFIT_COUNT = 2000;
const MAX_RECENT_OUTFIT_COUNT = 100;

/** Everything that the engine knows about the user and the moment. Plain JSON. */
export const stylistContextSchema = z.object({
    profile: profileSchema.pick({
        language: true,
        temperatureUnit: true,
        styleTags: true,
        avoidColours: true,
        dressiness: true,
    }),
    /** Newest first. */
    feedback: z
        .array(feedbackSchema.pick({ kind: true, tags: true, pieces: true }))
        .max(FEEDBACK_CONTEXT_COUNT),
    now: timestampSchema,
    /** The zone in which the outfit is worn. A request's `dayOffset` counts from its date. */
    timeZone: timeZoneSchema,
    /** Null where no forecast is available. */
    hours: forecastSchema.shape.hours.nullable(),
    dismissedOutfits: z.array(itemIdsSchema).max(MAX_DISMISSED_OUTFIT_COUNT),
    recentOutfits: z.array(itemIdsSchema).max(MAX_RECENT_OUTFIT_COUNT),
    seed: z.number().int(),
});
export type StylistContext = z.infer<typeof stylistContextSchema>;

export interface StylistContextSources {
    profile: Profile;
    feedback: readonly Feedback[];
    outfits: readonly Outfit[];
    wears: readonly Wear[];
    forecast: Forecast | null;
    now: number;
    /** The phone's zone, used where there is no forecast. */
    timeZone: string;
    seed: number;
}

function listNewest<Item extends Feedback | Outfit | Wear>(
    items: readonly Item[],
    maxCount: number,
): Item[] {
    return items
        .filter((item) => item.deletedAt === null)
        .sort((first, second) => second.createdAt - first.createdAt)
        .slice(0, maxCount);
}

/** Reduces the user's whole collections to the entries and fields that the engine reads. */
export function createStylistContext(sources: StylistContextSources): StylistContext {
    const { language, temperatureUnit, styleTags, avoidColours, dressiness } = sources.profile;
    const { forecast, now, seed } = sources;
    const dismissedOutfits = sources.outfits.filter((outfit) => outfit.status === 'dismissed');
    const rotationStartDate = getLocalDate(now - ROTATION_PERIOD_MS, sources.timeZone);
    const recentWears = sources.wears.filter((wear) => wear.date >= rotationStartDate);
    return {
        profile: { language, temperatureUnit, styleTags, avoidColours, dressiness },
        feedback: listNewest(sources.feedback, FEEDBACK_CONTEXT_COUNT).map(
            ({ kind, tags, pieces }) => ({ kind, tags, pieces }),
        ),
        now,
        timeZone: forecast?.timeZone ?? sources.timeZone,
        hours: forecast?.hours ?? null,
        dismissedOutfits: listNewest(dismissedOutfits, MAX_DISMISSED_OUTFIT_COUNT).map(
            (outfit) => outfit.itemIds,
        ),
        recentOutfits: listNewest(recentWears, MAX_RECENT_OUTFIT_COUNT).map((wear) => wear.itemIds),
        seed,
    };
}

/** A user with no stated or learned taste, no history and no forecast. */
export function createBlankContext(now: number, seed: number): StylistContext {
    const history = { feedback: [], outfits: [], wears: [] };
    const profile = createProfile('en', now);
    return createStylistContext({
        ...history,
        profile,
        forecast: null,
        now,
        timeZone: 'UTC',
        seed,
    });
}
