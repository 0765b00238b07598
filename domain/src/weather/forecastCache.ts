import { DAY_MS, HOUR_MS } from '../core/dates';
import type { Coordinates } from '../core/primitives';
import type { Forecast } from './forecast';

/** Rounds to 0.1°, about 11 km, so that a user's exact position is neither sent nor stored. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
    // Adding 0 turns −0 into 0.
    return { lat: Math.round(lat * 10) / 10 + 0, lon: Math.round(lon * 10) / 10 + 0 };
}

export function getLocationKey(coordinates: Coordinates): string {
    const { lat, lon } = roundCoordinates(coordinates);
    return `${lat},${lon}`;
}

/** The absolute value makes a forecast expire also after the clock was set back. */
function getAgeMs(forecast: Forecast, now: number): number {
    return Math.abs(now - forecast.fetchedAt);
}

/** A fresh forecast is used without asking the server. */
export function isForecastFresh(forecast: Forecast, now: number): boolean {
    return getAgeMs(forecast, now) < HOUR_MS;
}

/** A usable forecast stands in when a newer one cannot be fetched. */
export function isForecastUsable(forecast: Forecast, now: number): boolean {
    return getAgeMs(forecast, now) <= DAY_MS;
}
