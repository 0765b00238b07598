import { z } from 'zod';

import { documentSchema, idSchema } from '../core/primitives';

/** The screen that a notification is about. `id` names the trip where `screen` is `trip`. */
export const notificationTargetSchema = z.strictObject({
    screen: z.enum(['home', 'wardrobe', 'laundry', 'trip', 'plan']),
    id: idSchema.nullable(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationSchema = documentSchema.extend({
    title: z.string().max(200),
    body: z.string().max(600),
    read: z.boolean(),
    target: notificationTargetSchema,
});
export type InAppNotification = z.infer<typeof notificationSchema>;
