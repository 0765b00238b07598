import { createHash } from 'node:crypto';

import { PRODUCTS } from '@lapel/domain/contracts/subscription';
import { AppError } from '@lapel/domain/core/errors';
import type { Account } from '@lapel/domain/plans/plans';
import type { Firestore } from 'firebase-admin/firestore';

import { assertAccountActive, parseAccount } from '../../core/admission';
import { getAccountReference } from '../../infrastructure/firestorePaths';
import type { VerifiedPurchase } from './receiptVerifier';

const RECEIPTS_COLLECTION = 'receipts';

/** Binds `purchase` to `uid` and grants its plan, unless the account has a later purchase. */
export function savePurchase(
    firestore: Firestore,
    uid: string,
    purchase: VerifiedPurchase,
): Promise<Account> {
    const accountReference = getAccountReference(firestore, uid);
    // A store's id can hold characters that a document id cannot.
    const receiptId = createHash('sha256').update(purchase.transactionId).digest('hex');
    const receiptReference = firestore.collection(RECEIPTS_COLLECTION).doc(receiptId);

    return firestore.runTransaction(async (transaction) => {
        const [accountSnapshot, receipt] = await transaction.getAll(
            accountReference,
            receiptReference,
        );
        const account = parseAccount(accountSnapshot);
        assertAccountActive(account);
        if (receipt?.exists && receipt.get('uid') !== uid) {
            throw new AppError('receiptInUse', `Receipt ${receiptId} belongs to another uid`);
        }
        transaction.set(receiptReference, { ...purchase, uid });
        if (purchase.purchasedAt < (accountSnapshot?.get('planPurchasedAt') ?? 0)) {
            return account;
        }
        const grant = {
            plan: PRODUCTS[purchase.productId].plan,
            planExpiresAt: purchase.expiresAt,
        };
        transaction.set(
            accountReference,
            { ...grant, planPurchasedAt: purchase.purchasedAt },
            { merge: true },
        );
        return { ...account, ...grant };
    });
}

export async function deletePurchases(firestore: Firestore, uid: string): Promise<void> {
    const receipts = await firestore.collection(RECEIPTS_COLLECTION).where('uid', '==', uid).get();
    await Promise.all(receipts.docs.map((receipt) => receipt.ref.delete()));
}
