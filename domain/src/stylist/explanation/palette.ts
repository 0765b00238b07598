import { getVisibleTop } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import { getShade, type Shade } from '../pieces/shades';
import type { Subject } from './claims/claim';

export type ShadedPiece = Piece & { shade: Shade };

/** The colours of an outfit as an onlooker sees them. */
export interface Palette {
    /** Clothes and shoes of a known colour, the most visible first, one for each colour. */
    mainPieces: ShadedPiece[];
    /** The pieces whose main colour is not a neutral, accessories included. */
    accentPieces: ShadedPiece[];
    /** Whether every piece's colours are known, so that "only" and "all" can be said. */
    isComplete: boolean;
    isNeutral(piece: Piece): boolean;
}

export function hasShade(piece: Piece | null): piece is ShadedPiece {
    return piece !== null && piece.shade !== null;
}

export function getPalette({ layout, visiblePieces }: Subject): Palette {
    const { blazer, knit, top, dress, bottom, outer, shoes, accessories } = layout;
    const clothes = [getVisibleTop(layout), blazer, knit, dress, bottom, outer, top, shoes];
    const pieces = [...new Set([...clothes, ...accessories])]
        .filter(hasShade)
        .filter((piece) => visiblePieces.includes(piece));
    return {
        mainPieces: pieces.filter(
            (piece, index) =>
                !piece.isAccessory &&
                pieces.findIndex(({ shade }) => shade === piece.shade) === index,
        ),
        accentPieces: pieces.filter(({ shade }) => shade.intensity > 0),
        isComplete: layout.pieces.every(({ garment }) => garment.colours.length > 0),
        isNeutral: ({ shade, garment }) =>
            shade === null || garment.colours.every((colour) => getShade(colour).intensity === 0),
    };
}
