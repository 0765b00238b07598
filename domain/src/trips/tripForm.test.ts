import { buildPlannedTrip, buildTrip } from '../../../dev/testing/factories/tripFactories';
import { getTripPhase, listDatesBeyondForecast, listRemainingDates } from './tripDates';
import { listDroppedPlanDates, toTripFields, toTripFormValues, tripFormSchema } from './tripForm';

describe('the dates of a trip', () => {
    it.each([
        ['equal dates', '2027-03-01', true],
        ['30 days', '2027-03-30', true],
        ['31 days', '2027-03-31', false],
        ['an end before the start', '2027-02-28', false],
    ])('%s: ending on %s is accepted: %s', (_title, endDate, isAccepted) => {
        const values = toTripFormValues(buildTrip());
        const dates = { startDate: '2027-03-01', endDate };
        expect(tripFormSchema.safeParse({ ...values, dates }).success).toBe(isAccepted);
    });

    it('follow the calendar of the destination', () => {
        const trip = buildTrip({
            timeZone: 'Pacific/Auckland',
            startDate: '2027-03-14',
            endDate: '2027-03-15',
        });
        const afternoonInLosAngeles = Date.parse('2027-03-14T15:00:00-07:00');
        expect(listRemainingDates(trip, afternoonInLosAngeles)).toEqual(['2027-03-15']);
        expect(getTripPhase(trip, Date.parse('2027-03-13T09:00:00-08:00'))).toBe('current');
    });

    it('have a forecast on today + 9 and none on today + 10', () => {
        const trip = buildTrip({ startDate: '2027-01-21', endDate: '2027-01-22' });
        expect(listDatesBeyondForecast(trip, Date.UTC(2027, 0, 12, 9))).toEqual(['2027-01-22']);
    });
});

describe('moving a trip', () => {
    const trip = buildPlannedTrip(['Flight', '', 'Wedding'], { startDate: '2027-03-01' });
    const form = tripFormSchema.parse({
        ...toTripFormValues(trip),
        dates: { startDate: '2027-03-03', endDate: '2027-03-04' },
    });

    it('keeps each plan with its date', () => {
        expect(toTripFields(form, trip.days).days).toEqual({
            '2027-03-03': { plan: 'Wedding', outfitId: null },
            '2027-03-04': { plan: '', outfitId: null },
        });
    });

    it('reports only the dropped dates that have a plan', () => {
        expect(listDroppedPlanDates(form)).toEqual(['2027-03-01']);
    });
});
