import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import { buildAnalysis } from '../../../dev/testing/factories/wardrobeFactories';
import type { Garment } from '../garments/garment';
import type { GarmentType } from '../garments/garmentTypes';
import { createDraft, getDraftFields } from './drafts';
import {
    createFormValues,
    EMPTY_FORM_VALUES,
    type GarmentFormValues,
    getAnalysisValues,
    resolveFields,
} from './garmentForm';

const analysisValues = getAnalysisValues(buildAnalysis());

function resolveForm(values: Partial<GarmentFormValues>) {
    return resolveFields({ ...EMPTY_FORM_VALUES, ...values }, 'en');
}

function typeName(typedName: string): Partial<GarmentFormValues> {
    return { typedName, isNameEdited: true };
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

describe('the name of a piece whose type is an estimate', () => {
    function buildUnsureAnalysis(...typeCandidates: [GarmentType, ...GarmentType[]]) {
        const estimatedFields: Garment['estimatedFields'] = ['type', 'material'];
        return buildAnalysis({ type: typeCandidates[0], typeCandidates, estimatedFields });
    }

    const shoeAnalysis = buildUnsureAnalysis('boots', 'loafers', 'bag');
    const shoeValues = getAnalysisValues(shoeAnalysis);

    it('states only the category that the likeliest types share', () => {
        expect(resolveForm(shoeValues).name).toBe('Burgundy shoes');
    });

    it('states no category where the likeliest types differ in it', () => {
        const values = getAnalysisValues(buildUnsureAnalysis('skirt', 'tankTop', 'shorts'));

        expect(resolveForm(values).name).toBe('Burgundy piece');
    });

    it('states the type once the user confirms it', () => {
        expect(resolveForm({ ...shoeValues, chosen: { type: 'boots' } }).name).toBe(
            'Burgundy boots',
        );
    });

    it('does not change the type when the user adds to it', () => {
        expect(
            resolveForm({ ...shoeValues, ...typeName('Burgundy shoes from Rome') }),
        ).toMatchObject({
            type: 'boots',
            estimatedFields: expect.arrayContaining(['type']),
        });
    });

    it('sets the type when the user types one', () => {
        expect(resolveForm({ ...shoeValues, ...typeName('running shoes') }).type).toBe(
            'runningShoes',
        );
    });

    it('is general in an imported draft too', () => {
        expect(getDraftFields(shoeAnalysis, 'en').name).toBe('Burgundy shoes');
    });

    it.each([
        ['Burgundy shoes', 'Burgundy loafers'],
        ['Burgundy piece', 'Burgundy loafers'],
        ['Burgundy boots', 'Burgundy loafers'],
        ['Dancing shoes', 'Dancing shoes'],
    ])('opens as "%s" and is "%s" once the user picks loafers', (name, expected) => {
        const garment = buildGarment({ ...getDraftFields(shoeAnalysis, 'en'), name });
        const values = createFormValues(garment, [], 'en');

        expect(resolveForm(values).name).toBe(name);
        expect(resolveForm({ ...values, chosen: { ...values.chosen, type: 'loafers' } }).name).toBe(
            expected,
        );
    });
});
