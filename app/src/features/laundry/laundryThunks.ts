import { DAY_MS, getLocalDate } from '@lapel/domain/core/dates';
import { createMidnightChanges } from '@lapel/domain/laundry/stateMachine';
import type { Wash } from '@lapel/domain/laundry/washes';

import { i18n } from '../../i18n/i18n';
import { selectLanguage } from '../../i18n/useLanguage';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { selectUnreadIds } from '../notifications/notificationsSelectors';
import {
    addNotification,
    markNotificationsRead,
    type NotificationContent,
} from '../notifications/notificationsThunks';
import { selectDocumentsById } from '../sync/syncSelectors';
import { commitChanges, syncNow } from '../sync/syncThunks';
import { selectGarments } from '../wardrobe/wardrobeSelectors';
import { selectLowStock, selectWashes } from './laundrySelectors';
import { selectLaundryTexts } from './laundryTexts';

const TARGET = { screen: 'laundry', id: null } as const;
const LOW_STOCK_ID_PREFIX = 'low-stock-';

/** A load that started longer ago than this has no notification left to cancel. */
const CANCELLATION_WINDOW_MS = 2 * DAY_MS;

function getWashNotificationId(loadId: string): string {
    return `wash-${loadId}`;
}

function createWashAnnouncement(state: RootState, { load, garments }: Wash): NotificationContent {
    const t = i18n.getFixedT(selectLanguage(state), 'laundry');
    const name = selectLaundryTexts(state).formatLoadName(garments);
    return {
        id: getWashNotificationId(load.id),
        title: t('timer.finishedTitle'),
        body: t('timer.finishedBody', { name, count: garments.length }),
        target: TARGET,
    };
}

/**
 * Makes the Lock Screen and the scheduled notifications match the stored loads. It keeps no state
 * of its own, so it also repairs them after a restart or a change on another phone.
 */
export function syncTimers(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { clock, lockScreenTimer, push } }) => {
        const state = getState();
        const now = clock.now();
        const texts = selectLaundryTexts(state);
        const washes = selectWashes(state);
        const runningWashes = washes.filter(({ endsAt }) => endsAt > now);
        const closedIds = Object.entries(selectDocumentsById(state, 'laundryLoads'))
            .filter(([, load]) => now - (load?.startedAt ?? 0) < CANCELLATION_WINDOW_MS)
            .map(([id]) => id)
            .filter((id) => washes.every(({ load }) => load.id !== id));
        const countdowns = runningWashes.map((wash) => ({
            id: wash.load.id,
            title: texts.formatLoadName(wash.garments),
            body: texts.formatWashStatus(wash, false),
            endedBody: texts.formatWashStatus(wash, true),
            startedAt: wash.load.startedAt,
            endsAt: wash.endsAt,
        }));
        dispatch(markNotificationsRead(closedIds.map(getWashNotificationId)));
        // The screen's own timer does not depend on these, and the next run repeats a failed one.
        await Promise.allSettled([
            lockScreenTimer.setCountdowns(countdowns),
            ...closedIds.map((id) => push.cancel(getWashNotificationId(id))),
            ...runningWashes.map((wash) => {
                const { id, title, body, target } = createWashAnnouncement(state, wash);
                return push.schedule(wash.endsAt, title, body, { id, target });
            }),
        ]);
    };
}

/** Asks for the notification permission, then shows what it allows. Resolves with the answer. */
export function requestTimerPermission(): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { services }) => {
        const isPermitted = await services.push.register();
        await dispatch(syncTimers());
        return isPermitted;
    };
}

/** Lists the ended washes and the shortages that the in-app list has not had yet. */
export function selectNewAnnouncements(state: RootState, now: number): NotificationContent[] {
    const today = getLocalDate(now, state.device.timeZone);
    const knownById = selectDocumentsById(state, 'notifications');
    return [
        ...selectWashes(state)
            .filter(({ endsAt }) => endsAt <= now)
            .map((wash) => createWashAnnouncement(state, wash)),
        ...selectLowStock(state, today).map((stock) => ({
            id: LOW_STOCK_ID_PREFIX + stock.shortageId,
            title: i18n.t('laundry:stock.notificationTitle', { lng: selectLanguage(state) }),
            body: selectLaundryTexts(state).formatLowStock(stock, today),
            target: TARGET,
        })),
    ].filter(({ id }) => knownById[id] === undefined);
}

/** Lists the unread low-stock notifications whose shortage is over. */
export function selectResolvedAnnouncementIds(state: RootState, now: number): string[] {
    const currentIds = selectLowStock(state, getLocalDate(now, state.device.timeZone)).map(
        ({ shortageId }) => LOW_STOCK_ID_PREFIX + shortageId,
    );
    return selectUnreadIds(state).filter(
        (id) => id.startsWith(LOW_STOCK_ID_PREFIX) && !currentIds.includes(id),
    );
}

export function addAnnouncements(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        // Another phone may have done the laundry. Offline, this phone's own state is announced.
        await Promise.allSettled([dispatch(syncNow())]);
        for (const announcement of selectNewAnnouncements(getState(), services.clock.now())) {
            dispatch(addNotification(announcement));
        }
    };
}

export function moveOverdueBasics(): AppThunk {
    return (dispatch, getState, { services }) => {
        const state = getState();
        const now = services.clock.now();
        dispatch(
            commitChanges(createMidnightChanges(selectGarments(state), now, state.device.timeZone)),
        );
    };
}
