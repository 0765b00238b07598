import { join, resolve } from 'node:path';

import { PORT_OFFSET } from './emulatorSettings';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '..');

/** Generated files of one set of emulators. The emulator watches no path that has a dot name. */
export const RUN_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/dist', `offset-${PORT_OFFSET}`);

/** Accounts and documents that `npm run dev` keeps between runs. */
export const DATA_DIRECTORY = join(REPOSITORY_DIRECTORY, '.dev-data', `offset-${PORT_OFFSET}`);

/** Where the SMTP listener stores the latest mail to `email`. */
export function getMailPath(email: string): string {
    return join(RUN_DIRECTORY, 'mail', `${encodeURIComponent(email)}.json`);
}
