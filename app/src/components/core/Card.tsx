import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColourToken } from '../../styles/colours';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { Touchable } from './Touchable';

interface CardProps {
    children: ReactNode;
    colour?: ColourToken;
    /** A pressable card must not contain another control. */
    onPress?(): void;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Card({
    children,
    colour = 'surface',
    onPress,
    accessibilityLabel,
    style,
}: CardProps): ReactElement {
    const cardStyle = [styles.card, { backgroundColor: useColours()[colour] }, style];
    return onPress === undefined ? (
        <View style={cardStyle}>{children}</View>
    ) : (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.card },
});
