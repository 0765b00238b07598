import fc from 'fast-check';

import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { buildSocks } from '../../../dev/testing/factories/laundryFactories';
import { LAUNDRY_STATES } from '../garments/attributes';
import { type Garment, garmentSchema } from '../garments/garment';
import { applyChange, type Change } from '../sync/change';
import {
    createLaundryChanges,
    createMidnightChanges,
    createSortingChanges,
    isDueForWash,
    type LaundryEvent,
} from './stateMachine';

const NOW = Date.UTC(2027, 0, 12, 9);

function applyChanges(garment: Garment, changes: Change[]): Garment {
    const ownChanges = changes.filter(({ id }) => id === garment.id);
    return ownChanges.reduce(
        (current, change) => garmentSchema.parse(applyChange(current, change)),
        garment,
    );
}

function applyEvent(garment: Garment, event: LaundryEvent): Garment {
    return applyChanges(garment, createLaundryChanges([garment], event));
}

describe('wearing', () => {
    const wear: LaundryEvent = { type: 'wear', timestamp: NOW };

    it('marks a clean piece as worn and counts the wear', () => {
        expect(applyEvent(buildGarment(), wear)).toMatchObject({
            laundryState: 'worn',
            wearCountSinceWash: 1,
            lastWornAt: NOW,
        });
    });

    it('sends a basic to Dirty at once', () => {
        expect(applyEvent(buildGarment({ type: 'socks' }), wear).laundryState).toBe('dirty');
    });

    it('counts another wear of a piece that is still being worn', () => {
        const jeans = buildGarment({ laundryState: 'worn', wearCountSinceWash: 2 });
        expect(applyEvent(jeans, wear).wearCountSinceWash).toBe(3);
    });

    it.each(['dirty', 'washing'] as const)('leaves a %s piece unchanged', (laundryState) => {
        expect(createLaundryChanges([buildGarment({ laundryState })], wear)).toEqual([]);
    });

    it('never moves the last wear back in time', () => {
        const garment = buildGarment({ lastWornAt: NOW + 1 });
        expect(applyEvent(garment, wear).lastWornAt).toBe(NOW + 1);
        expect(applyEvent(garment, { type: 'logPastWear', timestamp: NOW })).toBe(garment);
    });
});

describe('corrections by hand', () => {
    const markClean: LaundryEvent = { type: 'setState', state: 'clean', timestamp: NOW };

    it('resets the wear count when a dirty piece is marked clean', () => {
        const garment = buildGarment({ laundryState: 'dirty', wearCountSinceWash: 4 });
        expect(applyEvent(garment, markClean).wearCountSinceWash).toBe(0);
    });

    it('keeps the wear count when a worn piece is marked clean', () => {
        const garment = buildGarment({ laundryState: 'worn', wearCountSinceWash: 4 });
        expect(applyEvent(garment, markClean).wearCountSinceWash).toBe(4);
    });

    it('skips a change when another phone has moved the piece first', () => {
        const garment = buildGarment({ laundryState: 'dirty' });
        const movedGarment: Garment = { ...garment, laundryState: 'worn' };
        expect(applyChanges(movedGarment, createLaundryChanges([garment], markClean))).toEqual(
            movedGarment,
        );
    });

    it('never changes a deleted piece', () => {
        const garment = buildGarment({ laundryState: 'dirty', deletedAt: 1 });
        expect(createLaundryChanges([garment], markClean)).toEqual([]);
    });
});

describe('midnight', () => {
    const timeZone = 'Pacific/Auckland';
    const midnight = Date.UTC(2027, 0, 12, 11);
    const [socks] = buildSocks(1, { laundryState: 'worn', lastWornAt: midnight - 60_000 }) as [
        Garment,
    ];

    it('keeps a basic that was marked worn by hand until the local day ends', () => {
        expect(createMidnightChanges([socks], midnight - 1, timeZone)).toEqual([]);
    });

    it('sends that basic to Dirty at local midnight', () => {
        const changes = createMidnightChanges([socks], midnight, timeZone);
        expect(applyChanges(socks, changes).laundryState).toBe('dirty');
    });

    it('leaves other worn pieces for the user to decide', () => {
        const shirt = buildGarment({ laundryState: 'worn', lastWornAt: 1 });
        expect(createMidnightChanges([shirt], midnight, timeZone)).toEqual([]);
    });
});

describe('sorting worn pieces', () => {
    it.each([
        ['shirt', 1, true],
        ['jeans', 5, false],
        ['jeans', 6, true],
        ['boots', 200, false],
    ] as const)(
        'finds a %s after %i wears due for a wash: %s',
        (type, wearCountSinceWash, isDue) => {
            expect(isDueForWash(buildGarment({ type, wearCountSinceWash }))).toBe(isDue);
        },
    );

    it('sends the chosen pieces to Dirty and puts the others back', () => {
        const shirt = buildGarment({ laundryState: 'worn' });
        const jeans = buildGarment({ laundryState: 'worn', wearCountSinceWash: 2 });
        const changes = createSortingChanges([shirt, jeans], [shirt.id], NOW);
        expect(applyChanges(shirt, changes).laundryState).toBe('dirty');
        expect(applyChanges(jeans, changes)).toMatchObject({
            laundryState: 'clean',
            wearCountSinceWash: 2,
        });
    });
});

it('links a piece to a load only while it is in the wash, after any sequence of events', () => {
    const loadId = fc.constantFrom('first', 'second');
    const timestamp = fc.constant(NOW);
    const event = fc.oneof(
        fc.record({ type: fc.constantFrom('wear', 'logPastWear'), timestamp }),
        fc.record({ type: fc.constantFrom('startWash', 'finishWash', 'cancelWash'), loadId }),
        fc.record({ type: fc.constant('putBack') }),
        fc.record({
            type: fc.constant('setState'),
            state: fc.constantFrom(...LAUNDRY_STATES),
            timestamp,
        }),
    ) as fc.Arbitrary<LaundryEvent>;
    fc.assert(
        fc.property(fc.array(event), (events) => {
            const { laundryState, laundryLoadId } = events.reduce(applyEvent, buildGarment());
            return laundryLoadId === null || laundryState === 'washing';
        }),
        { seed: 1 },
    );
});
