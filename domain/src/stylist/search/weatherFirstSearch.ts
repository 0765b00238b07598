import { createLayout, type Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import { getExposure, getExposureLimit, MAX_COMFORTABLE_EXPOSURE } from '../scoring/exposure';
import { createPracticalModel, type PenaltyModel } from '../scoring/scorer';
import { prunePieces, type SearchOptions, searchOutfit, type SearchResult } from './search';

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
    // Once the best-rated outfit has broken the limit, later searches apply it from the start.
    let isLimitApplied = false;

    function getLimit(): number {
        practicalPieces ??= searchPracticalOutfit(scorer, pieces, requirements);
        return getExposureLimit(getOutfitExposure(practicalPieces));
    }

    function isExposed(result: SearchResult<Item>): boolean {
        const exposure = getOutfitExposure(result.pieces);
        return exposure > MAX_COMFORTABLE_EXPOSURE && exposure > getLimit();
    }

    function searchWithinLimit(options: SearchOptions<Item>): SearchResult<Item> | null {
        const exposureLimit = getLimit();
        const getOutfitCost = (layout: Layout): number => {
            const excess = getExposure(layout, scorer.needs) - exposureLimit;
            return excess > 0 ? EXPOSED_COST + EXCESS_EXPOSURE_COST * excess : 0;
        };
        return searchOutfit(scorer, pieces, {
            ...addPreferences(options, { getOutfitCost }),
            startPieces: practicalPieces,
        });
    }

    return (preferences = {}) => {
        const options = addPreferences(requirements, preferences);
        if (!isLimitApplied) {
            const result = searchOutfit(scorer, pieces, options);
            if (result === null || !isExposed(result)) {
                return result && { ...result, isExposed: false };
            }
            isLimitApplied = true;
        }
        const result = searchWithinLimit(options);
        return result && { ...result, isExposed: isExposed(result) };
    };
}
