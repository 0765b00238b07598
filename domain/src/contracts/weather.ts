import { z } from 'zod';

import { languageSchema } from '../core/language';
import { MAX_NAME_LENGTH } from '../core/limits';
import { coordinatesSchema } from '../core/primitives';
import { citySchema, forecastSchema } from '../weather/forecast';
import { defineContract } from './contract';

export const MAX_CITY_RESULT_COUNT = 8;

export const getWeatherContract = defineContract({
    name: 'getWeather',
    input: coordinatesSchema,
    output: forecastSchema,
    requiresSignIn: true,
    consents: [],
    counter: null,
});

export const searchCitiesContract = defineContract({
    name: 'searchCities',
    input: z.object({ query: z.string().max(MAX_NAME_LENGTH), language: languageSchema }),
    output: z.array(citySchema).max(MAX_CITY_RESULT_COUNT),
    requiresSignIn: true,
    consents: [],
    counter: null,
});

export const findNearestCityContract = defineContract({
    name: 'findNearestCity',
    input: coordinatesSchema.extend({ language: languageSchema }),
    /** Null far from any city, such as at sea. */
    output: citySchema.nullable(),
    requiresSignIn: true,
    consents: [],
    counter: null,
});
