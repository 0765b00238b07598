import type { Photo } from '../decodePhoto';
import { MODEL_FILES, type ModelFile } from '../inference/modelFiles';
import type { ModelRuntime } from '../inference/modelRuntime';
import { getMaskCoverage, type Mask, resizeRaster, type RgbImage, toPlanarFloats } from '../raster';
import { cleanMask, getUncertainty, isMaskDoubtful } from './maskCleanup';

export interface Segmentation {
    /** Has the size of the photo. */
    mask: Mask;
    /** The mask may include background or miss part of the garment. */
    isDoubtful: boolean;
}

export interface SegmentationOptions {
    /** Called before each second pass. By default all are allowed. */
    isSecondPassAllowed?: () => boolean;
}

/** At the smaller size the model finds whole garments; at the larger it rejects more background. */
const FIRST_PASS = { ...MODEL_FILES.segmentation, inputSize: 224 };
const SECOND_PASS = { ...MODEL_FILES.segmentation, inputSize: 320 };
/** About a quarter of the training photos exceed it and get the second pass. */
const MAX_FIRST_PASS_UNCERTAINTY = 0.12;
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function getMaximum(values: Float32Array): number {
    return values.reduce((maximum, value) => Math.max(maximum, value), 1 / 255);
}

/** Returns U²-Netp's foreground probability, stretched to a peak of 255. */
export async function computeSaliency(
    runtime: ModelRuntime,
    image: RgbImage,
    file: Required<ModelFile> = FIRST_PASS,
): Promise<Mask> {
    const size = file.inputSize;
    const planes = toPlanarFloats(await resizeRaster(image, size, size));
    const brightest = getMaximum(planes);
    const data = planes.map((value, index) => {
        const channel = Math.floor(index / size ** 2);
        return (
            (value / brightest - (CHANNEL_MEANS[channel] ?? 0)) / (CHANNEL_DEVIATIONS[channel] ?? 1)
        );
    });
    const outputs = await runtime.runModel(file, {
        data,
        dims: [1, 3, size, size],
    });
    const probabilities = outputs.getTensor().data;
    const peak = getMaximum(probabilities);
    return {
        width: size,
        height: size,
        channels: 1,
        data: new Uint8Array(probabilities.map((value) => (value / peak) * 255)),
    };
}

/** Averages in a second, slower pass where the first one is unsure. */
async function computeGarmentSaliency(
    runtime: ModelRuntime,
    image: RgbImage,
    { isSecondPassAllowed = () => true }: SegmentationOptions,
): Promise<Mask> {
    const first = await computeSaliency(runtime, image);
    const isSure = getUncertainty(first, cleanMask(first)) <= MAX_FIRST_PASS_UNCERTAINTY;
    if (isSure || !isSecondPassAllowed()) {
        return first;
    }
    const second = await computeSaliency(runtime, image, SECOND_PASS);
    const enlarged = await resizeRaster(first, second.width, second.height);
    const data = second.data.map((value, index) => (value + (enlarged.data[index] ?? 0)) / 2);
    return { ...second, data };
}

/** Separates the garment from its background. A photo that is already cut out keeps its alpha. */
export async function segmentGarment(
    runtime: ModelRuntime,
    photo: Photo,
    options: SegmentationOptions = {},
): Promise<Segmentation> {
    const { image, existingMask } = photo;
    if (existingMask) {
        return { mask: existingMask, isDoubtful: getMaskCoverage(existingMask) === 0 };
    }
    const saliency = await computeGarmentSaliency(runtime, image, options);
    const mask = cleanMask(saliency);
    return {
        mask: await resizeRaster(mask, image.width, image.height),
        isDoubtful: isMaskDoubtful(saliency, mask),
    };
}
