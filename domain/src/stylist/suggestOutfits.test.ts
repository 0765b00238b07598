import {
    buildHours,
    buildPiece,
    buildRequest,
    buildStylistContext,
    STYLIST_NOW,
} from '../../../dev/testing/factories/stylistFactories';
import { DAY_MS, HOUR_MS } from '../core/dates';
import type { Garment } from '../garments/garment';
import type { SuggestionInput } from './inputs';
import { suggestOutfits } from './suggestOutfits';

const shirt = buildPiece('shirt', 'white');
const tShirt = buildPiece('tShirt', 'grey');
const blouse = buildPiece('blouse', 'cream');
const sweater = buildPiece('sweater', 'burgundy');
const jeans = buildPiece('jeans', 'denim');
const trousers = buildPiece('trousers', 'charcoal');
const skirt = buildPiece('skirt', 'navy');
const coat = buildPiece('coat', 'camel');
const loafers = buildPiece('loafers', 'brown');
const boots = buildPiece('boots', 'black', { material: 'leather' });
const wardrobe = [shirt, tShirt, blouse, sweater, jeans, trousers, skirt, coat, loafers, boots];

function getSuggestion(overrides: Partial<SuggestionInput>) {
    const context = buildStylistContext({ hours: buildHours([20]) });
    return suggestOutfits({ garments: wardrobe, request: buildRequest(), context, ...overrides });
}

function listOutfits(overrides: Partial<SuggestionInput>) {
    const result = getSuggestion(overrides);
    if (result.kind === 'noOutfit') {
        throw new Error(`Expected an outfit, got: ${result.message}`);
    }
    return result.outfits;
}

function getBestOutfit(overrides: Partial<SuggestionInput>) {
    return listOutfits(overrides)[0]!;
}

function markDirty(garments: Garment[], ...dirtyGarments: Garment[]): Garment[] {
    return garments.map((garment) =>
        dirtyGarments.includes(garment) ? { ...garment, laundryState: 'dirty' } : garment,
    );
}

describe('weather', () => {
    it('dresses for tomorrow’s dinner, not for today', () => {
        const input = {
            context: buildStylistContext({ hours: buildHours([25, 8]) }),
            request: buildRequest({ occasion: 'dinner', dayOffset: 1 }),
        };

        expect(getSuggestion(input)).toMatchObject({
            weather: { date: '2027-01-13', minTempC: 8 },
        });
        expect(getBestOutfit(input).itemIds).toContain(coat.id);
    });

    it('leaves the coat and the sweater at home in the heat', () => {
        const { itemIds } = getBestOutfit({
            context: buildStylistContext({ hours: buildHours([30]) }),
        });

        expect(itemIds.filter((id) => id === coat.id || id === sweater.id)).toEqual([]);
    });

    it('reads "work" asked for at night as the next day', () => {
        const context = buildStylistContext({
            hours: buildHours([25, 8]),
            now: STYLIST_NOW + 15 * HOUR_MS,
        });

        expect(
            getSuggestion({ context, request: buildRequest({ occasion: 'work' }) }),
        ).toMatchObject({
            weather: { date: '2027-01-13' },
        });
    });

    it('chooses leather over suede and a rain layer, and names the hour of the rain', () => {
        const suedeBoots = buildPiece('boots', 'brown', { material: 'suede' });
        const raincoat = buildPiece('raincoat', 'navy');
        const hours = buildHours([14], { 8: { precipMm: 3, symbol: 'rain' } });

        const { itemIds, reasons } = getBestOutfit({
            garments: [shirt, jeans, coat, raincoat, suedeBoots, boots],
            context: buildStylistContext({ hours }),
        });

        expect(itemIds).toEqual(expect.arrayContaining([boots.id, raincoat.id]));
        expect(reasons).toContainEqual({
            factor: 'weather',
            text: expect.stringContaining('08:00'),
        });
    });

    it('gives the warmest outfit in a frost and says that the coat is in the laundry', () => {
        const { itemIds, gaps } = getBestOutfit({
            garments: markDirty([shirt, tShirt, sweater, jeans, skirt, coat, loafers, boots], coat),
            context: buildStylistContext({ hours: buildHours([-5]) }),
        });

        expect(itemIds).toEqual([sweater.id, shirt.id, jeans.id, boots.id]);
        expect(gaps).toEqual([
            {
                kind: 'tooCold',
                text: 'This won’t be warm enough for −5° at 08:00. The camel coat is in the laundry.',
            },
        ]);
    });

    it('says so when there is no forecast', () => {
        const { gaps } = getBestOutfit({ context: buildStylistContext() });

        expect(gaps.map(({ kind }) => kind)).toEqual(['noWeather']);
    });
});

