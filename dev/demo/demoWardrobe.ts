import { DAY_MS, HOUR_MS } from '@lapel/domain/core/dates';
import { hashText } from '@lapel/domain/core/random';
import type {
    Fit,
    LaundryState,
    Material,
    Occasion,
    Pattern,
} from '@lapel/domain/garments/attributes';
import type { Colour } from '@lapel/domain/garments/colours';
import { createGarment, type Garment } from '@lapel/domain/garments/garment';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';

import { getTypicalCare } from './typicalCare';

type GarmentRow = [
    name: string,
    type: GarmentType,
    colours: Colour[],
    material: Material | null,
    fit: Fit | null,
    pattern: Pattern,
    occasions: Occasion[],
    price: number,
    laundryState?: LaundryState,
];

// prettier-ignore
const GARMENT_ROWS: GarmentRow[] = [
    ['White Oxford shirt', 'shirt', ['white'], 'cotton', 'regular', 'solid', ['work', 'interview', 'dinner', 'everyday'], 65],
    ['Blue striped shirt', 'shirt', ['lightBlue', 'white'], 'cotton', 'relaxed', 'striped', ['work', 'everyday'], 70, 'dirty'],
    ['Sage linen shirt', 'shirt', ['sage'], 'linen', 'relaxed', 'solid', ['everyday', 'beach', 'travel'], 55],
    ['Cream silk blouse', 'blouse', ['cream'], 'silk', 'regular', 'solid', ['work', 'dinner', 'date'], 120],
    ['Polka dot blouse', 'blouse', ['navy', 'white'], 'viscose', 'regular', 'dotted', ['work', 'date'], 49],
    ['White T-shirt', 'tShirt', ['white'], 'cotton', 'regular', 'solid', ['everyday', 'travel'], 20, 'dirty'],
    ['Black T-shirt', 'tShirt', ['black'], 'cotton', 'slim', 'solid', ['everyday', 'travel'], 20],
    ['Sunset print T-shirt', 'tShirt', ['cream', 'rust', 'mustard'], 'cotton', 'oversized', 'graphic', ['everyday', 'beach'], 32],
    ['Breton top', 'longSleeve', ['cream', 'navy'], 'cotton', 'regular', 'striped', ['everyday', 'travel'], 45],
    ['Forest green polo', 'polo', ['forest'], 'cotton', 'regular', 'solid', ['everyday', 'work'], 48],
    ['Blush silk camisole', 'camisole', ['blush'], 'silk', 'slim', 'solid', ['date', 'dinner', 'party'], 60],
    ['White ribbed tank top', 'tankTop', ['white'], 'cotton', 'slim', 'solid', ['everyday', 'beach'], 15],
    ['Teal running top', 'sportsTop', ['teal'], 'polyester', 'slim', 'solid', ['sport'], 30, 'dirty'],
    ['Black merino turtleneck', 'turtleneck', ['black'], 'wool', 'slim', 'solid', ['work', 'dinner', 'funeral'], 75],
    ['Burgundy cable knit', 'sweater', ['burgundy'], 'wool', 'relaxed', 'solid', ['everyday', 'dinner', 'work'], 95],
    ['Grey cashmere jumper', 'sweater', ['lightGrey'], 'cashmere', 'regular', 'solid', ['work', 'everyday', 'travel'], 160, 'worn'],
    ['Mustard cardigan', 'cardigan', ['mustard'], 'wool', 'relaxed', 'solid', ['everyday', 'work'], 80],
    ['Lilac hoodie', 'hoodie', ['lilac'], 'cotton', 'oversized', 'solid', ['lounge', 'everyday', 'sport'], 55],
    ['Straight jeans', 'jeans', ['denim'], 'denim', 'regular', 'solid', ['everyday', 'travel', 'date'], 90],
    ['Black slim jeans', 'jeans', ['black'], 'denim', 'slim', 'solid', ['everyday', 'party'], 80, 'worn'],
    ['Charcoal wool trousers', 'trousers', ['charcoal'], 'wool', 'regular', 'solid', ['work', 'interview', 'dinner', 'funeral'], 110],
    ['Cream linen trousers', 'trousers', ['cream'], 'linen', 'relaxed', 'solid', ['everyday', 'beach', 'travel'], 70],
    ['Beige chinos', 'chinos', ['beige'], 'cotton', 'slim', 'solid', ['everyday', 'work'], 60],
    ['Black leggings', 'leggings', ['black'], 'polyester', 'slim', 'solid', ['sport', 'lounge'], 45],
    ['Grey joggers', 'joggers', ['grey'], 'cotton', 'relaxed', 'solid', ['lounge', 'sport'], 40, 'dirty'],
    ['Olive shorts', 'shorts', ['olive'], 'cotton', 'regular', 'solid', ['everyday', 'beach', 'outdoors'], 35],
    ['Rust pleated skirt', 'skirt', ['rust'], 'viscose', 'regular', 'solid', ['work', 'date', 'dinner'], 68],
    ['Floral midi dress', 'dress', ['navy', 'blush', 'mustard'], 'viscose', 'regular', 'floral', ['date', 'wedding', 'everyday'], 98],
    ['Little black dress', 'dress', ['black'], 'viscose', 'slim', 'solid', ['dinner', 'party', 'funeral'], 130],
    ['Emerald silk gown', 'eveningDress', ['forest'], 'silk', 'slim', 'solid', ['wedding', 'party'], 260],
    ['Rust linen jumpsuit', 'jumpsuit', ['rust'], 'linen', 'relaxed', 'solid', ['everyday', 'date', 'travel'], 105],
    ['Navy wool blazer', 'blazer', ['navy'], 'wool', 'regular', 'solid', ['work', 'interview', 'dinner', 'wedding'], 220],
    ['Checked camel blazer', 'blazer', ['camel', 'brown', 'cream'], 'wool', 'relaxed', 'checked', ['work', 'dinner'], 180],
    ['Denim jacket', 'jacket', ['denim'], 'denim', 'regular', 'solid', ['everyday', 'travel'], 85],
    ['Black leather jacket', 'jacket', ['black'], 'leather', 'slim', 'solid', ['date', 'party', 'everyday'], 290],
    ['Camel wool coat', 'coat', ['camel'], 'wool', 'regular', 'solid', ['work', 'dinner', 'everyday'], 320],
    ['Classic trench coat', 'trenchCoat', ['beige'], 'cotton', 'regular', 'solid', ['work', 'travel', 'everyday'], 240],
    ['Olive puffer jacket', 'pufferJacket', ['olive'], 'down', 'relaxed', 'solid', ['outdoors', 'everyday', 'travel'], 190],
    ['Yellow raincoat', 'raincoat', ['yellow'], 'nylon', 'relaxed', 'solid', ['outdoors', 'travel'], 110],
    ['White leather trainers', 'sneakers', ['white'], 'leather', null, 'solid', ['everyday', 'travel'], 110, 'worn'],
    ['Blue running shoes', 'runningShoes', ['blue', 'coral'], 'polyester', null, 'solid', ['sport', 'outdoors'], 125],
    ['Brown Chelsea boots', 'boots', ['brown'], 'leather', null, 'solid', ['everyday', 'work', 'outdoors'], 185],
    ['Black court shoes', 'heels', ['black'], 'leather', null, 'solid', ['party', 'wedding', 'dinner', 'work'], 130],
    ['Red ballet flats', 'flats', ['red'], 'leather', null, 'solid', ['everyday', 'work', 'date'], 85],
    ['Tan suede loafers', 'loafers', ['tan'], 'suede', null, 'solid', ['work', 'dinner', 'everyday'], 140],
    ['Black Oxford shoes', 'dressShoes', ['black'], 'leather', null, 'solid', ['interview', 'work', 'funeral'], 170],
    ['Tan leather sandals', 'sandals', ['tan'], 'leather', null, 'solid', ['beach', 'everyday'], 65],
    ['Checked wool scarf', 'scarf', ['camel', 'burgundy', 'cream'], 'wool', null, 'checked', ['everyday', 'work'], 55],
    ['Rust beanie', 'beanie', ['rust'], 'wool', null, 'solid', ['outdoors', 'everyday'], 25],
    ['Brown leather gloves', 'gloves', ['brown'], 'leather', null, 'solid', ['everyday', 'work'], 50],
    ['Tan leather bag', 'bag', ['tan'], 'leather', null, 'solid', ['work', 'everyday', 'dinner'], 210],
    ['Black leather belt', 'belt', ['black'], 'leather', null, 'solid', ['work', 'everyday'], 45],
    ['Gold pendant', 'jewellery', ['mustard'], 'metal', null, 'solid', ['dinner', 'date', 'wedding', 'party'], 90],
    ['Brown sunglasses', 'sunglasses', ['brown'], null, null, 'solid', ['beach', 'travel', 'everyday'], 95],
    ['Striped pyjamas', 'pyjamas', ['lightBlue', 'white'], 'cotton', 'relaxed', 'striped', ['lounge'], 50],
    ['Coral swimsuit', 'swimwear', ['coral'], 'nylon', 'slim', 'solid', ['beach'], 48],
];

