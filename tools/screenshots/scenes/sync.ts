import type { Scene } from '../scene';

const FIRESTORE_URL_PATTERN = /\/v1\/projects\/.*\/documents/;

export const scenes: Scene[] = [
    {
        name: 'first-sync',
        async run({ openApp, capture, t }) {
            const page = await openApp(
                {},
                { prepare: (newPage) => newPage.route(FIRESTORE_URL_PATTERN, () => undefined) },
            );
            await page.getByRole('progressbar').waitFor();
            await capture(page, 'first-sync-loading');

            await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
            await page.reload();
            await page.getByText(t('sync:firstSync.failed')).waitFor();
            await capture(page, 'first-sync-failed');

            await page.unrouteAll({ behavior: 'ignoreErrors' });
            await page.getByLabel(t('tabs.Trips')).click();
            await page.context().setOffline(true);
            await page.getByText(t('sync:offline')).waitFor();
            await capture(page, 'offline');
        },
    },
];
