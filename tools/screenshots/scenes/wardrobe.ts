import { getLabels } from '@lapel/domain/labels/labels';
import type { Locator, Page } from 'playwright-core';

import { createDemoHistory } from '../../../dev/demo/demoHistory';
import { createTestEmail } from '../../../dev/testing/emulator/emulatorUsers';
import { renderGarmentPhoto } from '../../../dev/testing/factories/photoFactories';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import { getButton, openTab, waitForHeading } from '../../../e2e/support/controls';
import { choosePhotos, waitForAnalysis } from '../../../e2e/support/photos';
import type { Scene } from '../scene';
import {
    installCamera,
    scrollDown,
    syncFromOtherPhone,
    waitUntilToastHidden,
} from './support/steps';

const CONSENTS = { aiConsent: true, photoConsent: true };
const IMPORT_TIMEOUT_MS = 120_000;
const ANALYSIS_URL = '**/analyseGarment';

function getRow(page: Page, title: string): Locator {
    return getButton(page, new RegExp(`^${title}`));
}

export const scenes: Scene[] = [
    {
        name: 'browse',
        async run({ t, openApp, capture }) {
            const documents = createDemoHistory(Date.now(), TEST_TIME_ZONE);
            const email = createTestEmail();
            const page = await openApp({ email, documents });
            const search = page.getByRole('textbox', { name: t('search') });
            await openTab(page, t('tabs.Wardrobe'));
            await search.waitFor();
            await capture(page, 'grid');

            await getButton(page, t('wardrobe:filter.title')).click();
            await page.getByRole('checkbox', { name: t('laundryStates.dirty') }).click();
            await capture(page, 'filters');
            await scrollDown(page);
            await capture(page, 'filters-end');
            await getButton(page, t('close')).click();
            await getButton(page, t('wardrobe:selection.start')).click();
            await getButton(page, t('selectAll')).click();
            await capture(page, 'selection');
            await getButton(page, t('wardrobe:markAs')).click();
            await capture(page, 'mark-as');
            await getButton(page, t('close')).click();
            await getButton(page, t('cancel')).click();

            await search.fill('kimono');
            await capture(page, 'no-matches');
            await getButton(page, t('wardrobe:noMatches.action')).click();

            await search.fill('navy socks');
            await getRow(page, 'Navy socks').click();
            await capture(page, 'batch');
            await getButton(page, t('back')).click();

            await search.fill('navy wool blazer');
            await getRow(page, 'Navy wool blazer').click();
            await capture(page, 'garment');
            await scrollDown(page);
            await capture(page, 'garment-facts');
            await page.getByRole('tab', { name: t('wardrobe:badges.dirty') }).click();
            await capture(page, 'garment-dirty');

            await waitUntilToastHidden(page, t);
            const garments = documents.garments
                .filter(({ name }) => name === 'Navy wool blazer')
                .map((garment) => ({ ...garment, deletedAt: Date.now() }));
            await syncFromOtherPhone(page, email, { garments });
            await waitForHeading(page, t('wardrobe:missing.title'));
            await capture(page, 'garment-deleted');
        },
    },
    {
        name: 'add-by-hand',
        async run({ t, language, openApp, capture }) {
            const labels = getLabels(language);
            const page = await openApp({});
            const addButton = getButton(page, t('wardrobe:add.title'));
            await openTab(page, t('tabs.Wardrobe'));
            await addButton.waitFor();
            await capture(page, 'empty');
            await addButton.click();
            await capture(page, 'add');

            await getRow(page, t('wardrobe:add.BasicsBatch.title')).click();
            await capture(page, 'basics');
            await scrollDown(page);
            await capture(page, 'basics-end');
            await getButton(page, t('back')).click();

            await addButton.click();
            await getButton(page, t('photos:takePhotos')).click();
            await getButton(page, t('photos:chooseFromLibrary')).waitFor();
            await capture(page, 'camera-denied');
            await getButton(page, t('back')).click();
            await page.evaluate(
                "void (previewServices.camera.requestPermission = () => Promise.reject(new Error('busy')))",
            );
            await addButton.click();
            await getButton(page, t('photos:takePhotos')).click();
            await waitForHeading(page, t('photos:camera.unavailable.title'));
            await capture(page, 'camera-unavailable');
            await getButton(page, t('back')).click();

            await addButton.click();
            await getRow(page, t('wardrobe:add.GarmentEditor.title')).click();
            await capture(page, 'editor-blank');
            await page.getByLabel(labels.categories.top, { exact: true }).click();
            await capture(page, 'types');
            await page.getByRole('radio', { name: labels.types.cardigan }).click();
            await getButton(page, t('photos:takePhotos')).scrollIntoViewIfNeeded();
            await capture(page, 'editor-illustration');
            for (const field of ['colours', 'material', 'care', 'occasions'] as const) {
                await getRow(page, `${t(`wardrobe:fields.${field}`)},`).click();
                await capture(page, field);
                await getButton(page, t('close')).click();
            }
            await getButton(page, t('wardrobe:editor.moreDetails')).click();
            await page.getByRole('textbox', { name: t('wardrobe:fields.price') }).fill('4,9,0');
            await getButton(page, t('save')).click();
            await scrollDown(page);
            await capture(page, 'details');

            await choosePhotos(page, getButton(page, t('photos:chooseFromLibrary')), [
                await renderGarmentPhoto(),
            ]);
            await getButton(page, t('photos:analysis.start')).scrollIntoViewIfNeeded();
            await capture(page, 'consent-off');
            await getButton(page, t('back')).click();
            await capture(page, 'discard-edits');
            await getButton(page, t('unsavedChanges.discard')).click();

            await getButton(page, t('wardrobe:add.Import.title')).click();
            await scrollDown(page);
            await capture(page, 'import-consent-off');
        },
    },
    {
        name: 'photograph',
        async run({ t, openApp, capture }) {
            const photo = await renderGarmentPhoto();
            const page = await openApp(
                { profile: CONSENTS, usage: { lifetimeGarmentPhotosAnalysed: 48 } },
                { prepare: (newPage) => installCamera(newPage, photo) },
            );
            await openTab(page, t('tabs.Wardrobe'));
            await getButton(page, t('wardrobe:add.title')).click();
            await page.route(ANALYSIS_URL, (route) => route.abort());
            await choosePhotos(page, getButton(page, t('photos:chooseFromLibrary')), [
                photo,
                await renderGarmentPhoto({ background: '#9FA8A3' }),
            ]);
            await getButton(page, t('tryAgain')).scrollIntoViewIfNeeded();
            await capture(page, 'analysis-failed');
            await page.unroute(ANALYSIS_URL);
            await getButton(page, t('tryAgain')).click();
            await capture(page, 'analysing');
            await waitForAnalysis(
                page.getByText(t('photos:analysis.complete')),
                getButton(page, t('tryAgain')),
            );
            await capture(page, 'analysed');
            await getButton(page, t('photos:adjust.action')).click();
            await getButton(page, t('photos:adjust.tiltRight')).click();
            await capture(page, 'adjust');
            await getButton(page, t('done')).click();
            await scrollDown(page);
            await capture(page, 'estimates');

            await getButton(page, t('photos:addAngle')).click();
            await page.waitForFunction("document.querySelector('video')?.currentTime > 1");
            await getButton(page, t('photos:camera.shutter')).click();
            await getButton(page, t('done')).waitFor();
            await capture(page, 'camera');
            await getButton(page, t('done')).click();
            await getButton(page, t('photos:analysis.start')).scrollIntoViewIfNeeded();
            await capture(page, 'limit-reached');

            await page.context().setOffline(true);
            await page.getByText(t('photos:analysis.offline')).scrollIntoViewIfNeeded();
            await capture(page, 'editor-offline');
            await getButton(page, t('save')).click();
            await getButton(page, new RegExp(t('photos:uploadPending'))).click();
            await capture(page, 'upload-pending');
        },
    },
    {
        name: 'import',
        async run({ t, openApp, capture }) {
            const page = await openApp({
                profile: CONSENTS,
                usage: { lifetimeGarmentPhotosAnalysed: 47 },
            });
            const photos = await Promise.all([
                renderGarmentPhoto({ colour: '#FAFAF8', background: '#F6F6F4' }),
                renderGarmentPhoto({ outline: 'trousers', colour: '#202C4D' }),
                renderGarmentPhoto({ colour: '#FAFAF8', stripeColour: '#1F1F23' }),
                renderGarmentPhoto({ colour: '#37864F' }),
            ]);
            await openTab(page, t('tabs.Wardrobe'));
            await getButton(page, t('wardrobe:add.Import.title')).click();
            await capture(page, 'import');
            await choosePhotos(page, getButton(page, t('photos:chooseFromLibrary')), [
                ...photos,
                Buffer.from('not a photo'),
            ]);
            const startButton = getButton(page, t('photos:import.start', { count: 5 }));
            await startButton.waitFor();
            await capture(page, 'import-cost');
            await page.context().setOffline(true);
            await page.getByText(t('photos:import.offline')).scrollIntoViewIfNeeded();
            await capture(page, 'import-offline');
            await startButton.click();
            const waitingDraft = page
                .getByRole('button', { name: t('wardrobe:drafts.pending') })
                .first();
            await waitingDraft.waitFor();
            await capture(page, 'import-paused');
            await waitingDraft.click();
            await capture(page, 'draft-waiting');
            await getButton(page, t('back')).click();

            await page.context().setOffline(false);
            await capture(page, 'import-progress');
            await page.getByText(t('wardrobe:drafts.hint')).waitFor({ timeout: IMPORT_TIMEOUT_MS });
            await capture(page, 'drafts');
            await getButton(page, t('wardrobe:drafts.discard')).click();
            await capture(page, 'discard-drafts');
            await getButton(page, t('cancel')).click();
            await getButton(page, t('wardrobe:drafts.reviewEach')).click();
            await capture(page, 'draft-review');
            await getButton(page, t('wardrobe:drafts.keepAndNext')).click();
            await page
                .getByRole('heading', { name: t('wardrobe:drafts.remaining', { count: 3 }) })
                .waitFor();
            await getButton(page, t('back')).click();
            await getButton(page, t('back')).click();
            await capture(page, 'drafts-card');

            await page.getByText(t('wardrobe:drafts.toReview', { count: 3 })).click();
            await getButton(page, t('wardrobe:drafts.reviewEach')).click();
            for (const count of [3, 2, 1]) {
                await page
                    .getByRole('heading', { name: t('wardrobe:drafts.remaining', { count }) })
                    .waitFor();
                await getButton(page, t('wardrobe:deletePiece')).click();
            }
            await page.getByText(t('wardrobe:drafts.doneTitle')).waitFor();
            await capture(page, 'drafts-done');
        },
    },
];
