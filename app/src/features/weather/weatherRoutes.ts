import type { Routes } from '../../navigation/routes';

export type WeatherParams = Record<never, never>;

export const weatherRoutes: Routes<WeatherParams> = {};
