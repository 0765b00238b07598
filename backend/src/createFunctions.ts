import type { Callables } from './core/callable';
import { createAccountFunctions } from './features/account/accountFunctions';
import { createAuthFunctions } from './features/auth/authFunctions';
import type { AuthDependencies } from './features/auth/authService';
import { createOutfitsFunctions } from './features/outfits/outfitsFunctions';
import { createScansFunctions } from './features/scans/scansFunctions';
import {
    createSubscriptionFunctions,
    type SubscriptionDependencies,
} from './features/subscription/subscriptionFunctions';
import { createTripsFunctions } from './features/trips/tripsFunctions';
import { createUsageFunctions } from './features/usage/usageFunctions';
import { createVisionFunctions } from './features/vision/visionFunctions';
import type { VisionDependencies } from './features/vision/visionService';
import {
    createWeatherFunctions,
    type WeatherDependencies,
} from './features/weather/weatherFunctions';

export type Dependencies = AuthDependencies &
    SubscriptionDependencies &
    VisionDependencies &
    WeatherDependencies;

export function createFunctions(dependencies: Dependencies): Callables {
    return {
        ...createAuthFunctions(dependencies),
        ...createAccountFunctions(dependencies),
        ...createSubscriptionFunctions(dependencies),
        ...createUsageFunctions(dependencies),
        ...createOutfitsFunctions(dependencies),
        ...createTripsFunctions(dependencies),
        ...createVisionFunctions(dependencies),
        ...createScansFunctions(dependencies),
        ...createWeatherFunctions(dependencies),
    };
}
