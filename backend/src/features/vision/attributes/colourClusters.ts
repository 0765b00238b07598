import { getLabDistance, type Lab } from '@lapel/domain/garments/colours';
import convert from 'color-convert';

import type { RgbaImage } from '../raster';

export interface ColourCluster {
    lab: Lab;
    /** The fraction of the garment's pixels. */
    share: number;
}

const CLUSTER_COUNT = 4;
const ITERATION_COUNT = 8;
/** Prime, so that sampling does not lock onto stripes. */
const SAMPLE_STRIDE = 11;
const MIN_OPACITY = 250;
/** Folds and shadows change lightness far more than hue. */
const LIGHTNESS_WEIGHT = 0.6;

export function getColourDistance(first: Lab, second: Lab): number {
    return getLabDistance(first, second, LIGHTNESS_WEIGHT);
}

/** Returns the element of the non-empty `items` with the lowest cost. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
    return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

function sampleGarmentPixels({ data }: RgbaImage): Lab[] {
    const pixels: Lab[] = [];
    for (let offset = 0; offset < data.length; offset += SAMPLE_STRIDE * 4) {
        const [red = 0, green = 0, blue = 0, opacity = 0] = data.subarray(offset, offset + 4);
        if (opacity >= MIN_OPACITY) {
            pixels.push(convert.rgb.lab.raw([red, green, blue]));
        }
    }
    return pixels;
}

function getMeanColour(pixels: Lab[]): Lab {
    const getMean = (axis: 0 | 1 | 2): number =>
        pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
    return [getMean(0), getMean(1), getMean(2)];
}

/** Clusters the colours inside the crop's mask with k-means in CIELAB. The largest is first. */
export function findColourClusters(crop: RgbaImage): ColourCluster[] {
    const pixels = sampleGarmentPixels(crop).sort((a, b) => a[0] - b[0]);
    const groupSize = Math.ceil(pixels.length / CLUSTER_COUNT);
    // Starting from lightness quantiles keeps the result deterministic.
    let groups = Array.from({ length: CLUSTER_COUNT }, (_, index) =>
        pixels.slice(index * groupSize, (index + 1) * groupSize),
    ).filter((group) => group.length > 0);

    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        const clusters = groups.map((group) => ({
            lab: getMeanColour(group),
            members: [] as Lab[],
        }));
        for (const pixel of pixels) {
            findMinimum(clusters, ({ lab }) => getColourDistance(lab, pixel)).members.push(pixel);
        }
        groups = clusters.map(({ members }) => members).filter((group) => group.length > 0);
    }
    return groups
        .map((group) => ({ lab: getMeanColour(group), share: group.length / pixels.length }))
        .sort((a, b) => b.share - a.share);
}
