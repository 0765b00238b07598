import {
    buildHours,
    buildPiece,
    buildRequest,
    buildStylistContext,
} from '../../../dev/testing/factories/stylistFactories';
import type { Garment } from '../garments/garment';
import { getRatingBand, roundRating } from '../outfits/rating';
import type { OutfitInput } from './inputs';
import { preparePieces } from './pieces/piece';
import { rankAlternatives } from './rankAlternatives';
import { rateOutfit } from './rateOutfit';
import { createScorer } from './scoring/scorer';

const shirt = buildPiece('shirt', 'white');
const blazer = buildPiece('blazer', 'navy');
const trousers = buildPiece('trousers', 'grey');
const loafers = buildPiece('loafers', 'brown');
const runningShoes = buildPiece('runningShoes', 'orange');
const jeans = buildPiece('jeans', 'denim');
const sneakers = buildPiece('sneakers', 'white');

function buildInput(outfit: Garment[], overrides: Partial<OutfitInput> = {}): OutfitInput {
    return {
        garments: outfit,
        itemIds: outfit.map(({ id }) => id),
        request: buildRequest(),
        context: buildStylistContext(),
        ...overrides,
    };
}

describe('calibration', () => {
    it.each<[string, Garment[]]>([
        ['a blazer, shirt, trousers and loafers', [blazer, shirt, trousers, loafers]],
        ['a T-shirt, jeans and sneakers', [buildPiece('tShirt', 'white'), jeans, sneakers]],
        ['a black dress and heels', [buildPiece('dress', 'black'), buildPiece('heels', 'black')]],
        [
            'camel over black',
            [
                buildPiece('coat', 'camel'),
                buildPiece('turtleneck', 'black'),
                jeans,
                buildPiece('boots', 'black'),
            ],
        ],
        [
            'a polo, chinos and loafers',
            [buildPiece('polo', 'navy'), buildPiece('chinos', 'beige'), loafers],
        ],
        [
            'a suit and tie',
            [
                blazer,
                shirt,
                buildPiece('trousers', 'navy'),
                buildPiece('dressShoes', 'brown'),
                buildPiece('tie', 'burgundy'),
            ],
        ],
    ])('rates %s green', (_name, outfit) => {
        expect(getRatingBand(rateOutfit(buildInput(outfit)).rating)).toBe('green');
    });

    it.each<[string, Garment[]]>([
        [
            'three clashing colours',
            [
                buildPiece('tShirt', 'orange'),
                buildPiece('chinos', 'green'),
                buildPiece('sneakers', 'purple'),
            ],
        ],
        [
            'a blazer, joggers and dress shoes',
            [
                blazer,
                buildPiece('sportsTop', 'red'),
                buildPiece('joggers', 'grey'),
                buildPiece('dressShoes', 'black'),
            ],
        ],
        [
            'a puffer jacket, shorts and sandals',
            [
                buildPiece('pufferJacket', 'black'),
                shirt,
                buildPiece('shorts', 'beige'),
                buildPiece('sandals', 'tan'),
            ],
        ],
        [
            'red florals with green checks',
            [
                buildPiece('blouse', 'red', { pattern: 'floral' }),
                buildPiece('skirt', 'green', { pattern: 'checked' }),
                loafers,
            ],
        ],
    ])('rates %s red', (_name, outfit) => {
        expect(getRatingBand(rateOutfit(buildInput(outfit)).rating)).toBe('red');
    });

    it('rates a good summer outfit red in a frost', () => {
        const context = buildStylistContext({ hours: buildHours([-2]) });

        const { rating, weakest } = rateOutfit(buildInput([shirt, jeans, sneakers], { context }));

        expect([getRatingBand(rating), weakest?.factor]).toEqual(['red', 'weather']);
    });

    it.each([
        [4.94, 4.9, 'red'],
        [4.96, 5, 'amber'],
        [7.44, 7.4, 'amber'],
        [7.46, 7.5, 'green'],
    ])('shows %d as %d in %s', (rating, displayedRating, band) => {
        expect([roundRating(rating), getRatingBand(rating)]).toEqual([displayedRating, band]);
    });
});

describe('analysis', () => {
    const outfit = [blazer, shirt, trousers, runningShoes];
    const garments = [...outfit, loafers, sneakers];

    it('gives the rating that the search uses', () => {
        const { context, request } = buildInput(outfit);

        const rating = createScorer(context, request).getRating(preparePieces(outfit));

        expect(rateOutfit(buildInput(outfit)).rating).toBe(roundRating(rating));
    });

    it('names the piece behind the weakest factor', () => {
        expect(rateOutfit(buildInput(outfit)).weakest?.text).toContain('running shoes');
    });

    it('proposes the swap that raises the rating most, with the rating that it gives', () => {
        expect(rateOutfit(buildInput(outfit, { garments })).bestSwap).toEqual({
            removeId: runningShoes.id,
            addId: loafers.id,
            rating: rateOutfit(buildInput([blazer, shirt, trousers, loafers])).rating,
            text: 'Swap the running shoes for the brown loafers.',
        });
    });

    it('proposes adding what an incomplete outfit lacks', () => {
        const { bestSwap, weakest } = rateOutfit(buildInput([shirt, loafers], { garments }));

        expect(weakest?.text).toBe('This outfit still needs trousers or a skirt.');
        expect(bestSwap).toMatchObject({ removeId: null, addId: trousers.id });
    });

    it('finds no fault with a sound outfit', () => {
        expect(rateOutfit(buildInput([blazer, shirt, trousers, loafers])).weakest).toBeNull();
    });

    it('refuses ids that name no garment', () => {
        expect(() => rateOutfit(buildInput(outfit, { itemIds: ['unknown'] }))).toThrow(
            expect.objectContaining({ reason: 'invalidInput' }),
        );
    });

    it('ranks the clean alternatives for one piece, best first', () => {
        const dirtyBoots = buildPiece('boots', 'brown', { laundryState: 'dirty' });
        const input = buildInput(outfit, { garments: [...garments, dirtyBoots] });

        const alternatives = rankAlternatives(input, runningShoes.id);

        expect(alternatives.map(({ garmentId }) => garmentId)).toEqual([loafers.id, sneakers.id]);
    });

    it('offers a clean identical piece for a batch piece that got dirty', () => {
        const dirtyTop = buildPiece('tShirt', 'white', { batchId: 'batch', laundryState: 'dirty' });
        const cleanTop = buildPiece('tShirt', 'white', { batchId: 'batch' });
        const input = buildInput([dirtyTop, jeans], { garments: [dirtyTop, cleanTop, jeans] });

        expect(rankAlternatives(input, dirtyTop.id)).toMatchObject([{ garmentId: cleanTop.id }]);
    });
});
