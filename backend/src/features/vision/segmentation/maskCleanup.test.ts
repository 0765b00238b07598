import type { Mask } from '../raster';
import { cleanMask, isMaskDoubtful } from './maskCleanup';

const SIZE = 100;

type Square = [left: number, top: number, side: number, value: number];

function buildSaliency(...squares: Square[]): Mask {
    const data = new Uint8Array(SIZE * SIZE);
    for (const [left, top, side, value] of squares) {
        for (let y = top; y < top + side; y++) {
            data.fill(value, y * SIZE + left, y * SIZE + left + side);
        }
    }
    return { width: SIZE, height: SIZE, channels: 1, data };
}

const GARMENT: Square = [10, 10, 50, 255];

describe('cleanMask', () => {
    it('removes a stray island', () => {
        expect(cleanMask(buildSaliency(GARMENT, [80, 80, 8, 255]))).toEqual(buildSaliency(GARMENT));
    });

    it('keeps both shoes of a pair', () => {
        const pair = buildSaliency([5, 30, 40, 255], [55, 30, 36, 255]);

        expect(cleanMask(pair)).toEqual(pair);
    });

    it('fills a print that the model is unsure of', () => {
        expect(cleanMask(buildSaliency(GARMENT, [25, 25, 15, 90]))).toEqual(buildSaliency(GARMENT));
    });

    it('keeps an opening that the model is sure of', () => {
        const saliency = buildSaliency(GARMENT, [25, 25, 15, 0]);

        expect(cleanMask(saliency)).toEqual(saliency);
    });
});

describe('isMaskDoubtful', () => {
    it('accepts a sharp mask of a plausible size', () => {
        const saliency = buildSaliency(GARMENT);

        expect(isMaskDoubtful(saliency, cleanMask(saliency))).toBe(false);
    });

    it.each<[string, Square[]]>([
        ['is empty', []],
        ['is only as large as a print', [[40, 40, 15, 255]]],
        ['covers the whole photo', [[0, 0, SIZE, 255]]],
        ['has a large uncertain region', [GARMENT, [60, 10, 35, 100]]],
    ])('doubts a mask that %s', (_, squares) => {
        const saliency = buildSaliency(...squares);

        expect(isMaskDoubtful(saliency, cleanMask(saliency))).toBe(true);
    });
});
