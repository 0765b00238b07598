import { createDemoHistory } from '../../../dev/demo/demoHistory';
import { buildGarment, buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import { openTab, pressButton } from '../../../e2e/support/controls';
import type { Scene } from '../scene';
import { scrollToText } from './support/steps';

const REMOVED_ID = 'demo-red-ballet-flats';

export const scenes: Scene[] = [
    {
        name: 'history',
        async run({ openApp, capture, t }) {
            const now = Date.now();
            const history = createDemoHistory(now, TEST_TIME_ZONE);
            const garments = history.garments.map((garment) =>
                garment.id === REMOVED_ID ? { ...garment, deletedAt: now } : garment,
            );
            const page = await openApp({ documents: { ...history, garments } });
            await openTab(page, t('tabs.Outfits'));
            await page.getByText(t('history:availability.ready')).first().waitFor();
            await capture(page, 'saved');
            await page
                .getByText(t('history:availability.ready'), { exact: true })
                .first()
                .evaluate((element) => element.scrollIntoView());
            await capture(page, 'saved-tiles');

            await page.getByRole('tab', { name: t('history:tabs.insights') }).click();
            await capture(page, 'insights');
            await scrollToText(page, t('history:insights.colourMix'), 'start');
            await capture(page, 'insights-colours');
            await scrollToText(page, t('history:insights.costPerWear'), 'start');
            await capture(page, 'insights-cost');
            await scrollToText(page, t('history:insights.leastWorn'), 'start');
            await capture(page, 'insights-least-worn');

            await page.getByRole('tab', { name: t('history:tabs.calendar') }).click();
            await capture(page, 'calendar');
            await page.getByLabel(t('history:calendar.previousMonth')).click();
            await capture(page, 'calendar-full-month');
            await page
                .getByLabel(t('history:calendar.day', { date: '', count: 1 }))
                .last()
                .click();
            await capture(page, 'calendar-day');

            await pressButton(page, t('history:calendar.log'));
            await capture(page, 'log-outfit');
            await page.getByRole('tab', { name: t('history:log.pieces') }).click();
            await page.getByRole('checkbox', { name: 'Black slim jeans' }).click();
            await capture(page, 'log-pieces');
        },
    },
    {
        name: 'history-none-ready',
        async run({ openApp, capture, t }) {
            const garments = [buildGarment({ laundryState: 'dirty' })];
            const page = await openApp({
                documents: { garments, outfits: [buildOutfit(garments, { status: 'saved' })] },
            });
            await openTab(page, t('tabs.Outfits'));
            await page
                .getByRole('checkbox', { name: t('history:saved.ready', { count: 0 }) })
                .click();
            await scrollToText(page, t('history:saved.openLaundry'), 'end');
            await capture(page, 'saved-none-ready');
        },
    },
    {
        name: 'history-empty',
        async run({ openApp, capture, t }) {
            const page = await openApp({});
            await openTab(page, t('tabs.Outfits'));
            await capture(page, 'saved-empty');
            await page.getByRole('tab', { name: t('history:tabs.insights') }).click();
            await capture(page, 'insights-empty');
            await pressButton(page, t('history:calendar.log'));
            await page.getByText(t('history:log.emptyTitle')).waitFor();
            await capture(page, 'log-empty');
        },
    },
];
