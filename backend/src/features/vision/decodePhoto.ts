import { AppError } from '@lapel/domain/core/errors';
import { MAX_PHOTO_PIXEL_COUNT } from '@lapel/domain/core/limits';
import sharp from 'sharp';

import { getMaskCoverage, type Mask, type RgbImage, splitAlpha } from './raster';

export interface Photo {
    /** Upright sRGB, at most `MAX_PHOTO_SIDE` pixels on its longer side. */
    image: RgbImage;
    /** The alpha channel of a photo that is already cut out, else null. */
    existingMask: Mask | null;
}

const MAX_PHOTO_SIDE = 1024;

/** An alpha channel that covers more has only rounded corners or a border. */
const MAX_CUTOUT_COVERAGE = 0.95;

/** Checked before decoding, so that libvips never parses SVG, PDF or TIFF from a client. */
const FILE_SIGNATURES = [/^ffd8ff/, /^89504e47/, /^52494646.{8}57454250/];

function assertSupportedFormat(bytes: Buffer): void {
    const header = bytes.toString('hex', 0, 12);
    if (!FILE_SIGNATURES.some((signature) => signature.test(header))) {
        throw new AppError('photoUnsupported', `Header "${header}" is not JPEG, PNG or WebP`);
    }
}

function throwTruncated(error: Error): never {
    throw new AppError('photoTruncated', `Image data is incomplete or corrupt: ${error.message}`);
}

/** Decodes a JPEG, PNG or WebP file, or throws an `AppError` that names why it cannot. */
export async function decodePhoto(bytes: Buffer): Promise<Photo> {
    assertSupportedFormat(bytes);
    const source = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { width, height, hasAlpha } = await source.metadata().catch(throwTruncated);
    if (width * height > MAX_PHOTO_PIXEL_COUNT) {
        throw new AppError(
            'photoTooLarge',
            `Image of ${width}x${height} exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
        );
    }

    const { data, info } = await source
        .autoOrient()
        .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true })
        .catch(throwTruncated);
    const size = { width: info.width, height: info.height };
    if (!hasAlpha) {
        return { image: { ...size, channels: 3, data }, existingMask: null };
    }
    const { image, alpha } = splitAlpha({ ...size, channels: 4, data });
    return { image, existingMask: getMaskCoverage(alpha) <= MAX_CUTOUT_COVERAGE ? alpha : null };
}
