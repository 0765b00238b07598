import type { Coordinates } from '@lapel/domain/core/primitives';

/** `blocked` is a refusal that only the system settings can reverse. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
    getPermission(): Promise<LocationPermission>;
    /** Shows the system prompt, unless the permission is already granted or blocked. */
    requestPermission(): Promise<LocationPermission>;
    /** An approximate position, or null if the phone cannot find one in time. */
    getPosition(): Promise<Coordinates | null>;
}
