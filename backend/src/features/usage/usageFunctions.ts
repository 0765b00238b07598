import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';

import { type Callables, createCallable } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';

export function createUsageFunctions(dependencies: CoreDependencies): Callables {
    return {
        // The phone has already done the work, so the wrapper's count is the whole effect.
        recordOfflineRequest: createCallable(dependencies, recordOfflineRequestContract, {
            handle: () => ({}),
            isAcceptedAtLimit: true,
        }),
    };
}
