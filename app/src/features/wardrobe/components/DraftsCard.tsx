import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { ImportProgressView } from '../../photos/components/ImportProgressView';
import { selectDrafts } from '../../photos/importSelectors';
import { GarmentThumbnail } from './GarmentThumbnail';

/** Leads to the imported pieces that await review. Renders nothing without any. */
export function DraftsCard(): ReactElement | null {
    const { t } = useTranslation('wardrobe');
    const navigation = useNavigation();
    const drafts = useAppSelector(selectDrafts);
    if (drafts[0] === undefined) {
        return null;
    }
    return (
        <Card onPress={() => navigation.navigate('Drafts')} style={styles.card}>
            <View style={styles.row}>
                <GarmentThumbnail garment={drafts[0]} size={44} />
                <Text weight="medium" style={styles.title}>
                    {t('drafts.toReview', { count: drafts.length })}
                </Text>
                <Icon name="chevron-right" colour="textSecondary" />
            </View>
            <ImportProgressView />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.md, marginHorizontal: SPACING.xs, marginBottom: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
});
