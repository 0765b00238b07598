import { countPackedRows, type PackingSection } from '@lapel/domain/trips/packingList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/core/ProgressBar';
import { Text } from '../../../components/core/Text';
import { SPACING } from '../../../styles/metrics';

export function PackingProgress({ sections }: { sections: PackingSection[] }): ReactElement {
    const { t } = useTranslation('trips');
    const { packedCount, rowCount } = countPackedRows(sections);
    const isComplete = packedCount === rowCount;
    const label = isComplete
        ? t('packing.allPacked')
        : t('packing.progress', { packedCount, rowCount });
    return (
        <View style={styles.row}>
            <Text variant="label" weight="semiBold" style={styles.label}>
                {label}
            </Text>
            <ProgressBar
                label={label}
                progress={packedCount / rowCount}
                colour={isComplete ? 'ratingGreen' : 'primary'}
                style={styles.bar}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    label: { flexShrink: 1 },
    bar: { flex: 1, minWidth: 64 },
});
