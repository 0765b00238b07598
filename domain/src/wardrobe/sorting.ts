import { foldText } from '../core/text';
import { CATEGORIES } from '../garments/attributes';
import { COLOURS } from '../garments/colours';
import type { Garment } from '../garments/garment';

export const SORT_ORDERS = ['newest', 'category', 'colour', 'name', 'longestUnworn'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const SORT_KEYS: Record<SortOrder, (garment: Garment) => number | string> = {
    newest: () => 0,
    category: ({ category }) => CATEGORIES.indexOf(category),
    colour: ({ colours: [colour] }) => (colour ? COLOURS.indexOf(colour) : COLOURS.length),
    name: ({ name }) => foldText(name),
    longestUnworn: ({ lastWornAt }) => lastWornAt ?? 0,
};

function compareKeys(first: number | string, second: number | string): number {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
}

/** Ties go to the newer garment, then to the id, so that every phone shows the same order. */
export function sortGarments(garments: readonly Garment[], order: SortOrder): Garment[] {
    return garments
        .map((garment) => ({ garment, key: SORT_KEYS[order](garment) }))
        .sort(
            (first, second) =>
                compareKeys(first.key, second.key) ||
                second.garment.createdAt - first.garment.createdAt ||
                compareKeys(first.garment.id, second.garment.id),
        )
        .map(({ garment }) => garment);
}
