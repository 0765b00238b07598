import { updateDocument } from '@lapel/domain/sync/change';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildPlannedTrip } from '../../../../dev/testing/factories/tripFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import { renderTripApp } from '../../../../dev/testing/screens/tripScreens';
import { selectDocument } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';

describe('the trip editor', () => {
    async function pressDates(...labels: string[]): Promise<void> {
        await pressControl('button', /^Dates:/);
        for (const label of labels) {
            // A day's plan field, which comes before the calendar, has the same label.
            await userEvent.press(screen.getAllByLabelText(label).at(-1)!);
        }
    }

    it('names the fields that a new trip lacks', async () => {
        const { openScreen } = await renderApp();
        await openScreen('TripEditor', {});
        await pressControl('button', 'Save');
        expect(await screen.findByText('Choose the first and last day.')).toBeOnTheScreen();
        expect(screen.getByText(/^Search for a city and choose/)).toBeOnTheScreen();
    });

    it.each([
        [['Friday 22 January'], '22 Jan · 1 day'],
        [['Friday 22 January', 'Monday 25 January'], '22–25 Jan · 4 days'],
        [['Sunday 31 January', 'Monday 1 February'], '31 Jan – 1 Feb · 2 days'],
        [['Friday 22 January', 'Wednesday 20 January'], '20 Jan · 1 day'],
        [['Monday 11 January'], 'Tap the first day, then the last'],
    ])('answers taps on %j with "%s"', async (labels, expectedSummary) => {
        const { openScreen } = await renderApp();
        await openScreen('TripEditor', {});

        await pressDates(...labels);

        expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    });

    it('tells screen readers which days are in the trip', async () => {
        const { trip, openScreen } = await renderTripApp();
        await openScreen('TripEditor', { tripId: trip.id });

        await pressDates('Friday 22 January', 'Sunday 24 January');

        expect(screen.getByLabelText('Saturday 23 January')).toBeSelected();
        expect(screen.getByLabelText('Monday 25 January')).not.toBeSelected();
    });

    it('returns from the city search to the previous destination', async () => {
        const { trip, openScreen } = await renderTripApp();
        await openScreen('TripEditor', { tripId: trip.id });

        await pressControl('button', 'Destination: Lisbon');
        await pressControl('button', 'Keep Lisbon');

        expect(screen.getByLabelText('Destination: Lisbon')).toBeOnTheScreen();
    });

    it('keeps a destination that changed elsewhere while a plan was being edited', async () => {
        const { trip, store, openScreen } = await renderTripApp();
        await openScreen('TripEditor', { tripId: trip.id });
        await userEvent.paste(screen.getByLabelText('Friday 15 January'), 'Beach');
        await act(async () =>
            store.dispatch(
                commitChanges([updateDocument('trips', trip.id, { destinationName: 'Porto' })]),
            ),
        );

        await pressControl('button', 'Save');

        expect(selectDocument(store.getState(), 'trips', trip.id)).toMatchObject({
            destinationName: 'Porto',
            days: { '2027-01-15': { plan: 'Beach' } },
        });
    });

    it('refuses 31 days', async () => {
        const { trip, openScreen } = await renderTripApp();
        await openScreen('TripEditor', { tripId: trip.id });
        await pressDates('Monday 1 March', 'Wednesday 31 March');
        expect(screen.getByText('A trip can last 30 days at most.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Done')).toBeDisabled();
    });

    it('asks before new dates drop a plan, and keeps the others with their dates', async () => {
        const { trip, store, openScreen } = await renderTripApp({
            trip: buildPlannedTrip(['Flight', 'Wedding']),
        });
        const getDays = () => selectDocument(store.getState(), 'trips', trip.id)?.days;
        await openScreen('TripEditor', { tripId: trip.id });
        await pressDates('Saturday 16 January', 'Sunday 17 January');
        await pressControl('button', 'Done');
        await pressControl('button', 'Save');
        expect(await screen.findByText(/: Flight$/)).toBeOnTheScreen();
        expect(getDays()).toEqual(trip.days);

        await pressControl('button', 'Drop and save');
        expect(getDays()).toEqual({
            '2027-01-16': { plan: 'Wedding', outfitId: null },
            '2027-01-17': { plan: '', outfitId: null },
        });
    });
});
