import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { PROJECT_ID } from '../emulatorSettings';
import { type Child, startChild } from './childProcess';
import { SetupError } from './prerequisites';
import type { AddCleanup } from './runScript';

export interface FirebaseCliOptions {
    /** Holds `firebase.json`, and receives the debug logs. */
    directory: string;
    args: string[];
    onLine: (line: string) => void;
}

/** Runs `firebase emulators:start`, and resolves once the emulators accept calls. */
export async function startFirebaseCli(
    { directory, args, onLine }: FirebaseCliOptions,
    addCleanup: AddCleanup,
): Promise<Child> {
    // The CLI finds its hub through a temporary file, which two instances must not share.
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'lapel-'));
    addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

    return new Promise((resolve, reject) => {
        const rejectStart = (cause: string): void =>
            reject(new SetupError(`${cause}. See the logs in ${directory}`));
        const cli = startChild(
            'firebase',
            ['emulators:start', `--project=${PROJECT_ID}`, ...args],
            {
                directory,
                environment: {
                    TMPDIR: temporaryDirectory,
                    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
                },
                onLine(line) {
                    onLine(stripVTControlCharacters(line));
                    if (line.includes('Failed to load function definition')) {
                        rejectStart('The backend failed to load');
                    } else if (line.includes('All emulators ready')) {
                        resolve(cli);
                    }
                },
            },
        );
        addCleanup(cli.stop);
        cli.exitCode.then((code) => rejectStart(`The emulators exited with code ${code}`), reject);
    });
}
