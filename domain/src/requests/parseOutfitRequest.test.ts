import fc from 'fast-check';

import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { type Language, LANGUAGES } from '../core/language';
import type { Garment } from '../garments/garment';
import { splitWords } from './matching/words';
import { EMPTY_REQUEST, type OutfitRequest, outfitRequestSchema } from './outfitRequest';
import { parseOutfitRequest } from './parseOutfitRequest';
import { REQUEST_VOCABULARIES } from './vocabulary/vocabularies';

const MONDAY = '2027-01-11';

function parseRequest(
    text: string,
    language: Language = 'en',
    garments: Garment[] = [],
): OutfitRequest {
    return parseOutfitRequest(text, { language, today: MONDAY, garments });
}

describe('pieces of the user’s own', () => {
    const linenShirt = buildGarment({
        name: 'Summer shirt',
        type: 'shirt',
        colours: ['olive'],
        material: 'linen',
    });
    const cottonShirt = buildGarment({
        name: 'Green shirt',
        type: 'shirt',
        colours: ['green'],
        material: 'cotton',
    });
    const blackJeans = buildGarment({ name: 'Levi’s 501', type: 'jeans', colours: ['black'] });
    const blueJeans = buildGarment({ name: 'Blue jeans', type: 'jeans', colours: ['denim'] });
    const sweater = buildGarment({ name: 'Lucky jumper', type: 'sweater', colours: ['red'] });
    const sneakers = buildGarment({ name: 'Stan Smith', type: 'sneakers', colours: ['white'] });
    const garments = [linenShirt, cottonShirt, blackJeans, blueJeans, sweater, sneakers];

    it.each<[Language, string, Garment]>([
        ['en', 'my green linen shirt', linenShirt],
        ['fr', 'ma chemise verte en lin', linenShirt],
        ['es', 'mi camisa verde de algodón', cottonShirt],
        ['de', 'mein grünes Leinenhemd', linenShirt],
        ['it', 'i miei jeans neri', blackJeans],
        ['en', 'the lucky jumper', sweater],
        ['en', 'something with my Levis', blackJeans],
        ['en', 'what goes with the stan smiths', sneakers],
        ['en', 'my sweater', sweater],
        ['en', 'something in linen', linenShirt],
        ['en', 'white shoes', sneakers],
        ['fr', 'des chaussures blanches', sneakers],
    ])('finds the piece in %s: %s', (language, text, garment) => {
        expect(parseRequest(text, language, garments)).toEqual({
            ...EMPTY_REQUEST,
            includeGarmentIds: [garment.id],
        });
    });

    it('asks for the type when several pieces fit', () => {
        expect(parseRequest('my jeans', 'en', garments)).toEqual({
            ...EMPTY_REQUEST,
            includeTypes: ['jeans'],
        });
    });

    it('excludes only the pieces that fit the description', () => {
        expect(parseRequest('no black jeans', 'en', garments)).toEqual({
            ...EMPTY_REQUEST,
            excludeGarmentIds: [blackJeans.id],
        });
    });

    it('excludes a colour only in the category that is named', () => {
        expect(parseRequest('no white shoes', 'en', garments)).toEqual({
            ...EMPTY_REQUEST,
            excludeGarmentIds: [sneakers.id],
        });
    });

    it('takes "the white shirt" for the mainly white one, not one with white stripes', () => {
        const whiteShirt = buildGarment({ type: 'shirt', colours: ['white'] });
        const stripedShirt = buildGarment({ type: 'shirt', colours: ['navy', 'white'] });

        const request = parseRequest('not the white shirt', 'en', [stripedShirt, whiteShirt]);

        expect(request.excludeGarmentIds).toEqual([whiteShirt.id]);
    });

    it('meets a pattern with a piece that can be seen', () => {
        const pyjamas = buildGarment({ type: 'pyjamas', pattern: 'striped' });
        const top = buildGarment({ type: 'longSleeve', pattern: 'striped' });

        const request = parseRequest('something with stripes', 'en', [pyjamas, top]);

        expect(request.includeGarmentIds).toEqual([top.id]);
    });

    it('excludes every piece of a material', () => {
        expect(parseRequest('no linen', 'en', garments).excludeGarmentIds).toEqual([linenShirt.id]);
    });

    it('prefers the clean one of two alike pieces', () => {
        const dirtyJeans = { ...blackJeans, id: 'dirty', laundryState: 'dirty' } as const;

        expect(
            parseRequest('my black jeans', 'en', [dirtyJeans, blackJeans]).includeGarmentIds,
        ).toEqual([blackJeans.id]);
    });

    it('never names a deleted piece', () => {
        const request = parseRequest('my lucky jumper', 'en', [{ ...sweater, deletedAt: 1 }]);

        expect(request).toEqual({ ...EMPTY_REQUEST, includeTypes: ['sweater'] });
    });

    it('does not take an ordinary word for a piece’s name', () => {
        expect(parseRequest('I am feeling lucky', 'en', garments)).toEqual(EMPTY_REQUEST);
    });
});

it('counts "next" on the same weekday as a week ahead', () => {
    expect([parseRequest('monday').dayOffset, parseRequest('next monday').dayOffset]).toEqual([
        0, 7,
    ]);
});

it.each(['', '   ', '👗✨', 'the plan is to sort out a fight', 'constructor __proto__'])(
    'understands nothing in "%s"',
    (text) => {
        expect(parseRequest(text)).toEqual(EMPTY_REQUEST);
    },
);

it('ignores case, accents and extra spaces', () => {
    expect(parseRequest('  DINER  apres-demain,   ROBE ECRUE', 'fr')).toEqual(
        parseRequest('dîner après-demain, robe écrue', 'fr'),
    );
});

describe('for any text', () => {
    const languages = fc.constantFrom(...LANGUAGES);
    const garments = [buildGarment({ name: '<b>{{count}}</b> 🧥' })];

    it('returns a valid request for arbitrary Unicode', () => {
        fc.assert(
            fc.property(
                fc.string({ unit: 'binary', maxLength: 1200, size: 'max' }),
                languages,
                (text, language) => {
                    outfitRequestSchema.parse(parseRequest(text, language, garments));
                },
            ),
            { seed: 1, numRuns: 200 },
        );
    });

    it('never both includes and excludes a value', () => {
        const words = splitWords(
            `${Object.values(REQUEST_VOCABULARIES.en.markers).join()} jeans red dress 9 400`,
        );
        const sentences = fc.array(
            fc.oneof(fc.constantFrom(...words), fc.constantFrom('jeans', 'red', 'no')),
            { maxLength: 30, size: 'max' },
        );

        fc.assert(
            fc.property(sentences, (sentence) => {
                const request = outfitRequestSchema.parse(
                    parseRequest(sentence.join(' '), 'en', garments),
                );
                const values = [
                    request.includeTypes,
                    request.excludeTypes,
                    request.includeColours,
                    request.excludeColours,
                ].flat();
                expect(new Set(values).size).toBe(values.length);
            }),
            { seed: 1, numRuns: 300 },
        );
    });
});
