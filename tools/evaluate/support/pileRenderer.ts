import { openRaster, type RgbaImage } from '@lapel/backend/src/features/vision/raster';
import { pickRandom, type RandomGenerator } from '@lapel/domain/core/random';

export const PILE_WIDTH = 768;
export const PILE_HEIGHT = 576;

export interface RenderedPile {
    jpeg: Buffer;
    /** For each pixel, the index of the cut-out that shows there, or -1 for the floor. */
    pieceIndices: Int8Array;
    /** For each cut-out, the share of it that is inside the frame and not covered. */
    visibleShares: number[];
}

type Field = (x: number, y: number) => number;
type Rgb = [number, number, number];

interface Canvas {
    pixels: Float32Array;
    pieceIndices: Int8Array;
}

const NOISE_GRID_SIZE = 32;
const FLOOR_COLOURS: Rgb[] = [
    [176, 141, 98],
    [110, 76, 50],
    [222, 218, 210],
    [140, 140, 144],
    [70, 74, 84],
    [150, 170, 195],
    [200, 180, 150],
    [190, 150, 155],
];

export function getUniform(random: RandomGenerator, min: number, max: number): number {
    return min + random() * (max - min);
}

/** Smooth value noise between -1 and 1, with features of about `period` pixels. */
function createNoise(random: RandomGenerator, period: number): Field {
    const grid = Float32Array.from({ length: NOISE_GRID_SIZE ** 2 }, () => random() * 2 - 1);
    const getNode = (column: number, row: number): number =>
        grid[(row & (NOISE_GRID_SIZE - 1)) * NOISE_GRID_SIZE + (column & (NOISE_GRID_SIZE - 1))] ??
        0;
    return (x, y) => {
        const column = Math.floor(x / period);
        const row = Math.floor(y / period);
        const u = x / period - column;
        const v = y / period - row;
        const right = u * u * (3 - 2 * u);
        const below = v * v * (3 - 2 * v);
        return (
            (getNode(column, row) * (1 - right) + getNode(column + 1, row) * right) * (1 - below) +
            (getNode(column, row + 1) * (1 - right) + getNode(column + 1, row + 1) * right) * below
        );
    };
}

/** Gains on gamma-encoded RGB: up to `exposure` in brightness and `cast` from warm to cool. */
function createLight(random: RandomGenerator, exposure: number, cast: number): Rgb {
    const gain = Math.exp(getUniform(random, -exposure, exposure));
    const warmth = getUniform(random, -cast, cast);
    const tint = getUniform(random, -cast, cast) / 3;
    return [gain * (1 + warmth), gain * (1 + tint), gain * (1 - warmth)];
}

/** Floorboards, carpet, tiles, creased bedding, striped bedding or a woven basket. */
function createFloorTexture(random: RandomGenerator): Field {
    const grain = createNoise(random, 3);
    const creases = createNoise(random, 90);
    const period = getUniform(random, 60, 140);
    return pickRandom<Field>(
        [
            (x, y) => (y % period < 2 ? 0.6 : 1 + 0.1 * grain(x / 25, y) + 0.1 * creases(0, y * 2)),
            (x, y) => 1 + 0.14 * grain(x, y),
            (x, y) => (x % period < 3 || y % period < 3 ? 0.7 : 1 + 0.04 * creases(x, y)),
            (x, y) => 0.85 + 0.25 * Math.sqrt(Math.abs(creases(x, y * 2))),
            (x, y) => ((x + 20 * creases(x, y)) % (period / 3) < period / 9 ? 0.7 : 1),
            (x, y) => 0.85 + 0.25 * Math.sin(x / 5) * Math.sin(y / 3),
        ],
        random,
    );
}

function renderFloor(random: RandomGenerator): Canvas {
    const colour = pickRandom(FLOOR_COLOURS, random);
    const getShade = createFloorTexture(random);
    const angle = getUniform(random, 0, Math.PI / 2);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const pixels = new Float32Array(PILE_WIDTH * PILE_HEIGHT * 3);
    for (let index = 0; index < PILE_WIDTH * PILE_HEIGHT; index++) {
        const x = index % PILE_WIDTH;
        const y = Math.floor(index / PILE_WIDTH);
        const shade = getShade(x * cos + y * sin, y * cos - x * sin + PILE_WIDTH);
        for (let channel = 0; channel < 3; channel++) {
            pixels[index * 3 + channel] = (colour[channel] ?? 0) * shade;
        }
    }
    return { pixels, pieceIndices: new Int8Array(PILE_WIDTH * PILE_HEIGHT).fill(-1) };
}

/** Bilinear interpolation. (`x`, `y`) lies at least one pixel inside the right and lower edges. */
function sampleChannel({ data, width }: RgbaImage, x: number, y: number, channel: number): number {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4 + channel;
    const [u, v] = [x - Math.floor(x), y - Math.floor(y)];
    const upper = (data[offset] ?? 0) * (1 - u) + (data[offset + 4] ?? 0) * u;
    const lower =
        (data[offset + width * 4] ?? 0) * (1 - u) + (data[offset + width * 4 + 4] ?? 0) * u;
    return upper * (1 - v) + lower * v;
}

/** Darkens what lies beside and below the piece `pieceIndex`. */
function castShadow({ pixels, pieceIndices }: Canvas, pieceIndex: number): void {
    let shadow = 0;
    for (let step = 0; step < pieceIndices.length; step++) {
        const index = (step % PILE_HEIGHT) * PILE_WIDTH + Math.floor(step / PILE_HEIGHT);
        const isPiece = pieceIndices[index] === pieceIndex;
        shadow = isPiece ? 0.45 : shadow * (index < PILE_WIDTH ? 0 : 0.9);
        for (let channel = 0; !isPiece && shadow > 0.01 && channel < 3; channel++) {
            pixels[index * 3 + channel] = (pixels[index * 3 + channel] ?? 0) * (1 - shadow);
        }
    }
}

