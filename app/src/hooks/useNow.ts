import { getLocalDate, MINUTE_MS } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { useForegroundEffect } from './useForegroundEffect';

/** The current timestamp, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): number {
    const { clock } = useServices();
    const [now, setNow] = useState(clock.now);
    const refreshNow = useCallback(() => setNow(clock.now()), [clock]);
    useForegroundEffect(refreshNow);
    useEffect(() => {
        const timer = setInterval(refreshNow, intervalMs);
        return () => clearInterval(timer);
    }, [refreshNow, intervalMs]);
    return now;
}

export function useTimeZone(): string {
    return useAppSelector((state) => state.device.timeZone);
}

export function useToday(): IsoDate {
    return getLocalDate(useNow(), useTimeZone());
}
