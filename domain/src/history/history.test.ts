import { buildGarment, buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { buildSocks, buildWear, indexById } from '../../../dev/testing/factories/laundryFactories';
import type { Garment } from '../garments/garment';
import { getAvailability } from './availability';
import { getMonthStart, listMonthWeeks } from './calendar';
import { getInsights } from './insights';

describe('availability', () => {
    it.each<[Partial<Garment>[], string, number]>([
        [[{}, { laundryState: 'worn' }], 'ready', 0],
        [[{ laundryState: 'dirty' }, { laundryState: 'washing' }, {}], 'inLaundry', 2],
        [[{ laundryState: 'dirty' }, { deletedAt: 1 }], 'removed', 1],
    ])('of a saved outfit with %j is %s', (fields, status, count) => {
        const garments = fields.map((overrides) => buildGarment(overrides));
        expect(
            getAvailability(buildOutfit(garments, { status: 'saved' }), indexById(garments)),
        ).toEqual({ status, count });
    });
});

describe('calendar', () => {
    it('steps from the 31st to the start of a shorter month, across a year', () => {
        expect(getMonthStart('2026-12-31', 2)).toBe('2027-02-01');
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

describe('insights', () => {
    const jeans = buildGarment({ type: 'jeans', colours: ['denim'], price: 90 });
    const shirt = buildGarment({ colours: ['lightBlue', 'white'], price: 40 });
    const dress = buildGarment({ type: 'dress', colours: ['red'], price: 200, lastWornAt: 5 });
    const coat = buildGarment({ type: 'coat', colours: ['burgundy'] });
    const socks = buildSocks(1);
    const garments = [jeans, shirt, dress, coat, ...socks];
    const wears = [
        buildWear([jeans, ...socks], '2026-10-01'),
        buildWear([jeans, shirt, ...socks], '2027-01-10'),
        buildWear([jeans, ...socks], '2027-01-11'),
        buildWear([jeans], '2027-01-11'),
    ];
    const insights = getInsights(garments, wears, '2027-01-01');

    it('ranks pieces by their days of wear in the period, without basics', () => {
        expect(insights.mostWorn).toEqual([
            { garment: jeans, value: 2 },
            { garment: shirt, value: 1 },
        ]);
    });

    it('lists the piece that has waited longest first among the least worn', () => {
        expect(insights.leastWorn.map(({ garment }) => garment)).toEqual([coat, dress]);
    });

    it('counts the pieces and days in use', () => {
        expect(insights).toMatchObject({ pieceCount: 4, wornPieceCount: 2, wornDayCount: 2 });
    });

    it('divides a price by every recorded wear, and skips pieces without one', () => {
        expect(insights.lowestCostPerWear).toEqual([
            { garment: jeans, value: 30 },
            { garment: shirt, value: 40 },
        ]);
    });

    it('compares the colour families owned with those worn', () => {
        expect(insights.colourMix).toEqual([
            { family: 'blue', ownedShare: 0.5, wornShare: 1 },
            { family: 'red', ownedShare: 0.5, wornShare: 0 },
        ]);
    });

    it('has no invalid share for a period without wears', () => {
        const { colourMix } = getInsights(garments, wears, '2027-02-01');
        expect(colourMix.map(({ wornShare }) => wornShare)).toEqual([0, 0]);
    });
});
