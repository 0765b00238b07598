import { type BillingPeriod, PRODUCTS } from '@lapel/domain/contracts/subscription';
import type { Plan } from '@lapel/domain/plans/plans';

import type { Offer } from '../../services/Billing';

export function findOffer(
    offers: readonly Offer[],
    plan: Plan | null,
    period: BillingPeriod,
): Offer | undefined {
    return offers.find(
        ({ productId }) =>
            PRODUCTS[productId].plan === plan && PRODUCTS[productId].period === period,
    );
}

/** What a year costs less than twelve months, rounded down. 0 if a price is unknown. */
export function getYearlySavingPercent(offers: readonly Offer[], plan: Plan): number {
    const monthly = findOffer(offers, plan, 'monthly');
    const yearly = findOffer(offers, plan, 'yearly');
    return monthly && yearly
        ? Math.max(0, Math.floor(100 * (1 - yearly.price / (12 * monthly.price))))
        : 0;
}
