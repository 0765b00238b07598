import { act, fireEvent, screen } from '@testing-library/react-native';

import {
    buildQuickPrompt,
    buildSmallWardrobe,
} from '../../../../dev/testing/factories/outfitFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { renderStylistApp } from '../../../../dev/testing/screens/renderStylistApp';
import { selectDocuments } from '../sync/syncSelectors';

describe('quick prompts', () => {
    it('replaces the starters with a saved prompt and its pinned pieces', async () => {
        const app = await renderStylistApp();
        await app.openScreen('QuickPromptEditor', {});

        fireEvent.changeText(screen.getByLabelText('Request'), '  Client meeting ');
        await pressControl('button', 'Choose pieces');
        await pressControl('checkbox', /Grey blazer/);
        await pressControl('button', 'Done');
        await pressControl('button', 'Save');

        expect(await screen.findByRole('button', { name: 'Client meeting' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Office day' })).toBeNull();
        expect(selectDocuments(app.store.getState(), 'quickPrompts')).toMatchObject([
            { text: 'Client meeting', pinnedItemIds: ['blazer'] },
        ]);
    });

    it.each([
        ['only spaces', '   '],
        ['201 characters', 'a'.repeat(201)],
    ])('refuses a text of %s', async (_description, text) => {
        const app = await renderStylistApp();
        await app.openScreen('QuickPromptEditor', {});

        fireEvent.changeText(screen.getByLabelText('Request'), text);
        await pressControl('button', 'Save');

        expect(await screen.findByText('Enter 1 to 200 characters.')).toBeOnTheScreen();
    });

    it('no longer counts a pinned piece that was deleted', async () => {
        const app = await renderStylistApp({
            garments: Object.values(buildSmallWardrobe({ skirt: { deletedAt: 1 } })),
            quickPrompts: [buildQuickPrompt({ pinnedItemIds: ['skirt', 'blouse'] })],
        });

        await app.openScreen('QuickPrompts');

        expect(screen.getByText('1 pinned piece')).toBeOnTheScreen();
    });

    it('deletes a prompt and restores it with Undo', async () => {
        const app = await renderStylistApp({ quickPrompts: [buildQuickPrompt()] });
        await app.openScreen('QuickPrompts');

        await pressControl('button', 'Edit: Work');
        await pressControl('button', 'Delete');
        expect(screen.getByText('Ask in one tap')).toBeOnTheScreen();
        await pressControl('button', 'Undo');

        expect(screen.getByRole('button', { name: 'Edit: Work' })).toBeOnTheScreen();
    });

    it('returns from the picker with the choice and no question on the system’s Back', async () => {
        const app = await renderStylistApp();
        await app.openScreen('QuickPromptEditor', {});
        await pressControl('button', 'Choose pieces');
        await pressControl('checkbox', /Grey blazer/);

        await act(async () => app.navigation.goBack());

        expect(screen.getByRole('img', { name: 'Grey blazer' })).toBeOnTheScreen();
        expect(screen.queryByText('Discard your changes?')).toBeNull();
    });

    it('asks before leaving with an unsaved choice of pieces', async () => {
        const app = await renderStylistApp();
        await app.openScreen('QuickPromptEditor', {});
        await pressControl('button', 'Choose pieces');
        await pressControl('checkbox', /Grey blazer/);
        await pressControl('button', 'Done');

        await pressControl('button', 'Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});
