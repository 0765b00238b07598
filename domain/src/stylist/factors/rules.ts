import type { Factor } from '../../outfits/outfit';
import type { Needs } from '../needs/needs';
import type { Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';

/** What can be wrong with an outfit. Each has a sentence in every language. */
export type Flaw =
    | 'tooCold'
    | 'tooWarm'
    | 'noRainLayer'
    | 'pieceTooLight'
    | 'pieceTooHeavy'
    | 'pieceNotForRain'
    | 'coloursClash'
    | 'coloursBlur'
    | 'coloursFlat'
    | 'tooManyColours'
    | 'tooMuchVolume'
    | 'noTop'
    | 'noBottom'
    | 'noShoes'
    | 'layersConflict'
    | 'patternsCompete'
    | 'seasonsClash'
    | 'tooCasual'
    | 'tooFormal'
    | 'pieceUnsuitable'
    | 'colourUnsuitable'
    | 'formalityClash'
    | 'typesClash'
    | 'uncommonPair'
    | 'avoidedColour'
    | 'dislikedPiece'
    | 'wornRecently';

/**
 * Receives one penalty; those at or below 0 are ignored. A penalty of 0.1 lowers the rating by a
 * tenth. `flaw` is null for a preference that ranks outfits but is no fault worth naming.
 */
export type Report = (flaw: Flaw | null, penalty: number, first?: Piece, second?: Piece) => void;

/** One factor's checks. The scorer caches the results for pieces and pairs. */
export interface FactorRules {
    factor: Factor;
    checkPiece?(piece: Piece, needs: Needs, report: Report): void;
    /** `first` precedes `second` in `POSITIONS`, so of two layers it is the outer one. */
    checkPair?(first: Piece, second: Piece, needs: Needs, report: Report): void;
    checkOutfit?(layout: Layout, needs: Needs, report: Report): void;
    /**
     * A penalty that is averaged over the outfit by prominence instead of summed, so that it
     * neither rewards nor punishes wearing more pieces.
     */
    getAveragedPenalty?(piece: Piece, needs: Needs): number;
}
