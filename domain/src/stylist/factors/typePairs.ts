import type { GarmentType } from '../../garments/garmentTypes';

/** Every type of the first list, paired with every type of the second, has `value`. */
type TypePairRow = readonly [readonly GarmentType[], readonly GarmentType[], value: number];

interface Typed {
    type: GarmentType;
}

/** Returns a symmetric lookup that gives 0 for pairs that `rows` do not list. */
export function createTypePairLookup(
    rows: readonly TypePairRow[],
): (first: Typed, second: Typed) => number {
    const values = new Map<GarmentType, Map<GarmentType, number>>();
    for (const [firstTypes, secondTypes, value] of rows) {
        for (const first of firstTypes) {
            for (const second of secondTypes) {
                values.set(first, (values.get(first) ?? new Map()).set(second, value));
                values.set(second, (values.get(second) ?? new Map()).set(first, value));
            }
        }
    }
    return (first, second) => values.get(first.type)?.get(second.type) ?? 0;
}
