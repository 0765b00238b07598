import type { Coordinates } from '@lapel/domain/core/primitives';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { getLocationKey, isForecastUsable } from '@lapel/domain/weather/forecastCache';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationPermission } from '../../services/LocationService';

export interface WeatherState {
    /** By `getLocationKey`. */
    forecasts: Record<string, Forecast>;
    /** Null until the first check. */
    permission: LocationPermission | null;
    /** The phone's last rounded position. */
    position: Coordinates | null;
    /** The city nearest to `position`, once the server has named it. */
    positionName: string | null;
    /** The user chose a city on this phone, in place of its position. */
    isHomeCityPreferred: boolean;
}

const initialState: WeatherState = {
    forecasts: {},
    permission: null,
    position: null,
    positionName: null,
    isHomeCityPreferred: false,
};

export const weatherSlice = createSlice({
    name: 'weather',
    initialState,
    reducers: {
        forecastReceived(state, { payload: forecast }: PayloadAction<Forecast>) {
            const usableEntries = Object.entries(state.forecasts).filter(([, cachedForecast]) =>
                isForecastUsable(cachedForecast, forecast.fetchedAt),
            );
            state.forecasts = {
                ...Object.fromEntries(usableEntries),
                [getLocationKey(forecast)]: forecast,
            };
        },
        positionChecked(
            state,
            {
                payload,
            }: PayloadAction<{ permission: LocationPermission; position: Coordinates | null }>,
        ) {
            // Without a fix the last position is the best guess, but not without the permission.
            const position =
                payload.permission === 'granted' ? (payload.position ?? state.position) : null;
            state.permission = payload.permission;
            if (position?.lat !== state.position?.lat || position?.lon !== state.position?.lon) {
                state.position = position;
                state.positionName = null;
            }
        },
        positionNamed(state, { payload }: PayloadAction<{ position: Coordinates; name: string }>) {
            if (
                state.position &&
                getLocationKey(state.position) === getLocationKey(payload.position)
            ) {
                state.positionName = payload.name;
            }
        },
        homeCityPreferenceChanged(state, { payload }: PayloadAction<boolean>) {
            state.isHomeCityPreferred = payload;
        },
    },
});

export const { forecastReceived, positionChecked, positionNamed, homeCityPreferenceChanged } =
    weatherSlice.actions;
