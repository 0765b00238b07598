import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { EMULATOR_PORTS, LOOPBACK_HOST, PORT_OFFSET } from '../emulatorSettings';
import { REPOSITORY_DIRECTORY, RUN_DIRECTORY } from '../paths';
import type { Child } from './childProcess';
import { startFirebaseCli } from './firebaseCli';
import type { AddCleanup } from './runScript';

export const RULES_PATH = join(REPOSITORY_DIRECTORY, 'firestore.rules');

/** The Firebase CLI always starts these beside the emulators that it is asked for. */
export const SUPPORT_PORTS = {
    hub: 4400 + PORT_OFFSET,
    logging: 4500 + PORT_OFFSET,
    eventarc: 9299 + PORT_OFFSET,
    tasks: 9499 + PORT_OFFSET,
    firestoreWebSocket: 9150 + PORT_OFFSET,
};

export interface EmulatorOptions {
    host: string;
    /** Imported at start and exported on exit. Without it the emulators keep nothing. */
    dataDirectory?: string;
    onLine: (line: string) => void;
}

/** A Firebase configuration cannot refer to a parent directory, so the emulator gets a copy. */
export function copyRules(): Promise<void> {
    return copyFile(RULES_PATH, join(RUN_DIRECTORY, 'firestore.rules'));
}

async function writeFirebaseConfiguration(host: string): Promise<void> {
    const { hub, logging, eventarc, tasks, firestoreWebSocket } = SUPPORT_PORTS;
    const configuration = {
        firestore: { rules: 'firestore.rules' },
        functions: { source: 'functions' },
        emulators: {
            auth: { host, port: EMULATOR_PORTS.auth },
            firestore: { host, port: EMULATOR_PORTS.firestore, websocketPort: firestoreWebSocket },
            functions: { host, port: EMULATOR_PORTS.functions },
            hub: { host: LOOPBACK_HOST, port: hub },
            logging: { host: LOOPBACK_HOST, port: logging },
            eventarc: { host: LOOPBACK_HOST, port: eventarc },
            tasks: { host: LOOPBACK_HOST, port: tasks },
            ui: { enabled: false },
        },
    };
    await writeFile(join(RUN_DIRECTORY, 'firebase.json'), JSON.stringify(configuration, null, 4));
    await copyRules();
}

async function getDataArguments(dataDirectory: string | undefined): Promise<string[]> {
    if (dataDirectory === undefined) {
        return [];
    }
    await mkdir(dataDirectory, { recursive: true });
    const hasExport = existsSync(join(dataDirectory, 'firebase-export-metadata.json'));
    return ['--export-on-exit', dataDirectory, ...(hasExport ? ['--import', dataDirectory] : [])];
}

/** Starts the Auth, Firestore and Functions emulators, and resolves once they accept calls. */
export async function startEmulators(
    { host, dataDirectory, onLine }: EmulatorOptions,
    addCleanup: AddCleanup,
): Promise<Child> {
    await writeFirebaseConfiguration(host);
    const args = ['--only=auth,firestore,functions', ...(await getDataArguments(dataDirectory))];
    return startFirebaseCli({ directory: RUN_DIRECTORY, args, onLine }, addCleanup);
}
