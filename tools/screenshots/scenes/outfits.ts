import { DAY_MS } from '@lapel/domain/core/dates';
import { MAX_REQUEST_LENGTH } from '@lapel/domain/core/limits';

import { createDemoWardrobe } from '../../../dev/demo/demoWardrobe';
import { buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { buildSmallWardrobe } from '../../../dev/testing/factories/outfitFactories';
import { openTab, pressExactButton } from '../../../e2e/support/controls';
import type { Scene } from '../scene';
import {
    buildStylistUser,
    interceptCall,
    scrollDown,
    scrollToText,
    submitRequest,
    waitForRating,
    waitForText,
    waitUntilToastHidden,
} from './support/steps';

const STORED_PIECE_NAMES = [
    'Camel wool coat',
    'Floral midi dress',
    'Tan suede loafers',
    'Tan leather bag',
];

export const scenes: Scene[] = [
    {
        name: 'request',
        async run({ t, language, openApp, capture }) {
            const page = await openApp(buildStylistUser({ plan: 'stylist' }));
            await page.getByRole('button', { name: t('home:why') }).waitFor();
            await page.getByRole('link', { name: t('weather:attribution') }).waitFor();
            await capture(page, 'home');
            await scrollToText(page, t('home:builderHint'));
            await capture(page, 'home-bottom');
            await pressExactButton(page, t('home:prompt.dictate'));
            await capture(page, 'home-dictation');
            await submitRequest(page, t, 'a '.repeat(MAX_REQUEST_LENGTH));
            await capture(page, 'home-request-too-long');

            const text =
                language === 'de'
                    ? 'Essen gehen heute Abend, keine Absätze'
                    : 'dinner out tonight, no heels';
            await submitRequest(page, t, text);
            await waitForRating(page);
            await capture(page, 'result');
            await scrollToText(page, t('outfits:result.stylingNote'));
            await capture(page, 'result-details');
            await scrollToText(page, t('outfits:actions.savePrompt'));
            await capture(page, 'result-bottom');

            await pressExactButton(page, t('outfits:actions.swap'));
            await capture(page, 'swap');
            await pressExactButton(page, t('outfits:actions.lock'));
            await scrollToText(page, t('outfits:actions.restyle'));
            await capture(page, 'locked');
            await page
                .getByRole('button', { name: t('outfits:request.adjust') })
                .first()
                .click();
            await capture(page, 'corrections');
            await scrollDown(page);
            await capture(page, 'corrections-bottom');
            await pressExactButton(page, t('close'));
            await pressExactButton(page, t('outfits:actions.dismiss'));
            await capture(page, 'dismiss');
            await pressExactButton(page, t('feedback:tags.tooFormal'));
            await waitUntilToastHidden(page, t);
            await pressExactButton(page, t('back'));
            await scrollToText(page, t('outfits:actions.wear'));
            await capture(page, 'home-latest-suggestion');

            await pressExactButton(page, t('home:why'));
            await pressExactButton(page, t('outfits:actions.wear'));
            await capture(page, 'worn');
            await waitUntilToastHidden(page, t);
            await page.getByRole('radio', { name: t('feedback:kinds.loved') }).click();
            await scrollToText(page, t('feedback:kinds.fine'));
            await capture(page, 'worn-feedback');
            await pressExactButton(page, t('done'));
            await scrollToText(page, t('feedback:thanks'));
            await capture(page, 'home-wearing');
        },
    },
    {
        name: 'failures',
        async run({ t, openApp, capture }) {
            const now = Date.now();
            const garments = createDemoWardrobe(now).map((garment) =>
                garment.name === 'Tan suede loafers' ? { ...garment, deletedAt: now } : garment,
            );
            const pieces = garments.filter(({ name }) => STORED_PIECE_NAMES.includes(name));
            const outfit = buildOutfit(pieces, { status: 'saved', wornAt: now - 9 * DAY_MS });
            const page = await openApp(
                buildStylistUser({
                    documents: { garments, outfits: [outfit] },
                    usage: { outfitRequests: 2 },
                }),
            );
            await pressExactButton(page, t('home:why'));
            const regeneration = interceptCall(page, 'suggestOutfits');
            await pressExactButton(page, t('outfits:actions.regenerate'));
            const timeOutRegeneration = await regeneration;
            await timeOutRegeneration();
            await waitForText(page, t('errors:timeout'));
            await capture(page, 'regeneration-failed');
            await pressExactButton(page, t('back'));
            await pressExactButton(page, t('home:why'));
            await pressExactButton(page, t('outfits:actions.dismiss'));
            await pressExactButton(page, t('feedback:dismiss.noReason'));
            await waitUntilToastHidden(page, t);
            await capture(page, 'all-dismissed');
            await pressExactButton(page, t('back'));
            await scrollToText(page, t('home:dismissed.title'));
            await capture(page, 'home-dismissed');

            const request = interceptCall(page, 'suggestOutfits');
            await submitRequest(page, t, 'lorem ipsum');
            const timeOutRequest = await request;
            await capture(page, 'loading');
            await timeOutRequest();
            await waitForText(page, t('errors:timeout'));
            await capture(page, 'timeout');
            await page.route('**/suggestOutfits', (route) => route.abort());
            await pressExactButton(page, t('tryAgain'));
            await waitForRating(page);
            await capture(page, 'offline-not-understood');
            await pressExactButton(page, t('back'));

            await openTab(page, t('tabs.Outfits'));
            await page.getByText(outfit.headline).first().click();
            await capture(page, 'stored-item-removed');
            await page.getByRole('button', { name: /^Camel wool coat/ }).click();
            await pressExactButton(page, t('wardrobe:detail.style'));
            await page.getByText(t('subscription:plans.premium'), { exact: true }).waitFor();
            await pressExactButton(page, t('back'));
            await waitForText(page, t('outfits:states.limitTitle'));
            await capture(page, 'limit-reached');
        },
    },
    {
        name: 'gettingStarted',
        async run({ t, openApp, capture }) {
            const emptyPage = await openApp({});
            await waitForText(emptyPage, t('home:empty.title'));
            await capture(emptyPage, 'home-empty');

            const { whiteShirt, trousers } = buildSmallWardrobe({
                trousers: { laundryState: 'dirty' },
            });
            const page = await openApp(
                buildStylistUser({
                    profile: { aiConsent: false },
                    documents: { garments: [whiteShirt, trousers] },
                }),
            );
            await scrollToText(page, t('outfits:states.consentTitle'));
            await capture(page, 'home-consent-off');
            await page.getByText(t('home:builderHint')).click();
            await waitForText(page, t('outfits:builder.hint'));
            await capture(page, 'builder-consent-off');
            await pressExactButton(page, t('back'));
            await pressExactButton(page, t('outfits:states.consentAction'));
            await pressExactButton(page, t('preferences:consent.allow'));
            await scrollToText(page, t('outfits:states.missingSlots'));
            await capture(page, 'home-no-outfit');
        },
    },
    {
        name: 'savedOutfit',
        async run({ t, openApp, capture }) {
            const { whiteShirt, trousers } = buildSmallWardrobe({
                trousers: { laundryState: 'dirty' },
            });
            const garments = [whiteShirt, trousers];
            const outfit = buildOutfit(garments, { status: 'saved' });
            const page = await openApp(
                buildStylistUser({
                    profile: { aiConsent: false },
                    documents: { garments, outfits: [outfit] },
                }),
            );
            await submitRequest(page, t, 'work');
            await waitForText(page, t('preferences:consent.allow'));
            await capture(page, 'request-consent-off');
            await pressExactButton(page, t('back'));

            await openTab(page, t('tabs.Outfits'));
            await page.getByText(outfit.headline).first().click();
            await pressExactButton(page, t('outfits:swap.title'));
            await capture(page, 'swap-consent-off');
            await pressExactButton(page, t('outfits:states.consentAction'));
            await pressExactButton(page, t('preferences:consent.allow'));
            await pressExactButton(page, t('outfits:swap.title'));
            await waitForText(page, t('outfits:swap.none'));
            await capture(page, 'swap-no-alternatives');
        },
    },
];
