import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColourToken } from '../../styles/colours';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
    plain: { background: null, foreground: 'text' },
    primary: { background: 'primary', foreground: 'onPrimary' },
    tonal: { background: 'primaryContainer', foreground: 'primary' },
    overlay: { background: 'overlaySurface', foreground: 'onOverlaySurface' },
} satisfies Record<string, { background: ColourToken | null; foreground: ColourToken }>;

interface IconButtonProps {
    icon: IconName;
    /** Read by screen readers. Include what a badge means. */
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    hasBadge?: boolean;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    hasBadge,
    isDisabled,
}: IconButtonProps): ReactElement {
    const colours = useColours();
    const { background, foreground } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[
                styles.button,
                background && { backgroundColor: colours[background] },
                isDisabled && styles.disabled,
            ]}
        >
            <Icon name={icon} size={26} colour={foreground} />
            {hasBadge && (
                <View
                    style={[
                        styles.badge,
                        { backgroundColor: colours.primary, borderColor: colours.background },
                    ]}
                />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
    disabled: { opacity: 0.4 },
    badge: {
        position: 'absolute',
        top: 9,
        right: 10,
        width: 13,
        height: 13,
        borderWidth: 2,
        borderRadius: RADIUS.full,
    },
});
