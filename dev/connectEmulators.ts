import type { FirebaseClients } from '@lapel/app/src/services/firebase/createFirebaseServices';
import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { API_KEY, EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';

export const EMULATOR_OPTIONS: FirebaseOptions = { apiKey: API_KEY, projectId: PROJECT_ID };

export function connectEmulators({ auth, firestore, functions }: FirebaseClients): void {
    const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
    connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
    connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
}
