import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { pressExactButton, toggleCheckbox } from '../../../e2e/support/controls';
import type { Scene } from '../scene';
import {
    buildStylistUser,
    interceptCall,
    scrollToText,
    waitForRating,
    waitForText,
} from './support/steps';

export const scenes: Scene[] = [
    {
        name: 'builder',
        async run({ t, openApp, capture }) {
            const page = await openApp(buildStylistUser());
            await page.getByText(t('home:builderHint')).click();
            await waitForText(page, t('outfits:builder.hint'));
            await capture(page, 'empty');
            await toggleCheckbox(page, 'Black T-shirt');
            await toggleCheckbox(page, 'Straight jeans');
            await capture(page, 'in-progress');
            await toggleCheckbox(page, 'Blue running shoes');
            await toggleCheckbox(page, t('outfits:builder.slots.outer'));
            await toggleCheckbox(page, 'Navy wool blazer');

            const analysis = interceptCall(page, 'rateOutfit');
            await pressExactButton(page, t('outfits:builder.analyse'));
            const timeOutAnalysis = await analysis;
            await capture(page, 'analysing');
            await timeOutAnalysis();
            await waitForText(page, t('errors:timeout'));
            await capture(page, 'timeout');
            await page.getByText(t('errors:timeout')).waitFor({ state: 'hidden' });

            await pressExactButton(page, t('outfits:builder.analyse'));
            await waitForRating(page);
            await capture(page, 'analysed');
            await scrollToText(page, t('outfits:builder.bestSwap'));
            await capture(page, 'details');
            await pressExactButton(page, t('outfits:builder.apply'));
            await waitForRating(page);
            await capture(page, 'swapped');
            await scrollToText(page, t('outfits:request.occasion'));
            await capture(page, 'bottom');
            await pressExactButton(page, t('back'));
            await waitForText(page, t('unsavedChanges.title'));
            await capture(page, 'unsaved');
        },
    },
    {
        name: 'nothingClean',
        async run({ t, openApp, capture }) {
            const garments = [buildGarment({ laundryState: 'dirty' })];
            const page = await openApp(buildStylistUser({ documents: { garments } }));
            await page.getByText(t('home:builderHint')).click();
            await waitForText(page, t('outfits:builder.emptyTitle'));
            await capture(page, 'nothing-clean');
        },
    },
];
