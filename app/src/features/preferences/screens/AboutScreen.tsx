import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { ListRow } from '../../../components/core/ListRow';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { LapelMark } from '../../../components/illustrations/LapelMark';
import { SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { ATTRIBUTIONS } from '../attributions';
import { LegalLinks } from '../components/LegalLinks';
import { SettingsGroup } from '../components/SettingsGroup';
import { useOpenUrl } from '../useOpenUrl';

export function AboutScreen(): ReactElement {
    const { t } = useTranslation('preferences');
    const colours = useColours();
    const openUrl = useOpenUrl();
    const version = Constants.expoConfig?.version;
    return (
        <Screen header={<StackHeader title={t('about.title')} />}>
            <Card colour="primaryContainer" style={styles.brand}>
                <LapelMark size={72} colour={colours.primary} />
                <Text variant="title">Lapel</Text>
                {version !== undefined && (
                    <Text variant="label" colour="textSecondary">
                        {t('about.version', { version })}
                    </Text>
                )}
                <LegalLinks />
            </Card>
            {(['data', 'models', 'design'] as const).map((group) => (
                <SettingsGroup key={group} title={t(`about.${group}`)}>
                    {ATTRIBUTIONS[group].map(({ name, attribution, url }) => (
                        <ListRow
                            key={name}
                            title={name}
                            subtitle={attribution}
                            onPress={() => openUrl(url)}
                        />
                    ))}
                </SettingsGroup>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
});
