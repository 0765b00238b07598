import { type Component, findComponents } from '../connectedComponents';
import { FOREGROUND_THRESHOLD, getMaskCoverage, type Mask } from '../raster';

/** A second object, such as the other shoe, is kept from this share of the largest one. */
const MIN_SECONDARY_AREA_RATIO = 0.2;
/** An enclosed hole below this share of the garment is a segmentation error, not an opening. */
const MAX_NOISE_HOLE_AREA_RATIO = 0.004;
/** The model is sure of real openings. A hole with a higher mean saliency is a print. */
const MAX_OPENING_SALIENCY = 40;
/** A smaller mask is usually a print or a hanger; a larger one includes the background. */
const MIN_COVERAGE = 0.12;
const MAX_COVERAGE = 0.92;
const MAX_UNCERTAINTY = 0.2;

function getMeanValue(mask: Mask, { pixelIndices }: Component): number {
    const total = pixelIndices.reduce((sum, index) => sum + (mask.data[index] ?? 0), 0);
    return total / pixelIndices.length;
}

function fillComponent(mask: Mask, { pixelIndices }: Component): void {
    for (const index of pixelIndices) {
        mask.data[index] = 255;
    }
}

/** Turns a saliency map into a binary mask without stray islands or false holes. */
export function cleanMask(saliency: Mask): Mask {
    const mask: Mask = { ...saliency, data: new Uint8Array(saliency.data.length) };
    const objects = findComponents(saliency, (value) => value >= FOREGROUND_THRESHOLD);
    const largestArea = objects[0]?.pixelIndices.length ?? 0;

    for (const object of objects) {
        if (object.pixelIndices.length >= largestArea * MIN_SECONDARY_AREA_RATIO) {
            fillComponent(mask, object);
        }
    }
    for (const hole of findComponents(mask, (value) => value === 0)) {
        const isNoise = hole.pixelIndices.length < largestArea * MAX_NOISE_HOLE_AREA_RATIO;
        const isPrint = getMeanValue(saliency, hole) > MAX_OPENING_SALIENCY;
        if (!hole.touchesBorder && (isNoise || isPrint)) {
            fillComponent(mask, hole);
        }
    }
    return mask;
}

/** Returns the area that the model is unsure of, relative to the area of `mask`. */
export function getUncertainty(saliency: Mask, mask: Mask): number {
    const uncertainCount = saliency.data.filter((value) => value > 25 && value < 230).length;
    return uncertainCount / saliency.data.length / Math.max(getMaskCoverage(mask), 0.001);
}

export function isMaskDoubtful(saliency: Mask, mask: Mask): boolean {
    const coverage = getMaskCoverage(mask);
    return (
        coverage < MIN_COVERAGE ||
        coverage > MAX_COVERAGE ||
        getUncertainty(saliency, mask) > MAX_UNCERTAINTY
    );
}
