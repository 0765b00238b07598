import type { Routes } from '../../navigation/routes';

export type PhotosParams = Record<never, never>;

export const photosRoutes: Routes<PhotosParams> = {};
