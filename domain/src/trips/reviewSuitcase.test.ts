import fc from 'fast-check';

import { createRandomWardrobe } from '../../../dev/demo/randomWardrobe';
import {
    addListedIds,
    CASUAL_IDS,
    completeInput,
    createTripInput,
    findWarning,
    listRemedyIds,
    type TripOptions,
    WARDROBE,
} from '../../../dev/testing/packing';
import type { Warning } from './results';
import { reviewSuitcase } from './reviewSuitcase';

describe('reviewSuitcase', () => {
    it.each<[Warning['kind'], string[], TripOptions]>([
        ['noOutfit', [''], { listedIds: ['demo-straight-jeans'] }],
        ['noShoes', [''], { listedIds: CASUAL_IDS.slice(0, 2) }],
        ['noRainLayer', [''], { hour: { precipMm: 2, tempC: 17 } }],
        ['tooCold', [''], { hour: { tempC: 2 } }],
        ['tooCasual', ['Wedding'], {}],
        ['tooFewClothes', ['', '', ''], {}],
    ])('warns of %s, and its fix ends the warning', (kind, plans, options) => {
        const input = createTripInput(plans, { listedIds: CASUAL_IDS, ...options });
        const remedyIds = listRemedyIds(findWarning(input, kind));
        expect(remedyIds).not.toEqual([]);
        expect(findWarning(addListedIds(input, remedyIds), kind)).toBeUndefined();
    });

    it('offers a fix that needs no second tap where new pieces change the other days', () => {
        const plans = ['Work', 'Beach, then dinner', 'Hiking', 'Wedding', '', 'Museums', 'Gym', ''];
        fc.assert(
            fc.property(fc.nat(), fc.integer({ min: -5, max: 25 }), (seed, tempC) => {
                const garments = createRandomWardrobe({ seed, garmentCount: 60 });
                const listedIds = garments.slice(0, 8).map(({ id }) => id);
                const input = createTripInput(plans, { garments, listedIds, hour: { tempC } });
                const warnings = reviewSuitcase(input).warnings.filter(
                    ({ kind }) => kind !== 'tooFewBasics',
                );
                for (const warning of warnings) {
                    const fixedInput = addListedIds(input, listRemedyIds(warning));
                    expect(listRemedyIds(findWarning(fixedInput, warning.kind))).toEqual([]);
                }
            }),
            { seed: 7, numRuns: 12 },
        );
    });

    it('names only the day that needs something more formal', () => {
        const input = createTripInput(['', 'Wedding'], { listedIds: CASUAL_IDS });
        expect(findWarning(input, 'tooCasual')).toMatchObject({ dates: ['2027-01-16'] });
    });

    it('warns of rain without a fix where the wardrobe has no rain layer', () => {
        const garments = WARDROBE.filter(({ isWaterResistant }) => !isWaterResistant);
        const input = completeInput(createTripInput([''], { garments, hour: { precipMm: 2 } }));
        expect(findWarning(input, 'noRainLayer')).toMatchObject({ remedyIds: [] });
    });

    it('fixes the cold with a layer, and not with a whole new outfit', () => {
        const input = createTripInput([''], { listedIds: CASUAL_IDS, hour: { tempC: 12 } });
        expect(listRemedyIds(findWarning(input, 'tooCold')).length).toBeLessThanOrEqual(2);
    });

    it('fixes the cold with outerwear where a shirt under the sweater would also do', () => {
        const listedIds = [
            'demo-burgundy-cable-knit',
            'demo-straight-jeans',
            'demo-brown-chelsea-boots',
        ];
        const input = createTripInput([''], { listedIds, hour: { tempC: 12 } });
        const remedyIds = listRemedyIds(findWarning(input, 'tooCold'));
        expect(WARDROBE.filter(({ id }) => remedyIds.includes(id))).toMatchObject([
            { category: 'outer' },
        ]);
    });

    it('asks for no rain layer over a coat in snow', () => {
        const listedIds = [...CASUAL_IDS, 'demo-camel-wool-coat'];
        const input = createTripInput([''], { listedIds, hour: { tempC: -4, precipMm: 1 } });
        expect(findWarning(input, 'noRainLayer')).toBeUndefined();
    });

    it('counts the basics that are missing', () => {
        const input = createTripInput(['', '', ''], {
            listedIds: [...CASUAL_IDS, 'demo-navy-socks-3'],
        });
        expect(reviewSuitcase(input).warnings).toContainEqual({
            kind: 'tooFewBasics',
            type: 'socks',
            requiredCount: 3,
            listedCount: 1,
            remedyIds: ['demo-navy-socks-4', 'demo-navy-socks-5'],
        });
    });

    it('points out a piece that no day uses', () => {
        const input = createTripInput([''], {
            listedIds: [...CASUAL_IDS, 'demo-emerald-silk-gown'],
        });
        expect(findWarning(input, 'unusedPiece')).toMatchObject({
            garmentId: 'demo-emerald-silk-gown',
        });
    });
});
