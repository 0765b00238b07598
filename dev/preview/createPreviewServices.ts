import { networkConnectivity } from '@lapel/app/src/platform/networkConnectivity';
import { systemClock } from '@lapel/app/src/platform/systemClock';
import {
    createFirebaseClients,
    createFirebaseServices,
} from '@lapel/app/src/services/firebase/createFirebaseServices';
import type { Services } from '@lapel/app/src/services/Services';
import { browserLocalPersistence } from 'firebase/auth';

import { connectEmulators, EMULATOR_OPTIONS } from '../connectEmulators';
import { browserStorage } from './browserStorage';

/** The phone's services, with a stand-in for each one that a browser cannot run. */
export function createPreviewServices(): Services {
    const clients = createFirebaseClients(EMULATOR_OPTIONS, browserLocalPersistence);
    connectEmulators(clients);
    return {
        ...createFirebaseServices(clients),
        clock: systemClock,
        connectivity: networkConnectivity,
        keyValueStorage: browserStorage,
    };
}
