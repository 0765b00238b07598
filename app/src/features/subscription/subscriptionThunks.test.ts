import { DAY_MS } from '@lapel/domain/core/dates';
import { getCurrentUsage } from '@lapel/domain/plans/usage';

import { TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { TEST_TIME_ZONE } from '../../../../dev/testing/testTimeZone';
import { deviceChanged } from '../../store/deviceSlice';
import { usageReceived } from '../../store/sendCall';
import { selectPlan, selectUsage } from './subscriptionSelectors';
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

        expect(selectUsage(store.getState(), TEST_NOW).outfitRequests).toBe(2);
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

        expect(selectUsage(store.getState(), TEST_NOW).outfitRequests).toBe(3);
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

describe('plan expiry', () => {
    it('is not undone by setting the phone’s clock back', async () => {
        const { store, services } = await createTestStore();
        services.accountReader.setAccount({ plan: 'stylist', planExpiresAt: TEST_NOW - 1 });
        services.clock.setNow(TEST_NOW - DAY_MS);

        await store.dispatch(refreshAccount());

        expect(selectPlan(store.getState())).toBe('free');
    });
});
