import { addDaysToDate, getLocalDate } from '@lapel/domain/core/dates';
import type { PackingItem, Trip } from '@lapel/domain/trips/trip';
import type { Page } from 'playwright-core';

import { createDemoTrip } from '../../../dev/demo/demoTrip';
import { createDemoWardrobe } from '../../../dev/demo/demoWardrobe';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import { buildPackingItem, buildPlannedTrip } from '../../../dev/testing/factories/tripFactories';
import { chooseTripDate } from '../../../e2e/support/trips';
import type { Scene } from '../scene';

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

function packSuitcase(trip: Trip): PackingItem[] {
    return SUITCASE_IDS.map((id) => buildPackingItem(trip.id, id, { packed: true }));
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
    return page.getByRole('button', { name, exact: true }).last().click();
}

export const scenes: Scene[] = [
    {
        name: 'new-trip',
        async run({ openApp, capture, t, language }) {
            const page = await openApp({});
            await page.getByLabel(t('tabs.Trips')).click();
            await capture(page, 'list-empty');

            await pressButton(page, t('trips:list.planTrip'));
            await pressButton(page, t('save'));
            await capture(page, 'editor-errors');
            await page.getByLabel(t('weather:search.label')).fill('Auckl');
            await pressButton(page, /^Auckland/);
            await page.getByText(t('trips:editor.chooseDates')).click();
            await chooseTripDate(page, getDate(8));
            await chooseTripDate(page, getDate(12));
            await capture(page, 'editor-dates');
            await pressButton(page, t('done'));
            await page
                .getByRole('textbox')
                .first()
                .fill(language === 'de' ? 'Strand' : 'Beach');
            await capture(page, 'editor-plans');

            await pressButton(page, t('save'));
            await page.getByText('Open-Meteo.com').waitFor();
            await capture(page, 'trip-consent-off');
        },
    },
    {
        name: 'packing',
        async run({ openApp, capture, t }) {
            const documents = {
                garments: createDemoWardrobe(Date.now()),
                ...createDemoTrip(Date.now()),
            };
            const page = await openApp({ profile: { aiConsent: true }, documents });
            await page.getByLabel(t('tabs.Trips')).click();
            await pressButton(page, /^Lisbon/);
            await page.getByText(/^4\s.* · 5 /).waitFor();
            await capture(page, 'trip-packing');

            await pressButton(page, t('trips:review.title'));
            await capture(page, 'review');
            await pressButton(page, t('done'));
            await pressButton(page, t('trips:complete.action'));
            await page.getByText(t('undo')).waitFor();
            await page.getByText(t('undo')).waitFor({ state: 'hidden' });
            await page.getByText('Straight jeans').last().scrollIntoViewIfNeeded();
            await capture(page, 'trip-completed');

            await pressButton(page, t('trips:steps.title'));
            await capture(page, 'step-by-step');
            await pressButton(page, t('back'));
            await pressButton(page, t('trips:packing.fromWardrobe'));
            await capture(page, 'picker');
            await pressButton(page, t('back'));

            await page.context().setOffline(true);
            await page.getByRole('tab', { name: t('trips:tips.tab') }).click();
            await capture(page, 'tips-offline');
            await page.context().setOffline(false);
            await pressButton(page, t('outfits:actions.swap'));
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
            const page = await openApp({
                profile: { aiConsent: true, travelModeTripId: trips[0].id },
                documents: {
                    garments: createDemoWardrobe(Date.now()),
                    trips: [...trips],
                    packingItems: [...packSuitcase(trips[0]), ...packSuitcase(trips[2])],
                },
            });
            await page.getByText(/Paris, −?\d+°/).waitFor();
            await capture(page, 'home-travel-mode');
            await page.getByLabel(t('tabs.Trips')).click();
            await capture(page, 'list');

            await pressButton(page, /^Santa Cruz/);
            await page.getByText(/^Typi.*°/).waitFor();
            await capture(page, 'trip-season-note');
            await pressButton(page, t('back'));
            await pressButton(page, /^Paris/);
            await page
                .getByRole('button', { name: t('outfits:actions.swap'), exact: true })
                .last()
                .scrollIntoViewIfNeeded();
            await capture(page, 'tips-today');
            await pressButton(page, t('back'));
            await pressButton(page, t('trips:unpack.title'));
            await capture(page, 'unpack');
        },
    },
];
