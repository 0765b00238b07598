import type { Material } from '../../garments/attributes';
import type { GarmentType } from '../../garments/garmentTypes';
import { type Climate, isUnwornIndoors, type Needs } from '../needs/needs';
import { getVisibleTop, type Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import type { FactorRules, Report } from './rules';

type TempLimit = readonly [tempC: number, penaltyPerDegree: number];

/** Below these, a piece leaves too much skin bare whatever is worn with it. */
const MIN_TEMPS: Partial<Record<GarmentType, TempLimit>> = {
    shorts: [20, 0.035],
    sandals: [20, 0.04],
    tankTop: [18, 0.008],
    camisole: [14, 0.005],
    flats: [9, 0.01],
    heels: [4, 0.008],
    loafers: [4, 0.008],
    sneakers: [1, 0.008],
    skirt: [7, 0.008],
    dress: [5, 0.008],
    hat: [18, 0.01],
};
const LINEN_MIN_TEMP: TempLimit = [17, 0.015];

/** Above these, even at the coldest hour, a piece is out of season. */
const MAX_TEMPS: Partial<Record<GarmentType, TempLimit>> = {
    coat: [12, 0.03],
    trenchCoat: [19, 0.03],
    pufferJacket: [9, 0.035],
    hoodie: [22, 0.015],
    sweatshirt: [22, 0.015],
    beanie: [4, 0.015],
    gloves: [3, 0.02],
    scarf: [9, 0.015],
};
const WINTER_PIECE_MAX_TEMP: TempLimit = [20, 0.03];

const RAIN_PENALTIES: Partial<Record<Material | GarmentType, number>> = {
    suede: 0.5,
    sandals: 0.15,
    velvet: 0.12,
    canvas: 0.1,
    flats: 0.05,
};

const UNDERWEAR_CLO = 0.04;
const COLD_TOLERANCE_CLO = 0.12;
const SPARE_LAYER_TOLERANCE_CLO = 0.22;
const HEAT_TOLERANCE_CLO = 0.18;
const INDOOR_CLO = { min: 0.6, max: 1.15 };
const HEAVY_BOTTOM_CLO = 0.2;
const THIN_TOP_CLO = 0.16;
const HOT_TEMP_C = 27;
const COAT_TEMP_C = 11;
const TROPICAL_TEMP_C = 24;

/** ISO 9920. */
function getEnsembleClo(cloSum: number): number {
    return 0.161 + 0.835 * (cloSum + UNDERWEAR_CLO);
}

function checkRain(piece: Piece, climate: Climate, report: Report): void {
    const isExposed = ['shoes', 'outer', 'blazer', 'bag'].includes(piece.position);
    const { material } = piece.garment;
    if (material !== null && (isExposed || material === 'suede')) {
        report('pieceNotForRain', RAIN_PENALTIES[material] ?? 0, piece);
    }
    report(null, piece.position === 'bottom' && piece.shade?.family === 'white' ? 0.04 : 0);
    if (piece.position === 'shoes' && !piece.isRainproof && climate.coldestC < TROPICAL_TEMP_C) {
        report('pieceNotForRain', RAIN_PENALTIES[piece.type] ?? 0, piece);
        report(null, 0.04);
    }
}

function checkPiece(piece: Piece, needs: Needs, report: Report): void {
    const { climate } = needs;
    if (isUnwornIndoors(piece, needs)) {
        return;
    }
    const isForSun = piece.type === 'sunglasses' || piece.type === 'hat';
    if (isForSun && !(climate?.isSunny && climate.warmestC >= 20)) {
        report(null, 0.03);
    }
    if (piece.type === 'raincoat' && !climate?.isWet) {
        report(null, 0.05);
    }
    if (climate === null) {
        // Without a forecast, mid-season pieces are the safest guess.
        report(null, (piece.position === 'outer' ? 0.06 : 0.025) * piece.season ** 2);
        return;
    }
    const minTemp = piece.likelyMaterial === 'linen' ? LINEN_MIN_TEMP : undefined;
    const dayTempC = (2 * climate.coldestC + climate.warmestC) / 3;
    for (const limit of [MIN_TEMPS[piece.type], minTemp]) {
        if (limit) {
            report('pieceTooLight', Math.min(0.6, (limit[0] - dayTempC) * limit[1]), piece);
        }
    }
    if (piece.position === 'bottom' && piece.clo >= HEAVY_BOTTOM_CLO) {
        report('pieceTooHeavy', 0.01 * (climate.warmestC - HOT_TEMP_C), piece);
    }
    const maxTemp = piece.season > 0 ? MAX_TEMPS[piece.type] : undefined;
    if (maxTemp) {
        report('pieceTooHeavy', Math.min(0.6, (climate.coldestC - maxTemp[0]) * maxTemp[1]), piece);
    } else if (piece.season > 0.3) {
        const [tempC, slope] = WINTER_PIECE_MAX_TEMP;
        report('pieceTooHeavy', (climate.warmestC - tempC) * slope * piece.season, piece);
    }
    if (climate.isWet) {
        checkRain(piece, climate, report);
    }
}

/** Returns the insulation with every layer off that can come off. */
function getLightestClo({ top, dress, knit, bottom, shoes }: Layout): number {
    return getEnsembleClo(
        ((top ?? dress ?? knit)?.clo ?? 0) + (bottom?.clo ?? 0) + (shoes?.clo ?? 0),
    );
}

function checkWarmth(layout: Layout, needs: Needs, climate: Climate, report: Report): void {
    const { outer, blazer, pendingClo } = layout;
    const shortfall = climate.coldestClo - getEnsembleClo(layout.clo + (pendingClo ?? 0));
    report('tooCold', 1.1 * (shortfall - COLD_TOLERANCE_CLO));
    report(null, 0.12 * Math.min(shortfall, COLD_TOLERANCE_CLO));

    // A rain shell and formal tailoring are worn for other reasons than warmth.
    const excusedClo =
        (climate.isWet && outer?.isRainproof ? Math.min(outer.clo, 0.3) : 0) +
        (blazer && needs.formality >= 3.9 ? 0.25 : 0);
    const surplus = getEnsembleClo(layout.clo - excusedClo) - climate.coldestClo;
    const heatSurplus = getLightestClo(layout) - climate.warmestClo;
    const formalAllowance = needs.formality >= 3.3 ? 0.1 : 0;
    const excess = Math.max(surplus - SPARE_LAYER_TOLERANCE_CLO, heatSurplus - HEAT_TOLERANCE_CLO);
    report('tooWarm', 0.8 * (excess - formalAllowance));
    report(null, 0.08 * Math.min(surplus, SPARE_LAYER_TOLERANCE_CLO));
}

function checkColdDay(layout: Layout, climate: Climate, report: Report): void {
    const { outer, accessories } = layout;
    if (outer === null || outer.type === 'gilet') {
        report('tooCold', Math.min(0.25, 0.02 * (COAT_TEMP_C - climate.coldestC)));
    } else {
        const outdoorClo = accessories.reduce((sum, { clo }) => sum + clo, outer.clo);
        const indoorClo = getEnsembleClo(layout.clo - outdoorClo);
        report(null, 0.3 * Math.max(INDOOR_CLO.min - indoorClo, indoorClo - INDOOR_CLO.max));
        report(null, 0.03 * (3 - climate.coldestC) * Math.max(0, 0.6 - outer.clo));
    }
    const isThinTop = (getVisibleTop(layout)?.clo ?? 1) < THIN_TOP_CLO;
    report(null, isThinTop ? 0.005 * (COAT_TEMP_C - climate.coldestC) : 0);
    const expectedAccessoryCount = Math.min(3, Math.floor((9 - climate.coldestC) / 4));
    const warmAccessoryCount = accessories.filter(({ clo }) => clo > 0).length;
    report(null, 0.015 * (expectedAccessoryCount - warmAccessoryCount));
}

function checkOutfit(layout: Layout, needs: Needs, report: Report): void {
    const { climate } = needs;
    if (climate === null) {
        return;
    }
    checkWarmth(layout, needs, climate, report);
    if (layout.pendingClo !== null) {
        return;
    }
    if (climate.coldestC < COAT_TEMP_C) {
        checkColdDay(layout, climate, report);
    }
    if (climate.isWet && !layout.outer?.isRainproof) {
        // A heavy coat sheds snow, and in tropical rain an umbrella does as well as a shell.
        const isMinor =
            climate.coldestC >= TROPICAL_TEMP_C || (climate.coldestC < 1 && layout.outer !== null);
        report('noRainLayer', isMinor ? 0.12 : 0.28);
    }
    if (climate.isSunny && climate.warmestC >= 24) {
        const hasShade = layout.accessories.some(
            ({ type }) => type === 'sunglasses' || type === 'hat',
        );
        report(null, hasShade ? 0 : 0.015);
    }
}

export const WEATHER_RULES: FactorRules = { factor: 'weather', checkPiece, checkOutfit };
