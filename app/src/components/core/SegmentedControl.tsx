import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    segments: readonly { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
    segments,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const colours = useColours();
    const isLargeText = useIsLargeText();
    return (
        <View
            role="tablist"
            style={[
                styles.track,
                isLargeText && styles.wrapped,
                { backgroundColor: colours.primaryContainer },
            ]}
        >
            {segments.map((segment) => {
                const isSelected = segment.value === value;
                return (
                    <Touchable
                        key={segment.value}
                        role="tab"
                        aria-selected={isSelected}
                        style={styles.target}
                        onPress={() => {
                            playSelectionHaptic();
                            onChange(segment.value);
                        }}
                    >
                        <View
                            style={[
                                styles.segment,
                                isSelected && { backgroundColor: colours.background },
                            ]}
                        >
                            <Text
                                variant="label"
                                weight="medium"
                                colour={isSelected ? 'primary' : 'textSecondary'}
                                isCentred
                            >
                                {segment.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.control },
    wrapped: { flexWrap: 'wrap' },
    target: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: TOUCH_TARGET_SIZE,
        paddingVertical: SPACING.xs,
    },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm,
        borderRadius: RADIUS.control - 3,
    },
});
