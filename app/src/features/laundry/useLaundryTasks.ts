import { getLocalDate } from '@lapel/domain/core/dates';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useNow, useTimeZone } from '../../hooks/useNow';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { markNotificationsRead } from '../notifications/notificationsThunks';
import { selectGarmentsByTab, selectWashes, TIMER_REFRESH_MS } from './laundrySelectors';
import { useLaundryTexts } from './laundryTexts';
import {
    addAnnouncements,
    moveOverdueBasics,
    selectNewAnnouncements,
    selectResolvedAnnouncementIds,
    syncTimers,
} from './laundryThunks';

function useTimerSync(now: number): void {
    const dispatch = useAppDispatch();
    const texts = useLaundryTexts();
    // A string, so that an edit to an unrelated garment causes no native call.
    const timersKey = useAppSelector(selectWashes)
        .map((wash) => `${wash.load.id} ${texts.formatWashStatus(wash, wash.endsAt <= now)}`)
        .join();
    useEffect(() => void dispatch(syncTimers()), [dispatch, timersKey]);
    useForegroundEffect(useCallback(() => void dispatch(syncTimers()), [dispatch]));
}

function useCountdownPresses(): void {
    const { lockScreenTimer } = useServices();
    const navigation = useNavigation();
    useEffect(
        () =>
            lockScreenTimer.subscribeToPresses(() =>
                navigation.navigate('Tabs', { screen: 'Laundry' }, { pop: true }),
            ),
        [lockScreenTimer, navigation],
    );
}

function useAnnouncements(now: number): void {
    const dispatch = useAppDispatch();
    const isSessionKnown = useAppSelector((state) => state.session.status !== 'unknown');
    const newIds = useAppSelector((state) =>
        selectNewAnnouncements(state, now)
            .map(({ id }) => id)
            .join(),
    );
    useEffect(() => {
        if (isSessionKnown && newIds !== '') {
            // It rejects only if the user signs out meanwhile.
            void Promise.allSettled([dispatch(addAnnouncements())]);
        }
    }, [dispatch, isSessionKnown, newIds]);
}

function useResolvedAnnouncements(now: number): void {
    const dispatch = useAppDispatch();
    const resolvedIds = useAppSelector(
        (state) => selectResolvedAnnouncementIds(state, now),
        shallowEqual,
    );
    useEffect(() => dispatch(markNotificationsRead(resolvedIds)), [dispatch, resolvedIds]);
}

function useMidnightTransition(now: number): void {
    const dispatch = useAppDispatch();
    const today = getLocalDate(now, useTimeZone());
    const wornGarments = useAppSelector(selectGarmentsByTab).worn;
    useEffect(() => dispatch(moveOverdueBasics()), [dispatch, today, wornGarments]);
}

export function useLaundryTasks(): void {
    const now = useNow(TIMER_REFRESH_MS);
    useTimerSync(now);
    useCountdownPresses();
    useAnnouncements(now);
    useResolvedAnnouncements(now);
    useMidnightTransition(now);
}
