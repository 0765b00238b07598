import convert from 'color-convert';
import sharp from 'sharp';

import { type Material, PATTERNS } from '../garments/attributes';
import { type Colour, getColourHex } from '../garments/colours';
import { GARMENT_TYPES } from '../garments/garmentTypes';
import { DRAWINGS } from './drawings';
import { getFrame, getShapes } from './geometry';
import { type GarmentAppearance, renderGarmentSvg } from './renderGarmentSvg';

const MAX_RGB_DISTANCE = 50;
const MAX_ELEMENT_COUNT = 100;

const DRAWING_CASES = GARMENT_TYPES.flatMap((type) =>
    [null, ...(Object.keys(DRAWINGS[type].variants ?? {}) as Material[])].map((material) => ({
        type,
        material,
    })),
);

function buildAppearance(overrides: Partial<GarmentAppearance>): GarmentAppearance {
    return { type: 'tShirt', colours: ['blue'], pattern: null, material: null, ...overrides };
}

/** Returns the share of the opaque pixels that are close to `colour`. */
async function measureColourShare(appearance: GarmentAppearance, colour: Colour): Promise<number> {
    const pixels = await sharp(Buffer.from(renderGarmentSvg(appearance)))
        .ensureAlpha()
        .raw()
        .toBuffer();
    const [red, green, blue] = convert.hex.rgb(getColourHex(colour));
    let opaqueCount = 0;
    let matchCount = 0;
    for (let index = 0; index < pixels.length; index += 4) {
        if (pixels[index + 3] === 255) {
            const distance = Math.hypot(
                pixels[index]! - red,
                pixels[index + 1]! - green,
                pixels[index + 2]! - blue,
            );
            opaqueCount += 1;
            matchCount += distance < MAX_RGB_DISTANCE ? 1 : 0;
        }
    }
    return matchCount / opaqueCount;
}

describe('renderGarmentSvg', () => {
    it.each(GARMENT_TYPES)('shows the main colour of %s', async (type) => {
        expect(await measureColourShare(buildAppearance({ type }), 'blue')).toBeGreaterThan(0.15);
    });

    it.each(PATTERNS.filter((pattern) => pattern !== 'solid'))(
        'shows the second colour in a %s pattern',
        async (pattern) => {
            const appearance = buildAppearance({ colours: ['camel', 'rust'], pattern });

            expect(await measureColourShare(appearance, 'rust')).toBeGreaterThan(0.015);
        },
    );

    it('draws a garment without colours in light grey', async () => {
        expect(
            await measureColourShare(buildAppearance({ colours: [] }), 'lightGrey'),
        ).toBeGreaterThan(0.8);
    });

    it('draws jeans without colours in denim blue', async () => {
        const appearance = buildAppearance({ type: 'jeans', colours: [] });

        expect(await measureColourShare(appearance, 'denim')).toBeGreaterThan(0.8);
    });

    it('keeps every drawing inside its viewBox', () => {
        const overflowingCases = DRAWING_CASES.filter(({ type, material }) => {
            const { x, y, width, height } = getFrame(type);
            return !getShapes(type, material).every(
                ({ bounds: [left, top, right, bottom] }) =>
                    left > x && top > y && right < x + width && bottom < y + height,
            );
        });

        expect(overflowingCases).toEqual([]);
    });

    it('keeps every solid drawing small enough for a scrolling grid', () => {
        const elementCounts = DRAWING_CASES.map(
            (drawingCase) => renderGarmentSvg(buildAppearance(drawingCase)).match(/<\w/g)!.length,
        );

        expect(Math.max(...elementCounts)).toBeLessThan(MAX_ELEMENT_COUNT);
    });

    it('starts every id and reference with idPrefix', () => {
        const svg = renderGarmentSvg(buildAppearance({ pattern: 'checked' }), 'first');
        const prefixes = [...svg.matchAll(/(?: id="|url\(#)(\w+)/g)].map((match) => match[1]);

        expect(new Set(prefixes)).toEqual(new Set(['first']));
    });
});
