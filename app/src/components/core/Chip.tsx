import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    /** Without it, the chip is a plain tag. */
    onPress?(): void;
    /** Makes the chip a checkbox that turns violet when selected. */
    isSelected?: boolean;
    isTonal?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
    accessibilityLabel?: string;
}

export function Chip({
    label,
    onPress,
    isSelected,
    isTonal,
    icon,
    trailingIcon,
    accessibilityLabel = label,
}: ChipProps): ReactElement {
    const colours = useColours();
    const isLargeText = useIsLargeText();
    const unselectedColour = isTonal ? 'primary' : 'text';
    const contentColour = isSelected ? 'onPrimary' : unselectedColour;
    const pill = (
        <View
            style={[
                styles.pill,
                { borderColor: colours.chipOutline },
                isTonal && {
                    backgroundColor: colours.primaryContainer,
                    borderColor: colours.primaryContainer,
                },
                isSelected && { backgroundColor: colours.primary, borderColor: colours.primary },
            ]}
        >
            {icon && <Icon name={icon} size={18} colour={contentColour} />}
            <Text
                variant="label"
                weight="medium"
                colour={contentColour}
                numberOfLines={isLargeText ? 2 : 1}
                style={styles.label}
            >
                {label}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={16} colour={contentColour} />}
        </View>
    );
    if (onPress === undefined) {
        return <View style={styles.target}>{pill}</View>;
    }
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            style={styles.target}
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
        >
            {pill}
        </Touchable>
    );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({
    children,
    isCentred,
}: {
    children: ReactNode;
    isCentred?: boolean;
}): ReactElement {
    return <View style={[styles.group, isCentred && styles.centred]}>{children}</View>;
}

/** One scrolling line of chips that runs under the screen's side padding. */
export function ChipRow({
    children,
    ref,
}: {
    children: ReactNode;
    ref?: Ref<ScrollView>;
}): ReactElement {
    return (
        <ScrollView
            ref={ref}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.rowContent}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        maxWidth: 280,
        justifyContent: 'center',
        paddingVertical: SPACING.xs,
    },
    pill: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderRadius: RADIUS.full,
    },
    label: { flexShrink: 1 },
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    centred: { justifyContent: 'center' },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    rowContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
