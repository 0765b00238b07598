import { GARMENT_TYPES, type GarmentType } from '@lapel/domain/garments/garmentTypes';
import { getIllustrationAspectRatio } from '@lapel/domain/illustrations/renderGarmentSvg';
import { array, assert, constantFrom, double, property } from 'fast-check';

import { type CollageFrame, layOutCollage } from './collageLayout';

function layOutTypes(types: GarmentType[], aspectRatio = 1.12, isCutout = true): CollageFrame[] {
    return layOutCollage(
        types.map((type) => ({ type, aspectRatio: getIllustrationAspectRatio(type), isCutout })),
        aspectRatio,
    );
}

function isOverlapping(first: CollageFrame, second: CollageFrame): boolean {
    const overlapWidth =
        Math.min(first.left + first.width, second.left + second.width) -
        Math.max(first.left, second.left);
    const overlapHeight =
        Math.min(first.top + first.height, second.top + second.height) -
        Math.max(first.top, second.top);
    return overlapWidth > 0 && overlapHeight > 0;
}

describe('layOutCollage', () => {
    it('keeps every piece of any combination inside the collage', () => {
        assert(
            property(
                array(constantFrom(...GARMENT_TYPES), { maxLength: 16 }),
                double({ min: 0.5, max: 2, noNaN: true }),
                (types, aspectRatio) =>
                    layOutTypes(types, aspectRatio).every(
                        ({ left, top, width, height }) =>
                            width > 0 &&
                            left >= 0 &&
                            top >= 0 &&
                            left + width <= 100 &&
                            top + height <= 100,
                    ),
            ),
            { seed: 1 },
        );
    });

    it('never overlaps photos that have their backgrounds', () => {
        assert(
            property(array(constantFrom(...GARMENT_TYPES), { maxLength: 16 }), (types) => {
                const frames = layOutTypes(types, 1.12, false);
                return frames.every((frame, index) =>
                    frames.slice(0, index).every((other) => !isOverlapping(frame, other)),
                );
            }),
            { seed: 1 },
        );
    });

    it('lays the top over the waistband', () => {
        const [bottom, top] = layOutTypes(['jeans', 'shirt']);
        expect(top!.top).toBeLessThan(bottom!.top);
        expect(top!.top + top!.height).toBeGreaterThan(bottom!.top);
        expect(top!.zIndex).toBeGreaterThan(bottom!.zIndex);
    });

    it('centres an outfit of only top, bottom and shoes', () => {
        for (const { left, width } of layOutTypes(['shirt', 'jeans', 'sneakers'])) {
            expect(left + width / 2).toBeCloseTo(50);
        }
    });

    it('keeps relative sizes', () => {
        const [coat, shirt, shorts] = layOutTypes(['coat', 'shirt', 'shorts']);
        expect(coat!.height).toBeGreaterThan(shirt!.height);
        expect(shirt!.height).toBeGreaterThan(shorts!.height);
    });

    it('puts the shoes under the hem in a tall collage', () => {
        const [dress, shoes] = layOutTypes(['dress', 'heels'], 0.6);
        expect(shoes!.top).toBeGreaterThan(dress!.top + dress!.height);
    });
});
