import type { Routes } from '../../navigation/routes';

export type HistoryParams = Record<never, never>;

export const historyRoutes: Routes<HistoryParams> = {};
