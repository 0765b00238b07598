import type { Routes } from '../../navigation/routes';

export type NotificationsParams = Record<never, never>;

export const notificationsRoutes: Routes<NotificationsParams> = {};
