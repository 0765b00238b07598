import { z } from 'zod';

import { addDaysToDate, getLocalDate, getLocalTimestamp } from '../core/dates';
import { AppError } from '../core/errors';
import { dateSchema, timeZoneSchema } from '../core/primitives';
import { type Plan, PLAN_LIMITS } from './plans';

const countSchema = z.number().int().nonnegative();

/** The server-written document at `accounts/{uid}/usage/counters`. */
export const usageSchema = z.object({
    date: dateSchema,
    timeZone: timeZoneSchema,
    outfitRequests: countSchema,
    laundryScans: countSchema,
    lifetimeGarmentPhotosAnalysed: countSchema,
});
export type Usage = z.infer<typeof usageSchema>;
/** The local day that the daily counters belong to. */
export type UsageDay = Pick<Usage, 'date' | 'timeZone'>;
export type Counter = Exclude<keyof Usage, keyof UsageDay>;

/**
 * Returns when the daily counters reset: once the date has advanced in both the stored zone and
 * `timeZone`, so that changing the phone's zone cannot bring the reset forward.
 */
export function getResetTimestamp(day: UsageDay, timeZone: string): number {
    const nextDate = addDaysToDate(day.date, 1);
    return Math.max(
        getLocalTimestamp(nextDate, 0, day.timeZone),
        getLocalTimestamp(nextDate, 0, timeZone),
    );
}

/** Applies the daily reset to `storedUsage`, which is null for a new account. */
export function getCurrentUsage(storedUsage: Usage | null, now: number, timeZone: string): Usage {
    if (storedUsage !== null && now < getResetTimestamp(storedUsage, timeZone)) {
        return storedUsage;
    }
    return {
        date: getLocalDate(now, timeZone),
        timeZone,
        outfitRequests: 0,
        laundryScans: 0,
        lifetimeGarmentPhotosAnalysed: storedUsage?.lifetimeGarmentPhotosAnalysed ?? 0,
    };
}

export function getRemainingCount(plan: Plan, usage: Usage, counter: Counter): number {
    return Math.max(0, PLAN_LIMITS[plan][counter] - usage[counter]);
}

/** Throws `limitReached` if `cost` exceeds `remainingCount`. */
export function assertCostAllowed(counter: Counter, cost: number, remainingCount: number): void {
    if (cost > remainingCount) {
        throw new AppError('limitReached', `${counter}: cost ${cost} exceeds ${remainingCount}`, {
            counter,
            remainingCount,
        });
    }
}
