import type { AuthUser } from '@lapel/app/src/services/AuthService';
import type { Services } from '@lapel/app/src/services/Services';

import { createFakeAccountReader, type FakeAccountReader } from '../fakes/fakeAccountReader';
import { createFakeAuthService, type FakeAuthService } from '../fakes/fakeAuthService';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createFakeCallableClient, type FakeCallableClient } from '../fakes/fakeCallableClient';
import {
    createFakeClock,
    createFakeConnectivity,
    createFakeUptimeClock,
    createMemoryStorage,
    type FakeClock,
    type FakeConnectivity,
    type FakeUptimeClock,
} from '../fakes/fakeDevice';
import { createFakeFileSharer, type FakeFileSharer } from '../fakes/fakeFileSharer';
import { createFakeLocation, type FakeLocation } from '../fakes/fakeLocation';
import { createFakeLockScreenTimer, type FakeLockScreenTimer } from '../fakes/fakeLockScreenTimer';
import { createFakePhotoServices, type FakePhotoServices } from '../fakes/fakePhotoServices';
import { createFakePush, type FakePush } from '../fakes/fakePush';
import { createFakeSyncServer } from '../fakes/fakeSyncServer';
import { TEST_TIME_ZONE } from './testTimeZone';

export const TEST_USER: AuthUser = { uid: 'owner', email: 'owner@example.com' };

/** Tuesday 12 January 2027, 09:00 in London. */
export const TEST_NOW = Date.UTC(2027, 0, 12, 9);

export interface TestServices extends Omit<Services, keyof FakePhotoServices>, FakePhotoServices {
    auth: FakeAuthService;
    callableClient: FakeCallableClient;
    clock: FakeClock;
    uptimeClock: FakeUptimeClock;
    connectivity: FakeConnectivity;
    accountReader: FakeAccountReader;
    billing: FakeBilling;
    fileSharer: FakeFileSharer;
    lockScreenTimer: FakeLockScreenTimer;
    push: FakePush;
    location: FakeLocation;
}

export function createTestServices(user: AuthUser | null = TEST_USER): TestServices {
    const clock = createFakeClock(TEST_NOW, TEST_TIME_ZONE);
    return {
        auth: createFakeAuthService(user),
        callableClient: createFakeCallableClient(),
        syncServer: createFakeSyncServer(),
        clock,
        uptimeClock: createFakeUptimeClock(),
        connectivity: createFakeConnectivity(),
        keyValueStorage: createMemoryStorage(),
        accountReader: createFakeAccountReader(TEST_NOW, TEST_TIME_ZONE),
        billing: createFakeBilling(clock),
        fileSharer: createFakeFileSharer(),
        lockScreenTimer: createFakeLockScreenTimer(),
        push: createFakePush(),
        ...createFakePhotoServices(),
        location: createFakeLocation(),
        legalUrls: {
            terms: 'https://example.com/terms',
            privacyPolicy: 'https://example.com/privacy',
        },
    };
}
