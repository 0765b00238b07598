import type { Lab } from '@lapel/domain/garments/colours';
import convert from 'color-convert';

import type { RgbImage } from '../../vision/raster';
import { computeFeatureMap, erodeCells, type FeatureMap, listNeighbourCells } from '../featureMap';
import { computeSignature, samplePixels, type Signature } from '../signature';
import { buildRegionTree, type TreeRegion } from './regionTree';

/** A part of the photo that may be the visible part of one piece. */
export interface PileRegion {
    cells: number[];
    signature: Signature;
    /** Evidence on whether the region is one piece, and not the floor or several pieces. */
    shapeFeatures: number[];
    /** The share of the photo's edge that has the region's colour. It is high for the floor. */
    floorShare: number;
    /** Sampled pixels, for the pieces that are known only by the names of their colours. */
    colourSamples: Lab[];
}

export interface PileLayout {
    columnCount: number;
    rowCount: number;
    regions: PileRegion[];
}

const PILE_CELL_COUNT = 84;

/** About half a per cent of the photo: the toe of a sock. */
const MIN_CELL_COUNT = 28;
const MIN_INTERIOR_CELL_COUNT = 8;
const EDGE_PATCH_CELL_COUNT = 8;
/** Lightness and chroma differences within which an edge patch has a region's colour. */
const SAME_COLOUR_LIMITS = [0.3, 0.04, 0.04];
const COLOUR_SAMPLE_STRIDE = 25;

function isEdgeCell(map: FeatureMap, cell: number): boolean {
    return listNeighbourCells(map, cell).length < 4;
}

/** Describes the edge of the photo in short stretches, clockwise. */
function describeEdge(map: FeatureMap): Signature[] {
    const { columnCount, rowCount } = map;
    const getAngle = (cell: number): number =>
        Math.atan2(cell / columnCount - rowCount / 2, (cell % columnCount) - columnCount / 2);
    const cells = [...Array(columnCount * rowCount).keys()]
        .filter((cell) => isEdgeCell(map, cell))
        .sort((first, second) => getAngle(first) - getAngle(second));
    return Array.from({ length: Math.ceil(cells.length / EDGE_PATCH_CELL_COUNT) }, (_, index) =>
        computeSignature(
            map,
            cells.slice(index * EDGE_PATCH_CELL_COUNT, (index + 1) * EDGE_PATCH_CELL_COUNT),
        ),
    );
}

function hasSameColour(first: Signature, second: Signature): boolean {
    return SAME_COLOUR_LIMITS.every(
        (limit, index) => Math.abs((first[index] ?? 0) - (second[index] ?? 0)) < limit,
    );
}

function sampleColours(map: FeatureMap, cells: number[]): Lab[] {
    return samplePixels(map, cells)
        .filter((_, index) => index % COLOUR_SAMPLE_STRIDE === 0)
        .map((pixel) => {
            const [red = 0, green = 0, blue = 0] = map.image.data.subarray(
                pixel * 3,
                pixel * 3 + 3,
            );
            return convert.rgb.lab.raw([red, green, blue]);
        });
}

function describeRegion(
    map: FeatureMap,
    region: TreeRegion,
    edgePatches: Signature[],
): PileRegion | null {
    const { cells, outlineContrast, formationCost, absorptionCost } = region;
    const interior = erodeCells(map, cells);
    if (interior.length < MIN_INTERIOR_CELL_COUNT) {
        return null;
    }
    const signature = computeSignature(map, interior);
    const floorShare =
        edgePatches.filter((patch) => hasSameColour(patch, signature)).length / edgePatches.length;
    const logArea = Math.log(interior.length / 100);
    return {
        cells,
        signature,
        floorShare,
        colourSamples: sampleColours(map, interior),
        shapeFeatures: [
            logArea,
            logArea ** 2,
            interior.length / cells.length,
            cells.filter((cell) => isEdgeCell(map, cell)).length / Math.sqrt(cells.length),
            floorShare,
            Math.sqrt(floorShare),
            Math.log(outlineContrast + 0.02),
            Math.log(formationCost / cells.length + 0.001),
            Math.log(absorptionCost / cells.length + 0.001),
        ],
    };
}

/** Proposes overlapping regions of all sizes. It assumes nothing about the floor or the light. */
export async function findPileRegions(image: RgbImage): Promise<PileLayout> {
    const map = await computeFeatureMap(image, PILE_CELL_COUNT);
    const edgePatches = describeEdge(map);
    const regions = buildRegionTree(map, MIN_CELL_COUNT).flatMap(
        (region) => describeRegion(map, region, edgePatches) ?? [],
    );
    return { columnCount: map.columnCount, rowCount: map.rowCount, regions };
}

/** Keeps the items whose regions overlap no earlier one that was kept. */
export function selectDisjointRegions<Item extends { region: PileRegion }>(items: Item[]): Item[] {
    const takenCells = new Set<number>();
    return items.filter(({ region: { cells } }) => {
        const isFree = !cells.some((cell) => takenCells.has(cell));
        if (isFree) {
            cells.forEach((cell) => takenCells.add(cell));
        }
        return isFree;
    });
}
