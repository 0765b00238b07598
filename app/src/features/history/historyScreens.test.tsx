import { screen } from '@testing-library/react-native';

import { buildGarment, buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import { buildWear } from '../../../../dev/testing/factories/laundryFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import type { TestStoreOptions } from '../../../../dev/testing/testStore';
import { selectDocument, selectDocuments } from '../sync/syncSelectors';

const jeans = buildGarment({ name: 'Jeans', type: 'jeans', colours: ['denim'], price: 90 });
const cleanShirt = buildGarment({ name: 'Clean shirt' });
const dirtyShirt = buildGarment({ name: 'Dirty shirt', laundryState: 'dirty' });
const deletedShirt = buildGarment({ deletedAt: 1 });
const readyOutfit = buildOutfit([cleanShirt, jeans], { status: 'saved', headline: 'Office' });
const dirtyOutfit = buildOutfit([dirtyShirt, jeans], { status: 'saved', headline: 'Dinner' });
const brokenOutfit = buildOutfit([deletedShirt, jeans], { status: 'saved', headline: 'Party' });

const DOCUMENTS = {
    garments: [jeans, cleanShirt, dirtyShirt, deletedShirt],
    outfits: [readyOutfit, dirtyOutfit, brokenOutfit],
    wears: [
        buildWear([cleanShirt, jeans], '2027-01-04', { outfitId: readyOutfit.id, reviewedAt: 1 }),
        buildWear([dirtyShirt, jeans], '2027-01-05', { outfitId: dirtyOutfit.id, reviewedAt: 1 }),
        buildWear([deletedShirt, jeans], '2026-11-20', {
            outfitId: brokenOutfit.id,
            reviewedAt: 1,
        }),
    ],
};

async function renderOutfits(
    tab: string,
    options: TestStoreOptions = DOCUMENTS,
): Promise<RenderedApp> {
    const app = await renderApp(options);
    await app.openScreen('Tabs', { screen: 'Outfits' });
    await pressControl('tab', tab);
    return app;
}

function listWearDates({ store }: RenderedApp): string[] {
    return selectDocuments(store.getState(), 'wears').map(({ date }) => date);
}

describe('saved outfits', () => {
    it('says of each outfit whether it can be worn', async () => {
        await renderOutfits('Saved');

        expect(screen.getByRole('button', { name: /Office/ })).toHaveTextContent(/Ready to wear/);
        expect(screen.getByRole('button', { name: /Dinner/ })).toHaveTextContent(
            /1 in the laundry/,
        );
        expect(screen.getByRole('button', { name: /Party/ })).toHaveTextContent(/Item removed/);
    });

    it('filters to the outfits that are ready', async () => {
        await renderOutfits('Saved');

        await pressControl('checkbox', 'Ready to wear 1');

        expect(screen.getByText('Office')).toBeOnTheScreen();
        expect(screen.queryByText('Dinner')).toBeNull();
    });

    it.each([
        ['Build your outfit', 'Builder'],
        ['Style swipe', 'StyleSwipe'],
    ])('opens "%s" from an empty list', async (label, routeName) => {
        const { navigation } = await renderOutfits('Saved', {});

        await pressControl('button', label);

        expect(navigation.getCurrentRoute()?.name).toBe(routeName);
    });
});

describe('the calendar', () => {
    it('wears an earlier day’s outfit again today', async () => {
        const app = await renderOutfits('Calendar');

        await pressControl('button', 'Monday 4 January, 1 outfit');
        await pressControl('button', 'Wear again');

        expect(listWearDates(app)).toContain('2027-01-12');
        expect(selectDocument(app.store.getState(), 'garments', jeans.id)?.laundryState).toBe(
            'worn',
        );
    });

    it('offers a swap when a piece of that outfit is dirty', async () => {
        const { navigation } = await renderOutfits('Calendar');

        await pressControl('button', 'Tuesday 5 January, 1 outfit');
        await pressControl('button', 'Wear again');
        expect(screen.getByText('Not available: Dirty shirt.')).toBeOnTheScreen();
        await pressControl('button', 'Swap');

        expect(navigation.getCurrentRoute()?.params).toEqual({ outfitId: dirtyOutfit.id });
    });

    it('logs a saved outfit for a past day without moving its pieces', async () => {
        const app = await renderOutfits('Calendar');

        await pressControl('button', 'Thursday 7 January');
        await pressControl('button', /Dinner/);

        expect(listWearDates(app)).toContain('2027-01-07');
        expect(selectDocument(app.store.getState(), 'garments', jeans.id)?.laundryState).toBe(
            'clean',
        );
    });

    it('logs a past day from single pieces', async () => {
        await renderOutfits('Calendar', { garments: [jeans, dirtyShirt] });

        await pressControl('button', 'Monday 11 January');
        await pressControl('checkbox', /Dirty shirt/);
        await pressControl('button', 'Log 1 piece');

        expect(
            screen.getByRole('button', { name: 'Monday 11 January, 1 outfit' }),
        ).toBeOnTheScreen();
    });

    it('asks before the chosen pieces are discarded', async () => {
        await renderOutfits('Calendar', { garments: [jeans] });
        await pressControl('button', 'Monday 11 January');
        await pressControl('checkbox', /Jeans/);

        await pressControl('button', 'Back');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('offers to add a piece where there is nothing to log', async () => {
        const { navigation } = await renderOutfits('Calendar', {});

        await pressControl('button', 'Log an outfit');
        await pressControl('button', 'Add a piece');

        expect(navigation.getCurrentRoute()?.name).toBe('GarmentEditor');
    });

    it('shows "Item removed" on a past outfit that lost a piece', async () => {
        await renderOutfits('Calendar');

        await pressControl('button', 'Previous month');
        await pressControl('button', 'Previous month');
        await pressControl('button', 'Friday 20 November, 1 outfit');

        expect(screen.getByText('Item removed')).toBeOnTheScreen();
    });

    it('offers the way back to today in place of today’s outfit in an earlier month', async () => {
        await renderOutfits('Calendar');

        await pressControl('button', 'Previous month');
        expect(screen.queryByText('Nothing logged for this day.')).toBeNull();

        await pressControl('button', 'Back to today');
        expect(screen.getByText('Nothing logged for this day.')).toBeOnTheScreen();
    });

    it('removes an outfit from a day', async () => {
        const app = await renderOutfits('Calendar');

        await pressControl('button', 'Monday 4 January, 1 outfit');
        await pressControl('button', 'Remove from this day: Office');

        expect(listWearDates(app)).not.toContain('2027-01-04');
    });
});

describe('insights', () => {
    it('counts the wears of the chosen period', async () => {
        await renderOutfits('Insights');
        expect(screen.getByLabelText('Jeans, 2 wears')).toBeOnTheScreen();

        await pressControl('checkbox', 'All time');

        expect(screen.getByLabelText('Jeans, 3 wears')).toBeOnTheScreen();
    });

    it('shows the cost per wear in the phone’s currency', async () => {
        await renderOutfits('Insights');

        expect(screen.getByLabelText('Jeans, £30.00')).toBeOnTheScreen();
    });

    it('reads out the colour mix', async () => {
        await renderOutfits('Insights');

        expect(
            screen.getByLabelText('Blue: 33% of what you own, 50% of what you wear'),
        ).toBeOnTheScreen();
    });
});
