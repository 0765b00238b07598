import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildGarment, buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import {
    buildQuickPrompt,
    buildSmallWardrobe,
} from '../../../../dev/testing/factories/outfitFactories';
import type { RenderedApp } from '../../../../dev/testing/renderApp';
import { renderStylistApp, type StylistAppOptions } from '../../../../dev/testing/renderStylistApp';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import { selectDocuments } from '../sync/syncSelectors';

function pressButton(name: string | RegExp): Promise<void> {
    return userEvent.press(screen.getByRole('button', { name }));
}

async function toggleCheckboxes(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
        await userEvent.press(screen.getByRole('checkbox', { name }));
    }
}

function listFeedback({ store }: RenderedApp) {
    return selectDocuments(store.getState(), 'feedback');
}

describe('Build Your Outfit', () => {
    async function renderFilledBuilder(options?: StylistAppOptions): Promise<RenderedApp> {
        const app = await renderStylistApp(options);
        await app.openScreen('Builder');
        await toggleCheckboxes('White shirt', 'Navy trousers', 'Brown loafers');
        return app;
    }

    async function analyseOutfit(): Promise<number> {
        await pressButton(/^Analyse/);
        return (await screen.findByRole('progressbar', { name: /out of 10/ })).props[
            'aria-valuenow'
        ];
    }

    const runningShoes = buildGarment({
        name: 'Orange runners',
        type: 'runningShoes',
        colours: ['orange'],
    });
    const garments = [...Object.values(buildSmallWardrobe()), runningShoes];

    it('offers only clean pieces', async () => {
        const app = await renderStylistApp({
            garments: Object.values(buildSmallWardrobe({ blueShirt: { laundryState: 'dirty' } })),
        });

        await app.openScreen('Builder');

        expect(screen.getByRole('checkbox', { name: 'White shirt' })).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox', { name: 'Blue shirt' })).toBeNull();
    });

    it('says what changed after a swap', async () => {
        await renderFilledBuilder({ garments });
        const firstPercent = await analyseOutfit();

        await toggleCheckboxes('Orange runners');
        expect(screen.queryByRole('progressbar')).toBeNull();

        expect(await analyseOutfit()).toBeLessThan(firstPercent);
        expect(
            screen.getByText(/^Down \d\.\d since the last analysis\. Biggest change/),
        ).toBeOnTheScreen();
    });

    it('raises the score with the best swap', async () => {
        await renderFilledBuilder({ garments });
        await toggleCheckboxes('Orange runners');
        const firstPercent = await analyseOutfit();

        await pressButton('Try it');

        expect(await analyseOutfit()).toBeGreaterThan(firstPercent);
    });

    it('rates on the phone while offline', async () => {
        const app = await renderFilledBuilder();
        await act(async () => app.services.connectivity.setIsOnline(false));

        expect(await analyseOutfit()).toBeGreaterThan(0);
    });

    it('disables Analyse without AI consent, and still wears the outfit', async () => {
        const app = await renderFilledBuilder({ profile: { aiConsent: false } });
        expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();

        await pressButton('Wear');

        expect(selectDocuments(app.store.getState(), 'outfits')).toMatchObject([
            { source: 'builder', status: 'worn', rating: null },
        ]);
    });

    it('adds the rating to an outfit that was saved before its analysis', async () => {
        const app = await renderFilledBuilder();
        await pressButton('Save');

        const percent = await analyseOutfit();

        expect(selectDocuments(app.store.getState(), 'outfits')).toMatchObject([
            { status: 'saved', rating: percent / 10 },
        ]);
    });

    it('asks before leaving an unsaved outfit', async () => {
        await renderFilledBuilder();

        await pressButton('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});

describe('quick prompts', () => {
    it('replaces the starters with a saved prompt and its pinned pieces', async () => {
        const app = await renderStylistApp();
        await app.openScreen('QuickPromptEditor', {});

        fireEvent.changeText(screen.getByLabelText('Request'), '  Client meeting ');
        await toggleCheckboxes(/Grey blazer/);
        await pressButton('Save');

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
        await pressButton('Save');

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

        await pressButton('Edit: Work');
        await pressButton('Delete');
        expect(screen.getByText('Ask in one tap')).toBeOnTheScreen();
        await pressButton('Undo');

        expect(screen.getByRole('button', { name: 'Edit: Work' })).toBeOnTheScreen();
    });
});

describe('style swipe', () => {
    async function renderDeck(): Promise<RenderedApp> {
        const app = await renderStylistApp();
        await app.openScreen('StyleSwipe');
        return app;
    }

    async function dragCard(translationX: number): Promise<void> {
        await act(async () =>
            fireGestureHandler(getByGestureTestId('activeSwipeCard'), [
                { state: State.BEGAN },
                { state: State.ACTIVE, translationX },
                { state: State.END, translationX, velocityX: 0 },
            ]),
        );
    }

    it.each([
        [150, 'swipeLike'],
        [-150, 'swipeDislike'],
    ])('records a drag of %i points as %s', async (translationX, kind) => {
        const app = await renderDeck();

        await dragCard(translationX);

        await waitFor(() => expect(listFeedback(app)).toMatchObject([{ kind }]));
    });

    it('takes back the last answer', async () => {
        const app = await renderDeck();
        await pressButton('Like');

        await pressButton('Undo');

        expect(listFeedback(app)).toEqual([]);
        expect(screen.getByText('1 of 12')).toBeOnTheScreen();
    });

    it('ends after the last card', async () => {
        const app = await renderDeck();

        for (let count = 0; count < 12; count++) {
            fireEvent.press(screen.getByText('Dislike'));
        }

        expect(await screen.findByText('Lapel knows you a little better')).toBeOnTheScreen();
        expect(listFeedback(app)).toHaveLength(12);
    });
});

describe('wear feedback', () => {
    async function renderWornOutfit(): Promise<RenderedApp> {
        const { blouse, skirt } = buildSmallWardrobe();
        const outfit = buildOutfit([blouse, skirt], { status: 'worn', wornAt: TEST_NOW });
        const app = await renderStylistApp({ outfits: [outfit] });
        await app.openScreen('Outfit', { outfitId: outfit.id });
        await userEvent.press(screen.getByRole('radio', { name: 'Loved it' }));
        return app;
    }

    it('is recorded with one tap', async () => {
        const app = await renderWornOutfit();

        expect(listFeedback(app)).toMatchObject([
            { kind: 'loved', tags: [], pieces: [{ type: 'blouse' }, { type: 'skirt' }] },
        ]);
    });

    it('replaces the earlier answer for the same wear', async () => {
        const app = await renderWornOutfit();

        await userEvent.press(screen.getByRole('radio', { name: 'Fine' }));

        expect(listFeedback(app)).toMatchObject([{ kind: 'fine' }]);
    });

    it('keeps only the later of two opposite tags', async () => {
        const app = await renderWornOutfit();

        await toggleCheckboxes('Got compliments', 'Too cold', 'Too warm');

        expect(listFeedback(app)).toMatchObject([{ tags: ['compliments', 'tooWarm'] }]);
    });
});
