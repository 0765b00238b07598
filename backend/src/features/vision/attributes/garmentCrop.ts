import {
    cropRaster,
    getMaskBounds,
    joinAlpha,
    type Mask,
    resizeRaster,
    type RgbaImage,
    type RgbImage,
} from '../raster';

/** Side of the classifiers' input. It equals `CROP_SIZE` in tools/training. */
const CROP_SIZE = 224;
const CROP_MARGIN_RATIO = 1.08;

/**
 * Returns the input of the classifiers: a square centred on the garment, with the unmasked photo
 * in RGB and `mask` in alpha. `mask` has the size of `image`.
 */
export async function cropGarment(image: RgbImage, mask: Mask): Promise<RgbaImage> {
    const bounds = getMaskBounds(mask);
    const side = Math.ceil(Math.max(bounds.width, bounds.height) * CROP_MARGIN_RATIO);
    const square = {
        left: Math.round(bounds.left + (bounds.width - side) / 2),
        top: Math.round(bounds.top + (bounds.height - side) / 2),
        width: side,
        height: side,
    };
    // Resized separately, because sharp premultiplies RGBA and would erase the background.
    const [croppedImage, croppedMask] = await Promise.all([
        resizeRaster(cropRaster(image, square), CROP_SIZE, CROP_SIZE),
        resizeRaster(cropRaster(mask, square), CROP_SIZE, CROP_SIZE),
    ]);
    return joinAlpha(croppedImage, croppedMask);
}
