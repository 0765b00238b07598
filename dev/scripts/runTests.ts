import { execFileSync } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';

import { EMULATOR_PORTS, LOOPBACK_HOST, PREVIEW_PORT, SMTP_PORT } from '../emulatorSettings';
import { REPOSITORY_DIRECTORY, RUN_DIRECTORY } from '../paths';
import { buildDevelopmentBackend } from './backendBuild';
import { startChild } from './childProcess';
import { startEmulators, SUPPORT_PORTS } from './emulators';
import { assertEmulatorPrerequisites, assertPortsFree, getChromiumPath } from './prerequisites';
import { startPreviewServer } from './previewServer';
import { runScript, type AddCleanup } from './runScript';
import { startSmtpListener } from './smtpListener';

const LOG_PATH = join(RUN_DIRECTORY, 'emulators.log');

function listTestPaths(jestArgs: string[]): string[] {
    return execFileSync('jest', ['--listTests', ...jestArgs], {
        cwd: REPOSITORY_DIRECTORY,
        encoding: 'utf8',
    }).split('\n');
}

async function startBackend(addCleanup: AddCleanup): Promise<void> {
    await buildDevelopmentBackend();
    await startSmtpListener();
    const log = createWriteStream(LOG_PATH);
    await startEmulators(
        { host: LOOPBACK_HOST, onLine: (line) => log.write(`${line}\n`) },
        addCleanup,
    );
}

/** Starts only the servers that the selected tests need. */
async function startServers(testPaths: string[], addCleanup: AddCleanup): Promise<void> {
    const hasJourneys = testPaths.some((path) =>
        path.startsWith(join(REPOSITORY_DIRECTORY, 'e2e')),
    );
    if (!hasJourneys && !testPaths.some((path) => path.endsWith('.emulator.test.ts'))) {
        return;
    }
    assertEmulatorPrerequisites();
    if (hasJourneys) {
        getChromiumPath();
    }
    const ports = { ...EMULATOR_PORTS, ...SUPPORT_PORTS, smtp: SMTP_PORT, preview: PREVIEW_PORT };
    await assertPortsFree(ports, LOOPBACK_HOST);
    console.log(`Starting the emulators${hasJourneys ? ' and the preview' : ''}. Log: ${LOG_PATH}`);
    await Promise.all([startBackend(addCleanup), hasJourneys && startPreviewServer(addCleanup)]);
}

export function runTests(jestArgs: string[]): Promise<void> {
    return runScript(async (addCleanup) => {
        await startServers(listTestPaths(jestArgs), addCleanup);
        const jest = startChild('jest', jestArgs, { directory: REPOSITORY_DIRECTORY });
        addCleanup(jest.stop);
        return jest.exitCode;
    });
}
