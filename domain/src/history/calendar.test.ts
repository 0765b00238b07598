import { getMonthStart, listMonthStarts, listMonthWeeks } from './calendar';

describe('calendar', () => {
    it('steps from the 31st to the start of a shorter month, across a year', () => {
        expect(getMonthStart('2026-12-31', 2)).toBe('2027-02-01');
    });

    it('lists the months between two dates, both included', () => {
        expect(listMonthStarts('2026-12-31', '2027-02-01')).toEqual([
            '2026-12-01',
            '2027-01-01',
            '2027-02-01',
        ]);
    });

    it.each([
        ['2027-02-01', 1, '2027-02-01', 4],
        ['2027-02-01', 0, '2027-01-31', 5],
        ['2027-05-01', 1, '2027-04-26', 6],
    ])(
        'covers %s from weekday %i, starting on %s, in %i weeks',
        (month, firstWeekday, firstDate, weekCount) => {
            const weeks = listMonthWeeks(month, firstWeekday);
            expect(weeks[0]?.[0]).toBe(firstDate);
            expect(weeks.map((week) => week.length)).toEqual(Array(weekCount).fill(7));
        },
    );
});
