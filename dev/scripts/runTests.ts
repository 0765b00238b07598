import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '../paths';
import { startChild } from './childProcess';
import { type AddCleanup, runScript } from './runScript';
import { startTestServers } from './testServers';

function listTestPaths(jestArgs: string[]): string[] {
    return execFileSync('jest', ['--listTests', ...jestArgs], {
        cwd: REPOSITORY_DIRECTORY,
        encoding: 'utf8',
    }).split('\n');
}

/** Starts only the servers that the selected tests need. */
async function startServers(testPaths: string[], addCleanup: AddCleanup): Promise<void> {
    const hasJourneys = testPaths.some((path) =>
        path.startsWith(join(REPOSITORY_DIRECTORY, 'e2e')),
    );
    if (hasJourneys || testPaths.some((path) => path.endsWith('.emulator.test.ts'))) {
        const { backend, preview } = await startTestServers(
            { hasPreview: hasJourneys },
            addCleanup,
        );
        await Promise.all([backend, preview]);
    }
}

export function runTests(jestArgs: string[]): Promise<void> {
    return runScript(async (addCleanup) => {
        await startServers(listTestPaths(jestArgs), addCleanup);
        const jest = startChild('jest', jestArgs, { directory: REPOSITORY_DIRECTORY });
        addCleanup(jest.stop);
        return jest.exitCode;
    });
}
