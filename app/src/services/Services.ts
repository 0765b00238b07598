import type { AccountReader } from './AccountReader';
import type { AuthService } from './AuthService';
import type { Billing } from './Billing';
import type { CallableClient } from './CallableClient';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { FileSharer } from './FileSharer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LegalUrls } from './LegalUrls';
import type { LocationService } from './LocationService';
import type { LockScreenTimer } from './LockScreenTimer';
import type { PhotoServices } from './PhotoServices';
import type { Push } from './Push';
import type { SyncServer } from './SyncServer';
import type { UptimeClock } from './UptimeClock';

export interface FirebaseServices {
    accountReader: AccountReader;
    auth: AuthService;
    callableClient: CallableClient;
    syncServer: SyncServer;
}

export interface DeviceServices {
    clock: Clock;
    uptimeClock: UptimeClock;
    connectivity: Connectivity;
    keyValueStorage: KeyValueStorage;
    billing: Billing;
    fileSharer: FileSharer;
    lockScreenTimer: LockScreenTimer;
    push: Push;
    location: LocationService;
    legalUrls: LegalUrls;
}

/** Everything that does I/O. An entry builds these and hands them to `App`. */
export type Services = FirebaseServices & DeviceServices & PhotoServices;