/** Draws `cutout` rotated, squashed, warped, creased and in its own light. Returns its area. */
function drawPiece(
    canvas: Canvas,
    cutout: RgbaImage,
    placement: { pieceIndex: number; centreX: number; centreY: number; size: number },
    random: RandomGenerator,
): number {
    const { pieceIndex, centreX, centreY, size } = placement;
    const angle = getUniform(random, 0, 2 * Math.PI);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const scale = Math.max(cutout.width, cutout.height) / size;
    const scaleX = scale / getUniform(random, 0.7, 1);
    const scaleY = scale / getUniform(random, 0.7, 1);
    const warpX = createNoise(random, size / 3);
    const warpY = createNoise(random, size / 3);
    const folds = createNoise(random, size / 7);
    const foldDepth = getUniform(random, 0.1, 0.3);
    // Each garment's own photo was taken in another light, so its difference is its own.
    const light = createLight(random, 0.1, 0.025);
    const radius = Math.round(size * 0.7);

    let area = 0;
    for (let dy = -radius; dy <= radius; dy++) {
        for (let dx = -radius; dx <= radius; dx++) {
            const u = dx * cos + dy * sin;
            const v = dy * cos - dx * sin;
            const fold = folds(u + v * 0.3, v / 2.5);
            // The jump across a crease hides a strip of the fabric.
            const tuck = Math.sign(fold) * 0.012;
            const sourceX = (u + size * (0.09 * warpX(u, v) + tuck)) * scaleX + cutout.width / 2;
            const sourceY = (v + size * 0.09 * warpY(u, v)) * scaleY + cutout.height / 2;
            const isInside =
                sourceX >= 0 &&
                sourceY >= 0 &&
                sourceX < cutout.width - 1 &&
                sourceY < cutout.height - 1;
            if (!isInside || sampleChannel(cutout, sourceX, sourceY, 3) < 200) {
                continue;
            }
            area++;
            const [x, y] = [centreX + dx, centreY + dy];
            if (x >= 0 && y >= 0 && x < PILE_WIDTH && y < PILE_HEIGHT) {
                const shade = 1 + foldDepth * (Math.min(Math.sqrt(Math.abs(fold)), 0.8) * 1.6 - 1);
                canvas.pieceIndices[y * PILE_WIDTH + x] = pieceIndex;
                for (let channel = 0; channel < 3; channel++) {
                    canvas.pixels[(y * PILE_WIDTH + x) * 3 + channel] =
                        sampleChannel(cutout, sourceX, sourceY, channel) *
                        shade *
                        (light[channel] ?? 1);
                }
            }
        }
    }
    castShadow(canvas, pieceIndex);
    return area;
}

/** Applies the room's uneven light and the camera's noise and compression. */
function encodePhoto({ pixels }: Canvas, random: RandomGenerator): Promise<Buffer> {
    const light = createLight(random, 0.2, 0.07);
    const getFalloff = createNoise(random, PILE_WIDTH / 2);
    const noiseLevel = getUniform(random, 2, 8);
    const data = new Uint8ClampedArray(pixels.length);
    for (let index = 0; index < pixels.length / 3; index++) {
        const falloff = 1 + 0.1 * getFalloff(index % PILE_WIDTH, index / PILE_WIDTH);
        const noise = (random() - 0.5) * noiseLevel;
        for (let channel = 0; channel < 3; channel++) {
            const offset = index * 3 + channel;
            data[offset] = (pixels[offset] ?? 0) * falloff * (light[channel] ?? 1) + noise;
        }
    }
    return openRaster({
        width: PILE_WIDTH,
        height: PILE_HEIGHT,
        channels: 3,
        data: new Uint8Array(data.buffer),
    })
        .jpeg({ quality: 80 })
        .toBuffer();
}

/** Heaps `cutouts` on a random floor, the last on top. The pile may overflow the frame. */
export async function renderPile(
    cutouts: RgbaImage[],
    random: RandomGenerator,
): Promise<RenderedPile> {
    const canvas = renderFloor(random);
    const zoom = getUniform(random, 0.85, 1.25);
    const startAngle = getUniform(random, 0, 2 * Math.PI);
    const areas = cutouts.map((cutout, pieceIndex) => {
        // A spiral by the golden angle, from the rim of the pile to its top.
        const angle = startAngle + pieceIndex * 2.4 + getUniform(random, -0.3, 0.3);
        const distance = zoom * 0.28 * Math.sqrt(1 - (pieceIndex + 0.5) / cutouts.length);
        const centreX = Math.round(PILE_WIDTH * (0.5 + distance * Math.cos(angle)));
        const centreY = Math.round(PILE_HEIGHT * (0.5 + distance * Math.sin(angle)));
        const size = zoom * PILE_WIDTH * getUniform(random, 0.42, 0.56);
        return drawPiece(canvas, cutout, { pieceIndex, centreX, centreY, size }, random);
    });
    const { pieceIndices } = canvas;
    return {
        jpeg: await encodePhoto(canvas, random),
        pieceIndices,
        visibleShares: areas.map(
            (area, pieceIndex) =>
                pieceIndices.filter((index) => index === pieceIndex).length / Math.max(area, 1),
        ),
    };
}
