import sharp, { type Sharp } from 'sharp';

/** Interleaved 8-bit pixels, row by row. */
interface Raster<Channels extends 1 | 3 | 4> {
    width: number;
    height: number;
    channels: Channels;
    data: Uint8Array;
}

export type RgbImage = Raster<3>;
export type RgbaImage = Raster<4>;
/** One opacity per pixel: 0 is background, 255 is garment. */
export type Mask = Raster<1>;

interface Region {
    left: number;
    top: number;
    width: number;
    height: number;
}

export const FOREGROUND_THRESHOLD = 128;

export function openRaster({ data, width, height, channels }: Raster<1 | 3 | 4>): Sharp {
    return sharp(data, { raw: { width, height, channels } }).toColourspace(
        channels === 1 ? 'b-w' : 'srgb',
    );
}

/** Stretches `raster` to exactly `width` by `height`. */
export async function resizeRaster<Channels extends 1 | 3>(
    raster: Raster<Channels>,
    width: number,
    height: number,
): Promise<Raster<Channels>> {
    const data = await openRaster(raster).resize(width, height, { fit: 'fill' }).raw().toBuffer();
    return { width, height, channels: raster.channels, data };
}

/** Copies `region` out of `raster`. Pixels of the region that lie outside the raster are 0. */
export function cropRaster<Channels extends 1 | 3 | 4>(
    raster: Raster<Channels>,
    region: Region,
): Raster<Channels> {
    const { channels } = raster;
    const data = new Uint8Array(region.width * region.height * channels);
    const left = Math.max(region.left, 0);
    const right = Math.min(region.left + region.width, raster.width);
    const bottom = Math.min(region.top + region.height, raster.height);
    for (let y = Math.max(region.top, 0); y < bottom; y++) {
        const rowOffset = y * raster.width;
        data.set(
            raster.data.subarray((rowOffset + left) * channels, (rowOffset + right) * channels),
            ((y - region.top) * region.width + left - region.left) * channels,
        );
    }
    return { width: region.width, height: region.height, channels, data };
}

export function joinAlpha(image: RgbImage, mask: Mask): RgbaImage {
    const data = new Uint8Array(mask.data.length * 4);
    for (let index = 0; index < mask.data.length; index++) {
        data[index * 4] = image.data[index * 3] ?? 0;
        data[index * 4 + 1] = image.data[index * 3 + 1] ?? 0;
        data[index * 4 + 2] = image.data[index * 3 + 2] ?? 0;
        data[index * 4 + 3] = mask.data[index] ?? 0;
    }
    return { width: image.width, height: image.height, channels: 4, data };
}

export function splitAlpha({ width, height, data }: RgbaImage): { image: RgbImage; alpha: Mask } {
    const image: RgbImage = {
        width,
        height,
        channels: 3,
        data: new Uint8Array(width * height * 3),
    };
    const alpha: Mask = { width, height, channels: 1, data: new Uint8Array(width * height) };
    for (let index = 0; index < alpha.data.length; index++) {
        const opacity = data[index * 4 + 3] ?? 0;
        alpha.data[index] = opacity;
        // The colour of a fully transparent pixel is arbitrary, so it is left at 0.
        for (let channel = 0; opacity > 0 && channel < 3; channel++) {
            image.data[index * 3 + channel] = data[index * 4 + channel] ?? 0;
        }
    }
    return { image, alpha };
}

/** Returns the bounding box of the pixels at or above `threshold`, or the whole mask if none is. */
export function getMaskBounds(mask: Mask, threshold = FOREGROUND_THRESHOLD): Region {
    let left = mask.width;
    let top = mask.height;
    let right = -1;
    let bottom = -1;
    for (let y = 0; y < mask.height; y++) {
        const row = mask.data.subarray(y * mask.width, (y + 1) * mask.width);
        for (let x = 0; x < row.length; x++) {
            if ((row[x] ?? 0) >= threshold) {
                left = Math.min(left, x);
                right = Math.max(right, x);
                top = Math.min(top, y);
                bottom = y;
            }
        }
    }
    if (right < 0) {
        return { left: 0, top: 0, width: mask.width, height: mask.height };
    }
    return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Converts interleaved pixels to the planar (CHW) layout of the models, scaled to 0..1. */
export function toPlanarFloats({ data, channels }: Raster<1 | 3 | 4>): Float32Array {
    const pixelCount = data.length / channels;
    const planes = new Float32Array(data.length);
    for (let channel = 0; channel < channels; channel++) {
        for (let index = 0; index < pixelCount; index++) {
            planes[channel * pixelCount + index] = (data[index * channels + channel] ?? 0) / 255;
        }
    }
    return planes;
}

/** Returns the share of the pixels that are foreground. */
export function getMaskCoverage({ data }: Mask): number {
    let foregroundCount = 0;
    for (let index = 0; index < data.length; index++) {
        if ((data[index] ?? 0) >= FOREGROUND_THRESHOLD) {
            foregroundCount++;
        }
    }
    return foregroundCount / data.length;
}
