import { MINUTE_MS } from '@lapel/domain/core/dates';
import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    getLastKnownPositionAsync,
    type LocationObject,
    type PermissionResponse,
    PermissionStatus,
    requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationPermission, LocationService } from '../services/LocationService';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 10_000;

function toPermission({ granted, status, canAskAgain }: PermissionResponse): LocationPermission {
    if (granted) {
        return 'granted';
    }
    if (status === PermissionStatus.UNDETERMINED) {
        return 'undetermined';
    }
    return canAskAgain ? 'denied' : 'blocked';
}

/** Resolves with null when location services are off, and on timeout: indoors a fix may never come. */
function findCurrentPosition(): Promise<LocationObject | null> {
    return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
        // Android's settings dialog would otherwise open on every return to the app.
        getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false })
            .then(resolve, () => resolve(null))
            .finally(() => clearTimeout(timer));
    });
}

export const deviceLocation: LocationService = {
    getPermission: async () => toPermission(await getForegroundPermissionsAsync()),
    requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),
    async getPosition() {
        const position =
            (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }).catch(() => null)) ??
            (await findCurrentPosition());
        return position && { lat: position.coords.latitude, lon: position.coords.longitude };
    },
};
