import type { Page } from 'playwright-core';

import { pressButton } from './controls';

export interface ShownOutfit {
    pieceNames: string[];
    reasons: string[];
}

/** From Home to a result screen that has outfits. */
export async function requestOutfits(page: Page, text: string): Promise<void> {
    await page.getByRole('textbox', { name: 'What are you dressing for?' }).fill(text);
    await pressButton(page, 'Suggest outfits');
    await page.getByRole('button', { name: 'Not for me' }).waitFor();
}

/** Reads each page of the result screen, and stays on the last. */
export async function readResults(page: Page): Promise<ShownOutfit[]> {
    const pageTabs = await page.getByRole('tab', { name: /^Outfit \d of/ }).all();
    const outfits: ShownOutfit[] = [];
    for (let index = 0; index < Math.max(1, pageTabs.length); index++) {
        await pageTabs[index]?.click();
        const pieceButtons = await page
            .getByRole('group', { name: 'Pieces' })
            .getByRole('button')
            .all();
        const pieceNames = await Promise.all(
            pieceButtons.map((button) => button.getAttribute('aria-label')),
        );
        outfits.push({
            pieceNames: pieceNames.flatMap((name) => name ?? []),
            reasons: await page.getByRole('listitem').allInnerTexts(),
        });
    }
    return outfits;
}
