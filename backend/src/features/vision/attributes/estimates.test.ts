import { garmentSchema } from '@lapel/domain/garments/garment';
import { GARMENT_TYPES, getTypicalMaterial } from '@lapel/domain/garments/garmentTypes';

import { keepFirstOfEachGroup } from '../careLabels/careLabel';
import type { Mask } from '../raster';
import { chooseMaterial, estimateCare, estimateFit, estimateOccasions } from './estimates';

function buildSilhouette(width: number): Mask {
    return { width, height: 100, channels: 1, data: new Uint8Array(width * 100).fill(255) };
}

describe('estimates', () => {
    it('calls cotton jeans denim', () => {
        expect(chooseMaterial('jeans', 'cotton')).toBe('denim');
    });

    it('does not put wool in the washing machine', () => {
        expect(estimateCare('sweater', 'wool')).toContain('handWash');
    });

    it('gives every type care symbols that do not conflict', () => {
        for (const type of GARMENT_TYPES) {
            const care = garmentSchema.shape.care.parse(
                estimateCare(type, getTypicalMaterial(type)),
            );

            expect(keepFirstOfEachGroup(care)).toEqual(care);
        }
    });

    it.each([
        [55, 'slim'],
        [75, 'regular'],
        [95, 'relaxed'],
        [120, 'oversized'],
    ])('calls a T-shirt %i%% as wide as it is long %s', (width, expected) => {
        expect(estimateFit('tShirt', buildSilhouette(width))).toBe(expected);
    });

    it('gives shoes no fit', () => {
        expect(estimateFit('boots', buildSilhouette(75))).toBeNull();
    });

    it('suggests a plain shirt for interviews, but not a floral one', () => {
        expect(estimateOccasions('shirt', 'white', 'solid')).toContain('interview');
        expect(estimateOccasions('shirt', 'white', 'floral')).not.toContain('interview');
    });
});
