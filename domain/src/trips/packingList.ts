import { CATEGORIES, type Category } from '../garments/attributes';
import type { Garment } from '../garments/garment';
import type { GarmentsById } from '../garments/garmentsById';
import { type Change, createDocument, updateDocument } from '../sync/change';
import type { PackingItem } from './trip';

/** One checkbox: a garment, the listed pieces of one batch, or a line of free text. */
export interface PackingRow {
    id: string;
    items: [PackingItem, ...PackingItem[]];
    /** Empty for free text. */
    garments: Garment[];
    isPacked: boolean;
}

export interface PackingSection {
    category: Category | 'other';
    rows: PackingRow[];
}

/** Derived, so that adding a garment twice or on two phones gives one item. */
export function getPackingItemId(tripId: string, key: string): string {
    return `${tripId}_${key}`;
}

export function createGarmentItem(
    tripId: string,
    garmentId: string,
    addedBy: PackingItem['addedBy'],
    createdAt: number,
): PackingItem {
    const id = getPackingItemId(tripId, garmentId);
    return {
        id,
        createdAt,
        deletedAt: null,
        tripId,
        garmentId,
        text: null,
        packed: false,
        addedBy,
    };
}

export function createTextItemChange(
    fields: Pick<PackingItem, 'id' | 'tripId' | 'createdAt'> & { text: string },
): Change {
    return createDocument('packingItems', {
        ...fields,
        deletedAt: null,
        garmentId: null,
        packed: false,
        addedBy: 'user',
    });
}

/** Marks the tombstone as the user's, unlike those that Undo leaves after a completion. */
export function createRemovalChange(itemId: string, deletedAt: number): Change {
    return updateDocument('packingItems', itemId, { deletedAt, addedBy: 'user' });
}

export function isRemovedByUser({ deletedAt, addedBy }: PackingItem): boolean {
    return deletedAt !== null && addedBy === 'user';
}

/** Skips tombstones, and items whose garment was deleted. */
export function listPackingSections(
    items: readonly PackingItem[],
    garmentsById: GarmentsById,
): PackingSection[] {
    const rowsById = new Map<string, PackingRow>();
    for (const item of items) {
        const garment = item.garmentId === null ? null : garmentsById[item.garmentId];
        if (item.deletedAt !== null || (garment !== null && garment?.deletedAt !== null)) {
            continue;
        }
        const id = garment?.batchId ?? item.id;
        const row = rowsById.get(id);
        rowsById.set(id, {
            id,
            items: row ? [...row.items, item] : [item],
            garments: [...(row?.garments ?? []), ...(garment ? [garment] : [])],
            isPacked: item.packed && (row?.isPacked ?? true),
        });
    }
    const rows = [...rowsById.values()].sort(
        (first, second) =>
            first.items[0].createdAt - second.items[0].createdAt ||
            first.id.localeCompare(second.id),
    );
    return [...CATEGORIES, 'other' as const]
        .map((category) => ({
            category,
            rows: rows.filter(({ garments }) => (garments[0]?.category ?? 'other') === category),
        }))
        .filter((section) => section.rows.length > 0);
}

/** The wardrobe's pieces on the list, basics included. */
export function listSectionGarments(sections: readonly PackingSection[]): Garment[] {
    return sections.flatMap(({ rows }) => rows.flatMap(({ garments }) => garments));
}

export function countPackedRows(sections: readonly PackingSection[]): {
    packedCount: number;
    rowCount: number;
} {
    const rows = sections.flatMap((section) => section.rows);
    return { packedCount: rows.filter(({ isPacked }) => isPacked).length, rowCount: rows.length };
}

export function listTickedGarments(sections: readonly PackingSection[]): Garment[] {
    return sections.flatMap(({ rows }) =>
        rows.flatMap(({ garments, isPacked }) => (isPacked ? garments : [])),
    );
}
