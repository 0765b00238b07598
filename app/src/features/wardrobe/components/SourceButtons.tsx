import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';

export const SOURCE_BUTTONS_HEIGHT = 112;

interface SourceButtonsProps {
    onCamera(): void;
    onLibrary(): void;
    /** A square of `SOURCE_BUTTONS_HEIGHT`, beside which the buttons are stacked. */
    leading?: ReactElement;
}

/** The two sources of a photo. */
export function SourceButtons({ onCamera, onLibrary, leading }: SourceButtonsProps): ReactElement {
    const { t } = useTranslation('photos');
    const isLargeText = useIsLargeText();
    const isStacked = isLargeText || leading !== undefined;
    const sources = [
        { icon: 'camera-outline', label: t('takePhotos'), onPress: onCamera },
        { icon: 'image-outline', label: t('chooseFromLibrary'), onPress: onLibrary },
    ] as const;
    return (
        <View style={isLargeText ? styles.column : styles.row}>
            {leading}
            <View style={[isStacked ? styles.column : styles.row, !isLargeText && styles.fill]}>
                {sources.map(({ icon, label, onPress }) => (
                    <Card
                        key={icon}
                        colour="primaryContainer"
                        accessibilityLabel={label}
                        onPress={onPress}
                        style={isStacked ? styles.stackedCard : styles.card}
                    >
                        <Icon name={icon} size={isStacked ? 24 : 32} colour="primary" />
                        <Text
                            variant="label"
                            weight="medium"
                            colour="primary"
                            isCentred={!isStacked}
                            style={styles.label}
                        >
                            {label}
                        </Text>
                    </Card>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', gap: SPACING.sm },
    column: { gap: SPACING.sm },
    card: {
        flex: 1,
        minHeight: SOURCE_BUTTONS_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    stackedCard: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
    label: { flexShrink: 1 },
});
