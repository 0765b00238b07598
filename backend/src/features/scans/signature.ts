import { CELL_SIZE, type FeatureMap, getPlaneIndex } from './featureMap';

/**
 * Colour and texture statistics of a piece of fabric. They ignore position and rotation, so they
 * survive crumpling. The first `LIGHT_DIMENSION_COUNT` values are the median colour, which shifts
 * with the light; the others are relative to it.
 */
export type Signature = number[];

export const SIGNATURE_LENGTH = 50;
export const LIGHT_DIMENSION_COUNT = 3;

const SAMPLE_COUNT = 700;
/** Coprime with the pixel count of a cell, so that the samples visit every position in a cell. */
const PIXEL_STRIDE = 13;
const SPREAD_QUANTILES = [0.03, 0.12, 0.3, 0.7, 0.88, 0.97];
const DETAIL_QUANTILES = [0.25, 0.55, 0.8, 0.95];
/** Ranges of the lightness rank whose chroma is recorded: dark, light and lightest threads. */
const TONE_RANGES = [
    [0, 0.1],
    [0.1, 0.35],
    [0.65, 0.9],
    [0.9, 1],
] as const;

/** Returns the plane indices of evenly spread pixels of the non-empty `cells`. */
export function samplePixels(map: FeatureMap, cells: readonly number[]): number[] {
    return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
        getPlaneIndex(
            map,
            cells[Math.floor((index * cells.length) / SAMPLE_COUNT)] ?? 0,
            (index * PIXEL_STRIDE) % CELL_SIZE ** 2,
        ),
    );
}

function getSortedValues(plane: Float32Array, pixels: number[]): Float32Array {
    return new Float32Array(pixels.map((pixel) => plane[pixel] ?? 0)).sort();
}

function getQuantile(sortedValues: Float32Array, fraction: number): number {
    return sortedValues[Math.floor(fraction * sortedValues.length)] ?? 0;
}

/** Linear below `noiseLevel` and logarithmic above it, so that errors have a similar size. */
function compressValue(value: number, noiseLevel: number): number {
    return Math.asinh(value / noiseLevel);
}

function describeSpread(sortedValues: Float32Array, noiseLevel: number): number[] {
    const median = getQuantile(sortedValues, 0.5);
    return SPREAD_QUANTILES.map((fraction) =>
        compressValue(getQuantile(sortedValues, fraction) - median, noiseLevel),
    );
}

function describeTones(plane: Float32Array, pixelsByLightness: number[], median: number): number[] {
    return TONE_RANGES.map(([start, end]) => {
        const pixels = pixelsByLightness.slice(start * SAMPLE_COUNT, end * SAMPLE_COUNT);
        return compressValue(getQuantile(getSortedValues(plane, pixels), 0.5) - median, 0.02);
    });
}

/** The strength of a band, then its skew: light marks on dark fabric, or the reverse. */
function describeDetail(plane: Float32Array, pixels: number[]): number[] {
    const values = getSortedValues(plane, pixels);
    const magnitudes = values.map(Math.abs).sort();
    const low = getQuantile(values, 0.04);
    const high = getQuantile(values, 0.96);
    return [
        ...DETAIL_QUANTILES.map((fraction) =>
            compressValue(getQuantile(magnitudes, fraction), 0.006),
        ),
        (high + low) / (high - low + 0.02),
    ];
}

export function computeSignature(map: FeatureMap, cells: readonly number[]): Signature {
    const pixels = samplePixels(map, cells).sort(
        (first, second) => (map.lightness[first] ?? 0) - (map.lightness[second] ?? 0),
    );
    const lightness = getSortedValues(map.lightness, pixels);
    const redGreen = getSortedValues(map.redGreen, pixels);
    const yellowBlue = getSortedValues(map.yellowBlue, pixels);
    const chromaDetail = getSortedValues(map.chromaDetail, pixels);
    const coherence = getSortedValues(map.coherence, pixels);
    return [
        ...[lightness, redGreen, yellowBlue].map((values) => getQuantile(values, 0.5)),
        ...describeSpread(lightness, 0.15),
        ...describeSpread(redGreen, 0.02),
        ...describeSpread(yellowBlue, 0.02),
        ...describeTones(map.redGreen, pixels, getQuantile(redGreen, 0.5)),
        ...describeTones(map.yellowBlue, pixels, getQuantile(yellowBlue, 0.5)),
        ...map.details.flatMap((plane) => describeDetail(plane, pixels)),
        ...DETAIL_QUANTILES.map((fraction) =>
            compressValue(getQuantile(chromaDetail, fraction), 0.006),
        ),
        getQuantile(coherence, 0.25),
        getQuantile(coherence, 0.75),
    ];
}
