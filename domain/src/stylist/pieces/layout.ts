import { canFillSlot } from '../slots';
import type { Piece } from './piece';

/** An outfit's pieces by position, with the totals that several factors read. */
export interface Layout {
    pieces: readonly Piece[];
    outer: Piece | null;
    blazer: Piece | null;
    knit: Piece | null;
    top: Piece | null;
    dress: Piece | null;
    bottom: Piece | null;
    shoes: Piece | null;
    accessories: Piece[];
    /** The sum over all pieces. */
    clo: number;
    /** The mean over clothes and shoes, weighted by prominence. */
    formality: number;
    /** During a search, the most insulation that later layers can add. Null for a whole outfit. */
    pendingClo: number | null;
}

const MAX_UPPER_LAYER_COUNT = 3;

/** A coat comes off on arrival, so it says little about how dressed up the wearer is. */
const OUTER_FORMALITY_WEIGHT = 0.3;

export function createLayout(pieces: readonly Piece[], pendingClo: number | null = null): Layout {
    const layout: Layout = {
        pieces,
        outer: null,
        blazer: null,
        knit: null,
        top: null,
        dress: null,
        bottom: null,
        shoes: null,
        accessories: [],
        clo: 0,
        formality: 0,
        pendingClo,
    };
    let totalWeight = 0;
    for (const piece of pieces) {
        layout.clo += piece.clo;
        switch (piece.position) {
            case 'outer':
            case 'blazer':
            case 'knit':
            case 'top':
            case 'dress':
            case 'bottom':
            case 'shoes': {
                layout[piece.position] = piece;
                const weight =
                    piece.position === 'outer' ? OUTER_FORMALITY_WEIGHT : piece.prominence;
                layout.formality += weight * piece.formality;
                totalWeight += weight;
                break;
            }
            default:
                layout.accessories.push(piece);
        }
    }
    layout.formality = totalWeight > 0 ? layout.formality / totalWeight : 0;
    return layout;
}

/** Returns the piece that shows most on the torso once jacket and coat are off. */
export function getVisibleTop({ knit, top, dress }: Layout): Piece | null {
    return knit !== null && knit.type !== 'cardigan' ? knit : (top ?? dress);
}

/** A top under a pullover shows a collar at most. */
export function getHiddenTop(layout: Layout): Piece | null {
    return layout.top === getVisibleTop(layout) ? null : layout.top;
}

export function hasTop({ top, knit, dress }: Layout): boolean {
    return top !== null || dress !== null || (knit !== null && canFillSlot(knit, 'top'));
}

/** Whether the pieces fit on one body, given that no two share a position. */
export function canWearTogether({ outer, blazer, knit, top, dress, bottom }: Layout): boolean {
    const upperLayerCount =
        (outer ? 1 : 0) + (blazer ? 1 : 0) + (knit ? 1 : 0) + (top || dress ? 1 : 0);
    const hasTwoMidLayers = outer !== null && blazer !== null && knit?.type === 'cardigan';
    return (
        (dress === null || (top === null && bottom === null)) &&
        upperLayerCount <= MAX_UPPER_LAYER_COUNT &&
        !hasTwoMidLayers
    );
}

/** Whether the outfit covers the body with sensible layers. Shoes are not required. */
export function isWearable(layout: Layout): boolean {
    const hasBottom = layout.bottom !== null || layout.dress !== null;
    return hasBottom && hasTop(layout) && canWearTogether(layout);
}

/** Returns `pieces` with `piece` added, in place of the one in its position. */
export function setPiece<Item extends Piece>(pieces: readonly Item[], piece: Item): Item[] {
    const result = pieces.filter((other) => other.position !== piece.position);
    result.push(piece);
    return result;
}
