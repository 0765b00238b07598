import { findComponents } from '../connectedComponents';
import { MODEL_FILES } from '../inference/modelFiles';
import type { FloatTensor, ModelRuntime } from '../inference/modelRuntime';
import { resizeRaster, type RgbImage } from '../raster';

/** A rotated rectangle around one line of text, in the photo's pixels. */
export interface TextBox {
    centreX: number;
    centreY: number;
    length: number;
    thickness: number;
    /** Of the long side, in radians. Whether the text reads along or against it is unknown. */
    angle: number;
}

interface Point {
    x: number;
    y: number;
}

/** At half of it, a quarter of the labels that are legible at this size were not found. */
const MAX_INPUT_SIDE = 640;
const INPUT_SIDE_MULTIPLE = 32;
const TEXT_THRESHOLD = 0.3 * 255;
const MIN_PIXEL_COUNT = 24;
const MIN_ASPECT_RATIO = 1.3;
/** PP-OCR predicts a shrunken region. PaddleOCR expands it by area * ratio / perimeter. */
const EXPANSION_RATIO = 1.6;

/** PP-OCR takes planar BGR in the range -1..1. */
export function toTextModelInput(image: RgbImage): FloatTensor {
    const pixelCount = image.width * image.height;
    const data = new Float32Array(pixelCount * 3);
    for (let channel = 0; channel < 3; channel++) {
        const planeOffset = (2 - channel) * pixelCount;
        for (let index = 0; index < pixelCount; index++) {
            data[planeOffset + index] = (image.data[index * 3 + channel] ?? 0) / 127.5 - 1;
        }
    }
    return { data, dims: [1, 3, image.height, image.width] };
}

/** Fits the rectangle that has the same first and second moments as `points`. */
function fitBox(points: Point[]): TextBox {
    const getMean = (getValue: (point: Point) => number): number =>
        points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
    const centreX = getMean(({ x }) => x);
    const centreY = getMean(({ y }) => y);
    const varianceX = getMean(({ x }) => (x - centreX) ** 2);
    const varianceY = getMean(({ y }) => (y - centreY) ** 2);
    const covariance = getMean(({ x, y }) => (x - centreX) * (y - centreY));
    const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
    // A uniform distribution of variance v is sqrt(12 * v) wide.
    const length = Math.sqrt(6 * (varianceX + varianceY + spread));
    const thickness = Math.sqrt(6 * Math.max(varianceX + varianceY - spread, 1));
    const margin = (length * thickness * EXPANSION_RATIO) / (length + thickness);
    return {
        centreX,
        centreY,
        length: length + margin,
        thickness: thickness + margin,
        angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    };
}

/** Finds lines of text at any rotation. The largest is first. */
export async function detectText(runtime: ModelRuntime, image: RgbImage): Promise<TextBox[]> {
    const scale = Math.min(MAX_INPUT_SIDE / Math.max(image.width, image.height), 1);
    const scaleSide = (side: number): number =>
        Math.max(Math.round((side * scale) / INPUT_SIDE_MULTIPLE), 1) * INPUT_SIDE_MULTIPLE;
    const width = scaleSide(image.width);
    const height = scaleSide(image.height);
    const input = toTextModelInput(await resizeRaster(image, width, height));
    const outputs = await runtime.runModel(MODEL_FILES.textDetection, input);
    const data = new Uint8Array(outputs.getTensor().data.map((value) => value * 255));

    const toPhotoPoint = (index: number): Point => ({
        x: (((index % width) + 0.5) * image.width) / width,
        y: ((Math.floor(index / width) + 0.5) * image.height) / height,
    });
    return findComponents({ width, height, channels: 1, data }, (value) => value > TEXT_THRESHOLD)
        .filter(({ pixelIndices }) => pixelIndices.length >= MIN_PIXEL_COUNT)
        .map(({ pixelIndices }) => fitBox(pixelIndices.map(toPhotoPoint)))
        .filter((box) => box.length >= box.thickness * MIN_ASPECT_RATIO);
}
