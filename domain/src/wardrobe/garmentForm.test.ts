import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { buildAnalysis } from '../../../dev/testing/factories/wardrobeFactories';
import type { Garment } from '../garments/garment';
import { createDraft } from './drafts';
import { createEditChanges } from './garmentChanges';
import {
    createFormValues,
    EMPTY_FORM_VALUES,
    getAnalysisValues,
    resolveFields,
    type GarmentFormValues,
} from './garmentForm';
import { createPhoto } from './photoEdits';

const analysisValues = getAnalysisValues(buildAnalysis());

function resolveForm(values: Partial<GarmentFormValues>) {
    return resolveFields({ ...EMPTY_FORM_VALUES, ...values }, 'en');
}

function typeName(typedName: string): Partial<GarmentFormValues> {
    return { typedName, isNameEdited: true };
}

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

describe('resolveFields', () => {
    it('fills type, colour, material and the type’s defaults from the name', () => {
        expect(resolveForm(typeName('navy wool blazer'))).toMatchObject({
            type: 'blazer',
            category: 'outer',
            colours: ['navy'],
            material: 'wool',
            formality: 4,
        });
    });

    it('keeps a chosen value over the name and the analysis', () => {
        const values = { ...analysisValues, ...typeName('navy blazer') };

        expect(resolveForm({ ...values, chosen: { colours: ['red'] } }).colours).toEqual(['red']);
    });

    it('keeps what the user typed when an analysis arrives, and fills the rest', () => {
        expect(resolveForm({ ...typeName('linen shirt'), ...analysisValues })).toMatchObject({
            name: 'linen shirt',
            type: 'shirt',
            material: 'linen',
            colours: ['burgundy'],
            estimatedFields: ['care'],
        });
    });

    it('suggests a name that follows a correction and states no estimated material', () => {
        expect(resolveForm({ ...analysisValues, chosen: { type: 'cardigan' } }).name).toBe(
            'Burgundy cardigan',
        );
    });

    it('revises the estimates, but not the colour, when the type is corrected', () => {
        expect(resolveForm({ ...analysisValues, chosen: { type: 'jeans' } })).toMatchObject({
            material: 'denim',
            care: [],
            colours: ['burgundy'],
        });
    });

    it('keeps an estimate marked when the edited name only repeats it', () => {
        const fields = resolveForm({ ...analysisValues, ...typeName('Gran’s wool jumper') });

        expect(fields.estimatedFields).toContain('material');
    });

    it('never lets an analysis replace a saved value that is not an estimate', () => {
        const garment = buildGarment({
            type: 'cardigan',
            fit: 'slim',
            material: 'silk',
            estimatedFields: ['material'],
        });
        const values = { ...createFormValues(garment, [], 'en'), ...analysisValues };

        expect(resolveForm(values)).toMatchObject({
            type: 'cardigan',
            fit: 'slim',
            material: 'wool',
        });
    });

    it('has no type for a draft that was not analysed', () => {
        expect(resolveForm(createFormValues(createDraft('a', 'a', 1), [], 'en')).type).toBeNull();
    });
});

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
        const [[, fields]] = editGarment(garment, { chosen: { type: 'jeans' } }) as [
            [string, object],
        ];

        expect(fields).toEqual({
            type: 'jeans',
            category: 'bottom',
            formality: 2,
            wearsPerWash: 6,
        });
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
