import type { Plan } from '@lapel/domain/plans/plans';
import { getCurrentUsage, type Usage } from '@lapel/domain/plans/usage';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';

export function selectPlan(state: RootState): Plan {
    return state.subscription.plan;
}

/** The counters at `timestamp`, with the requests that the server has not counted yet. */
const selectUsageAt = createSelector(
    [
        (state: RootState) => state.subscription.usage,
        (state: RootState) => state.subscription.offlineRequestIds.length,
        (state: RootState) => state.device.timeZone,
        (_state: RootState, timestamp: number) => timestamp,
    ],
    (storedUsage, offlineRequestCount, timeZone, timestamp): Usage => {
        const usage = getCurrentUsage(storedUsage, timestamp, timeZone);
        return { ...usage, outfitRequests: usage.outfitRequests + offlineRequestCount };
    },
);

/** Resets by the server's time only, so that changing the phone's clock renews nothing. */
export function selectOfflineUsage(state: RootState): Usage {
    return selectUsageAt(state, state.subscription.serverTime);
}

/** Online, the phone's clock can be believed, because the server checks each call again. */
export function selectUsage(state: RootState, now: number): Usage {
    return state.device.isOnline
        ? selectUsageAt(state, Math.max(now, state.subscription.serverTime))
        : selectOfflineUsage(state);
}
