import type { Page } from 'playwright-core';

import { createDemoWardrobe } from '../../../../dev/demo/demoWardrobe';
import type { TestUserOptions } from '../../../../dev/testing/emulator/emulatorUsers';
import { LONDON } from '../../../../dev/testing/factories/weatherFactories';
import type { SceneContext } from '../../scene';

type Translate = SceneContext['t'];

/** A user in London with AI consent and the demo wardrobe, unless overridden. */
export function buildStylistUser(options: TestUserOptions = {}): TestUserOptions {
    const homeLocation = { lat: LONDON.lat, lon: LONDON.lon, name: LONDON.name };
    return {
        ...options,
        profile: { aiConsent: true, homeLocation, ...options.profile },
        documents: { garments: createDemoWardrobe(Date.now()), ...options.documents },
    };
}

export function pressExactButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).last().click();
}

export function toggleCheckbox(page: Page, name: string): Promise<void> {
    return page.getByRole('checkbox', { name }).last().click();
}

export function waitForText(page: Page, text: string): Promise<void> {
    return page.getByText(text).last().waitFor();
}

export function scrollToText(
    page: Page,
    text: string,
    block: 'center' | 'nearest' = 'center',
): Promise<void> {
    return page
        .getByText(text, { exact: true })
        .last()
        .evaluate((element, options) => element.scrollIntoView(options), { block });
}

export async function submitRequest(page: Page, t: Translate, text: string): Promise<void> {
    await page.getByRole('textbox', { name: t('home:prompt.label') }).fill(text);
    await pressExactButton(page, t('home:prompt.submit'));
}

export function waitForRating(page: Page): Promise<void> {
    return page.getByRole('progressbar', { name: /10:/ }).waitFor();
}

/** Waits for a toast to end, so that it covers nothing in the next screenshot. */
export function waitUntilToastHidden(page: Page, t: Translate): Promise<void> {
    return page.getByText(t('undo'), { exact: true }).waitFor({ state: 'hidden' });
}

/** Intercepts the next call of `name`. Resolves with a function that answers it with a timeout. */
export function interceptCall(page: Page, name: string): Promise<() => Promise<void>> {
    const timeoutResponse = {
        status: 504,
        headers: { 'access-control-allow-origin': '*' },
        json: { error: { status: 'DEADLINE_EXCEEDED' } },
    };
    return new Promise((resolve) => {
        void page.route(`**/${name}`, (route) => resolve(() => route.fulfill(timeoutResponse)), {
            times: 1,
        });
    });
}
