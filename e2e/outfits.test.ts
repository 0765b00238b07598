import { LIGHT_COLOURS } from '@lapel/app/src/styles/colours';
import type { Garment } from '@lapel/domain/garments/garment';
import { getRatingBand } from '@lapel/domain/outfits/rating';
import type { Page, Response } from 'playwright-core';

import { createRandomWardrobe } from '../dev/demo/randomWardrobe';
import { createTestUser } from '../dev/testing/emulator/emulatorUsers';
import { buildGarment } from '../dev/testing/factories/coreFactories';
import { buildSmallWardrobe } from '../dev/testing/factories/outfitFactories';
import { openSignedInPage } from './support/browser';
import { pressButton } from './support/controls';
import { readResults, requestOutfits } from './support/outfits';

const BAND_COLOURS = {
    red: LIGHT_COLOURS.ratingRed,
    amber: LIGHT_COLOURS.ratingAmber,
    green: LIGHT_COLOURS.ratingGreen,
};

async function openWithGarments(garments: Garment[]): Promise<Page> {
    return openSignedInPage(
        await createTestUser({ profile: { aiConsent: true }, documents: { garments } }),
    );
}

function waitForCall(page: Page, name: string): Promise<Response> {
    return page.waitForResponse(
        (response) => response.url().endsWith(`/${name}`) && response.request().method() === 'POST',
    );
}

function toCssColour(hex: string): string {
    return `rgb(${[1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(', ')})`;
}

/** Returns the score, having checked that the bar has the colour of its band. */
async function analyseOutfit(page: Page): Promise<number> {
    const response = waitForCall(page, 'rateOutfit');
    await page.getByRole('button', { name: /^Analyse/ }).click();
    expect((await response).ok()).toBe(true);
    const bar = page.getByRole('progressbar', { name: /out of 10/ });
    const score = parseFloat((await bar.getAttribute('aria-label'))!);
    const colour = await bar
        .locator('div')
        .evaluate((fill) => getComputedStyle(fill).backgroundColor);
    expect(colour).toBe(toCssColour(BAND_COLOURS[getRatingBand(score)]));
    return score;
}

it('leaves a dirty jacket out of every outfit, and gives each a reason', async () => {
    const { whiteShirt, blouse, trousers, skirt, loafers } = buildSmallWardrobe();
    const jacket = buildGarment({
        name: 'Leather jacket',
        type: 'jacket',
        colours: ['black'],
        laundryState: 'dirty',
    });
    const page = await openWithGarments([whiteShirt, blouse, trousers, skirt, loafers, jacket]);

    await requestOutfits(page, 'dinner out tonight');

    const results = await readResults(page);
    expect(results.length).toBeGreaterThan(1);
    for (const { pieceNames, reasons } of results) {
        expect(pieceNames).toContain(loafers.name);
        expect(pieceNames).not.toContain(jacket.name);
        expect(reasons).not.toEqual([]);
    }
    await page.getByText('2 left today').waitFor();
});

it('answers a request whose large wardrobe was sent deflated', async () => {
    const page = await openWithGarments(createRandomWardrobe({ seed: 1, garmentCount: 120 }));
    const responsePromise = waitForCall(page, 'suggestOutfits');

    await requestOutfits(page, 'work');

    const response = await responsePromise;
    expect(response.request().postDataJSON().data).toHaveProperty('deflatedInput');
    expect(response.ok()).toBe(true);
});

it('scores four filled slots in the right colour, and scores again after a swap', async () => {
    const runningShoes = buildGarment({
        name: 'Orange runners',
        type: 'runningShoes',
        colours: ['orange'],
    });
    const page = await openWithGarments([...Object.values(buildSmallWardrobe()), runningShoes]);
    await page.getByRole('button', { name: /^Build your outfit/ }).click();
    for (const name of ['White shirt', 'Navy trousers', 'Brown loafers', 'Outer', 'Grey blazer']) {
        await page.getByRole('checkbox', { name }).click();
    }
    const firstScore = await analyseOutfit(page);

    await pressButton(page, 'Brown loafers');
    await page.getByRole('checkbox', { name: 'Orange runners' }).click();
    const secondScore = await analyseOutfit(page);

    expect(firstScore).toBeLessThanOrEqual(10);
    expect(secondScore).toBeGreaterThanOrEqual(0);
    expect(secondScore).toBeLessThan(firstScore);
});
