/*
 * Parts that several drawings share. Garments are drawn as their right half: x = 0 is the centre
 * front, y = 0 is the top of the shoulder or waist, and one unit is about 4 mm.
 */
import type { Layer } from '../layer';

/** A body outline is a neckline, then `SHOULDER`, then a side and hem. */
export const CREW_NECKLINE = 'M0 19C12 19 19 11 20 0';
export const SHOULDER = 'C31 5 44 8 55 14C52 30 50 46 50 62';
export const STRAIGHT_HEM = 'C47 92 48 126 51 158C36 162 16 163 0 163';
export const BLOUSON_HEM = 'C50 90 53 120 51 138Q50 146 46 149L0 151';

export const NECK_LINING: Layer = ['lining', 'half', 'M0 3Q12 3 19 0L22 30L10 70H0'];

// prettier-ignore
export const CREW_COLLAR: Layer[] = [
    ['plain', 'half', 'M0 3Q12 3 19-1L18 5Q10 8 0 8'],
    ['rib', 'half', 'M0 18C10 18 16 10 17-.5L23 1.3C22 15 13 24 0 24'],
];

// prettier-ignore
export const SHIRT_COLLAR: Layer[] = [
    ['plain', 'half', 'M0-8Q10-8 16-10L16 0Q8 2 0 2'],
    ['flap', 'pair', 'M16-10C20-7 23-2 25 3Q24 18 19 31Q8 25 .5 17C8 11 15 2 16-10Z'],
];

// prettier-ignore
export const SHORT_SLEEVES: Layer[] = [
    ['fabric', 'pair', 'M55 14C68 21 76 42 86 64Q74 73 59 76L46 54Z'],
    ['stitch', 'pair', 'M84 59.5Q72 68.5 56.5 71.5'],
    ['fold', 'pair', 'M52 58Q60 48 62 30M57 64Q65 60 70 50'],
];

// prettier-ignore
export const LONG_SLEEVES: Layer[] = [
    ['fabric', 'pair', 'M55 14C68 21 72 48 77 78C81 102 84 128 83 146Q83 152 81 156L65 158C60 146 58 116 53 92L45 56Z'],
    ['fold', 'pair', 'M52 74Q57 54 57 28M57 98Q66 98 74 89M60 109Q68 108 75 103M70 155Q66 144 67 130M76 154Q79 144 78 134'],
];

export const CUFFS = 'M65 156L81 154.5L81 170Q74 172.5 66.5 171.5Z';
export const RIB_CUFFS: Layer = ['rib', 'pair', CUFFS];
export const RIB_HEM: Layer = ['rib', 'half', 'M0 149Q26 149 47 146L46 162Q24 165 0 165'];

export const BODY_FOLDS: Layer = [
    'fold',
    'single',
    'M47 64Q41 84 33 98M-47 66Q-42 82 -37 90M45 100Q38 126 22 142M-43 108Q-39 128-31 144M44 126Q41 138 35 145',
];

/** Trousers are a waistband over a pair of legs that meet on the axis. */
// prettier-ignore
export const WAISTBAND: Layer[] = [
    ['lining', 'half', 'M0-2Q22-2 41 0L40 8H0'],
    ['fabric', 'half', 'M0 5Q24 5 41 0L42.5 10Q24 15 0 15'],
];
export const BELT_LOOPS: Layer = [
    'plain',
    'pair',
    'M19 3.5h3.2v13h-3.2ZM36 .8l2.6-.6l1.2 12.5l-2.6.6Z',
];
export const HIP = 'M0 12L42 9C47 26 51 44 51 66';
export const FLY: Layer = ['stitch', 'single', 'M9 15V50Q9 59 0 62'];
export const HIP_FOLDS: Layer = ['fold', 'pair', 'M3 70Q16 66 30 56M5 79Q18 78 32 72'];

// prettier-ignore
export const ELASTIC_WAISTBAND: Layer[] = [
    ['lining', 'half', 'M0-2Q22-2 40 0L40 8H0'],
    ['rib', 'half', 'M0 3Q24 3 40 0L42 13Q24 17 0 17'],
];
