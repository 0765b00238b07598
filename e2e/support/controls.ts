import type { Locator, Page } from 'playwright-core';

/** Matches `name` exactly. Of several matches it is the last, which is that of the top screen. */
export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true }).last();
}

export function pressExactButton(page: Page, name: string | RegExp): Promise<void> {
    return getButton(page, name).click();
}

/** Presses the last button whose name contains `name`, which is a dialog's where one is open. */
export function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name }).last().click();
}

export function toggleCheckbox(page: Page, name: string): Promise<void> {
    return page.getByRole('checkbox', { name }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
    return page.getByRole('tab', { name, exact: true }).click();
}

export function waitForHeading(page: Page, name: string): Promise<void> {
    return page.getByRole('heading', { name }).waitFor();
}

/** The app then reads its clock and pulls. */
export async function returnToForeground(page: Page): Promise<void> {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
