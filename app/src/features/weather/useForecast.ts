import { ignoreAppError } from '@lapel/domain/core/errors';
import type { Coordinates } from '@lapel/domain/core/primitives';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { isForecastFresh } from '@lapel/domain/weather/forecastCache';
import { useCallback, useEffect, useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectForecast } from './weatherSelectors';
import { loadForecast } from './weatherThunks';

export interface ForecastResult {
    /** While `status` is `loading`, the cached forecast if there is one. */
    forecast: Forecast | null;
    /** `stale`: over an hour old, and a newer one could not be fetched. */
    status: 'loading' | 'fresh' | 'stale' | 'unavailable';
    reload(): void;
}

/** Keeps the forecast for `coordinates` fresh. A failed fetch is retried each minute and on reconnect. */
export function useForecast(coordinates: Coordinates | null): ForecastResult {
    const dispatch = useAppDispatch();
    const now = useNow();
    const forecast = useAppSelector((state) => selectForecast(state, coordinates, now));
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
    const isFresh = forecast !== null && isForecastFresh(forecast, now);
    const [reloadCount, setReloadCount] = useState(0);
    const [settledAttempt, setSettledAttempt] = useState<string | null>(null);
    const [lat, lon] = [coordinates?.lat, coordinates?.lon];
    const attempt = [lat, lon, forecast?.fetchedAt, reloadCount].join();

    useEffect(() => {
        if (lat === undefined || lon === undefined || isFresh || (isOnline && !isSignedIn)) {
            return;
        }
        let isCurrent = true;
        dispatch(loadForecast({ lat, lon }))
            .then((result) => {
                const hasNewForecast = result !== null && isForecastFresh(result, now);
                if (isCurrent && !hasNewForecast) {
                    setSettledAttempt(attempt);
                }
            })
            .catch(ignoreAppError);
        return () => {
            isCurrent = false;
        };
    }, [dispatch, lat, lon, attempt, isFresh, isOnline, isSignedIn, now]);

    const reload = useCallback(() => setReloadCount((count) => count + 1), []);
    if (isFresh) {
        return { forecast, status: 'fresh', reload };
    }
    if (coordinates !== null && settledAttempt !== attempt) {
        return { forecast, status: 'loading', reload };
    }
    return { forecast, status: forecast ? 'stale' : 'unavailable', reload };
}
