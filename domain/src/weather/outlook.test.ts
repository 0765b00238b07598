import { buildForecast } from '../../../dev/testing/factories/weatherFactories';
import { HOUR_MS, MINUTE_MS } from '../core/dates';
import type { WeatherHour } from './forecast';
import { getPrecipitationOutlook, listUpcomingHours, summariseDay } from './outlook';

const MIDNIGHT = Date.UTC(2027, 0, 12);
const NOW = MIDNIGHT + 9 * HOUR_MS + 20 * MINUTE_MS;
const RAIN = { precipMm: 2, symbol: 'rain' } as const;

function buildWetForecast(
    startHour: number,
    endHour: number,
    wetHour: Partial<WeatherHour> = RAIN,
) {
    return buildForecast({ fetchedAt: NOW }, (hour) =>
        hour >= startHour && hour < endHour ? wetHour : {},
    );
}

it('lists the hour in progress first', () => {
    const hours = listUpcomingHours(buildForecast({ fetchedAt: NOW }), NOW, 3);

    expect(hours.map(({ time }) => (time - MIDNIGHT) / HOUR_MS)).toEqual([9, 10, 11]);
});

describe('the precipitation outlook', () => {
    it.each([
        [
            'when rain starts',
            17,
            19,
            { change: 'starts', kind: 'rain', time: MIDNIGHT + 17 * HOUR_MS },
        ],
        ['when rain ends', 6, 11, { change: 'ends', kind: 'rain', time: MIDNIGHT + 11 * HOUR_MS }],
        ['that rain goes on', 0, 48, { change: 'continues', kind: 'rain' }],
        ['that it is dry when rain is over 12 hours away', 22, 30, { change: 'dry' }],
    ])('says %s', (_, startHour, endHour, expected) => {
        expect(getPrecipitationOutlook(buildWetForecast(startHour, endHour), NOW)).toEqual(
            expected,
        );
    });

    it('tells snow from rain', () => {
        const forecast = buildWetForecast(12, 14, { precipMm: 1, symbol: 'snow' });

        expect(getPrecipitationOutlook(forecast, NOW)).toMatchObject({ kind: 'snow' });
    });

    it('does not read missing values as dry weather', () => {
        const forecast = buildWetForecast(12, 14, { precipMm: null, symbol: null });

        expect(getPrecipitationOutlook(forecast, NOW)).toBeNull();
    });
});

describe('a day’s summary', () => {
    it('follows the calendar of the forecast’s location', () => {
        const forecast = buildForecast(
            { fetchedAt: NOW, timeZone: 'Pacific/Auckland' },
            (hour) => ({ tempC: hour }),
        );

        expect(summariseDay(forecast, '2027-01-13')).toMatchObject({ minTempC: 24, maxTempC: 47 });
    });

    it('shows rain for a wet afternoon', () => {
        expect(summariseDay(buildWetForecast(14, 17), '2027-01-12')).toMatchObject({
            symbol: 'rain',
            precipMm: 6,
        });
    });

    it('does not show rain that falls at night', () => {
        expect(summariseDay(buildWetForecast(1, 5), '2027-01-12')?.symbol).toBe('cloudy');
    });

    it('is null beyond the forecast', () => {
        expect(summariseDay(buildWetForecast(0, 0), '2027-02-01')).toBeNull();
    });
});
