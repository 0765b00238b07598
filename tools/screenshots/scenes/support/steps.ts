import type { Page } from 'playwright-core';

import { createDemoWardrobe } from '../../../../dev/demo/demoWardrobe';
import { adminAuth } from '../../../../dev/testing/emulator/emulatorAdmin';
import {
    seedDocuments,
    type SyncedDocuments,
    type TestUserOptions,
} from '../../../../dev/testing/emulator/emulatorUsers';
import { LONDON } from '../../../../dev/testing/factories/weatherFactories';
import { pressExactButton, returnToForeground } from '../../../../e2e/support/controls';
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

export function waitForText(page: Page, text: string): Promise<void> {
    return page.getByText(text).last().waitFor();
}

export function scrollToText(
    page: Page,
    text: string,
    block: ScrollLogicalPosition = 'center',
): Promise<void> {
    return page
        .getByText(text, { exact: true })
        .last()
        .evaluate((element, options) => element.scrollIntoView(options), { block });
}

export async function scrollDown(page: Page): Promise<void> {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 6000);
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

/** Gives the page a camera that shows `photo`. */
export function installCamera(page: Page, photo: Buffer): Promise<unknown> {
    return page.addInitScript(`navigator.mediaDevices.getUserMedia = async () => {
        const image = new Image();
        image.src = 'data:image/jpeg;base64,${photo.toString('base64')}';
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
            width: image.width,
            height: image.height,
        });
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
        return canvas.captureStream();
    }`);
}

/** Writes `documents` to the account of `email` as another phone would, and makes `page` pull them. */
export async function syncFromOtherPhone(
    page: Page,
    email: string,
    documents: SyncedDocuments,
): Promise<void> {
    const { uid } = await adminAuth.getUserByEmail(email);
    await seedDocuments(uid, documents);
    await returnToForeground(page);
}
