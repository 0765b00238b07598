import * as Notifications from 'expo-notifications';

import { createLocalPush } from './localPush';

jest.mock('expo-notifications', () => {
    let lastResponse: unknown = null;
    return {
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: 'date' },
        setNotificationHandler: jest.fn(),
        setNotificationChannelAsync: jest.fn(),
        getPermissionsAsync: jest.fn(),
        requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
        // Stands for the user tapping the notification while the app is closed.
        scheduleNotificationAsync: jest.fn(async (request) => {
            lastResponse = { notification: { request } };
        }),
        addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse: () => (lastResponse = null),
    };
});

const LINK = { id: 'wash-1', target: { screen: 'laundry', id: null } } as const;

function setPermission(permission: { granted: boolean; canAskAgain: boolean }): void {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(
        permission as Notifications.NotificationPermissionsStatus,
    );
}

beforeEach(() => jest.clearAllMocks());

describe('local push', () => {
    it('asks for an undecided permission', async () => {
        setPermission({ granted: false, canAskAgain: true });

        expect(await createLocalPush().register()).toBe(true);
    });

    it('does not ask again after a final refusal', async () => {
        setPermission({ granted: false, canAskAgain: false });

        expect(await createLocalPush().register()).toBe(false);
        expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    it('schedules under the caller’s id, at the given time', async () => {
        await createLocalPush().schedule(5000, 'Title', 'Body', LINK);

        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
            expect.objectContaining({
                identifier: LINK.id,
                trigger: expect.objectContaining({ type: 'date', date: 5000 }),
            }),
        );
    });

    it('reports the tap that launched the app once', async () => {
        const push = createLocalPush();
        const listener = jest.fn();
        await push.schedule(5000, 'Title', 'Body', LINK);

        push.subscribeToTaps(listener)();
        push.subscribeToTaps(listener);

        expect(listener.mock.calls).toEqual([[LINK]]);
    });
});
