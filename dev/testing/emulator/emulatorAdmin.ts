import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../emulatorSettings';

// The Admin SDK takes the emulators' addresses from the environment only.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;

const adminApp = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

export const adminAuth = getAuth(adminApp);
/** Bypasses the rules. */
export const adminFirestore = getFirestore(adminApp);
