import { productIdSchema } from '@lapel/domain/contracts/subscription';
import { timestampSchema } from '@lapel/domain/core/primitives';
import { z } from 'zod';

const RECEIPT_PREFIX = 'fake-receipt:';

const fakePurchaseSchema = z.object({
    transactionId: z.string().min(1),
    productId: productIdSchema,
    purchasedAt: timestampSchema,
    expiresAt: timestampSchema,
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** The receipt that the fake `Billing` issues and the development backend accepts. */
export function encodeFakeReceipt(purchase: FakePurchase): string {
    return RECEIPT_PREFIX + JSON.stringify(purchase);
}

/** Returns null unless `encodeFakeReceipt` produced `receipt`. */
export function decodeFakeReceipt(receipt: string): FakePurchase | null {
    if (!receipt.startsWith(RECEIPT_PREFIX)) {
        return null;
    }
    try {
        return fakePurchaseSchema.parse(JSON.parse(receipt.slice(RECEIPT_PREFIX.length)));
    } catch {
        return null;
    }
}
