import { type GarmentType, getTypeDefaults } from '@lapel/domain/garments/garmentTypes';
import { getSlotInOutfit, type Slot } from '@lapel/domain/stylist/slots';

export interface CollageItem {
    type: GarmentType;
    /** The width of the item's image divided by its height. */
    aspectRatio: number;
    /** False for a photo with its background, which would hide what it overlaps. */
    isCutout: boolean;
}

/** In percent of the collage's width and height. */
export interface CollageFrame {
    left: number;
    top: number;
    width: number;
    height: number;
    zIndex: number;
}

/** In centimetres, until `fitBoxes` scales the composition. */
interface Box extends CollageFrame {
    type: GarmentType;
    slot: Slot | null;
    isCutout: boolean;
}

interface Column {
    /** The outermost layer, at shoulder height. */
    layer?: Box;
    /** Spread over the remaining height: shoes, accessories and layers that cannot overlap. */
    lowerBoxes: Box[];
}

type Size = readonly [width: number, height: number];

/** Laid flat, in centimetres. Shoes and accessories are enlarged so that thumbnails show them. */
const MAX_SIZES_BY_CATEGORY = {
    top: [76, 64],
    bottom: [62, 94],
    dress: [78, 118],
    outer: [80, 72],
    shoes: [50, 38],
    accessory: [32, 26],
    basic: [36, 36],
} satisfies Record<string, Size>;

const MAX_SIZES_BY_TYPE: Partial<Record<GarmentType, Size>> = {
    tankTop: [56, 60],
    camisole: [56, 56],
    sportsTop: [66, 60],
    turtleneck: [76, 70],
    hoodie: [80, 74],
    shorts: [54, 48],
    skirt: [66, 66],
    eveningDress: [80, 145],
    jumpsuit: [70, 145],
    blazer: [80, 76],
    gilet: [60, 66],
    coat: [84, 106],
    trenchCoat: [84, 106],
    raincoat: [84, 94],
    bag: [42, 42],
    hat: [40, 28],
    scarf: [34, 52],
    tie: [24, 52],
    jewellery: [26, 32],
    sunglasses: [26, 16],
};

const HEAD_TYPES: readonly GarmentType[] = ['hat', 'beanie', 'sunglasses', 'jewellery'];
const BODY_SLOTS: readonly Slot[] = ['dress', 'top', 'bottom'];
const LAYER_SLOTS: readonly Slot[] = ['outer', 'mid'];

const GAP_CM = 7;
const WAIST_OVERLAP_CM = 5;
const WAIST_GAP_CM = 2;
const LAYER_OVERLAP_RATIO = 0.36;
const MIN_COLUMN_HEIGHT_CM = 110;
/** Keeps a lone piece from filling the whole collage. */
const MIN_SCENE_HEIGHT_CM = 100;
const CONTENT_PERCENT = 88;

function createBox(item: CollageItem, items: readonly CollageItem[]): Box {
    const { type, aspectRatio, isCutout } = item;
    const [maxWidth, maxHeight] =
        MAX_SIZES_BY_TYPE[type] ?? MAX_SIZES_BY_CATEGORY[getTypeDefaults(type).category];
    const height = Math.min(maxHeight, maxWidth / aspectRatio);
    const slot = getSlotInOutfit(item, items);
    return {
        type,
        slot,
        isCutout,
        left: 0,
        top: 0,
        width: height * aspectRatio,
        height,
        zIndex: 0,
    };
}

function sumHeights(boxes: readonly Box[]): number {
    return boxes.reduce((total, box) => total + box.height, 0);
}

function getMaxWidth(boxes: readonly Box[]): number {
    return Math.max(0, ...boxes.map((box) => box.width));
}

function listColumnBoxes({ layer, lowerBoxes }: Column): Box[] {
    return layer ? [layer, ...lowerBoxes] : lowerBoxes;
}

function getUsedHeight(column: Column): number {
    const boxes = listColumnBoxes(column);
    return sumHeights(boxes) + GAP_CM * Math.max(0, boxes.length - 1);
}

/** Puts each box in the emptiest column with room, else in a new column. Mutates `columns`. */
function distributeBoxes(boxes: readonly Box[], columns: Column[], columnHeight: number): void {
    for (const box of boxes) {
        const [column] = columns
            .filter(({ layer }) => layer === undefined || !HEAD_TYPES.includes(box.type))
            .filter((other) => getUsedHeight(other) + GAP_CM + box.height <= columnHeight)
            .sort((first, second) => getUsedHeight(first) - getUsedHeight(second));
        if (column === undefined) {
            columns.push({ lowerBoxes: [box] });
        } else {
            column.lowerBoxes.push(box);
        }
    }
}

function getVerticalRank({ type, slot }: Box): number {
    if (slot === 'shoes') {
        return 3;
    }
    return HEAD_TYPES.includes(type) ? 0 : type === 'bag' ? 2 : 1;
}

