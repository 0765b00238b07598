import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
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
    const sources = [
        { icon: 'camera-outline', label: t('takePhotos'), onPress: onCamera },
        { icon: 'image-outline', label: t('chooseFromLibrary'), onPress: onLibrary },
    ] as const;
    return (
        <View style={styles.row}>
            {leading}
            {sources.map(({ icon, label, onPress }) => (
                <Card
                    key={icon}
                    colour="primaryContainer"
                    accessibilityLabel={label}
                    onPress={onPress}
                    style={styles.card}
                >
                    <Icon name={icon} size={32} colour="primary" />
                    <Text variant="label" weight="medium" colour="primary" isCentred>
                        {label}
                    </Text>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    card: {
        flex: 1,
        minHeight: SOURCE_BUTTON_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
});
