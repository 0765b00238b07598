import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { listCommands } from '../listCommands';
import type { CaptureJob } from './captureFeature';
import { VARIANTS } from './variants';

/** A capture also keeps the emulators busy, so it takes about two cores. */
const PROCESS_COUNT = Math.ceil(availableParallelism() / 2);

function assertKnownNames(kind: string, names: string[], knownNames: string[]): void {
    const unknownName = names.find((name) => !knownNames.includes(name));
    if (unknownName !== undefined) {
        throw new Error(`The ${kind} must be one of ${knownNames.join(', ')}, not ${unknownName}`);
    }
}

/** Each capture has its own process, because the language and the browser are module state. */
async function runCaptures(queue: CaptureJob[]): Promise<void> {
    for (let job = queue.shift(); job !== undefined; job = queue.shift()) {
        const child = fork(join(__dirname, 'captureFeature.ts'));
        child.send(job);
        const [exitCode] = await once(child, 'exit');
        if (exitCode !== 0) {
            process.exitCode = 1;
        }
    }
}

/** Usage: `[feature…] [--variant name]… [--scene name]`. Needs a running `npm run dev`. */
async function runCommand(): Promise<void> {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { variant: { type: 'string', multiple: true }, scene: { type: 'string' } },
    });
    const allFeatures = listCommands(join(__dirname, 'scenes'));
    const features = positionals.length > 0 ? positionals : allFeatures;
    const variantNames = values.variant ?? Object.keys(VARIANTS);
    assertKnownNames('feature', features, allFeatures);
    assertKnownNames('variant', variantNames, Object.keys(VARIANTS));

    const queue = Object.entries(VARIANTS)
        .filter(([variantName]) => variantNames.includes(variantName))
        .flatMap(([variantName, variant]) =>
            features.map((feature) => ({ feature, variantName, variant, sceneName: values.scene })),
        );
    await Promise.all(Array.from({ length: PROCESS_COUNT }, () => runCaptures(queue)));
}

runCommand().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
