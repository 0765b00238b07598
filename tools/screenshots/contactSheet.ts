import sharp from 'sharp';

import type { Variant } from './variants';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const CELL_WIDTH = 360;
const GAP = 16;

/** Writes `{pathPrefix}-1.png`, `-2.png` and so on, each with up to ten of `imagePaths`. */
export async function writeContactSheets(
    imagePaths: string[],
    variant: Variant,
    pathPrefix: string,
): Promise<void> {
    const cellHeight = Math.round((CELL_WIDTH * variant.height) / variant.width);
    const sheetSize = COLUMN_COUNT * ROW_COUNT;
    for (let startIndex = 0; startIndex < imagePaths.length; startIndex += sheetSize) {
        const cells = await Promise.all(
            imagePaths.slice(startIndex, startIndex + sheetSize).map(async (imagePath, index) => ({
                input: await sharp(imagePath)
                    .resize(CELL_WIDTH, cellHeight, { fit: 'contain' })
                    .toBuffer(),
                left: GAP + (index % COLUMN_COUNT) * (CELL_WIDTH + GAP),
                top: GAP + Math.floor(index / COLUMN_COUNT) * (cellHeight + GAP),
            })),
        );
        const width = GAP + Math.min(cells.length, COLUMN_COUNT) * (CELL_WIDTH + GAP);
        const height = GAP + Math.ceil(cells.length / COLUMN_COUNT) * (cellHeight + GAP);
        await sharp({ create: { width, height, channels: 3, background: '#D9D4E3' } })
            .composite(cells)
            .toFile(`${pathPrefix}-${startIndex / sheetSize + 1}.png`);
    }
}
