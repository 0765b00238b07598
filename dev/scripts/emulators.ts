import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { EMULATOR_PORTS, LOOPBACK_HOST, PORT_OFFSET, PROJECT_ID } from '../emulatorSettings';
import { REPOSITORY_DIRECTORY, RUN_DIRECTORY } from '../paths';
import { startChild, type Child } from './childProcess';
import { SetupError } from './prerequisites';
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
    // The CLI finds its hub through a temporary file, which two instances must not share.
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'lapel-'));
    addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));
    const args = [
        'emulators:start',
        ...['--only', 'auth,firestore,functions', '--project', PROJECT_ID],
        ...(await getDataArguments(dataDirectory)),
    ];

    return new Promise((resolve, reject) => {
        const fail = (cause: string): void =>
            reject(new SetupError(`${cause}. See ${join(RUN_DIRECTORY, 'firebase-debug.log')}`));
        const emulators = startChild('firebase', args, {
            directory: RUN_DIRECTORY,
            environment: { TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
            onLine(line) {
                onLine(stripVTControlCharacters(line));
                if (line.includes('Failed to load function definition')) {
                    fail('The backend failed to load');
                } else if (line.includes('All emulators ready')) {
                    resolve(emulators);
                }
            },
        });
        addCleanup(emulators.stop);
        emulators.exitCode.then((code) => fail(`The emulators exited with code ${code}`), reject);
    });
}
