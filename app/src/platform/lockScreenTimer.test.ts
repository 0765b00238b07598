import { runInNewContext } from 'node:vm';

import { DeviceEventEmitter, Linking, Platform, TurboModuleRegistry } from 'react-native';

import type { Countdown } from '../services/LockScreenTimer';
import { createLockScreenTimer } from './lockScreenTimer';
import { systemClock } from './systemClock';

/** Only the native modules are replaced, so each library's own JavaScript and validation run. */
const mockActivityFactory = { start: jest.fn(), getInstances: jest.fn() };
const mockActivityFactoryClass = jest.fn((_name: string, _layout: string) => mockActivityFactory);

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'lapel' } }));
jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const widgets = {
        get LiveActivityFactory() {
            return mockActivityFactoryClass;
        },
    };
    return {
        ...expo,
        requireNativeModule: (name: string) =>
            name === 'ExpoWidgets' ? widgets : expo.requireNativeModule(name),
    };
});

const NOW = Date.UTC(2027, 0, 12, 9);
const DURATION_MS = 45 * 60_000;
const DARKS: Countdown = {
    id: 'darks',
    title: 'Darks',
    body: '6 pieces · ready at 09:45',
    endedBody: '6 pieces · ready to take out',
    startedAt: NOW,
    endsAt: NOW + DURATION_MS,
};

function describeLiveActivity(): void {
    const buildActivity = () => ({ update: jest.fn(), end: jest.fn() });

    /** Evaluates the stored layout as the widget extension does: with no scope but its globals. */
    async function renderStoredLayout(isStale: boolean): Promise<string> {
        await createLockScreenTimer().setCountdowns([DARKS]);
        const createElement = (type: string, props: object) => ({ type, props });
        const componentNames = Object.keys(jest.requireActual('@expo/ui/swift-ui'));
        const renderLayout = runInNewContext(`(${mockActivityFactoryClass.mock.lastCall![1]})`, {
            ...Object.fromEntries(componentNames.map((name) => [name, name])),
            ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
            _jsx: createElement,
            _jsxs: createElement,
        });
        const props = JSON.parse(mockActivityFactory.start.mock.lastCall[0]);
        return JSON.stringify(renderLayout(props, { isStale }).banner);
    }

    beforeEach(() => {
        mockActivityFactory.start.mockReset();
        mockActivityFactory.getInstances.mockReturnValue([]);
    });

    it('starts an activity that turns stale when the wash ends', async () => {
        await createLockScreenTimer().setCountdowns([DARKS]);

        expect(mockActivityFactory.start.mock.calls).toEqual([
            [expect.stringContaining('"title":"Darks"'), 'lapel://countdown', DARKS.endsAt],
        ]);
    });

    it('reuses the activity of an earlier launch', async () => {
        const activity = buildActivity();
        mockActivityFactory.getInstances.mockReturnValue([activity]);

        await createLockScreenTimer().setCountdowns([DARKS]);

        expect(activity.update).toHaveBeenCalledWith(expect.any(String), DARKS.endsAt);
        expect(mockActivityFactory.start).not.toHaveBeenCalled();
    });

    it('ends an activity that has no wash any more', async () => {
        const activity = buildActivity();
        mockActivityFactory.getInstances.mockReturnValue([activity]);

        await createLockScreenTimer().setCountdowns([]);

        expect(activity.end.mock.lastCall[0]).toBe('immediate');
    });

    it('resolves when Live Activities are turned off', async () => {
        mockActivityFactory.start.mockImplementation(() => {
            throw new Error('Live Activities are not supported');
        });

        await expect(createLockScreenTimer().setCountdowns([DARKS])).resolves.toBeUndefined();
    });

    it('stores a self-contained layout that counts down to the end', async () => {
        expect(await renderStoredLayout(false)).toContain(
            '"upper":"2027-01-12T09:45:00.000Z"},"countsDown":true',
        );
    });

    it('says that the wash is ready once the activity is stale', async () => {
        expect(await renderStoredLayout(true)).toContain(DARKS.endedBody);
    });

    it('reports the tap that launched the app', async () => {
        jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('lapel://countdown');
        const listener = jest.fn();

        createLockScreenTimer().subscribeToPresses(listener);
        await Promise.resolve();

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('does not report the launching tap again to a later subscriber', async () => {
        jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('lapel://countdown');
        const timer = createLockScreenTimer();
        timer.subscribeToPresses(jest.fn());
        const laterListener = jest.fn();

        timer.subscribeToPresses(laterListener);
        await Promise.resolve();

        expect(laterListener).not.toHaveBeenCalled();
    });
}

function describeOngoingNotification(): void {
    const displayedIds = new Set<string>();
    const nativeModule = {
        getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        createChannel: jest.fn(async () => undefined),
        getInitialNotification: async () => null,
        getNotificationSettings: jest.fn(),
        getDisplayedNotifications: async () => [...displayedIds].map((id) => ({ id })),
        displayNotification: jest.fn(async ({ id }) => void displayedIds.add(id)),
        cancelAllNotificationsWithIds: async (ids: string[]) =>
            ids.forEach((id) => displayedIds.delete(id)),
    };

    beforeEach(() => {
        displayedIds.clear();
        nativeModule.getNotificationSettings.mockResolvedValue({
            authorizationStatus: 1,
            android: {},
        });
        jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
        jest.spyOn(systemClock, 'now').mockReturnValue(NOW);
    });

    it('shows an ongoing countdown that the system removes at zero', async () => {
        await createLockScreenTimer().setCountdowns([DARKS]);

        expect(nativeModule.displayNotification.mock.lastCall![0]).toMatchObject({
            title: 'Darks',
            android: {
                ongoing: true,
                showChronometer: true,
                chronometerDirection: 'down',
                timestamp: DARKS.endsAt,
                timeoutAfter: DURATION_MS,
            },
        });
    });

    it('uses a channel without sound or vibration', async () => {
        await createLockScreenTimer().setCountdowns([DARKS]);

        const [channel] = nativeModule.createChannel.mock.lastCall as unknown[];
        expect(channel).toMatchObject({ name: 'Laundry timer', vibration: false });
        expect(channel).not.toHaveProperty('sound');
    });

    it('removes the countdown of an earlier launch and no other notification', async () => {
        displayedIds.add('countdown-lights').add('reminder');

        await createLockScreenTimer().setCountdowns([DARKS]);

        expect([...displayedIds]).toEqual(['reminder', 'countdown-darks']);
    });

    it('ends with the last request when two overlap', async () => {
        const timer = createLockScreenTimer();

        await Promise.all([timer.setCountdowns([DARKS]), timer.setCountdowns([])]);

        expect([...displayedIds]).toEqual([]);
    });

    it('resolves and shows nothing when notifications are denied', async () => {
        nativeModule.getNotificationSettings.mockResolvedValue({
            authorizationStatus: 0,
            android: {},
        });

        await createLockScreenTimer().setCountdowns([DARKS]);

        expect([...displayedIds]).toEqual([]);
    });

    it('reports a tap', () => {
        const listener = jest.fn();
        const unsubscribe = createLockScreenTimer().subscribeToPresses(listener);

        DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail: {} });
        unsubscribe();

        expect(listener).toHaveBeenCalledTimes(1);
    });
}

describe(
    `the ${Platform.OS} Lock Screen timer`,
    Platform.OS === 'ios' ? describeLiveActivity : describeOngoingNotification,
);
