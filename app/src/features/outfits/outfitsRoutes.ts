import type { Routes } from '../../navigation/routes';

export type OutfitsParams = Record<never, never>;

export const outfitsRoutes: Routes<OutfitsParams> = {};
