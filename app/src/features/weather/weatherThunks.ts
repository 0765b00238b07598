import { findNearestCityContract, getWeatherContract } from '@lapel/domain/contracts/weather';
import { ignoreAppError } from '@lapel/domain/core/errors';
import type { Language } from '@lapel/domain/core/language';
import type { Coordinates } from '@lapel/domain/core/primitives';
import type { City, Forecast } from '@lapel/domain/weather/forecast';
import {
    getLocationKey,
    isForecastFresh,
    roundCoordinates,
} from '@lapel/domain/weather/forecastCache';

import type { LocationPermission } from '../../services/LocationService';
import type { Services } from '../../services/Services';
import { callFunction } from '../../store/callFunction';
import type { AppThunk } from '../../store/types';
import { updateProfile } from '../sync/syncThunks';
import { selectForecast, selectWeatherLocation } from './weatherSelectors';
import {
    forecastReceived,
    homeCityPreferenceChanged,
    positionChecked,
    positionNamed,
} from './weatherSlice';

/** Fetches in flight by location key, so that Home and a request share one call. */
const pendingFetchesByServices = new WeakMap<Services, Map<string, Promise<void>>>();

function fetchForecast(coordinates: Coordinates): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const location = roundCoordinates(coordinates);
        const forecast = await dispatch(callFunction(getWeatherContract, location));
        // The age is measured on the phone's clock, which may differ from the server's.
        dispatch(forecastReceived({ ...forecast, ...location, fetchedAt: services.clock.now() }));
    };
}

/** Resolves with a fresh forecast, else with one up to 24 hours old, else with null. */
export function loadForecast(coordinates: Coordinates): AppThunk<Promise<Forecast | null>> {
    return async (dispatch, getState, { services }) => {
        const cachedForecast = selectForecast(getState(), coordinates, services.clock.now());
        if (cachedForecast && isForecastFresh(cachedForecast, services.clock.now())) {
            return cachedForecast;
        }
        const pendingFetches =
            pendingFetchesByServices.get(services) ?? new Map<string, Promise<void>>();
        pendingFetchesByServices.set(services, pendingFetches);
        const key = getLocationKey(coordinates);
        const pendingFetch =
            pendingFetches.get(key) ??
            dispatch(fetchForecast(coordinates))
                .catch(ignoreAppError)
                .finally(() => pendingFetches.delete(key));
        pendingFetches.set(key, pendingFetch);
        await pendingFetch;
        return selectForecast(getState(), coordinates, services.clock.now());
    };
}

/** `loadForecast` for the Travel Mode destination, the phone's position or the home city. */
export function loadLocalForecast(): AppThunk<Promise<Forecast | null>> {
    return async (dispatch, getState, { services }) => {
        const location = selectWeatherLocation(getState(), services.clock.now());
        return location && dispatch(loadForecast(location));
    };
}

/** Reads the phone's position if the user has allowed it. It never prompts. */
export function checkPosition(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const permission = await services.location.getPermission();
        const position = permission === 'granted' ? await services.location.getPosition() : null;
        dispatch(positionChecked({ permission, position: position && roundCoordinates(position) }));
    };
}

export function namePosition(position: Coordinates, language: Language): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const input = { ...position, language };
        const city = await dispatch(callFunction(findNearestCityContract, input));
        if (city !== null) {
            dispatch(positionNamed({ position, name: city.name }));
        }
    };
}

/** For pull-to-refresh. A fresh forecast is not fetched again. */
export function refreshWeather(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(checkPosition());
        await dispatch(loadLocalForecast());
    };
}

/** Asks for the permission, and takes the weather at the phone's position if there is one. */
export function followPosition(): AppThunk<
    Promise<{ permission: LocationPermission; hasPosition: boolean }>
> {
    return async (dispatch, getState, { services }) => {
        const permission = await services.location.requestPermission();
        await dispatch(checkPosition());
        const hasPosition = getState().weather.position !== null;
        if (hasPosition) {
            dispatch(homeCityPreferenceChanged(false));
        }
        return { permission, hasPosition };
    };
}

export function chooseHomeCity({ lat, lon, name }: Pick<City, 'lat' | 'lon' | 'name'>): AppThunk {
    return (dispatch) => {
        dispatch(updateProfile({ homeLocation: { lat, lon, name } }));
        dispatch(homeCityPreferenceChanged(true));
    };
}
