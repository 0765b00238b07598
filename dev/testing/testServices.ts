import type { AuthUser } from '@lapel/app/src/services/AuthService';
import type { Services } from '@lapel/app/src/services/Services';

import { createFakeAuthService, type FakeAuthService } from '../fakes/fakeAuthService';
import { createFakeCallableClient, type FakeCallableClient } from '../fakes/fakeCallableClient';
import {
    createFakeClock,
    createFakeConnectivity,
    createMemoryStorage,
    type FakeClock,
    type FakeConnectivity,
} from '../fakes/fakeDevice';
import { createFakeSyncServer } from '../fakes/fakeSyncServer';

export const TEST_USER: AuthUser = { uid: 'owner', email: 'owner@example.com' };
export const TEST_TIME_ZONE = 'Europe/London';

/** Tuesday 12 January 2027, 09:00 in London. */
export const TEST_NOW = Date.UTC(2027, 0, 12, 9);

export interface TestServices extends Services {
    auth: FakeAuthService;
    callableClient: FakeCallableClient;
    clock: FakeClock;
    connectivity: FakeConnectivity;
}

export function createTestServices(user: AuthUser | null = TEST_USER): TestServices {
    return {
        auth: createFakeAuthService(user),
        callableClient: createFakeCallableClient(),
        syncServer: createFakeSyncServer(),
        clock: createFakeClock(TEST_NOW, TEST_TIME_ZONE),
        connectivity: createFakeConnectivity(),
        keyValueStorage: createMemoryStorage(),
    };
}
