import convert from 'color-convert';
import { z } from 'zod';

export const COLOUR_FAMILIES = [
    'black',
    'white',
    'grey',
    'beige',
    'brown',
    'red',
    'pink',
    'orange',
    'yellow',
    'green',
    'blue',
    'navy',
    'purple',
] as const;
export const colourFamilySchema = z.enum(COLOUR_FAMILIES);
export type ColourFamily = z.infer<typeof colourFamilySchema>;

/** The garment palette. Each family is also a colour; finer shades name their family. */
const PALETTE = {
    black: { family: 'black', hex: '#1F1F23' },
    white: { family: 'white', hex: '#FAFAF8' },
    cream: { family: 'white', hex: '#F3EBD8' },
    grey: { family: 'grey', hex: '#8E9095' },
    lightGrey: { family: 'grey', hex: '#C6C8CC' },
    charcoal: { family: 'grey', hex: '#46484E' },
    beige: { family: 'beige', hex: '#D9C6A5' },
    camel: { family: 'beige', hex: '#BF9560' },
    khaki: { family: 'beige', hex: '#A89B73' },
    brown: { family: 'brown', hex: '#65432D' },
    tan: { family: 'brown', hex: '#9C6638' },
    red: { family: 'red', hex: '#C42B30' },
    burgundy: { family: 'red', hex: '#6F1F30' },
    pink: { family: 'pink', hex: '#E895B2' },
    blush: { family: 'pink', hex: '#EFCBC8' },
    fuchsia: { family: 'pink', hex: '#CC2F7B' },
    orange: { family: 'orange', hex: '#E97B2C' },
    rust: { family: 'orange', hex: '#AF522B' },
    coral: { family: 'orange', hex: '#F08068' },
    yellow: { family: 'yellow', hex: '#F2D04B' },
    mustard: { family: 'yellow', hex: '#CB9D2C' },
    green: { family: 'green', hex: '#37864F' },
    olive: { family: 'green', hex: '#63683C' },
    sage: { family: 'green', hex: '#A3B59A' },
    forest: { family: 'green', hex: '#234A38' },
    teal: { family: 'green', hex: '#207575' },
    blue: { family: 'blue', hex: '#2F62B8' },
    lightBlue: { family: 'blue', hex: '#AAC8E6' },
    denim: { family: 'blue', hex: '#4A6A91' },
    turquoise: { family: 'blue', hex: '#3DB4C6' },
    navy: { family: 'navy', hex: '#202C4D' },
    purple: { family: 'purple', hex: '#6C3F9B' },
    lilac: { family: 'purple', hex: '#BFA9DA' },
    plum: { family: 'purple', hex: '#5B2C50' },
} as const satisfies Record<string, { family: ColourFamily; hex: string }>;

export type Colour = keyof typeof PALETTE;
export const COLOURS = Object.keys(PALETTE) as Colour[];
export const colourSchema = z.enum(COLOURS);

/** CIELAB under the D65 illuminant. */
export type Lab = [lightness: number, a: number, b: number];

export function getColourFamily(colour: Colour): ColourFamily {
    return PALETTE[colour].family;
}

export function getColourHex(colour: Colour): string {
    return PALETTE[colour].hex;
}

const labsByColour: Partial<Record<Colour, Lab>> = {};

export function getColourLab(colour: Colour): Lab {
    return (labsByColour[colour] ??= convert.hex.lab.raw(PALETTE[colour].hex));
}

/** The CIE76 colour difference. A `lightnessWeight` below 1 discounts folds and shadows. */
export function getLabDistance(first: Lab, second: Lab, lightnessWeight = 1): number {
    return Math.sqrt(
        ((first[0] - second[0]) * lightnessWeight) ** 2 +
            (first[1] - second[1]) ** 2 +
            (first[2] - second[2]) ** 2,
    );
}
