import type { Drawing, Layer } from '../layer';
import { createButtonRow, repeatPath } from '../paths';
import {
    BLOUSON_HEM,
    BODY_FOLDS,
    CUFFS,
    LONG_SLEEVES,
    NECK_LINING,
    RIB_CUFFS,
    RIB_HEM,
    SHOULDER,
} from './parts';

// prettier-ignore
const TAILORED_SLEEVES: Layer[] = [
    ['fabric', 'pair', 'M56 13C67 17 70 46 74 76C78 104 79 140 78 174Q68 178 57 176C56 146 55 116 51 92L45 56Z'],
    ['fold', 'pair', 'M52 80Q57 56 57 26M56 102Q64 102 72 94M58 113Q66 112 72 108M70 122Q72 146 70 170'],
];
const TAILORED_SHOULDER = 'C31 4 45 8 57 13C53 30 50 46 50 62';

// prettier-ignore
const BACK_COLLAR: Layer[] = [
    ['lining', 'half', 'M0-4H16L22 40L10 100H0'],
    ['plain', 'half', 'M0-7Q10-7 17-8L17 2Q8 3 0 3'],
];

// prettier-ignore
const WIDE_LAPELS: Layer[] = [
    ['flap', 'pair', 'M17-8Q24-3 28 4L39 25L25 30L13 22Q17 8 17-8Z'],
    ['flap', 'single', 'M-14 20L-25 30L-40 35Q-28 56-6 72L2 54Q-10 36-14 20Z'],
    ['flap', 'single', 'M14 20L25 30L40 35Q20 68-20 92Q4 56 14 20Z'],
];

// prettier-ignore
const JACKET_SHELL: Layer[] = [
    ['fabric', 'pair', CUFFS], ...LONG_SLEEVES, NECK_LINING,
    ['fabric', 'half', `M0 24Q14 12 19 0${SHOULDER}C50 88 49 116 47 140H0`],
    ['fabric', 'half', 'M0 139L47 137V150L0 153'],
    ['plain', 'half', 'M0-7Q10-7 17-9L17 1Q8 3 0 3'],
];

// prettier-ignore
const BOMBER: Layer[] = [
    RIB_CUFFS, ...LONG_SLEEVES, RIB_HEM, NECK_LINING,
    ['fabric', 'half', `M0 26Q16 16 20 0${SHOULDER}${BLOUSON_HEM}`],
    BODY_FOLDS,
    ['shine', 'pair', 'M30 30Q26 62 27 94M62 28Q68 54 69 82'],
    ['flap', 'pair', 'M27 102L32 100L40 130L35 132Z'],
    ['plain', 'half', 'M0-7Q10-7 17-9L17 1Q8 3 0 3'],
    ['rib', 'pair', 'M17-9Q23-5 25 2C22 16 12 25 0 29C6 18 16 10 17-9Z'],
    ['zip', 'single', 'M0 29V163'],
];

const QUILTED_SIDE = 'Q57 74 53 84Q58 96 53 108Q58 120 53 132Q57 144 50 156Q26 162 0 162';

// prettier-ignore
const QUILTED_FRONT: Layer[] = [
    ['fold', 'pair', repeatPath(35, 24, 5, (y) => `M1 ${y + 2}Q28 ${y + 4} 52 ${y}`)],
    ['shine', 'pair', repeatPath(22, 24, 6, (y) => `M6 ${y + 2}Q26 ${y + 2} 44 ${y}`)],
    ['seam', 'pair', repeatPath(36, 24, 5, (y, index) => `M0 ${y + 3}Q28 ${y + 5} ${index === 0 ? 45 : 52} ${y}`)],
    ['lining', 'half', 'M0-18Q14-18 22-14V0H0'],
    ['flap', 'half', 'M0-4Q14-6 22-14Q28-6 27 5Q16 18 0 19'],
    ['zip', 'single', 'M0-3V160M36 113L39 130M-36 113L-39 130'],
];

