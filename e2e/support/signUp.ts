import type { Page } from 'playwright-core';

import { adminAuth } from '../../dev/testing/emulator/emulatorAdmin';
import { createTestEmail, type TestUser } from '../../dev/testing/emulator/emulatorUsers';
import { TEST_PASSWORD } from '../../dev/testLogins';

const ONBOARDING_QUESTIONS = [
    'What’s your style?',
    'Any colours to avoid?',
    'How dressed up?',
    'You decide what’s shared',
];

/** From the welcome screen to the first onboarding step. */
export async function createAccount(page: Page): Promise<TestUser> {
    const email = createTestEmail();
    await page.getByRole('button', { name: 'Get started' }).click();
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByRole('heading', { name: ONBOARDING_QUESTIONS[0] }).waitFor();
    const { uid } = await adminAuth.getUserByEmail(email);
    return { uid, email, password: TEST_PASSWORD };
}

export function waitForHome(page: Page): Promise<void> {
    return page.getByRole('button', { name: 'Preferences' }).waitFor();
}

/** From the welcome screen to Home, with the default answers: both consents stay off. */
export async function signUp(page: Page): Promise<TestUser> {
    const user = await createAccount(page);
    for (const question of ONBOARDING_QUESTIONS) {
        await page.getByRole('heading', { name: question }).waitFor();
        await page.getByRole('button', { name: 'Continue' }).click();
    }
    await page.getByRole('button', { name: 'Skip' }).click();
    await waitForHome(page);
    return user;
}

/** From the welcome screen to Home, for a user who has finished onboarding. */
export async function signIn(page: Page, { email, password }: TestUser): Promise<void> {
    await page.getByRole('button', { name: 'I already have an account' }).click();
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await waitForHome(page);
}
