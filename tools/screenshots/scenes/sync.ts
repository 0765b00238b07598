import { openTab, pressButton } from '../../../e2e/support/controls';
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
            await openTab(page, t('tabs.Trips'));
            await page.context().setOffline(true);
            await page.getByText(t('sync:offline')).waitFor();
            await capture(page, 'offline');
        },
    },
    {
        name: 'failures',
        async run({ openApp, capture, t }) {
            const page = await openApp({});
            await page.route(/documents:commit/, (route) =>
                route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
            );
            await pressButton(page, t('preferences:title'));
            await page.getByText('°F').click();
            await pressButton(page, t('back'));
            const banner = page.getByText(t('sync:rejected', { count: 1 }));
            await banner.waitFor();
            await capture(page, 'rejected-banner');
            await banner.click();
            await capture(page, 'rejected-operations');
            await pressButton(page, t('sync:discard'));
            await page.getByText(t('sync:discardTitle')).waitFor();
            await capture(page, 'discard-question');
            await pressButton(page, t('sync:discard'));
            await page.getByText(t('sync:emptyTitle')).waitFor();
            await capture(page, 'rejected-empty');

            await page.evaluate("previewServices.keyValueStorage.setItem('persist:lapel', '{')");
            await page.reload();
            await page.getByText(t('loadFailure.title')).waitFor();
            await capture(page, 'load-failure');
        },
    },
];
