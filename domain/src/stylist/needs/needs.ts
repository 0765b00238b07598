import { clampValue } from '../../core/numbers';
import type { OutfitRequest } from '../../requests/outfitRequest';
import type { StylistContext } from '../context';
import type { Piece } from '../pieces/piece';
import { type LearnedTaste, learnTaste } from './learnedTaste';
import { DRESS_CODES, type DressCode, OPEN_DRESS_CODE } from './occasions';
import { getFeltTempC, getWearForecast, type WearForecast } from './wearForecast';

/** The conditions to dress for: the forecast, adjusted for wind, activity and the user. */
export interface Climate {
    coldestC: number;
    warmestC: number;
    /** The ensemble insulation that is comfortable at `coldestC` and at `warmestC`. */
    coldestClo: number;
    warmestClo: number;
    isWet: boolean;
    isSunny: boolean;
}

/** What one request asks of an outfit. */
export interface Needs {
    context: StylistContext;
    request: OutfitRequest;
    dressCode: DressCode;
    /** The dress code's formality, moved by the profile, the request and feedback. */
    formality: number;
    formalityTolerance: number;
    forecast: WearForecast | null;
    /** Null where neither a forecast nor the request says how warm to dress. */
    climate: Climate | null;
    taste: LearnedTaste;
}

const REQUESTED_FORMALITY_SHIFTS = { dressier: 0.8, moreCasual: -0.8 };
const REQUESTED_FORMALITY_TOLERANCE = 0.45;
const REQUESTED_TEMP_SHIFTS_C = { warmer: -5, cooler: 5 };
const ASSUMED_TEMPS_C = { warmer: 12, cooler: 23 };
const ASSUMED_BEACH_TEMP_C = 28;
const SPORT_TEMP_GAIN_C = 9;
/** The clothing model is for walking, and exercise produces several times that heat. */
const SPORT_CLO_SHARE = 0.75;
const MIN_TARGET_CLO = 0.3;
const INDOOR_TEMPS_C = { min: 19, max: 27 };
const FROST_ONSET_C = 6;

/** The UTCI clothing model, which is nearly flat below 0 °C and so gets a term for frost. */
function getTargetClo(tempC: number, { occasion }: OutfitRequest): number {
    const modelTempC = clampValue(tempC, -10, 35);
    const modelClo =
        1.372 - 0.01866 * modelTempC - 0.0004849 * modelTempC ** 2 - 0.000009333 * modelTempC ** 3;
    const frostClo = 0.016 * clampValue(FROST_ONSET_C - tempC, 0, 22);
    const share = occasion === 'sport' ? SPORT_CLO_SHARE : 1;
    return Math.max(MIN_TARGET_CLO, share * (modelClo + frostClo));
}

function getAssumedTempC({ occasion, warmth }: OutfitRequest): number | null {
    if (occasion === 'beach') {
        return ASSUMED_BEACH_TEMP_C;
    }
    return warmth && ASSUMED_TEMPS_C[warmth];
}

function getClimate(
    forecast: WearForecast | null,
    request: OutfitRequest,
    taste: LearnedTaste,
): Climate | null {
    const assumedTempC = getAssumedTempC(request);
    const lowC = forecast ? getFeltTempC(forecast.coldestHour) : assumedTempC;
    const highC = forecast ? forecast.warmestHour.tempC : assumedTempC;
    if (lowC === null || highC === null) {
        return null;
    }
    const isIndoors = request.occasion === 'lounge';
    const shiftC =
        taste.tempShiftC +
        (request.warmth ? REQUESTED_TEMP_SHIFTS_C[request.warmth] : 0) +
        (request.occasion === 'sport' ? SPORT_TEMP_GAIN_C : 0);
    const adjustTemp = (tempC: number): number =>
        (isIndoors ? clampValue(tempC, INDOOR_TEMPS_C.min, INDOOR_TEMPS_C.max) : tempC) + shiftC;
    const coldestC = adjustTemp(lowC);
    const warmestC = adjustTemp(highC);
    return {
        coldestC,
        warmestC,
        coldestClo: getTargetClo(coldestC, request),
        warmestClo: getTargetClo(warmestC, request),
        isWet: !isIndoors && forecast !== null && forecast.firstWetHour !== null,
        isSunny: !isIndoors && (forecast?.isSunny ?? request.occasion === 'beach'),
    };
}

export function createNeeds(context: StylistContext, request: OutfitRequest): Needs {
    const dressCode = request.occasion ? DRESS_CODES[request.occasion] : OPEN_DRESS_CODE;
    const taste = learnTaste(context.feedback);
    const forecast = getWearForecast(context, request);
    const formality =
        dressCode.formality +
        dressCode.dressinessGain * (context.profile.dressiness - 3 + taste.dressinessShift) +
        (request.formality ? REQUESTED_FORMALITY_SHIFTS[request.formality] : 0);
    return {
        context,
        request,
        dressCode,
        formality: clampValue(formality, 1, 4.5),
        formalityTolerance: request.formality ? REQUESTED_FORMALITY_TOLERANCE : dressCode.tolerance,
        forecast,
        climate: getClimate(forecast, request, taste),
        taste,
    };
}

/** An outfit for a day at home has shoes for a step outside, which are neither judged nor praised. */
export function isUnwornIndoors({ position }: Piece, { request }: Needs): boolean {
    return position === 'shoes' && request.occasion === 'lounge';
}
