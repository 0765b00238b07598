import type { Routes } from '../../navigation/routes';
import { HomeCityScreen } from './screens/HomeCityScreen';

export type WeatherParams = { HomeCity: undefined };

export const weatherRoutes: Routes<WeatherParams> = { HomeCity: HomeCityScreen };
