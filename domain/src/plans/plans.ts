import { z } from 'zod';

import { timestampSchema } from '../core/primitives';
import type { Counter } from './usage';

export const PLANS = ['free', 'premium', 'stylist'] as const;
const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export const PLAN_LIMITS: Record<Plan, Record<Counter, number>> = {
    free: { lifetimeGarmentPhotosAnalysed: 50, outfitRequests: 3, laundryScans: 1 },
    premium: { lifetimeGarmentPhotosAnalysed: 500, outfitRequests: 20, laundryScans: 10 },
    stylist: { lifetimeGarmentPhotosAnalysed: 2000, outfitRequests: 50, laundryScans: 30 },
};

/** The server-written document at `accounts/{uid}`. An absent document or field means Free. */
export const accountSchema = z.object({
    plan: planSchema.default('free'),
    planExpiresAt: timestampSchema.nullable().default(null),
    sessionsValidAfter: timestampSchema.nullable().default(null),
    deletedAt: timestampSchema.nullable().default(null),
});
export type Account = z.infer<typeof accountSchema>;

export function getActivePlan(account: Account, now: number): Plan {
    const isExpired = account.planExpiresAt !== null && account.planExpiresAt <= now;
    return isExpired ? 'free' : account.plan;
}
