import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { DAY_MS, HOUR_MS } from '@lapel/domain/core/dates';
import { getCurrentUsage } from '@lapel/domain/plans/usage';

import { TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { TEST_TIME_ZONE } from '../../../../dev/testing/testTimeZone';
import { deviceChanged } from '../../store/deviceSlice';
import { usageReceived } from '../../store/sendCall';
import { selectPlan, selectUsageAt } from './subscriptionSelectors';
import {
    assertAllowance,
    countOfflineRequest,
    refreshAccount,
    reportOfflineRequests,
} from './subscriptionThunks';

const LIMIT_ERROR = expect.objectContaining({ reason: 'limitReached' });

async function createStoreWithRequests(outfitRequests: number) {
    const { store, services } = await createTestStore();
    services.accountReader.setUsage({ outfitRequests });
    await store.dispatch(refreshAccount());
    return { store, services };
}

describe('online allowance', () => {
    it('refuses the fourth request of a Free day', async () => {
        const { store } = await createStoreWithRequests(3);

        expect(() => store.dispatch(assertAllowance('outfitRequests'))).toThrow(LIMIT_ERROR);
    });

    it('renews after local midnight', async () => {
        const { store, services } = await createStoreWithRequests(3);

        services.clock.setNow(TEST_NOW + DAY_MS);

        expect(() => store.dispatch(assertAllowance('outfitRequests'))).not.toThrow();
    });

    it('stays used up in a zone where it is already tomorrow', async () => {
        const { store, services } = await createStoreWithRequests(3);
        services.clock.setNow(Date.UTC(2027, 0, 12, 12));

        store.dispatch(deviceChanged({ timeZone: 'Pacific/Auckland' }));

        expect(() => store.dispatch(assertAllowance('outfitRequests'))).toThrow(LIMIT_ERROR);
    });

    it('keeps the counters of a call that is answered during a read', async () => {
        const { store } = await createStoreWithRequests(1);

        const refresh = store.dispatch(refreshAccount());
        const usage = getCurrentUsage(null, TEST_NOW, TEST_TIME_ZONE);
        store.dispatch(usageReceived({ ...usage, outfitRequests: 2 }));
        await refresh;

        expect(selectUsageAt(store.getState(), TEST_NOW).outfitRequests).toBe(2);
    });
});

describe('offline allowance', () => {
    it('answers one of two requests when one is left', async () => {
        const { store } = await createStoreWithRequests(2);

        store.dispatch(countOfflineRequest('first'));

        expect(() => store.dispatch(countOfflineRequest('second'))).toThrow(LIMIT_ERROR);
    });

    it('counts a repeated request id once', async () => {
        const { store } = await createStoreWithRequests(2);

        store.dispatch(countOfflineRequest('first'));
        store.dispatch(countOfflineRequest('first'));

        expect(selectUsageAt(store.getState(), TEST_NOW).outfitRequests).toBe(3);
    });

    it('is not renewed by the phone’s clock, even one advanced while online', async () => {
        const { store, services } = await createStoreWithRequests(3);

        services.clock.setNow(TEST_NOW + DAY_MS);
        await store.dispatch(refreshAccount());

        expect(() => store.dispatch(countOfflineRequest('first'))).toThrow(LIMIT_ERROR);
    });

    it('is renewed once the server has passed midnight', async () => {
        const { store, services } = await createStoreWithRequests(3);

        services.accountReader.setServerTime(TEST_NOW + DAY_MS);
        await store.dispatch(refreshAccount());

        expect(() => store.dispatch(countOfflineRequest('first'))).not.toThrow();
    });

    it('keeps a request whose report fails', async () => {
        const { store } = await createStoreWithRequests(0);
        store.dispatch(countOfflineRequest('first'));

        await expect(store.dispatch(reportOfflineRequests())).rejects.toThrow();

        expect(store.getState().subscription.offlineRequestIds).toEqual(['first']);
    });
});

describe('midnight without a network', () => {
    /** From `TEST_NOW`, at which the uptime is 0. */
    const MIDNIGHT_UPTIME = 15 * HOUR_MS;

    async function createOfflineStore(outfitRequests: number) {
        const { store, services } = await createStoreWithRequests(outfitRequests);
        services.connectivity.setIsOnline(false);
        const countRequests = (...requestIds: string[]): void =>
            requestIds.forEach((requestId) => store.dispatch(countOfflineRequest(requestId)));
        return { store, services, countRequests };
    }

    it('renews the allowance at midnight and not before', async () => {
        const { store, services } = await createOfflineStore(3);

        services.uptimeClock.setUptime(MIDNIGHT_UPTIME - 1);
        expect(() => store.dispatch(assertAllowance('outfitRequests'))).toThrow(LIMIT_ERROR);

        services.uptimeClock.setUptime(MIDNIGHT_UPTIME);
        expect(() => store.dispatch(assertAllowance('outfitRequests'))).not.toThrow();
    });

    it('allows the plan’s limit, and no more, on each further day', async () => {
        const { services, countRequests } = await createOfflineStore(0);

        for (const dayIndex of [0, 1, 2]) {
            services.uptimeClock.setUptime(dayIndex * DAY_MS);
            countRequests(`${dayIndex}-a`, `${dayIndex}-b`, `${dayIndex}-c`);

            expect(() => countRequests(`${dayIndex}-d`)).toThrow(LIMIT_ERROR);
        }
    });

    it('renews the allowance after a restart of the app', async () => {
        const { store, services } = await createOfflineStore(3);
        await store.persistState();
        store.dispose();
        services.uptimeClock.setUptime(MIDNIGHT_UPTIME);

        const { store: restartedStore } = await createTestStore({ services });

        expect(() => restartedStore.dispatch(countOfflineRequest('first'))).not.toThrow();
    });

    it('is not brought forward by another zone', async () => {
        const { store, services, countRequests } = await createOfflineStore(0);
        countRequests('a', 'b', 'c');
        services.uptimeClock.setUptime(MIDNIGHT_UPTIME - HOUR_MS);

        store.dispatch(deviceChanged({ timeZone: 'Pacific/Auckland' }));

        expect(() => countRequests('d')).toThrow(LIMIT_ERROR);
    });

    it('is not brought forward by a reboot', async () => {
        const { store, services } = await createStoreWithRequests(3);
        services.uptimeClock.setUptime(30 * DAY_MS);
        services.accountReader.setServerTime(TEST_NOW + HOUR_MS);
        await store.dispatch(refreshAccount());

        services.uptimeClock.setUptime(0);

        expect(() => store.dispatch(countOfflineRequest('first'))).toThrow(LIMIT_ERROR);
    });

    it('does not charge yesterday’s requests to today on reconnect', async () => {
        const { store, services, countRequests } = await createOfflineStore(0);
        services.callableClient.setHandler(recordOfflineRequestContract, () => ({}));
        countRequests('yesterday');
        services.uptimeClock.setUptime(MIDNIGHT_UPTIME);
        services.connectivity.setIsOnline(true);

        await store.dispatch(reportOfflineRequests());

        expect(services.callableClient.calls).toEqual([]);
        expect(store.getState().subscription.offlineRequestIds).toEqual([]);
    });
});

describe('plan expiry', () => {
    it('is not undone by setting the phone’s clock back', async () => {
        const { store, services } = await createTestStore();
        services.accountReader.setAccount({ plan: 'stylist', planExpiresAt: TEST_NOW - 1 });
        services.clock.setNow(TEST_NOW - DAY_MS);

        await store.dispatch(refreshAccount());

        expect(selectPlan(store.getState())).toBe('free');
    });
});
