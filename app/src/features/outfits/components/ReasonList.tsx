import type { Factor, Reason } from '@lapel/domain/outfits/outfit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';

const FACTOR_ICONS: Record<Factor, IconName> = {
    weather: 'thermometer',
    colour: 'palette-outline',
    proportion: 'human',
    layers: 'layers-outline',
    texture: 'texture-box',
    plan: 'calendar-check-outline',
    affinity: 'link-variant',
    taste: 'heart-outline',
    rotation: 'history',
};

export function ReasonList({ reasons }: { reasons: readonly Reason[] }): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <View role="list" style={styles.list}>
            {reasons.map(({ factor, text }) => (
                <View key={text} role="listitem" style={styles.reason}>
                    <View style={isLargeText && styles.largeTextIcon}>
                        <Icon name={FACTOR_ICONS[factor]} size={20} colour="primary" />
                    </View>
                    <Text variant="label" style={styles.text}>
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.md },
    reason: { flexDirection: 'row', gap: SPACING.md },
    largeTextIcon: { marginTop: SPACING.sm },
    text: { flex: 1 },
});
