import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColourToken } from '../../styles/colours';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    tonal: { background: 'primaryContainer', foreground: 'primary' },
    danger: { background: 'errorContainer', foreground: 'error' },
    text: { background: null, foreground: 'primary' },
    dangerText: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColourToken | null; foreground: ColourToken }>;

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    /** A pill for headers and cards. Text buttons are always compact. */
    isCompact?: boolean;
    isPending?: boolean;
    isDisabled?: boolean;
    /** Replaces `label` for screen readers where several buttons share one label. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isPending = false,
    isDisabled = false,
    accessibilityLabel = label,
    style,
}: ButtonProps): ReactElement {
    const colours = useColours();
    const { background, foreground } = VARIANTS[variant];
    const contentColour = isDisabled ? 'textSecondary' : foreground;
    const isSmall = isCompact || background === null;
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isPending}
            disabled={isDisabled || isPending}
            onPress={() => onPress()}
            style={[
                styles.button,
                isSmall && styles.compact,
                background === null
                    ? styles.text
                    : { backgroundColor: colours[isDisabled ? 'disabledSurface' : background] },
                style,
            ]}
        >
            {isPending ? (
                <ActivityIndicator color={colours[contentColour]} />
            ) : (
                icon && <Icon name={icon} size={20} colour={contentColour} />
            )}
            <Text
                variant={isSmall ? 'label' : 'body'}
                weight="medium"
                colour={contentColour}
                isCentred
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.control,
    },
    compact: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADIUS.full },
    text: { minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.xs, gap: SPACING.xs },
    label: { flexShrink: 1 },
});
