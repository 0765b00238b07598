import type { Routes } from '../../navigation/routes';

export type TripsParams = Record<never, never>;

export const tripsRoutes: Routes<TripsParams> = {};
