import { getLabDistance } from '../../garments/colours';
import type { Needs } from '../needs/needs';
import { getHiddenTop, getVisibleTop, type Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import { getHueDistance, type Shade } from '../pieces/shades';
import type { FactorRules, Report } from './rules';

const ANALOGOUS_HUE_DISTANCE = 35;
export const COMPLEMENTARY_HUE_DISTANCE = 140;
export const CLEAR_LIGHTNESS_CONTRAST = 28;

const NEAR_MISS_DISTANCE = 24;

/** Light blue and olive are colours, but behave as neutrals beside another colour. */
const MIN_ACCENT_INTENSITY = 0.22;

function getClashPenalty(first: Shade, second: Shade): number {
    const intensity = first.intensity * second.intensity;
    const hueDistance = getHueDistance(first, second);
    if (first.family === second.family) {
        return 0.12 * intensity;
    }
    if (hueDistance < ANALOGOUS_HUE_DISTANCE) {
        return 0.01 + 0.3 * intensity;
    }
    return 0.015 + (hueDistance > COMPLEMENTARY_HUE_DISTANCE ? 0.4 : 0.48) * intensity;
}

function isBlackWithBrown(first: Shade, second: Shade): boolean {
    const families = [first.family, second.family];
    return families.includes('black') && families.includes('brown');
}

function checkLeather(first: Piece, second: Piece, report: Report): void {
    if (second.position === 'belt' && first.position === 'shoes') {
        const isMismatch =
            first.shade && second.shade && isBlackWithBrown(first.shade, second.shade);
        report('coloursClash', isMismatch ? 0.07 : 0, first, second);
        report(null, first.shade === second.shade ? 0 : 0.012);
    } else if (first.shade && second.shade && isBlackWithBrown(first.shade, second.shade)) {
        const isTailored = first.position === 'bottom' && first.type !== 'jeans';
        report(null, second.position === 'shoes' && isTailored ? 0.04 : 0.008);
    }
}

function checkPair(first: Piece, second: Piece, { request }: Needs, report: Report): void {
    const { shade: firstShade } = first;
    const { shade: secondShade } = second;
    if (firstShade === null || secondShade === null) {
        return;
    }
    // Sportswear is expected to be loud.
    const weight = Math.min(
        request.occasion === 'sport' ? 0.1 : 1,
        Math.sqrt(first.prominence * second.prominence),
    );
    const isEcho =
        first.garment.colours.includes(secondShade.colour, 1) ||
        second.garment.colours.includes(firstShade.colour, 1) ||
        (firstShade === secondShade && weight < 0.8);
    if (firstShade.intensity > 0 && secondShade.intensity > 0 && !isEcho) {
        const flaw = firstShade.family === secondShade.family ? 'coloursBlur' : 'coloursClash';
        report(flaw, weight * getClashPenalty(firstShade, secondShade), first, second);
    }
    // A strong colour competes with a print unless it repeats one of the print's colours.
    const competingIntensity =
        (first.isPatterned ? secondShade.intensity : 0) +
        (second.isPatterned ? firstShade.intensity : 0);
    report(null, isEcho ? 0 : 0.05 * weight * competingIntensity);
    checkLeather(first, second, report);
}

/** Two large areas in nearly the same colour look like a failed match. */
function checkNeighbours(upper: Piece | null, lower: Piece | null, report: Report): void {
    if (!upper?.shade || !lower?.shade || upper.isPatterned || lower.isPatterned) {
        return;
    }
    if (upper.shade === lower.shade) {
        const isSuit = upper.position === 'blazer' && lower.type === 'trousers';
        report(null, isSuit || upper.shade.colour === 'black' ? 0 : 0.035);
    } else if (getLabDistance(upper.shade.lab, lower.shade.lab) < NEAR_MISS_DISTANCE) {
        report('coloursBlur', upper.shade.lightness > 70 ? 0.03 : 0.05, upper, lower);
    }
}

function checkPalette(layout: Layout, needs: Needs, report: Report): void {
    const shades: Shade[] = [];
    const accentFamilies: Shade['family'][] = [];
    let minLightness = 100;
    let maxLightness = 0;
    let hasInterest = false;
    const hiddenTop = getHiddenTop(layout);
    for (const piece of layout.pieces) {
        if (piece === hiddenTop) {
            continue;
        }
        const { shade, isAccessory, isPatterned, position } = piece;
        hasInterest ||= isPatterned || (shade !== null && shade.intensity > 0);
        if (shade !== null && !isAccessory && position !== 'shoes') {
            minLightness = Math.min(minLightness, shade.lightness);
            maxLightness = Math.max(maxLightness, shade.lightness);
        }
        if (shade !== null && !shades.includes(shade)) {
            shades.push(shade);
            if (shade.intensity >= MIN_ACCENT_INTENSITY && !accentFamilies.includes(shade.family)) {
                accentFamilies.push(shade.family);
            }
        }
    }
    report('tooManyColours', 0.16 * (accentFamilies.length - 2));
    report(null, 0.008 * (shades.length - 3));
    if (needs.request.occasion === 'funeral') {
        return;
    }
    // Moderate coordination is rated above both matching and clashing (Gray et al. 2014).
    report(null, hasInterest ? 0 : 0.015);
    const contrast = maxLightness - minLightness;
    if (contrast >= 0 && contrast < CLEAR_LIGHTNESS_CONTRAST) {
        const isBlackOrDress = maxLightness < 15 || layout.dress !== null;
        report(hasInterest || isBlackOrDress ? null : 'coloursFlat', isBlackOrDress ? 0.01 : 0.03);
    }
}

function checkOutfit(layout: Layout, needs: Needs, report: Report): void {
    const { outer, blazer, knit, top, bottom } = layout;
    const visibleTop = getVisibleTop(layout);
    checkNeighbours(visibleTop, bottom, report);
    checkNeighbours(blazer ?? outer, visibleTop, report);
    checkNeighbours(blazer, bottom, report);
    if (top?.type === 'shirt' || knit?.type === 'cardigan') {
        checkNeighbours(knit, top, report);
    }
    checkPalette(layout, needs, report);
}

function checkPiece({ shade, position }: Piece, _needs: Needs, report: Report): void {
    // A strong colour is easiest to wear near the face or in small amounts.
    if (shade !== null && (position === 'bottom' || position === 'blazer')) {
        report(null, 0.04 * shade.intensity ** 2);
    }
}

export const COLOUR_RULES: FactorRules = { factor: 'colour', checkPiece, checkPair, checkOutfit };
