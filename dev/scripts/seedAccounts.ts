import { ignoreAuthError } from '@lapel/backend/src/infrastructure/authErrors';

import { createDemoHistory } from '../demo/demoHistory';
import { createDemoTrip } from '../demo/demoTrip';
import { adminAuth } from '../testing/emulator/emulatorAdmin';
import { createTestUser, type TestUserOptions } from '../testing/emulator/emulatorUsers';
import { TEST_TIME_ZONE } from '../testing/testTimeZone';
import { TEST_LOGINS } from '../testLogins';

/** Creates the test logins that do not exist, so that a developer's changes to them stay. */
export async function seedAccounts(): Promise<void> {
    const now = Date.now();
    const profile = { createdAt: now, onboardedAt: now };
    const accounts: (TestUserOptions & { email: string })[] = [
        { ...TEST_LOGINS.empty, profile },
        {
            ...TEST_LOGINS.demo,
            profile: {
                ...profile,
                styleTags: ['classic', 'minimal'],
                aiConsent: true,
                photoConsent: true,
                homeLocation: { name: 'London', lat: 51.51, lon: -0.13 },
            },
            documents: { ...createDemoHistory(now, TEST_TIME_ZONE), ...createDemoTrip(now) },
            plan: 'stylist',
        },
    ];
    for (const account of accounts) {
        const user = await adminAuth
            .getUserByEmail(account.email)
            .catch(ignoreAuthError('auth/user-not-found'));
        if (user === null) {
            await createTestUser(account);
        }
    }
}
