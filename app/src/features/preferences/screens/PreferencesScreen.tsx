import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { StackHeader } from '../../../components/core/Header';
import { ListRow } from '../../../components/core/ListRow';
import { Screen } from '../../../components/core/Screen';
import { useLabels } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { useColours } from '../../../styles/theme';
import { useSignOut } from '../../auth/useSignOut';
import { PlanSummaryCard } from '../../subscription/components/PlanSummaryCard';
import { useProfile } from '../../sync/syncHooks';
import { ConsentRow, CONSENTS } from '../components/ConsentCard';
import { LanguageRow } from '../components/LanguageRow';
import { SettingsGroup } from '../components/SettingsGroup';
import { TemperatureRow } from '../components/TemperatureRow';
import { ExportSheet } from '../export/ExportSheet';
import { useProfileUpdate } from '../useProfileUpdate';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>): ReactElement {
    const { t } = useTranslation(['preferences', 'auth']);
    const colours = useColours();
    const labels = useLabels();
    const profile = useProfile();
    const changeProfile = useProfileUpdate();
    const email = useAppSelector((state) => state.session.owner?.email);
    const [isExportOpen, setIsExportOpen] = useState(false);
    const signOut = useSignOut();

    return (
        <Screen header={<StackHeader title={t('title')} />}>
            <PlanSummaryCard />
            <SettingsGroup title={t('sections.style')}>
                <ListRow
                    icon="palette-outline"
                    title={t('style.title')}
                    subtitle={profile.styleTags.map((tag) => labels.styleTags[tag]).join(' · ')}
                    onPress={() => navigation.navigate('StylePreferences')}
                />
                <ListRow
                    icon="cards-outline"
                    title={t('styleSwipe.title')}
                    subtitle={t('styleSwipe.subtitle')}
                    onPress={() => navigation.navigate('StyleSwipe')}
                />
            </SettingsGroup>
            <SettingsGroup title={t('sections.privacy')}>
                {CONSENTS.map((consent) => (
                    <ConsentRow key={consent} consent={consent} onChange={changeProfile} />
                ))}
                <ListRow
                    icon="shield-lock-outline"
                    title={t('consent.title')}
                    onPress={() => navigation.navigate('Consent')}
                />
            </SettingsGroup>
            <SettingsGroup title={t('sections.general')}>
                <LanguageRow onChange={changeProfile} />
                <TemperatureRow onChange={changeProfile} />
                <ListRow
                    icon="map-marker-outline"
                    title={t('homeCity')}
                    value={profile.homeLocation?.name ?? t('notSet')}
                    onPress={() => navigation.navigate('HomeCity')}
                />
                <ListRow
                    icon="information-outline"
                    title={t('about.title')}
                    onPress={() => navigation.navigate('About')}
                />
            </SettingsGroup>
            <SettingsGroup title={t('sections.account')}>
                <ListRow
                    icon="export-variant"
                    title={t('export.title')}
                    subtitle={t('export.subtitle')}
                    onPress={() => setIsExportOpen(true)}
                />
                <ListRow
                    icon="logout"
                    title={t('auth:signOut.action')}
                    subtitle={email}
                    trailing={signOut.isPending && <ActivityIndicator color={colours.primary} />}
                    onPress={() => signOut.run()}
                />
                <ListRow
                    icon="trash-can-outline"
                    title={t('deletion.title')}
                    isDestructive
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </SettingsGroup>
            {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
        </Screen>
    );
}
