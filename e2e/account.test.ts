import { readFile } from 'node:fs/promises';

import { createPhoto } from '@lapel/domain/wardrobe/photoEdits';
import { strFromU8, unzipSync } from 'fflate';
import type { Page } from 'playwright-core';

import { adminAuth } from '../dev/testing/emulator/emulatorAdmin';
import { readLatestCode } from '../dev/testing/emulator/emulatorMail';
import {
    createTestUser,
    readDocuments,
    readUsage,
    seedAccount,
    seedMedia,
} from '../dev/testing/emulator/emulatorUsers';
import { buildGarment } from '../dev/testing/factories/coreFactories';
import { waitUntil } from '../dev/testing/waitUntil';
import { openPage, openSignedInPage } from './support/browser';
import { pressButton, waitForHeading } from './support/controls';
import { createAccount, signIn, waitForHome } from './support/signUp';

const LIMIT_HEADING = 'You’ve used today’s outfit requests';

async function requestOutfit(page: Page): Promise<void> {
    await page.getByRole('textbox', { name: 'What are you dressing for?' }).fill('work');
    await pressButton(page, 'Suggest outfits');
}

/** Returns to Home once the phone has read the counters. */
async function waitForAllowance(page: Page, meterText: string): Promise<void> {
    await pressButton(page, 'Preferences');
    await page.getByText(meterText).waitFor();
    await pressButton(page, 'Back');
}

function createUserWithRequests(outfitRequests: number) {
    const types = ['shirt', 'trousers', 'loafers'] as const;
    return createTestUser({
        profile: { aiConsent: true },
        documents: { garments: types.map((type) => buildGarment({ type })) },
        usage: { outfitRequests },
    });
}

it('signs up, resumes onboarding after a restart, and skips it on a second phone', async () => {
    const page = await openPage();
    const user = await createAccount(page);
    await page.getByRole('checkbox', { name: 'Minimal' }).click();
    await pressButton(page, 'Continue');
    await page.getByRole('checkbox', { name: 'Orange' }).click();
    await waitUntil(async () =>
        expect(await readDocuments(user.uid, 'profiles')).toMatchObject([
            { avoidColours: ['orange'] },
        ]),
    );

    await page.reload();
    await waitForHeading(page, 'Any colours to avoid?');
    await pressButton(page, 'Continue');
    await page.getByRole('radio', { name: 'Formal' }).click();
    await pressButton(page, 'Continue');
    await page.getByRole('switch', { name: 'AI analysis' }).click();
    await pressButton(page, 'Continue');
    await page.getByRole('button', { name: 'Like', exact: true }).click();
    await pressButton(page, 'Skip');
    await waitForHome(page);

    await waitUntil(async () =>
        expect(await readDocuments(user.uid, 'profiles')).toMatchObject([
            {
                styleTags: ['minimal'],
                dressiness: 5,
                aiConsent: true,
                photoConsent: false,
                onboardedAt: expect.any(Number),
            },
        ]),
    );
    expect(await readDocuments(user.uid, 'feedback')).toMatchObject([{ kind: 'swipeLike' }]);
    await signIn(await openPage(), user);
});

