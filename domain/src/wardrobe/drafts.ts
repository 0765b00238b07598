import type { GarmentAnalysis } from '../contracts/vision';
import type { Language } from '../core/language';
import { createGarment, type Garment } from '../garments/garment';
import { getTypeDefaults } from '../garments/garmentTypes';
import { suggestGarmentName, type NamedAttributes } from '../labels/garmentName';

/** The schema requires a type, so a draft holds one that means nothing while its name is empty. */
export function createDraft(id: string, coverPhotoId: string, createdAt: number): Garment {
    return createGarment({ id, createdAt, coverPhotoId, name: '', type: 'tShirt', isDraft: true });
}

/** Whether nothing is known about the garment but its photo. */
export function isBlankDraft({ isDraft, name }: Garment): boolean {
    return isDraft && name === '';
}

/** A name cannot be marked as an estimate, so it leaves out an estimated material. */
export function suggestFactualName(
    attributes: NamedAttributes & Pick<Garment, 'estimatedFields'>,
    language: Language,
): string {
    const material = attributes.estimatedFields.includes('material') ? null : attributes.material;
    return suggestGarmentName({ ...attributes, material }, language);
}

export function getDraftFields(analysis: GarmentAnalysis, language: Language): Partial<Garment> {
    const { typeCandidates, cutouts, ...attributes } = analysis;
    return {
        ...attributes,
        ...getTypeDefaults(attributes.type),
        name: suggestFactualName(attributes, language),
    };
}
