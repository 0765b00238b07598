import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { buildSocks, buildWear } from '../../../dev/testing/factories/laundryFactories';
import { getInsights } from './insights';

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
