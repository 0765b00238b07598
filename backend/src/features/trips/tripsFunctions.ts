import {
    completeSuitcaseContract,
    reviewSuitcaseContract,
    seasonNoteContract,
    tripTipsContract,
} from '@lapel/domain/contracts/trips';
import { completeSuitcase } from '@lapel/domain/trips/completeSuitcase';
import { reviewSuitcase } from '@lapel/domain/trips/reviewSuitcase';
import { getTripTips } from '@lapel/domain/trips/tripTips';

import { type Callables, createCallable } from '../../core/callable';
import type { CoreDependencies } from '../../core/dependencies';
import { getSeasonNote } from './seasonService';

export function createTripsFunctions(dependencies: CoreDependencies): Callables {
    return {
        completeSuitcase: createCallable(dependencies, completeSuitcaseContract, {
            handle: completeSuitcase,
        }),
        reviewSuitcase: createCallable(dependencies, reviewSuitcaseContract, {
            handle: reviewSuitcase,
        }),
        tripTips: createCallable(dependencies, tripTipsContract, { handle: getTripTips }),
        seasonNote: createCallable(dependencies, seasonNoteContract, {
            handle: getSeasonNote,
            runtime: { memory: '512MiB' },
        }),
    };
}
