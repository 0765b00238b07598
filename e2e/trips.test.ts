import { addDaysToDate, getLocalDate } from '@lapel/domain/core/dates';
import type { Page } from 'playwright-core';

import { createDemoWardrobe } from '../dev/demo/demoWardrobe';
import { createTestUser, readDocuments } from '../dev/testing/emulator/emulatorUsers';
import { TEST_TIME_ZONE } from '../dev/testing/testTimeZone';
import { waitUntil } from '../dev/testing/waitUntil';
import { openSignedInPage } from './support/browser';
import { openTab, pressButton, waitForHeading } from './support/controls';
import { chooseTripDate } from './support/trips';

/** Lisbon shares the tests' time zone, so "today" is the same on the phone and at the destination. */
async function planLisbonTrip(page: Page, startOffset: number, endOffset: number): Promise<void> {
    const today = getLocalDate(Date.now(), TEST_TIME_ZONE);
    await openTab(page, 'Trips');
    await pressButton(page, 'Plan a trip');
    await page.getByRole('textbox').last().fill('lisboa');
    await page
        .getByRole('button', { name: /Portugal/ })
        .first()
        .click();
    await pressButton(page, 'Dates: Choose dates');
    await chooseTripDate(page, addDaysToDate(today, startOffset));
    await chooseTripDate(page, addDaysToDate(today, endOffset));
    await pressButton(page, 'Done');
    await page.getByPlaceholder('e.g. Sightseeing').fill('Museums, then dinner out');
    await pressButton(page, 'Save');
    await waitForHeading(page, 'Lisbon');
}

async function countForecastDays(page: Page): Promise<number> {
    const days = page.getByRole('img', { name: /high −?\d+°, low −?\d+°/ });
    await days.first().waitFor();
    return days.count();
}

describe('trips', () => {
    it('forecasts, completes and reviews a 4-day trip that starts tomorrow', async () => {
        const garments = createDemoWardrobe(Date.now()).filter(({ type }) => type !== 'underwear');
        const user = await createTestUser({
            profile: { aiConsent: true },
            documents: { garments },
        });
        const page = await openSignedInPage(user);
        await planLisbonTrip(page, 1, 4);
        expect(await countForecastDays(page)).toBe(4);

        const completion = page.waitForResponse(
            (response) =>
                response.url().endsWith('/completeSuitcase') &&
                response.request().method() === 'POST',
        );
        await pressButton(page, 'Complete my suitcase');
        expect((await completion).status()).toBe(200);
        await page
            .getByText(/^Added for you · /)
            .first()
            .waitFor();
        await waitUntil(async () => {
            const items = await readDocuments(user.uid, 'packingItems');
            expect(new Set(items.map(({ addedBy }) => addedBy))).toEqual(new Set(['app']));
        });

        await pressButton(page, 'Review suitcase');
        await page.getByText('1 thing to look at').waitFor();
        await page.getByText('Underwear: 0 on the list, 4 needed.').last().waitFor();

        await page.context().setOffline(true);
        await pressButton(page, 'Done');
        await page.getByRole('tab', { name: 'Daily tips' }).click();
        await page.getByRole('button', { name: 'Swap' }).last().waitFor();
    });

    it('has no forecast beyond 9 days on a trip that ends in 20 days', async () => {
        const page = await openSignedInPage(await createTestUser({ profile: { aiConsent: true } }));
        await planLisbonTrip(page, 7, 20);

        expect(await countForecastDays(page)).toBe(3);
        expect(await page.getByRole('img', { name: /Forecast not yet available/ }).count()).toBe(
            11,
        );
        await page.getByText(/^Forecast not yet available from/).waitFor();
        await page.getByText(/^Typical for the time of year/).waitFor();
    });
});
