import { buildGarment, buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { buildWear, indexById } from '../../../dev/testing/factories/laundryFactories';
import type { Garment } from '../garments/garment';
import type { Outfit } from '../outfits/outfit';
import { validateChange } from '../sync/operation';
import { createWearChanges, findWearReview, listUnavailablePieces, type WearInput } from './wear';

const NOW = Date.UTC(2027, 0, 12, 9);
const TODAY = '2027-01-12';

describe('unavailable pieces', () => {
    it.each<[Partial<Outfit>, Partial<Garment>, boolean]>([
        [{ status: 'suggested' }, {}, false],
        [{ status: 'suggested' }, { laundryState: 'worn' }, true],
        [{ status: 'saved' }, { laundryState: 'worn' }, false],
        [{ source: 'trip' }, { laundryState: 'worn' }, false],
        [{ status: 'saved' }, { laundryState: 'dirty' }, true],
        [{ status: 'saved' }, { laundryState: 'worn', deletedAt: 1 }, true],
    ])(
        'in outfit %j, piece %j is unavailable: %s',
        (outfitFields, garmentFields, isUnavailable) => {
            const garments = [buildGarment(garmentFields)];
            expect(
                listUnavailablePieces(buildOutfit(garments, outfitFields), indexById(garments)),
            ).toEqual(isUnavailable ? garments : []);
        },
    );
});

describe('wear changes', () => {
    const shirt = buildGarment();
    const socks = buildGarment({ type: 'socks' });

    function createChanges(overrides: Partial<WearInput> = {}) {
        const changes = createWearChanges({
            outfit: buildOutfit([shirt]),
            isOutfitStored: false,
            pieces: [shirt],
            basics: [socks],
            date: TODAY,
            now: NOW,
            timeZone: 'Europe/London',
            ...overrides,
        });
        changes.forEach(validateChange);
        return changes;
    }

    it('stores a suggestion, records the wear with its basics and moves the garments', () => {
        expect(createChanges()).toMatchObject([
            { kind: 'create', collection: 'outfits', fields: { status: 'worn', wornAt: NOW } },
            { collection: 'wears', fields: { date: TODAY, itemIds: [shirt.id, socks.id] } },
            { id: shirt.id, fields: { laundryState: 'worn' } },
            { id: socks.id, fields: { laundryState: 'dirty' } },
        ]);
    });

    it('keeps a saved outfit saved', () => {
        const outfit = buildOutfit([shirt], { status: 'saved' });
        expect(createChanges({ outfit, isOutfitStored: true })[0]?.fields).toEqual({ wornAt: NOW });
    });

    it('moves the garments of an outfit that is logged for yesterday', () => {
        expect(createChanges({ date: '2027-01-11' })[2]?.fields).toMatchObject({
            laundryState: 'worn',
            lastWornAt: Date.UTC(2027, 0, 11, 12),
        });
    });

    it('changes no laundry state, takes no basics and asks nothing for an older day', () => {
        const [, wear, ...garmentChanges] = createChanges({ date: '2027-01-05' });
        expect(wear?.fields).toMatchObject({ itemIds: [shirt.id], reviewedAt: NOW });
        expect(garmentChanges.map(({ fields }) => fields)).toEqual([
            { lastWornAt: Date.UTC(2027, 0, 5, 12) },
        ]);
    });

    it('wears it now on a trip day that is still tomorrow on the phone', () => {
        expect(createChanges({ date: '2027-01-13' })[2]?.fields).toMatchObject({ lastWornAt: NOW });
    });
});

describe('next-day review', () => {
    const shirt = buildGarment({ laundryState: 'worn' });
    const jeans = buildGarment({ laundryState: 'worn' });
    const garmentsById = indexById([shirt, jeans]);

    it.each([
        ['today’s outfit', buildWear([shirt], TODAY)],
        ['an answered outfit', buildWear([shirt], '2027-01-11', { reviewedAt: NOW })],
        ['an outfit of a week ago', buildWear([shirt], '2027-01-05')],
    ])('does not ask about %s', (_name, wear) => {
        expect(findWearReview([wear], garmentsById, TODAY)).toBeNull();
    });

    it('skips an earlier day whose pieces were all worn again', () => {
        const wears = [
            buildWear([jeans], '2027-01-10'),
            buildWear([jeans], '2027-01-11', { reviewedAt: NOW }),
        ];
        expect(findWearReview(wears, garmentsById, TODAY)).toBeNull();
    });

    it('asks about an earlier day that has a piece to sort', () => {
        const wear = buildWear([shirt], '2027-01-10');
        const reviewedWear = buildWear([jeans], '2027-01-11', { reviewedAt: NOW });
        expect(findWearReview([wear, reviewedWear], garmentsById, TODAY)).toEqual({
            wear,
            pieces: [shirt],
        });
    });

    it('leaves out a piece that is being worn again today', () => {
        const wear = buildWear([shirt, jeans], '2027-01-11');
        expect(findWearReview([wear, buildWear([jeans], TODAY)], garmentsById, TODAY)).toEqual({
            wear,
            pieces: [shirt],
        });
    });
});
