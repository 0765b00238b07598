import notifee, {
    AndroidCategory,
    AndroidImportance,
    AndroidVisibility,
    AuthorizationStatus,
    type Event,
    EventType,
} from 'react-native-notify-kit';

import { i18n } from '../i18n/i18n';
import type { Countdown, LockScreenTimer } from '../services/LockScreenTimer';
import { LIGHT_COLOURS } from '../styles/colours';
import { systemClock } from './systemClock';

const CHANNEL_ID = 'countdowns';
const ID_PREFIX = 'countdown-';

/** The drawable that the expo-notifications config plugin generates. */
const SMALL_ICON = 'notification_icon';

function showCountdown({ id, title, body, endsAt }: Countdown): Promise<string> {
    return notifee.displayNotification({
        id: ID_PREFIX + id,
        title,
        body,
        android: {
            channelId: CHANNEL_ID,
            category: AndroidCategory.PROGRESS,
            visibility: AndroidVisibility.PUBLIC,
            smallIcon: SMALL_ICON,
            color: LIGHT_COLOURS.primary,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            showChronometer: true,
            chronometerDirection: 'down',
            timestamp: endsAt,
            // The system removes it at zero. Otherwise it would count into negative numbers.
            timeoutAfter: Math.max(1, endsAt - systemClock.now()),
        },
    });
}

async function cancelOtherCountdowns(countdowns: readonly Countdown[]): Promise<void> {
    const keptIds = new Set(countdowns.map(({ id }) => ID_PREFIX + id));
    for (const { id } of await notifee.getDisplayedNotifications()) {
        if (id?.startsWith(ID_PREFIX) && !keptIds.has(id)) {
            await notifee.cancelDisplayedNotification(id);
        }
    }
}

async function replaceCountdowns(countdowns: readonly Countdown[]): Promise<void> {
    await cancelOtherCountdowns(countdowns);
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (countdowns.length === 0 || authorizationStatus !== AuthorizationStatus.AUTHORIZED) {
        return;
    }
    // Lock screens hide channels of low importance by default. This one has no sound.
    await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('laundry:timer.channelName'),
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        badge: false,
    });
    await Promise.all(countdowns.map(showCountdown));
}

export function createLockScreenTimer(): LockScreenTimer {
    let lastUpdate = Promise.resolve();
    const listeners = new Set<() => void>();
    async function handleEvent({ type }: Event): Promise<void> {
        if (type === EventType.PRESS) {
            listeners.forEach((listener) => listener());
        }
    }
    notifee.onBackgroundEvent(handleEvent);
    return {
        // Calls run in order, or a slow one could show a countdown that a later one has removed.
        setCountdowns(countdowns) {
            const runUpdate = (): Promise<void> => replaceCountdowns(countdowns);
            lastUpdate = lastUpdate.then(runUpdate, runUpdate);
            return lastUpdate;
        },
        subscribeToPresses(listener) {
            listeners.add(listener);
            const unsubscribe = notifee.onForegroundEvent(handleEvent);
            void notifee.getInitialNotification().then((initial) => initial && listener());
            return () => {
                listeners.delete(listener);
                unsubscribe();
            };
        },
    };
}
