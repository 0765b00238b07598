import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';

export const SOURCE_BUTTON_HEIGHT = 112;

interface SourceButtonsProps {
    onCamera(): void;
    onLibrary(): void;
    leading?: ReactNode;
}

/** The two sources of a photo. */
export function SourceButtons({ onCamera, onLibrary, leading }: SourceButtonsProps): ReactElement {
    const { t } = useTranslation('photos');
    const isStacked = useIsLargeText();
    const sources = [
        { icon: 'camera-outline', label: t('takePhotos'), onPress: onCamera },
        { icon: 'image-outline', label: t('chooseFromLibrary'), onPress: onLibrary },
    ] as const;
    return (
        <View style={isStacked ? styles.column : styles.row}>
            {leading}
            {sources.map(({ icon, label, onPress }) => (
                <Card
                    key={icon}
                    colour="primaryContainer"
                    accessibilityLabel={label}
                    onPress={onPress}
                    style={isStacked ? styles.stackedCard : styles.card}
                >
                    <Icon name={icon} size={32} colour="primary" />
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
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    column: { gap: SPACING.sm },
    stackedCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    label: { flexShrink: 1 },
    card: {
        flex: 1,
        minHeight: SOURCE_BUTTON_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
});
