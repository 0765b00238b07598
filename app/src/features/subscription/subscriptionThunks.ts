import { verifyPurchaseContract } from '@lapel/domain/contracts/subscription';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { type Account, getActivePlan, type Plan } from '@lapel/domain/plans/plans';
import { assertCostAllowed, type Counter, getRemainingCount } from '@lapel/domain/plans/usage';

import { i18n } from '../../i18n/i18n';
import type { Entitlement } from '../../services/Billing';
import { callFunction } from '../../store/callFunction';
import { usageReceived } from '../../store/sendCall';
import type { AppThunk } from '../../store/types';
import { addNotification } from '../notifications/notificationsThunks';
import {
    selectOfflineRequestIds,
    selectPlan,
    selectTrustedTime,
    selectUsage,
    selectUsageAt,
} from './subscriptionSelectors';
import {
    accountReceived,
    offlineRequestReported,
    offlineRequestsChanged,
    serverTimeReceived,
} from './subscriptionSlice';

/** Throws `limitReached` without a round trip. Skip it on a retry, which may already be counted. */
export function assertAllowance(counter: Counter, cost = 1): AppThunk {
    return (_dispatch, getState, { services: { clock, uptimeClock } }) => {
        const usage = selectUsage(getState(), clock.now(), uptimeClock.getUptime());
        assertCostAllowed(counter, cost, getRemainingCount(selectPlan(getState()), usage, counter));
    };
}

/** Counts a request that the phone answered, once for each `requestId`, or throws `limitReached`. */
export function countOfflineRequest(requestId: string): AppThunk {
    return (dispatch, getState, { services }) => {
        const state = getState();
        const trustedTime = selectTrustedTime(state, services.uptimeClock.getUptime());
        const requestIds = selectOfflineRequestIds(state, trustedTime);
        if (requestIds.includes(requestId)) {
            return;
        }
        const usage = selectUsageAt(state, trustedTime);
        const remainingCount = getRemainingCount(selectPlan(state), usage, 'outfitRequests');
        assertCostAllowed('outfitRequests', 1, remainingCount);
        const { date, timeZone } = usage;
        dispatch(
            offlineRequestsChanged({
                requestIds: [...requestIds, requestId],
                day: { date, timeZone },
            }),
        );
    };
}

/** Drops the requests of an earlier day, which the server would count against today. */
export function reportOfflineRequests(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const state = getState();
        const trustedTime = selectTrustedTime(state, services.uptimeClock.getUptime());
        const currentIds = selectOfflineRequestIds(state, trustedTime);
        for (const requestId of state.subscription.offlineRequestIds) {
            if (currentIds.includes(requestId)) {
                await dispatch(callFunction(recordOfflineRequestContract, {}, requestId));
            }
            dispatch(offlineRequestReported(requestId));
        }
    };
}

function notifyOfExpiry(account: Account, serverTime: number): AppThunk {
    return (dispatch) => {
        if (getActivePlan(account, serverTime) !== account.plan) {
            const plan = i18n.t(`subscription:plans.${account.plan}`);
            dispatch(
                addNotification({
                    id: `plan-expired-${account.planExpiresAt}`,
                    title: i18n.t('subscription:expired.title', { plan }),
                    body: i18n.t('subscription:expired.body'),
                    target: { screen: 'plan', id: null },
                }),
            );
        }
    };
}

/** Reads the plan and the counters: two documents. */
export function refreshAccount(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const { session, device, subscription: before } = getState();
        if (session.owner === null || session.status !== 'signedIn' || !device.isOnline) {
            return;
        }
        const { account, usage, serverTime } = await services.accountReader.read(session.owner.uid);
        dispatch(serverTimeReceived({ serverTime, uptime: services.uptimeClock.getUptime() }));
        // A call that was answered during the read has brought newer values.
        const after = getState().subscription;
        if (usage !== null && after.usage === before.usage) {
            dispatch(usageReceived(usage));
        }
        if (after.planExpiresAt === before.planExpiresAt) {
            dispatch(accountReceived({ account, now: services.clock.now() }));
            dispatch(notifyOfExpiry(account, serverTime));
        }
    };
}

/** Has the server verify the store's receipt, and resolves with the plan that it granted. */
export function redeemEntitlement({ receipt }: Entitlement): AppThunk<Promise<Plan>> {
    return async (dispatch, getState, { services }) => {
        const account = await dispatch(callFunction(verifyPurchaseContract, { receipt }));
        dispatch(accountReceived({ account, now: services.clock.now() }));
        return selectPlan(getState());
    };
}
