import { addDaysToDate, getLocalDate, getLocalTimestamp } from '@lapel/domain/core/dates';
import type { Occasion } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { getWearId } from '@lapel/domain/laundry/wear';
import type { Outfit, Wear } from '@lapel/domain/outfits/outfit';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import { createBlankContext } from '@lapel/domain/stylist/context';
import { styleOutfit } from '@lapel/domain/stylist/styleOutfit';
import { toStylistGarments } from '@lapel/domain/stylist/stylistGarment';

import { createDemoWardrobe } from './demoWardrobe';

type OutfitRow = [
    occasion: Occasion,
    status: 'saved' | 'worn',
    daysAgo: number[],
    pieces: string[],
];

// prettier-ignore
const OUTFIT_ROWS: OutfitRow[] = [
    ['work', 'saved', [5, 12, 19, 33], ['navy-wool-blazer', 'white-oxford-shirt', 'beige-chinos', 'tan-suede-loafers']],
    ['dinner', 'saved', [8, 15, 29], ['camel-wool-coat', 'burgundy-cable-knit', 'straight-jeans', 'brown-chelsea-boots']],
    ['work', 'saved', [2, 11, 25], ['checked-camel-blazer', 'blue-striped-shirt', 'straight-jeans', 'brown-chelsea-boots']],
    ['date', 'saved', [9, 23], ['black-leather-jacket', 'floral-midi-dress', 'red-ballet-flats']],
    ['work', 'saved', [6, 20, 27], ['classic-trench-coat', 'cream-silk-blouse', 'rust-pleated-skirt', 'tan-suede-loafers', 'tan-leather-bag']],
    ['party', 'saved', [16], ['little-black-dress', 'black-court-shoes', 'gold-pendant']],
    ['everyday', 'worn', [1, 14, 28], ['grey-cashmere-jumper', 'white-t-shirt', 'black-slim-jeans', 'white-leather-trainers']],
    ['sport', 'worn', [3, 17, 31], ['teal-running-top', 'grey-joggers', 'blue-running-shoes']],
    ['everyday', 'worn', [4, 21, 30], ['yellow-raincoat', 'breton-top', 'straight-jeans', 'white-leather-trainers']],
    ['work', 'worn', [7, 13, 26, 34], ['camel-wool-coat', 'black-merino-turtleneck', 'charcoal-wool-trousers', 'brown-chelsea-boots', 'checked-wool-scarf']],
    ['outdoors', 'worn', [22], ['olive-puffer-jacket', 'lilac-hoodie', 'straight-jeans', 'white-leather-trainers', 'rust-beanie']],
];

const BATCH_IDS = ['demo-navy-socks', 'demo-black-briefs'];
const BATCH_SIZE = 5;
const WEAR_HOUR = 8;
/** Pieces that the history leaves out were last worn before it begins. */
const HISTORY_DAY_COUNT = 35;

export interface DemoHistory {
    garments: Garment[];
    outfits: Outfit[];
    wears: Wear[];
}

/** The demo wardrobe with five weeks of wears. Yesterday's outfit awaits its review. */
export function createDemoHistory(now: number, timeZone: string): DemoHistory {
    const wardrobe = createDemoWardrobe(now);
    const today = getLocalDate(now, timeZone);
    const getWearTime = (dayCount: number): number =>
        getLocalTimestamp(addDaysToDate(today, -dayCount), WEAR_HOUR, timeZone);

    const cleanGarments = toStylistGarments(
        wardrobe.map((garment) => ({ ...garment, laundryState: 'clean', lastWornAt: null })),
    );
    const outfits: Outfit[] = [];
    const wears: Wear[] = [];
    OUTFIT_ROWS.forEach(([occasion, status, daysAgo, pieces], index) => {
        const id = `demo-outfit-${index + 1}`;
        const { itemIds, headline, reasons, rating } = styleOutfit({
            garments: cleanGarments,
            context: createBlankContext(now, index),
            request: { ...EMPTY_REQUEST, occasion },
            itemIds: pieces.map((piece) => `demo-${piece}`),
        });
        outfits.push({
            id,
            createdAt: getWearTime(Math.max(...daysAgo)),
            deletedAt: null,
            itemIds,
            source: 'request',
            promptText: null,
            occasion,
            headline,
            reasons,
            rating,
            status,
            wornAt: getWearTime(Math.min(...daysAgo)),
        });
        for (const dayCount of daysAgo) {
            const date = addDaysToDate(today, -dayCount);
            const pieceNumber = ((dayCount - 1) % BATCH_SIZE) + 1;
            wears.push({
                id: getWearId(id, date),
                createdAt: getWearTime(dayCount),
                deletedAt: null,
                outfitId: id,
                date,
                itemIds: [...itemIds, ...BATCH_IDS.map((batchId) => `${batchId}-${pieceNumber}`)],
                reviewedAt: dayCount === 1 ? null : getWearTime(dayCount - 1),
            });
        }
    });

    const garments = wardrobe.map((garment, index) => {
        const wearTimes = wears
            .filter(({ itemIds }) => itemIds.includes(garment.id))
            .map(({ createdAt }) => createdAt);
        const earlierTime = getWearTime(HISTORY_DAY_COUNT + (index % 14));
        return { ...garment, lastWornAt: Math.max(earlierTime, ...wearTimes) };
    });
    return { garments, outfits, wears };
}
