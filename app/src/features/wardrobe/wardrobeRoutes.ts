import type { Routes } from '../../navigation/routes';

export type WardrobeParams = Record<never, never>;

export const wardrobeRoutes: Routes<WardrobeParams> = {};
