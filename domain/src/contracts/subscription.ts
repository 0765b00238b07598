import { z } from 'zod';

import { accountSchema, type Plan } from '../plans/plans';
import { defineContract } from './contract';

export type PaidPlan = Exclude<Plan, 'free'>;
export type BillingPeriod = 'monthly' | 'yearly';

/** The subscriptions on sale, by their product id in the app stores. */
export const PRODUCTS = {
    premium_monthly: { plan: 'premium', period: 'monthly' },
    premium_yearly: { plan: 'premium', period: 'yearly' },
    stylist_monthly: { plan: 'stylist', period: 'monthly' },
    stylist_yearly: { plan: 'stylist', period: 'yearly' },
} as const satisfies Record<string, { plan: PaidPlan; period: BillingPeriod }>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];
export const productIdSchema = z.enum(PRODUCT_IDS);

/** Grants the plan of a store receipt. The most recent purchase decides the plan. */
export const verifyPurchaseContract = defineContract({
    name: 'verifyPurchase',
    input: z.object({ receipt: z.string().min(1).max(100_000) }),
    output: accountSchema,
    requiresSignIn: true,
    consents: [],
    counter: null,
});
