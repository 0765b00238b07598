import type { Routes } from '../../navigation/routes';

export type LaundryParams = Record<never, never>;

export const laundryRoutes: Routes<LaundryParams> = {};
