import { getLabels } from '@lapel/domain/labels/labels';
import type { Locator, Page } from 'playwright-core';

import { createDemoHistory } from '../../../dev/demo/demoHistory';
import { renderGarmentPhoto } from '../../../dev/testing/factories/photoFactories';
import { TEST_TIME_ZONE } from '../../../dev/testing/testTimeZone';
import { choosePhotos, renderThreeAngles, waitForAnalysis } from '../../../e2e/support/photos';
import type { Scene } from '../scene';

const CONSENTS = { aiConsent: true, photoConsent: true };
const IMPORT_TIMEOUT_MS = 90_000;

function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true }).last();
}

function getRow(page: Page, title: string): Locator {
    return getButton(page, new RegExp(`^${title}`));
}

async function scrollDown(page: Page): Promise<void> {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 3000);
}

/** Gives the page a camera that shows `photo`. */
function installCamera(page: Page, photo: Buffer): Promise<unknown> {
    return page.addInitScript(`navigator.mediaDevices.getUserMedia = async () => {
        const image = new Image();
        image.src = 'data:image/jpeg;base64,${photo.toString('base64')}';
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
            width: image.width,
            height: image.height,
        });
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
        return canvas.captureStream();
    }`);
}

export const scenes: Scene[] = [
    {
        name: 'browse',
        async run({ t, openApp, capture }) {
            const documents = createDemoHistory(Date.now(), TEST_TIME_ZONE);
            const page = await openApp({ documents });
            const search = page.getByRole('textbox', { name: t('search') });
            await page.getByLabel(t('tabs.Wardrobe'), { exact: true }).click();
            await search.waitFor();
            await capture(page, 'grid');

            await getButton(page, t('wardrobe:filter.title')).click();
            await page.getByRole('checkbox', { name: t('laundryStates.dirty') }).click();
            await capture(page, 'filters');
            await getButton(page, t('close')).click();
            await getButton(page, t('wardrobe:selection.start')).click();
            await getButton(page, t('selectAll')).click();
            await capture(page, 'selection');
            await getButton(page, t('cancel')).click();

            await search.fill('kimono');
            await capture(page, 'no-matches');
            await getButton(page, t('wardrobe:noMatches.action')).click();

            await search.fill('navy wool blazer');
            await getRow(page, 'Navy wool blazer').click();
            await capture(page, 'garment');
            await scrollDown(page);
            await capture(page, 'garment-facts');
            await getButton(page, t('back')).click();

            await search.fill('navy socks');
            await getRow(page, 'Navy socks').click();
            await capture(page, 'batch');
        },
    },
    {
        name: 'add-by-hand',
        async run({ t, language, openApp, capture }) {
            const labels = getLabels(language);
            const page = await openApp({});
            const addButton = getButton(page, t('wardrobe:add.title'));
            await page.getByLabel(t('tabs.Wardrobe'), { exact: true }).click();
            await addButton.waitFor();
            await capture(page, 'empty');
            await addButton.click();
            await capture(page, 'add');

            await getRow(page, t('wardrobe:add.BasicsBatch.title')).click();
            await capture(page, 'basics');
            await getButton(page, t('back')).click();

            await addButton.click();
            await getButton(page, t('photos:takePhotos')).click();
            await getButton(page, t('photos:chooseFromLibrary')).waitFor();
            await capture(page, 'camera-denied');
            await getButton(page, t('back')).click();

            await addButton.click();
            await getRow(page, t('wardrobe:add.GarmentEditor.title')).click();
            await capture(page, 'editor-blank');
            await page.getByRole('radio', { name: labels.categories.top }).click();
            await capture(page, 'types');
            await page.getByRole('radio', { name: labels.types.cardigan }).click();
            for (const field of ['colours', 'care'] as const) {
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
            await getButton(page, t('photos:analysis.start')).waitFor();
            await capture(page, 'consent-off');
        },
    },
    {
        name: 'photograph',
        async run({ t, openApp, capture }) {
            const photo = await renderGarmentPhoto();
            const page = await openApp(
                { profile: CONSENTS, usage: { lifetimeGarmentPhotosAnalysed: 47 } },
                { prepare: (newPage) => installCamera(newPage, photo) },
            );
            await page.getByLabel(t('tabs.Wardrobe'), { exact: true }).click();
            await getButton(page, t('wardrobe:add.title')).click();
            await choosePhotos(
                page,
                getButton(page, t('photos:chooseFromLibrary')),
                await renderThreeAngles(),
            );
            await getButton(page, t('photos:analysis.pending')).waitFor();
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
                renderGarmentPhoto(),
                renderGarmentPhoto({ outline: 'trousers', colour: '#202C4D' }),
                renderGarmentPhoto({ colour: '#FAFAF8', stripeColour: '#1F1F23' }),
                renderGarmentPhoto({ colour: '#37864F' }),
            ]);
            await page.getByLabel(t('tabs.Wardrobe'), { exact: true }).click();
            await getButton(page, t('wardrobe:add.Import.title')).click();
            await capture(page, 'import');
            await choosePhotos(page, getButton(page, t('photos:chooseFromLibrary')), [
                ...photos,
                Buffer.from('not a photo'),
            ]);
            const startButton = getButton(page, t('photos:import.start', { count: 5 }));
            await startButton.waitFor();
            await capture(page, 'import-cost');
            await startButton.click();
            await capture(page, 'import-progress');
            await page.getByText(t('wardrobe:drafts.hint')).waitFor({ timeout: IMPORT_TIMEOUT_MS });
            await capture(page, 'drafts');
            await getButton(page, t('wardrobe:drafts.reviewEach')).click();
            await capture(page, 'draft-review');
        },
    },
];
