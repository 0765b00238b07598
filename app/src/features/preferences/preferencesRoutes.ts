import type { Consent } from '@lapel/domain/contracts/contract';

import type { Routes } from '../../navigation/routes';
import { AboutScreen } from './screens/AboutScreen';
import { ConsentScreen } from './screens/ConsentScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PreferencesScreen } from './screens/PreferencesScreen';
import { StylePreferencesScreen } from './screens/StylePreferencesScreen';

export type PreferencesParams = {
    Preferences: undefined;
    StylePreferences: undefined;
    /** Explains `consents`, lets the user allow them, and returns. Without params, explains both. */
    Consent: { consents: readonly Consent[] } | undefined;
    About: undefined;
    DeleteAccount: undefined;
};

export const preferencesRoutes: Routes<PreferencesParams> = {
    Preferences: PreferencesScreen,
    StylePreferences: StylePreferencesScreen,
    Consent: ConsentScreen,
    About: AboutScreen,
    DeleteAccount: DeleteAccountScreen,
};
