import { type Language, LANGUAGES } from '../core/language';
import { COLOURS } from '../garments/colours';
import { GARMENT_TYPES } from '../garments/garmentTypes';
import { suggestGarmentName } from '../labels/garmentName';
import { type NameAttributes, parseGarmentName } from './parseGarmentName';

it.each<[Language, string, Partial<NameAttributes>]>([
    ['en', 'Navy wool blazer', { type: 'blazer', colours: ['navy'], material: 'wool' }],
    [
        'en',
        'Black and white striped oversized tee',
        { colours: ['black', 'white'], pattern: 'striped', fit: 'oversized' },
    ],
    ['en', 'Short sleeve shirt dress with belt', { type: 'dress' }],
    ['en', 'Tie front crop top', { type: 'tShirt' }],
    ['en', 'Pointed ballet flat shoes', { type: 'flats' }],
    ['en', 'Denim jacket', { type: 'jacket', material: 'denim', colours: [] }],
    ['en', 'grey cardigen', { type: 'cardigan' }],
    ['fr', 'Robe chemise à pois', { type: 'dress', pattern: 'dotted' }],
    ['fr', 'Sweat vert a capuche', { type: 'hoodie', colours: ['green'] }],
    ['fr', 'Pull gris en laine col roulé', { type: 'turtleneck', material: 'wool' }],
    ['fr', 'Doudoune noire sans manches', { type: 'gilet' }],
    ['fr', 'Jean brut slim', { type: 'jeans', colours: ['denim'], fit: 'slim' }],
    ['es', 'Sudadera gris con capucha', { type: 'hoodie' }],
    ['it', 'Felpa grigia con cappuccio', { type: 'hoodie' }],
    ['es', 'BOTAS DE ANTE MARRONES', { type: 'boots', material: 'suede', colours: ['brown'] }],
    [
        'de',
        'Weinroter Kaschmirpullover',
        { type: 'sweater', material: 'cashmere', colours: ['burgundy'] },
    ],
    ['it', 'Trench coat color cammello', { type: 'trenchCoat', colours: ['camel'] }],
])('reads the %s name "%s"', (language, name, expected) => {
    expect(parseGarmentName(name, language)).toMatchObject(expected);
});

it('finds nothing in a name without a known word', () => {
    expect(parseGarmentName('Zoë’s 🎁', 'en')).toEqual({
        type: null,
        colours: [],
        material: null,
        pattern: null,
        fit: null,
    });
});

describe.each(LANGUAGES)('reads back the names that it suggests in %s', (language) => {
    const plain = { material: null, pattern: null };

    it('for every type', () => {
        const names = GARMENT_TYPES.map((type) =>
            suggestGarmentName({ ...plain, type, colours: ['black'] }, language),
        );

        expect(names.map((name) => parseGarmentName(name, language).type)).toEqual(GARMENT_TYPES);
    });

    it('for every colour', () => {
        const names = COLOURS.map((colour) =>
            suggestGarmentName({ ...plain, type: 'skirt', colours: [colour] }, language),
        );

        expect(names.map((name) => parseGarmentName(name, language).colours[0])).toEqual(COLOURS);
    });

    it.each(['linen', 'denim', 'suede', 'fleece', 'corduroy', 'down'] as const)(
        'for %s',
        (material) => {
            const name = suggestGarmentName(
                { ...plain, type: 'jacket', colours: ['black'], material },
                language,
            );

            expect(parseGarmentName(name, language).material).toBe(material);
        },
    );
});
