import { scanLaundryContract } from '@lapel/domain/contracts/scans';

import { createCallable, type Callables } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';
import { VISION_RUNTIME } from '../vision/visionFunctions';

/** A scan without a match is free, and each one reads the whole wardrobe. */
const DAILY_ATTEMPT_LIMIT = 200;

/** The service is imported on first use, so that other functions start without loading sharp. */
export function createScansFunctions(dependencies: CoreDependencies): Callables {
    return {
        scanLaundry: createCallable(dependencies, scanLaundryContract, {
            runtime: VISION_RUNTIME,
            dailyAttemptLimit: DAILY_ATTEMPT_LIMIT,
            isCounted: ({ matches }) => matches.length > 0,
            async handle({ photoKey }, { uid }) {
                const { scanLaundry } = await import('./scansService');
                return { matches: await scanLaundry(dependencies.firestore, uid, photoKey) };
            },
        }),
    };
}
