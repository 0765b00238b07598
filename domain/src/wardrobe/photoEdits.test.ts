import fc from 'fast-check';

import { photoTransformSchema } from '../photos/garmentPhoto';
import { isIdentityTransform, clampTransform } from './photoEdits';

describe('clampTransform', () => {
    it('turns any gesture into a transform that can be stored', () => {
        const value = fc.double({ min: -5000, max: 5000, noNaN: true });
        fc.assert(
            fc.property(
                fc.record({ x: value, y: value, scale: value, rotation: value }),
                (transform) => photoTransformSchema.safeParse(clampTransform(transform)).success,
            ),
            { seed: 1 },
        );
    });

    it('treats a full turn as no turn', () => {
        const transform = clampTransform({ x: 0, y: 0, scale: 1.1 - 0.1, rotation: -360 });

        expect(isIdentityTransform(transform)).toBe(true);
    });
});
