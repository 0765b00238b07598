import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LOOPBACK_HOST, SMTP_PORT } from '../emulatorSettings';

export const BACKEND_SECRETS = {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
    SIGN_IN_CODE_SECRET: 'development-secret',
};

export const BACKEND_SETTINGS = { MAIL_FROM: 'Lapel <hello@lapel.test>' };

function formatDotenv(settings: Record<string, string>): string {
    return Object.entries(settings)
        .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
        .join('');
}

/** The emulator reads `.secret.local` in place of Secret Manager. */
export async function writeBackendSettings(
    functionsDirectory: string,
    settings: Record<string, string>,
): Promise<void> {
    await writeFile(join(functionsDirectory, '.secret.local'), formatDotenv(BACKEND_SECRETS));
    await writeFile(join(functionsDirectory, '.env.local'), formatDotenv(settings));
}
