import { PRODUCTS, verifyPurchaseContract } from '@lapel/domain/contracts/subscription';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { DAY_MS } from '@lapel/domain/core/dates';
import { accountSchema, type Account } from '@lapel/domain/plans/plans';
import type { Usage } from '@lapel/domain/plans/usage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { decodeFakeReceipt } from '../../../../dev/fakes/fakeReceipt';
import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { buildNotification } from '../../../../dev/testing/factories/notificationFactories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { unavailableBilling } from '../../platform/unavailableBilling';
import { selectNotifications, selectUnreadIds } from '../notifications/notificationsSelectors';
import { addNotification, MAX_NOTIFICATION_COUNT } from '../notifications/notificationsThunks';
import { selectPlan } from '../subscription/subscriptionSelectors';
import { countOfflineRequest } from '../subscription/subscriptionThunks';
import { selectProfile } from '../sync/syncSelectors';

async function pressButton(name: string | RegExp): Promise<void> {
    await userEvent.press(await screen.findByRole('button', { name }));
}

/** The server grants whatever the fake store's receipt says. */
function renderWithAccount(
    account: Partial<Account> = {},
    usage: Partial<Usage> = {},
): Promise<RenderedApp> {
    const services = createTestServices();
    services.accountReader.setAccount(account);
    services.accountReader.setUsage(usage);
    services.callableClient.setHandler(verifyPurchaseContract, ({ receipt }) => {
        const { productId, expiresAt } = decodeFakeReceipt(receipt)!;
        const fields = { plan: PRODUCTS[productId].plan, planExpiresAt: expiresAt };
        services.accountReader.setAccount(fields);
        return accountSchema.parse(fields);
    });
    return renderApp({ services, profiles: [buildProfile({ aiConsent: true })] });
}

describe('preferences', () => {
    it('switches the language at once', async () => {
        const { openScreen } = await renderApp();
        await openScreen('Preferences');

        await pressButton(/Language/);
        await userEvent.press(screen.getByRole('checkbox', { name: 'Italiano' }));

        expect(screen.getByRole('heading', { name: 'Preferenze' })).toBeOnTheScreen();
    });

    it('withdraws one consent and keeps the other', async () => {
        const profiles = [buildProfile({ aiConsent: true, photoConsent: true })];
        const { store, openScreen } = await renderApp({ profiles });
        await openScreen('Preferences');

        await act(async () =>
            fireEvent(screen.getByLabelText('Photo services'), 'valueChange', false),
        );

        expect(selectProfile(store.getState())).toMatchObject({
            aiConsent: true,
            photoConsent: false,
        });
    });

    it('shows what is left of each limit, and the reset time', async () => {
        const { openScreen } = await renderWithAccount({}, { outfitRequests: 1 });

        await openScreen('Preferences');

        expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
        expect(screen.getByText('Requests and scans reset at 00:00.')).toBeOnTheScreen();
    });

    it('shares the user’s records as JSON', async () => {
        const garment = buildGarment({ name: 'Écru "linen" shirt' });
        const { services, openScreen } = await renderApp({ garments: [garment] });
        await openScreen('Preferences');

        await pressButton(/Export my data/);

        const json = services.fileSharer.sharedFiles.get('lapel-2027-01-12.json')!;
        expect(JSON.parse(json)).toMatchObject({
            account: { email: 'owner@example.com', plan: 'free' },
            garments: [garment],
        });
    });
});

describe('consent explanation', () => {
    it('allows only the consent that was asked for, then returns', async () => {
        const { store, navigation, openScreen } = await renderApp();
        await openScreen('Consent', { consents: ['aiConsent'] });

        await pressButton('Allow');

        expect(navigation.getCurrentRoute()?.name).toBe('Home');
        expect(selectProfile(store.getState())).toMatchObject({
            aiConsent: true,
            photoConsent: false,
        });
    });
});

