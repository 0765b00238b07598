import type { Plan } from '@lapel/domain/plans/plans';
import { getCurrentUsage, getResetTimestamp, type Usage } from '@lapel/domain/plans/usage';

import type { RootState } from '../../store/rootReducer';

type UsageState = Pick<RootState, 'subscription' | 'device'>;

export function selectPlan(state: RootState): Plan {
    return state.subscription.plan;
}

/** A time that the server has certainly reached. It does not depend on the phone's wall clock. */
export function selectTrustedTime({ subscription }: UsageState, uptime: number): number {
    const { serverTime, serverTimeUptime } = subscription;
    if (serverTimeUptime === null) {
        return serverTime;
    }
    const hasRebooted = uptime < serverTimeUptime;
    return serverTime + (hasRebooted ? uptime : uptime - serverTimeUptime);
}

/** The unreported requests that still count at `timestamp`. Those of an earlier day do not. */
export function selectOfflineRequestIds(
    { subscription, device }: UsageState,
    timestamp: number,
): string[] {
    const { offlineRequestIds, offlineRequestDay: day } = subscription;
    const isDayOver = day !== null && timestamp >= getResetTimestamp(day, device.timeZone);
    return isDayOver ? [] : offlineRequestIds;
}

/** The counters at `timestamp`, with the requests that the server has not counted yet. */
export function selectUsageAt(state: UsageState, timestamp: number): Usage {
    const usage = getCurrentUsage(state.subscription.usage, timestamp, state.device.timeZone);
    const offlineRequestCount = selectOfflineRequestIds(state, timestamp).length;
    return { ...usage, outfitRequests: usage.outfitRequests + offlineRequestCount };
}

/** Online, the wall clock can be believed, because the server checks each call again. */
export function selectUsage(state: UsageState, now: number, uptime: number): Usage {
    const trustedTime = selectTrustedTime(state, uptime);
    return selectUsageAt(state, state.device.isOnline ? Math.max(now, trustedTime) : trustedTime);
}
