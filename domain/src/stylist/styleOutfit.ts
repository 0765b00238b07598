import { AppError } from '../core/errors';
import { createExplainer } from './explanation/explainer';
import type { OutfitInput } from './inputs';
import type { Piece } from './pieces/piece';
import type { StyledOutfit } from './results';
import { createScorer, type Scorer } from './scoring/scorer';
import { type Candidates, filterCandidates, findPieces } from './search/candidates';

export interface PreparedOutfit {
    candidates: Candidates;
    scorer: Scorer;
    pieces: Piece[];
}

/** Throws `invalidInput` where `itemIds` names no visible garment. */
export function prepareOutfit(input: OutfitInput): PreparedOutfit {
    const candidates = filterCandidates(input);
    const pieces = findPieces(candidates, input.itemIds);
    if (pieces.length === 0) {
        throw new AppError('invalidInput', 'itemIds contains no visible garment of garments');
    }
    return { candidates, pieces, scorer: createScorer(input.context, input.request) };
}

/** Rates and explains an outfit that is already chosen. */
export function styleOutfit(input: OutfitInput): StyledOutfit {
    const { candidates, scorer, pieces } = prepareOutfit(input);
    return createExplainer(scorer, candidates)(pieces);
}
