import { createDemoHistory } from '../../../dev/demo/demoHistory';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import type { Scene } from '../scene';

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
            await page.getByRole('tab', { name: t('tabs.Outfits'), exact: true }).click();
            await capture(page, 'saved');

            await page.getByRole('tab', { name: t('history:tabs.insights') }).click();
            await capture(page, 'insights');
            await page
                .getByText(t('history:insights.costPerWear'))
                .evaluate((element) => element.scrollIntoView({ block: 'end' }));
            await capture(page, 'insights-colours');
            await page
                .getByText(t('history:insights.costPerWear'))
                .evaluate((element) => element.scrollIntoView());
            await capture(page, 'insights-cost');

            await page.getByRole('tab', { name: t('history:tabs.calendar') }).click();
            await capture(page, 'calendar');
            await page.getByLabel(t('history:calendar.previousMonth')).click();
            await capture(page, 'calendar-full-month');
            await page
                .getByLabel(t('history:calendar.day', { date: '', count: 1 }))
                .last()
                .click();
            await capture(page, 'calendar-day');

            await page
                .getByRole('button', { name: t('history:calendar.log') })
                .last()
                .click();
            await capture(page, 'log-outfit');
            await page.getByRole('tab', { name: t('history:log.pieces') }).click();
            await page.getByRole('checkbox', { name: 'Black slim jeans' }).click();
            await capture(page, 'log-pieces');
        },
    },
    {
        name: 'history-empty',
        async run({ openApp, capture, t }) {
            const page = await openApp({});
            await page.getByRole('tab', { name: t('tabs.Outfits'), exact: true }).click();
            await capture(page, 'saved-empty');
            await page.getByRole('tab', { name: t('history:tabs.insights') }).click();
            await capture(page, 'insights-empty');
        },
    },
];
