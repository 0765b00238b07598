import { AppError } from '@lapel/domain/core/errors';

import type { Billing } from '../services/Billing';

async function rejectRequest(): Promise<never> {
    throw new AppError('storeUnavailable', 'The app has no store integration');
}

/** The app links no billing library. A plan that the server has granted still applies. */
export const unavailableBilling: Billing = {
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    subscribe: () => () => undefined,
};
