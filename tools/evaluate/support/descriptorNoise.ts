import type { DescribedGarment } from '@lapel/backend/src/features/scans/matching/regionScoring';
import { SIGNATURE_LENGTH } from '@lapel/backend/src/features/scans/signature';
import type { RandomGenerator } from '@lapel/domain/core/random';

import { getUniform } from './pileRenderer';

/** The largest shift of the median lightness and the two chroma axes, in log units. */
const MAX_COLOUR_SHIFTS = [0.3, 0.06, 0.1];
/** The other values grow or shrink together, as with a sharper camera or a harder light. */
const MAX_CONTRAST_CHANGE = 0.25;
const MAX_VALUE_CHANGE = 0.15;

/** Imitates a garment photo from another day, room and camera. `strength` is from 0 to 1. */
export function perturbGarment<Garment extends DescribedGarment>(
    garment: Garment,
    strength: number,
    random: RandomGenerator,
): Garment {
    const getChange = (limit: number): number => getUniform(random, -limit, limit) * strength;
    const shifts = MAX_COLOUR_SHIFTS.map(getChange);
    const contrast = 1 + getChange(MAX_CONTRAST_CHANGE);
    const gains = Array.from({ length: SIGNATURE_LENGTH }, (_, index) =>
        index < shifts.length ? 1 : contrast + getChange(MAX_VALUE_CHANGE),
    );
    const signatures = garment.signatures.map((signature) =>
        signature.map((value, index) => value * (gains[index] ?? 1) + (shifts[index] ?? 0)),
    );
    return { ...garment, signatures };
}
