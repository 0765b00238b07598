import { CATEGORIES } from '@lapel/domain/garments/attributes';
import { garmentSchema } from '@lapel/domain/garments/garment';

import { createDemoWardrobe } from './demoWardrobe';
import { createRandomWardrobe } from './randomWardrobe';

describe('createDemoWardrobe', () => {
    const garments = createDemoWardrobe(Date.UTC(2027, 0, 10));

    it('creates garments that the stored schema accepts', () => {
        expect(garmentSchema.array().parse(garments)).toEqual(garments);
    });

    it('gives every garment its own id', () => {
        expect(new Set(garments.map(({ id }) => id)).size).toBe(garments.length);
    });

    it('covers every category', () => {
        expect(new Set(garments.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
    });
});

describe('createRandomWardrobe', () => {
    it('creates garments that the stored schema accepts', () => {
        const garments = createRandomWardrobe({ seed: 1, garmentCount: 300 });

        expect(garmentSchema.array().parse(garments)).toHaveLength(300);
    });

    it('repeats the wardrobe for the same seed', () => {
        const options = { seed: 7, garmentCount: 40 };

        expect(createRandomWardrobe(options)).toEqual(createRandomWardrobe(options));
    });

    it('holds a whole outfit in eight pieces', () => {
        const garments = createRandomWardrobe({ seed: 3, garmentCount: 8 });

        expect(garments.map(({ category }) => category)).toEqual(
            expect.arrayContaining(['top', 'bottom', 'shoes', 'outer']),
        );
    });
});
