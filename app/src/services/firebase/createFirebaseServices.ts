import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../Services';
import { createFirebaseAuthService } from './firebaseAuthService';
import { createFirebaseCallableClient } from './firebaseCallableClient';
import { createFirestoreAccountReader } from './firestoreAccountReader';
import { createFirestoreSyncServer } from './firestoreSyncServer';

export interface FirebaseClients {
    auth: Auth;
    firestore: Firestore;
    functions: Functions;
}

export function createFirebaseClients(
    options: FirebaseOptions,
    persistence: Persistence,
): FirebaseClients {
    const app = initializeApp(options);
    return {
        auth: initializeAuth(app, { persistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app),
    };
}

export function createFirebaseServices(clients: FirebaseClients): FirebaseServices {
    return {
        auth: createFirebaseAuthService(clients.auth),
        accountReader: createFirestoreAccountReader(clients.firestore, clients.auth),
        callableClient: createFirebaseCallableClient(clients.functions),
        syncServer: createFirestoreSyncServer(clients.firestore),
    };
}
