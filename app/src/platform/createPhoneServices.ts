import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import {
    createFirebaseClients,
    createFirebaseServices,
    type FirebaseClients,
} from '../services/firebase/createFirebaseServices';
import { createFirestoreMediaStore } from '../services/firebase/firestoreMediaStore';
import type { Services } from '../services/Services';
import { deviceCamera } from './deviceCamera';
import { deviceLocation } from './deviceLocation';
import { documentFileStorage } from './documentFileStorage';
import { FastTileImage } from './FastTileImage';
import { readLegalUrls } from './legalUrls';
import { libraryPicker } from './libraryPicker';
import { createLocalPush } from './localPush';
import { createLockScreenTimer } from './lockScreenTimer';
import { manipulatorEncoder } from './manipulatorEncoder';
import { createNativeUptimeClock } from './nativeUptimeClock';
import { networkConnectivity } from './networkConnectivity';
import { shareSheet } from './shareSheet';
import { sqliteStorage } from './sqliteStorage';
import { systemClock } from './systemClock';
import { unavailableBilling } from './unavailableBilling';

export function createPhoneFirebaseClients(options: FirebaseOptions): FirebaseClients {
    return createFirebaseClients(options, getReactNativePersistence(sqliteStorage));
}

export function createPhoneServices(clients: FirebaseClients): Services {
    return {
        ...createFirebaseServices(clients),
        clock: systemClock,
        uptimeClock: createNativeUptimeClock(),
        connectivity: networkConnectivity,
        keyValueStorage: sqliteStorage,
        billing: unavailableBilling,
        fileSharer: shareSheet,
        lockScreenTimer: createLockScreenTimer(),
        push: createLocalPush(),
        location: deviceLocation,
        legalUrls: readLegalUrls(),
        camera: deviceCamera,
        photoPicker: libraryPicker,
        imageEncoder: manipulatorEncoder,
        fileStorage: documentFileStorage,
        mediaStore: createFirestoreMediaStore(clients, documentFileStorage),
        TileImage: FastTileImage,
    };
}
