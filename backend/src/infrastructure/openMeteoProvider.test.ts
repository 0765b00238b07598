import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { openMeteoProvider } from './openMeteoProvider';

const START_SECONDS = 1_799_712_000;
const RESPONSE = {
    timezone: 'Europe/London',
    hourly: {
        time: [START_SECONDS, START_SECONDS + 3600, START_SECONDS + 7200],
        temperature_2m: [0, null, 4.5],
        precipitation: [1.2, 0, null],
        wind_speed_10m: [3, 2, null],
        weather_code: [61, 0, null],
    },
};

let respond: (response: ServerResponse) => void;
let requestUrl: URL;
let serverUrl: string;

const server = createServer((request, response) => {
    requestUrl = new URL(request.url ?? '', serverUrl);
    respond(response);
});

function setResponse(status: number, body: unknown): void {
    respond = (response) =>
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

function getWeather(signal = new AbortController().signal) {
    return openMeteoProvider.getHourlyWeather({ lat: 0, lon: 0 }, signal);
}

beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

beforeEach(() => {
    process.env.WEATHER_API_URL = serverUrl;
    setResponse(200, RESPONSE);
});

afterAll(() => {
    delete process.env.WEATHER_API_URL;
    server.closeAllConnections();
    server.close();
});

it('asks for Unix times and metres per second, also at (0, 0)', async () => {
    await getWeather();

    expect(Object.fromEntries(requestUrl.searchParams)).toEqual({
        latitude: '0',
        longitude: '0',
        hourly: 'temperature_2m,precipitation,weather_code,wind_speed_10m',
        wind_speed_unit: 'ms',
        timeformat: 'unixtime',
        timezone: 'auto',
        forecast_days: '11',
    });
});

it.each([
    ['', '/v1/forecast'],
    ['/meteo/', '/meteo/v1/forecast'],
    ['/v1/forecast', '/v1/forecast'],
])('accepts a server address that ends in "%s"', async (path, expected) => {
    process.env.WEATHER_API_URL = serverUrl + path;

    await getWeather();

    expect(requestUrl.pathname).toBe(expected);
});

it('keeps the query of the server address', async () => {
    process.env.WEATHER_API_URL = `${serverUrl}?apikey=example`;

    await getWeather();

    expect(requestUrl.searchParams.get('apikey')).toBe('example');
});

it('omits an hour without a temperature and keeps other missing values null', async () => {
    expect(await getWeather()).toEqual({
        timeZone: 'Europe/London',
        hours: [
            { time: START_SECONDS * 1000, tempC: 0, precipMm: 1.2, windMs: 3, symbol: 'rain' },
            {
                time: (START_SECONDS + 7200) * 1000,
                tempC: 4.5,
                precipMm: null,
                windMs: null,
                symbol: null,
            },
        ],
    });
});

it.each([
    [
        'a refusal',
        400,
        { error: true, reason: 'Latitude must be in range' },
        'Latitude must be in range',
    ],
    ['a page that is not JSON', 200, '<html>', 'SyntaxError'],
    ['another format', 200, { timezone: 'UTC' }, 'hourly'],
    [
        'a forecast without temperatures',
        200,
        { ...RESPONSE, hourly: { ...RESPONSE.hourly, temperature_2m: [] } },
        'no hour',
    ],
])('reports %s as unavailable weather', async (_, status, body, cause) => {
    setResponse(status, body);

    await expect(getWeather()).rejects.toMatchObject({
        reason: 'weatherUnavailable',
        message: expect.stringContaining(cause),
    });
});

it('stops waiting when the call is aborted', async () => {
    const controller = new AbortController();
    respond = () => controller.abort();

    await expect(getWeather(controller.signal)).rejects.toMatchObject({
        reason: 'weatherUnavailable',
    });
});

it('has no default server', async () => {
    delete process.env.WEATHER_API_URL;

    await expect(getWeather()).rejects.toMatchObject({
        reason: 'weatherUnavailable',
        message: expect.stringContaining('WEATHER_API_URL'),
    });
});
