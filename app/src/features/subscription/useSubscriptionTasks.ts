import { ignoreAppError } from '@lapel/domain/core/errors';
import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanReachServer } from '../auth/sessionSelectors';
import { planExpired } from './subscriptionSlice';
import { redeemEntitlement, refreshAccount, reportOfflineRequests } from './subscriptionThunks';

/** A failed task leaves the cached values in force, and runs again on foreground and reconnect. */
export function useSubscriptionTasks(): void {
    const dispatch = useAppDispatch();
    const { billing } = useServices();
    const now = useNow();
    const isConnected = useAppSelector(
        (state) => selectCanReachServer(state) && state.syncStatus.failure === null,
    );
    const isPlanOverdue = useAppSelector(
        ({ subscription: { plan, planExpiresAt } }) =>
            plan !== 'free' && planExpiresAt !== null && planExpiresAt <= now,
    );

    useForegroundEffect(
        useCallback(() => {
            if (isConnected) {
                // The server's time decides which offline requests belong to today.
                dispatch(refreshAccount())
                    .then(() => dispatch(reportOfflineRequests()))
                    .catch(ignoreAppError);
            }
        }, [dispatch, isConnected]),
    );

    useEffect(() => {
        if (isPlanOverdue) {
            dispatch(planExpired());
            // The subscription may have been renewed since the last read.
            dispatch(refreshAccount()).catch(ignoreAppError);
        }
    }, [dispatch, isPlanOverdue]);

    useEffect(
        () =>
            billing.subscribe((entitlement) => {
                dispatch(redeemEntitlement(entitlement)).catch(ignoreAppError);
            }),
        [billing, dispatch],
    );
}
