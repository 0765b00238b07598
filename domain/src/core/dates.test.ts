import { getLocalDate, getLocalTimestamp, HOUR_MS, listDates } from './dates';

it('reads the date in the given zone', () => {
    const timestamp = Date.UTC(2027, 2, 13, 20);

    expect(getLocalDate(timestamp, 'Pacific/Auckland')).toBe('2027-03-14');
    expect(getLocalDate(timestamp, 'America/Los_Angeles')).toBe('2027-03-13');
});

it('gives 23 hours to the day on which summer time starts', () => {
    const durationMs =
        getLocalTimestamp('2027-03-29', 0, 'Europe/London') -
        getLocalTimestamp('2027-03-28', 0, 'Europe/London');

    expect(durationMs).toBe(23 * HOUR_MS);
});

it('lists dates across a leap day, both ends included', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual([
        '2028-02-28',
        '2028-02-29',
        '2028-03-01',
    ]);
});
