import type { Routes } from '../../navigation/routes';
import { NotificationsScreen } from './screens/NotificationsScreen';

export type NotificationsParams = { Notifications: undefined };

export const notificationsRoutes: Routes<NotificationsParams> = {
    Notifications: NotificationsScreen,
};
