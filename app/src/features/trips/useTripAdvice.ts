import { getLocalDate } from '@lapel/domain/core/dates';
import { getPackingItemId, listSectionGarments } from '@lapel/domain/trips/packingList';
import { getReminderKey, type TripTip, type Warning } from '@lapel/domain/trips/results';
import type { Trip } from '@lapel/domain/trips/trip';
import { getTripPhase } from '@lapel/domain/trips/tripDates';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useProfile } from '../sync/syncHooks';
import { selectForecast } from '../weather/weatherSelectors';
import { refreshAdvice } from './adviceThunks';
import { selectAdviceSourceHash, selectPackingSections } from './tripsSelectors';

/** Several quick edits cost one request. */
const REFRESH_DELAY_MS = 250;

export interface AdviceResult {
    /** `idle`: there is nothing to advise on, or no consent. */
    status: 'idle' | 'loading' | 'ready' | 'failed';
    /** From today on. While `status` is `loading` or `failed`, those of the previous answer. */
    tips: TripTip[];
    /** Without those that the user has answered with a reminder on the list. */
    warnings: Warning[];
    error: unknown;
    retry(): void;
}

/** Keeps a trip's daily tips and review in step with its list, plans and forecast. */
export function useTripAdvice(trip: Trip): AdviceResult {
    const dispatch = useAppDispatch();
    const now = useNow();
    const isFocused = useIsFocused();
    const { aiConsent } = useProfile();
    const advice = useAppSelector((state) => state.trips.advice[trip.id]);
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const sourceHash = useAppSelector((state) => selectAdviceSourceHash(state, trip, now));
    const fetchedAt = useAppSelector((state) => selectForecast(state, trip, now)?.fetchedAt);
    const [failure, setFailure] = useState<{ sourceHash: number; error: unknown } | null>(null);

    const isActive =
        aiConsent && getTripPhase(trip, now) !== 'past' && listSectionGarments(sections).length > 0;
    // Advice from a forecast that has since expired is still better than the typical climate.
    const isCurrent =
        advice?.sourceHash === sourceHash &&
        (fetchedAt === undefined || fetchedAt === advice.forecastFetchedAt);
    const hasFailed = failure?.sourceHash === sourceHash;

    useEffect(() => {
        if (!isActive || !isFocused || isCurrent || hasFailed) {
            return;
        }
        const timer = setTimeout(() => {
            dispatch(refreshAdvice(trip)).catch((error) => setFailure({ sourceHash, error }));
        }, REFRESH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [dispatch, trip, sourceHash, fetchedAt, isActive, isFocused, isCurrent, hasFailed]);

    const today = getLocalDate(now, trip.timeZone);
    const shownAdvice = isActive ? advice : undefined;
    const tips = useMemo(
        () => shownAdvice?.tips.filter(({ date }) => date >= today && date <= trip.endDate) ?? [],
        [shownAdvice, today, trip.endDate],
    );
    const rowIds = new Set(sections.flatMap(({ rows }) => rows.map(({ id }) => id)));
    const warnings = (shownAdvice?.warnings ?? []).filter(
        (warning) => !rowIds.has(getPackingItemId(trip.id, getReminderKey(warning))),
    );
    const staleStatus = hasFailed ? 'failed' : 'loading';
    return {
        status: isActive ? (isCurrent ? 'ready' : staleStatus) : 'idle',
        tips,
        warnings,
        error: failure?.error,
        retry: () => setFailure(null),
    };
}
