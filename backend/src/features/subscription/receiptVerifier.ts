import type { ProductId } from '@lapel/domain/contracts/subscription';
import { AppError } from '@lapel/domain/core/errors';

export interface VerifiedPurchase {
    /** The store's id of the subscription. It stays the same across renewals. */
    transactionId: string;
    productId: ProductId;
    purchasedAt: number;
    expiresAt: number;
}

export interface ReceiptVerifier {
    /** Rejects with `receiptInvalid` unless the store confirms `receipt`. */
    verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

/** No store is connected, and a receipt that no store has confirmed grants nothing. */
export const refusingReceiptVerifier: ReceiptVerifier = {
    verifyReceipt: () =>
        Promise.reject(new AppError('storeUnavailable', 'No store verifies receipts')),
};
