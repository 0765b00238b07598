import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';

import { API_KEY, PREVIEW_URL } from '../../dev/emulatorSettings';
import { getChromiumPath } from '../../dev/scripts/prerequisites';
import { createSignedInClient } from '../../dev/testing/emulator/emulatorClient';
import { type TestUser } from '../../dev/testing/emulator/emulatorUsers';
import { TEST_TIME_ZONE } from '../../dev/testing/testTimeZone';

const ACTION_TIMEOUT_MS = 30_000;
/** Metro bundles the preview on the first request. */
const NAVIGATION_TIMEOUT_MS = 180_000;

export interface PageOptions {
    width?: number;
    height?: number;
    isDark?: boolean;
    locale?: string;
    timeZone?: string;
    /** Grants the location permission. Without it the permission is denied. */
    geolocation?: { latitude: number; longitude: number };
    /** Runs before the app loads, for routes and `page.clock`. */
    prepare?: (page: Page) => Promise<unknown>;
}

let browserPromise: Promise<Browser> | undefined;
const pageErrors: Error[] = [];

function getBrowser(): Promise<Browser> {
    browserPromise ??= chromium.launch({
        executablePath: getChromiumPath(),
        args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    });
    return browserPromise;
}

async function openPreview(
    options: PageOptions,
    storageState?: BrowserContextOptions['storageState'],
): Promise<Page> {
    const { width = 390, height = 844, isDark = false, locale = 'en-GB', geolocation } = options;
    const browser = await getBrowser();
    const context = await browser.newContext({
        viewport: { width, height },
        deviceScaleFactor: 2,
        isMobile: true,
        hasTouch: true,
        colorScheme: isDark ? 'dark' : 'light',
        locale,
        timezoneId: options.timeZone ?? TEST_TIME_ZONE,
        geolocation,
        permissions: geolocation === undefined ? [] : ['geolocation'],
        storageState,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
    // Metro's sockets stay unconnected, so that an edit does not reload the page during a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error));
    await options.prepare?.(page);
    await page.goto(PREVIEW_URL);
    return page;
}

/** Opens the preview as a fresh install. Each page has its own storage, like a separate phone. */
export function openPage(options: PageOptions = {}): Promise<Page> {
    return openPreview(options);
}

/** Opens the preview with the session of `user` where `browserLocalPersistence` stores it. */
export async function openSignedInPage(user: TestUser, options: PageOptions = {}): Promise<Page> {
    const { auth } = await createSignedInClient(user);
    const appName = '[DEFAULT]';
    const session = {
        name: `firebase:authUser:${API_KEY}:${appName}`,
        value: JSON.stringify({ ...auth.currentUser?.toJSON(), appName }),
    };
    return openPreview(options, {
        cookies: [],
        origins: [{ origin: PREVIEW_URL, localStorage: [session] }],
    });
}

/** Closes every page, then throws if any had an uncaught error. */
export async function closePages(): Promise<void> {
    const browser = await browserPromise;
    await Promise.all(browser?.contexts().map((context) => context.close()) ?? []);
    const errors = pageErrors.splice(0);
    if (errors.length > 0) {
        const stacks = errors.map((error) => error.stack ?? error.message);
        throw new Error(`Uncaught errors in the page:\n${stacks.join('\n')}`);
    }
}

export async function closeBrowser(): Promise<void> {
    try {
        await closePages();
    } finally {
        await (await browserPromise)?.close();
        browserPromise = undefined;
    }
}
