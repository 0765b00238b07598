import { createWriteStream } from 'node:fs';
import { join } from 'node:path';

import { EMULATOR_PORTS, LOOPBACK_HOST, PREVIEW_PORT, SMTP_PORT } from '../emulatorSettings';
import { RUN_DIRECTORY } from '../paths';
import { buildDevelopmentBackend } from './backendBuild';
import { startEmulators, SUPPORT_PORTS } from './emulators';
import { assertEmulatorPrerequisites, assertPortsFree, getChromiumPath } from './prerequisites';
import { startPreviewServer } from './previewServer';
import type { AddCleanup } from './runScript';
import { startSmtpListener } from './smtpListener';

const LOG_PATH = join(RUN_DIRECTORY, 'emulators.log');

/** Each promise resolves once its server accepts requests. */
export interface TestServers {
    backend: Promise<void>;
    preview: Promise<void> | undefined;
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

/** Starts emulators that keep no data and, with `hasPreview`, an export of the preview. */
export async function startTestServers(
    { hasPreview }: { hasPreview: boolean },
    addCleanup: AddCleanup,
): Promise<TestServers> {
    assertEmulatorPrerequisites();
    if (hasPreview) {
        getChromiumPath();
    }
    const ports = { ...EMULATOR_PORTS, ...SUPPORT_PORTS, smtp: SMTP_PORT, preview: PREVIEW_PORT };
    await assertPortsFree(ports, LOOPBACK_HOST);
    console.error(
        `Starting the emulators${hasPreview ? ' and the preview' : ''}. Log: ${LOG_PATH}`,
    );
    return {
        backend: startBackend(addCleanup),
        preview: hasPreview ? startPreviewServer(addCleanup) : undefined,
    };
}
