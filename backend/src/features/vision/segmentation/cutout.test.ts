import { MAX_MEDIA_BASE64_LENGTH } from '@lapel/domain/core/limits';
import sharp from 'sharp';

import {
    type GarmentPhotoOptions,
    PHOTO_HEIGHT,
    PHOTO_WIDTH,
    renderGarmentPhoto,
} from '../../../../../dev/testing/factories/photoFactories';
import { sourceModelRuntime } from '../../../../../dev/testing/modelRuntime';
import { findComponents } from '../connectedComponents';
import { decodePhoto } from '../decodePhoto';
import { getMaskBounds, type Mask } from '../raster';
import { renderCutout } from './cutout';
import { segmentGarment } from './segmentation';

async function cutOutFile(bytes: Buffer) {
    const photo = await decodePhoto(bytes);
    const segmentation = await segmentGarment(sourceModelRuntime, photo);
    return { ...segmentation, cutout: await renderCutout(photo, segmentation.mask) };
}

async function cutOutGarment(options?: GarmentPhotoOptions) {
    return cutOutFile(await renderGarmentPhoto(options));
}

/** Returns the intersection over union of `mask` and the rendered T-shirt's true outline. */
async function measureOverlap(mask: Mask): Promise<number> {
    const expected = (await decodePhoto(await renderGarmentPhoto({ background: null })))
        .existingMask!;
    const votes = mask.data.map((value, index) => (value >> 7) + (expected.data[index]! >> 7));
    return votes.filter((count) => count === 2).length / votes.filter((count) => count > 0).length;
}

describe('cut-out', () => {
    it('follows the outline of the garment', async () => {
        const { mask, isDoubtful } = await cutOutGarment();

        expect(await measureOverlap(mask)).toBeGreaterThan(0.96);
        expect(isDoubtful).toBe(false);
    });

    it('is a WebP file with alpha, trimmed to the garment', async () => {
        const { cutout } = await cutOutGarment();

        const { format, hasAlpha, width, height } = await sharp(cutout).metadata();
        expect({ format, hasAlpha }).toEqual({ format: 'webp', hasAlpha: true });
        expect(width).toBeLessThan(PHOTO_WIDTH * 0.85);
        expect(height).toBeLessThan(PHOTO_HEIGHT * 0.62);
    });

    it('leaves out an object beside the garment', async () => {
        const { cutout } = await cutOutGarment({ hasClutter: true });

        const { existingMask } = await decodePhoto(cutout);
        expect(findComponents(existingMask!, (opacity) => opacity > 0)).toHaveLength(1);
    });

    it('keeps the alpha of a photo that is already cut out', async () => {
        const { mask, cutout } = await cutOutGarment({ background: null });

        expect(await measureOverlap(mask)).toBe(1);
        expect((await sharp(cutout).metadata()).width).toBe(getMaskBounds(mask, 1).width);
    });

    it('is doubtful for a white shirt on a white sheet', async () => {
        const { isDoubtful } = await cutOutGarment({ colour: '#F2F2F0', background: '#F2F2F0' });

        expect(isDoubtful).toBe(true);
    });

    it('carries none of the metadata of the photo', async () => {
        const tagged = await sharp(await renderGarmentPhoto())
            .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
            .toBuffer();

        const { cutout } = await cutOutFile(tagged);

        expect((await sharp(cutout).metadata()).exif).toBeUndefined();
    });

    it('fits one document even where colour and alpha are noise', async () => {
        const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
        const create = {
            width: 1024,
            height: 1024,
            channels: 4,
            background: '#000',
            noise,
        } as const;

        const { cutout } = await cutOutFile(await sharp({ create }).png().toBuffer());

        expect(cutout.toString('base64').length).toBeLessThanOrEqual(MAX_MEDIA_BASE64_LENGTH);
    });
});
