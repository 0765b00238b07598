import type { Routes } from '../../navigation/routes';

export type ScansParams = Record<never, never>;

export const scansRoutes: Routes<ScansParams> = {};
