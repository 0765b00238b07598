import type { Drawing, Layer } from '../layer';
import { createButtonRow, repeatPath } from '../paths';
import {
    BLOUSON_HEM,
    BODY_FOLDS,
    CREW_COLLAR,
    CREW_NECKLINE,
    CUFFS,
    LONG_SLEEVES,
    NECK_LINING,
    RIB_CUFFS,
    RIB_HEM,
    SHIRT_COLLAR,
    SHORT_SLEEVES,
    SHOULDER,
    STRAIGHT_HEM,
} from './parts';

// prettier-ignore
const JERSEY_BODY: Layer[] = [
    NECK_LINING,
    ['body', 'half', CREW_NECKLINE + SHOULDER + STRAIGHT_HEM],
    BODY_FOLDS,
    ['stitch', 'pair', 'M50.5 153C36 157 16 158 0 158'],
];

// prettier-ignore
const KNIT_BODY: Layer[] = [
    RIB_CUFFS, ...LONG_SLEEVES, RIB_HEM, NECK_LINING,
    ['body', 'half', CREW_NECKLINE + SHOULDER + BLOUSON_HEM],
    BODY_FOLDS,
];

function createCable(x: number, top: number, twistCount: number): string {
    return repeatPath(top, 10, twistCount, (y) => `M${x + 4} ${y}c3 7-4 10-8 14c-3-7 4-10 8-14Z`);
}

