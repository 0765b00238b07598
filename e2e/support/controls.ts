import type { Page } from 'playwright-core';

/** Of several matches, presses the last, which is a dialog's where one is open. */
export function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name }).last().click();
}

export function waitForHeading(page: Page, name: string): Promise<void> {
    return page.getByRole('heading', { name }).waitFor();
}
