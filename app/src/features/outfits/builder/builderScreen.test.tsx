import { act, screen, userEvent } from '@testing-library/react-native';

import { buildGarment } from '../../../../../dev/testing/factories/coreFactories';
import { buildSmallWardrobe } from '../../../../../dev/testing/factories/outfitFactories';
import { pressControl } from '../../../../../dev/testing/screens/controls';
import type { RenderedApp } from '../../../../../dev/testing/screens/renderApp';
import {
    renderStylistApp,
    type StylistAppOptions,
} from '../../../../../dev/testing/screens/renderStylistApp';
import { selectDocuments } from '../../sync/syncSelectors';

async function toggleCheckboxes(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
        await userEvent.press(screen.getByRole('checkbox', { name }));
    }
}

describe('Build Your Outfit', () => {
    async function renderFilledBuilder(options?: StylistAppOptions): Promise<RenderedApp> {
        const app = await renderStylistApp(options);
        await app.openScreen('Builder');
        await toggleCheckboxes('White shirt', 'Navy trousers', 'Brown loafers');
        return app;
    }

    async function readRatingPercent(): Promise<number> {
        const bar = await screen.findByRole('progressbar', { name: /out of 10/ });
        return bar.props['aria-valuenow'];
    }

    async function analyseOutfit(): Promise<number> {
        await pressControl('button', /^Analyse/);
        return readRatingPercent();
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

        await pressControl('button', 'Try it');

        expect(await readRatingPercent()).toBeGreaterThan(firstPercent);
    });

    it('rates on the phone while offline', async () => {
        const app = await renderFilledBuilder();
        await act(async () => app.services.connectivity.setIsOnline(false));

        expect(await analyseOutfit()).toBeGreaterThan(0);
    });

    it('disables Analyse without AI consent, and still wears the outfit', async () => {
        const app = await renderFilledBuilder({ profile: { aiConsent: false } });
        expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();

        await pressControl('button', 'Wear');

        expect(selectDocuments(app.store.getState(), 'outfits')).toMatchObject([
            { source: 'builder', status: 'worn', rating: null },
        ]);
    });

    it('adds the rating to an outfit that was saved before its analysis', async () => {
        const app = await renderFilledBuilder();
        await pressControl('button', 'Save');

        const percent = await analyseOutfit();

        expect(selectDocuments(app.store.getState(), 'outfits')).toMatchObject([
            { status: 'saved', rating: percent / 10 },
        ]);
    });

    it('asks before leaving an unsaved outfit', async () => {
        await renderFilledBuilder();

        await pressControl('button', 'Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('lists a slot’s current piece first', async () => {
        const app = await renderStylistApp();

        await app.openScreen('Builder', { itemIds: ['blouse', 'skirt'] });

        const [firstTile] = screen.getAllByRole('checkbox', { name: /shirt|blouse/ });
        expect(firstTile).toHaveAccessibleName('Cream blouse');
    });

    it('leads to Laundry when nothing is clean', async () => {
        const app = await renderStylistApp({ garments: [buildGarment({ laundryState: 'dirty' })] });
        await app.openScreen('Builder');

        await pressControl('button', 'Open Laundry');

        expect(app.navigation.getCurrentRoute()?.name).toBe('Laundry');
    });
});
