import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import serveStatic from 'serve-static';

import { LOOPBACK_HOST, PORT_OFFSET, PREVIEW_PORT } from '../emulatorSettings';
import { REPOSITORY_DIRECTORY } from '../paths';
import { startChild } from './childProcess';
import { SetupError } from './prerequisites';
import type { AddCleanup } from './runScript';

const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/preview');
const EXPORT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist', `offset-${PORT_OFFSET}`);

async function exportPreview(addCleanup: AddCleanup): Promise<void> {
    // An export inlines the port offset, which is not part of Metro's cache key.
    const cacheDirectory = join(tmpdir(), `lapel-preview-${PORT_OFFSET}`);
    await mkdir(cacheDirectory, { recursive: true });
    const lines: string[] = [];
    const args = ['export', '--platform=web', '--no-minify', `--output-dir=${EXPORT_DIRECTORY}`];
    const expo = startChild('expo', args, {
        directory: PREVIEW_DIRECTORY,
        environment: { EXPO_PUBLIC_EMULATOR_HOST: LOOPBACK_HOST, TMPDIR: cacheDirectory },
        onLine: (line) => lines.push(line),
    });
    addCleanup(expo.stop);
    if ((await expo.exitCode) !== 0) {
        throw new SetupError(`The preview does not export:\n${lines.join('\n')}`);
    }
}

/** Serves a production build of the preview, which loads faster than Metro's. */
export async function startPreviewServer(addCleanup: AddCleanup): Promise<void> {
    await exportPreview(addCleanup);
    const serveFile = serveStatic(EXPORT_DIRECTORY, { dotfiles: 'allow' });
    const server = createServer((request, response) =>
        serveFile(request, response, () => response.writeHead(404).end()),
    );
    await new Promise<void>((resolve) => server.listen(PREVIEW_PORT, LOOPBACK_HOST, resolve));
}
