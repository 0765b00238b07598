import type { Billing, Entitlement } from '@lapel/app/src/services/Billing';
import type { Clock } from '@lapel/app/src/services/Clock';
import { createId } from '@lapel/app/src/store/createId';
import { PRODUCT_IDS, type ProductId, PRODUCTS } from '@lapel/domain/contracts/subscription';
import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';

import { encodeFakeReceipt, type FakePurchase } from './fakeReceipt';

const PRICES: Record<ProductId, number> = {
    premium_monthly: 4.99,
    premium_yearly: 39.99,
    stylist_monthly: 9.99,
    stylist_yearly: 79.99,
};
const PERIOD_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** `unavailable` behaves as production does. */
type PurchaseOutcome = 'grant' | 'cancel' | 'refuse' | 'unavailable';

export interface FakeBilling extends Billing {
    setOutcome(outcome: PurchaseOutcome): void;
    /** Ends the subscription in the store and tells the listeners. */
    expire(): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
    const listeners = new Set<(entitlement: Entitlement) => void>();
    let outcome: PurchaseOutcome = 'grant';
    let lastPurchase: FakePurchase | null = null;

    function assertAvailable(): void {
        if (outcome === 'unavailable') {
            throw new AppError('storeUnavailable', 'The fake store is set to unavailable');
        }
    }

    function recordPurchase(productId: ProductId, durationMs: number): Entitlement {
        const purchasedAt = clock.now();
        const expiresAt = purchasedAt + durationMs;
        lastPurchase = { transactionId: createId(), productId, purchasedAt, expiresAt };
        return toEntitlement(lastPurchase);
    }

    function toEntitlement(purchase: FakePurchase): Entitlement {
        const plan = purchase.expiresAt > clock.now() ? PRODUCTS[purchase.productId].plan : 'free';
        return { plan, receipt: encodeFakeReceipt(purchase) };
    }

    return {
        setOutcome(newOutcome) {
            outcome = newOutcome;
        },
        expire() {
            const entitlement = recordPurchase(lastPurchase?.productId ?? 'premium_monthly', 0);
            listeners.forEach((listener) => listener(entitlement));
        },
        async getPlans() {
            assertAvailable();
            return PRODUCT_IDS.map((productId) => ({
                productId,
                price: PRICES[productId],
                currencyCode: 'EUR',
            }));
        },
        async purchase(productId) {
            assertAvailable();
            if (outcome === 'refuse') {
                throw new AppError('purchaseRefused', `The fake store refused ${productId}`);
            }
            return outcome === 'cancel'
                ? null
                : recordPurchase(productId, PERIOD_DURATIONS_MS[PRODUCTS[productId].period]);
        },
        async restore() {
            assertAvailable();
            return lastPurchase && toEntitlement(lastPurchase);
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
