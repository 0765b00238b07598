import sharp from 'sharp';

import { renderGarmentPhoto } from '../../../../dev/testing/factories/photoFactories';
import { decodePhoto } from './decodePhoto';

function createImage(width: number, height: number, channels: 3 | 4 = 3) {
    return sharp({ create: { width, height, channels, background: '#0000FF' } });
}

describe('decodePhoto', () => {
    it('turns a JPEG with EXIF orientation 6 upright', async () => {
        const redLeftHalf = await sharp({
            create: { width: 40, height: 40, channels: 3, background: '#FF0000' },
        })
            .extend({ right: 40, background: '#0000FF' })
            .withMetadata({ orientation: 6 })
            .jpeg()
            .toBuffer();

        const { image } = await decodePhoto(redLeftHalf);

        expect([image.width, image.height]).toEqual([40, 80]);
        const topRightRed = image.data[39 * 3];
        expect(topRightRed).toBeGreaterThan(240);
    });

    it('reduces a large photo to 1,024 pixels', async () => {
        const { image } = await decodePhoto(await createImage(3000, 1500).jpeg().toBuffer());

        expect([image.width, image.height]).toEqual([1024, 512]);
    });

    it.each([
        ['greyscale JPEG', () => createImage(8, 8).toColourspace('b-w').jpeg()],
        ['CMYK JPEG', () => createImage(8, 8).toColourspace('cmyk').jpeg()],
        ['greyscale PNG with alpha', () => createImage(8, 8, 4).toColourspace('b-w').png()],
        ['16-bit PNG', () => createImage(8, 8).toColourspace('rgb16').png()],
        ['palette PNG', () => createImage(8, 8).png({ palette: true })],
        ['WebP', () => createImage(8, 8).webp()],
    ])('converts a %s to 8-bit RGB', async (_, createFile) => {
        const { image } = await decodePhoto(await createFile().toBuffer());

        expect(image.data).toHaveLength(8 * 8 * 3);
    });

    it('keeps the alpha of a PNG that is already cut out', async () => {
        const { existingMask } = await decodePhoto(await renderGarmentPhoto({ background: null }));

        expect(existingMask?.data[0]).toBe(0);
    });

    it('ignores an alpha channel that is opaque', async () => {
        const { existingMask } = await decodePhoto(await createImage(8, 8, 4).png().toBuffer());

        expect(existingMask).toBeNull();
    });

    it.each(['jpeg', 'png', 'webp'] as const)('refuses a truncated %s file', async (format) => {
        const bytes = await sharp(await renderGarmentPhoto())
            .toFormat(format)
            .toBuffer();

        await expect(decodePhoto(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
            reason: 'photoTruncated',
        });
    });

    it.each([
        ['an empty file', ''],
        ['text', 'This is not an image.'],
        ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ])('refuses %s as unsupported', async (_, content) => {
        await expect(decodePhoto(Buffer.from(content))).rejects.toMatchObject({
            reason: 'photoUnsupported',
        });
    });

    it('refuses more than 50 megapixels', async () => {
        const bytes = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

        await expect(decodePhoto(bytes)).rejects.toMatchObject({ reason: 'photoTooLarge' });
    });
});
