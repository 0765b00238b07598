import type { ProductId } from '@lapel/domain/contracts/subscription';
import type { Plan } from '@lapel/domain/plans/plans';

export interface Offer {
    productId: ProductId;
    /** For one billing period, in the major unit of `currencyCode`. */
    price: number;
    currencyCode: string;
}

/** What the store says the user owns. It takes effect once the server has verified `receipt`. */
export interface Entitlement {
    plan: Plan;
    receipt: string;
}

/** The phone's app store. Methods reject with `storeUnavailable` or `purchaseRefused`. */
export interface Billing {
    getPlans(): Promise<Offer[]>;
    /** Resolves with null if the user cancels. */
    purchase(productId: ProductId): Promise<Entitlement | null>;
    /** Resolves with null if the store account has no purchase. */
    restore(): Promise<Entitlement | null>;
    /** Reports changes made outside the app, such as a renewal. Returns an unsubscribe function. */
    subscribe(listener: (entitlement: Entitlement) => void): () => void;
}
