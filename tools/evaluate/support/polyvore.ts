import { readFileSync } from 'node:fs';

import { pickRandom, type RandomGenerator } from '@lapel/domain/core/random';
import { createGarment } from '@lapel/domain/garments/garment';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import { parseGarmentName } from '@lapel/domain/requests/parseGarmentName';
import { type Piece, preparePieces } from '@lapel/domain/stylist/pieces/piece';
import { z } from 'zod';

const slotSchema = z.enum(['upper', 'bottom', 'shoe', 'bag', 'accessory']);
type PolyvoreSlot = z.infer<typeof slotSchema>;

const fileSchema = z.record(
    z.string(),
    z.partialRecord(slotSchema, z.object({ name: z.string() })),
);

export interface PolyvoreItem {
    slot: PolyvoreSlot;
    /** Empty for a hidden basic, such as swimwear. */
    pieces: Piece[];
}

/** For names in which the vocabulary finds no type, such as a bare brand. */
const FALLBACK_TYPES: Record<PolyvoreSlot, GarmentType> = {
    upper: 'tShirt',
    bottom: 'trousers',
    shoe: 'flats',
    bag: 'bag',
    accessory: 'jewellery',
};

function createItem(outfitId: string, slot: PolyvoreSlot, name: string): PolyvoreItem {
    const attributes = parseGarmentName(name, 'en');
    const type = attributes.type ?? FALLBACK_TYPES[slot];
    const id = `${outfitId}-${slot}`;
    return {
        slot,
        pieces: preparePieces([createGarment({ ...attributes, id, createdAt: 0, name, type })]),
    };
}

export function readPolyvoreOutfits(path: string): PolyvoreItem[][] {
    const outfits = fileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    return Object.entries(outfits).map(([outfitId, items]) =>
        slotSchema.options.flatMap((slot) =>
            items[slot] ? createItem(outfitId, slot, items[slot].name) : [],
        ),
    );
}

/** Returns one outfit for each of `outfits`, with every item replaced by one of the same slot. */
export function createRandomOutfits(
    outfits: readonly PolyvoreItem[][],
    random: RandomGenerator,
): PolyvoreItem[][] {
    const items = outfits.flat();
    const itemsBySlot = new Map(
        slotSchema.options.map((slot) => [slot, items.filter((item) => item.slot === slot)]),
    );
    return outfits.map((outfit) =>
        outfit.map(({ slot }) => pickRandom(itemsBySlot.get(slot) ?? [], random)),
    );
}

export function listPieces(outfit: readonly PolyvoreItem[]): Piece[] {
    return outfit.flatMap(({ pieces }) => pieces);
}
