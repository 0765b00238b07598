import fc from 'fast-check';

import { IDENTITY_TRANSFORM, photoTransformSchema } from '../photos/garmentPhoto';
import {
    clampTransform,
    getTileTransform,
    isIdentityTransform,
    TILE_ASPECT_RATIO,
} from './photoEdits';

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

describe('getTileTransform', () => {
    const landscapePhoto = { format: 'jpeg', aspectRatio: 2 * TILE_ASPECT_RATIO } as const;

    it('zooms out until a landscape photo fits the tile', () => {
        expect(getTileTransform(IDENTITY_TRANSFORM, landscapePhoto).scale).toBe(0.5);
    });

    it('keeps a transform that the user set', () => {
        const transform = { ...IDENTITY_TRANSFORM, x: 0.2 };

        expect(getTileTransform(transform, landscapePhoto)).toBe(transform);
    });

    it.each([
        ['a portrait photo', { format: 'jpeg', aspectRatio: 0.75 }],
        ['a wide cut-out', { format: 'webp', aspectRatio: 2 }],
    ] as const)('does not zoom %s', (_name, image) => {
        expect(getTileTransform(IDENTITY_TRANSFORM, image)).toEqual(IDENTITY_TRANSFORM);
    });
});
