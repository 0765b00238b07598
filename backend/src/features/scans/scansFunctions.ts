import { scanLaundryContract } from '@lapel/domain/contracts/scans';

import { type Callables, createCallable } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';

/** A scan without a match is free, and each one reads the whole wardrobe. */
const DAILY_ATTEMPT_LIMIT = 200;
/** Matching occupies the instance's only JavaScript thread, so calls cannot share an instance. */
const SCAN_RUNTIME = { memory: '2GiB', concurrency: 1 } as const;

/** The service is imported on first use, so that other functions start without loading sharp. */
export function createScansFunctions(dependencies: CoreDependencies): Callables {
    return {
        scanLaundry: createCallable(dependencies, scanLaundryContract, {
            runtime: SCAN_RUNTIME,
            dailyAttemptLimit: DAILY_ATTEMPT_LIMIT,
            isCounted: ({ matches }) => matches.length > 0,
            async handle({ photoKey }, { uid }) {
                const { scanLaundry } = await import('./scansService');
                return { matches: await scanLaundry(dependencies.firestore, uid, photoKey) };
            },
        }),
    };
}
