import type { Language } from '../../core/language';
import { DE_GARMENTS } from './de/garments';
import { DE_REQUESTS } from './de/requests';
import { EN_GARMENTS } from './en/garments';
import { EN_REQUESTS } from './en/requests';
import { ES_GARMENTS } from './es/garments';
import { ES_REQUESTS } from './es/requests';
import { FR_GARMENTS } from './fr/garments';
import { FR_REQUESTS } from './fr/requests';
import { IT_GARMENTS } from './it/garments';
import { IT_REQUESTS } from './it/requests';
import type { GarmentVocabulary, RequestVocabulary } from './vocabulary';

export const GARMENT_VOCABULARIES: Record<Language, GarmentVocabulary> = {
    en: EN_GARMENTS,
    fr: FR_GARMENTS,
    es: ES_GARMENTS,
    de: DE_GARMENTS,
    it: IT_GARMENTS,
};

export const REQUEST_VOCABULARIES: Record<Language, RequestVocabulary> = {
    en: EN_REQUESTS,
    fr: FR_REQUESTS,
    es: ES_REQUESTS,
    de: DE_REQUESTS,
    it: IT_REQUESTS,
};
