import { MAX_MEDIA_BASE64_LENGTH } from '@lapel/domain/core/limits';
import { clampValue } from '@lapel/domain/core/numbers';

import type { Photo } from '../decodePhoto';
import { cropRaster, getMaskBounds, joinAlpha, type Mask, openRaster } from '../raster';

const MAX_BYTE_COUNT = (MAX_MEDIA_BASE64_LENGTH / 4) * 3;
const ENCODINGS = [
    { quality: 85, alphaQuality: 100 },
    { quality: 50, alphaQuality: 50 },
    { quality: 10, alphaQuality: 0 },
];
/** The blur radius that removes the enlarged mask's stair steps, per pixel of the longer side. */
const SMOOTHING_RATIO = 1 / 220;
/** Above 128, which moves the edge inwards and drops the fringe of background colour. */
const EDGE_LEVEL = 165;

/** Smooths the outline of `mask`, then narrows the transition to about two pixels. */
async function smoothEdge(mask: Mask): Promise<Mask> {
    const sigma = Math.max(Math.max(mask.width, mask.height) * SMOOTHING_RATIO, 1);
    const blurred = await openRaster(mask).blur(sigma).raw().toBuffer();
    const gain = Math.max(sigma * 1.5, 3);
    const data = new Uint8Array(blurred.length);
    for (let index = 0; index < data.length; index++) {
        data[index] = clampValue(((blurred[index] ?? 0) - EDGE_LEVEL) * gain + 128, 0, 255);
    }
    return { ...mask, data };
}

/** Returns the garment as a WebP file with alpha, trimmed to its bounds, that fits one document. */
export async function renderCutout(photo: Photo, mask: Mask): Promise<Buffer> {
    const alpha = photo.existingMask ?? (await smoothEdge(mask));
    const cutout = cropRaster(joinAlpha(photo.image, alpha), getMaskBounds(alpha, 1));
    for (const encoding of ENCODINGS) {
        const bytes = await openRaster(cutout)
            .webp({ ...encoding, effort: 2 })
            .toBuffer();
        if (bytes.length <= MAX_BYTE_COUNT) {
            return bytes;
        }
    }
    throw new Error(`Cut-out of ${cutout.width}x${cutout.height} exceeds ${MAX_BYTE_COUNT} bytes`);
}
