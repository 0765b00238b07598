import type { Routes } from '../../navigation/routes';

export type OnboardingParams = Record<never, never>;

export const onboardingRoutes: Routes<OnboardingParams> = {};
