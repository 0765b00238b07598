import { z } from 'zod';

import { getLocalDate } from '../core/dates';
import { MAX_GARMENT_COUNT, MAX_PROMPT_LENGTH, MAX_TRIP_DAY_COUNT } from '../core/limits';
import { dateSchema, idSchema, type IsoDate } from '../core/primitives';
import { type Garment, garmentSchema, isInWardrobe } from '../garments/garment';
import { itemIdsSchema, type Outfit } from '../outfits/outfit';
import { outfitRequestSchema } from '../requests/outfitRequest';
import { type StylistContext, stylistContextSchema } from '../stylist/context';
import { stylistGarmentSchema, toStylistGarment } from '../stylist/stylistGarment';
import { type ClimateClass, climateClassSchema } from './climate';
import { isRemovedByUser } from './packingList';
import { MAX_ACTIVITIES_PER_DAY, parseDayPlan } from './planning/dayPlan';
import { type PackingItem, type Trip, tripSchema } from './trip';
import { listRemainingDates } from './tripDates';

const packingGarmentSchema = stylistGarmentSchema.extend({
    wearsPerWash: garmentSchema.shape.wearsPerWash,
    wearCountSinceWash: garmentSchema.shape.wearCountSinceWash,
});
export type PackingGarment = z.infer<typeof packingGarmentSchema>;

export const activitySchema = z.object({
    /** Also the id of the activity's outfit document, once the user swaps or wears it. */
    id: idSchema,
    date: dateSchema,
    text: z.string().max(MAX_PROMPT_LENGTH),
    request: outfitRequestSchema,
});

const activityInputSchema = activitySchema.extend({
    /** The user's own choice, which the engine keeps while its pieces are on the list. */
    chosenOutfit: z.object({ itemIds: itemIdsSchema, isWorn: z.boolean() }).nullable(),
});
export type ActivityInput = z.infer<typeof activityInputSchema>;

const garmentIdsSchema = z.array(idSchema).max(MAX_GARMENT_COUNT);

export const packingInputSchema = z.object({
    garments: z.array(packingGarmentSchema).max(MAX_GARMENT_COUNT),
    /** With the destination's time zone and forecast. */
    context: stylistContextSchema,
    /** Older versions of the app send no `lon`. */
    trip: tripSchema
        .pick({ lat: true, lon: true, startDate: true, endDate: true })
        .partial({ lon: true })
        .strip(),
    climateClass: climateClassSchema,
    /** In date order, from today on. */
    activities: z.array(activityInputSchema).max(MAX_TRIP_DAY_COUNT * MAX_ACTIVITIES_PER_DAY),
    listedIds: garmentIdsSchema,
    removedIds: garmentIdsSchema,
});
export type PackingInput = z.infer<typeof packingInputSchema>;

export interface PackingSources {
    trip: Trip;
    garments: readonly Garment[];
    /** The trip's items, tombstones included. */
    items: readonly PackingItem[];
    outfitsById: Readonly<Record<string, Outfit | undefined>>;
    context: StylistContext;
    climateClass: ClimateClass;
}

function getActivityId(tripId: string, date: IsoDate, activityIndex: number): string {
    return `${tripId}_${date}_${activityIndex}`;
}

/** The ids that the outfits of `date` can have. */
export function listActivityIds(tripId: string, date: IsoDate): string[] {
    return Array.from({ length: MAX_ACTIVITIES_PER_DAY }, (_, index) =>
        getActivityId(tripId, date, index),
    );
}

function listActivities(sources: PackingSources): ActivityInput[] {
    const { trip, garments, outfitsById, context } = sources;
    const today = getLocalDate(context.now, trip.timeZone);
    const requestContext = { language: context.profile.language, today, garments };
    return listRemainingDates(trip, context.now).flatMap((date) => {
        const isTravelDay = date === trip.startDate || date === trip.endDate;
        const plan = trip.days[date]?.plan ?? '';
        const defaultOccasion = isTravelDay && plan === '' ? 'travel' : 'everyday';
        return parseDayPlan(plan, defaultOccasion, requestContext).map((activity, index) => {
            const id = getActivityId(trip.id, date, index);
            const outfit = outfitsById[id];
            const chosenOutfit =
                outfit?.deletedAt === null
                    ? { itemIds: outfit.itemIds, isWorn: outfit.wornAt !== null }
                    : null;
            return { ...activity, id, date, chosenOutfit };
        });
    });
}

/** Reduces the user's documents to the payload of the packing functions. */
export function createPackingInput(sources: PackingSources): PackingInput {
    const { trip, items, context, climateClass } = sources;
    const listGarmentIds = (isIncluded: (item: PackingItem) => boolean): string[] =>
        items.filter(isIncluded).flatMap(({ garmentId }) => garmentId ?? []);
    return {
        garments: sources.garments.filter(isInWardrobe).map((garment) => ({
            ...toStylistGarment(garment),
            wearsPerWash: garment.wearsPerWash,
            wearCountSinceWash: garment.wearCountSinceWash,
        })),
        // What was worn at home lately does not matter at the destination.
        context: { ...context, timeZone: trip.timeZone, recentOutfits: [] },
        trip: { lat: trip.lat, lon: trip.lon, startDate: trip.startDate, endDate: trip.endDate },
        climateClass,
        activities: listActivities(sources),
        listedIds: listGarmentIds(({ deletedAt }) => deletedAt === null),
        removedIds: listGarmentIds(isRemovedByUser),
    };
}
