import { createExplainer } from './explanation/explainer';
import { explainNoOutfit } from './explanation/noOutfit';
import type { SuggestionInput } from './inputs';
import { toWearWeather } from './needs/wearForecast';
import { createLayout } from './pieces/layout';
import type { Piece } from './pieces/piece';
import type { SuggestionResult } from './results';
import { createScorer, type Scorer } from './scoring/scorer';
import {
    type Candidates,
    filterCandidates,
    findPieces,
    selectLockablePieces,
} from './search/candidates';
import { createHistory, listCoreKeys } from './search/history';
import { getHiddenTopCost, getInclusionCost, isRequested } from './search/inclusions';
import type { SearchResult } from './search/search';
import { createWeatherFirstSearch } from './search/weatherFirstSearch';

const MAX_OUTFIT_COUNT = 3;

/** The cost of reusing a main piece from an earlier result, and from one of the same result. */
const SHOWN_PIECE_COST = 0.03;
const SIBLING_PIECE_COST = 0.09;

/** A further outfit is left out rather than shown much worse than the best one. */
const MAX_RATING_LOSS = 1.5;

/** Whether `result` repeats the main pieces of `other` although those are not all locked. */
function hasSameCore(
    result: SearchResult<Piece>,
    other: SearchResult<Piece>,
    lockedPieces: readonly Piece[],
): boolean {
    const lockedKeys = listCoreKeys(createLayout(lockedPieces));
    const otherKeys = listCoreKeys(createLayout(other.pieces));
    return listCoreKeys(createLayout(result.pieces)).some(
        (key) => otherKeys.includes(key) && !lockedKeys.includes(key),
    );
}

function searchDistinctOutfits(
    input: SuggestionInput,
    candidates: Candidates,
    scorer: Scorer,
    lockedPieces: readonly Piece[],
): SearchResult<Piece>[] {
    const { request, shownOutfits = [], maxOutfitCount = MAX_OUTFIT_COUNT } = input;
    const history = createHistory(input, candidates);
    for (const itemIds of shownOutfits) {
        history.addShown(findPieces(candidates, itemIds), SHOWN_PIECE_COST);
    }

    const searchOutfit = createWeatherFirstSearch(scorer, candidates.usablePieces, {
        lockedPieces,
        getOutfitCost: (layout) =>
            getInclusionCost(layout.pieces, request) + getHiddenTopCost(layout, request),
        isPreferred: (piece) => isRequested(piece, request),
    });

    const results: SearchResult<Piece>[] = [];
    while (results.length < maxOutfitCount) {
        const result = searchOutfit(history);
        if (result === null || history.isBanned(createLayout(result.pieces))) {
            break;
        }
        const isRedundant = results.some(
            (other) =>
                result.isExposed ||
                result.rating < other.rating - MAX_RATING_LOSS ||
                hasSameCore(result, other, lockedPieces),
        );
        if (isRedundant) {
            break;
        }
        results.push(result);
        history.addShown(result.pieces, SIBLING_PIECE_COST);
    }
    // The first stays first: it is the best once the request and recent outfits are counted.
    const laterResults = results.splice(1).sort((first, second) => second.rating - first.rating);
    return [...results, ...laterResults];
}

/** Returns up to three outfits that differ in their main pieces, or says why there is none. */
export function suggestOutfits(input: SuggestionInput): SuggestionResult {
    const candidates = filterCandidates(input);
    const namedPieces = findPieces(candidates, [
        ...(input.lockedIds ?? []),
        ...input.request.includeGarmentIds,
    ]);
    const lockedPieces = selectLockablePieces(namedPieces);
    const scorer = createScorer(input.context, input.request);
    const results = searchDistinctOutfits(input, candidates, scorer, lockedPieces);
    if (results.length === 0) {
        return explainNoOutfit(input, candidates, lockedPieces);
    }
    const explainOutfit = createExplainer(scorer, candidates, namedPieces);
    return {
        kind: 'outfits',
        outfits: results.map(({ pieces }) => explainOutfit(pieces)),
        weather: toWearWeather(scorer.needs.forecast),
    };
}
