import { addDaysToDate, getLocalDate } from '@lapel/domain/core/dates';
import type { Page, Request } from 'playwright-core';

import { EMULATOR_PORTS } from '../dev/emulatorSettings';
import { createTestUser, readDocuments } from '../dev/testing/emulator/emulatorUsers';
import { buildSmallWardrobe } from '../dev/testing/factories/outfitFactories';
import { renderGarmentPhoto } from '../dev/testing/factories/photoFactories';
import { buildPlannedTrip } from '../dev/testing/factories/tripFactories';
import { TEST_TIME_ZONE } from '../dev/testing/testTimeZone';
import { waitUntil } from '../dev/testing/waitUntil';
import { openSignedInPage } from './support/browser';
import { openTab, pressButton, returnToForeground, waitForHeading } from './support/controls';
import { choosePhotos } from './support/photos';
import { waitForHome } from './support/signUp';

const HOME_LOCATION = { lat: 51.5, lon: -0.1, name: 'London' };
const JPEG_BASE64_PREFIX = '/9j/';
const IDLE_MS = 1500;

function recordPosts(page: Page, requests: Request[]): void {
    page.on('request', (request) => request.method() === 'POST' && requests.push(request));
}

function listRequestsTo(requests: Request[], port: number): Request[] {
    return requests.filter((request) => new URL(request.url()).port === String(port));
}

async function waitUntilIdle(page: Page, requests: Request[]): Promise<void> {
    for (let count = -1; count !== requests.length; await page.waitForTimeout(IDLE_MS)) {
        count = requests.length;
        await Promise.all(requests.map((request) => request.response()));
    }
}

it('sends no AI call and no photo from any feature while both consents are off', async () => {
    const startDate = addDaysToDate(getLocalDate(Date.now(), TEST_TIME_ZONE), 1);
    const user = await createTestUser({
        profile: { aiConsent: false, photoConsent: false, homeLocation: HOME_LOCATION },
        documents: {
            garments: Object.values(buildSmallWardrobe()),
            trips: [buildPlannedTrip(['Museums', 'Dinner out'], { startDate })],
        },
    });
    const photo = await renderGarmentPhoto();
    const requests: Request[] = [];
    const page = await openSignedInPage(user, {
        prepare: async (newPage) => recordPosts(newPage, requests),
    });

    await page.getByRole('textbox', { name: 'What are you dressing for?' }).fill('work');
    await pressButton(page, 'Suggest outfits');
    await page.getByRole('button', { name: 'Allow', exact: true }).waitFor();
    await pressButton(page, 'Back');

    await openTab(page, 'Wardrobe');
    await pressButton(page, 'Add to wardrobe');
    await choosePhotos(page, page.getByRole('button', { name: 'Choose from library' }), [photo]);
    await page.getByRole('textbox', { name: 'Name' }).fill('Red linen shirt');
    await pressButton(page, 'Save');
    await page.getByRole('button', { name: 'Red linen shirt' }).waitFor();

    await pressButton(page, 'Add to wardrobe');
    await pressButton(page, 'Import many at once');
    await choosePhotos(page, page.getByRole('button', { name: 'Choose from library' }), [photo]);
    await pressButton(page, 'Import 1 photo');
    await waitUntil(async () =>
        expect(await readDocuments(user.uid, 'garmentPhotos')).toHaveLength(2),
    );

    await page.reload();
    await openTab(page, 'Laundry');
    await pressButton(page, 'Scan');
    await page.getByRole('button', { name: 'Take a photo', disabled: true }).waitFor();
    await pressButton(page, 'Back');

    await openTab(page, 'Trips');
    await pressButton(page, 'Lisbon');
    await waitForHeading(page, 'Lisbon');
    await page.getByRole('tab', { name: 'Daily tips' }).click();
    await returnToForeground(page);
    await waitUntilIdle(page, requests);

    const calledNames = listRequestsTo(requests, EMULATOR_PORTS.functions).map((request) =>
        request.url().split('/').at(-1),
    );
    const sentText = requests.map((request) => request.postData()).join();
    expect(new Set(calledNames)).toEqual(new Set(['getWeather']));
    expect(sentText).toContain('Red linen shirt');
    expect(sentText).not.toContain('/media/');
    expect(sentText).not.toContain(JPEG_BASE64_PREFIX);
});

it('reads three documents and calls no function on a foreground without a change', async () => {
    const user = await createTestUser({
        profile: { aiConsent: true, photoConsent: true, homeLocation: HOME_LOCATION },
        documents: { garments: Object.values(buildSmallWardrobe()) },
    });
    const requests: Request[] = [];
    const page = await openSignedInPage(user, {
        prepare: async (newPage) => recordPosts(newPage, requests),
    });
    await waitForHome(page);
    await waitUntilIdle(page, requests);
    requests.length = 0;

    await returnToForeground(page);
    await waitUntilIdle(page, requests);

    // A query, a write or a call has no `documents`, and would appear as its URL.
    const readPaths = requests.flatMap(
        (request) => request.postDataJSON().documents ?? request.url(),
    );
    expect(readPaths.map((path) => path.split('/documents/').at(-1)).sort()).toEqual([
        `accounts/${user.uid}`,
        `accounts/${user.uid}/usage/counters`,
        `users/${user.uid}`,
    ]);
});
