import { getLocalDate } from '@lapel/domain/core/dates';
import type { Coordinates } from '@lapel/domain/core/primitives';
import type { Trip } from '@lapel/domain/trips/trip';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { getLocationKey, isForecastUsable } from '@lapel/domain/weather/forecastCache';

import type { RootState } from '../../store/rootReducer';
import { selectDocument, selectProfile } from '../sync/syncSelectors';

export interface WeatherLocation extends Coordinates {
    /** Null for a position whose nearest city is unknown. */
    name: string | null;
    source: 'trip' | 'position' | 'homeCity';
}

/** Travel Mode lasts throughout the trip's end date on the destination's calendar. */
export function selectTravelModeTrip(state: RootState, now: number): Trip | null {
    const { travelModeTripId } = selectProfile(state);
    const trip =
        travelModeTripId === null ? undefined : selectDocument(state, 'trips', travelModeTripId);
    return trip && getLocalDate(now, trip.timeZone) <= trip.endDate ? trip : null;
}

/** Where the weather is taken outside Travel Mode. Compare results with `shallowEqual`. */
export function selectEverydayLocation(state: RootState): WeatherLocation | null {
    const { position, positionName, isHomeCityPreferred } = state.weather;
    const { homeLocation } = selectProfile(state);
    if (homeLocation !== null && (isHomeCityPreferred || position === null)) {
        return { ...homeLocation, source: 'homeCity' };
    }
    return position && { ...position, name: positionName, source: 'position' };
}

/** Where suggestions take their weather. Compare results with `shallowEqual`. */
export function selectWeatherLocation(state: RootState, now: number): WeatherLocation | null {
    const trip = selectTravelModeTrip(state, now);
    return trip
        ? { lat: trip.lat, lon: trip.lon, name: trip.destinationName, source: 'trip' }
        : selectEverydayLocation(state);
}

/** The cached forecast for `coordinates`, if it is at most 24 hours old. */
export function selectForecast(
    state: RootState,
    coordinates: Coordinates | null,
    now: number,
): Forecast | null {
    const forecast = coordinates && state.weather.forecasts[getLocationKey(coordinates)];
    return forecast && isForecastUsable(forecast, now) ? forecast : null;
}

export function selectLocalForecast(state: RootState, now: number): Forecast | null {
    return selectForecast(state, selectWeatherLocation(state, now), now);
}
