import { buildGarment, buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { indexById } from '../../../dev/testing/factories/laundryFactories';
import type { Garment } from '../garments/garment';
import { getAvailability } from './availability';

describe('availability', () => {
    it.each<[Partial<Garment>[], string, number]>([
        [[{}, { laundryState: 'worn' }], 'ready', 0],
        [[{ laundryState: 'dirty' }, { laundryState: 'washing' }, {}], 'inLaundry', 2],
        [[{ laundryState: 'dirty' }, { deletedAt: 1 }], 'removed', 1],
    ])('of a saved outfit with %j is %s', (fields, status, count) => {
        const garments = fields.map((overrides) => buildGarment(overrides));
        expect(
            getAvailability(buildOutfit(garments, { status: 'saved' }), indexById(garments)),
        ).toEqual({ status, count });
    });
});
