import { deviceCamera } from '@lapel/app/src/platform/deviceCamera';
import { deviceLocation } from '@lapel/app/src/platform/deviceLocation';
import { libraryPicker } from '@lapel/app/src/platform/libraryPicker';
import { manipulatorEncoder } from '@lapel/app/src/platform/manipulatorEncoder';
import { networkConnectivity } from '@lapel/app/src/platform/networkConnectivity';
import { systemClock } from '@lapel/app/src/platform/systemClock';
import {
    createFirebaseClients,
    createFirebaseServices,
} from '@lapel/app/src/services/firebase/createFirebaseServices';
import { createFirestoreMediaStore } from '@lapel/app/src/services/firebase/firestoreMediaStore';
import type { Services } from '@lapel/app/src/services/Services';
import { browserLocalPersistence } from 'firebase/auth';

import { connectEmulators, EMULATOR_OPTIONS } from '../connectEmulators';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeLockScreenTimer } from '../fakes/fakeLockScreenTimer';
import { createFakePush } from '../fakes/fakePush';
import { browserDownload } from './browserDownload';
import { browserFileStorage } from './browserFileStorage';
import { browserStorage } from './browserStorage';
import { BrowserTileImage } from './BrowserTileImage';

/** The phone's services, with a stand-in for each one that a browser cannot run. */
export function createPreviewServices(): Services {
    const clients = createFirebaseClients(EMULATOR_OPTIONS, browserLocalPersistence);
    connectEmulators(clients);
    return {
        ...createFirebaseServices(clients),
        clock: systemClock,
        uptimeClock: { getUptime: () => performance.now() },
        connectivity: networkConnectivity,
        keyValueStorage: browserStorage,
        billing: createFakeBilling(systemClock),
        fileSharer: browserDownload,
        lockScreenTimer: createFakeLockScreenTimer(),
        push: createFakePush(),
        location: deviceLocation,
        legalUrls: {
            terms: 'https://example.com/terms',
            privacyPolicy: 'https://example.com/privacy',
        },
        camera: deviceCamera,
        photoPicker: libraryPicker,
        imageEncoder: manipulatorEncoder,
        fileStorage: browserFileStorage,
        mediaStore: createFirestoreMediaStore(clients, browserFileStorage),
        TileImage: BrowserTileImage,
    };
}
