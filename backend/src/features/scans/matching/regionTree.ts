import { CELL_SIZE, type FeatureMap, getPlaneIndex, listNeighbourCells } from '../featureMap';

/** A connected set of cells. The regions of one tree are nested or disjoint. */
export interface TreeRegion {
    cells: number[];
    /** The mean colour step across its outline, or 0 for the whole image. */
    outlineContrast: number;
    /** The cost of the merge that formed it, and of the one that absorbed it. */
    formationCost: number;
    absorptionCost: number;
}

interface Border {
    length: number;
    contrastSum: number;
}

interface Node extends TreeRegion {
    /** For each feature, its mean and mean square, summed over the cells. */
    sums: number[];
    squareSums: number[];
    logVariance: number;
    borders: Map<Node, Border>;
}

/** Variation that any fabric has: in lightness (folds), the two chroma axes, and texture. */
const VARIANCE_FLOORS = [0.06, 0.012, 0.012, 0.3].map((deviation) => deviation ** 2);
const COLOUR_FEATURE_COUNT = 3;
const CONTRAST_FLOOR = 0.02;
/** A region that grows by less than this ratio at once is nearly the same region afterwards. */
const MIN_GROWTH_RATIO = 1.12;
/** The cheapest share of the regions that merges in each round. */
const MERGE_SHARE = 0.08;

function getLogVariance(sums: number[], squareSums: number[], count: number): number {
    return Math.log(
        VARIANCE_FLOORS.reduce(
            (product, floor, index) =>
                product *
                (floor + (squareSums[index] ?? 0) / count - ((sums[index] ?? 0) / count) ** 2),
            1,
        ),
    );
}

function addVectors(first: number[], second: number[]): number[] {
    return first.map((value, index) => value + (second[index] ?? 0));
}

function createLeaf(map: FeatureMap, cell: number): Node {
    const pixels = Array.from({ length: CELL_SIZE ** 2 }, (_, index) =>
        getPlaneIndex(map, cell, index),
    );
    const getMoment = (plane: Float32Array, isSquared: boolean): number =>
        pixels.reduce((sum, pixel) => {
            const value = plane[pixel] ?? 0;
            return sum + (isSquared ? value * value : value);
        }, 0) / pixels.length;
    const planes = [map.lightness, map.redGreen, map.yellowBlue];
    const texture = Math.log(getMoment(map.details[0], true) + 1e-4) / 2;
    const sums = [...planes.map((plane) => getMoment(plane, false)), texture];
    const squareSums = [...planes.map((plane) => getMoment(plane, true)), texture ** 2];
    return {
        cells: [cell],
        outlineContrast: 0,
        formationCost: 0,
        absorptionCost: 0,
        sums,
        squareSums,
        logVariance: getLogVariance(sums, squareSums, 1),
        borders: new Map(),
    };
}

function createLeaves(map: FeatureMap): Node[] {
    const leaves = Array.from({ length: map.columnCount * map.rowCount }, (_, cell) =>
        createLeaf(map, cell),
    );
    leaves.forEach((leaf, cell) => {
        for (const other of listNeighbourCells(map, cell).flatMap((index) => leaves[index] ?? [])) {
            const [lightness = 0, redGreen = 0, yellowBlue = 0] = leaf.sums
                .slice(0, COLOUR_FEATURE_COUNT)
                .map((value, index) => value - (other.sums[index] ?? 0));
            const contrastSum = Math.hypot(lightness, 3 * redGreen, 3 * yellowBlue);
            leaf.borders.set(other, { length: 1, contrastSum });
        }
    });
    return leaves;
}

/** The likelihood that is lost by fitting one Gaussian to both nodes, times the step between them. */
function getMergeCost(first: Node, second: Node, { length, contrastSum }: Border): number {
    const [firstCount, secondCount] = [first.cells.length, second.cells.length];
    const count = firstCount + secondCount;
    const loss =
        count *
            getLogVariance(
                addVectors(first.sums, second.sums),
                addVectors(first.squareSums, second.squareSums),
                count,
            ) -
        firstCount * first.logVariance -
        secondCount * second.logVariance;
    return Math.max(loss, 0) * (CONTRAST_FLOOR + contrastSum / length);
}

function mergeNodes(first: Node, second: Node, cost: number): Node {
    const cells = first.cells.concat(second.cells);
    const sums = addVectors(first.sums, second.sums);
    const squareSums = addVectors(first.squareSums, second.squareSums);
    const merged: Node = {
        cells,
        outlineContrast: 0,
        formationCost: cost,
        absorptionCost: cost,
        sums,
        squareSums,
        logVariance: getLogVariance(sums, squareSums, cells.length),
        borders: new Map(),
    };
    const outline: Border = { length: 0, contrastSum: 0 };
    for (const child of [first, second]) {
        child.absorptionCost = cost;
        for (const [neighbour, { length, contrastSum }] of child.borders) {
            if (neighbour !== first && neighbour !== second) {
                const border = merged.borders.get(neighbour) ?? { length: 0, contrastSum: 0 };
                for (const total of [border, outline]) {
                    total.length += length;
                    total.contrastSum += contrastSum;
                }
                merged.borders.set(neighbour, border);
                neighbour.borders.delete(child);
                neighbour.borders.set(merged, border);
            }
        }
    }
    merged.outlineContrast = outline.contrastSum / Math.max(outline.length, 1);
    return merged;
}

/**
 * Merges neighbouring cells, the most alike first, until one region is left. Returns the regions
 * of at least `minCellCount` cells that arose on the way: some of them are whole pieces of clothing,
 * and the matcher decides which.
 */
export function buildRegionTree(map: FeatureMap, minCellCount: number): TreeRegion[] {
    const roots = new Set(createLeaves(map));
    const regions: TreeRegion[] = [];
    while (roots.size > 1) {
        const merges = [];
        for (const first of roots) {
            for (const [second, border] of first.borders) {
                if ((first.cells[0] ?? 0) < (second.cells[0] ?? 0)) {
                    merges.push({ first, second, cost: getMergeCost(first, second, border) });
                }
            }
        }
        merges.sort((a, b) => a.cost - b.cost);
        for (const { first, second, cost } of merges.slice(
            0,
            Math.ceil(roots.size * MERGE_SHARE),
        )) {
            if (roots.has(first) && roots.has(second)) {
                const merged = mergeNodes(first, second, cost);
                roots.delete(first);
                roots.delete(second);
                roots.add(merged);
                regions.push(
                    ...[first, second].filter(
                        ({ cells }) =>
                            cells.length >= minCellCount &&
                            merged.cells.length >= cells.length * MIN_GROWTH_RATIO,
                    ),
                );
            }
        }
    }
    return [...regions, ...roots];
}
