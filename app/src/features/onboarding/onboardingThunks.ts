import { createProfile, type Profile, PROFILE_ID } from '@lapel/domain/profile/profile';
import { createDocument, updateDocument } from '@lapel/domain/sync/change';
import { getLocales } from 'expo-localization';

import { selectLanguage } from '../../i18n/useLanguage';
import type { AppThunk } from '../../store/types';
import { selectStoredProfile } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';

/**
 * Creates the profile with the first answer. If another phone has finished onboarding meanwhile,
 * the server skips both the creation and the update.
 */
export function saveOnboardingAnswer(fields: Partial<Profile>): AppThunk {
    return (dispatch, getState, { services }) => {
        const changes = [updateDocument('profiles', PROFILE_ID, fields, { onboardedAt: null })];
        if (selectStoredProfile(getState()) === undefined) {
            const profile: Profile = {
                ...createProfile(selectLanguage(getState()), services.clock.now()),
                temperatureUnit: getLocales()[0].temperatureUnit ?? 'celsius',
            };
            changes.unshift(createDocument('profiles', profile));
        }
        dispatch(commitChanges(changes));
    };
}

export function completeOnboarding(): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(saveOnboardingAnswer({ onboardedAt: services.clock.now() }));
    };
}
