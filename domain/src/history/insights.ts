import type { IsoDate } from '../core/primitives';
import { type ColourFamily, getColourFamily } from '../garments/colours';
import type { Garment } from '../garments/garment';
import type { Wear } from '../outfits/outfit';

const RANKING_LENGTH = 5;
const COST_RANKING_LENGTH = 3;

export interface RankedGarment {
    garment: Garment;
    value: number;
}

export interface ColourShare {
    family: ColourFamily;
    /** From 0 to 1: of the pieces owned, and of the wears in the period. */
    ownedShare: number;
    wornShare: number;
}

export interface Insights {
    pieceCount: number;
    wornPieceCount: number;
    wornDayCount: number;
    /** Each `value` is a number of days. */
    mostWorn: RankedGarment[];
    leastWorn: RankedGarment[];
    /** Each `value` is a price divided by all recorded wears, whatever the period. */
    lowestCostPerWear: RankedGarment[];
    highestCostPerWear: RankedGarment[];
    colourMix: ColourShare[];
}

/** Counts the days on which each garment was worn. Two outfits on one day count once. */
export function countWearDays(wears: readonly Wear[]): Map<string, number> {
    const datesById = new Map<string, Set<IsoDate>>();
    for (const { itemIds, date } of wears) {
        for (const id of itemIds) {
            datesById.set(id, (datesById.get(id) ?? new Set<IsoDate>()).add(date));
        }
    }
    return new Map([...datesById].map(([id, dates]) => [id, dates.size]));
}

/** Lists the priced pieces that have been worn, from the lowest cost per wear to the highest. */
function rankCostsPerWear(pieces: readonly Garment[], wears: readonly Wear[]): RankedGarment[] {
    const dayCounts = countWearDays(wears);
    return pieces
        .flatMap((garment) => {
            const dayCount = dayCounts.get(garment.id);
            return garment.price && dayCount ? { garment, value: garment.price / dayCount } : [];
        })
        .sort((a, b) => a.value - b.value);
}

/** A piece counts for the family of its main colour. */
function getColourMix(wearCounts: readonly RankedGarment[]): ColourShare[] {
    const totalsByFamily = new Map<ColourFamily, { pieceCount: number; dayCount: number }>();
    let totalPieceCount = 0;
    let totalDayCount = 0;
    for (const { garment, value } of wearCounts) {
        const [colour] = garment.colours;
        if (colour !== undefined) {
            const family = getColourFamily(colour);
            const { pieceCount = 0, dayCount = 0 } = totalsByFamily.get(family) ?? {};
            totalsByFamily.set(family, { pieceCount: pieceCount + 1, dayCount: dayCount + value });
            totalPieceCount += 1;
            totalDayCount += value;
        }
    }
    return [...totalsByFamily]
        .map(([family, { pieceCount, dayCount }]) => ({
            family,
            ownedShare: pieceCount / totalPieceCount,
            wornShare: dayCount / Math.max(1, totalDayCount),
        }))
        .sort((a, b) => b.ownedShare - a.ownedShare || b.wornShare - a.wornShare);
}

/**
 * Summarises the wears since `startDate`, or all of them for null. Basics would top every ranking,
 * so they are left out.
 */
export function getInsights(
    garments: readonly Garment[],
    wears: readonly Wear[],
    startDate: IsoDate | null,
): Insights {
    const pieces = garments.filter(({ isBasic, isDraft }) => !isBasic && !isDraft);
    const periodWears = wears.filter(({ date }) => startDate === null || date >= startDate);
    const dayCounts = countWearDays(periodWears);
    const wearCounts = pieces
        .map((garment) => ({ garment, value: dayCounts.get(garment.id) ?? 0 }))
        .sort(
            (a, b) =>
                b.value - a.value ||
                (b.garment.lastWornAt ?? 0) - (a.garment.lastWornAt ?? 0) ||
                b.garment.createdAt - a.garment.createdAt,
        );
    const wornPieceCount = wearCounts.filter(({ value }) => value > 0).length;
    const mostWorn = wearCounts.slice(0, Math.min(RANKING_LENGTH, wornPieceCount));
    const costs = rankCostsPerWear(pieces, wears);
    return {
        pieceCount: pieces.length,
        wornPieceCount,
        wornDayCount: new Set(periodWears.map(({ date }) => date)).size,
        mostWorn,
        leastWorn: wearCounts.slice(mostWorn.length).slice(-RANKING_LENGTH).reverse(),
        lowestCostPerWear: costs.slice(0, COST_RANKING_LENGTH),
        highestCostPerWear: costs.slice(COST_RANKING_LENGTH).slice(-COST_RANKING_LENGTH).reverse(),
        colourMix: getColourMix(wearCounts),
    };
}
