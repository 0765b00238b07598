import { getPackingReminderTime } from '@lapel/domain/trips/packingReminder';
import { getTripPhase } from '@lapel/domain/trips/tripDates';

import { getFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { selectLanguage } from '../../i18n/useLanguage';
import type { RootState } from '../../store/rootReducer';
import type { AppThunk } from '../../store/types';
import { addNotification, type NotificationContent } from '../notifications/notificationsThunks';
import { selectDocuments } from '../sync/syncSelectors';

const ID_PREFIX = 'packing-';

interface PackingReminder {
    dueAt: number;
    content: NotificationContent;
}

/** One for each upcoming trip. The id includes the start date, so a moved trip gets a new one. */
export function selectPackingReminders(state: RootState, now: number): PackingReminder[] {
    const language = selectLanguage(state);
    const t = i18n.getFixedT(language, 'trips');
    const { formatDate } = getFormatters(language);
    return selectDocuments(state, 'trips')
        .filter((trip) => getTripPhase(trip, now) === 'upcoming')
        .flatMap((trip) => {
            const dueAt = getPackingReminderTime(trip, state.device.timeZone);
            const content: NotificationContent = {
                id: `${ID_PREFIX}${trip.id}-${trip.startDate}`,
                title: t('departure.title', { name: trip.destinationName }),
                body: t('departure.body', { date: formatDate(trip.startDate, 'full') }),
                target: { screen: 'trip', id: trip.id },
            };
            return dueAt === null ? [] : { dueAt, content };
        });
}

/** Adds the due reminders to the in-app list, schedules the later ones and cancels obsolete ones. */
export function syncPackingReminders(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { clock, push } }) => {
        const scheduledIds = await push.listScheduledIds();
        const now = clock.now();
        const reminders = selectPackingReminders(getState(), now);
        const obsoleteIds = scheduledIds.filter(
            (id) => id.startsWith(ID_PREFIX) && reminders.every(({ content }) => content.id !== id),
        );
        await Promise.all([
            ...obsoleteIds.map((id) => push.cancel(id)),
            ...reminders.map(({ dueAt, content }) => {
                const { id, title, body, target } = content;
                return dueAt > now
                    ? push.schedule(dueAt, title, body, { id, target })
                    : dispatch(addNotification(content));
            }),
        ]);
    };
}

/** Asks for the notification permission if a reminder is still to come. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { clock, push } }) => {
        const now = clock.now();
        const isNeeded = selectPackingReminders(getState(), now).some(({ dueAt }) => dueAt > now);
        if (isNeeded && (await push.register())) {
            await dispatch(syncPackingReminders());
        }
    };
}
