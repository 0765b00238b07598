import { MINUTE_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { createFinishWashChanges } from '@lapel/domain/laundry/washes';
import { deleteDocument } from '@lapel/domain/sync/change';
import { act, screen } from '@testing-library/react-native';

import { buildGarments, buildWash } from '../../../../dev/testing/factories/laundryFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import {
    getLaundryStates,
    renderLaundry,
    restartApp,
    startWashOfLights,
} from '../../../../dev/testing/screens/laundryScreens';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { selectDocuments } from '../sync/syncSelectors';
import { commitChanges, syncNow } from '../sync/syncThunks';
import { selectWashes } from './laundrySelectors';

describe('the timer', () => {
    const endsAt = TEST_NOW + 45 * MINUTE_MS;
    const lights = buildGarments(2, { laundryState: 'dirty' });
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

        expect(getLaundryStates(app, darks.garments)).toEqual([state, state]);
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
        expect(getLaundryStates(app, darks.garments)).toEqual(['washing', 'washing']);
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

        expect(getLaundryStates({ store }, lights)).toEqual(['washing', 'washing']);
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
