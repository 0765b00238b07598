import type { LocationPermission, LocationService } from '@lapel/app/src/services/LocationService';
import type { Coordinates } from '@lapel/domain/core/primitives';

export interface FakeLocation extends LocationService {
    permission: LocationPermission;
    /** What the user answers to the system prompt. */
    promptAnswer: LocationPermission;
    position: Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
    const location: FakeLocation = {
        permission: 'undetermined',
        promptAnswer: 'granted',
        position: null,
        getPermission: async () => location.permission,
        async requestPermission() {
            if (location.permission === 'undetermined' || location.permission === 'denied') {
                location.permission = location.promptAnswer;
            }
            return location.permission;
        },
        getPosition: async () => location.position,
    };
    return location;
}
