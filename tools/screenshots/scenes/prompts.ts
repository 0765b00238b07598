import {
    buildQuickPrompt,
    buildSmallWardrobe,
} from '../../../dev/testing/factories/outfitFactories';
import {
    pressButton,
    pressExactButton,
    toggleCheckbox,
    waitForHeading,
} from '../../../e2e/support/controls';
import type { Scene } from '../scene';
import { buildStylistUser, scrollToText, waitUntilToastHidden } from './support/steps';

export const scenes: Scene[] = [
    {
        name: 'quickPrompts',
        async run({ t, openApp, capture }) {
            const page = await openApp(buildStylistUser());
            await pressExactButton(page, t('prompts:title'));
            await capture(page, 'empty');
            await pressExactButton(page, t('prompts:add'));
            await capture(page, 'editor-new');
            await pressExactButton(page, t('save'));
            await capture(page, 'editor-invalid');
            await page
                .getByRole('textbox', { name: t('prompts:textLabel') })
                .fill(t('prompts:starters.work'));

            await pressExactButton(page, t('prompts:choosePieces'));
            await page.getByRole('textbox').last().fill('kimono');
            await waitForHeading(page, t('wardrobe:noMatches.title'));
            await capture(page, 'picker-no-matches');
            await page.getByRole('textbox').last().fill('shirt');
            await toggleCheckbox(page, 'White Oxford shirt');
            await toggleCheckbox(page, 'Sage linen shirt');
            await capture(page, 'picker');
            await pressExactButton(page, t('done'));
            await capture(page, 'editor-filled');
            await pressExactButton(page, t('save'));
            await capture(page, 'list');
            await waitUntilToastHidden(page, t);

            await page.getByText(t('prompts:pinnedCount', { count: 2 })).click();
            await scrollToText(page, t('outfits:states.missingSlots'));
            await capture(page, 'pinned-incomplete');
            await pressExactButton(page, t('outfits:states.fill'));
            await page.getByRole('button', { name: t('outfits:actions.dismiss') }).waitFor();
            await capture(page, 'pinned-completed');
        },
    },
    {
        name: 'pinnedDirty',
        async run({ t, openApp, capture }) {
            const pieces = buildSmallWardrobe({ whiteShirt: { laundryState: 'dirty' } });
            const prompt = buildQuickPrompt({
                text: t('prompts:starters.work'),
                pinnedItemIds: [pieces.whiteShirt.id],
            });
            const page = await openApp(
                buildStylistUser({
                    documents: { garments: Object.values(pieces), quickPrompts: [prompt] },
                }),
            );
            await pressButton(page, prompt.text);
            await waitForHeading(page, t('outfits:states.pinnedUnavailable'));
            await capture(page, 'pinned-dirty');
        },
    },
];
