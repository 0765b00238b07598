import type { Photo } from './decodePhoto';
import { cleanMask, isMaskDoubtful } from './maskCleanup';
import { MODEL_FILES, type ModelFile } from './modelFiles';
import type { ModelRuntime } from './modelRuntime';
import {
    getMaskCoverage,
    joinAlpha,
    resizeRaster,
    toPlanarFloats,
    type Mask,
    type RgbaImage,
    type RgbImage,
} from './raster';

export interface Segmentation {
    /** Has the size of the photo. */
    mask: Mask;
    /** The mask may include background or miss part of the garment. */
    isDoubtful: boolean;
}

export interface SaliencyModel {
    file: ModelFile;
    /** Side of the square input and output. */
    size: number;
}

/** Side of the mask network's input. It equals `SCENE_SIZE` in tools/training. */
export const SCENE_SIZE = 192;

const SALIENCY_MODEL: SaliencyModel = { file: MODEL_FILES.segmentation, size: 224 };
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function getMaximum(values: Float32Array): number {
    return values.reduce((maximum, value) => Math.max(maximum, value), 1 / 255);
}

/** Returns U²-Netp's foreground probability, stretched to a peak of 255. */
export async function computeSaliency(
    runtime: ModelRuntime,
    image: RgbImage,
    { file, size } = SALIENCY_MODEL,
): Promise<Mask> {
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

/** Returns the mask network's input: the whole photo, with `saliency` in alpha. */
export async function composeScene(image: RgbImage, saliency: Mask): Promise<RgbaImage> {
    return joinAlpha(
        await resizeRaster(image, SCENE_SIZE, SCENE_SIZE),
        await resizeRaster(saliency, SCENE_SIZE, SCENE_SIZE),
    );
}

/** Separates the garment from its background. A photo that is already cut out keeps its alpha. */
export async function segmentGarment(runtime: ModelRuntime, photo: Photo): Promise<Segmentation> {
    const { image, existingMask } = photo;
    if (existingMask) {
        return { mask: existingMask, isDoubtful: getMaskCoverage(existingMask) === 0 };
    }
    const saliency = await computeSaliency(runtime, image);
    const mask = cleanMask(saliency);
    return {
        mask: await resizeRaster(mask, image.width, image.height),
        isDoubtful: isMaskDoubtful(saliency, mask),
    };
}
