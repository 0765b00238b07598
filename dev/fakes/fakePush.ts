import type { Push, PushLink } from '@lapel/app/src/services/Push';

export interface ScheduledPush extends PushLink {
    at: number;
    title: string;
    body: string;
}

export interface FakePush extends Push {
    /** The method names, in call order. */
    calls: string[];
    listScheduled(): ScheduledPush[];
    setIsPermitted(isPermitted: boolean): void;
    /** Without a subscriber, the tap waits for one, as on a cold start. */
    tap(link: PushLink): void;
}

export function createFakePush(): FakePush {
    const calls: string[] = [];
    const scheduledById = new Map<string, ScheduledPush>();
    const listeners = new Set<(link: PushLink) => void>();
    const waitingTaps: PushLink[] = [];
    let isPermitted = true;
    return {
        calls,
        listScheduled: () => [...scheduledById.values()],
        setIsPermitted(newIsPermitted) {
            isPermitted = newIsPermitted;
        },
        tap(link) {
            if (listeners.size === 0) {
                waitingTaps.push(link);
            }
            listeners.forEach((listener) => listener(link));
        },
        async register() {
            calls.push('register');
            return isPermitted;
        },
        async schedule(at, title, body, link) {
            calls.push('schedule');
            scheduledById.set(link.id, { ...link, at, title, body });
        },
        listScheduledIds: async () => [...scheduledById.keys()],
        async cancel(id) {
            calls.push('cancel');
            scheduledById.delete(id);
        },
        async cancelAll() {
            calls.push('cancelAll');
            scheduledById.clear();
        },
        subscribeToTaps(listener) {
            listeners.add(listener);
            waitingTaps.splice(0).forEach((link) => listener(link));
            return () => listeners.delete(listener);
        },
    };
}