/** Spreads the lower boxes from head to toe. Shoes stand level with the hem. */
function positionColumn({ layer, lowerBoxes }: Column, columnHeight: number): void {
    const boxes = [...lowerBoxes].sort((a, b) => getVerticalRank(a) - getVerticalRank(b));
    const gapCount = boxes.at(-1)?.slot === 'shoes' ? boxes.length : boxes.length + 1;
    let top = layer?.height ?? 0;
    const gap = Math.max(0, columnHeight - top - sumHeights(boxes)) / gapCount;
    for (const box of boxes) {
        box.top = top + gap;
        top = box.top + box.height;
    }
}

/** Stacks the top over the waistband, as worn, and any shoes below. Returns the total height. */
function stackBody(boxes: readonly Box[], canOverlap: boolean): number {
    const waistGap = canOverlap ? -WAIST_OVERLAP_CM : WAIST_GAP_CM;
    let bottom = 0;
    boxes.forEach((box, index) => {
        const gap = box.slot === 'shoes' ? GAP_CM : waistGap;
        box.top = index === 0 ? 0 : bottom + gap;
        box.zIndex = boxes.length - index;
        bottom = box.top + box.height;
    });
    return bottom;
}

/**
 * From left to right: the layers, with accessories under them; the top and bottom or the dress;
 * the remaining accessories.
 */
function arrangeBoxes(items: readonly CollageItem[], shoePosition: 'beside' | 'below'): Box[] {
    const boxes = items.map((item) => createBox(item, items));
    const listInSlot = (slot: Slot | null): Box[] => boxes.filter((box) => box.slot === slot);
    const shoes = listInSlot('shoes');
    const body = [...BODY_SLOTS.flatMap(listInSlot), ...(shoePosition === 'below' ? shoes : [])];
    const [outerLayer, ...innerLayers] = LAYER_SLOTS.flatMap(listInSlot);
    const canOverlap = [...BODY_SLOTS, ...LAYER_SLOTS]
        .flatMap(listInSlot)
        .every((box) => box.isCutout);
    const fannedLayers = canOverlap ? innerLayers : [];

    const firstColumn: Column = {
        layer: outerLayer,
        lowerBoxes: [
            ...(canOverlap ? [] : innerLayers),
            ...(shoePosition === 'beside' ? shoes : []),
        ],
    };
    const columnHeight = Math.max(
        stackBody(body, canOverlap),
        getUsedHeight(firstColumn),
        MIN_COLUMN_HEIGHT_CM,
    );
    const columns = [firstColumn];
    distributeBoxes([...listInSlot('accessory'), ...listInSlot(null)], columns, columnHeight);
    columns.forEach((column) => positionColumn(column, columnHeight));

    const groups = columns.map(listColumnBoxes);
    groups.splice(1, 0, ...fannedLayers.map((layer) => [layer]), body);
    let left = 0;
    groups.forEach((group, index) => {
        const width = getMaxWidth(group);
        for (const box of group) {
            box.left = left + (width - box.width) / 2;
            box.zIndex += index;
        }
        // Two layers and the body are too wide side by side, so they are fanned out.
        const isOverlapped = fannedLayers.length > 0 && index <= fannedLayers.length;
        left += isOverlapped ? width * (1 - LAYER_OVERLAP_RATIO) : width + GAP_CM;
    });
    return boxes;
}

/** Centres `boxes` in the collage. `scale` is the percentage of its height that one centimetre takes. */
function fitBoxes(
    boxes: readonly Box[],
    aspectRatio: number,
): { scale: number; frames: CollageFrame[] } {
    const left = Math.min(...boxes.map((box) => box.left));
    const top = Math.min(...boxes.map((box) => box.top));
    const width = Math.max(...boxes.map((box) => box.left + box.width)) - left;
    const height = Math.max(...boxes.map((box) => box.top + box.height)) - top;
    const scale = CONTENT_PERCENT / Math.max(height, width / aspectRatio, MIN_SCENE_HEIGHT_CM);
    const frames = boxes.map((box) => ({
        left: 50 + ((box.left - left - width / 2) * scale) / aspectRatio,
        top: 50 + (box.top - top - height / 2) * scale,
        width: (box.width * scale) / aspectRatio,
        height: box.height * scale,
        zIndex: box.zIndex,
    }));
    return { scale, frames };
}

/**
 * Returns one frame for each item, from the arrangement that draws the pieces largest. Without a
 * layer or an accessory to balance them, shoes beside the body would push it off centre.
 */
export function layOutCollage(items: readonly CollageItem[], aspectRatio: number): CollageFrame[] {
    const beside = fitBoxes(arrangeBoxes(items, 'beside'), aspectRatio);
    const below = fitBoxes(arrangeBoxes(items, 'below'), aspectRatio);
    const hasSidePiece = items.some((item) => {
        const slot = getSlotInOutfit(item, items);
        return slot === null || !(slot === 'shoes' || BODY_SLOTS.includes(slot));
    });
    return !hasSidePiece || below.scale > beside.scale ? below.frames : beside.frames;
}
