import type { ReceiptVerifier } from '@lapel/backend/src/features/subscription/receiptVerifier';
import { AppError } from '@lapel/domain/core/errors';

import { decodeFakeReceipt } from './fakeReceipt';

export const fakeReceiptVerifier: ReceiptVerifier = {
    async verifyReceipt(receipt) {
        const purchase = decodeFakeReceipt(receipt);
        if (purchase === null) {
            throw new AppError('receiptInvalid', 'The fake Billing did not issue receipt');
        }
        return purchase;
    },
};
