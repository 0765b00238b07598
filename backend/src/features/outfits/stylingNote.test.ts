import { LANGUAGES } from '@lapel/domain/core/language';
import type { Occasion } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { suggestOutfits } from '@lapel/domain/stylist/suggestOutfits';

import {
    buildPiece,
    buildRequest,
    buildStylistContext,
} from '../../../../dev/testing/factories/stylistFactories';
import { createRandomInput } from '../../../../tools/benchmark/support/stylistInputs';
import { writeStylingNote } from './stylingNote';

function writeNote(garments: Garment[], occasion: Occasion, tempC: number): string {
    const input = { garments, context: buildStylistContext(), request: buildRequest({ occasion }) };
    const weather = { date: '2027-01-12', minTempC: tempC, maxTempC: tempC, isWet: false };
    return writeStylingNote(
        input,
        garments.map(({ id }) => id),
        weather,
    );
}

it('tucks the shirt and buttons the blazer for an interview', () => {
    const outfit = [
        buildPiece('blazer', 'navy'),
        buildPiece('shirt', 'white'),
        buildPiece('trousers', 'grey'),
    ];

    expect(writeNote(outfit, 'interview', 18)).toMatch(
        /^Tuck the shirt in fully.* Button the blazer/,
    );
});

it('adds tights to a dress in the cold', () => {
    const outfit = [buildPiece('dress', 'red'), buildPiece('boots', 'black')];

    expect(writeNote(outfit, 'dinner', 2)).toContain('tights under the dress');
});

it.each(LANGUAGES)('has a complete note for every suggestion in %s', (language) => {
    for (let seed = 0; seed < 15; seed++) {
        const { context, ...rest } = createRandomInput(seed, 60);
        const input = {
            ...rest,
            context: buildStylistContext({ ...context, profile: { language } }),
        };
        const result = suggestOutfits({ ...input, maxOutfitCount: 1 });
        const itemIds = result.kind === 'outfits' ? result.outfits[0]!.itemIds : [];

        expect(writeStylingNote(input, itemIds, null)).toMatch(/^[^{}|]+\.$/);
    }
});
