import { type ColourFamily, getColourFamily } from '../../garments/colours';
import type { GarmentType } from '../../garments/garmentTypes';
import type { OutfitRequest } from '../../requests/outfitRequest';
import { getHiddenTop, type Layout } from '../pieces/layout';
import { getPosition, type Piece, type Position } from '../pieces/piece';

/** High enough to outweigh the occasion and the weather: an explicit request comes first. */
const MISSING_TYPE_COST = 3;
const MISSING_COLOUR_COST = 1.5;
const MINOR_COLOUR_COST = 0.3;
const SPLIT_INCLUSION_COST = 0.2;
const OTHER_COLOUR_COST = 0.15;
const HIDDEN_TOP_COST = 0.15;

/** Types that a word for another type also covers: "no dress" rules out an evening dress. */
const BROADER_TYPES: Partial<Record<GarmentType, GarmentType>> = {
    eveningDress: 'dress',
    chinos: 'trousers',
    runningShoes: 'sneakers',
    trenchCoat: 'coat',
    pufferJacket: 'jacket',
    beanie: 'hat',
};

export function isOfTypes({ type }: Piece, types: readonly GarmentType[]): boolean {
    return types.includes(type) || types.includes(BROADER_TYPES[type] ?? type);
}

function hasColour({ garment }: Piece, family: ColourFamily): boolean {
    return garment.colours.some((colour) => getColourFamily(colour) === family);
}

function hasRequestedMainColour({ shade }: Piece, request: OutfitRequest): boolean {
    return shade !== null && request.includeColours.includes(shade.family);
}

export function isRequested(piece: Piece, request: OutfitRequest): boolean {
    return isOfTypes(piece, request.includeTypes) || hasRequestedMainColour(piece, request);
}

/** "In black" describes the whole outfit, where "something red" is one piece. */
function getMonochromeCost(pieces: readonly Piece[], request: OutfitRequest): number {
    const { includeColours, includeTypes } = request;
    const isMonochrome =
        includeTypes.length === 0 && includeColours.length === 1 && includeColours[0] === 'black';
    const otherPieces = pieces.filter(
        (piece) => isMonochrome && !hasRequestedMainColour(piece, request),
    );
    return otherPieces.reduce((sum, { prominence }) => sum + OTHER_COLOUR_COST * prominence, 0);
}

function areAlternatives(first: Position, second: Position): boolean {
    const positions = [first, second];
    return first === second || (positions.includes('dress') && positions.includes('bottom'));
}

/** Types that cannot be worn together are read as alternatives: "a skirt or a dress". */
export function listMissingTypes(pieces: readonly Piece[], request: OutfitRequest): GarmentType[] {
    return request.includeTypes.filter((type) => {
        const position = getPosition(type);
        return (
            position !== null &&
            !pieces.some(
                (piece) =>
                    isOfTypes(piece, request.includeTypes) &&
                    areAlternatives(piece.position, position),
            )
        );
    });
}

export function listMissingColours(
    pieces: readonly Piece[],
    request: OutfitRequest,
): ColourFamily[] {
    return request.includeColours.filter(
        (family) => !pieces.some((piece) => hasColour(piece, family)),
    );
}

/** Returns the search cost of leaving out types and colours that the request includes. */
export function getInclusionCost(pieces: readonly Piece[], request: OutfitRequest): number {
    const { includeTypes, includeColours } = request;
    if (includeTypes.length + includeColours.length === 0) {
        return 0;
    }
    const minorColours = includeColours.filter(
        (family) =>
            !pieces.some(({ shade, prominence }) => shade?.family === family && prominence >= 1),
    );
    // "A red dress" arrives as a type and a colour, and one piece should have both.
    const isSplit =
        includeTypes.length > 0 &&
        includeColours.length > 0 &&
        !pieces.some(
            (piece) => isOfTypes(piece, includeTypes) && hasRequestedMainColour(piece, request),
        );
    return (
        MISSING_TYPE_COST * listMissingTypes(pieces, request).length +
        MISSING_COLOUR_COST * listMissingColours(pieces, request).length +
        getMonochromeCost(pieces, request) +
        (isSplit ? SPLIT_INCLUSION_COST : 0) +
        (includeTypes.length === 0 ? MINOR_COLOUR_COST * minorColours.length : 0)
    );
}

/** A top that the user asked for should show, unless they also asked for the pullover over it. */
export function getHiddenTopCost(layout: Layout, request: OutfitRequest): number {
    const isIncluded = (piece: Piece | null): boolean =>
        piece !== null &&
        (request.includeGarmentIds.includes(piece.garment.id) ||
            isOfTypes(piece, request.includeTypes));
    return isIncluded(getHiddenTop(layout)) && !isIncluded(layout.knit) ? HIDDEN_TOP_COST : 0;
}
