import type { Garment } from '../garments/garment';
import type { OutfitAnalysis } from '../stylist/results';
import { canFillSlot, getSlot, getSlotInOutfit } from '../stylist/slots';
import { type Factor, FACTORS } from './outfit';
import { roundRating } from './rating';

/** There is no dress slot: a dress is picked as the top and also fills the bottom. */
export const BUILDER_SLOTS = ['top', 'bottom', 'shoes', 'outer', 'mid', 'accessory'] as const;
export type BuilderSlot = (typeof BUILDER_SLOTS)[number];

const REQUIRED_SLOTS: readonly BuilderSlot[] = ['top', 'bottom', 'shoes'];

export interface Placement {
    slot: BuilderSlot;
    garment: Garment;
}

export function canFillBuilderSlot(garment: Garment, slot: BuilderSlot): boolean {
    return canFillSlot(garment, slot) || (slot === 'top' && getSlot(garment) === 'dress');
}

function isInSlot(placement: Placement, slot: BuilderSlot): boolean {
    return placement.slot === slot || (slot === 'bottom' && getSlot(placement.garment) === 'dress');
}

export function findGarmentInSlot(
    placements: readonly Placement[],
    slot: BuilderSlot,
): Garment | undefined {
    return placements.find((placement) => isInSlot(placement, slot))?.garment;
}

/** The garments picked for `slot`. A dress is listed only for the top. */
export function listIdsInSlot(placements: readonly Placement[], slot: BuilderSlot): string[] {
    return placements.flatMap((placement) => (placement.slot === slot ? placement.garment.id : []));
}

export function findEmptyRequiredSlot(placements: readonly Placement[]): BuilderSlot | undefined {
    return REQUIRED_SLOTS.find((slot) => findGarmentInSlot(placements, slot) === undefined);
}

function isConflicting(first: Placement, second: Placement): boolean {
    if (first.slot === 'accessory') {
        return first.garment.type === second.garment.type;
    }
    return (
        first.garment.id === second.garment.id ||
        isInSlot(first, second.slot) ||
        isInSlot(second, first.slot)
    );
}

/** Takes the garment out of its slot, or puts it in and removes what it replaces. */
export function togglePlacement(
    placements: readonly Placement[],
    placement: Placement,
): Placement[] {
    const isPresent = placements.some(
        ({ slot, garment }) => slot === placement.slot && garment.id === placement.garment.id,
    );
    const keptPlacements = placements.filter((other) => !isConflicting(other, placement));
    return isPresent ? keptPlacements : [...keptPlacements, placement];
}

/** Gives each garment of an existing outfit its slot. Basics have none and are left out. */
export function createPlacements(garments: readonly Garment[]): Placement[] {
    return garments.flatMap((garment) => {
        const slot = getSlotInOutfit(garment, garments);
        return slot === null ? [] : { slot: slot === 'dress' ? 'top' : slot, garment };
    });
}

export interface AnalysisChange {
    ratingDifference: number;
    /** The factor that moved most in the rating's direction, if any did. */
    factor: Factor | null;
}

export function compareAnalyses(previous: OutfitAnalysis, current: OutfitAnalysis): AnalysisChange {
    const ratingDifference = roundRating(current.rating - previous.rating);
    const getGain = (factor: Factor): number =>
        Math.sign(ratingDifference) *
        (current.factorScores[factor] - previous.factorScores[factor]);
    const factor = FACTORS.reduce((best, other) => (getGain(other) > getGain(best) ? other : best));
    return { ratingDifference, factor: getGain(factor) > 0 ? factor : null };
}
