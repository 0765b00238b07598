import { type Language, languageSchema } from '@lapel/domain/core/language';
import { getLabels } from '@lapel/domain/labels/labels';
import { getLocales } from 'expo-localization';

import { selectStoredProfile } from '../features/sync/syncSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';

/** The first of the phone's preferred languages that the app speaks. */
export const SYSTEM_LANGUAGE: Language =
    getLocales()
        .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
        .find((language) => language !== undefined) ?? 'en';

export function selectLanguage(state: RootState): Language {
    return selectStoredProfile(state)?.language ?? state.device.language ?? SYSTEM_LANGUAGE;
}

export function useLanguage(): Language {
    return useAppSelector(selectLanguage);
}

/** Names of garment types, colours, materials and so on in the current language. */
export function useLabels(): ReturnType<typeof getLabels> {
    return getLabels(useLanguage());
}
