import type { Callables } from './core/callable';
import { createAccountFunctions } from './features/account/accountFunctions';
import { createAuthFunctions } from './features/auth/authFunctions';
import type { AuthDependencies } from './features/auth/authService';
import {
    createSubscriptionFunctions,
    type SubscriptionDependencies,
} from './features/subscription/subscriptionFunctions';
import { createUsageFunctions } from './features/usage/usageFunctions';
import { createVisionFunctions } from './features/vision/visionFunctions';
import type { VisionDependencies } from './features/vision/visionService';

export type Dependencies = AuthDependencies & SubscriptionDependencies & VisionDependencies;

export function createFunctions(dependencies: Dependencies): Callables {
    return {
        ...createAuthFunctions(dependencies),
        ...createAccountFunctions(dependencies),
        ...createSubscriptionFunctions(dependencies),
        ...createUsageFunctions(dependencies),
        ...createVisionFunctions(dependencies),
    };
}
