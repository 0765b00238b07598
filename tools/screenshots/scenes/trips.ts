import { addDaysToDate, getLocalDate } from '@lapel/domain/core/dates';
import type { PackingItem, Trip } from '@lapel/domain/trips/trip';
import type { Page } from 'playwright-core';

import { createDemoTrip } from '../../../dev/demo/demoTrip';
import { createDemoWardrobe } from '../../../dev/demo/demoWardrobe';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { createTestEmail, type SyncedDocuments } from '../../../dev/testing/emulator/emulatorUsers';
import { buildPackingItem, buildPlannedTrip } from '../../../dev/testing/factories/tripFactories';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import { openTab, pressExactButton } from '../../../e2e/support/controls';
import { chooseTripDate } from '../../../e2e/support/trips';
import type { Scene } from '../scene';
import { syncFromOtherPhone } from './support/steps';

const SUITCASE_IDS = [
    'demo-breton-top',
    'demo-black-t-shirt',
    'demo-black-merino-turtleneck',
    'demo-burgundy-cable-knit',
    'demo-straight-jeans',
    'demo-camel-wool-coat',
    'demo-brown-chelsea-boots',
    'demo-navy-socks-3',
    'demo-navy-socks-4',
];

function getDate(dayOffset: number): string {
    return addDaysToDate(getLocalDate(Date.now(), TEST_TIME_ZONE), dayOffset);
}

function buildPackedItems(trip: Trip): PackingItem[] {
    return SUITCASE_IDS.map((id) => buildPackingItem(trip.id, id, { packed: true }));
}

/** Holds each request to `url`. The returned function times them out, and any later one too. */
async function holdRequests(page: Page, url: RegExp): Promise<() => void> {
    const release = createDeferred();
    await page.route(url, async (route) => {
        await release.promise;
        await route.fulfill({ status: 504, json: { error: { status: 'DEADLINE_EXCEEDED' } } });
    });
    return release.resolve;
}

function createDemoDocuments(): SyncedDocuments {
    return { garments: createDemoWardrobe(Date.now()), ...createDemoTrip(Date.now()) };
}

