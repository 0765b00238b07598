import { DAY_MS } from '@lapel/domain/core/dates';
import { screen } from '@testing-library/react-native';

import { buildGarment, buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import { buildSocks, buildWear } from '../../../../dev/testing/factories/laundryFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { getLaundryStates } from '../../../../dev/testing/screens/laundryScreens';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { selectDocuments } from '../sync/syncSelectors';
import { wearOutfit } from './wearThunks';

describe('Wear', () => {
    const pieces = [
        buildGarment(),
        buildGarment({ type: 'jeans' }),
        buildGarment({ type: 'boots' }),
    ];
    const socks = buildSocks(3);
    const outfit = buildOutfit(pieces, { status: 'saved' });

    async function renderOutfit(): Promise<RenderedApp> {
        const app = await renderApp({ garments: [...pieces, ...socks], outfits: [outfit] });
        await app.openScreen('Outfit', { outfitId: outfit.id });
        return app;
    }

    it('sends the basics that the user chose to Dirty and the rest to Being worn', async () => {
        const app = await renderOutfit();

        await pressControl('button', /Basics/);
        await pressControl('button', 'Increase: Navy socks');
        await pressControl('button', 'Done');
        await pressControl('button', 'Wear');

        expect(getLaundryStates(app, socks)).toEqual(['dirty', 'dirty', 'clean']);
        expect(getLaundryStates(app, pieces)).toEqual(['worn', 'worn', 'worn']);
    });

    it('restores the garments and the calendar on Undo', async () => {
        const app = await renderOutfit();

        await pressControl('button', 'Wear');
        await pressControl('button', 'Undo');

        expect(selectDocuments(app.store.getState(), 'garments')).toMatchObject([
            ...pieces,
            ...socks,
        ]);
        expect(selectDocuments(app.store.getState(), 'wears')).toEqual([]);
    });

    it('makes one transition, in one operation, when it is tapped twice', async () => {
        const { store } = await createTestStore({ garments: [...pieces, ...socks] });
        const suggestion = buildOutfit(pieces);

        const results = [1, 2].map(() => store.dispatch(wearOutfit(suggestion, {})).kind);

        expect(results).toEqual(['worn', 'alreadyWorn']);
        expect(store.getState().outbox.pending).toHaveLength(1);
    });

    it('names a suggested piece that became dirty, and changes nothing', async () => {
        const dirtyShirt = buildGarment({ laundryState: 'dirty' });
        const { store } = await createTestStore({ garments: [dirtyShirt, ...pieces] });

        const result = store.dispatch(wearOutfit(buildOutfit([dirtyShirt, ...pieces]), {}));

        expect(result).toMatchObject({ kind: 'unavailable', garments: [dirtyShirt] });
        expect(store.getState().outbox.pending).toEqual([]);
    });
});

describe('the next-day review', () => {
    const worn = { laundryState: 'worn', wearCountSinceWash: 1 } as const;
    const pieces = [buildGarment(worn), buildGarment({ ...worn, name: 'Jeans', type: 'jeans' })];
    const outfit = buildOutfit(pieces, { status: 'worn', wornAt: TEST_NOW - DAY_MS });
    const documents = {
        garments: pieces,
        outfits: [outfit],
        wears: [buildWear(pieces, '2027-01-11', { outfitId: outfit.id })],
    };

    it('sorts the outfit by its wear counts in one tap, and asks no more', async () => {
        const app = await renderApp(documents);

        await pressControl('button', 'Wash 1, put back 1');

        expect(getLaundryStates(app, pieces)).toEqual(['dirty', 'clean']);
        expect(screen.queryByText('Yesterday’s outfit')).toBeNull();
    });

    it('follows the user’s own choice for a piece', async () => {
        const app = await renderApp(documents);

        await pressControl('checkbox', 'Needs wash: Jeans');
        await pressControl('button', 'Move everything to Dirty');

        expect(getLaundryStates(app, pieces)).toEqual(['dirty', 'dirty']);
    });

    it('leaves the pieces as they are when it is dismissed', async () => {
        const app = await renderApp(documents);

        await pressControl('button', 'Don’t ask about this outfit');

        expect(getLaundryStates(app, pieces)).toEqual(['worn', 'worn']);
        expect(screen.queryByText('Yesterday’s outfit')).toBeNull();
    });
});
