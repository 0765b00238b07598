import {
    type Colour,
    type ColourFamily,
    COLOURS,
    getColourFamily,
    getColourLab,
    type Lab,
} from '../../garments/colours';

export interface Shade {
    colour: Colour;
    family: ColourFamily;
    lab: Lab;
    lightness: number;
    /** The CIELAB hue angle in degrees. */
    hue: number;
    /** 0 for a neutral, 1 for the most saturated colours. */
    intensity: number;
    /** Null for black, white and greys. */
    undertone: 'warm' | 'cool' | null;
    classicPartners: Colour[];
}

/**
 * Colours not listed are neutrals. Chroma alone misjudges clothes: camel has more of it than
 * lilac, yet it is camel that goes with everything.
 */
const INTENSITIES: Partial<Record<Colour, number>> = {
    lightBlue: 0.1,
    olive: 0.2,
    sage: 0.25,
    blush: 0.25,
    forest: 0.3,
    burgundy: 0.35,
    plum: 0.4,
    teal: 0.45,
    lilac: 0.55,
    rust: 0.55,
    mustard: 0.6,
    blue: 0.65,
    pink: 0.75,
    green: 0.85,
    coral: 0.85,
    red: 0.9,
    purple: 0.9,
    turquoise: 0.9,
    yellow: 0.95,
    orange: 1,
    fuchsia: 1,
};

// prettier-ignore
const CLASSIC_COLOUR_PAIRS: readonly (readonly Colour[])[] = [
    ['navy', 'camel'], ['navy', 'white'], ['navy', 'cream'], ['navy', 'beige'], ['navy', 'grey'],
    ['navy', 'burgundy'], ['black', 'white'], ['black', 'camel'], ['black', 'cream'],
    ['charcoal', 'camel'], ['charcoal', 'burgundy'], ['charcoal', 'lightBlue'], ['denim', 'white'],
    ['denim', 'camel'], ['olive', 'cream'], ['olive', 'navy'], ['brown', 'lightBlue'],
    ['brown', 'cream'], ['grey', 'blush'], ['forest', 'camel'],
];

const MIN_UNDERTONE_CHROMA = 8;
const MAX_WARM_HUE = 115;

function createShade(colour: Colour): Shade {
    const lab = getColourLab(colour);
    const [lightness, a, b] = lab;
    const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
    const undertone = hue <= MAX_WARM_HUE ? 'warm' : 'cool';
    return {
        colour,
        family: getColourFamily(colour),
        lab,
        lightness,
        hue,
        intensity: INTENSITIES[colour] ?? 0,
        classicPartners: CLASSIC_COLOUR_PAIRS.filter((pair) => pair.includes(colour))
            .flat()
            .filter((partner) => partner !== colour),
        undertone: Math.hypot(a, b) < MIN_UNDERTONE_CHROMA ? null : undertone,
    };
}

const SHADES = Object.fromEntries(COLOURS.map((colour) => [colour, createShade(colour)])) as Record<
    Colour,
    Shade
>;

export function getShade(colour: Colour): Shade {
    return SHADES[colour];
}

export function isClassicColourPair(first: Shade, second: Shade): boolean {
    return first.classicPartners.includes(second.colour);
}

/** From 0 to 180 degrees. */
export function getHueDistance(first: Shade, second: Shade): number {
    const distance = Math.abs(first.hue - second.hue);
    return Math.min(distance, 360 - distance);
}
