import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import {
    buildGarments,
    buildWash,
    indexById,
} from '../../../dev/testing/factories/laundryFactories';
import { MINUTE_MS } from '../core/dates';
import type { Garment } from '../garments/garment';
import { applyChange } from '../sync/change';
import {
    createCancelWashChanges,
    createFinishWashChanges,
    createStartWashChanges,
    getRemainingMinutes,
    listWashes,
} from './washes';

const NOW = Date.UTC(2027, 0, 12, 9);
const TIMER = { id: 'load', startedAt: NOW, durationMin: 45 };

function buildRunningWash(garmentCount: number) {
    const { load, garments } = buildWash(buildGarments(garmentCount), NOW);
    return listWashes([load], indexById(garments))[0]!;
}

describe('starting a wash', () => {
    it('takes only the dirty pieces into the load', () => {
        const dirtyShirt = buildGarment({ laundryState: 'dirty' });
        const changes = createStartWashChanges([dirtyShirt, buildGarment()], TIMER);
        expect(changes.map(({ fields }) => fields)).toEqual([
            expect.objectContaining({ garmentIds: [dirtyShirt.id], durationMin: 45 }),
            { laundryState: 'washing', laundryLoadId: 'load' },
        ]);
    });

    it('creates no load without a dirty piece', () => {
        expect(createStartWashChanges([buildGarment()], TIMER)).toEqual([]);
    });
});

describe('running washes', () => {
    it('lists several loads in the order in which they end', () => {
        const long = buildWash(buildGarments(1), NOW, { durationMin: 90 });
        const short = buildWash(buildGarments(1), NOW + MINUTE_MS, { durationMin: 30 });
        const washes = listWashes(
            [long.load, short.load],
            indexById([...long.garments, ...short.garments]),
        );
        expect(washes.map(({ load }) => load)).toEqual([short.load, long.load]);
    });

    it('drops a load whose only piece was deleted', () => {
        const { load, garments } = buildWash([buildGarment({ deletedAt: NOW })], NOW);
        expect(listWashes([load], indexById(garments))).toEqual([]);
    });

    it.each([
        [-10 * MINUTE_MS, 45],
        [1, 45],
        [45 * MINUTE_MS - 1, 1],
        [45 * MINUTE_MS, 0],
        [600 * MINUTE_MS, 0],
    ])('has, %i ms after the start, %i minutes left', (elapsedMs, expectedMinutes) => {
        expect(getRemainingMinutes(buildRunningWash(1), NOW + elapsedMs)).toBe(expectedMinutes);
    });
});

describe('ending a wash', () => {
    it('makes the pieces clean on Done', () => {
        const [, change] = createFinishWashChanges(buildRunningWash(1), NOW);
        expect(change?.fields).toEqual({
            laundryState: 'clean',
            laundryLoadId: null,
            wearCountSinceWash: 0,
        });
    });

    it('returns the pieces to Dirty on cancel', () => {
        const [, change] = createCancelWashChanges(buildRunningWash(1), NOW);
        expect(change?.fields).toEqual({ laundryState: 'dirty', laundryLoadId: null });
    });

    it.each<[string, Partial<Garment>]>([
        ['worn', { laundryState: 'worn', laundryLoadId: null }],
        ['in another load', { laundryLoadId: 'other-load' }],
        ['deleted', { deletedAt: NOW }],
    ])('leaves a piece that is now %s unchanged by Done on a stale phone', (_name, fields) => {
        const wash = buildRunningWash(1);
        const movedGarment = { ...wash.garments[0]!, ...fields };
        const [, change] = createFinishWashChanges(wash, NOW);
        expect(applyChange(movedGarment, change!)).toBe(movedGarment);
    });
});
