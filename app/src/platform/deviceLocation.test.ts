import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
const POSITION = { coords: { latitude: 0, longitude: 0 } } as Location.LocationObject;

beforeEach(() => {
    location.getLastKnownPositionAsync.mockResolvedValue(null);
    location.getCurrentPositionAsync.mockReset();
});

afterEach(() => jest.useRealTimers());

it.each([
    [GRANTED, true, 'granted'],
    [UNDETERMINED, true, 'undetermined'],
    [DENIED, true, 'denied'],
    [DENIED, false, 'blocked'],
])('reads the status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    location.getForegroundPermissionsAsync.mockResolvedValue({
        status,
        canAskAgain,
        granted: status === GRANTED,
        expires: 'never',
    });

    expect(await deviceLocation.getPermission()).toBe(expected);
});

it('uses a recent position without asking for a new fix', async () => {
    location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

    expect(await deviceLocation.getPosition()).toEqual({ lat: 0, lon: 0 });
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('finds no position when location services are off', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await deviceLocation.getPosition()).toBeNull();
});

it('returns no position after the timeout', async () => {
    jest.useFakeTimers();
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const position = deviceLocation.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await position).toBeNull();
});
