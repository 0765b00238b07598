import { PRODUCTS, verifyPurchaseContract } from '@lapel/domain/contracts/subscription';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { DAY_MS } from '@lapel/domain/core/dates';
import { type Account, accountSchema } from '@lapel/domain/plans/plans';
import type { Usage } from '@lapel/domain/plans/usage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { decodeFakeReceipt } from '../../../../dev/fakes/fakeReceipt';
import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { unavailableBilling } from '../../platform/unavailableBilling';
import { selectNotifications } from '../notifications/notificationsSelectors';
import { selectPlan } from './subscriptionSelectors';
import { countOfflineRequest } from './subscriptionThunks';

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

describe('usage meters', () => {
    it('shows what is left of each limit, and the reset time', async () => {
        const { openScreen } = await renderWithAccount({}, { outfitRequests: 1 });

        await openScreen('Preferences');

        expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
        expect(screen.getByText('Requests and scans reset at 00:00.')).toBeOnTheScreen();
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
        await pressLastControl('Choose Stylist');

        expect(store.getState().subscription).toMatchObject({
            plan: 'stylist',
            planExpiresAt: TEST_NOW + 365 * DAY_MS,
        });
    });

    it('stays open without an error when the user cancels', async () => {
        const { store, services } = await renderPaywall();
        services.billing.setOutcome('cancel');

        await pressLastControl('Choose Premium');

        expect(screen.getByRole('button', { name: 'Choose Premium' })).toBeEnabled();
        expect(screen.queryByRole('alert')).toBeNull();
        expect(selectPlan(store.getState())).toBe('free');
    });

    it('says that the store refused the payment', async () => {
        const { services } = await renderPaywall();
        services.billing.setOutcome('refuse');

        await pressLastControl('Choose Premium');

        expect(screen.getByText('The store refused the payment.')).toBeOnTheScreen();
    });

    it('grants nothing until the server has the receipt, which Restore sends again', async () => {
        const { store, services } = await renderPaywall();
        await act(async () => services.connectivity.setIsOnline(false));
        await pressLastControl('Choose Premium');
        expect(screen.getByText(/If you were charged/)).toBeOnTheScreen();
        expect(selectPlan(store.getState())).toBe('free');

        await act(async () => services.connectivity.setIsOnline(true));
        await pressLastControl('Restore purchases');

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
