import { getColourLab, getLabDistance } from '../garments/colours';
import { type Garment, isAvailable } from '../garments/garment';
import type { GarmentType } from '../garments/garmentTypes';

const SOCK_SHOE_TYPES: readonly GarmentType[] = [
    'sneakers',
    'runningShoes',
    'boots',
    'loafers',
    'dressShoes',
];
const BARE_LEG_TYPES: readonly GarmentType[] = ['skirt', 'dress', 'eveningDress'];
const COLD_WEATHER_WARMTH = 4;

export interface BasicsInput {
    /** The outfit's own pieces. */
    pieces: readonly Garment[];
    wardrobe: readonly Garment[];
    /** Pieces of the day's earlier outfits: a change of clothes takes no second pair of socks. */
    earlierPieces: readonly Garment[];
    /** The suitcase on a trip day, otherwise empty. */
    packedIds: ReadonlySet<string>;
}

/** The types of basics that are worn with `pieces`, whether or not the user owns them. */
export function listNeededTypes(
    pieces: readonly Pick<Garment, 'type' | 'warmth'>[],
    cleanBasics: readonly Pick<Garment, 'type'>[],
): GarmentType[] {
    const hasType = (types: readonly GarmentType[]): boolean =>
        pieces.some(({ type }) => types.includes(type));
    const isCold = pieces.some(({ warmth }) => warmth >= COLD_WEATHER_WARMTH);
    if (isCold && hasType(BARE_LEG_TYPES) && cleanBasics.some(({ type }) => type === 'tights')) {
        return ['tights', 'underwear', 'bra'];
    }
    return hasType(SOCK_SHOE_TYPES) ? ['socks', 'underwear', 'bra'] : ['underwear', 'bra'];
}

function getMainColourDistance(first: Garment, second: Garment | undefined): number {
    const [firstColour, secondColour] = [first.colours[0], second?.colours[0]];
    if (firstColour === undefined || secondColour === undefined) {
        return 0;
    }
    return getLabDistance(getColourLab(firstColour), getColourLab(secondColour));
}

/** Socks follow sports shoes, and otherwise the trousers or skirt. */
function findColourReference(pieces: readonly Garment[]): Garment | undefined {
    return (
        pieces.find(({ type }) => type === 'sneakers' || type === 'runningShoes') ??
        pieces.find(({ category }) => category === 'bottom' || category === 'dress')
    );
}

/** Chooses one clean basic of each type that the outfit needs and does not have yet. */
export function chooseBasics({
    pieces,
    wardrobe,
    earlierPieces,
    packedIds,
}: BasicsInput): Garment[] {
    const cleanBasics = wardrobe.filter(
        (garment) => garment.category === 'basic' && isAvailable(garment),
    );
    const coveredTypes = new Set([...pieces, ...earlierPieces].map(({ type }) => type));
    const reference = findColourReference(pieces);
    const compareBasics = (first: Garment, second: Garment): number =>
        Number(packedIds.has(second.id)) - Number(packedIds.has(first.id)) ||
        getMainColourDistance(first, reference) - getMainColourDistance(second, reference) ||
        (first.lastWornAt ?? 0) - (second.lastWornAt ?? 0) ||
        first.id.localeCompare(second.id);
    return listNeededTypes(pieces, cleanBasics)
        .filter((type) => !coveredTypes.has(type))
        .flatMap((type) =>
            cleanBasics
                .filter((basic) => basic.type === type)
                .sort(compareBasics)
                .slice(0, 1),
        );
}
