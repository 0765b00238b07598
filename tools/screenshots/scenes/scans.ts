import type { ScanMatch } from '@lapel/domain/contracts/scans';
import type { Garment } from '@lapel/domain/garments/garment';
import type { Page, Route } from 'playwright-core';

import { createDemoWardrobe } from '../../../dev/demo/demoWardrobe';
import { renderPilePhoto } from '../../../dev/testing/factories/pileFactories';
import { buildMatch } from '../../../dev/testing/factories/scanFactories';
import { openTab, pressButton, waitForHeading } from '../../../e2e/support/controls';
import { choosePhotos } from '../../../e2e/support/photos';
import type { Scene, SceneContext } from '../scene';
import { installCamera } from './support/steps';

const CONSENTS = { aiConsent: true, photoConsent: true };
const SCAN_URL = '**/scanLaundry';

/** The scene sets the result, so that one list shows every kind of row. */
const ROWS: [name: string, state: Garment['laundryState'], match: Partial<ScanMatch>][] = [
    ['Burgundy cable knit', 'worn', { confidence: 0.95 }],
    ['Sage linen shirt', 'clean', { confidence: 0.7 }],
    ['Forest green polo', 'washing', { confidence: 0.65 }],
    ['White T-shirt', 'clean', { confidence: 0.25 }],
    ['Navy socks', 'clean', { basis: 'colour', confidence: 0.2, count: 2 }],
];

async function openScan(page: Page, t: SceneContext['t']): Promise<void> {
    await openTab(page, t('tabs.Laundry'));
    await pressButton(page, t('scans:open'));
    await page.getByText(t('scans:title')).waitFor();
}

export const scenes: Scene[] = [
    {
        name: 'scan',
        async run({ openApp, capture, t }) {
            const garments = createDemoWardrobe(Date.now()).map((garment): Garment => ({
                ...garment,
                laundryState: ROWS.find(([name]) => name === garment.name)?.[1] ?? 'clean',
            }));
            const rows = ROWS.flatMap(([name, , match]) =>
                garments
                    .filter((garment) => garment.name === name)
                    .slice(0, 1)
                    .map((garment) => ({ garment, match })),
            );
            const pile = await renderPilePhoto(rows.map(({ garment }) => garment));
            const page = await openApp(
                { profile: CONSENTS, documents: { garments } },
                { prepare: (newPage) => installCamera(newPage, pile) },
            );
            const pickPile = (): Promise<void> =>
                choosePhotos(page, page.getByText(t('photos:chooseFromLibrary')), [pile]);
            const answerScan = (matches: ScanMatch[]): Promise<unknown> =>
                page.route(SCAN_URL, (route) =>
                    route.fulfill({ json: { result: { output: { matches }, usage: null } } }),
                );

            await openScan(page, t);
            await capture(page, 'introduction');
            await page.getByText(t('scans:introduction.tips.privacy')).scrollIntoViewIfNeeded();
            await capture(page, 'introduction-bottom');
            await pressButton(page, t('scans:introduction.takePhoto'));
            await page.waitForFunction("document.querySelector('video')?.currentTime > 1");
            await capture(page, 'camera');
            await pressButton(page, t('close'));

            const routePromise = new Promise<Route>(
                (resolve) => void page.route(SCAN_URL, resolve),
            );
            await pickPile();
            const pendingRoute = await routePromise;
            await capture(page, 'scanning');
            await pressButton(page, t('back'));
            await capture(page, 'scanning-leave');
            await pressButton(page, t('scans:keepWaiting'));
            await pendingRoute.abort();
            await page.getByText(t('scans:failedTitle')).waitFor();
            await capture(page, 'failed');

            await answerScan([]);
            await pressButton(page, t('tryAgain'));
            await page.getByText(t('scans:noMatch.title')).waitFor();
            await capture(page, 'no-match');

            await answerScan(rows.map(({ garment, match }) => buildMatch(garment, match)));
            await pressButton(page, t('scans:useAnotherPhoto'));
            await pickPile();
            await waitForHeading(page, t('scans:result.title'));
            await capture(page, 'checklist');
            await page.getByRole('checkbox', { name: 'Navy socks' }).click();
            await page
                .getByText(t('scans:row.howMany'))
                .evaluate((element) => element.scrollIntoView({ block: 'center' }));
            await capture(page, 'checklist-count');

            await pressButton(page, t('scans:result.addMissed'));
            await capture(page, 'missed-piece');
            await pressButton(page, t('done'));
            await pressButton(page, t('scans:result.confirm', { count: 4 }));
            await page.getByText(t('undo')).waitFor();
            await capture(page, 'confirmed');

            await page.context().setOffline(true);
            await pressButton(page, t('scans:open'));
            await capture(page, 'offline');
        },
    },
    {
        name: 'scan-refused',
        async run({ openApp, capture, t }) {
            const documents = { garments: createDemoWardrobe(Date.now()).slice(0, 3) };
            const page = await openApp({ documents, usage: { laundryScans: 1 } });
            await openScan(page, t);
            await page.getByText(t('scans:introduction.seePlans')).waitFor();
            await capture(page, 'consent-off-and-limit');
        },
    },
    {
        name: 'scan-empty',
        async run({ openApp, capture, t }) {
            const page = await openApp({ profile: CONSENTS });
            await openScan(page, t);
            await capture(page, 'empty');
        },
    },
];
