import { verifyPurchaseContract } from '@lapel/domain/contracts/subscription';

import { type Callables, createCallable } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';
import { savePurchase } from './purchaseRepository';
import type { ReceiptVerifier } from './receiptVerifier';

export interface SubscriptionDependencies extends CoreDependencies {
    receiptVerifier: ReceiptVerifier;
}

export function createSubscriptionFunctions(dependencies: SubscriptionDependencies): Callables {
    const { firestore, receiptVerifier } = dependencies;
    return {
        verifyPurchase: createCallable(dependencies, verifyPurchaseContract, {
            handle: async ({ receipt }, { uid }) =>
                savePurchase(firestore, uid, await receiptVerifier.verifyReceipt(receipt)),
            dailyAttemptLimit: 100,
        }),
    };
}