// prettier-ignore
export const OUTERWEAR = {
    blazer: { layers: [
        ...TAILORED_SLEEVES, ...BACK_COLLAR,
        ['lining', 'half', 'M0 120H30V176H0'],
        ['fabric', 'half', `M0 94Q14 50 18 0${TAILORED_SHOULDER}C48 80 45 94 45 108C47 132 52 156 53 178Q34 184 17 183C7 182 3 160 0 138`],
        ['fold', 'pair', 'M47 66Q41 88 40 110M6 106Q20 112 34 108M44 150Q46 164 45 178'],
        ['seam', 'pair', 'M29 78L30 132M0 94V138'],
        ['flap', 'pair', 'M20 134L46 131.5L47.5 142L23 145Q20.5 145 20.5 142Z'],
        ['flap', 'single', 'M27 56L45 53.5V59L27 61.5Z'],
        ['flap', 'pair', 'M17-8Q23-3 26 4L32 24L23 29L14 24Q17 8 17-8Z'],
        ['flap', 'pair', 'M14.5 21L23 29L35 32C29 56 15 80 0 100C4 76 11 48 14.5 21Z'],
        ['button', 'single', `${createButtonRow(2, 105, 23, 2)}${createButtonRow(74, 158, 5.5, 3)}${createButtonRow(-74, 158, 5.5, 3)}`],
    ] },
    jacket: {
        layers: [
            ...JACKET_SHELL,
            ['fold', 'pair', 'M47 66Q42 88 41 112M44 116Q40 128 33 135'],
            ['seam', 'pair', 'M5 42L51.5 40M20 76L23 138M35 76L30 138M41 98L39 124'],
            ['fabric', 'pair', 'M15 48H40V72L27.5 78L15 72Z'],
            ['flap', 'pair', 'M14 44H41V53L27.5 59L14 53Z'],
            ['fabric', 'half', 'M0 22L5 24V153H0'],
            ['stitch', 'pair', 'M5 39.5L52 37.5M17.5 75L20.5 138M37.5 75L32.5 138M5 149.5L47 147M16 52L27.5 56.5L39 52M66 159.5L81 158'],
            ['flap', 'pair', 'M17-9Q24-4 28 4Q30 20 26 34Q12 30 1 22C9 14 16 4 17-9Z'],
            ['rivet', 'single', `${createButtonRow(0, 34, 22.4, 6)}M27.5 52h.1M-27.5 52h.1M75 165h.1M-75 165h.1`],
        ],
        variants: { nylon: BOMBER, polyester: BOMBER, fleece: BOMBER, suede: BOMBER, leather: [
            ...JACKET_SHELL,
            ['shine', 'pair', 'M62 26Q68 54 70 84M70 112Q75 130 74 148M40 56Q34 90 35 130'],
            ['lining', 'half', 'M0 4H16L0 48'],
            ['zip', 'single', 'M-16 76L-14 151M20 78L41 68M31 100L35 128M-31 100L-35 128M76 138V168M-76 138V168'],
            ['flap', 'pair', 'M17-9Q25-4 29 4L41 22L24 28L13 19Q17 6 17-9Z'],
            ['flap', 'single', 'M-13 19L-24 28L-39 36Q-26 52-6 62L2 44Z'],
            ['flap', 'single', 'M13 19L24 28L40 37Q16 62-16 76Q3 48 13 19Z'],
            ['rivet', 'pair', 'M32 37h.1M34 20h.1M38 144h.1'],
        ] },
    },
    gilet: { layers: [
        ['lining', 'half', 'M0 0H20L47 12Q52 40 52 64H0'],
        ['fabric', 'half', `M0 0H22Q36 4 48 12C43 30 43 48 53 62${QUILTED_SIDE}`],
        ...QUILTED_FRONT,
    ] },
    coat: { layers: [
        ...TAILORED_SLEEVES, ...BACK_COLLAR,
        ['fabric', 'half', `M0 54Q14 30 18 0${TAILORED_SHOULDER}C48 82 47 98 47 112C50 160 56 218 60 268Q30 274 0 274`],
        ['fold', 'pair', 'M47 66Q41 90 41 116M36 170Q41 220 43 268'],
        ['fold', 'single', 'M-23 96Q-23 190-23 272M10 176Q12 226 14 272'],
        ['seam', 'single', 'M-20 92V273'],
        ['flap', 'pair', 'M24 152L48 149L49.5 161L25 164Z'],
        ['seam', 'pair', 'M57 164Q68 166 78 162'],
        ...WIDE_LAPELS,
        ['button', 'pair', createButtonRow(13, 98, 24, 3)],
    ] },
    trenchCoat: { layers: [
        ...TAILORED_SLEEVES, ...BACK_COLLAR,
        ['fabric', 'half', `M0 54Q14 30 18 0${TAILORED_SHOULDER}C49 82 44 98 42 114C50 156 60 214 67 262Q34 272 0 271`],
        ['fold', 'pair', 'M32 124Q44 196 49 264M33 108Q37 90 42 72M24 124Q28 150 29 180'],
        ['fold', 'single', 'M-22 124Q-23 196-25 268M10 150Q14 210 18 268'],
        ['seam', 'single', 'M-20 92L-22 270'],
        ['flap', 'single', 'M-26 16L-54 20L-50 62Q-36 68-20 64Z'],
        ['flap', 'pair', 'M29 2L54 11L52 17L28 8ZM56 154L79 152V159L56.5 161ZM35 142L40 140L48 170L43 172Z'],
        ...WIDE_LAPELS,
        ['flap', 'half', 'M0 111L43 109L43.5 119L0 122'],
        ['flap', 'single', 'M10 114Q20 134 19 166L12 171Q12 140 3 118Z'],
        ['darkSole', 'half', 'M0 108H7V125H0M0 111H4V122H0'],
        ['button', 'pair', 'M13 98h.1M14 76h.1M13 138h.1M47 11.5h.1'],
    ] },
    pufferJacket: { layers: [
        ['rib', 'pair', CUFFS],
        ['fabric', 'pair', 'M54 12Q72 18 74 40Q82 50 80 64Q87 76 84 88Q90 100 86 112Q92 124 87 136Q90 150 82 160L64 162Q56 150 58 138L46 60Z'],
        ['fold', 'pair', 'M52 44Q64 45 74 39M53 68Q68 69 80 63M55 92Q70 93 84 87M56 116Q72 117 86 111M58 139Q74 141 87 135'],
        ['shine', 'pair', 'M57 28Q64 30 69 28M58 56Q68 56 76 52M60 80Q72 80 80 76M62 104Q74 104 83 100M63 127Q74 128 84 124M65 150Q74 151 83 147'],
        ['seam', 'pair', 'M52 45Q64 46 74 40M53 69Q68 70 80 64M55 93Q70 94 84 88M56 117Q72 118 86 112M58 140Q74 142 87 136'],
        ['fabric', 'half', `M0 0H22Q42 3 56 13Q56 26 52 36Q56 48 53 62${QUILTED_SIDE}`],
        ...QUILTED_FRONT,
    ] },
    raincoat: { layers: [
        ...TAILORED_SLEEVES,
        ['fabric', 'half', `M0 0H20${TAILORED_SHOULDER}C50 110 55 164 60 212Q30 220 0 220`],
        ['fold', 'pair', 'M47 66Q42 94 43 126M36 178Q39 196 39 214'],
        ['shine', 'pair', 'M30 44Q27 84 29 124M62 28Q67 56 68 86'],
        ['seam', 'pair', 'M6 58Q30 58 50 53M57 166Q68 168 78 164'],
        ['fabric', 'pair', 'M19 140H46L48 172Q34 176 20 174Z'],
        ['flap', 'pair', 'M18 134H46.5L47 145H18.5Z'],
        ['fabric', 'half', 'M0 20H6V220H0'],
        ['stitch', 'pair', 'M6 214Q32 213 59 206'],
        ['flap', 'half', 'M0-38C18-38 29-26 31-10Q36 0 34 8C28 20 14 27 0 28'],
        ['lining', 'half', 'M0-28C13-28 21-19 21-7C21 5 10 14 0 17'],
        ['seam', 'single', 'M0-38V28'],
        ['cord', 'pair', 'M14 18Q17 34 15 52'],
        ['rivet', 'single', `${createButtonRow(0, 38, 31, 6)}M32 140h.1M-32 140h.1`],
    ] },
} satisfies Record<string, Drawing>;
