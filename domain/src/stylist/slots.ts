import { z } from 'zod';

import { GARMENT_TYPES, type GarmentType, getTypeDefaults } from '../garments/garmentTypes';

const SLOTS = ['top', 'mid', 'bottom', 'dress', 'outer', 'shoes', 'accessory'] as const;
export const slotSchema = z.enum(SLOTS);
export type Slot = z.infer<typeof slotSchema>;

interface Typed {
    type: GarmentType;
}

const PULLOVER_TYPES: readonly GarmentType[] = ['sweater', 'sweatshirt', 'hoodie'];

function listTypeSlots(type: GarmentType): Slot[] {
    if (PULLOVER_TYPES.includes(type)) {
        return ['mid', 'top'];
    }
    if (type === 'cardigan') {
        return ['mid'];
    }
    if (type === 'blazer') {
        return ['outer', 'mid'];
    }
    const { category } = getTypeDefaults(type);
    return category === 'basic' ? [] : [category];
}

const SLOTS_BY_TYPE = new Map(GARMENT_TYPES.map((type) => [type, listTypeSlots(type)]));

/** Returns the garment's usual slot, or null for socks, underwear and other hidden basics. */
export function getSlot(garment: Typed): Slot | null {
    return SLOTS_BY_TYPE.get(garment.type)?.[0] ?? null;
}

/** A sweater also serves as the top, and a blazer as the mid layer under a coat. */
export function canFillSlot(garment: Typed, slot: Slot): boolean {
    return SLOTS_BY_TYPE.get(garment.type)?.includes(slot) ?? false;
}

/** Returns the slot that `garment` takes among `outfitGarments`, which include it. */
export function getSlotInOutfit(garment: Typed, outfitGarments: readonly Typed[]): Slot | null {
    const otherSlots = outfitGarments.filter((other) => other !== garment).map(getSlot);
    if (canFillSlot(garment, 'top') && !otherSlots.includes('dress')) {
        return otherSlots.includes('top') ? getSlot(garment) : 'top';
    }
    return garment.type === 'blazer' && otherSlots.includes('outer') ? 'mid' : getSlot(garment);
}

/** Lists which of top, bottom and shoes no garment fills. A dress fills top and bottom. */
export function listMissingSlots(garments: readonly Typed[]): Slot[] {
    const hasSlot = (slot: Slot): boolean => garments.some((garment) => canFillSlot(garment, slot));
    const requiredSlots: Slot[] = hasSlot('dress') ? ['shoes'] : ['top', 'bottom', 'shoes'];
    return requiredSlots.filter((slot) => !hasSlot(slot));
}

/** Whether some of `garments` cover the body. Missing shoes are a gap, not an obstacle. */
export function canFormOutfit(garments: readonly Typed[]): boolean {
    return listMissingSlots(garments).every((slot) => slot === 'shoes');
}
