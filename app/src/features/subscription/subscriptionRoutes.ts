import type { Routes } from '../../navigation/routes';

export type SubscriptionParams = Record<never, never>;

export const subscriptionRoutes: Routes<SubscriptionParams> = {};
