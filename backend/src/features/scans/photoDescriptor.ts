import {
    cropRaster,
    getMaskBounds,
    type Mask,
    resizeRaster,
    type RgbImage,
} from '../vision/raster';
import { computeFeatureMap, erodeCells } from './featureMap';
import { computeSignature, type Signature } from './signature';

/** Raise it whenever a signature's values change meaning. Scans ignore other versions. */
export const DESCRIPTOR_VERSION = 1;

/** Cells across a garment: about as many as it spans in a pile of `PILE_CELL_COUNT`. */
const GARMENT_CELL_COUNT = 38;
const MIN_OPACITY = 240;
const MIN_CELL_COUNT = 12;
const PART_DIRECTION_COUNT = 6;
const PART_SHARE = 0.35;

/**
 * Describes the garment in one photo: all of it, then the parts that a pile may leave visible.
 * Returns no signature if `mask` is empty. No trained model is involved, so a stored descriptor
 * outlives any retraining.
 */
export async function computePhotoDescriptor(image: RgbImage, mask: Mask): Promise<Signature[]> {
    const bounds = getMaskBounds(mask);
    const map = await computeFeatureMap(cropRaster(image, bounds), GARMENT_CELL_COUNT);
    const { data } = await resizeRaster(cropRaster(mask, bounds), map.columnCount, map.rowCount);
    const cells = erodeCells(
        map,
        [...data.keys()].filter((cell) => (data[cell] ?? 0) >= MIN_OPACITY),
    );
    if (cells.length < MIN_CELL_COUNT) {
        return [];
    }

    const getX = (cell: number): number => (cell % map.columnCount) / map.columnCount - 0.5;
    const getY = (cell: number): number => Math.floor(cell / map.columnCount) / map.rowCount - 0.5;
    const selectPart = (getRank: (cell: number) => number): number[] =>
        [...cells]
            .sort((first, second) => getRank(first) - getRank(second))
            .slice(0, cells.length * PART_SHARE);
    const centre = selectPart((cell) => Math.hypot(getX(cell), getY(cell)));
    const sides = Array.from({ length: PART_DIRECTION_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / PART_DIRECTION_COUNT;
        return selectPart((cell) => getX(cell) * Math.sin(angle) + getY(cell) * Math.cos(angle));
    });
    return [cells, centre, ...sides].map((part) => computeSignature(map, part));
}
