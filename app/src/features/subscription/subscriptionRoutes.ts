import type { Counter } from '@lapel/domain/plans/usage';

import type { Routes } from '../../navigation/routes';
import { PaywallScreen } from './screens/PaywallScreen';

export type SubscriptionParams = {
    /** `counter` names the limit that the user has just met. */
    Paywall: { counter?: Counter } | undefined;
};

export const subscriptionRoutes: Routes<SubscriptionParams> = {
    Paywall: PaywallScreen,
};
