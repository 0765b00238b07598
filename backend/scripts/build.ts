import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import {
    getBuildOptions,
    PRODUCTION_ENTRY_PATH,
    REPOSITORY_DIRECTORY,
    writeBundleAssets,
} from './bundle';

/** Usage: `build.ts [outputDirectory] [entryPath]`. The defaults build the production backend. */
async function buildBackend(): Promise<void> {
    const [
        outputDirectory = join(REPOSITORY_DIRECTORY, 'backend/dist'),
        entryPath = PRODUCTION_ENTRY_PATH,
    ] = process.argv.slice(2);
    await writeBundleAssets(resolve(outputDirectory));
    await build(getBuildOptions(resolve(entryPath), resolve(outputDirectory)));
}

buildBackend().catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
});
