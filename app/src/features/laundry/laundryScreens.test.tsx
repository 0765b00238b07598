import { DAY_MS } from '@lapel/domain/core/dates';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { buildGarments, buildSocks } from '../../../../dev/testing/factories/laundryFactories';
import { buildPackingItem, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import {
    getLaundryStates,
    renderLaundry,
    restartApp,
    startWashOfLights,
} from '../../../../dev/testing/screens/laundryScreens';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import { selectDocuments } from '../sync/syncSelectors';

const DIRTY = { laundryState: 'dirty' } as const;

describe('Dirty', () => {
    it('moves exactly the 6 lights of 20 dirty pieces after Select all', async () => {
        const lights = buildGarments(6, DIRTY);
        const darks = buildGarments(14, { ...DIRTY, colours: ['black'] });
        const app = await renderLaundry({ garments: [...darks, ...lights] });

        await startWashOfLights();

        expect(getLaundryStates(app, lights)).toEqual(Array(6).fill('washing'));
        expect(getLaundryStates(app, darks)).toEqual(Array(14).fill('dirty'));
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

    it('keeps the wash sheet closed after its last piece was left out', async () => {
        await renderLaundry({
            garments: [buildGarment(DIRTY), buildGarment({ ...DIRTY, care: ['dryCleanOnly'] })],
        });
        await pressControl('button', 'Select all: Dry clean only');
        await pressControl('button', /^Start wash/);

        await userEvent.press(screen.getAllByRole('button', { name: 'Leave out' }).at(-1)!);
        await pressControl('button', 'Select all: Lights');

        expect(screen.queryByText('Start timer')).toBeNull();
    });

    it('marks one pair of a batch clean without a timer', async () => {
        const socks = buildSocks(3, DIRTY);
        const app = await renderLaundry({ garments: socks });

        await pressControl('button', 'List each piece: Navy socks');
        await userEvent.press(screen.getAllByRole('checkbox', { name: /Navy socks/ })[0]!);
        await pressControl('button', 'Mark clean');

        expect(getLaundryStates(app, socks)).toEqual(['clean', 'dirty', 'dirty']);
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
        expect(getLaundryStates(app, socks)).toEqual(['worn']);

        expect(getLaundryStates(await restartApp(app, DAY_MS), socks)).toEqual(['dirty']);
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

    it('marks the low-stock notification as read once the socks are clean', async () => {
        const dirtySocks = [0, 1, 2].flatMap((dayCount) =>
            buildSocks(1, { ...DIRTY, lastWornAt: TEST_NOW - dayCount * DAY_MS }),
        );
        const { store } = await renderLaundry({ garments: [...dirtySocks, ...buildSocks(2)] });
        const listNotifications = () => selectDocuments(store.getState(), 'notifications');
        await waitFor(() => expect(listNotifications()).toMatchObject([{ read: false }]));

        await pressControl('button', /^Select all/);
        await pressControl('button', 'Mark clean');

        expect(listNotifications()).toMatchObject([{ read: true }]);
    });
});

describe('Being worn', () => {
    it('puts back the selected piece, whatever its wear count', async () => {
        const shirts = buildGarments(2, { laundryState: 'worn', wearCountSinceWash: 1 });
        const app = await renderLaundry({ garments: shirts }, 'worn');

        await userEvent.press(screen.getAllByRole('checkbox')[0]!);
        await pressControl('button', 'Put back');

        expect(getLaundryStates(app, shirts)).toEqual(['clean', 'worn']);
    });
});
