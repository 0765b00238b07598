import convert from 'color-convert';

import { type Colour, getColourHex, getColourLab } from '../garments/colours';

export const SHADOW_HEX = '#171222';
export const LIGHT_HEX = '#FFFFFF';

const DEFAULT_COLOUR: Colour = 'lightGrey';
const MAX_DARK_LIGHTNESS = 30;
const MIN_PALE_LIGHTNESS = 70;

export interface Tones {
    main: string;
    /** The pattern colours: the garment's second and third, or ones that contrast with `main`. */
    second: string;
    third: string;
    hasThirdColour: boolean;
    foliage: string;
    trim: string;
    button: string;
    flap: string;
    lit: string;
    shaded: string;
    lining: string;
    outline: string;
    seam: string;
    shadowOpacity: number;
    lightOpacity: number;
}

export function mixColours(fromHex: string, toHex: string, ratio: number): string {
    const from = convert.hex.rgb(fromHex);
    const to = convert.hex.rgb(toHex);
    const mixChannel = (index: 0 | 1 | 2): number =>
        from[index] + (to[index] - from[index]) * ratio;
    return `#${convert.rgb.hex([mixChannel(0), mixChannel(1), mixChannel(2)])}`;
}

/** Multiplies a colour by itself. Shadows mixed with the result stay rich instead of grey. */
function deepenColour(hex: string): string {
    const [red, green, blue] = convert.hex.rgb(hex);
    return `#${convert.rgb.hex([red ** 2 / 255, green ** 2 / 255, blue ** 2 / 255])}`;
}

/** Dark colours get light seams and deep shadows, so that black keeps its details. */
export function createTones(colours: readonly Colour[], isPatterned: boolean): Tones {
    const [mainColour = DEFAULT_COLOUR, secondColour, thirdColour] = colours;
    const main = getColourHex(mainColour);
    const [lightness] = getColourLab(mainColour);
    const darkness = 1 - lightness / 100;
    const isDark = lightness < MAX_DARK_LIGHTNESS;
    const second = getColourHex(
        secondColour ?? (lightness > MIN_PALE_LIGHTNESS ? 'denim' : 'cream'),
    );
    const darkenMainColour = (ratio: number): string =>
        mixColours(mixColours(main, deepenColour(main), ratio), SHADOW_HEX, 0.8 * ratio);
    return {
        main,
        second,
        third: thirdColour ? getColourHex(thirdColour) : mixColours(main, second, 0.55),
        hasThirdColour: thirdColour !== undefined,
        foliage: mixColours(main, getColourHex(isDark ? 'sage' : 'green'), 0.6),
        trim: secondColour && !isPatterned ? second : darkenMainColour(0.1 + 0.3 * darkness),
        button: mixColours(
            main,
            isDark || lightness > 85 ? '#E9E2D4' : '#3A2A20',
            isDark ? 0.45 : 0.6,
        ),
        flap: mixColours(main, LIGHT_HEX, 0.06),
        lit: mixColours(main, LIGHT_HEX, 0.08),
        shaded: darkenMainColour(0.1 + 0.12 * darkness),
        lining: darkenMainColour(0.2 + 0.36 * darkness),
        outline: isDark
            ? mixColours(main, '#000000', 0.6)
            : darkenMainColour(0.52 + 0.12 * darkness),
        seam: isDark ? mixColours(main, LIGHT_HEX, 0.22) : darkenMainColour(0.38 + 0.15 * darkness),
        shadowOpacity: 0.042 + 0.13 * darkness ** 2,
        lightOpacity: 0.035 + 0.14 * (1 - darkness) ** 2,
    };
}
