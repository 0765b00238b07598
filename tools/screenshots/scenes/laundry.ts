import { addDaysToDate, getLocalDate, MINUTE_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import type { Page } from 'playwright-core';

import { createDemoHistory } from '../../../dev/demo/demoHistory';
import type { SyncedDocuments } from '../../../dev/testing/emulator/emulatorUsers';
import { buildWash } from '../../../dev/testing/factories/laundryFactories';
import { buildPackingItem, buildTrip } from '../../../dev/testing/factories/tripFactories';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { openTab } from '../../../e2e/support/controls';
import type { Scene } from '../scene';

const WASHING_NAMES = ['Black T-shirt', 'Black leggings', 'Forest green polo'];
const DIRTY_NAMES = ['Sage linen shirt', 'Burgundy cable knit', 'Navy wool blazer'];

function createLaundryDocuments(elapsedMin: number): SyncedDocuments {
    const now = Date.now();
    const history = createDemoHistory(now, TEST_TIME_ZONE);
    const isWashing = ({ name }: Garment): boolean => WASHING_NAMES.includes(name);
    const wash = buildWash(history.garments.filter(isWashing), now - elapsedMin * MINUTE_MS);
    const otherGarments = history.garments
        .filter((garment) => !isWashing(garment))
        .map((garment): Garment =>
            DIRTY_NAMES.includes(garment.name)
                ? {
                      ...garment,
                      laundryState: 'dirty',
                      wearCountSinceWash: garment.wearsPerWash ?? 1,
                  }
                : garment,
        );
    const startDate = addDaysToDate(getLocalDate(now, TEST_TIME_ZONE), 3);
    const trip = buildTrip({ startDate, endDate: addDaysToDate(startDate, 3) });
    return {
        ...history,
        garments: [...wash.garments, ...otherGarments],
        laundryLoads: [wash.load],
        trips: [trip],
        packingItems: [buildPackingItem(trip.id, 'demo-sage-linen-shirt')],
    };
}

/** The list renders only the rows near its viewport, so this scrolls until the row exists. */
async function pressRow(page: Page, name: string): Promise<void> {
    const row = page.getByRole('checkbox', { name });
    await page.mouse.move(160, 160);
    await waitUntil(async () => {
        if ((await row.count()) === 0) {
            await page.mouse.wheel(0, 300);
            throw new Error(`Row "${name}" is not rendered`);
        }
    });
    await row.click();
}

export const scenes: Scene[] = [
    {
        name: 'laundry',
        async run({ openApp, capture, t }) {
            const page = await openApp({ documents: createLaundryDocuments(13) });
            await page
                .getByText(t('laundry:review.question'))
                .evaluate((element) => element.scrollIntoView({ block: 'center' }));
            await capture(page, 'home-review');

            await page
                .getByText(t('laundry:summary.dirty', { count: 10 }))
                .scrollIntoViewIfNeeded();
            await capture(page, 'home-summary');

            await openTab(page, t('tabs.Laundry'));
            await page.getByText(t('laundry:tabs.dirty', { count: 10 })).waitFor();
            await capture(page, 'dirty');

            await page.getByText(t('selectAll')).first().click();
            await capture(page, 'dirty-selected');

            await pressRow(page, 'Burgundy cable knit');
            await capture(page, 'dirty-warning');

            await page.getByText(t('laundry:actions.startWash', { count: 4 })).click();
            await page.getByText(t('laundry:start.confirm')).waitFor();
            await capture(page, 'start-wash');

            await page.evaluate('previewServices.push.setIsPermitted(false)');
            await page.getByText(t('laundry:start.confirm')).click();
            await capture(page, 'started-notifications-off');
            await page.getByText(t('laundry:tabs.washing', { count: 7 })).click();
            await page.getByText(t('undo')).waitFor({ state: 'hidden' });
            await pressRow(page, 'Black T-shirt');
            await capture(page, 'in-wash');

            await page.getByText(t('laundry:tabs.worn', { count: 3 })).click();
            await capture(page, 'being-worn');
            await pressRow(page, 'White leather trainers');
            await capture(page, 'being-worn-selected');

            await openTab(page, t('tabs.Outfits'));
            await page.getByRole('button', { name: 'Little black dress' }).click();
            await page.getByText(t('laundry:basics.title')).scrollIntoViewIfNeeded();
            await capture(page, 'outfit-basics');
            await page.getByText(t('laundry:basics.title')).click();
            await page.getByRole('dialog').waitFor();
            await capture(page, 'basics-sheet');
        },
    },
    {
        name: 'laundry-ended',
        async run({ openApp, capture, t }) {
            const { garments = [], laundryLoads } = createLaundryDocuments(50);
            const washingGarments = garments.filter(
                ({ laundryState }) => laundryState === 'washing',
            );
            const page = await openApp({ documents: { garments: washingGarments, laundryLoads } });
            await openTab(page, t('tabs.Laundry'));
            await capture(page, 'ended-and-empty');
            await page.getByRole('button', { name: new RegExp(`^${t('done')}`) }).click();
            await page.getByText(t('undo')).waitFor();
            await page.getByText(t('undo')).waitFor({ state: 'hidden' });
            for (const tab of ['washing', 'worn'] as const) {
                await page.getByText(t(`laundry:tabs.${tab}`, { count: 0 })).click();
                await capture(page, `${tab}-empty`);
            }
        },
    },
];
