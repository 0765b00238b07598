import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { computePhotoDescriptor } from '@lapel/backend/src/features/scans/photoDescriptor';
import type { Signature } from '@lapel/backend/src/features/scans/signature';
import { decodePhoto } from '@lapel/backend/src/features/vision/decodePhoto';
import {
    cropRaster,
    getMaskBounds,
    joinAlpha,
    type RgbaImage,
} from '@lapel/backend/src/features/vision/raster';
import { segmentGarment } from '@lapel/backend/src/features/vision/segmentation/segmentation';
import { createRandomGenerator, type RandomGenerator } from '@lapel/domain/core/random';

import { sourceModelRuntime } from '../../../dev/testing/modelRuntime';
import type { PhotoRow } from './photoData';
import { type RenderedPile, renderPile } from './pileRenderer';

const WARDROBE_SIZE = 100;
const MIN_PIECE_COUNT = 5;
const MAX_PIECE_COUNT = 8;

interface PhotographedGarment {
    id: string;
    cutout: RgbaImage;
    signatures: Signature[];
}

export interface Pile extends RenderedPile {
    /** In the order of the piece indices. */
    garmentIds: string[];
}

/** Draws up to `count` of `items` without replacement. */
function sampleItems<Item>(items: readonly Item[], count: number, random: RandomGenerator): Item[] {
    return items
        .map((item) => ({ item, rank: random() }))
        .sort((first, second) => first.rank - second.rank)
        .slice(0, count)
        .map(({ item }) => item);
}

/** Cuts out and describes a seeded sample of `rows`. Shoes are left out, as a scan leaves them out. */
export async function loadWardrobe(
    dataDirectory: string,
    rows: PhotoRow[],
    seed: number,
): Promise<PhotographedGarment[]> {
    const washableRows = rows.filter(({ category }) => category !== 'shoes');
    if (washableRows.length < MAX_PIECE_COUNT) {
        throw new Error(
            `labels.csv has ${washableRows.length} usable rows, expected at least ${MAX_PIECE_COUNT}`,
        );
    }
    const wardrobe: PhotographedGarment[] = [];
    for (const { file } of sampleItems(washableRows, WARDROBE_SIZE, createRandomGenerator(seed))) {
        const photo = await decodePhoto(await readFile(join(dataDirectory, file)));
        const { mask } = await segmentGarment(sourceModelRuntime, photo);
        wardrobe.push({
            id: file,
            cutout: cropRaster(joinAlpha(photo.image, mask), getMaskBounds(mask)),
            signatures: await computePhotoDescriptor(photo.image, mask),
        });
    }
    return wardrobe;
}

export async function createPile(wardrobe: PhotographedGarment[], seed: number): Promise<Pile> {
    const random = createRandomGenerator(seed);
    const pieceCount =
        MIN_PIECE_COUNT + Math.floor(random() * (MAX_PIECE_COUNT - MIN_PIECE_COUNT + 1));
    const pieces = sampleItems(wardrobe, pieceCount, random);
    const pile = await renderPile(
        pieces.map(({ cutout }) => cutout),
        random,
    );
    return { ...pile, garmentIds: pieces.map(({ id }) => id) };
}
