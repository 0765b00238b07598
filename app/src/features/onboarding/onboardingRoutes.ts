import type { Routes } from '../../navigation/routes';
import { OnboardingScreen } from './screens/OnboardingScreen';

export type OnboardingParams = { Onboarding: undefined };

export const onboardingRoutes: Routes<OnboardingParams> = { Onboarding: OnboardingScreen };
