import { DAY_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import type { Page } from 'playwright-core';

import { createDemoWardrobe } from '../../../dev/demo/demoWardrobe';
import type { TestUserOptions } from '../../../dev/testing/emulator/emulatorUsers';
import { buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { LONDON } from '../../../dev/testing/factories/weatherFactories';
import type { Scene, SceneContext } from '../scene';

const HOME_LOCATION = { lat: LONDON.lat, lon: LONDON.lon, name: LONDON.name };

function buildUser(options: TestUserOptions = {}): TestUserOptions {
    return {
        ...options,
        profile: { aiConsent: true, homeLocation: HOME_LOCATION, ...options.profile },
        documents: { garments: createDemoWardrobe(Date.now()), ...options.documents },
    };
}

function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).last().click();
}

function toggleCheckbox(page: Page, name: string): Promise<void> {
    return page.getByRole('checkbox', { name }).last().click();
}

function scrollToText(page: Page, text: string): Promise<void> {
    return page
        .getByText(text, { exact: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function submitRequest(page: Page, t: SceneContext['t'], text: string): Promise<void> {
    await page.getByRole('textbox', { name: t('home:prompt.label') }).fill(text);
    await pressButton(page, t('home:prompt.submit'));
}

function waitForRating(page: Page): Promise<void> {
    return page.getByRole('progressbar', { name: /10:/ }).waitFor();
}

function listGarments(garments: Garment[], names: string[]): Garment[] {
    return garments.filter(({ name }) => names.includes(name));
}

export const scenes: Scene[] = [
    {
        name: 'request',
        async run({ t, language, openApp, capture }) {
            const page = await openApp(buildUser({ plan: 'stylist' }));
            await page.getByRole('button', { name: t('home:why') }).waitFor();
            await page.getByText('Open-Meteo.com').waitFor();
            await capture(page, 'home');
            await pressButton(page, t('home:prompt.dictate'));
            await capture(page, 'home-dictation');

            const text =
                language === 'de'
                    ? 'Essen gehen heute Abend, keine Absätze'
                    : 'dinner out tonight, no heels';
            await submitRequest(page, t, text);
            await waitForRating(page);
            await capture(page, 'result');
            await scrollToText(page, t('outfits:result.pieces'));
            await capture(page, 'result-details');

            await pressButton(page, t('outfits:actions.swap'));
            await capture(page, 'swap');
            await pressButton(page, t('outfits:actions.lock'));
            await scrollToText(page, t('outfits:actions.restyle'));
            await capture(page, 'locked');
            await page
                .getByRole('button', { name: t('outfits:request.adjust') })
                .first()
                .click();
            await capture(page, 'corrections');
            await pressButton(page, t('close'));
            await pressButton(page, t('outfits:actions.dismiss'));
            await capture(page, 'dismiss');
            await pressButton(page, t('feedback:tags.tooFormal'));
            await pressButton(page, t('outfits:actions.wear'));
            await page.getByRole('radio', { name: t('feedback:kinds.loved') }).click();
            await capture(page, 'worn');
            await pressButton(page, t('done'));
            await scrollToText(page, t('home:wearing'));
            await capture(page, 'home-wearing');
        },
    },
    {
        name: 'builder',
        async run({ t, openApp, capture }) {
            const page = await openApp(buildUser());
            await page.getByText(t('home:builderHint')).click();
            await capture(page, 'builder-empty');
            for (const name of ['Black T-shirt', 'Straight jeans', 'Blue running shoes']) {
                await toggleCheckbox(page, name);
            }
            await toggleCheckbox(page, t('outfits:builder.slots.outer'));
            await toggleCheckbox(page, 'Navy wool blazer');
            await pressButton(page, t('outfits:builder.analyse'));
            await waitForRating(page);
            await capture(page, 'builder-analysed');
            await scrollToText(page, t('outfits:builder.bestSwap'));
            await capture(page, 'builder-details');
            await pressButton(page, t('outfits:builder.apply'));
            await pressButton(page, t('outfits:builder.analyseAgain'));
            await waitForRating(page);
            await capture(page, 'builder-changed');
            await pressButton(page, t('outfits:actions.save'));
            await pressButton(page, t('back'));

            await page.getByText(t('home:swipeHint')).click();
            await pressButton(page, t('feedback:swipe.like'));
            await capture(page, 'swipe');
            await page.mouse.move(120, 300);
            await page.mouse.down();
            await page.mouse.move(220, 300, { steps: 5 });
            await capture(page, 'swipe-dragging');
            await page.mouse.up();
            await pressButton(page, t('back'));

            await pressButton(page, t('prompts:title'));
            await capture(page, 'prompts-empty');
            await pressButton(page, t('prompts:add'));
            await page
                .getByRole('textbox', { name: t('prompts:textLabel') })
                .fill(t('prompts:starters.work'));
            await page.getByRole('textbox').last().fill('Oxford shirt');
            await toggleCheckbox(page, 'White Oxford shirt');
            await capture(page, 'prompt-editor');
            await pressButton(page, t('save'));
            await capture(page, 'prompts');
            await page
                .getByText(t('prompts:pinnedCount', { count: 1 }))
                .first()
                .click();
            await page.getByRole('button', { name: t('outfits:states.fill') }).waitFor();
            await capture(page, 'pinned-incomplete');
        },
    },
    {
        name: 'failures',
        async run({ t, openApp, capture }) {
            const now = Date.now();
            const garments = createDemoWardrobe(now).map((garment) =>
                garment.name === 'Tan suede loafers' ? { ...garment, deletedAt: now } : garment,
            );
            const pieces = listGarments(garments, [
                'Camel wool coat',
                'Floral midi dress',
                'Tan suede loafers',
                'Tan leather bag',
            ]);
            const outfit = buildOutfit(pieces, { status: 'saved', wornAt: now - 9 * DAY_MS });
            const page = await openApp(
                buildUser({
                    documents: { garments, outfits: [outfit] },
                    usage: { outfitRequests: 2 },
                }),
            );
            await page.getByRole('button', { name: t('home:why') }).waitFor();

            const pendingRoute = new Promise<() => Promise<void>>((resolve) => {
                void page.route('**/suggestOutfits', (route) =>
                    resolve(() =>
                        route.fulfill({
                            status: 504,
                            headers: { 'access-control-allow-origin': '*' },
                            json: { error: { status: 'DEADLINE_EXCEEDED' } },
                        }),
                    ),
                );
            });
            await submitRequest(page, t, 'lorem ipsum');
            await capture(page, 'loading');
            await (
                await pendingRoute
            )();
            await page.getByText(t('errors:timeout')).waitFor();
            await capture(page, 'timeout');
            await page.route('**/suggestOutfits', (route) => route.abort());
            await pressButton(page, t('tryAgain'));
            await waitForRating(page);
            await capture(page, 'offline-not-understood');
            await pressButton(page, t('back'));

            await page.getByRole('button', { name: t('home:why') }).click();
            await pressButton(page, t('outfits:actions.regenerate'));
            await page.getByText(t('subscription:plans.premium'), { exact: true }).waitFor();
            await capture(page, 'limit-reached');
            await page.reload();

            await page.getByLabel(t('tabs.Outfits'), { exact: true }).click();
            await page.getByText(outfit.headline).first().click();
            await capture(page, 'stored-item-removed');
        },
    },
    {
        name: 'gettingStarted',
        async run({ t, openApp, capture }) {
            const emptyPage = await openApp({});
            await emptyPage.getByText(t('home:empty.title')).waitFor();
            await capture(emptyPage, 'home-empty');
            const page = await openApp(buildUser({ profile: { aiConsent: false } }));
            await page.getByText(t('outfits:states.consentTitle')).waitFor();
            await capture(page, 'home-consent-off');
        },
    },
];
