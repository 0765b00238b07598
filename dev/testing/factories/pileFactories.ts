import {
    type GarmentAppearance,
    renderGarmentSvg,
} from '@lapel/domain/illustrations/renderGarmentSvg';
import sharp from 'sharp';

const PILE_WIDTH = 1024;
const PILE_HEIGHT = 768;
const TRANSPARENT = '#00000000';

/** Where the pieces of a pile lie, from the lowest to the topmost. They overlap. */
const PLACEMENTS = [
    { x: 340, y: 350, rotation: 35 },
    { x: 690, y: 340, rotation: -60 },
    { x: 500, y: 300, rotation: 160 },
    { x: 400, y: 520, rotation: 100 },
    { x: 680, y: 530, rotation: 15 },
];

/** Renders the garment's illustration as a PNG file that is already cut out. */
export function renderCutoutPhoto(garment: GarmentAppearance): Promise<Buffer> {
    const side = garment.type === 'socks' ? 200 : 420;
    return sharp(Buffer.from(renderGarmentSvg(garment)), { density: 200 })
        .resize(side, side, { fit: 'inside' })
        .png()
        .toBuffer();
}

export interface PilePhotoOptions {
    floorColour?: string;
    /** Gains on red, green and blue. */
    light?: [number, number, number];
}

/** Renders up to five garments, rotated and overlapping on floorboards, as a JPEG file. */
export async function renderPilePhoto(
    garments: readonly GarmentAppearance[],
    { floorColour = '#B08D62', light = [1, 1, 1] }: PilePhotoOptions = {},
): Promise<Buffer> {
    const layers = [];
    for (const [index, { x, y, rotation }] of PLACEMENTS.entries()) {
        const garment = garments[index];
        if (garment) {
            const { data, info } = await sharp(await renderCutoutPhoto(garment))
                .rotate(rotation, { background: TRANSPARENT })
                .toBuffer({ resolveWithObject: true });
            layers.push({
                input: data,
                left: Math.round(x - info.width / 2),
                top: Math.round(y - info.height / 2),
            });
        }
    }
    const floor = `<svg xmlns="http://www.w3.org/2000/svg" width="${PILE_WIDTH}" height="${PILE_HEIGHT}">
        <pattern id="boards" width="130" height="10" patternUnits="userSpaceOnUse">
            <rect width="130" height="10" fill="${floorColour}"/>
            <rect width="3" height="10" opacity="0.25"/>
        </pattern>
        <rect width="100%" height="100%" fill="url(#boards)"/>
    </svg>`;
    const pile = await sharp(Buffer.from(floor)).composite(layers).jpeg({ quality: 95 }).toBuffer();
    return sharp(pile).linear(light, [0, 0, 0]).jpeg({ quality: 85 }).toBuffer();
}
