import type { Language } from '../core/language';
import { MAX_REQUEST_LENGTH } from '../core/limits';
import type { IsoDate } from '../core/primitives';
import { type Garment, isInWardrobe } from '../garments/garment';
import { findMentions } from './interpretation/mentions';
import { findOccasion } from './interpretation/occasion';
import { createNameIndex, isNameWord, markNamedGarments } from './interpretation/ownPieces';
import { resolvePieces } from './interpretation/pieces';
import { findFormality, findWarmth } from './interpretation/shifts';
import { findDayOffset, findDayPart } from './interpretation/time';
import { matchTerms } from './matching/matchTerms';
import { splitWords } from './matching/words';
import type { OutfitRequest } from './outfitRequest';
import { GARMENT_VOCABULARIES } from './vocabulary/vocabularies';

export interface RequestContext {
    language: Language;
    /** The date that "tomorrow" and weekdays are counted from. */
    today: IsoDate;
    /** The pieces that the text may name, in any laundry state. */
    garments: readonly Garment[];
}

/** Reads a typed or dictated request. Text that it does not understand leaves the fields empty. */
export function parseOutfitRequest(text: string, context: RequestContext): OutfitRequest {
    const { language, today } = context;
    const garments = context.garments.filter(isInWardrobe);
    const nameIndex = createNameIndex(garments, language);
    const vocabularyTerms = matchTerms(splitWords(text.slice(0, MAX_REQUEST_LENGTH)), {
        language,
        kind: 'request',
        isCorrectable: (word) => !isNameWord(nameIndex, word),
    });
    const terms = markNamedGarments(vocabularyTerms, nameIndex);
    const occasion = findOccasion(terms);
    const mentions = findMentions(terms, GARMENT_VOCABULARIES[language].isAdjectiveFirst);
    return {
        occasion: occasion?.value ?? null,
        dayOffset: findDayOffset(terms, today, occasion),
        dayPart: findDayPart(terms, occasion),
        formality: findFormality(terms),
        warmth: findWarmth(terms),
        ...resolvePieces(mentions, garments, language, occasion?.value ?? null),
    };
}
