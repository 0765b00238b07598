import fc from 'fast-check';

import { createDemoWardrobe } from '../../../dev/demo/demoWardrobe';
import { createRandomWardrobe } from '../../../dev/demo/randomWardrobe';
import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import {
    buildPackingInput,
    buildPackingItem,
    buildPlannedTrip,
} from '../../../dev/testing/factories/tripFactories';
import { buildForecast } from '../../../dev/testing/factories/weatherFactories';
import { addDaysToDate } from '../core/dates';
import { LANGUAGES } from '../core/language';
import type { Garment } from '../garments/garment';
import type { WeatherHour } from '../weather/forecast';
import { completeSuitcase } from './completeSuitcase';
import { TRIP_MESSAGES } from './messages';
import type { PackingInput } from './packingInput';
import type { Warning } from './results';
import { reviewSuitcase } from './reviewSuitcase';
import { getTripTips } from './tripTips';

const NOW = Date.UTC(2027, 0, 12, 9);
const WARDROBE = createDemoWardrobe(NOW);
const CASUAL_IDS = ['demo-black-t-shirt', 'demo-straight-jeans', 'demo-white-leather-trainers'];

interface Options {
    garments?: Garment[];
    listedIds?: string[];
    hour?: Partial<WeatherHour>;
    startDate?: string;
}

function createInput(plans: string[], options: Options = {}): PackingInput {
    const { garments = WARDROBE, listedIds = [], hour, startDate = '2027-01-15' } = options;
    const trip = buildPlannedTrip(plans, { startDate });
    return buildPackingInput({
        trip,
        garments,
        now: NOW,
        items: listedIds.map((id) => buildPackingItem(trip.id, id)),
        forecast: buildForecast({ fetchedAt: NOW }, () => ({ tempC: 22, ...hour })),
    });
}

function addIds(input: PackingInput, garmentIds: string[]): PackingInput {
    return { ...input, listedIds: [...input.listedIds, ...garmentIds] };
}

function completeInput(input: PackingInput): PackingInput {
    return addIds(
        input,
        completeSuitcase(input).additions.map(({ garmentId }) => garmentId),
    );
}

function listTypes({ garments, listedIds }: PackingInput): string[] {
    return garments.filter(({ id }) => listedIds.includes(id)).map(({ type }) => type);
}

function findWarning(input: PackingInput, kind: Warning['kind']): Warning | undefined {
    return reviewSuitcase(input).warnings.find((warning) => warning.kind === kind);
}

function listRemedyIds(warning: Warning | undefined): string[] {
    return warning && 'remedyIds' in warning ? warning.remedyIds : [];
}

describe('completeSuitcase', () => {
    it('names the days that each piece serves', () => {
        const input = createInput(['Work', 'Work']);
        const { tips } = getTripTips(completeInput(input));
        for (const { garmentId, dates } of completeSuitcase(input).additions) {
            const users = tips.filter(({ outfit }) => outfit?.itemIds.includes(garmentId));
            expect(dates).toEqual(users.map(({ date }) => date));
        }
    });

    it('wears no piece more often than its wears per wash', () => {
        const { tips } = getTripTips(completeInput(createInput(Array(7).fill(''))));
        for (const { id, wearsPerWash } of WARDROBE) {
            const wearCount = tips.filter(({ outfit }) => outfit?.itemIds.includes(id)).length;
            expect(wearCount).toBeLessThanOrEqual(wearsPerWash ?? Infinity);
        }
    });

    it('puts a fresh top under a sweater that is worn again', () => {
        const input = completeInput(createInput(['Work', 'Work', 'Work'], { hour: { tempC: 0 } }));
        const topTypes = ['shirt', 'blouse', 'turtleneck', 'tShirt', 'longSleeve', 'polo', 'dress'];
        for (const { outfit } of getTripTips(input).tips) {
            const types = listTypes({ ...input, listedIds: outfit?.itemIds ?? [] });
            expect(types.some((type) => topTypes.includes(type))).toBe(true);
        }
    });

    it('builds on what the user added', () => {
        const input = completeInput(createInput([''], { listedIds: CASUAL_IDS }));
        expect(getTripTips(input).tips[0]?.outfit?.itemIds).toEqual(
            expect.arrayContaining(CASUAL_IDS),
        );
    });

    it('does not bring back what the user removed, nor its identical pieces', () => {
        const input = createInput(['Work', 'Work']);
        const removedIds = completeInput(input).listedIds;
        const { listedIds } = completeInput({ ...input, removedIds });
        expect(listedIds.filter((id) => removedIds.includes(id) || id.includes('briefs'))).toEqual(
            [],
        );
    });

    it('counts underwear by days', () => {
        const types = listTypes(completeInput(createInput(['', '', ''])));
        expect(types.filter((type) => type === 'underwear')).toHaveLength(3);
    });

    it('packs swimwear for the beach', () => {
        expect(listTypes(completeInput(createInput(['Beach'])))).toContain('swimwear');
    });

    it('packs a piece that the plan names', () => {
        const input = completeInput(createInput(['Sightseeing in my rust pleated skirt']));
        expect(input.listedIds).toContain('demo-rust-pleated-skirt');
    });

    it('takes a dirty piece where there is time to wash it', () => {
        const garments = [buildGarment({ type: 'dress', laundryState: 'dirty' })];
        expect(listTypes(completeInput(createInput([''], { garments })))).toEqual(['dress']);
    });

    it('adds nothing from an empty wardrobe', () => {
        expect(completeSuitcase(createInput(['', ''], { garments: [] })).additions).toEqual([]);
    });

    it.each([
        [52, true],
        [-34, false],
    ])('packs a coat for a far-off February at latitude %d: %s', (lat, hasCoat) => {
        const input = createInput(['', ''], { startDate: '2027-02-10' });
        const types = listTypes(completeInput({ ...input, trip: { ...input.trip, lat } }));
        expect(types.includes('coat') || types.includes('pufferJacket')).toBe(hasCoat);
    });
});

