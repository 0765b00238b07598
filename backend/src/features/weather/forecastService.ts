import { addDaysToDate, getLocalDate, getLocalTimestamp } from '@lapel/domain/core/dates';
import { FORECAST_RANGE_DAYS } from '@lapel/domain/core/limits';
import type { Coordinates } from '@lapel/domain/core/primitives';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { roundCoordinates } from '@lapel/domain/weather/forecastCache';

import type { WeatherProvider } from './weatherProvider';

/** Returns the hours up to the end of the ninth day after today, on the location's calendar. */
export async function getForecast(
    provider: WeatherProvider,
    coordinates: Coordinates,
    { now, signal }: { now: number; signal: AbortSignal },
): Promise<Forecast> {
    const location = roundCoordinates(coordinates);
    const { timeZone, hours } = await provider.getHourlyWeather(location, signal);
    const endDate = addDaysToDate(getLocalDate(now, timeZone), FORECAST_RANGE_DAYS + 1);
    const endTime = getLocalTimestamp(endDate, 0, timeZone);
    return {
        ...location,
        timeZone,
        fetchedAt: now,
        hours: hours.filter(({ time }) => time < endTime),
    };
}
