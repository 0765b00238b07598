import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { BuildOptions } from 'esbuild';

import lockfile from '../../package-lock.json';
import backendPackage from '../package.json';
import { MODEL_FILES } from '../src/features/vision/inference/modelFiles';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
export const PRODUCTION_ENTRY_PATH = join(REPOSITORY_DIRECTORY, 'backend/src/index.ts');

/** zod is inlined with the domain: one tree-shaken file starts faster than its many modules. */
const INLINED_PACKAGES = ['@lapel/domain', 'zod'];
const EXTERNAL_PACKAGES = Object.keys(backendPackage.dependencies).filter(
    (name) => !INLINED_PACKAGES.includes(name),
);

export function getBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
    return {
        absWorkingDir: REPOSITORY_DIRECTORY,
        entryPoints: [entryPath],
        outfile: join(outputDirectory, 'index.js'),
        bundle: true,
        platform: 'node',
        target: 'node20',
        format: 'cjs',
        external: EXTERNAL_PACKAGES,
        logLevel: 'warning',
    };
}

function getLockedVersion(name: string): string {
    const packages: Record<string, object> = lockfile.packages;
    const entry = packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    if (entry === undefined || !('version' in entry)) {
        throw new Error(`package-lock.json has no version of ${name}`);
    }
    return String(entry.version);
}

async function writePackageManifest(outputDirectory: string): Promise<void> {
    const manifest = {
        name: 'lapel-functions',
        private: true,
        main: 'index.js',
        engines: { node: '22' },
        dependencies: Object.fromEntries(
            EXTERNAL_PACKAGES.map((name) => [name, getLockedVersion(name)]),
        ),
    };
    await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 4));
}

async function copyModelFiles(outputDirectory: string): Promise<void> {
    for (const { fileName, sourcePath, sha256 } of Object.values(MODEL_FILES)) {
        const content = await readFile(join(REPOSITORY_DIRECTORY, sourcePath));
        const actualHash = createHash('sha256').update(content).digest('hex');
        if (actualHash !== sha256) {
            throw new Error(`${sourcePath} has SHA-256 ${actualHash}, expected ${sha256}`);
        }
        await writeFile(join(outputDirectory, 'models', fileName), content);
    }
}

/** Writes what `index.js` needs beside it: `package.json` and the model files. */
export async function writeBundleAssets(outputDirectory: string): Promise<void> {
    await mkdir(join(outputDirectory, 'models'), { recursive: true });
    await Promise.all([writePackageManifest(outputDirectory), copyModelFiles(outputDirectory)]);
}
