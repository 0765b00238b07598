import type { Locator, Page } from 'playwright-core';

import { renderGarmentPhoto, renderLabelPhoto } from '../../dev/testing/factories/photoFactories';

const ANALYSIS_TIMEOUT_MS = 60_000;

/** Clicks `control`, and answers the file chooser that it opens with JPEG `photos`. */
export async function choosePhotos(page: Page, control: Locator, photos: Buffer[]): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(
        photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
}

/** A red T-shirt from the front and from the back, and its care label. */
export function renderThreeAngles(): Promise<Buffer[]> {
    return Promise.all([
        renderGarmentPhoto(),
        renderGarmentPhoto({ background: '#9FA8A3' }),
        renderLabelPhoto(['100% LINEN', 'MACHINE WASH 30°C', 'DO NOT BLEACH']),
    ]);
}

/** Retries once, as a user would: on a busy machine, a cold start can exceed the deadline. */
export async function waitForAnalysis(result: Locator, retryButton: Locator): Promise<void> {
    await result.or(retryButton).waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
    if (await retryButton.isVisible()) {
        await retryButton.click();
        await result.waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
    }
}
