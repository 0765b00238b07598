import { getColourFamily } from '../../garments/colours';
import { isAvailable, isInWardrobe } from '../../garments/garment';
import type { OutfitRequest } from '../../requests/outfitRequest';
import { isWhiteDress } from '../factors/plan';
import type { StylistInput } from '../inputs';
import { canWearTogether, createLayout } from '../pieces/layout';
import { type Piece, preparePieces } from '../pieces/piece';
import { canFillSlot, listMissingSlots } from '../slots';
import { isOfTypes } from './inclusions';

/** The wardrobe, divided by the hard constraints. */
export interface Candidates {
    /** Every piece that is neither deleted nor a draft. */
    piecesById: ReadonlyMap<string, Piece>;
    /** Clean, in the pinned set and not excluded. */
    usablePieces: Piece[];
    /** Would be usable if they were clean. */
    unavailablePieces: Piece[];
}

export function isExcluded(piece: Piece, request: OutfitRequest): boolean {
    const { garment } = piece;
    const { occasion, excludeTypes, excludeColours, excludeGarmentIds, includeColours } = request;
    return (
        (excludeTypes.length > 0 && isOfTypes(piece, excludeTypes)) ||
        excludeGarmentIds.includes(garment.id) ||
        (excludeColours.length > 0 &&
            garment.colours.some((colour) => excludeColours.includes(getColourFamily(colour)))) ||
        (occasion === 'wedding' && !includeColours.includes('white') && isWhiteDress(garment))
    );
}

function selectPinnedPieces(pieces: Piece[], input: StylistInput): Piece[] {
    const pinnedIds = new Set(input.pinnedIds);
    if (pinnedIds.size === 0) {
        return pieces;
    }
    const isPinned = ({ garment }: Piece): boolean => pinnedIds.has(garment.id);
    if (!input.isFilledFromWardrobe) {
        return pieces.filter(isPinned);
    }
    const cleanPinnedPieces = pieces.filter(
        (piece) => isPinned(piece) && isAvailable(piece.garment),
    );
    if (cleanPinnedPieces.length === 0) {
        return pieces;
    }
    const openSlots = listMissingSlots(cleanPinnedPieces);
    if (!cleanPinnedPieces.some((piece) => canFillSlot(piece, 'outer'))) {
        openSlots.push('outer');
    }
    return pieces.filter(
        (piece) => isPinned(piece) || openSlots.some((slot) => canFillSlot(piece, slot)),
    );
}

export function filterCandidates(input: StylistInput): Candidates {
    const ownedPieces = preparePieces(input.garments.filter(isInWardrobe));
    const allowedPieces = selectPinnedPieces(
        ownedPieces.filter((piece) => !isExcluded(piece, input.request)),
        input,
    );
    return {
        piecesById: new Map(ownedPieces.map((piece) => [piece.garment.id, piece])),
        usablePieces: allowedPieces.filter(({ garment }) => isAvailable(garment)),
        unavailablePieces: allowedPieces.filter(({ garment }) => !isAvailable(garment)),
    };
}

/** Skips unknown and repeated ids. */
export function findPieces({ piecesById }: Candidates, ids: readonly string[]): Piece[] {
    return [...new Set(ids)].flatMap((id) => piecesById.get(id) ?? []);
}

/** Keeps each clean piece that can be worn with those before it. */
export function selectLockablePieces(pieces: readonly Piece[]): Piece[] {
    return pieces.reduce<Piece[]>((lockedPieces, piece) => {
        const isLockable =
            isAvailable(piece.garment) &&
            lockedPieces.every(({ position }) => position !== piece.position) &&
            canWearTogether(createLayout([...lockedPieces, piece]));
        return isLockable ? [...lockedPieces, piece] : lockedPieces;
    }, []);
}
