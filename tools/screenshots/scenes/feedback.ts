import { pressExactButton } from '../../../e2e/support/controls';
import type { Scene } from '../scene';
import { buildStylistUser } from './support/steps';

export const scenes: Scene[] = [
    {
        name: 'styleSwipe',
        async run({ t, openApp, capture }) {
            const page = await openApp(buildStylistUser());
            await page.getByText(t('home:swipeHint')).click();
            await pressExactButton(page, t('feedback:swipe.like'));
            await capture(page, 'swipe');
            await page.mouse.move(120, 300);
            await page.mouse.down();
            await page.mouse.move(210, 300, { steps: 5 });
            await capture(page, 'swipe-dragging');
            await page.mouse.move(120, 300, { steps: 5 });
            await page.mouse.up();

            while (!(await page.getByText(t('feedback:swipe.doneTitle')).isVisible())) {
                await pressExactButton(page, t('feedback:swipe.dislike'));
            }
            await capture(page, 'swipe-complete');
        },
    },
];