describe('paywall', () => {
    async function renderPaywall(): Promise<RenderedApp> {
        const app = await renderWithAccount();
        await app.openScreen('Paywall');
        return app;
    }

    it('buys the chosen plan for the chosen period', async () => {
        const { store } = await renderPaywall();

        await userEvent.press(screen.getByRole('tab', { name: 'Yearly' }));
        await userEvent.press(screen.getByRole('radio', { name: /Stylist/ }));
        await pressButton('Choose Stylist');

        expect(store.getState().subscription).toMatchObject({
            plan: 'stylist',
            planExpiresAt: TEST_NOW + 365 * DAY_MS,
        });
    });

    it('stays open without an error when the user cancels', async () => {
        const { store, services } = await renderPaywall();
        services.billing.setOutcome('cancel');

        await pressButton('Choose Premium');

        expect(screen.getByRole('button', { name: 'Choose Premium' })).toBeEnabled();
        expect(screen.queryByRole('alert')).toBeNull();
        expect(selectPlan(store.getState())).toBe('free');
    });

    it('says that the store refused the payment', async () => {
        const { services } = await renderPaywall();
        services.billing.setOutcome('refuse');

        await pressButton('Choose Premium');

        expect(screen.getByText('The store refused the payment.')).toBeOnTheScreen();
    });

    it('grants nothing until the server has the receipt, which Restore sends again', async () => {
        const { store, services } = await renderPaywall();
        await act(async () => services.connectivity.setIsOnline(false));
        await pressButton('Choose Premium');
        expect(screen.getByText(/If you were charged/)).toBeOnTheScreen();
        expect(selectPlan(store.getState())).toBe('free');

        await act(async () => services.connectivity.setIsOnline(true));
        await pressButton('Restore purchases');

        expect(selectPlan(store.getState())).toBe('premium');
    });

    it('says that the production store is unavailable, and offers no purchase', async () => {
        const services = createTestServices();
        Object.assign(services.billing, unavailableBilling);
        const { openScreen } = await renderApp({ services });

        await openScreen('Paywall');

        expect(screen.getByText(/The store is unavailable/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Choose/ })).toBeNull();
    });

    it('shows a Stylist at the limit the reset time instead of plans', async () => {
        const { openScreen } = await renderWithAccount({ plan: 'stylist' }, { outfitRequests: 50 });

        await openScreen('Paywall', { counter: 'outfitRequests' });

        expect(screen.getByText('Requests and scans reset at 00:00.')).toBeOnTheScreen();
        expect(screen.queryByRole('radio')).toBeNull();
    });

    it('says how many photo analyses are left', async () => {
        const counter = 'lifetimeGarmentPhotosAnalysed';
        const { openScreen } = await renderWithAccount({}, { [counter]: 49 });

        await openScreen('Paywall', { counter });

        expect(screen.getByText('1 left. You can still add pieces by hand.')).toBeOnTheScreen();
    });
});

describe('plan changes', () => {
    it('leaves 0 requests, not fewer, when the store ends a Stylist plan', async () => {
        const { services, openScreen } = await renderWithAccount(
            { plan: 'stylist' },
            { outfitRequests: 30 },
        );
        await openScreen('Preferences');

        await act(async () => services.billing.expire());

        expect(screen.getByText('0 of 3 left')).toBeOnTheScreen();
    });

    it('says once that a plan has expired', async () => {
        const app = await renderWithAccount({ plan: 'premium', planExpiresAt: TEST_NOW - 1 });

        await app.openScreen('Preferences');

        expect(selectNotifications(app.store.getState())).toMatchObject([
            { title: 'Your Premium plan has ended' },
        ]);
    });

    it('reports a request made offline on reconnect', async () => {
        const { store, services } = await renderWithAccount({}, { outfitRequests: 2 });
        services.callableClient.setHandler(recordOfflineRequestContract, () => ({}));
        await act(async () => services.connectivity.setIsOnline(false));
        await act(async () => store.dispatch(countOfflineRequest('request-1')));

        await act(async () => services.connectivity.setIsOnline(true));

        await waitFor(() => expect(store.getState().subscription.offlineRequestIds).toEqual([]));
        expect(services.callableClient.calls).toContainEqual(
            expect.objectContaining({ name: 'recordOfflineRequest', requestId: 'request-1' }),
        );
    });
});

describe('notifications', () => {
    it('marks a notification read and opens its screen', async () => {
        const { store, navigation } = await renderApp({ notifications: [buildNotification()] });

        await pressButton('Notifications, 1 unread');
        await pressButton(/Your wash is done/);

        expect(navigation.getCurrentRoute()?.name).toBe('Laundry');
        expect(selectUnreadIds(store.getState())).toEqual([]);
    });

    it('marks all as read', async () => {
        await renderApp({ notifications: [buildNotification(), buildNotification()] });

        await pressButton('Notifications, 2 unread');
        await pressButton('Mark all as read');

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