it('signs in with the e-mailed code and sets a password, which an older session needs', async () => {
    const user = await createTestUser({ isEmailVerified: false });
    const olderPage = await openSignedInPage(user);
    await waitForHome(olderPage);

    const page = await openPage();
    await pressButton(page, 'I already have an account');
    await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${user.email.toUpperCase()} `);
    await pressButton(page, 'E-mail me a code instead');
    await pressButton(page, 'Send code');
    await waitForHeading(page, 'Check your e-mail');
    const code = await readLatestCode(user.email);
    await page.getByRole('textbox', { name: 'Code' }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await page.getByLabel('New password', { exact: true }).fill('a new password');
    await pressButton(page, 'Save password');
    await page.getByText('Your new password is saved.').waitFor();
    await waitForHome(page);

    await olderPage.reload();
    await waitForHeading(olderPage, 'Sign in again');
    await olderPage.getByLabel('Password', { exact: true }).fill('a new password');
    await pressButton(olderPage, 'Sign in');
    await waitForHome(olderPage);
});

it('resumes and syncs after signing in again with a token revoked in mid-session', async () => {
    const user = await createTestUser();
    const page = await openSignedInPage(user);
    await pressButton(page, 'Preferences');
    // `auth_time` has whole seconds, so the next sign-in must fall after this one.
    const sessionsValidAfter = Math.ceil(Date.now() / 1000) * 1000;
    await seedAccount(user.uid, { sessionsValidAfter });

    await page.getByRole('tab', { name: '°F' }).click();
    await waitForHeading(page, 'Sign in again');
    await page.getByLabel('Password', { exact: true }).fill(user.password);
    await waitUntil(async () => expect(Date.now()).toBeGreaterThan(sessionsValidAfter));
    await pressButton(page, 'Sign in');

    await waitUntil(async () =>
        expect(await readDocuments(user.uid, 'profiles')).toMatchObject([
            { temperatureUnit: 'fahrenheit' },
        ]),
    );
});

it('opens the paywall at the fourth Free request, and answers it after an upgrade', async () => {
    const user = await createUserWithRequests(3);
    const page = await openSignedInPage(user);
    await waitForAllowance(page, '0 of 3 left');

    await requestOutfit(page);
    await waitForHeading(page, LIMIT_HEADING);
    expect((await readUsage(user.uid)).outfitRequests).toBe(3);

    await pressButton(page, 'Choose Premium');
    await page.getByText('You’re on Premium now.').waitFor();
    await requestOutfit(page);
    await page.getByText('16 left today').waitFor();
});

it('answers one of two requests in flight mode, and counts it on reconnect', async () => {
    const user = await createUserWithRequests(2);
    const page = await openSignedInPage(user);
    await waitForAllowance(page, '1 of 3 left');
    await page.context().setOffline(true);

    await requestOutfit(page);
    await page.getByText('Styled offline').waitFor();
    await pressButton(page, 'Back');
    await requestOutfit(page);
    await waitForHeading(page, LIMIT_HEADING);
    await page.context().setOffline(false);

    await waitUntil(async () => expect((await readUsage(user.uid)).outfitRequests).toBe(3));
});

it('exports, then deletes the account, and a phone with pending writes signs out', async () => {
    const garment = buildGarment();
    const photo = { ...createPhoto('photo', garment.id, 1), remoteKey: 'photo' };
    const user = await createTestUser({
        documents: { garments: [garment], garmentPhotos: [photo] },
    });
    await seedMedia(user.uid, photo.id, { contentType: 'image/jpeg', base64: btoa('image bytes') });
    const otherPage = await openSignedInPage(user);
    await pressButton(otherPage, 'Preferences');
    await otherPage.context().setOffline(true);
    await otherPage.getByRole('tab', { name: '°F' }).click();

    const page = await openSignedInPage(user);
    await pressButton(page, 'Preferences');
    await pressButton(page, 'Delete account');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(page, 'Export my data'),
    ]);
    await pressButton(page, 'Close');
    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Delete for good');
    await page.getByRole('button', { name: 'Get started' }).waitFor();
    await otherPage.context().setOffline(false);
    await otherPage.getByRole('button', { name: 'Get started' }).waitFor();

    const files = unzipSync(await readFile(await download.path()));
    expect(JSON.parse(strFromU8(files['data.json']!)).garments).toMatchObject([garment]);
    expect(strFromU8(files[`photos/${photo.id}.jpeg`]!)).toBe('image bytes');
    expect(await readDocuments(user.uid, 'garments')).toEqual([]);
    expect(await readDocuments(user.uid, 'profiles')).toEqual([]);
    await expect(adminAuth.getUser(user.uid)).rejects.toThrow();
});
