import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';

interface WeatherMessageProps {
    icon: IconName;
    title: string;
    message: string;
    /** The next action. */
    children: ReactNode;
}

/** The weather card when it has no forecast to show. */
export function WeatherMessage({
    icon,
    title,
    message,
    children,
}: WeatherMessageProps): ReactElement {
    const isStacked = useIsLargeText();
    return (
        <Card style={styles.card}>
            <View style={isStacked ? styles.stack : styles.row}>
                <Icon name={icon} size={32} colour="primary" />
                <View style={!isStacked && styles.texts}>
                    <Text weight="semiBold">{title}</Text>
                    <Text variant="label" colour="textSecondary">
                        {message}
                    </Text>
                </View>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    stack: { gap: SPACING.sm },
    texts: { flex: 1 },
});
