import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Page } from 'playwright-core';

/** Taps `date` in the open calendar, whose test ids count months from 0. */
export async function chooseTripDate(page: Page, date: IsoDate): Promise<void> {
    const [year, month = 1, day] = date.split('-').map(Number);
    await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
}
