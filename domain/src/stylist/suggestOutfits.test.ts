import {
    buildHours,
    buildPiece,
    buildRequest,
    buildStylistContext,
    STYLIST_NOW,
} from '../../../dev/testing/factories/stylistFactories';
import {
    getBestOutfit,
    getSuggestion,
    listOutfits,
    markDirty,
    PIECES,
    WARDROBE,
} from '../../../dev/testing/suggestions';
import { DAY_MS } from '../core/dates';

const { shirt, tShirt, blouse, jeans, trousers, skirt, loafers, boots } = PIECES;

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
                garments: [...WARDROBE, ...tops],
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

    it('reads "in black" as the whole outfit', () => {
        const blackPieces = (['tShirt', 'jeans'] as const).map((type) => buildPiece(type, 'black'));
        const request = buildRequest({ includeColours: ['black'] });

        const { itemIds } = getBestOutfit({ garments: [...WARDROBE, ...blackPieces], request });

        expect(itemIds).toEqual([...blackPieces, boots].map(({ id }) => id));
    });

    it('sends a runner out in neither a puffer nor a leather jacket at 2 °C', () => {
        const kit = (['hoodie', 'sportsTop', 'leggings', 'runningShoes'] as const).map((type) =>
            buildPiece(type, 'black'),
        );
        const coats = [
            buildPiece('pufferJacket', 'olive'),
            buildPiece('jacket', 'brown', { material: 'leather' }),
        ];

        const { itemIds } = getBestOutfit({
            garments: [...kit, ...coats],
            context: buildStylistContext({ hours: buildHours([2]) }),
            request: buildRequest({ occasion: 'sport' }),
        });

        expect(itemIds).toEqual(kit.map(({ id }) => id));
    });

    it('does not hide a requested top under a sweater', () => {
        const { itemIds } = getBestOutfit({
            context: buildStylistContext({ hours: buildHours([9]) }),
            request: buildRequest({ includeGarmentIds: [shirt.id] }),
        });

        expect(itemIds).not.toContain(PIECES.sweater.id);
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

        expect(getBestOutfit({ garments: markDirty(WARDROBE, skirt), request }).gaps).toEqual([
            { kind: 'pieceUnavailable', text: 'The navy skirt is in the laundry.' },
        ]);
    });

    it('names a requested type and colour that the wardrobe cannot meet', () => {
        const request = buildRequest({ includeTypes: ['dress'], includeColours: ['green'] });

        expect(getBestOutfit({ request }).gaps).toEqual([
            { kind: 'requestUnmet', text: 'Part of your request couldn’t be met: dress, green.' },
        ]);
    });

    it('names the pinned pieces when all are dirty', () => {
        const result = getSuggestion({
            garments: markDirty(WARDROBE, shirt, jeans),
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
