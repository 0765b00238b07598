import type { Language } from '@lapel/domain/core/language';
import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Page } from 'playwright-core';

/** Taps `date` in the open calendar. Its label must give the day before the month. */
export async function chooseTripDate(
    page: Page,
    date: IsoDate,
    language: Language = 'en',
): Promise<void> {
    const month = new Date(date).toLocaleDateString(language, { month: 'long', timeZone: 'UTC' });
    const name = new RegExp(` ${Number(date.slice(-2))}\\.? ${month}$`);
    await page.getByRole('dialog').getByRole('button', { name }).first().click();
}
