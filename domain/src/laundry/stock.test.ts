import { buildSocks, buildWear } from '../../../dev/testing/factories/laundryFactories';
import { addDaysToDate, DAY_MS } from '../core/dates';
import type { Garment } from '../garments/garment';
import { listLowStock, type LowStock } from './stock';

const TUESDAY = '2027-01-12';
const NOW = Date.UTC(2027, 0, 12, 9);

/** One pair was worn on each of `daysAgo` and is now dirty. */
function findSockStock(daysAgo: number[], otherSocks: Garment[]): LowStock | undefined {
    const dirtySocks = daysAgo.flatMap((dayCount) =>
        buildSocks(1, { laundryState: 'dirty', lastWornAt: NOW - dayCount * DAY_MS }),
    );
    const wears = daysAgo.map((dayCount, index) =>
        buildWear([dirtySocks[index]!], addDaysToDate(TUESDAY, -dayCount)),
    );
    return listLowStock({
        garments: [...dirtySocks, ...otherSocks],
        wears,
        today: TUESDAY,
        timeZone: 'UTC',
    })[0];
}

it('asks for a wash by the day on which the last pair is worn', () => {
    expect(findSockStock([0, 1, 2, 3], buildSocks(2))).toMatchObject({
        type: 'socks',
        cleanCount: 2,
        washByDate: '2027-01-14',
    });
});

it('counts a pair for today while none has been worn yet', () => {
    expect(findSockStock([1, 2, 3], buildSocks(2))?.washByDate).toBe('2027-01-13');
});

it('asks for a wash today when none is left', () => {
    expect(findSockStock([1, 2, 3], [])).toMatchObject({ cleanCount: 0, washByDate: TUESDAY });
});

it('finds the same stock sufficient for someone who wears socks twice a week', () => {
    expect(findSockStock([0, 4, 7, 11], buildSocks(2))).toBeUndefined();
});

it('estimates no rate from two days', () => {
    expect(findSockStock([0, 1], buildSocks(1))).toBeUndefined();
});

it('counts the pairs in the wash as supply', () => {
    expect(findSockStock([0, 1, 2], buildSocks(5, { laundryState: 'washing' }))).toBeUndefined();
});

it('learns the rate from basics that were marked worn by hand', () => {
    const garments = [0, 1, 2].flatMap((dayCount) =>
        buildSocks(1, { laundryState: 'dirty', lastWornAt: NOW - dayCount * DAY_MS }),
    );
    expect(listLowStock({ garments, wears: [], today: TUESDAY, timeZone: 'UTC' })).toHaveLength(1);
});

it('keeps the shortage id while the stock shrinks', () => {
    const earlierStock = findSockStock([1, 2, 3], buildSocks(2))!;
    expect(findSockStock([0, 1, 2, 3], buildSocks(1))?.shortageId).toBe(earlierStock.shortageId);
});
