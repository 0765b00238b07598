import type { Routes } from '../../navigation/routes';

export type PreferencesParams = Record<never, never>;

export const preferencesRoutes: Routes<PreferencesParams> = {};