const BATCHES: { row: GarmentRow; pieceCount: number; dirtyCount: number }[] = [
    {
        row: ['Navy socks', 'socks', ['navy'], 'cotton', null, 'solid', [], 6],
        pieceCount: 5,
        dirtyCount: 2,
    },
    {
        row: ['Black briefs', 'underwear', ['black'], 'cotton', null, 'solid', [], 9],
        pieceCount: 5,
        dirtyCount: 1,
    },
];

const MAX_IDLE_DAY_COUNT = 45;

function createDemoGarment(row: GarmentRow, index: number, now: number): Garment {
    const [name, type, colours, material, fit, pattern, occasions, price, laundryState = 'clean'] =
        row;
    const id = `demo-${name.toLowerCase().replaceAll(' ', '-')}`;
    const isClean = laundryState === 'clean';
    const idleDuration = isClean
        ? (3 + (hashText(id) % MAX_IDLE_DAY_COUNT)) * DAY_MS
        : 20 * HOUR_MS;
    return createGarment({
        id,
        createdAt: Math.max(0, now - (MAX_IDLE_DAY_COUNT + 5 + index) * DAY_MS),
        name,
        type,
        colours,
        material,
        fit,
        pattern,
        occasions,
        price,
        laundryState,
        care: getTypicalCare(type, material),
        wearCountSinceWash: isClean ? 0 : 1,
        lastWornAt: Math.max(0, now - idleDuration),
    });
}

/** Ids follow from the names: `demo-navy-wool-blazer`, or `demo-navy-socks-1` in a batch. */
export function createDemoWardrobe(now: number): Garment[] {
    const singles = GARMENT_ROWS.map((row, index) => createDemoGarment(row, index, now));
    const batchPieces = BATCHES.flatMap(({ row, pieceCount, dirtyCount }) => {
        const template = createDemoGarment(row, GARMENT_ROWS.length, now);
        return Array.from({ length: pieceCount }, (_, index): Garment => ({
            ...template,
            id: `${template.id}-${index + 1}`,
            batchId: template.id,
            laundryState: index < dirtyCount ? 'dirty' : 'clean',
            wearCountSinceWash: index < dirtyCount ? 1 : 0,
        }));
    });
    return [...singles, ...batchPieces];
}
