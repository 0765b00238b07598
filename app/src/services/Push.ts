import type { NotificationTarget } from '@lapel/domain/notifications/notification';

/** Names a notification and the screen that a tap on it opens. */
export interface PushLink {
    /** Use the id of the matching in-app notification, so that a tap marks it read. */
    id: string;
    target: NotificationTarget;
}

/** Local notifications. */
export interface Push {
    /** Asks for the permission if the system still allows asking. Resolves with whether it is granted. */
    register(): Promise<boolean>;
    /** Replaces a scheduled notification that has the same `link.id`. */
    schedule(at: number, title: string, body: string, link: PushLink): Promise<void>;
    listScheduledIds(): Promise<string[]>;
    /** Removes the notification, whether scheduled or shown. Ignores an unknown `id`. */
    cancel(id: string): Promise<void>;
    cancelAll(): Promise<void>;
    /** Reports each tap once, the one that launched the app too. Returns an unsubscribe function. */
    subscribeToTaps(listener: (link: PushLink) => void): () => void;
}
