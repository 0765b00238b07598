import { resizeRaster, type RgbImage } from '../vision/raster';

/** Side in pixels of a cell, the unit that regions are made of. */
export const CELL_SIZE = 6;

/** Added before the logarithm, so that sensor noise does not dominate dark fabric. */
const BLACK_LEVEL = 14;

/**
 * Per-pixel features, all derived from the logarithm of RGB. A change of exposure or white balance
 * therefore shifts the three colour planes by a constant and leaves the others as they are.
 */
export interface FeatureMap {
    image: RgbImage;
    columnCount: number;
    rowCount: number;
    lightness: Float32Array;
    redGreen: Float32Array;
    yellowBlue: Float32Array;
    /** Band-pass responses of `lightness`, from weave to folds. */
    details: [fine: Float32Array, medium: Float32Array, coarse: Float32Array];
    chromaDetail: Float32Array;
    /** 1 where the local gradients are parallel, as in stripes and ribs; 0 where they are not. */
    coherence: Float32Array;
}

/** Box-blurs the rows of `plane` and returns the transpose, so that two calls blur both axes. */
function blurRows(plane: Float32Array, width: number, radius: number): Float32Array {
    const height = plane.length / width;
    const output = new Float32Array(plane.length);
    for (let y = 0; y < height; y++) {
        const rowOffset = y * width;
        let sum = 0;
        for (let x = -radius; x <= radius; x++) {
            sum += plane[rowOffset + Math.min(Math.max(x, 0), width - 1)] ?? 0;
        }
        for (let x = 0; x < width; x++) {
            output[x * height + y] = sum / (2 * radius + 1);
            sum += plane[rowOffset + Math.min(x + radius + 1, width - 1)] ?? 0;
            sum -= plane[rowOffset + Math.max(x - radius, 0)] ?? 0;
        }
    }
    return output;
}

function blurPlane(plane: Float32Array, width: number, radius: number): Float32Array {
    return blurRows(blurRows(plane, width, radius), plane.length / width, radius);
}

function subtractPlanes(first: Float32Array, second: Float32Array): Float32Array {
    const difference = new Float32Array(first.length);
    for (let index = 0; index < first.length; index++) {
        difference[index] = (first[index] ?? 0) - (second[index] ?? 0);
    }
    return difference;
}

/** The anisotropy of the structure tensor. */
function computeCoherence(plane: Float32Array, width: number): Float32Array {
    const energy = new Float32Array(plane.length);
    const axial = new Float32Array(plane.length);
    const diagonal = new Float32Array(plane.length);
    for (let index = width; index < plane.length - width; index++) {
        const dx = (plane[index + 1] ?? 0) - (plane[index - 1] ?? 0);
        const dy = (plane[index + width] ?? 0) - (plane[index - width] ?? 0);
        energy[index] = dx * dx + dy * dy;
        axial[index] = dx * dx - dy * dy;
        diagonal[index] = 2 * dx * dy;
    }
    const meanAxial = blurPlane(axial, width, 4);
    const meanDiagonal = blurPlane(diagonal, width, 4);
    return blurPlane(energy, width, 4).map(
        (meanEnergy, index) =>
            Math.sqrt((meanAxial[index] ?? 0) ** 2 + (meanDiagonal[index] ?? 0) ** 2) /
            (meanEnergy + 1e-4),
    );
}

/** Scales `source` so that about `cellCount` cells span its longer side. */
export async function computeFeatureMap(source: RgbImage, cellCount: number): Promise<FeatureMap> {
    const scale = cellCount / Math.max(source.width, source.height);
    const columnCount = Math.max(1, Math.round(source.width * scale));
    const rowCount = Math.max(1, Math.round(source.height * scale));
    const image = await resizeRaster(source, columnCount * CELL_SIZE, rowCount * CELL_SIZE);
    const { width, height, data } = image;

    const logarithms = Float32Array.from({ length: 256 }, (_, value) =>
        Math.log(value + BLACK_LEVEL),
    );
    const lightness = new Float32Array(width * height);
    const redGreen = new Float32Array(width * height);
    const yellowBlue = new Float32Array(width * height);
    for (let index = 0; index < lightness.length; index++) {
        const red = logarithms[data[index * 3] ?? 0] ?? 0;
        const green = logarithms[data[index * 3 + 1] ?? 0] ?? 0;
        const blue = logarithms[data[index * 3 + 2] ?? 0] ?? 0;
        lightness[index] = (red + green + blue) / 3;
        redGreen[index] = red - green;
        yellowBlue[index] = (red + green) / 2 - blue;
    }

    const fineBlur = blurPlane(lightness, width, 1);
    const mediumBlur = blurPlane(fineBlur, width, 2);
    const smoothRedGreen = blurPlane(redGreen, width, 1);
    const smoothYellowBlue = blurPlane(yellowBlue, width, 1);
    const redGreenDetail = subtractPlanes(smoothRedGreen, blurPlane(smoothRedGreen, width, 4));
    const yellowBlueDetail = subtractPlanes(
        smoothYellowBlue,
        blurPlane(smoothYellowBlue, width, 4),
    );
    return {
        image,
        columnCount,
        rowCount,
        lightness,
        redGreen: smoothRedGreen,
        yellowBlue: smoothYellowBlue,
        details: [
            subtractPlanes(lightness, fineBlur),
            subtractPlanes(fineBlur, mediumBlur),
            subtractPlanes(mediumBlur, blurPlane(mediumBlur, width, 4)),
        ],
        chromaDetail: redGreenDetail.map((value, index) =>
            Math.sqrt(value ** 2 + (yellowBlueDetail[index] ?? 0) ** 2),
        ),
        coherence: computeCoherence(lightness, width),
    };
}

/** Returns the index in the planes of pixel number `pixelIndex` of a cell. */
export function getPlaneIndex(
    { columnCount }: FeatureMap,
    cell: number,
    pixelIndex: number,
): number {
    const x = (cell % columnCount) * CELL_SIZE + (pixelIndex % CELL_SIZE);
    const y = Math.floor(cell / columnCount) * CELL_SIZE + Math.floor(pixelIndex / CELL_SIZE);
    return y * columnCount * CELL_SIZE + x;
}

/** The 4-connected neighbours. A cell on the border of the image has fewer than four. */
export function listNeighbourCells({ columnCount, rowCount }: FeatureMap, cell: number): number[] {
    const column = cell % columnCount;
    return [
        column > 0 ? cell - 1 : -1,
        column < columnCount - 1 ? cell + 1 : -1,
        cell - columnCount,
        cell + columnCount,
    ].filter((neighbour) => neighbour >= 0 && neighbour < columnCount * rowCount);
}

/** Drops the outline of `cells`, where the features mix with those of the surroundings. */
export function erodeCells(map: FeatureMap, cells: readonly number[]): number[] {
    const members = new Set(cells);
    return cells.filter((cell) =>
        listNeighbourCells(map, cell).every((other) => members.has(other)),
    );
}
