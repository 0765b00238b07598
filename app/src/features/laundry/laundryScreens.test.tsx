import { DAY_MS, MINUTE_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { createFinishWashChanges } from '@lapel/domain/laundry/washes';
import { deleteDocument } from '@lapel/domain/sync/change';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildGarment, buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import {
    buildGarments,
    buildSocks,
    buildWash,
    buildWear,
} from '../../../../dev/testing/factories/laundryFactories';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore, type TestStoreOptions } from '../../../../dev/testing/testStore';
import { buildPackingItem, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { selectDocuments, selectDocumentsById } from '../sync/syncSelectors';
import { commitChanges, syncNow } from '../sync/syncThunks';
import { selectWashes, type LaundryTab } from './laundrySelectors';
import { wearOutfit } from './wearThunks';

const DIRTY = { laundryState: 'dirty' } as const;

async function renderLaundry(
    options: TestStoreOptions,
    tab: LaundryTab = 'dirty',
): Promise<RenderedApp> {
    const app = await renderApp(options);
    await app.openScreen('Tabs', { screen: 'Laundry', params: { tab } });
    return app;
}

function getStates(
    { store }: Pick<RenderedApp, 'store'>,
    garments: Garment[],
): (string | undefined)[] {
    const garmentsById = selectDocumentsById(store.getState(), 'garments');
    return garments.map(({ id }) => garmentsById[id]?.laundryState);
}

async function startWashOfLights(): Promise<void> {
    await pressControl('button', 'Select all: Lights');
    await pressControl('button', /^Start wash/);
    await pressControl('button', 'Start timer');
}

async function restartApp(app: RenderedApp, elapsedMs: number): Promise<RenderedApp> {
    await act(() => app.store.dispatch(syncNow()));
    await screen.unmountAsync();
    app.store.dispose();
    app.services.clock.setNow(app.services.clock.now() + elapsedMs);
    return renderLaundry({ services: app.services });
}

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

        expect(getStates(app, socks)).toEqual(['dirty', 'dirty', 'clean']);
        expect(getStates(app, pieces)).toEqual(['worn', 'worn', 'worn']);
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
        const dirtyShirt = buildGarment(DIRTY);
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

        expect(getStates(app, pieces)).toEqual(['dirty', 'clean']);
        expect(screen.queryByText('Yesterday’s outfit')).toBeNull();
    });

    it('follows the user’s own choice for a piece', async () => {
        const app = await renderApp(documents);

        await pressControl('checkbox', 'Needs wash: Jeans');
        await pressControl('button', 'Move everything to Dirty');

        expect(getStates(app, pieces)).toEqual(['dirty', 'dirty']);
    });

    it('leaves the pieces as they are when it is dismissed', async () => {
        const app = await renderApp(documents);

        await pressControl('button', 'Don’t ask about this outfit');

        expect(getStates(app, pieces)).toEqual(['worn', 'worn']);
        expect(screen.queryByText('Yesterday’s outfit')).toBeNull();
    });
});

describe('Dirty', () => {
    it('moves exactly the 6 lights of 20 dirty pieces after Select all', async () => {
        const lights = buildGarments(6, DIRTY);
        const darks = buildGarments(14, { ...DIRTY, colours: ['black'] });
        const app = await renderLaundry({ garments: [...darks, ...lights] });

        await startWashOfLights();

        expect(getStates(app, lights)).toEqual(Array(6).fill('washing'));
        expect(getStates(app, darks)).toEqual(Array(14).fill('dirty'));
    });

    it('points out a red piece among whites, by its literal name, and leaves it out', async () => {
        const name = '<b>{{count}}</b> $t(x)';
        await renderLaundry({
            garments: [buildGarment(DIRTY), buildGarment({ ...DIRTY, name, colours: ['red'] })],
        });

        await pressControl('button', 'Select all: Lights');
        await pressControl('button', 'Select all: Colours');
        expect(screen.getByText(`Red can turn your whites pink: ${name}.`)).toBeOnTheScreen();
        await pressControl('button', 'Leave out');

        expect(screen.getByText('Start wash · 1 piece')).toBeOnTheScreen();
    });

    it('marks one pair of a batch clean without a timer', async () => {
        const socks = buildSocks(3, DIRTY);
        const app = await renderLaundry({ garments: socks });

        await pressControl('button', 'List each piece: Navy socks');
        await userEvent.press(screen.getAllByRole('checkbox', { name: /Navy socks/ })[0]!);
        await pressControl('button', 'Mark clean');

        expect(getStates(app, socks)).toEqual(['clean', 'dirty', 'dirty']);
    });

    it('says which piece an upcoming trip needs', async () => {
        const shirt = buildGarment(DIRTY);
        const trip = buildTrip();

        await renderLaundry({
            garments: [shirt],
            trips: [trip],
            packingItems: [buildPackingItem(trip.id, shirt.id)],
        });

        expect(screen.getByText('Needed for Lisbon on Friday')).toBeOnTheScreen();
    });

    it('takes in a basic that was marked worn by hand once midnight has passed', async () => {
        const socks = buildSocks(1, { laundryState: 'worn', lastWornAt: TEST_NOW });
        const app = await renderLaundry({ garments: socks });
        expect(getStates(app, socks)).toEqual(['worn']);

        expect(getStates(await restartApp(app, DAY_MS), socks)).toEqual(['dirty']);
    });

    it('warns of low stock on the screen and in one notification', async () => {
        const message = '2 pairs of socks left, wash by Thursday';
        const dirtySocks = [0, 1, 2].flatMap((dayCount) =>
            buildSocks(1, { ...DIRTY, lastWornAt: TEST_NOW - dayCount * DAY_MS }),
        );
        const app = await renderLaundry({ garments: [...dirtySocks, ...buildSocks(2)] });
        expect(screen.getByText(message)).toBeOnTheScreen();

        const { store } = await restartApp(app, DAY_MS);

        expect(selectDocuments(store.getState(), 'notifications')).toMatchObject([
            { body: message },
        ]);
    });
});

