import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import {
    createFirebaseClients,
    createFirebaseServices,
    type FirebaseClients,
} from '../services/firebase/createFirebaseServices';
import type { Services } from '../services/Services';
import { networkConnectivity } from './networkConnectivity';
import { sqliteStorage } from './sqliteStorage';
import { systemClock } from './systemClock';

export function createPhoneFirebaseClients(options: FirebaseOptions): FirebaseClients {
    return createFirebaseClients(options, getReactNativePersistence(sqliteStorage));
}

export function createPhoneServices(clients: FirebaseClients): Services {
    return {
        ...createFirebaseServices(clients),
        clock: systemClock,
        connectivity: networkConnectivity,
        keyValueStorage: sqliteStorage,
    };
}
