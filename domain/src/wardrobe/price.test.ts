import { parsePrice } from './price';

describe('parsePrice', () => {
    it.each([
        ['49,90', 49.9],
        ['49.90', 49.9],
        [' € 49 ', 49],
        ['49,', 49],
        [',5', 0.5],
        ['0', 0],
        ['1.299', 1299],
        ['1.299,50', 1299.5],
        ['1,299.50', 1299.5],
        ['1\u202f299,5', 1299.5],
    ])('reads "%s" as %d', (text, expected) => {
        expect(parsePrice(text)).toBe(expected);
    });

    it('reads blank text as no price', () => {
        expect(parsePrice('  ')).toBeNull();
    });

    it.each(['abc', '-5', '4,9,0', '.', '1e3', '0.999', '1000001'])('refuses "%s"', (text) => {
        expect(parsePrice(text)).toBeUndefined();
    });
});
