import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import type { Language } from '../core/language';
import type { Garment } from '../garments/garment';
import { EMPTY_FILTER, filterGarments, type WardrobeFilter } from './search';
import { sortGarments } from './sorting';

const ecruKnit = buildGarment({ name: 'Écru knit', type: 'sweater', material: 'wool' });
const breton = buildGarment({ name: 'Breton', colours: ['black', 'white'], pattern: 'striped' });
const cords = buildGarment({
    name: 'cords',
    type: 'trousers',
    colours: ['burgundy'],
    laundryState: 'dirty',
    lastWornAt: 5,
});
const garments = [ecruKnit, breton, cords];

function findMatches(filter: Partial<WardrobeFilter>, language: Language = 'en'): Garment[] {
    return filterGarments(garments, { ...EMPTY_FILTER, ...filter }, language);
}

describe('filterGarments', () => {
    it.each(['ecru', 'ÉCRU', '  e\u0301cru '])('finds the same piece for "%s"', (query) => {
        expect(findMatches({ query })).toEqual([ecruKnit]);
    });

    it('needs every word, in the name or an attribute, in any order', () => {
        expect(findMatches({ query: 'wool ecru' })).toEqual([ecruKnit]);
        expect(findMatches({ query: 'wool breton' })).toEqual([]);
    });

    it('searches attribute labels in the current language', () => {
        expect(findMatches({ query: 'laine' }, 'en')).toEqual([]);
        expect(findMatches({ query: 'laine' }, 'fr')).toEqual([ecruKnit]);
    });

    it('finds a shade by the name of its family', () => {
        expect(findMatches({ query: 'red' })).toEqual([cords]);
    });

    it('reads punctuation as text', () => {
        expect(findMatches({ query: '.*' })).toEqual([]);
    });

    it.each(['black', 'white'] as const)('finds a black and white top under %s', (family) => {
        expect(findMatches({ colourFamilies: [family] })).toContain(breton);
    });

    it('combines category, colour and laundry state', () => {
        const filter = { category: 'bottom', colourFamilies: ['red'] } as const;

        expect(findMatches({ ...filter, laundryStates: ['dirty'] })).toEqual([cords]);
        expect(findMatches({ ...filter, laundryStates: ['clean'] })).toEqual([]);
    });
});

describe('sortGarments', () => {
    it.each([
        ['newest', [cords, breton, ecruKnit]],
        ['name', [breton, cords, ecruKnit]],
        ['category', [breton, ecruKnit, cords]],
        ['colour', [breton, ecruKnit, cords]],
        ['longestUnworn', [breton, ecruKnit, cords]],
    ] as const)('sorts by %s', (order, expected) => {
        expect(sortGarments(garments, order)).toEqual(expected);
    });
});
