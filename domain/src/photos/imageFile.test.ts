import sharp from 'sharp';

import { chooseImageFormat, getImageFileName, parseImageFileName } from './imageFile';

function createImage(channels: 3 | 4) {
    const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
    return sharp({ create: { width: 64, height: 64, channels, background: '#C42B3080', noise } });
}

describe('chooseImageFormat', () => {
    it.each([
        ['JPEG', createImage(3).jpeg(), 'jpeg'],
        ['progressive JPEG', createImage(3).jpeg({ progressive: true }), 'jpeg'],
        ['opaque PNG', createImage(3).png(), 'jpeg'],
        ['opaque WebP', createImage(3).webp(), 'jpeg'],
        ['transparent PNG', createImage(4).png(), 'webp'],
        ['transparent palette PNG', createImage(4).png({ palette: true }), 'webp'],
        ['transparent WebP', createImage(4).webp(), 'webp'],
        ['transparent lossless WebP', createImage(4).webp({ lossless: true }), 'webp'],
    ])('stores a %s in a format that keeps what it has', async (_name, image, expected) => {
        expect(chooseImageFormat(await image.toBuffer())).toBe(expected);
    });

    it.each(['jpeg', 'png', 'webp'] as const)('refuses a truncated %s file', async (format) => {
        const bytes = await createImage(3).toFormat(format).toBuffer();

        for (const length of [14, bytes.length >> 1, bytes.length - 10]) {
            expect(() => chooseImageFormat(bytes.subarray(0, length))).toThrow(
                expect.objectContaining({ reason: 'photoTruncated' }),
            );
        }
    });

    it('does not mistake the end of an embedded thumbnail for the end of the photo', async () => {
        const bytes = await createImage(3).jpeg().toBuffer();
        const segment = Buffer.from([0xff, 0xe1, 0, 8, 0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9]);
        const truncated = Buffer.concat([bytes.subarray(0, 2), segment, bytes.subarray(2, -10)]);

        expect(() => chooseImageFormat(truncated)).toThrow('end marker');
    });

    it('accepts a motion photo, which has a video after the image', async () => {
        const bytes = Buffer.concat([
            await createImage(3).jpeg().toBuffer(),
            Buffer.alloc(99, 0xd9),
        ]);

        expect(chooseImageFormat(bytes)).toBe('jpeg');
    });

    it.each(['', '\0\0\0\x18ftypheic'])('leaves other content to the decoder', (content) => {
        expect(chooseImageFormat(Buffer.from(content))).toBe('jpeg');
    });
});

describe('parseImageFileName', () => {
    it('reads the key and the format from a URI with dots in its directories', () => {
        const uri = `file:///data/app.lapel/photos/${getImageFileName('a-1_cutout', 'webp')}`;

        expect(parseImageFileName(uri)).toEqual({ key: 'a-1_cutout', format: 'webp' });
    });
});
