import {
    findNearestCityContract,
    getWeatherContract,
    searchCitiesContract,
} from '@lapel/domain/contracts/weather';

import { type Callables, createCallable } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';
import { findNearestCity, searchCities } from './cityService';
import { getForecast } from './forecastService';
import type { WeatherProvider } from './weatherProvider';

export interface WeatherDependencies extends CoreDependencies {
    weatherProvider: WeatherProvider;
}

/** The city list does not fit the default 256 MiB. */
const CITY_RUNTIME = { memory: '512MiB' } as const;

export function createWeatherFunctions(dependencies: WeatherDependencies): Callables {
    return {
        getWeather: createCallable(dependencies, getWeatherContract, {
            handle: (coordinates, context) =>
                getForecast(dependencies.weatherProvider, coordinates, context),
        }),
        searchCities: createCallable(dependencies, searchCitiesContract, {
            handle: ({ query, language }) => searchCities(query, language),
            runtime: CITY_RUNTIME,
        }),
        findNearestCity: createCallable(dependencies, findNearestCityContract, {
            handle: ({ language, ...coordinates }) => findNearestCity(coordinates, language),
            runtime: CITY_RUNTIME,
        }),
    };
}
