import type { Language } from '../core/language';
import { type NamedAttributes, suggestGarmentName } from './garmentName';

function suggestName(
    language: Language,
    attributes: Pick<NamedAttributes, 'type'> & Partial<NamedAttributes>,
): string {
    return suggestGarmentName(
        { colours: [], material: null, pattern: null, ...attributes },
        language,
    );
}

it.each<[Language, string]>([
    ['en', 'White linen shirt'],
    ['fr', 'Chemise blanche en lin'],
    ['es', 'Camisa blanca de lino'],
    ['de', 'Weißes Hemd aus Leinen'],
    ['it', 'Camicia bianca in lino'],
])('agrees with the gender in %s', (language, expected) => {
    expect(suggestName(language, { type: 'shirt', colours: ['white'], material: 'linen' })).toBe(
        expected,
    );
});

it.each<[Language, string]>([
    ['fr', 'Bottes noires'],
    ['es', 'Botas negras'],
    ['de', 'Schwarze Stiefel'],
    ['it', 'Stivali neri'],
])('agrees with the number in %s', (language, expected) => {
    expect(suggestName(language, { type: 'boots', colours: ['black'] })).toBe(expected);
});

it.each<[Language, string]>([
    ['en', 'Black and white striped skirt'],
    ['fr', 'Jupe noir et blanc à rayures'],
    ['de', 'Schwarz-weißer Rock mit Streifen'],
])('names both colours of a pattern in %s', (language, expected) => {
    expect(
        suggestName(language, { type: 'skirt', colours: ['black', 'white'], pattern: 'striped' }),
    ).toBe(expected);
});

it('leaves a compound colour uninflected', () => {
    expect(suggestName('fr', { type: 'skirt', colours: ['navy'] })).toBe('Jupe bleu marine');
});

it('leaves out a material that the type implies', () => {
    expect(suggestName('en', { type: 'jeans', colours: ['denim'], material: 'denim' })).toBe(
        'Blue jeans',
    );
});

it('names the type alone when nothing else is known', () => {
    expect(suggestName('es', { type: 'coat' })).toBe('Abrigo');
});

it.each<[Language, string]>([
    ['en', 'Black shoes'],
    ['fr', 'Chaussures noires'],
    ['es', 'Calzado negro'],
    ['de', 'Schwarze Schuhe'],
    ['it', 'Scarpe nere'],
])('agrees with a general noun instead of the type in %s', (language, expected) => {
    const loafers = { type: 'loafers', colours: ['black'], material: null, pattern: null } as const;

    expect(suggestGarmentName(loafers, language, 'shoes')).toBe(expected);
});
