import { createLayout, type Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import { getExposure, getExposureLimit, MAX_COMFORTABLE_EXPOSURE } from '../scoring/exposure';
import { createPracticalModel, type PenaltyModel } from '../scoring/scorer';
import { prunePieces, searchOutfit, type SearchOptions, type SearchResult } from './search';

/** Costs that rank below protection from the weather, such as those for variety. */
type Preferences<Item extends Piece> = Pick<SearchOptions<Item>, 'getPieceCost' | 'getOutfitCost'>;

interface WeatherFirstResult<Item extends Piece> extends SearchResult<Item> {
    /** Whether the outfit is clearly colder or wetter than the pieces allow. */
    isExposed: boolean;
}

/** Above the penalty of any clash, and below the cost of a banned outfit. */
const EXPOSED_COST = 3;
/** Leads the search towards the limit from outfits that are still above it. */
const EXCESS_EXPOSURE_COST = 10;

function addPreferences<Item extends Piece>(
    options: SearchOptions<Item>,
    { getPieceCost, getOutfitCost }: Preferences<Item>,
): SearchOptions<Item> {
    const addCosts = <Value>(
        getFirst?: (value: Value) => number,
        getSecond?: (value: Value) => number,
    ): ((value: Value) => number) | undefined =>
        getFirst && getSecond
            ? (value) => getFirst(value) + getSecond(value)
            : (getFirst ?? getSecond);
    return {
        ...options,
        getPieceCost: addCosts(options.getPieceCost, getPieceCost),
        getOutfitCost: addCosts(options.getOutfitCost, getOutfitCost),
    };
}

/** Returns the outfit that `requirements`, the weather and the occasion alone would choose. */
export function searchPracticalOutfit<Item extends Piece>(
    scorer: PenaltyModel,
    pieces: readonly Item[],
    requirements: SearchOptions<Item> = {},
): Item[] {
    const prunedPieces = [...prunePieces(scorer, pieces, requirements).values()].flat();
    const options = { ...requirements, isQuick: true };
    return searchOutfit(createPracticalModel(scorer.needs), prunedPieces, options)?.pieces ?? [];
}

/**
 * Returns a search in which warmth and rain protection outrank looks. A best-rated outfit that is
 * clearly colder or wetter than the practical one is replaced by the best that is not.
 */
export function createWeatherFirstSearch<Item extends Piece>(
    scorer: PenaltyModel,
    pieces: readonly Item[],
    requirements: SearchOptions<Item>,
): (preferences?: Preferences<Item>) => WeatherFirstResult<Item> | null {
    const getOutfitExposure = (outfitPieces: readonly Item[]): number =>
        getExposure(createLayout(outfitPieces), scorer.needs);
    let practicalPieces: Item[] | undefined;

    return (preferences = {}) => {
        const options = addPreferences(requirements, preferences);
        const result = searchOutfit(scorer, pieces, options);
        if (result === null || getOutfitExposure(result.pieces) <= MAX_COMFORTABLE_EXPOSURE) {
            return result && { ...result, isExposed: false };
        }
        practicalPieces ??= searchPracticalOutfit(scorer, pieces, requirements);
        const exposureLimit = getExposureLimit(getOutfitExposure(practicalPieces));
        if (getOutfitExposure(result.pieces) <= exposureLimit) {
            return { ...result, isExposed: false };
        }
        const getExposureCost = (layout: Layout): number => {
            const excess = getExposure(layout, scorer.needs) - exposureLimit;
            return excess > 0 ? EXPOSED_COST + EXCESS_EXPOSURE_COST * excess : 0;
        };
        const protectedResult =
            searchOutfit(scorer, pieces, {
                ...addPreferences(options, { getOutfitCost: getExposureCost }),
                startPieces: practicalPieces,
            }) ?? result;
        const isExposed = getOutfitExposure(protectedResult.pieces) > exposureLimit;
        return { ...protectedResult, isExposed };
    };
}
