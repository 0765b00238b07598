import { getAvailability } from '@lapel/domain/history/availability';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { Icon } from '../../../components/core/Icon';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { selectSavedOutfits } from '../historySelectors';
import { OutfitGrid } from './OutfitGrid';

const ENTRY_POINTS = [
    { key: 'build', icon: 'hanger', route: 'Builder' },
    { key: 'swipe', icon: 'cards-outline', route: 'StyleSwipe' },
] as const;

export function SavedOutfits(): ReactElement {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const outfits = useAppSelector(selectSavedOutfits);
    const garmentsById = useAppSelector(selectGarmentsById);
    const isLargeText = useIsLargeText();
    const [isReadyOnly, setIsReadyOnly] = useState(false);
    const readyOutfits = outfits.filter(
        (outfit) => getAvailability(outfit, garmentsById).status === 'ready',
    );

    const header = (
        <View style={styles.header}>
            <View style={[styles.entryPoints, !isLargeText && styles.row]}>
                {ENTRY_POINTS.map(({ key, icon, route }) => (
                    <Card
                        key={key}
                        accessibilityLabel={t(`${key}.title`)}
                        onPress={() => navigation.navigate(route)}
                        style={[styles.entryPoint, !isLargeText && styles.column]}
                    >
                        <Icon name={icon} colour="primary" />
                        <Text variant="label" weight="semiBold" style={styles.entryTitle}>
                            {t(`${key}.title`)}
                        </Text>
                        <Text variant="caption" colour="textSecondary">
                            {t(`${key}.subtitle`)}
                        </Text>
                    </Card>
                ))}
            </View>
            {outfits.length > 0 && (
                <ChipGroup>
                    <Chip
                        label={t('saved.all', { count: outfits.length })}
                        isSelected={!isReadyOnly}
                        onPress={() => setIsReadyOnly(false)}
                    />
                    <Chip
                        label={t('saved.ready', { count: readyOutfits.length })}
                        isSelected={isReadyOnly}
                        onPress={() => setIsReadyOnly(true)}
                    />
                </ChipGroup>
            )}
        </View>
    );

    const emptyView =
        outfits.length === 0 ? (
            <StateView
                artwork={[
                    ['skirt', 'rust'],
                    ['blazer', 'navy'],
                    ['boots', 'brown'],
                ]}
                title={t('saved.emptyTitle')}
                message={t('saved.emptyMessage')}
            />
        ) : (
            <StateView
                artwork="washing-machine"
                title={t('saved.noneReadyTitle')}
                message={t('saved.noneReadyMessage')}
                action={{
                    label: t('saved.openLaundry'),
                    onPress: () => navigation.navigate('Tabs', { screen: 'Laundry' }),
                }}
            />
        );

    return (
        <OutfitGrid
            hasAvailability
            outfits={isReadyOnly ? readyOutfits : outfits}
            header={header}
            emptyView={emptyView}
            onPress={({ id }) => navigation.navigate('Outfit', { outfitId: id })}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    entryPoints: { gap: SPACING.md },
    entryPoint: { gap: 0, padding: SPACING.md },
    entryTitle: { marginTop: SPACING.xs },
});
