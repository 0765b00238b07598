import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import type { Garment } from '../garments/garment';
import { createEditChanges } from './garmentChanges';
import { createFormValues, type GarmentFormValues } from './garmentForm';
import { createPhoto } from './photoEdits';

function editGarment(
    garment: Garment,
    edits: Partial<GarmentFormValues>,
    siblingIds: string[] = [],
) {
    const photos = ['front', 'back'].map((id) => createPhoto(id, garment.id, 1));
    const initialValues = createFormValues({ ...garment, coverPhotoId: 'front' }, photos, 'en');
    const chosen = { ...initialValues.chosen, ...edits.chosen };
    return createEditChanges(
        { garmentId: garment.id, initialValues, values: { ...initialValues, ...edits, chosen } },
        { garment, siblingIds, language: 'en', now: 9 },
    ).map(({ id, fields }) => [id, fields]);
}

describe('createEditChanges', () => {
    it('writes nothing for an untouched form', () => {
        expect(editGarment(buildGarment({ name: 'Wool shirt', price: 49.9 }), {})).toEqual([]);
    });

    it('writes only the changed fields', () => {
        const garment = buildGarment();

        expect(editGarment(garment, { priceText: '49,90' })).toEqual([
            [garment.id, { price: 49.9 }],
        ]);
    });

    it('keeps a warmth that the user set when the type changes', () => {
        const garment = buildGarment({ warmth: 5 });

        expect(editGarment(garment, { chosen: { type: 'jeans' } })).toEqual([
            [garment.id, { type: 'jeans', category: 'bottom', formality: 2, wearsPerWash: 6 }],
        ]);
    });

    it('makes the next photo the cover when the cover is removed', () => {
        const garment = buildGarment();

        expect(editGarment(garment, { photos: [createPhoto('back', garment.id, 1)] })).toEqual([
            [garment.id, { coverPhotoId: 'back' }],
            ['front', { deletedAt: 9 }],
        ]);
    });

    it('gives the other pieces of a batch the attributes but not the cover', () => {
        const garment = buildGarment({ type: 'socks' });
        const edits = { chosen: { material: 'wool' }, coverPhotoId: 'back' } as const;

        expect(editGarment(garment, edits, ['sibling'])).toEqual([
            [garment.id, { material: 'wool', coverPhotoId: 'back' }],
            ['sibling', { material: 'wool' }],
        ]);
    });
});
