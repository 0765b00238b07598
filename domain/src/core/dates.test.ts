import { getLocalDate, getLocalHour, getLocalTimestamp, HOUR_MS, listDates } from './dates';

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

it('reads midnight as hour 0 in a zone with a half-hour offset', () => {
    expect(getLocalHour(Date.UTC(2027, 0, 9, 18, 30), 'Asia/Kolkata')).toBe(0);
});

it('starts a day at 01:00 where summer time skips midnight', () => {
    expect(getLocalTimestamp('2027-03-14', 0, 'America/Havana')).toBe(Date.UTC(2027, 2, 14, 5));
});

it('gives the first start of an hour that the end of summer time repeats', () => {
    expect(getLocalTimestamp('2027-10-31', 1, 'Europe/London')).toBe(Date.UTC(2027, 9, 31, 0));
});

it('lists dates across a leap day, both ends included', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual([
        '2028-02-28',
        '2028-02-29',
        '2028-03-01',
    ]);
});
