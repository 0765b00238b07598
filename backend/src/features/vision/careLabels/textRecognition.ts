import { clampValue } from '@lapel/domain/core/numbers';

import { MODEL_FILES } from '../inference/modelFiles';
import type { ModelRuntime } from '../inference/modelRuntime';
import type { RgbImage } from '../raster';
import { type TextBox, toTextModelInput } from './textDetection';

interface Reading {
    text: string;
    /** The mean probability of the characters. */
    confidence: number;
}

interface BoxReading extends Reading {
    /** The box's position across the lines, in the direction in which they follow each other. */
    top: number;
}

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 640;
const MIN_CONFIDENCE = 0.6;
/** At most this many lines are read both ways up to find the label's orientation. */
const ORIENTATION_PROBE_COUNT = 2;
/** A reading of this confidence and length settles the orientation. */
const MIN_CERTAIN_CONFIDENCE = 0.95;
const MIN_CERTAIN_LENGTH = 8;

function samplePixel(image: RgbImage, x: number, y: number, channel: number): number {
    const getValue = (column: number, row: number): number => {
        const clampedColumn = clampValue(column, 0, image.width - 1);
        const clampedRow = clampValue(row, 0, image.height - 1);
        return image.data[(clampedRow * image.width + clampedColumn) * 3 + channel] ?? 0;
    };
    const left = Math.floor(x);
    const top = Math.floor(y);
    const interpolateRow = (row: number): number =>
        getValue(left, row) * (left + 1 - x) + getValue(left + 1, row) * (x - left);
    return interpolateRow(top) * (top + 1 - y) + interpolateRow(top + 1) * (y - top);
}

/** Resamples `box` into an upright strip. The text runs within 90 degrees of `readingAngle`. */
function extractLine(image: RgbImage, box: TextBox, readingAngle: number): RgbImage {
    const width = Math.min(Math.round((box.length / box.thickness) * LINE_HEIGHT), MAX_LINE_WIDTH);
    const angle = Math.cos(box.angle - readingAngle) < 0 ? box.angle + Math.PI : box.angle;
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    const data = new Uint8Array(width * LINE_HEIGHT * 3).map((_, offset) => {
        const index = Math.floor(offset / 3);
        const along = (((index % width) + 0.5) / width - 0.5) * box.length;
        const across = ((Math.floor(index / width) + 0.5) / LINE_HEIGHT - 0.5) * box.thickness;
        const x = box.centreX + along * cosine - across * sine - 0.5;
        const y = box.centreY + along * sine + across * cosine - 0.5;
        return samplePixel(image, x, y, offset % 3);
    });
    return { width, height: LINE_HEIGHT, channels: 3, data };
}

function findMaximumIndex(values: Float32Array): number {
    let maximumIndex = 0;
    for (let index = 1; index < values.length; index++) {
        if ((values[index] ?? 0) > (values[maximumIndex] ?? 0)) {
            maximumIndex = index;
        }
    }
    return maximumIndex;
}

/** Runs the recogniser and decodes its CTC output, in which class 0 is the blank. */
async function readLine(runtime: ModelRuntime, line: RgbImage): Promise<Reading> {
    const alphabet = await runtime.readLines(MODEL_FILES.textAlphabet);
    const outputs = await runtime.runModel(MODEL_FILES.textRecognition, toTextModelInput(line));
    const { data, dims } = outputs.getTensor();
    const classCount = dims[2] ?? data.length;

    let text = '';
    let totalProbability = 0;
    let previousClass = 0;
    for (let offset = 0; offset < data.length; offset += classCount) {
        const probabilities = data.subarray(offset, offset + classCount);
        const characterClass = findMaximumIndex(probabilities);
        if (characterClass !== 0 && characterClass !== previousClass) {
            // The class after the alphabet's last character is the space.
            text += alphabet[characterClass - 1] || ' ';
            totalProbability += probabilities[characterClass] ?? 0;
        }
        previousClass = characterClass;
    }
    return { text, confidence: totalProbability / Math.max(text.length, 1) };
}

/** Grows with both the number of characters and the confidence in them. */
function scoreReadings(readings: Reading[]): number {
    return readings.reduce((sum, { text, confidence }) => sum + text.length * confidence ** 4, 0);
}

function isCertain({ text, confidence }: Reading): boolean {
    return confidence >= MIN_CERTAIN_CONFIDENCE && text.length >= MIN_CERTAIN_LENGTH;
}

/** Reads the first `boxes` both ways up. Returns the better angle, with its readings so far. */
async function probeOrientation(
    boxes: TextBox[],
    readBox: (box: TextBox, angle: number) => Promise<BoxReading>,
): Promise<{ angle: number; readings: BoxReading[] }> {
    const forward = { angle: boxes[0]?.angle ?? 0, readings: [] as BoxReading[] };
    const backward = { angle: forward.angle + Math.PI, readings: [] as BoxReading[] };
    for (const box of boxes.slice(0, ORIENTATION_PROBE_COUNT)) {
        for (const orientation of [forward, backward]) {
            const reading = await readBox(box, orientation.angle);
            orientation.readings.push(reading);
            if (isCertain(reading)) {
                return orientation;
            }
        }
    }
    return scoreReadings(forward.readings) >= scoreReadings(backward.readings) ? forward : backward;
}

/** Returns the legible lines among `boxes`, from the top of the text to its bottom. */
export async function recogniseText(
    runtime: ModelRuntime,
    image: RgbImage,
    boxes: TextBox[],
): Promise<string[]> {
    const readBox = async (box: TextBox, angle: number): Promise<BoxReading> => ({
        ...(await readLine(runtime, extractLine(image, box, angle))),
        top: box.centreY * Math.cos(angle) - box.centreX * Math.sin(angle),
    });

    const { angle, readings } = await probeOrientation(boxes, readBox);
    for (const box of boxes.slice(readings.length)) {
        readings.push(await readBox(box, angle));
    }
    return readings
        .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
        .sort((a, b) => a.top - b.top)
        .map(({ text }) => text);
}
