import fc from 'fast-check';

import { createRandomWardrobe } from '../../../dev/demo/randomWardrobe';
import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import {
    CASUAL_IDS,
    completeInput,
    createTripInput,
    listPackedTypes,
    listRemedyIds,
    WARDROBE,
} from '../../../dev/testing/packing';
import { addDaysToDate } from '../core/dates';
import { completeSuitcase } from './completeSuitcase';
import { reviewSuitcase } from './reviewSuitcase';
import { getTripTips } from './tripTips';

describe('completeSuitcase', () => {
    it('names the days that each piece serves', () => {
        const input = createTripInput(['Work', 'Work']);
        const { tips } = getTripTips(completeInput(input));
        for (const { garmentId, dates } of completeSuitcase(input).additions) {
            const tipsWithPiece = tips.filter(({ outfit }) => outfit?.itemIds.includes(garmentId));
            expect(dates).toEqual(tipsWithPiece.map(({ date }) => date));
        }
    });

    it('wears no piece more often than its wears per wash', () => {
        const { tips } = getTripTips(completeInput(createTripInput(Array(7).fill(''))));
        for (const { id, wearsPerWash } of WARDROBE) {
            const wearCount = tips.filter(({ outfit }) => outfit?.itemIds.includes(id)).length;
            expect(wearCount).toBeLessThanOrEqual(wearsPerWash ?? Infinity);
        }
    });

    it('puts a fresh top under a sweater that is worn again', () => {
        const input = completeInput(
            createTripInput(['Work', 'Work', 'Work'], { hour: { tempC: 0 } }),
        );
        const topTypes = ['shirt', 'blouse', 'turtleneck', 'tShirt', 'longSleeve', 'polo', 'dress'];
        for (const { outfit } of getTripTips(input).tips) {
            const types = listPackedTypes({ ...input, listedIds: outfit?.itemIds ?? [] });
            expect(types.some((type) => topTypes.includes(type))).toBe(true);
        }
    });

    it('builds on what the user added', () => {
        const input = completeInput(createTripInput([''], { listedIds: CASUAL_IDS }));
        expect(getTripTips(input).tips[0]?.outfit?.itemIds).toEqual(
            expect.arrayContaining(CASUAL_IDS),
        );
    });

    it('does not bring back what the user removed, nor its identical pieces', () => {
        const input = createTripInput(['Work', 'Work']);
        const removedIds = completeInput(input).listedIds;
        const { listedIds } = completeInput({ ...input, removedIds });
        expect(listedIds.filter((id) => removedIds.includes(id) || id.includes('briefs'))).toEqual(
            [],
        );
    });

    it('packs the only coat for the cold although it clashes', () => {
        const coat = buildGarment({ type: 'coat', colours: ['orange'], pattern: 'checked' });
        const garments = [
            coat,
            buildGarment({ type: 'dress', colours: ['turquoise'], pattern: 'dotted' }),
            buildGarment({ type: 'heels', colours: ['red'] }),
        ];
        const input = completeInput(createTripInput([''], { garments, hour: { tempC: 8 } }));
        expect(input.listedIds).toContain(coat.id);
    });

    it('counts underwear by days', () => {
        const types = listPackedTypes(completeInput(createTripInput(['', '', ''])));
        expect(types.filter((type) => type === 'underwear')).toHaveLength(3);
    });

    it('packs swimwear for the beach', () => {
        expect(listPackedTypes(completeInput(createTripInput(['Beach'])))).toContain('swimwear');
    });

    it('packs a piece that the plan names', () => {
        const input = completeInput(createTripInput(['Sightseeing in my rust pleated skirt']));
        expect(input.listedIds).toContain('demo-rust-pleated-skirt');
    });

    it('takes a dirty piece where there is time to wash it', () => {
        const garments = [buildGarment({ type: 'dress', laundryState: 'dirty' })];
        expect(listPackedTypes(completeInput(createTripInput([''], { garments })))).toEqual([
            'dress',
        ]);
    });

    it('adds nothing from an empty wardrobe', () => {
        expect(completeSuitcase(createTripInput(['', ''], { garments: [] })).additions).toEqual([]);
    });

    it.each([
        [52, true],
        [-34, false],
    ])('packs a coat for a far-off February at latitude %d: %s', (lat, hasCoat) => {
        const input = createTripInput(['', ''], { startDate: '2027-02-10' });
        const types = listPackedTypes(completeInput({ ...input, trip: { ...input.trip, lat } }));
        expect(types.includes('coat') || types.includes('pufferJacket')).toBe(hasCoat);
    });
});

describe('any completed suitcase', () => {
    const plan = fc.constantFrom(
        '',
        'Work',
        'Beach, then dinner',
        'Hiking',
        'Wedding',
        'Gym, no black',
    );
    const completedInputs = fc
        .record({
            seed: fc.nat(),
            garmentCount: fc.integer({ min: 4, max: 80 }),
            listedCount: fc.integer({ min: 0, max: 4 }),
            plans: fc.array(plan, { minLength: 1, maxLength: 6 }),
            startOffset: fc.integer({ min: 0, max: 12 }),
            hour: fc.record({
                tempC: fc.integer({ min: -10, max: 35 }),
                precipMm: fc.constantFrom(0, 0, 2),
            }),
        })
        .map(({ seed, garmentCount, listedCount, plans, startOffset, hour }) => {
            const garments = createRandomWardrobe({ seed, garmentCount });
            const listedIds = garments.slice(garmentCount - listedCount).map(({ id }) => id);
            const startDate = addDaysToDate('2027-01-12', startOffset);
            return completeInput(createTripInput(plans, { garments, listedIds, startDate, hour }));
        });
    const runOptions = { seed: 7, numRuns: 15 };

    it('leaves the review no gap that the wardrobe could fill', () => {
        fc.assert(
            fc.property(completedInputs, (input) => {
                expect(reviewSuitcase(input).warnings.flatMap(listRemedyIds)).toEqual([]);
            }),
            runOptions,
        );
    });

    it('dresses every day that the whole wardrobe can dress', () => {
        fc.assert(
            fc.property(completedInputs, (input) => {
                const listDressed = (listedIds: string[]): boolean[] =>
                    getTripTips({ ...input, listedIds }).tips.map(({ outfit }) => outfit !== null);
                expect(listDressed(input.listedIds)).toEqual(
                    listDressed(input.garments.map(({ id }) => id)),
                );
            }),
            runOptions,
        );
    });

    it('is not changed by completing it again, in whatever order it is sent', () => {
        fc.assert(
            fc.property(completedInputs, (input) => {
                const garments = [...input.garments].reverse();
                expect(completeSuitcase({ ...input, garments }).additions).toEqual([]);
            }),
            runOptions,
        );
    });
});
