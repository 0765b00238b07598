import type { Material } from '../../garments/attributes';
import type { Needs } from '../needs/needs';
import type { Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import type { StylistGarment } from '../stylistGarment';
import { getClassicPairing } from './affinity';
import type { FactorRules, Report } from './rules';

const PIECE_FORMALITY_TOLERANCE = 1.2;
const PAIR_FORMALITY_TOLERANCE = 1.5;
const COLD_TEMP_C = 8;
const SHIRTSLEEVES_TEMP_C = 27;
const TAILORING_FORMALITY = 3.9;
/** A coat comes off on arrival, so its colour matters less to the occasion. */
const OUTER_COLOUR_WEIGHT = 0.3;
const STIFF_MATERIALS: readonly (Material | null)[] = ['leather', 'suede', 'denim', 'corduroy'];

export function isWhiteDress({ type, colours, pattern }: StylistGarment): boolean {
    const isOnePiece = type === 'dress' || type === 'eveningDress' || type === 'jumpsuit';
    const isWhite = colours[0] === 'white' || colours[0] === 'cream';
    return isWhite && (type === 'jumpsuit' ? pattern === null || pattern === 'solid' : isOnePiece);
}

function isTaggedForOccasion({ garment }: Piece, { request }: Needs): boolean {
    return garment.occasions.includes(request.occasion ?? 'everyday');
}

function isNeededForWeather(piece: Piece, { climate }: Needs): boolean {
    if (climate === null || !['outer', 'shoes', 'scarf', 'head'].includes(piece.position)) {
        return false;
    }
    return (
        (climate.isWet && piece.isRainproof) || (climate.coldestC < COLD_TEMP_C && piece.season > 0)
    );
}

function hasCasualPattern({ position, garment }: Piece): boolean {
    return position === 'top' && (garment.pattern === 'checked' || garment.pattern === 'graphic');
}

function isUnsuitable(piece: Piece, { dressCode, request }: Needs): boolean {
    const isTooStiffForSport =
        request.occasion === 'sport' &&
        piece.position === 'outer' &&
        STIFF_MATERIALS.includes(piece.garment.material);
    return isTooStiffForSport || dressCode.unsuitableTypes.includes(piece.type);
}

function checkOccasionColour(piece: Piece, { request }: Needs, report: Report): void {
    const { shade, prominence, isPatterned } = piece;
    if (shade === null) {
        return;
    }
    const isOuter = piece.position === 'outer';
    if (request.occasion === 'funeral') {
        const isWhiteShirt =
            (piece.type === 'shirt' || piece.type === 'blouse') && shade.family === 'white';
        const brightness = isWhiteShirt ? 0 : Math.max(0, shade.lightness - 30) / 60;
        const penalty = 0.35 * shade.intensity + 0.2 * brightness + (isPatterned ? 0.12 : 0);
        const weight = isOuter ? OUTER_COLOUR_WEIGHT : Math.max(0.5, prominence);
        report('colourUnsuitable', weight * penalty, piece);
        report(null, shade.family === 'black' || isWhiteShirt ? 0 : 0.02);
    } else if (request.occasion === 'wedding') {
        report('colourUnsuitable', isWhiteDress(piece.garment) ? 0.9 : 0, piece);
        const isSombre = shade.family === 'black' && ['dress', 'top'].includes(piece.position);
        const isBridal = shade.family === 'white' && ['blazer', 'bottom'].includes(piece.position);
        report(null, isSombre || isBridal ? 0.07 : 0);
        report('pieceUnsuitable', hasCasualPattern(piece) ? 0.12 : 0, piece);
    } else if (request.occasion === 'interview') {
        const weight = isOuter ? OUTER_COLOUR_WEIGHT : prominence;
        report('colourUnsuitable', 0.12 * weight * shade.intensity ** 2, piece);
        report(null, isPatterned ? 0.02 * prominence : 0);
        const isTailoring = piece.position === 'blazer' || piece.position === 'bottom';
        report(null, isTailoring && shade.family === 'white' ? 0.06 : 0);
    } else if (request.occasion === 'beach') {
        report(null, shade.lightness < 35 ? 0.02 * prominence : 0);
    }
}

function checkPiece(piece: Piece, needs: Needs, report: Report): void {
    const { dressCode, formality, formalityTolerance } = needs;
    checkOccasionColour(piece, needs, report);
    // The user's own tag outranks what the type suggests. An estimated tag only follows the type.
    if (isTaggedForOccasion(piece, needs) && !piece.garment.estimatedFields.includes('occasions')) {
        return;
    }
    if (isUnsuitable(piece, needs)) {
        report('pieceUnsuitable', piece.isAccessory ? 0.15 : 0.35, piece);
    } else if (dressCode.discouragedTypes.includes(piece.type)) {
        report(
            isNeededForWeather(piece, needs) ? null : 'pieceUnsuitable',
            piece.isAccessory ? 0.04 : 0.1,
            piece,
        );
    }
    const tolerance = Math.max(PIECE_FORMALITY_TOLERANCE, formalityTolerance);
    const excess = Math.abs(piece.formality - formality) - tolerance;
    report(null, 0.05 * (piece.position === 'outer' ? 0.5 : piece.prominence) * excess);
}

function checkPair(first: Piece, second: Piece, _needs: Needs, report: Report): void {
    const excess = Math.abs(first.formality - second.formality) - PAIR_FORMALITY_TOLERANCE;
    const isDressingUp =
        second.isAccessory && second.type !== 'tie' && second.formality > first.formality;
    if (excess > 0 && !isDressingUp && getClassicPairing(first, second) === 0) {
        const weight = Math.min(1, first.prominence * second.prominence);
        report('formalityClash', 0.05 * weight * excess ** 1.7, first, second);
    }
}

function checkTailoring(layout: Layout, needs: Needs, report: Report): void {
    const { blazer, top, bottom, shoes, accessories } = layout;
    const hasTie = accessories.some(({ type }) => type === 'tie');
    const isSuited =
        blazer !== null &&
        top?.type === 'shirt' &&
        top.formality >= 3.5 &&
        bottom?.type === 'trousers';
    report(null, hasTie && !isSuited ? 0.04 : 0);
    report(null, hasTie && top !== null && hasCasualPattern(top) ? 0.1 : 0);
    if (needs.formality < TAILORING_FORMALITY) {
        return;
    }
    const isHot = needs.climate !== null && needs.climate.warmestC >= SHIRTSLEEVES_TEMP_C;
    report(isHot ? null : 'tooCasual', blazer ? 0 : 0.08);
    report(null, isSuited && shoes?.type === 'dressShoes' && !hasTie ? 0.025 : 0);
    report(null, blazer?.shade === bottom?.shade ? 0 : 0.015);
    report(
        null,
        top?.type === 'shirt' && top.shade !== null && top.shade.lightness < 70 ? 0.03 : 0,
    );
}

function checkOutfit(layout: Layout, needs: Needs, report: Report): void {
    const deviation = layout.formality - needs.formality;
    const excess = Math.abs(deviation) - needs.formalityTolerance;
    const { occasion, formality: requestedFormality } = needs.request;
    // An ordinary day has no dress code to fall short of.
    const hasDressCode =
        (occasion ?? 'everyday') !== 'everyday' || requestedFormality === 'dressier';
    const casualFlaw = hasDressCode ? 'tooCasual' : null;
    report(deviation < 0 ? casualFlaw : 'tooFormal', 0.28 * excess);
    report(null, Math.min(0.03, (0.012 * deviation ** 2) / needs.formalityTolerance ** 3));

    if (layout.pendingClo === null && layout.dress === null) {
        checkTailoring(layout, needs, report);
    }
}

function getAveragedPenalty(piece: Piece, needs: Needs): number {
    if (isTaggedForOccasion(piece, needs)) {
        return 0;
    }
    const isFavoured =
        needs.request.occasion === null || needs.dressCode.favouredTypes.includes(piece.type);
    return (isFavoured ? 0.01 : 0.05) + (piece.garment.occasions.length > 0 ? 0.04 : 0);
}

export const PLAN_RULES: FactorRules = {
    factor: 'plan',
    checkPiece,
    checkPair,
    checkOutfit,
    getAveragedPenalty,
};