export const scenes: Scene[] = [
    {
        name: 'new-trip',
        async run({ openApp, capture, t, language }) {
            const page = await openApp({});
            const chooseDay = (dayOffset: number): Promise<void> =>
                chooseTripDate(page, getDate(dayOffset), language);
            await openTab(page, t('tabs.Trips'));
            await page.getByText(t('trips:list.emptyTitle')).waitFor();
            await capture(page, 'list-empty');

            await pressExactButton(page, t('trips:list.planTrip'));
            await pressExactButton(page, t('save'));
            await page.getByText(t('trips:editor.datesMissing')).waitFor();
            await capture(page, 'editor-errors');
            await page.getByLabel(t('weather:search.label')).fill('Auckl');
            await pressExactButton(page, /^Auckland/);
            await page.getByText(t('trips:editor.chooseDates')).click();
            await chooseDay(1);
            await chooseDay(31);
            await capture(page, 'editor-dates-too-long');
            await chooseDay(8);
            await chooseDay(12);
            await capture(page, 'editor-dates');
            await pressExactButton(page, t('done'));
            await page
                .getByRole('textbox')
                .first()
                .fill(language === 'de' ? 'Strand' : 'Beach');
            await page.getByRole('textbox').nth(2).scrollIntoViewIfNeeded();
            await capture(page, 'editor-plans');

            await pressExactButton(page, t('save'));
            await page.getByText('Open-Meteo.com').waitFor();
            await capture(page, 'trip-consent-off');
            await page.getByLabel(t('trips:packing.textLabel')).scrollIntoViewIfNeeded();
            await capture(page, 'packing-empty');
            await pressExactButton(page, t('trips:packing.fromWardrobe'));
            await page.getByText(t('trips:packing.emptyWardrobe')).waitFor();
            await capture(page, 'picker-empty');
            await pressExactButton(page, t('back'));
            await openTab(page, t('trips:tips.tab'));
            await page.getByText(t('trips:tips.consentMessage')).scrollIntoViewIfNeeded();
            await capture(page, 'tips-consent-off');

            await pressExactButton(page, t('trips:editor.editTitle'));
            await pressExactButton(page, /: Auckland$/);
            await capture(page, 'editor-destination');
            await pressExactButton(page, t('trips:editor.keepDestination', { name: 'Auckland' }));
            await pressExactButton(page, new RegExp(`^${t('trips:editor.dates')}:`));
            await chooseDay(10);
            await pressExactButton(page, t('done'));
            await pressExactButton(page, t('save'));
            await page.getByRole('alertdialog').waitFor();
            await capture(page, 'editor-drop-plans');
            await pressExactButton(page, t('unsavedChanges.keepEditing'));
            await pressExactButton(page, t('trips:editor.delete'));
            await page.getByRole('alertdialog').waitFor();
            await capture(page, 'editor-delete');
        },
    },
    {
        name: 'packing',
        async run({ openApp, capture, t }) {
            const page = await openApp({
                profile: { aiConsent: true },
                documents: createDemoDocuments(),
            });
            const timeOutRequests = await holdRequests(page, /\/(getWeather|tripTips)$/);
            await openTab(page, t('tabs.Trips'));
            await pressExactButton(page, /^Lisbon/);
            await openTab(page, t('trips:tips.tab'));
            await capture(page, 'tips-loading');
            await openTab(page, t('trips:packing.tab'));
            await pressExactButton(page, t('trips:review.title'));
            await capture(page, 'review-loading');
            timeOutRequests();
            await page.getByRole('heading', { name: t('trips:adviceFailed') }).waitFor();
            await capture(page, 'review-failed');
            await pressExactButton(page, t('done'));
            await page.getByText(t('trips:forecast.unavailable')).scrollIntoViewIfNeeded();
            await capture(page, 'forecast-failed');

            await page.unrouteAll({ behavior: 'wait' });
            await pressExactButton(page, t('back'));
            await pressExactButton(page, /^Lisbon/);
            await page.getByText(/^4\s.* · 5 /).waitFor();
            await capture(page, 'trip-packing');

            await pressExactButton(page, t('trips:review.title'));
            await capture(page, 'review');
            await pressExactButton(page, t('done'));
            await pressExactButton(page, t('trips:complete.action'));
            await page.getByText(t('undo')).waitFor();
            await page.getByText('Straight jeans').last().scrollIntoViewIfNeeded();
            await capture(page, 'trip-completed');
            await page.getByText(t('undo')).waitFor({ state: 'hidden' });
            const removalChip = page.getByRole('checkbox', { name: t('remove'), exact: true });
            await removalChip.click();
            await page.getByLabel(t('trips:packing.textLabel')).scrollIntoViewIfNeeded();
            await capture(page, 'packing-removal');
            await removalChip.click();

            await pressExactButton(page, t('trips:review.title'));
            await page.getByText(t('trips:review.checking')).waitFor({ state: 'hidden' });
            await capture(page, 'review-after-completion');
            await pressExactButton(page, t('done'));
            await pressExactButton(page, t('trips:steps.title'));
            await capture(page, 'step-by-step');
            await pressExactButton(page, t('skip'));
            while (await page.getByText(t('trips:steps.packed'), { exact: true }).isVisible()) {
                await pressExactButton(page, t('trips:steps.packed'));
            }
            await capture(page, 'steps-skipped');
            await pressExactButton(page, t('trips:steps.again'));
            await pressExactButton(page, t('trips:steps.packed'));
            await capture(page, 'steps-done');
            await pressExactButton(page, t('done'));
            await pressExactButton(page, t('trips:packing.fromWardrobe'));
            await capture(page, 'picker');
            await pressExactButton(page, t('back'));

            await page.context().setOffline(true);
            await openTab(page, t('trips:tips.tab'));
            await capture(page, 'tips-offline');
            await page.context().setOffline(false);
            await pressExactButton(page, t('outfits:actions.swap'));
            await capture(page, 'tips-swap');
        },
    },
    {
        name: 'travelling',
        async run({ openApp, capture, t }) {
            const paris = {
                destinationName: 'Paris',
                lat: 48.85,
                lon: 2.35,
                timeZone: 'Europe/Paris',
            };
            const trips = [
                buildPlannedTrip(['', 'Louvre', '', ''], { ...paris, startDate: getDate(-1) }),
                buildPlannedTrip(Array(8).fill(''), {
                    destinationName: 'Santa Cruz de Tenerife',
                    lat: 28.47,
                    lon: -16.25,
                    startDate: getDate(40),
                }),
                buildPlannedTrip(['', '', ''], { startDate: getDate(-8) }),
            ] as const;
            const email = createTestEmail();
            const page = await openApp({
                email,
                profile: { aiConsent: true, travelModeTripId: trips[0].id },
                documents: {
                    garments: createDemoWardrobe(Date.now()),
                    trips: [...trips],
                    packingItems: [...buildPackedItems(trips[0]), ...buildPackedItems(trips[2])],
                },
            });
            await page.getByText(/Paris, −?\d+°/).waitFor();
            await page.getByText(t('trips:tips.fromSuitcase')).waitFor();
            await capture(page, 'home-travel-mode');
            await openTab(page, t('tabs.Trips'));
            await capture(page, 'list');
            await page
                .getByText(t('trips:list.past'), { exact: true })
                .evaluate((element) => element.scrollIntoView());
            await capture(page, 'list-bottom');

            await page.route('**/seasonNote', (route) => route.abort());
            await pressExactButton(page, /^Santa Cruz/);
            await page.getByText(t('trips:forecast.noteFailed')).waitFor();
            await capture(page, 'season-note-failed');
            await page.unrouteAll();
            await pressExactButton(page, t('tryAgain'));
            await page.getByText(/^Typi.*°/).waitFor();
            await capture(page, 'trip-season-note');
            await pressExactButton(page, t('trips:editor.editTitle'));
            await pressExactButton(page, new RegExp(`^${t('trips:editor.dates')}:`));
            await capture(page, 'editor-dates-later-month');
            await pressExactButton(page, t('done'));
            await pressExactButton(page, t('back'));
            await pressExactButton(page, t('back'));
            await pressExactButton(page, /^Paris/);
            await page
                .getByRole('button', { name: t('outfits:actions.swap'), exact: true })
                .last()
                .scrollIntoViewIfNeeded();
            await capture(page, 'tips-today');
            await pressExactButton(page, t('back'));
            await pressExactButton(page, /^Lisbon/);
            await capture(page, 'trip-past');
            await pressExactButton(page, t('trips:unpack.title'));
            await capture(page, 'unpack');

            await syncFromOtherPhone(page, email, {
                trips: [{ ...trips[2], deletedAt: Date.now() }],
            });
            await page.getByRole('heading', { name: t('trips:missing.title') }).waitFor();
            await capture(page, 'trip-deleted');
        },
    },
];
