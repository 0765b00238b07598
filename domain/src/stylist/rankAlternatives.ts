import { createExplainer } from './explanation/explainer';
import type { OutfitInput } from './inputs';
import { canWearTogether, createLayout } from './pieces/layout';
import { createBatchFilter, type Piece } from './pieces/piece';
import type { StyledOutfit } from './results';
import { createHistory } from './search/history';
import { canFillSlot, getSlotInOutfit } from './slots';
import { type PreparedOutfit, prepareOutfit } from './styleOutfit';

export interface Alternative {
    garmentId: string;
    /** The whole outfit with the alternative in it. */
    outfit: StyledOutfit;
}

export interface Replacement {
    piece: Piece;
    pieces: Piece[];
    rating: number;
}

const DEFAULT_ALTERNATIVE_COUNT = 8;

/** Rates every usable piece that can take the slot of `replacedPiece`, best first. */
export function rankReplacements(
    { candidates, scorer, pieces }: PreparedOutfit,
    replacedPiece: Piece,
): Replacement[] {
    const keptPieces = pieces.filter((piece) => piece !== replacedPiece);
    const slot = getSlotInOutfit(replacedPiece, pieces);
    const isInSlot = (piece: Piece): boolean =>
        slot === 'accessory'
            ? piece.position === replacedPiece.position
            : slot !== null && canFillSlot(piece, slot);
    // An identical piece of the same batch is an alternative only to one that is not clean.
    const isFirstOfBatch = createBatchFilter(
        replacedPiece.garment.laundryState === 'clean' ? [replacedPiece] : [],
    );
    return candidates.usablePieces
        .filter(
            (piece) =>
                isInSlot(piece) && !keptPieces.some((kept) => kept.position === piece.position),
        )
        .filter(isFirstOfBatch)
        .map((piece) => ({ piece, pieces: [...keptPieces, piece] }))
        .filter(
            (replacement) =>
                replacement.piece.position === replacedPiece.position ||
                canWearTogether(createLayout(replacement.pieces)),
        )
        .map((replacement) => ({ ...replacement, rating: scorer.getRating(replacement.pieces) }))
        .sort((first, second) => second.rating - first.rating);
}

/** Returns the clean pieces that could replace `replacedId`, best first. */
export function rankAlternatives(
    input: OutfitInput,
    replacedId: string,
    maxCount = DEFAULT_ALTERNATIVE_COUNT,
): Alternative[] {
    const outfit = prepareOutfit(input);
    const replacedPiece = outfit.pieces.find(({ garment }) => garment.id === replacedId);
    if (replacedPiece === undefined) {
        return [];
    }
    const history = createHistory(input, outfit.candidates);
    return rankReplacements(outfit, replacedPiece)
        .filter(({ pieces }) => !history.isBanned(createLayout(pieces)))
        .slice(0, maxCount)
        .map(({ piece, pieces }) => ({
            garmentId: piece.garment.id,
            outfit: createExplainer(outfit.scorer, outfit.candidates)(pieces),
        }));
}
