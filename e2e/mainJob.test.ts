import type { Page } from 'playwright-core';

import { readDocuments } from '../dev/testing/emulator/emulatorUsers';
import { waitUntil } from '../dev/testing/waitUntil';
import { openPage } from './support/browser';
import { openTab, pressButton, waitForHeading } from './support/controls';
import { readResults, requestOutfits } from './support/outfits';
import { signIn, signUp } from './support/signUp';

const JACKET_NAME = 'Black leather jacket';
const GARMENT_NAMES = [
    'White shirt',
    'Burgundy wool sweater',
    'Navy trousers',
    'Blue jeans',
    'Brown leather boots',
    JACKET_NAME,
];

async function addGarment(page: Page, name: string): Promise<void> {
    await pressButton(page, 'Add to wardrobe');
    await page.getByRole('button', { name: /^Add without a photo/ }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await pressButton(page, 'Save');
    await page.getByRole('button', { name }).waitFor();
}

async function expectWornState(page: Page, wornNames: string[]): Promise<void> {
    await waitForHeading(page, 'Wearing today');
    await openTab(page, 'Wardrobe');
    await page.getByRole('button', { name: new RegExp(`^${JACKET_NAME}.*Dirty`) }).waitFor();
    for (const name of wornNames) {
        await page.getByRole('button', { name: new RegExp(`^${name}.*worn`, 'i') }).waitFor();
    }
}

it('signs up, adds clothes, wears a suggested outfit and finds it again on a second phone', async () => {
    const page = await openPage();
    const user = await signUp(page);
    await openTab(page, 'Wardrobe');
    await page.getByRole('button', { name: 'Add your first garment' }).waitFor();
    for (const name of GARMENT_NAMES) {
        await addGarment(page, name);
    }
    await page.getByRole('button', { name: JACKET_NAME }).click();
    await page.getByRole('tab', { name: 'Dirty' }).click();
    await pressButton(page, 'Back');

    await openTab(page, 'Home');
    await pressButton(page, 'Review and allow');
    await pressButton(page, 'Allow');
    await requestOutfits(page, 'dinner out tonight');
    const results = await readResults(page);
    for (const { pieceNames, reasons } of results) {
        expect(pieceNames.length).toBeGreaterThanOrEqual(3);
        expect(pieceNames).not.toContain(JACKET_NAME);
        expect(reasons).not.toEqual([]);
    }

    const wornNames = results.at(-1)!.pieceNames;
    await pressButton(page, 'Wear');
    await waitUntil(async () => expect(await readDocuments(user.uid, 'wears')).toHaveLength(1));

    await page.reload();
    await expectWornState(page, wornNames);
    const secondPage = await openPage();
    await signIn(secondPage, user);
    await expectWornState(secondPage, wornNames);
});
