import { act, screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '../../../../dev/testing/factories/notificationFactories';
import { buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { selectNotifications, selectUnreadIds } from './notificationsSelectors';
import { addNotification, MAX_NOTIFICATION_COUNT } from './notificationsThunks';

describe('notifications', () => {
    it('marks a notification read and opens its screen', async () => {
        const { store, navigation } = await renderApp({ notifications: [buildNotification()] });

        await pressLastControl('Notifications, 1 unread');
        await pressLastControl(/Your wash is done/);

        expect(navigation.getCurrentRoute()?.name).toBe('Laundry');
        expect(selectUnreadIds(store.getState())).toEqual([]);
    });

    it('marks all as read', async () => {
        await renderApp({ notifications: [buildNotification(), buildNotification()] });

        await pressLastControl('Notifications, 2 unread');
        await pressLastControl('Mark all as read');

        expect(screen.queryByText('New')).toBeNull();
    });

    it.each([
        [{ screen: 'laundry', id: null }, 'Laundry'],
        [{ screen: 'plan', id: null }, 'Paywall'],
        [{ screen: 'trip', id: 'trip' }, 'Trip'],
        [{ screen: 'trip', id: 'deleted-trip' }, 'Trips'],
    ] as const)('opens %j from a cold start at %s', async (target, routeName) => {
        const services = createTestServices();
        services.push.tap({ id: 'reminder', target });

        const { navigation } = await renderApp({ services, trips: [buildTrip({ id: 'trip' })] });

        await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(routeName));
    });

    it('keeps only the newest entries', async () => {
        const notifications = Array.from({ length: MAX_NOTIFICATION_COUNT }, (_, index) =>
            buildNotification({ id: `old-${index}`, createdAt: index }),
        );
        const { store } = await renderApp({ notifications });

        await act(async () => store.dispatch(addNotification(buildNotification({ id: 'new' }))));

        const ids = selectNotifications(store.getState()).map(({ id }) => id);
        expect([ids.length, ids[0], ids.at(-1)]).toEqual([MAX_NOTIFICATION_COUNT, 'new', 'old-1']);
    });

    it('does not bring back an entry that was dropped', async () => {
        const notification = buildNotification({ deletedAt: 2 });
        const { store } = await renderApp({ notifications: [notification] });

        await act(async () => store.dispatch(addNotification(notification)));

        expect(selectNotifications(store.getState())).toEqual([]);
    });
});
