import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import {
    applyChange,
    createDocument,
    deleteDocument,
    invertChange,
    updateDocument,
} from './change';

const garment = buildGarment({ name: 'Oxford shirt' });
const markDirty = updateDocument(
    'garments',
    garment.id,
    { laundryState: 'dirty' },
    { laundryState: 'clean' },
);

describe('applyChange', () => {
    it('does not create over a live document', () => {
        expect(
            applyChange(garment, createDocument('garments', { ...garment, name: 'Other' })),
        ).toBe(garment);
    });

    it('creates over a tombstone', () => {
        expect(
            applyChange({ ...garment, deletedAt: 5 }, createDocument('garments', garment)),
        ).toEqual(garment);
    });

    it('does not create a document by updating it', () => {
        expect(applyChange(undefined, markDirty)).toBeUndefined();
    });

    it('skips an update whose precondition fails', () => {
        const wornGarment = { ...garment, laundryState: 'worn' };

        expect(applyChange(wornGarment, markDirty)).toBe(wornGarment);
    });
});

describe('invertChange', () => {
    it.each([
        ['an update', markDirty],
        ['a deletion', deleteDocument('garments', garment.id, 5)],
    ])('restores the document after %s', (_description, change) => {
        expect(
            applyChange(applyChange(garment, change), invertChange(garment, change, 9)!),
        ).toEqual(garment);
    });

    it('deletes a created document', () => {
        const undoChange = invertChange(undefined, createDocument('garments', garment), 9)!;

        expect(applyChange(garment, undoChange)?.deletedAt).toBe(9);
    });

    it('leaves a document that has moved on since', () => {
        const washingGarment = { ...garment, laundryState: 'washing' };

        expect(applyChange(washingGarment, invertChange(garment, markDirty, 9)!)).toBe(
            washingGarment,
        );
    });
});