describe('variety', () => {
    it('repeats no top and bottom pair over ten working days', () => {
        const tops = [shirt, blouse, buildPiece('shirt', 'lightBlue'), buildPiece('polo', 'olive')];
        const garments = [...tops, trousers, skirt, buildPiece('chinos', 'beige'), loafers];
        const recentOutfits: string[][] = [];

        for (let dayIndex = 0; dayIndex < 10; dayIndex++) {
            const context = buildStylistContext({
                now: STYLIST_NOW + dayIndex * DAY_MS,
                recentOutfits,
            });
            const request = buildRequest({ occasion: 'work' });
            recentOutfits.unshift(getBestOutfit({ garments, context, request }).itemIds);
        }

        expect(new Set(recentOutfits.map(String)).size).toBe(10);
    });

    it('keeps a locked skirt through three regenerations and changes the rest', () => {
        const tops = (['black', 'sage', 'blush', 'white'] as const).flatMap((colour) => [
            buildPiece('blouse', colour),
            buildPiece('longSleeve', colour),
        ]);
        const shownOutfits: string[][] = [];

        for (let requestIndex = 0; requestIndex < 4; requestIndex++) {
            const outfits = listOutfits({
                garments: [...wardrobe, ...tops],
                lockedIds: [skirt.id],
                shownOutfits,
            });
            shownOutfits.push(...outfits.map(({ itemIds }) => itemIds));
        }

        expect(shownOutfits.every((itemIds) => itemIds.includes(skirt.id))).toBe(true);
        expect(new Set(shownOutfits.map(String)).size).toBe(shownOutfits.length);
    });

    it('shows the identical pieces of a batch as one outfit', () => {
        const batch = Array.from({ length: 6 }, () =>
            buildPiece('tShirt', 'white', { batchId: 'batch', isBasic: true }),
        );

        expect(listOutfits({ garments: [...batch, jeans, loafers] })).toHaveLength(1);
    });

    it('never brings back a dismissed outfit, even the only one', () => {
        const context = buildStylistContext({
            dismissedOutfits: [[shirt.id, jeans.id, loafers.id]],
        });

        expect(getSuggestion({ garments: [shirt, jeans, loafers], context })).toMatchObject({
            cause: 'exhausted',
        });
    });

    it('gives the same result for the same input', () => {
        expect(getSuggestion({})).toEqual(getSuggestion({}));
    });
});

