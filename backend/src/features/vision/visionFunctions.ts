import { analyseGarmentContract, removeBackgroundContract } from '@lapel/domain/contracts/vision';

import { type Callables, createCallable } from '../../core/callable';
import type { VisionDependencies } from './visionService';

/**
 * Inference occupies the instance's only JavaScript thread, so calls cannot share an instance. The
 * second CPU is for V8, which spends as long on optimising the WebAssembly as a first call takes.
 */
const VISION_RUNTIME = { memory: '2GiB', cpu: 2, concurrency: 1 } as const;

/** The service is imported on first use, so that other functions start without loading sharp. */
export function createVisionFunctions(dependencies: VisionDependencies): Callables {
    return {
        removeBackground: createCallable(dependencies, removeBackgroundContract, {
            runtime: VISION_RUNTIME,
            async handle({ photoKey }, context) {
                const { removeBackground } = await import('./visionService');
                return removeBackground(dependencies, photoKey, context);
            },
        }),
        analyseGarment: createCallable(dependencies, analyseGarmentContract, {
            runtime: VISION_RUNTIME,
            getCost: ({ photoKeys }) => photoKeys.length,
            async handle({ photoKeys }, context) {
                const { analyseGarment } = await import('./visionService');
                return analyseGarment(dependencies, photoKeys, context);
            },
        }),
    };
}
