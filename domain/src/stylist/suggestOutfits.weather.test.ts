import {
    buildHours,
    buildPiece,
    buildRequest,
    buildStylistContext,
    STYLIST_NOW,
} from '../../../dev/testing/factories/stylistFactories';
import {
    getBestOutfit,
    getSuggestion,
    listOutfits,
    markDirty,
    PIECES,
} from '../../../dev/testing/suggestions';
import { HOUR_MS } from '../core/dates';
import { rateOutfit } from './rateOutfit';

const { shirt, tShirt, sweater, jeans, skirt, coat, loafers, boots } = PIECES;

describe('weather', () => {
    it('dresses for tomorrow’s dinner, not for today', () => {
        const input = {
            context: buildStylistContext({ hours: buildHours([25, 8]) }),
            request: buildRequest({ occasion: 'dinner', dayOffset: 1 }),
        };

        expect(getSuggestion(input)).toMatchObject({
            weather: { date: '2027-01-13', minTempC: 8 },
        });
        expect(getBestOutfit(input).itemIds).toContain(coat.id);
    });

    it('leaves the coat and the sweater at home in the heat', () => {
        const { itemIds } = getBestOutfit({
            context: buildStylistContext({ hours: buildHours([30]) }),
        });

        expect(itemIds.filter((id) => id === coat.id || id === sweater.id)).toEqual([]);
    });

    it('reads "work" asked for at night as the next day', () => {
        const context = buildStylistContext({
            hours: buildHours([25, 8]),
            now: STYLIST_NOW + 15 * HOUR_MS,
        });

        expect(
            getSuggestion({ context, request: buildRequest({ occasion: 'work' }) }),
        ).toMatchObject({
            weather: { date: '2027-01-13' },
        });
    });

    it('chooses leather over suede and a rain layer, and names the hour of the rain', () => {
        const suedeBoots = buildPiece('boots', 'brown', { material: 'suede' });
        const raincoat = buildPiece('raincoat', 'navy');
        const hours = buildHours([14], { 8: { precipMm: 3, symbol: 'rain' } });

        const { itemIds, reasons } = getBestOutfit({
            garments: [shirt, jeans, coat, raincoat, suedeBoots, boots],
            context: buildStylistContext({ hours }),
        });

        expect(itemIds).toEqual(expect.arrayContaining([boots.id, raincoat.id]));
        expect(reasons).toContainEqual({
            factor: 'weather',
            text: expect.stringContaining('08:00'),
        });
    });

    it('gives the warmest outfit in a frost and says that the coat is in the laundry', () => {
        const { itemIds, gaps } = getBestOutfit({
            garments: markDirty([shirt, tShirt, sweater, jeans, skirt, coat, loafers, boots], coat),
            context: buildStylistContext({ hours: buildHours([-5]) }),
        });

        expect(itemIds).toEqual([sweater.id, shirt.id, jeans.id, boots.id]);
        expect(gaps).toEqual([
            {
                kind: 'tooCold',
                text: 'This won’t be warm enough for −5° at 08:00. The camel coat is in the laundry.',
            },
        ]);
    });

    it('says so when there is no forecast', () => {
        const { gaps } = getBestOutfit({ context: buildStylistContext() });

        expect(gaps.map(({ kind }) => kind)).toEqual(['noWeather']);
    });
});

describe('weather against looks', () => {
    const hoodie = buildPiece('hoodie', 'green');
    const raincoat = buildPiece('raincoat', 'orange');
    const sneakers = buildPiece('sneakers', 'white');
    const garments = [tShirt, shirt, hoodie, raincoat, jeans, sneakers];
    const coldDay = buildStylistContext({ hours: buildHours([3]) });
    const loudCoat = buildPiece('coat', 'orange', { pattern: 'checked' });
    const loudGarments = [
        loudCoat,
        buildPiece('dress', 'turquoise', { pattern: 'dotted' }),
        buildPiece('heels', 'red'),
    ];

    it('wears the only coat in the cold although it clashes', () => {
        const { itemIds } = getBestOutfit({ garments, context: coldDay });

        expect(itemIds).toEqual(expect.arrayContaining([raincoat.id, hoodie.id]));
    });

    it('offers no colder outfit for the sake of variety', () => {
        expect(listOutfits({ garments, context: coldDay })).toHaveLength(1);
    });

    it('wears the only rain layer in the rain although its colour is avoided', () => {
        const context = buildStylistContext({
            hours: buildHours([17], { 12: { precipMm: 3 } }),
            profile: { avoidColours: ['orange'] },
        });

        expect(getBestOutfit({ garments, context }).itemIds).toContain(raincoat.id);
    });

    it.each(['dinner', 'funeral', 'interview'] as const)(
        'wears a loud coat to a cold %s',
        (occasion) => {
            const request = buildRequest({ occasion });

            const { itemIds } = getBestOutfit({
                garments: loudGarments,
                context: coldDay,
                request,
            });

            expect(itemIds).toContain(loudCoat.id);
        },
    );

    it('leaves out a clashing layer that the weather does not need', () => {
        expect(getBestOutfit({ garments }).itemIds).not.toContain(raincoat.id);
    });

    it('leaves out a coat that the request excludes', () => {
        const request = buildRequest({ excludeTypes: ['raincoat'] });

        expect(getBestOutfit({ garments, context: coldDay, request }).itemIds).not.toContain(
            raincoat.id,
        );
    });

    it('does not advise the builder to take the coat off', () => {
        const { bestSwap } = rateOutfit({
            garments: loudGarments,
            itemIds: loudGarments.map(({ id }) => id),
            context: coldDay,
            request: buildRequest(),
        });

        expect(bestSwap).toBeNull();
    });
});
