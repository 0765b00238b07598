import type { GarmentAnalysis } from '../contracts/vision';
import type { Language } from '../core/language';
import { createGarment, type Garment } from '../garments/garment';
import { getTypeDefaults } from '../garments/garmentTypes';
import { chooseGeneralNoun, suggestFactualName } from './factualName';

/** The schema requires a type, so a draft holds one that means nothing while its name is empty. */
export function createDraft(id: string, coverPhotoId: string, createdAt: number): Garment {
    return createGarment({ id, createdAt, coverPhotoId, name: '', type: 'tShirt', isDraft: true });
}

/** Whether nothing is known about the garment but its photo. */
export function isBlankDraft({ isDraft, name }: Garment): boolean {
    return isDraft && name === '';
}

export function getDraftFields(analysis: GarmentAnalysis, language: Language): Partial<Garment> {
    const { typeCandidates, cutouts, ...attributes } = analysis;
    return {
        ...attributes,
        ...getTypeDefaults(attributes.type),
        name: suggestFactualName(attributes, chooseGeneralNoun(typeCandidates), language),
    };
}
