/*
 * A pattern is a few long paths clipped to a panel. The SVG `pattern` element is avoided because
 * react-native-svg rasterises its tile on Android, which blurs when the drawing is scaled up.
 */
import { hashText } from '../core/random';
import type { Material, Pattern } from '../garments/attributes';
import { renderFill, renderStroke } from './markup';
import { type Bounds, repeatPath } from './paths';
import { LIGHT_HEX, SHADOW_HEX, type Tones } from './tones';

export type StripeDirection = 'horizontal' | 'vertical' | 'diagonal';

const FLOWER_PATH =
    'm-1-2a2.6 3 0 1 1 4 0a2.8 2.8 0 1 1 1.2 3.8a2.8 2.8 0 1 1-3.2 2.4a2.8 2.8 0 1 1-3.2-2.4a2.8 2.8 0 1 1 1.2-3.8Z';
const LEAF_PATH = 'q1-7 8-7q-1 7-8 7q6-2 9 3q-6 2-9-3Z';

/** Lines lie on multiples of `step`, so that they continue from one panel to the next. */
function repeatInRange(
    min: number,
    max: number,
    step: number,
    createPath: (position: number) => string,
): string {
    const firstIndex = Math.floor(min / step);
    return repeatPath(firstIndex * step, step, Math.ceil(max / step) - firstIndex + 1, createPath);
}

function createLines(bounds: Bounds, direction: StripeDirection, step: number, offset = 0): string {
    const left = Math.floor(bounds[0]);
    const top = Math.floor(bounds[1]);
    const right = Math.ceil(bounds[2]);
    const bottom = Math.ceil(bounds[3]);
    switch (direction) {
        case 'horizontal':
            return repeatInRange(top, bottom, step, (y) => `M${left} ${y + offset}H${right}`);
        case 'vertical':
            return repeatInRange(left, right, step, (x) => `M${x + offset} ${top}V${bottom}`);
        case 'diagonal':
            return repeatInRange(
                top + left,
                bottom + right,
                step,
                (sum) => `M${left} ${sum - left + offset}L${right} ${sum - right + offset}`,
            );
    }
}

function createGrid(bounds: Bounds, step: number, offset = 0): string {
    return (
        createLines(bounds, 'horizontal', step, offset) +
        createLines(bounds, 'vertical', step, offset)
    );
}

/** Repeats a motif in staggered rows, displaced by up to `jitter` in a repeatable way. */
function scatterMotif(
    [left, top, right, bottom]: Bounds,
    step: number,
    jitter: number,
    createMotif: (x: number, y: number) => string,
): string {
    return repeatInRange(top - jitter, bottom, step, (y) =>
        repeatInRange(left - jitter, right, step, (x) => {
            const hash = hashText(`${x},${y}`);
            const stagger = (Math.abs(y / step) % 2) * (step / 2);
            return createMotif(
                x - stagger + (hash % (jitter + 1)),
                y + ((hash >>> 8) % (jitter + 1)),
            );
        }),
    );
}

/** An all-over pattern that covers `bounds`. */
export function renderPattern(
    pattern: Pattern,
    bounds: Bounds,
    tones: Tones,
    stripeDirection: StripeDirection,
): string {
    switch (pattern) {
        case 'solid':
            return '';
        case 'striped': {
            const step = { horizontal: 11, vertical: 7, diagonal: 22 }[stripeDirection];
            return (
                renderStroke(createLines(bounds, stripeDirection, step), tones.second, step * 0.3) +
                (tones.hasThirdColour
                    ? renderStroke(
                          createLines(bounds, stripeDirection, step, step / 2),
                          tones.third,
                          step * 0.14,
                      )
                    : '')
            );
        }
        case 'checked':
            return (
                renderStroke(createLines(bounds, 'horizontal', 22), tones.second, 8, {
                    'stroke-opacity': 0.36,
                }) +
                renderStroke(createLines(bounds, 'vertical', 22), tones.second, 8, {
                    'stroke-opacity': 0.36,
                }) +
                renderStroke(createGrid(bounds, 22, 11), tones.third, 0.9, {
                    'stroke-opacity': 0.75,
                })
            );
        case 'dotted':
            return renderStroke(
                scatterMotif(bounds, 12, 0, (x, y) => `M${x} ${y}h.1`),
                tones.second,
                3.4,
            );
        case 'floral':
            return (
                renderFill(
                    scatterMotif(bounds, 24, 8, (x, y) => `M${x + 8} ${y + 11}${LEAF_PATH}`),
                    tones.foliage,
                ) +
                renderFill(
                    scatterMotif(bounds, 24, 8, (x, y) => `M${x} ${y}${FLOWER_PATH}`),
                    tones.second,
                ) +
                renderStroke(
                    scatterMotif(bounds, 24, 8, (x, y) => `M${x + 1} ${y + 1}h.1`),
                    tones.third,
                    3,
                )
            );
        case 'graphic':
        case 'other':
            return (
                renderFill(
                    scatterMotif(bounds, 14, 0, (x, y) => `M${x} ${y - 5}l4 5l-4 5l-4-5Z`),
                    tones.second,
                    0.9,
                ) +
                renderStroke(
                    scatterMotif(bounds, 14, 0, (x, y) => `M${x + 7} ${y}h.1`),
                    tones.third,
                    2.2,
                )
            );
    }
}

/** A sun over waves, placed on the chest of a panel with `bounds`. */
export function renderPrint([left, top, right, bottom]: Bounds, tones: Tones): string {
    const x = Math.round((left + right) / 2);
    const y = Math.round(top + Math.min(66, (bottom - top) * 0.5));
    const waves = repeatPath(
        y + 5,
        6,
        3,
        (waveY, index) => `M${x - 24 + index * 6} ${waveY}q3-3 6 0${'t6 0'.repeat(7 - index * 2)}`,
    );
    return (
        renderFill(`M${x - 22} ${y}a22 22 0 0 1 44 0Z`, tones.second) +
        renderFill(`M${x - 12} ${y}a12 12 0 0 1 24 0Z`, tones.third) +
        renderStroke(waves, tones.second, 2)
    );
}

export function renderRibs(bounds: Bounds, tones: Tones): string {
    return renderStroke(createLines(bounds, 'vertical', 3), tones.seam, 0.8, {
        'stroke-opacity': 0.5,
    });
}

/** The weave of `material`, or nothing where it is too fine to see. */
export function renderTexture(material: Material | null, bounds: Bounds): string {
    switch (material) {
        case 'denim':
            return renderStroke(createLines(bounds, 'diagonal', 3), LIGHT_HEX, 0.6, {
                'stroke-opacity': 0.09,
            });
        case 'corduroy':
            return renderStroke(createLines(bounds, 'vertical', 3), SHADOW_HEX, 1, {
                'stroke-opacity': 0.16,
            });
        case 'linen':
            return renderStroke(createGrid(bounds, 3), SHADOW_HEX, 0.4, { 'stroke-opacity': 0.07 });
        default:
            return '';
    }
}
