import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '../../../components/core/Stepper';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

interface CountRowProps {
    question: string;
    garmentName: string;
    count: number;
    maxCount: number;
    onChange(count: number): void;
}

/** Asks, under a ticked batch, how many of its pieces are meant. */
export function CountRow({
    question,
    garmentName,
    count,
    maxCount,
    onChange,
}: CountRowProps): ReactElement {
    const backgroundColor = useColours().surface;
    const isLargeText = useIsLargeText();
    return (
        <View style={[styles.panel, !isLargeText && styles.row, { backgroundColor }]}>
            <Text variant="label" weight="medium" style={styles.question}>
                {question}
            </Text>
            <Stepper label={garmentName} value={count} min={1} max={maxCount} onChange={onChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        gap: SPACING.sm,
        marginBottom: SPACING.sm,
        padding: SPACING.sm,
        paddingLeft: SPACING.lg,
        borderRadius: RADIUS.card,
    },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    question: { flexShrink: 1 },
});
