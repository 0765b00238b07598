import type { AuthService } from './AuthService';
import type { CallableClient } from './CallableClient';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { KeyValueStorage } from './KeyValueStorage';
import type { SyncServer } from './SyncServer';

export interface FirebaseServices {
    auth: AuthService;
    callableClient: CallableClient;
    syncServer: SyncServer;
}

export interface DeviceServices {
    clock: Clock;
    connectivity: Connectivity;
    keyValueStorage: KeyValueStorage;
}

/** Everything that does I/O. An entry builds these and hands them to `App`. */
export type Services = FirebaseServices & DeviceServices;
