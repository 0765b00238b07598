import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import type { GarmentType } from '../garments/garmentTypes';
import type { OutfitAnalysis } from '../stylist/results';
import {
    type BuilderSlot,
    compareAnalyses,
    createPlacements,
    findEmptyRequiredSlot,
    type Placement,
    togglePlacement,
} from './builder';
import { FACTORS } from './outfit';

function buildPlacement(slot: BuilderSlot, type: GarmentType): Placement {
    return { slot, garment: buildGarment({ type }) };
}

function buildAnalysis(
    rating: number,
    scores: Partial<OutfitAnalysis['factorScores']> = {},
): OutfitAnalysis {
    const defaultScores = Object.fromEntries(FACTORS.map((factor) => [factor, 5]));
    return { rating, factorScores: { ...defaultScores, ...scores } } as OutfitAnalysis;
}

const shirt = buildPlacement('top', 'shirt');
const jeans = buildPlacement('bottom', 'jeans');
const dress = buildPlacement('top', 'dress');

describe('togglePlacement', () => {
    it('replaces the piece in the same slot', () => {
        const polo = buildPlacement('top', 'polo');
        expect(togglePlacement([shirt, jeans], polo)).toEqual([jeans, polo]);
    });

    it('empties the slot when its own piece is picked again', () => {
        expect(togglePlacement([shirt, jeans], shirt)).toEqual([jeans]);
    });

    it('replaces top and bottom with a dress', () => {
        expect(togglePlacement([shirt, jeans], dress)).toEqual([dress]);
    });

    it('removes a dress when a bottom is picked', () => {
        expect(togglePlacement([dress], jeans)).toEqual([jeans]);
    });

    it('moves a piece that fits two slots instead of using it twice', () => {
        const sweater = buildPlacement('top', 'sweater');
        const midLayer: Placement = { ...sweater, slot: 'mid' };
        expect(togglePlacement([sweater], midLayer)).toEqual([midLayer]);
    });

    it('allows several accessories but one of each type', () => {
        const belt = buildPlacement('accessory', 'belt');
        const bag = buildPlacement('accessory', 'bag');
        const otherBag = buildPlacement('accessory', 'bag');
        expect(togglePlacement([belt, bag], otherBag)).toEqual([belt, otherBag]);
    });
});

describe('findEmptyRequiredSlot', () => {
    it('counts a dress as top and bottom', () => {
        expect(findEmptyRequiredSlot([dress])).toBe('shoes');
    });
});

describe('createPlacements', () => {
    it('puts a blazer under a coat and leaves out basics', () => {
        const garments = (['coat', 'blazer', 'dress', 'socks'] as const).map((type) =>
            buildGarment({ type }),
        );
        expect(createPlacements(garments).map(({ slot }) => slot)).toEqual(['outer', 'mid', 'top']);
    });
});

describe('compareAnalyses', () => {
    it('names the factor that moved most in the direction of the rating', () => {
        expect(
            compareAnalyses(buildAnalysis(7.2), buildAnalysis(6.1, { colour: 3, plan: 10 })),
        ).toEqual({
            ratingDifference: -1.1,
            factor: 'colour',
        });
    });

    it('names no factor when the rating is unchanged', () => {
        expect(
            compareAnalyses(buildAnalysis(7), buildAnalysis(7, { colour: 9 })).factor,
        ).toBeNull();
    });
});
