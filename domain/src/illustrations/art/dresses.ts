import type { Drawing, Layer } from '../layer';
import { createButtonRow } from '../paths';

// prettier-ignore
const SASH: Layer[] = [
    ['flap', 'half', 'M0 89Q18 89 32 86L33 95Q18 98 0 98'],
    ['flap', 'single', 'M13 95C10 112 6 126 5 144L13 139Q15 116 16 96ZM17 95C23 108 27 120 29 134L21 131Q19 112 14 96Z'],
    ['flap', 'single', 'M11 88Q15 85 20 88Q22 93 19 98Q15 100 11 98Q9 93 11 88Z'],
];

// prettier-ignore
export const DRESSES = {
    dress: { layers: [
        ['fabric', 'pair', 'M42 9C55 13 61 32 68 50Q58 58 44 57L36 40Z'],
        ['fold', 'pair', 'M48 18Q53 36 53 55M53 22Q59 36 62 52'],
        ['lining', 'half', 'M0 6Q12 6 19 0L26 50H0'],
        ['lining', 'half', 'M0 230L76 246Q40 262 0 262'],
        ['fabric', 'half', 'M0 92H32C48 124 64 190 82 246Q74 255 61 252Q52 262 37 257Q26 266 12 261Q6 264 0 264'],
        ['fold', 'pair', 'M26 102Q46 176 61 252M17 104Q29 180 37 257M5 120Q10 190 12 261'],
        ['shine', 'pair', 'M16 140Q22 200 24 256M34 150Q44 200 49 252'],
        ['body', 'half', 'M0 44Q15 24 19 0L42 9C39 24 39 38 41 52C39 66 34 76 32 90L0 94'],
        ['seam', 'single', 'M0 44Q-12 66-28 87'],
        ['fold', 'pair', 'M20 88Q22 74 26 62M37 52Q33 60 27 63'],
        ...SASH,
    ] },
    eveningDress: { layers: [
        ['strap', 'pair', 'M23 34L22 0Q26 20 30 48'],
        ['lining', 'half', 'M0 51Q14 51 26 48V70H0'],
        ['fabric', 'half', 'M0 88H27C30 106 41 120 41 148C41 200 52 266 76 322Q66 332 52 328Q42 338 27 333Q14 340 0 336'],
        ['fold', 'single', 'M24 98Q6 130-30 150M26 112Q12 144-18 170M28 170Q34 250 52 328M12 190Q17 260 27 333M-28 176Q-34 250-52 328M-10 200Q-15 270-27 333'],
        ['shine', 'single', 'M-22 108Q-26 210-39 322M22 140Q24 230 39 324M2 180Q1 260 0 328'],
        ['fabric', 'half', 'M0 60C9 52 18 42 23 29C27 40 33 46 37 51C36 66 29 76 27 90L0 93'],
        ['fold', 'pair', 'M3 80Q16 66 23 40M12 83Q26 72 32 54'],
        ['shine', 'pair', 'M12 66Q20 60 24 48'],
        ['flap', 'half', 'M0 81Q16 85 29 82L27.5 92Q14 95 0 94'],
    ] },
    jumpsuit: { layers: [
        ['lining', 'half', 'M0 5Q12 5 19 0L26 50H0'],
        ['fabric', 'pair', 'M0 92H32C42 110 48 130 49 154C52 200 56 260 59 314Q34 320 9 315C8 260 5 204 0 162Z'],
        ['fold', 'pair', 'M18 100Q28 200 33 314M3 160Q12 154 19 142M43 180Q48 250 51 310'],
        ['seam', 'pair', 'M29 99Q33 120 45 128'],
        ['stitch', 'pair', 'M9 309Q34 314 58.5 308'],
        ['fabric', 'half', 'M0 42Q15 24 19 0L39 8C35 26 36 42 42 54C40 68 35 78 32 90L0 94'],
        ['fold', 'pair', 'M19 88Q22 74 27 60'],
        ['seam', 'single', 'M0 42V88'],
        ['flap', 'pair', 'M19 0L26 3L29 18L22 21L26 27L0 46V42Q15 24 19 0Z'],
        ['button', 'single', createButtonRow(0, 53, 13, 3)],
        ...SASH,
    ] },
} satisfies Record<string, Drawing>;