describe('reviewSuitcase', () => {
    it.each<[Warning['kind'], string[], Options]>([
        ['noOutfit', [''], { listedIds: ['demo-straight-jeans'] }],
        ['noShoes', [''], { listedIds: CASUAL_IDS.slice(0, 2) }],
        ['noRainLayer', [''], { hour: { precipMm: 2, tempC: 17 } }],
        ['tooCold', [''], { hour: { tempC: 2 } }],
        ['tooCasual', ['Wedding'], {}],
        ['tooFewClothes', ['', '', ''], {}],
    ])('warns of %s, and its fix ends the warning', (kind, plans, options) => {
        const input = createInput(plans, { listedIds: CASUAL_IDS, ...options });
        const remedyIds = listRemedyIds(findWarning(input, kind));
        expect(remedyIds).not.toEqual([]);
        expect(findWarning(addIds(input, remedyIds), kind)).toBeUndefined();
    });

    it('names only the day that needs something more formal', () => {
        const input = createInput(['', 'Wedding'], { listedIds: CASUAL_IDS });
        expect(findWarning(input, 'tooCasual')).toMatchObject({ dates: ['2027-01-16'] });
    });

    it('warns of rain without a fix where the wardrobe has no rain layer', () => {
        const garments = WARDROBE.filter(({ isWaterResistant }) => !isWaterResistant);
        const input = completeInput(createInput([''], { garments, hour: { precipMm: 2 } }));
        expect(findWarning(input, 'noRainLayer')).toMatchObject({ remedyIds: [] });
    });

    it('fixes the cold with a layer, and not with a whole new outfit', () => {
        const input = createInput([''], { listedIds: CASUAL_IDS, hour: { tempC: 12 } });
        expect(listRemedyIds(findWarning(input, 'tooCold')).length).toBeLessThanOrEqual(2);
    });

    it('fixes the cold with outerwear where a shirt under the sweater would also do', () => {
        const listedIds = [
            'demo-burgundy-cable-knit',
            'demo-straight-jeans',
            'demo-brown-chelsea-boots',
        ];
        const input = createInput([''], { listedIds, hour: { tempC: 12 } });
        const remedyIds = listRemedyIds(findWarning(input, 'tooCold'));
        expect(WARDROBE.filter(({ id }) => remedyIds.includes(id))).toMatchObject([
            { category: 'outer' },
        ]);
    });

    it('asks for no rain layer over a coat in snow', () => {
        const listedIds = [...CASUAL_IDS, 'demo-camel-wool-coat'];
        const input = createInput([''], { listedIds, hour: { tempC: -4, precipMm: 1 } });
        expect(findWarning(input, 'noRainLayer')).toBeUndefined();
    });

    it('counts the basics that are missing', () => {
        const input = createInput(['', '', ''], {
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
        const input = createInput([''], { listedIds: [...CASUAL_IDS, 'demo-emerald-silk-gown'] });
        expect(findWarning(input, 'unusedPiece')).toMatchObject({
            garmentId: 'demo-emerald-silk-gown',
        });
    });
});

describe('getTripTips', () => {
    it('keeps an outfit that the user chose', () => {
        const input = completeInput(createInput(['Work'], { listedIds: CASUAL_IDS }));
        const chosenOutfit = { itemIds: CASUAL_IDS, isWorn: false };
        const activities = input.activities.map((activity) => ({ ...activity, chosenOutfit }));
        expect(getTripTips({ ...input, activities }).tips[0]?.outfit?.itemIds).toEqual(CASUAL_IDS);
    });

    it('names no hour or temperature on a day without a forecast', () => {
        const input = completeInput(createInput(['', 'Work'], { startDate: '2027-02-10' }));
        for (const { outfit, tip, isTypical } of getTripTips(input).tips) {
            expect(isTypical).toBe(true);
            expect(JSON.stringify([tip, outfit?.reasons, outfit?.gaps])).not.toMatch(/\d:00|°/);
        }
    });

    it('plans a wash halfway through a trip of 16 days', () => {
        const { tips } = getTripTips(createInput(Array(16).fill(''), { listedIds: CASUAL_IDS }));
        expect(tips[7]?.tip).toBe(TRIP_MESSAGES.en.laundryDay);
    });

    it.each(LANGUAGES)('has the same parameters in each %s message as in English', (language) => {
        const listParameters = (messages: object): unknown[] =>
            Object.entries(messages)
                .sort()
                .map(([id, text]) => [id, [...new Set(String(text).match(/\{\w+/g))].sort()]);
        expect(listParameters(TRIP_MESSAGES[language])).toEqual(listParameters(TRIP_MESSAGES.en));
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
            return completeInput(createInput(plans, { garments, listedIds, startDate, hour }));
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
