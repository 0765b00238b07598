import type { Coordinates } from '@lapel/domain/core/primitives';
import type { Forecast } from '@lapel/domain/weather/forecast';

export interface WeatherProvider {
    /** Hourly weather from local midnight for at least 10 days. Rejects with `weatherUnavailable`. */
    getHourlyWeather(
        coordinates: Coordinates,
        signal: AbortSignal,
    ): Promise<Pick<Forecast, 'timeZone' | 'hours'>>;
}
