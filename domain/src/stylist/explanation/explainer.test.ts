import {
    buildHours,
    buildPiece,
    buildRequest,
    buildStylistContext,
} from '../../../../dev/testing/factories/stylistFactories';
import { type Language, LANGUAGES } from '../../core/language';
import type { Garment } from '../../garments/garment';
import type { GarmentType } from '../../garments/garmentTypes';
import type { StylistContext } from '../context';
import { styleOutfit } from '../styleOutfit';
import type { MessageId } from './messages/en';
import { createGarmentPhrase } from './phrases';
import { fillTemplate } from './template';
import { MESSAGES } from './writer';

const shorts = buildPiece('shorts', 'beige');
const sandals = buildPiece('sandals', 'tan');

function getExplanation(
    garments: Garment[],
    context: StylistContext,
    request = buildRequest(),
): string {
    const itemIds = garments.map(({ id }) => id);
    const { headline, reasons } = styleOutfit({
        garments,
        itemIds,
        context,
        request,
    });
    return [headline, ...reasons.map(({ text }) => text)].join('\n');
}

describe('sentences', () => {
    const hotDay = buildStylistContext({ hours: buildHours([30]) });

    it.each(LANGUAGES)('keep a garment’s name literal in %s', (language) => {
        const name = '<b>{{count}}</b> $t(x) $& {a}';
        const context = buildStylistContext({ ...hotDay, profile: { language } });

        expect(
            getExplanation([buildPiece('tShirt', 'red', { name }), shorts, sandals], context),
        ).toContain(name);
    });

    it('state a material that the user set', () => {
        const shirt = buildPiece('shirt', 'white', { material: 'linen' });

        expect(getExplanation([shirt, shorts, sandals], hotDay)).toContain('linen');
    });

    it('never state an estimated material', () => {
        const shirt = buildPiece('shirt', 'white', {
            material: 'linen',
            estimatedFields: ['material'],
        });

        expect(getExplanation([shirt, shorts, sandals], hotDay)).not.toContain('linen');
    });

    it('do not praise a print that a sweater hides', () => {
        const tShirt = buildPiece('tShirt', 'red', { pattern: 'striped' });
        const outfit = [buildPiece('sweater', 'navy'), tShirt, buildPiece('chinos', 'beige')];

        expect(getExplanation(outfit, buildStylistContext())).not.toMatch(
            /T-shirt|stripes|\bred\b/i,
        );
    });

    it('do not call a poor outfit right for the occasion', () => {
        const outfit = [buildPiece('dress', 'turquoise'), buildPiece('heels', 'red')];
        const coldDay = buildStylistContext({ hours: buildHours([3]) });

        expect(getExplanation(outfit, coldDay, buildRequest({ occasion: 'dinner' }))).not.toMatch(
            /meal|table/,
        );
    });

    it('name a kind of fault only once', () => {
        const outfit = [buildPiece('hoodie', 'grey'), shorts, sandals];

        const explanation = getExplanation(outfit, hotDay, buildRequest({ occasion: 'wedding' }));

        expect(explanation.match(/out of place/g)).toHaveLength(1);
    });

    it('do not call a hoodie too casual for an ordinary day', () => {
        const outfit = [
            buildPiece('hoodie', 'grey'),
            buildPiece('joggers', 'black'),
            buildPiece('sneakers', 'white'),
        ];
        const request = buildRequest({ occasion: 'everyday' });

        expect(getExplanation(outfit, buildStylistContext(), request)).not.toContain('more casual');
    });

    it('do not mention the shoes on a day at home', () => {
        const idleSandals = { ...sandals, lastWornAt: 0 };
        const outfit = [buildPiece('hoodie', 'grey'), buildPiece('joggers', 'black'), idleSandals];

        expect(getExplanation(outfit, hotDay, buildRequest({ occasion: 'lounge' }))).not.toContain(
            'sandals',
        );
    });

    it('use the user’s temperature unit', () => {
        const context = buildStylistContext({
            ...hotDay,
            profile: { temperatureUnit: 'fahrenheit' },
        });

        expect(getExplanation([buildPiece('tShirt', 'red'), shorts, sandals], context)).toContain(
            '86°',
        );
    });
});

describe('grammar', () => {
    it.each<[Language, GarmentType, string, string]>([
        ['en', 'jeans', '{a} {a|is|are}', 'the white jeans are'],
        ['fr', 'scarf', '{a}', 'l’écharpe blanche'],
        ['fr', 'sweater', '{a:de}', 'du pull blanc'],
        ['fr', 'boots', '{a:à} {a|m|f|ms|fs}', 'aux bottes blanches fs'],
        ['es', 'coat', '{a:de}', 'del abrigo blanco'],
        ['es', 'boots', '{a:a}', 'a las botas blancas'],
        ['de', 'coat', '{a}', 'der weiße Mantel'],
        ['de', 'coat', '{a:acc}', 'den weißen Mantel'],
        ['de', 'shirt', '{a:acc}', 'das weiße Hemd'],
        ['de', 'blouse', '{a:dat}', 'der weißen Bluse'],
        ['de', 'boots', '{a:dat}', 'den weißen Stiefeln'],
        ['it', 'boots', '{a:di}', 'degli stivali bianchi'],
        ['it', 'raincoat', '{a:su}', 'sull’impermeabile bianco'],
        ['it', 'skirt', '{a:in}', 'nella gonna bianca'],
        ['it', 'jeans', '{a:da}', 'dai jeans bianchi'],
    ])('inflects in %s: %s with %s', (language, type, template, expected) => {
        const a = createGarmentPhrase(buildPiece(type, 'white'), 'colour', language);

        expect(fillTemplate(template, { a })).toBe(expected);
    });

    it.each(LANGUAGES)('uses in %s only the parameters that English gets', (language) => {
        const listKeys = (messages: string | readonly string[]) =>
            [...String(messages).matchAll(/\{(\w+)/g)].map(([, key]) => key);

        for (const id of Object.keys(MESSAGES.en) as MessageId[]) {
            expect(listKeys(MESSAGES.en[id])).toEqual(
                expect.arrayContaining(listKeys(MESSAGES[language][id])),
            );
        }
    });
});
