import { ignoreAppError } from '@lapel/domain/core/errors';
import {
    type Counter,
    getRemainingCount,
    getResetTimestamp,
    type Usage,
} from '@lapel/domain/plans/usage';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow, useTimeZone } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlan, selectUsage } from './subscriptionSelectors';
import { refreshAccount } from './subscriptionThunks';

function useUsage(): Usage {
    const { uptimeClock } = useServices();
    const subscription = useAppSelector((state) => state.subscription);
    const device = useAppSelector((state) => state.device);
    return selectUsage({ subscription, device }, useNow(), uptimeClock.getUptime());
}

export function useRemainingCount(counter: Counter): number {
    return getRemainingCount(useAppSelector(selectPlan), useUsage(), counter);
}

/** The sentence that says when the daily counters reset. */
export function useResetMessage(): string {
    const { t } = useTranslation('subscription');
    const { formatTime } = useFormatters();
    const timeZone = useTimeZone();
    const resetAt = getResetTimestamp(useUsage(), timeZone);
    return resetAt > useNow()
        ? t('resetsAt', { time: formatTime(resetAt, timeZone) })
        : t('resetsOnline');
}

/** Reads the account as a screen opens. After a failure the cached values stay. */
export function useAccountRefresh(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        dispatch(refreshAccount()).catch(ignoreAppError);
    }, [dispatch]);
}