describe('Being worn', () => {
    it('puts back the selected piece, whatever its wear count', async () => {
        const shirts = buildGarments(2, { laundryState: 'worn', wearCountSinceWash: 1 });
        const app = await renderLaundry({ garments: shirts }, 'worn');

        await userEvent.press(screen.getAllByRole('checkbox')[0]!);
        await pressControl('button', 'Put back');

        expect(getStates(app, shirts)).toEqual(['clean', 'worn']);
    });
});

describe('the timer', () => {
    const endsAt = TEST_NOW + 45 * MINUTE_MS;
    const lights = buildGarments(2, DIRTY);
    const darks = buildWash(buildGarments(2, { colours: ['black'] }), TEST_NOW - 13 * MINUTE_MS);
    const runningDocuments = { garments: darks.garments, laundryLoads: [darks.load] };

    function expectNoTimer({ services }: RenderedApp): void {
        expect(services.lockScreenTimer.getCountdowns()).toEqual([]);
        expect(services.push.listScheduled()).toEqual([]);
    }

    it('runs beside another load, on the Lock Screen and with a finish notification', async () => {
        const { services } = await renderLaundry({
            ...runningDocuments,
            garments: [...lights, ...darks.garments],
        });

        await startWashOfLights();

        expect(services.lockScreenTimer.getCountdowns()).toMatchObject([
            { title: 'Darks' },
            { title: 'Lights', body: '2 pieces · ready at 09:45', endsAt },
        ]);
        expect(services.push.listScheduled()).toContainEqual(
            expect.objectContaining({ at: endsAt, title: 'Your wash is ready' }),
        );
    });

    it('shows the remaining time on Home', async () => {
        await renderApp(runningDocuments);

        expect(screen.getByText('Darks ready in 32 min')).toBeOnTheScreen();
    });

    it('opens Laundry from the Lock Screen', async () => {
        const { services, navigation } = await renderApp(runningDocuments);

        await act(async () => services.lockScreenTimer.pressCountdown());

        expect(navigation.getCurrentRoute()?.name).toBe('Laundry');
    });

    it.each([
        ['Done: Darks', 'clean'],
        ['Cancel wash: Darks', 'dirty'],
    ])('stops on "%s", which makes the pieces %s', async (label, state) => {
        const app = await renderLaundry(runningDocuments, 'washing');

        await pressControl('button', label);

        expect(getStates(app, darks.garments)).toEqual([state, state]);
        expectNoTimer(app);
    });

    it('returns when Done is undone', async () => {
        const { services } = await renderLaundry(runningDocuments);

        await pressControl('button', 'Done: Darks');
        await pressControl('button', 'Undo');

        expect(services.lockScreenTimer.getCountdowns()).toMatchObject([{ title: 'Darks' }]);
    });

    it('leaves the pieces in the wash, with one notification, when it ends while the app is killed', async () => {
        const firstRestart = await restartApp(
            await renderLaundry(runningDocuments),
            60 * MINUTE_MS,
        );
        const app = await restartApp(firstRestart, MINUTE_MS);

        expect(screen.getByText('2 pieces · ready to take out')).toBeOnTheScreen();
        expect(getStates(app, darks.garments)).toEqual(['washing', 'washing']);
        expect(selectDocuments(app.store.getState(), 'notifications')).toMatchObject([
            { title: 'Your wash is ready' },
        ]);
    });

    it('has its notification marked read on Done', async () => {
        const { store } = await restartApp(await renderLaundry(runningDocuments), 60 * MINUTE_MS);

        await pressControl('button', /^Done/);

        expect(selectDocuments(store.getState(), 'notifications')).toMatchObject([{ read: true }]);
    });

    it('runs, says so and notifies in the app when notifications are denied', async () => {
        const services = createTestServices();
        services.push.setIsPermitted(false);
        const app = await renderLaundry({ services, garments: lights });

        await startWashOfLights();
        expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
        const { store } = await restartApp(app, 45 * MINUTE_MS);

        expect(getStates({ store }, lights)).toEqual(['washing', 'washing']);
        expect(selectDocuments(store.getState(), 'notifications')).toHaveLength(1);
    });

    it('stops on the next pull after Done on another phone', async () => {
        const app = await renderLaundry(runningDocuments);
        const { store: otherStore } = await createTestStore({
            services: { ...createTestServices(), syncServer: app.services.syncServer },
        });

        otherStore.dispatch(
            commitChanges(
                createFinishWashChanges(selectWashes(otherStore.getState())[0]!, TEST_NOW),
            ),
        );
        await otherStore.dispatch(syncNow());
        await act(() => app.store.dispatch(syncNow()));

        expectNoTimer(app);
    });

    it('drops a deleted piece from the load, and Done does not restore it', async () => {
        const [deletedPiece, otherPiece] = darks.garments as [Garment, Garment];
        const { store } = await renderLaundry(runningDocuments);

        await act(async () =>
            store.dispatch(commitChanges([deleteDocument('garments', deletedPiece.id, TEST_NOW)])),
        );
        expect(screen.getByText('1 piece · ready at 09:32')).toBeOnTheScreen();
        await pressControl('button', 'Done: Darks');

        expect(selectDocuments(store.getState(), 'garments')).toMatchObject([
            { id: otherPiece.id, laundryState: 'clean' },
        ]);
    });
});
