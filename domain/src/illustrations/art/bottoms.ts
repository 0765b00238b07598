import type { Drawing, Layer } from '../layer';
import { createButtonRow } from '../paths';
import { BELT_LOOPS, ELASTIC_WAISTBAND, FLY, HIP, HIP_FOLDS, WAISTBAND } from './parts';

// prettier-ignore
const BUTTONED_SKIRT: Layer[] = [
    ['fabric', 'half', 'M0 12L42 9C52 44 62 116 70 170Q36 180 0 180'],
    ['fold', 'pair', 'M36 70Q44 124 47 172M18 108Q21 144 21 175'],
    ['seam', 'pair', 'M22 14C24 30 34 38 49 37M5 15V180'],
    ['stitch', 'pair', 'M19 15C21 33 33 41 49.5 40M7.5 16V175Q38 174 69 165'],
    ...WAISTBAND, BELT_LOOPS,
    ['rivet', 'single', createButtonRow(0, 10, 23, 7)],
];

// prettier-ignore
export const BOTTOMS = {
    jeans: { layers: [
        ['fabric', 'pair', `${HIP}C52 110 49 140 49 166C49 196 50 222 50 250Q33 254 16 251C14 220 13 190 11 162C9 130 4 96 0 74Z`],
        ['shine', 'pair', 'M27 62Q28 120 31 184M33 74Q33 110 33 150'],
        HIP_FOLDS,
        ['fold', 'pair', 'M13 158Q24 164 38 160M15 172Q24 172 32 177M17 228Q30 236 46 231M45 90Q44 130 44 170'],
        ['seam', 'pair', 'M22 14C23 28 32 35 47 34'],
        ['stitch', 'pair', 'M19 15C20 31 31 38 48 37M16 246Q33 249 50 245M48 40C51 100 46 140 46 166L47 245'],
        FLY, ...WAISTBAND,
        ['stitch', 'pair', 'M0 13Q24 13 42 8'],
        BELT_LOOPS,
        ['rivet', 'pair', 'M0 10h.1M45 33h.1'],
    ] },
    trousers: { layers: [
        ['fabric', 'pair', `${HIP}C54 120 55 190 57 256Q34 261 11 257C9 196 6 130 0 78Z`],
        ['fold', 'pair', 'M21 16Q28 110 34 256M3 76Q12 72 20 62M46 110Q48 180 51 246M13 150Q17 200 17 246'],
        ['seam', 'pair', 'M21 14L24 50M25 64Q30 150 34 258M35 12L49.5 48M11 249Q34 253 56.5 248'],
        FLY, ...WAISTBAND, BELT_LOOPS,
        ['seam', 'single', 'M0 5V15M0 5H11Q16 10 11 14.5'],
        ['button', 'single', 'M8 10h.1'],
    ] },
    chinos: { layers: [
        ['fabric', 'pair', `${HIP}C52 120 48 180 45 238L17 239C13 186 7 120 0 76Z`],
        HIP_FOLDS,
        ['fold', 'pair', 'M28 70Q31 150 31 226M13 156Q22 163 36 161M18 218Q30 227 43 222'],
        ['seam', 'pair', 'M33 12L49.5 48'],
        ['stitch', 'pair', 'M30.5 13L49.5 53'],
        ['fabric', 'pair', 'M15.5 235Q31 237 46.5 234L46 246Q31 249 16.5 247Z'],
        FLY, ...WAISTBAND, BELT_LOOPS,
        ['button', 'single', 'M0 10h.1'],
    ] },
    leggings: { layers: [
        ['lining', 'half', 'M0-2Q20-2 34 0V8H0'],
        ['fabric', 'pair', 'M0 20L37 19C44 36 47 54 46 74C45 104 38 132 37 158C39 186 33 216 30 246Q22 248 15 246C15 216 10 188 12 160C10 130 3 98 0 72Z'],
        ['shine', 'pair', 'M27 44Q26 96 25 146M25 166Q25 194 23 226'],
        ['stitch', 'pair', 'M34 24C43 70 34 120 13 150M15 241H30.5'],
        ['fold', 'pair', 'M14 160Q23 165 34 160M16 230Q22 234 30 230'],
        ['fabric', 'half', 'M0 4Q20 4 34 0Q35 11 38 22Q20 28 0 28'],
    ] },
    joggers: { layers: [
        ['rib', 'pair', 'M20 228H43L42 248Q31 250 21 248Z'],
        ['fabric', 'pair', `${HIP}C55 110 54 170 50 214Q49 226 44 231Q31 234 19 231C12 220 13 190 10 160C8 130 4 104 0 84Z`],
        ['fold', 'pair', 'M3 82Q16 78 28 66M12 156Q24 166 42 160M25 231Q20 218 21 200M37 231Q43 216 43 194M16 18Q18 30 16 44M28 16Q31 26 30 38M46 84Q48 116 46 146'],
        ['seam', 'pair', 'M38 22L46 54'],
        ...ELASTIC_WAISTBAND,
        ['cord', 'single', 'M-4 10C-9 24-6 34-10 48M4 10C8 22 6 32 9 43'],
    ] },
    shorts: { layers: [
        ['fabric', 'pair', `${HIP}Q54 88 57 108L9 116Q4 94 0 76Z`],
        HIP_FOLDS,
        ['fold', 'pair', 'M22 16Q26 56 33 106'],
        ['seam', 'pair', 'M33 12L49.5 48M21 14L23.5 38'],
        ['fabric', 'pair', 'M7 108Q32 107 57.5 100L59 111Q34 118 9 119Z'],
        FLY, ...WAISTBAND, BELT_LOOPS,
        ['button', 'single', 'M0 10h.1'],
    ] },
    skirt: { variants: { denim: BUTTONED_SKIRT, corduroy: BUTTONED_SKIRT, leather: BUTTONED_SKIRT }, layers: [
        ['lining', 'half', 'M0-2Q20-2 33 0L70 166Q40 178 0 178'],
        ['fabric', 'half', 'M0 12L34 10C48 44 62 110 76 164Q68 171 58 169Q50 177 37 174Q26 181 13 177Q6 180 0 180'],
        ['fold', 'pair', 'M28 16Q46 90 58 169M18 18Q30 96 37 174M6 20Q11 100 13 177M45 96Q48 130 54 168M23 100Q27 140 33 174'],
        ['seam', 'pair', 'M28 13Q46 90 58 169M18 14Q30 96 37 174M6 15Q11 100 13 177'],
        ['shine', 'pair', 'M15 50Q21 110 24 170M36 60Q52 120 66 164'],
        ['fabric', 'half', 'M0 4Q20 4 33 0L34.5 11Q20 15 0 15'],
    ] },
} satisfies Record<string, Drawing>;
