import type { Drawing } from '../layer';
import { createButtonRow } from '../paths';
import {
    BODY_FOLDS,
    CUFFS,
    LONG_SLEEVES,
    NECK_LINING,
    SHORT_SLEEVES,
    SHOULDER,
    STRAIGHT_HEM,
} from './parts';

// prettier-ignore
export const BASICS = {
    socks: { rearOffset: [38, -10], layers: [
        ['fabric', 'single', 'M2 22H46C45 56 43 84 46 104C52 120 76 134 98 146C114 156 106 180 86 176C60 170 36 156 14 144C-2 136-2 120 2 104C5 80 3 52 2 22Z'],
        ['trim', 'single', 'M2 106C16 108 28 126 24 149L14 144C-2 136-2 120 2 106ZM90 142L98 146C114 156 106 180 86 176L76 173Q76 154 90 142Z'],
        ['fold', 'single', 'M45 104Q36 108 28 106M50 114Q43 118 35 118M36 28Q35 60 36 92'],
        ['rib', 'single', 'M1 0Q24 3 47 0L46.5 26Q24 29 1.5 26Z'],
    ] },
    underwear: { layers: [
        ['lining', 'half', 'M0-3Q40-3 66 0L70 42C60 70 36 88 16 94H0'],
        ['fabric', 'half', 'M0 14L67 12Q71 26 72 40C44 46 24 68 17 96Q8 100 0 100'],
        ['stitch', 'pair', 'M71.5 35.5C42 41 20 66 13 97'],
        ['seam', 'pair', 'M24 20Q24 48 21 70'],
        ['fold', 'pair', 'M62 24Q46 30 34 44'],
        ['trim', 'half', 'M0 6Q40 6 66 0L68 14Q40 20 0 20'],
        ['stitch', 'pair', 'M0 13Q40 13 67 7'],
    ] },
    bra: { layers: [
        ['strap', 'pair', 'M46 56L50 0Q60 30 66 86'],
        ['plain', 'half', 'M0 96L60 76Q70 86 82 88V104Q40 116 0 110'],
        ['fabric', 'pair', 'M3 96C12 78 32 64 46 50C56 62 66 76 64 90C60 112 18 116 3 96Z'],
        ['seam', 'pair', 'M46 52Q36 80 37 108'],
        ['stitch', 'pair', 'M6 98C15 81 33 68 46 55'],
        ['shine', 'pair', 'M22 94Q28 80 40 70'],
        ['metal', 'pair', 'M45 28h6v3h-6Z'],
        ['rivet', 'single', 'M0 102h.1'],
    ] },
    tights: { layers: [
        ['fabric', 'pair', 'M0 8H32C40 26 44 44 43 64C42 96 34 122 33 146C37 174 27 204 25 228C27 240 38 252 40 262Q38 270 29 266C20 258 11 246 12 236C16 210 8 178 11 148C9 120 2 92 0 66Z'],
        ['shine', 'pair', 'M25 56Q24 100 22 138M22 154Q23 184 20 216'],
        ['shadow', 'half', 'M0 8H32C40 26 44 44 43 62Q22 72 0 66'],
        ['seam', 'pair', 'M26 263Q29 256 36 254'],
        ['rib', 'half', 'M0 2Q18 2 30 0L33 11Q18 14 0 14'],
    ] },
    undershirt: { layers: [
        ...SHORT_SLEEVES, NECK_LINING,
        ['body', 'half', `M0 36Q15 20 20 0${SHOULDER}${STRAIGHT_HEM}`],
        BODY_FOLDS,
        ['plain', 'half', 'M0 3Q12 3 19-.5L18 4Q10 7 0 7'],
        ['rib', 'half', 'M0 34Q14 19 18-.5L23 1.3Q18 24 0 41'],
    ] },
    pyjamas: { layers: [
        ['fabric', 'pair', 'M0 140H46C49 190 50 250 51 318Q30 322 10 319C8 270 4 214 0 182Z'],
        ['fold', 'pair', 'M26 168Q29 240 30 304'],
        ['cord', 'pair', 'M11 308Q30 311 50 307'],
        ['shadow', 'half', 'M0 150H47L48 164Q24 169 0 169'],
        ['fabric', 'pair', CUFFS], ...LONG_SLEEVES, NECK_LINING,
        ['fabric', 'half', `M0 44Q15 22 19 0${SHOULDER}${STRAIGHT_HEM}`],
        BODY_FOLDS,
        ['flap', 'single', 'M20 58H41V78Q30 84 20 78Z'],
        ['flap', 'pair', 'M17-5L25 2L32 20L23 24L29 31L0 54V44Q15 22 17-5Z'],
        ['cord', 'single', 'M21 62H40M66 157L80 156M-66 157L-80 156'],
        ['seam', 'single', 'M0 54V163'],
        ['button', 'single', createButtonRow(4, 64, 27, 4)],
    ] },
    swimwear: { layers: [
        ['lining', 'half', 'M0 40Q20 40 25 10L30 56L28 96L40 122C38 148 22 168 9 178H0'],
        ['body', 'half', 'M0 48C14 44 23 30 24 0L31 1C31 26 34 42 42 52C42 70 33 82 33 96C33 106 39 114 41 122C24 132 13 156 10 180Q5 182 0 182'],
        ['stitch', 'pair', 'M0 51.5C16 47 25 34 27 10M40 118C22 128 10 154 7 180'],
        ['fold', 'pair', 'M2 70Q20 78 38 66M31 96Q20 102 6 100M32 105Q22 112 10 112'],
        ['shine', 'pair', 'M12 60Q24 60 32 52'],
    ] },
} satisfies Record<string, Drawing>;
