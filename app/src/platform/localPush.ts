import { notificationTargetSchema } from '@lapel/domain/notifications/notification';
import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n/i18n';
import type { Push } from '../services/Push';

const CHANNEL_ID = 'reminders';

export function createLocalPush(): Push {
    // Without a handler, a notification that is due while the app is open is not shown.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        async register() {
            // Android 13 shows the permission prompt only once a channel exists. iOS ignores this.
            await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
                name: i18n.t('notifications:channelName'),
                importance: Notifications.AndroidImportance.HIGH,
            });
            const permission = await Notifications.getPermissionsAsync();
            if (permission.granted || !permission.canAskAgain) {
                return permission.granted;
            }
            return (await Notifications.requestPermissionsAsync()).granted;
        },

        async schedule(at, title, body, { id, target }) {
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true, data: { target } },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: at,
                    channelId: CHANNEL_ID,
                },
            });
        },

        async listScheduledIds() {
            const requests = await Notifications.getAllScheduledNotificationsAsync();
            return requests.map(({ identifier }) => identifier);
        },

        async cancel(id) {
            await Notifications.cancelScheduledNotificationAsync(id);
            await Notifications.dismissNotificationAsync(id);
        },

        async cancelAll() {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
            Notifications.clearLastNotificationResponse();
        },

        subscribeToTaps(listener) {
            function reportTap(response: Notifications.NotificationResponse | null): void {
                if (response === null) {
                    return;
                }
                // The system keeps the last response, and the next subscriber would get it again.
                Notifications.clearLastNotificationResponse();
                const { identifier, content } = response.notification.request;
                const target = notificationTargetSchema.safeParse(content.data?.target).data;
                if (target !== undefined) {
                    listener({ id: identifier, target });
                }
            }

            const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
            reportTap(Notifications.getLastNotificationResponse());
            return () => subscription.remove();
        },
    };
}