describe('priorities', () => {
    const blackDress = buildPiece('dress', 'black');
    const whiteDress = buildPiece('dress', 'white');
    const redDress = buildPiece('dress', 'red');
    const garments = [blackDress, whiteDress, redDress, buildPiece('heels', 'navy')];
    const context = buildStylistContext({ profile: { avoidColours: ['black'] } });

    it('avoids a colour of the profile', () => {
        expect(getBestOutfit({ garments, context }).itemIds).not.toContain(blackDress.id);
    });

    it('allows black at a funeral although it is avoided', () => {
        const request = buildRequest({ occasion: 'funeral' });

        expect(getBestOutfit({ garments, context, request }).itemIds).toContain(blackDress.id);
    });

    it('gives a wedding guest no white dress', () => {
        const outfits = listOutfits({ garments, request: buildRequest({ occasion: 'wedding' }) });

        expect(outfits.flatMap(({ itemIds }) => itemIds)).not.toContain(whiteDress.id);
    });

    it('puts an explicit request before the occasion', () => {
        const request = buildRequest({
            occasion: 'funeral',
            includeTypes: ['dress'],
            includeColours: ['red'],
        });

        expect(getBestOutfit({ garments, request }).itemIds).toContain(redDress.id);
    });

    it('keeps a requested type in every outfit', () => {
        const outfits = listOutfits({ request: buildRequest({ includeTypes: ['skirt'] }) });

        expect(outfits.every(({ itemIds }) => itemIds.includes(skirt.id))).toBe(true);
    });

    it('excludes a striped top for its second colour', () => {
        const stripedTop = buildPiece('tShirt', 'black', {
            colours: ['black', 'white'],
            pattern: 'striped',
        });
        const request = buildRequest({ excludeColours: ['white'] });

        expect(getSuggestion({ garments: [stripedTop, jeans, loafers], request })).toMatchObject({
            missingSlots: ['top'],
        });
    });
});

describe('gaps', () => {
    it('dresses a wardrobe without shoes and names the gap', () => {
        const { itemIds, gaps } = getBestOutfit({ garments: [shirt, jeans] });

        expect(itemIds).toEqual([shirt.id, jeans.id]);
        expect(gaps).toEqual([{ kind: 'noShoes', text: 'This outfit still needs shoes.' }]);
    });

    it('says that a requested piece is in the laundry', () => {
        const request = buildRequest({ includeGarmentIds: [skirt.id] });

        expect(getBestOutfit({ garments: markDirty(wardrobe, skirt), request }).gaps).toEqual([
            { kind: 'pieceUnavailable', text: 'The navy skirt is in the laundry.' },
        ]);
    });

    it('names a wish that the wardrobe cannot meet', () => {
        const request = buildRequest({ includeTypes: ['dress'], includeColours: ['green'] });

        expect(getBestOutfit({ request }).gaps).toEqual([
            { kind: 'requestUnmet', text: 'Part of your request couldn’t be met: dress, green.' },
        ]);
    });

    it('names the pinned pieces when all are dirty', () => {
        const result = getSuggestion({
            garments: markDirty(wardrobe, shirt, jeans),
            pinnedIds: [shirt.id, jeans.id],
        });

        expect(result).toMatchObject({
            cause: 'pinnedUnavailable',
            unavailableIds: [shirt.id, jeans.id],
            message:
                'None of the chosen pieces is clean right now: “white shirt” and “denim jeans”.',
        });
    });

    it('names the slots that two pinned tops leave open and offers to fill them', () => {
        expect(getSuggestion({ pinnedIds: [shirt.id, tShirt.id] })).toMatchObject({
            cause: 'missingSlots',
            missingSlots: ['bottom', 'shoes'],
            canFillFromWardrobe: true,
        });
    });

    it('fills only the open slots from the wardrobe', () => {
        const outfits = listOutfits({ pinnedIds: [tShirt.id], isFilledFromWardrobe: true });

        expect(outfits.every(({ itemIds }) => itemIds.includes(tShirt.id))).toBe(true);
    });

    it('names the laundry when no bottom is clean', () => {
        expect(
            getSuggestion({ garments: markDirty([shirt, jeans, loafers], jeans) }),
        ).toMatchObject({
            message:
                'There isn’t enough to make this outfit. It still needs a bottom. Not clean right now: “denim jeans”.',
        });
    });

    it('explains an empty wardrobe', () => {
        expect(getSuggestion({ garments: [] })).toMatchObject({
            missingSlots: ['top', 'bottom', 'shoes'],
        });
    });
});
