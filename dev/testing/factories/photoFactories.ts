import sharp from 'sharp';

export const PHOTO_WIDTH = 768;
export const PHOTO_HEIGHT = 1024;

const OUTLINES = {
    tShirt: 'M300 230Q384 300 468 230L590 270L700 420L610 480L555 410L565 820Q384 840 203 820L213 410L158 480L68 420L178 270Z',
    trousers: 'M255 110L513 110L550 330L570 920L440 925L386 380L328 925L198 920L218 330Z',
};

export interface GarmentPhotoOptions {
    outline?: keyof typeof OUTLINES;
    colour?: string;
    stripeColour?: string;
    /** Null renders a PNG that is already cut out. */
    background?: string | null;
    /** Draws a small bright object beside the garment. */
    hasClutter?: boolean;
}

/** SVG filter that multiplies its input by smooth noise, like folds or wood grain. */
function renderShadingFilter(id: string, frequency: string, strength: number): string {
    return `<filter id="${id}" color-interpolation-filters="sRGB">
        <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2"/>
        <feColorMatrix values="1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 0 0 0 1"/>
        <feComposite in2="SourceGraphic" operator="arithmetic" k1="${strength}" k3="${1 - strength / 2}"/>
        <feComposite in2="SourceGraphic" operator="in"/>
    </filter>`;
}

function renderSvg(content: string): ReturnType<typeof sharp> {
    const size = `width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}"`;
    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

/** Renders a garment that lies flat on a textured floor, as a JPEG file. */
export function renderGarmentPhoto({
    outline = 'tShirt',
    colour = '#C42B30',
    stripeColour = colour,
    background = '#B08D62',
    hasClutter = false,
}: GarmentPhotoOptions = {}): Promise<Buffer> {
    const image = renderSvg(`
        ${renderShadingFilter('grain', '0.06 0.004', 0.3)}
        ${renderShadingFilter('folds', '0.012 0.005', 0.25)}
        <pattern id="fabric" width="64" height="48" patternUnits="userSpaceOnUse">
            <rect width="64" height="48" fill="${colour}"/>
            <rect width="64" height="22" fill="${stripeColour}"/>
        </pattern>
        ${background ? `<rect width="100%" height="100%" fill="${background}" filter="url(#grain)"/>` : ''}
        ${hasClutter ? '<circle cx="660" cy="930" r="42" fill="#1040FF"/>' : ''}
        <path d="${OUTLINES[outline]}" fill="url(#fabric)" filter="url(#folds)"/>`);
    return (background ? image.jpeg({ quality: 90 }) : image.png()).toBuffer();
}

/** Renders a close-up of a care label on dark fabric, turned by `rotation` degrees, as a JPEG file. */
export function renderLabelPhoto(lines: string[], rotation = 0): Promise<Buffer> {
    const lineHeight = Math.min(62, 620 / lines.length);
    const text = lines.map((line, index) => {
        const y = PHOTO_HEIGHT / 2 + (index + 0.7 - lines.length / 2) * lineHeight;
        return `<text x="384" y="${y}">${line}</text>`;
    });
    return renderSvg(`
        ${renderShadingFilter('folds', '0.012 0.005', 0.25)}
        <rect width="100%" height="100%" fill="#2B3550"/>
        <g transform="rotate(${rotation} 384 512)" filter="url(#folds)">
            <rect x="84" y="172" width="600" height="680" fill="#E9E6DF"/>
            <g font-family="sans-serif" font-size="${lineHeight * 0.56}" text-anchor="middle" fill="#222">
                ${text.join('')}
            </g>
        </g>`)
        .jpeg({ quality: 85 })
        .toBuffer();
}
