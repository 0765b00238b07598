import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import { buildSmallWardrobe } from '../../../../dev/testing/factories/outfitFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import type { RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { renderStylistApp } from '../../../../dev/testing/screens/renderStylistApp';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import { selectDocuments } from '../sync/syncSelectors';

function listFeedback({ store }: RenderedApp) {
    return selectDocuments(store.getState(), 'feedback');
}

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
        await pressControl('button', 'Like');

        await pressControl('button', 'Undo');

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

        for (const tag of ['Got compliments', 'Too cold', 'Too warm']) {
            await pressControl('checkbox', tag);
        }

        expect(listFeedback(app)).toMatchObject([{ tags: ['compliments', 'tooWarm'] }]);
    });
});
