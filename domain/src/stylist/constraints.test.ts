import fc from 'fast-check';

import { createRandomInput } from '../../../tools/benchmark/support/stylistInputs';
import { getOptimalityRatio } from '../../../tools/benchmark/support/stylistOptimality';
import { LANGUAGES } from '../core/language';
import { createRandomGenerator, pickRandom } from '../core/random';
import { COLOUR_FAMILIES, getColourFamily } from '../garments/colours';
import { isAvailable } from '../garments/garment';
import { GARMENT_TYPES, getTypeDefaults } from '../garments/garmentTypes';
import type { SuggestionInput } from './inputs';
import { suggestionResultSchema } from './results';
import { getSlot } from './slots';
import type { StylistGarment } from './stylistGarment';
import { suggestOutfits } from './suggestOutfits';

const inputs = fc
    .record({
        seed: fc.nat(),
        garmentCount: fc.integer({ min: 0, max: 90 }),
        language: fc.constantFrom(...LANGUAGES),
        isPinned: fc.boolean(),
        hasLock: fc.boolean(),
        excludeTypes: fc.subarray(GARMENT_TYPES, { maxLength: 4 }),
        excludeColours: fc.subarray([...COLOUR_FAMILIES], { maxLength: 2 }),
        includeTypes: fc.subarray(GARMENT_TYPES, { maxLength: 1 }),
        includeColours: fc.subarray([...COLOUR_FAMILIES], { maxLength: 1 }),
    })
    .map(
        ({
            seed,
            garmentCount,
            language,
            isPinned,
            hasLock,
            ...requestFields
        }): SuggestionInput => {
            const input = createRandomInput(seed, garmentCount);
            const random = createRandomGenerator(seed + 1);
            const states: Partial<StylistGarment>[] = [
                ...Array.from({ length: 12 }, () => ({})),
                { laundryState: 'dirty' },
                { laundryState: 'worn' },
                { laundryState: 'washing' },
                { deletedAt: 1 },
                { isDraft: true },
            ];
            const garments = input.garments.map((garment) => ({
                ...garment,
                ...pickRandom(states, random),
            }));
            const sampleIds = (share: number) =>
                garments.filter(() => random() < share).map(({ id }) => id);
            return {
                garments,
                context: { ...input.context, profile: { ...input.context.profile, language } },
                request: { ...input.request, ...requestFields, excludeGarmentIds: sampleIds(0.05) },
                pinnedIds: isPinned ? sampleIds(0.5) : [],
                lockedIds: hasLock ? sampleIds(0.2).slice(0, 1) : [],
            };
        },
    );

function listViolations(input: SuggestionInput, itemIds: string[]): string[] {
    const { garments, request, pinnedIds = [], lockedIds = [] } = input;
    const pieces = garments.filter(({ id }) => itemIds.includes(id));
    const isAllowed = ({ id, type, colours }: StylistGarment) =>
        (pinnedIds.length === 0 || pinnedIds.includes(id)) &&
        !request.excludeGarmentIds.includes(id) &&
        !request.excludeTypes.includes(type) &&
        !colours.some((colour) => request.excludeColours.includes(getColourFamily(colour)));
    const countCategory = (category: string) =>
        pieces.filter(({ type }) => getTypeDefaults(type).category === category).length;
    const hasShoes = garments.some(
        (garment) =>
            getSlot(garment) === 'shoes' &&
            isAvailable(garment) &&
            isAllowed(garment) &&
            garment.type !== 'runningShoes',
    );
    const checks = {
        owned: pieces.length === itemIds.length,
        available: pieces.every(isAvailable),
        allowed: pieces.every((piece) => lockedIds.includes(piece.id) || isAllowed(piece)),
        locked: garments
            .filter(
                (garment) =>
                    lockedIds.includes(garment.id) && isAvailable(garment) && getSlot(garment),
            )
            .every(({ id }) => itemIds.includes(id)),
        oneBottomOrDress: countCategory('bottom') + countCategory('dress') === 1,
        covered: countCategory('top') + countCategory('dress') >= 1,
        layers: countCategory('top') + countCategory('dress') + countCategory('outer') <= 3,
        shoes: countCategory('shoes') <= 1 && (countCategory('shoes') === 1 || !hasShoes),
        noHiddenBasics: countCategory('basic') === 0,
    };
    return Object.entries(checks).flatMap(([name, isMet]) => (isMet ? [] : name));
}

it('violates no hard constraint, and explains every outfit', () => {
    fc.assert(
        fc.property(inputs, (input) => {
            const result = suggestionResultSchema.parse(suggestOutfits(input));
            for (const outfit of result.kind === 'outfits' ? result.outfits : []) {
                expect(listViolations(input, outfit.itemIds)).toEqual([]);
                expect(outfit.reasons.length).toBeGreaterThan(0);
                expect(JSON.stringify(outfit.reasons)).not.toMatch(/undefined|NaN|\|/);
            }
        }),
        { seed: 5, numRuns: 200 },
    );
});

it('scores within 1% of exhaustive search on small wardrobes', () => {
    fc.assert(
        fc.property(fc.nat(), fc.integer({ min: 8, max: 24 }), (seed, garmentCount) => {
            expect(
                getOptimalityRatio(createRandomInput(seed, garmentCount)),
            ).toBeGreaterThanOrEqual(0.99);
        }),
        { seed: 5, numRuns: 40 },
    );
});
