import { join } from 'node:path';

import { getBuildOptions } from '@lapel/backend/scripts/bundle';
import { context } from 'esbuild';

import { REPOSITORY_DIRECTORY, RUN_DIRECTORY } from '../paths';
import { BACKEND_SETTINGS, writeBackendSettings } from './backendSettings';
import { startChild } from './childProcess';
import { SetupError } from './prerequisites';
import type { Cleanup } from './runScript';

const ENTRY_PATH = join(REPOSITORY_DIRECTORY, 'dev/backend/index.ts');
const FUNCTIONS_DIRECTORY = join(RUN_DIRECTORY, 'functions');

/** A new process reads the current model hashes and dependencies, which this one has cached. */
async function runBuildScript(): Promise<boolean> {
    const args = ['backend/scripts/build.ts', FUNCTIONS_DIRECTORY, ENTRY_PATH];
    return (await startChild('tsx', args, { directory: REPOSITORY_DIRECTORY }).exitCode) === 0;
}

export async function buildDevelopmentBackend(
    settings: Record<string, string> = {},
): Promise<void> {
    if (!(await runBuildScript())) {
        throw new SetupError('The backend does not build. See the errors above.');
    }
    await writeBackendSettings(FUNCTIONS_DIRECTORY, { ...BACKEND_SETTINGS, ...settings });
}

/** Rebuilds when the bundle's content changes. After an error the last good build keeps running. */
export async function watchDevelopmentBackend(): Promise<Cleanup> {
    let builtHash: string | undefined;
    const watcher = await context({
        ...getBuildOptions(ENTRY_PATH, FUNCTIONS_DIRECTORY),
        write: false,
        plugins: [
            {
                name: 'rebuild',
                setup: (build) =>
                    build.onEnd(async ({ outputFiles }) => {
                        const hash = outputFiles?.[0]?.hash;
                        builtHash ??= hash;
                        if (hash !== undefined && hash !== builtHash && (await runBuildScript())) {
                            builtHash = hash;
                        }
                    }),
            },
        ],
    });
    await watcher.watch();
    return () => watcher.dispose();
}
