import { DAY_MS } from '../../core/dates';
import { getColourFamily } from '../../garments/colours';
import type { StyleTag } from '../../profile/profile';
import type { Needs } from '../needs/needs';
import type { Piece, Trait } from '../pieces/piece';
import type { FactorRules, Report } from './rules';

// prettier-ignore
const STYLE_TRAITS: Record<StyleTag, readonly Trait[]> = {
    classic: ['shirt', 'blazer', 'trousers', 'trenchCoat', 'coat', 'loafers', 'dressShoes', 'navy',
        'beige', 'striped', 'cashmere'],
    minimal: ['black', 'white', 'grey', 'turtleneck', 'tShirt', 'trousers', 'coat'],
    casual: ['tShirt', 'longSleeve', 'jeans', 'sneakers', 'sweatshirt', 'jacket', 'shorts', 'denim'],
    elegant: ['blouse', 'dress', 'eveningDress', 'trousers', 'heels', 'dressShoes', 'coat', 'silk',
        'cashmere', 'velvet', 'jewellery'],
    sporty: ['sportsTop', 'joggers', 'leggings', 'hoodie', 'runningShoes', 'sneakers', 'polo',
        'gilet'],
    streetwear: ['hoodie', 'sweatshirt', 'sneakers', 'pufferJacket', 'joggers', 'beanie', 'graphic',
        'oversized'],
    romantic: ['blouse', 'camisole', 'dress', 'skirt', 'flats', 'cardigan', 'floral', 'dotted',
        'pink', 'silk'],
    bohemian: ['dress', 'skirt', 'sandals', 'hat', 'floral', 'linen', 'suede', 'brown', 'orange'],
    preppy: ['polo', 'shirt', 'chinos', 'blazer', 'loafers', 'cardigan', 'sweater', 'striped',
        'checked', 'navy'],
    edgy: ['black', 'boots', 'jacket', 'bodysuit', 'graphic'],
    colourful: ['vivid', 'red', 'pink', 'orange', 'yellow', 'green', 'purple', 'floral'],
    outdoorsy: ['boots', 'gilet', 'raincoat', 'pufferJacket', 'beanie', 'fleece', 'corduroy',
        'checked', 'green'],
};

const AVOIDED_COLOUR_PENALTY = 0.4;
const DISLIKE_THRESHOLD = 0.25;
const WEAR_HALF_LIFE_DAYS = 10;

/** Returns the user's style word that `piece` expresses most, with how many traits show it. */
export function findStyleMatch(
    piece: Piece,
    styleTags: readonly StyleTag[],
): { styleTag: StyleTag | null; traitCount: number } {
    let match: ReturnType<typeof findStyleMatch> = { styleTag: null, traitCount: 0 };
    for (const styleTag of styleTags) {
        const traits = STYLE_TRAITS[styleTag];
        const traitCount = piece.traits.filter((trait) => traits.includes(trait)).length;
        if (traitCount > match.traitCount) {
            match = { styleTag, traitCount };
        }
    }
    return match;
}

/** Positive where feedback favours the piece's traits. */
export function getLearnedLiking(piece: Piece, { taste }: Needs): number {
    return piece.traits.reduce((sum, trait) => sum + (taste.traitWeights.get(trait) ?? 0), 0);
}

function checkAvoidedColours(piece: Piece, { context, request }: Needs, report: Report): void {
    if (piece.shade === null || request.includeGarmentIds.includes(piece.garment.id)) {
        return;
    }
    const avoidedIndex = piece.garment.colours.findIndex((colour) => {
        const family = getColourFamily(colour);
        const isRequired =
            request.includeColours.includes(family) ||
            (request.occasion === 'funeral' && family === 'black');
        return context.profile.avoidColours.includes(family) && !isRequired;
    });
    if (avoidedIndex >= 0) {
        report('avoidedColour', AVOIDED_COLOUR_PENALTY / (avoidedIndex + 1), piece);
    }
}

export const TASTE_RULES: FactorRules = {
    factor: 'taste',
    checkPiece(piece, needs, report) {
        if (needs.context.profile.avoidColours.length > 0) {
            checkAvoidedColours(piece, needs, report);
        }
        let dislike = 0;
        for (const trait of piece.traits) {
            dislike += Math.max(0, -(needs.taste.traitWeights.get(trait) ?? 0) - DISLIKE_THRESHOLD);
        }
        report('dislikedPiece', Math.min(0.35, 0.2 * dislike), piece);
    },
    getAveragedPenalty(piece, needs) {
        const { styleTags } = needs.context.profile;
        const styleMismatch =
            styleTags.length > 0 ? 0.5 ** findStyleMatch(piece, styleTags).traitCount - 0.25 : 0;
        return (
            0.1 * Math.max(0, styleMismatch) +
            0.03 * (1 - Math.tanh(getLearnedLiking(piece, needs)))
        );
    },
};

/** Returns Infinity for a piece that was never worn. */
export function countIdleDays({ garment }: Piece, { context }: Needs): number {
    return garment.lastWornAt === null
        ? Infinity
        : Math.max(0, context.now - garment.lastWornAt) / DAY_MS;
}

export const ROTATION_RULES: FactorRules = {
    factor: 'rotation',
    checkPiece(piece, needs, report) {
        // Nobody minds the same coat or shoes two days running.
        if (piece.prominence >= 1) {
            report('wornRecently', 0.02 * (3 - countIdleDays(piece, needs)), piece);
        }
    },
    getAveragedPenalty(piece, needs) {
        return 0.05 * 0.5 ** (countIdleDays(piece, needs) / WEAR_HALF_LIFE_DAYS);
    },
};
