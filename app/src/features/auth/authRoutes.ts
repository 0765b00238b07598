import type { Routes } from '../../navigation/routes';

export type AuthParams = Record<never, never>;

export const authRoutes: Routes<AuthParams> = {};