// prettier-ignore
export const TOPS = {
    tShirt: { layers: [...SHORT_SLEEVES, ...JERSEY_BODY, ...CREW_COLLAR] },
    longSleeve: { layers: [
        ['fabric', 'pair', 'M55 14C68 21 71 48 75 78C79 106 81 140 81 170Q73 173 65 172C62 144 57 116 53 92L45 56Z'],
        ['fold', 'pair', 'M52 74Q57 54 57 28M57 98Q65 98 72 89M60 109Q67 108 74 103M64 150Q72 152 79 146'],
        ['stitch', 'pair', 'M64.5 167Q73 168 81 165'],
        ...JERSEY_BODY, ...CREW_COLLAR,
    ] },
    shirt: { layers: [
        ['fabric', 'pair', CUFFS], ...LONG_SLEEVES,
        ['lining', 'half', 'M0 0H16L46 150Q30 172 0 172'],
        ['fabric', 'half', `M0 17Q13 8 18 0${SHOULDER}C47 92 47 122 50 150C38 152 34 170 0 169`],
        BODY_FOLDS,
        ['flap', 'single', 'M17 50H39V72L28 77L17 72Z'],
        ['fabric', 'half', 'M0 17L4.5 20V169H0'],
        ['seam', 'pair', 'M24 13L53.5 21'],
        ['stitch', 'single', 'M17 55H39'],
        ...SHIRT_COLLAR,
        ['button', 'single', `${createButtonRow(0, 25, 21.5, 7)}M76 163h.1M-76 163h.1`],
    ] },
    blouse: { layers: [
        ['fabric', 'pair', 'M65 146H79L79 162Q72 164 66 163Z'],
        ['fabric', 'pair', 'M48 13C62 10 67 36 72 64C77 90 90 118 87 136Q85 146 79 149L65 150C54 142 55 116 51 90L42 56Z'],
        ['fold', 'pair', 'M69 148Q61 128 62 96M75 147Q81 128 72 92M52 16Q58 30 58 52M48 72Q52 54 51 32'],
        NECK_LINING,
        ['fabric', 'half', 'M0 26Q14 16 17 0C28 5 38 8 49 13C46 30 45 44 46 60C42 90 45 122 52 152C38 161 18 165 0 165'],
        ['fold', 'pair', 'M28 10Q32 34 29 62M36 84Q34 120 39 154M18 104Q18 134 21 160'],
        ['shine', 'single', 'M-26 60Q-25 100-29 146M27 70Q26 110 30 146'],
        ['seam', 'single', 'M0 30V165'],
        ['button', 'single', createButtonRow(0, 84, 22, 4)],
        ['plain', 'half', 'M0-2Q10-2 16-5L17 2Q9 5 0 5'],
        ['flap', 'pair', 'M16-5L21 2Q17 20 0 31V23Q13 12 16-5ZM1 29C8 42 15 60 18 80L7 73C5 58 2 44 1 29Z'],
        ['flap', 'pair', 'M1 27C10 20 24 18 26 28C27 40 12 38 1 30Z'],
        ['flap', 'half', 'M0 23Q5 23 4.5 28Q5 33 0 33'],
    ] },
    polo: { layers: [
        ['rib', 'pair', 'M85 63L87 69Q76 78 62 81L58 74Z'], ...SHORT_SLEEVES, ...JERSEY_BODY,
        ['flap', 'half', 'M0 16L6 19V60H0'],
        ['stitch', 'single', 'M-6 54H6'],
        ...SHIRT_COLLAR,
        ['button', 'single', createButtonRow(0, 26, 11, 3)],
    ] },
    tankTop: { layers: [
        ['lining', 'half', 'M0 14Q16 14 22 1H28L30 60H0'],
        ['body', 'half', 'M0 40C16 40 22 22 22 0L34 3C32 30 35 52 46 60C42 92 42 122 48 156Q26 162 0 162'],
        ['seam', 'pair', 'M0 44C19 44 25.5 24 25.5 1M30.5 2.5C28.5 32 32 55 45.5 64'],
        ['stitch', 'pair', 'M47 151Q26 157 0 157'],
        ['fold', 'single', 'M41 92Q33 116 18 130M-41 100Q-36 120-27 134M42 124Q36 138 26 146M-42 68Q-36 78-29 82'],
    ] },
    camisole: { layers: [
        ['strap', 'pair', 'M28 40C26 20 24 4 26 4C29 4 33 30 35 52'],
        ['lining', 'half', 'M0 53Q16 53 29 48V80H0'],
        ['fabric', 'half', 'M0 66C10 58 21 49 28 38C32 49 38 55 44 59C41 88 44 120 51 150Q28 160 0 160'],
        ['seam', 'pair', 'M0 71C11 63 21 55 27.5 45C32 54 37 59 43.5 63M43 84L29 77'],
        ['fold', 'pair', 'M29 84Q30 120 36 153M12 108Q12 134 15 157'],
        ['shine', 'pair', 'M23 62Q20 104 25 150'],
    ] },
    bodysuit: { layers: [
        ['lining', 'half', 'M0 9Q16 9 24 0L34 40L30 100L43 134C38 156 22 172 10 184H0'],
        ['fabric', 'pair', 'M44 8C55 13 60 28 65 43Q56 50 45 51L38 40Z'],
        ['body', 'half', 'M0 36C18 36 25 26 24 0L44 8C41 24 41 38 43 52C42 72 35 84 35 98C35 112 42 122 44 134C26 142 14 162 11 186Q5 188 0 188'],
        ['stitch', 'pair', 'M0 39.5C21 39.5 28 28 27.5 2M43 130C24 138 11 160 8 186'],
        ['fold', 'pair', 'M38 64Q30 72 18 72M33 100Q26 104 17 103M33 110Q27 115 20 116'],
        ['rivet', 'pair', 'M4 183h.1'],
    ] },
    sportsTop: { layers: [
        NECK_LINING,
        ['fabric', 'pair', 'M20 0C36 6 50 9 58 18C66 28 72 42 77 55Q66 64 53 66L18 30Z'],
        ['body', 'half', `${CREW_NECKLINE}C25 22 35 44 48 57C43 90 42 122 47 154Q26 165 0 165`],
        ['trim', 'pair', 'M48 57C43 90 42 122 47 154L38 157.5C32 124 34 86 41 49Z'],
        ['stitch', 'pair', 'M75 50.5Q64 59.5 50 61M26 3C31 22 39 39 51 53M37 153Q20 160 0 160'],
        ['trim', 'half', 'M0 18C11 18 17 10 18-.5L22 1C21 14 13 22 0 22'],
        ['fold', 'single', 'M31 92Q24 118 8 134M-31 106Q-27 128-17 144M54 54Q59 44 58 32M-54 54Q-59 44-58 32'],
        ['cord', 'single', 'M17 45l5 4l5-4'],
    ] },
    turtleneck: { layers: [
        ...KNIT_BODY,
        ['shadow', 'half', 'M0 0H21Q20 24 0 24'],
        ['lining', 'half', 'M0-24Q12-24 18-21V-10H0'],
        ['rib', 'half', 'M0-17Q12-17 18-21C19-12 20-4 23 5Q15 20 0 20'],
    ] },
    sweater: {
        layers: [...KNIT_BODY, ['stitch', 'pair', 'M51 13C48 30 46 46 46 62'], ...CREW_COLLAR],
        variants: { wool: [
            ...KNIT_BODY,
            ['flap', 'single', createCable(0, 24, 12) + createCable(-24, 14, 13) + createCable(24, 14, 13)],
            ['seam', 'pair', 'M10 20V150M14 16V150M34 7V148M38 9V148'],
            ...CREW_COLLAR,
        ] },
    },
    cardigan: { layers: [
        RIB_CUFFS, ...LONG_SLEEVES, RIB_HEM, NECK_LINING,
        ['fabric', 'half', `M0 68Q15 36 20 0${SHOULDER}${BLOUSON_HEM}`],
        BODY_FOLDS,
        ['flap', 'pair', 'M17 112H41V135Q41 139 37 139H21Q17 139 17 135Z'],
        ['rib', 'pair', 'M17 111H41V118H17Z'],
        ['plain', 'half', 'M0 2Q12 2 19-1L18 6Q10 9 0 9'],
        ['rib', 'half', 'M0 62Q13 32 16-.5L24 1.5Q20 40 5.5 70V165H0'],
        ['button', 'single', createButtonRow(0, 74, 21, 5)],
    ] },
    sweatshirt: { layers: [
        ...KNIT_BODY,
        ['fabric', 'pair', 'M20 0C31 5 44 8 55 14C68 21 72 48 77 78C81 102 84 128 83 146Q83 152 81 156L65 158C60 146 58 116 53 92L50 62C38 48 26 28 18 12Z'],
        ['fold', 'pair', 'M52 60Q54 40 48 20M57 98Q66 98 74 89M60 109Q68 108 75 103M70 155Q66 144 67 130'],
        ['rib', 'half', 'M0 22H10L0 38'],
        ['stitch', 'pair', 'M15 16C24 32 36 52 49 67M48 143Q26 147 0 147'],
        ...CREW_COLLAR,
    ] },
    hoodie: { layers: [
        ...KNIT_BODY,
        ['flap', 'half', 'M0 100H25C26 114 31 122 39 126V143L0 145'],
        ['stitch', 'pair', 'M21.5 101C22.5 116 28 125 38 130'],
        ['flap', 'half', 'M0-30C16-30 27-24 31-12C34-4 38 2 37 8C32 22 14 30 0 32'],
        ['lining', 'half', 'M0-21C12-21 21-17 22-8C22 6 10 18 0 26'],
        ['seam', 'single', 'M0-30V32'],
        ['stitch', 'pair', 'M0-25C14-25 25-20 26-8C26 8 14 21 3 29'],
        ['cord', 'single', 'M-10 24C-13 40-9 52-11 70M10 24C12 38 10 48 12 64'],
    ] },
} satisfies Record<string, Drawing>;
