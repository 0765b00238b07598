import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import type { Action } from './action';
import { Text } from './Text';
import { useToastInset } from './ToastInset';
import { Touchable } from './Touchable';

/** How long a toast with an action, such as Undo, stays. */
const ACTION_TOAST_DURATION_MS = 7000;
const TOAST_DURATION_MS = 4000;

interface ToastContentProps {
    message: string;
    action?: Action;
}

export function showToast(message: string, action?: Action): void {
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({
        type: 'message',
        props: { message, action },
        visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    });
}

function ToastContent({ message, action }: ToastContentProps): ReactElement {
    const backgroundColor = useColours().inverseSurface;
    const isStacked = useIsLargeText();
    return (
        <View style={[styles.toast, !isStacked && styles.row, { backgroundColor }]}>
            <Text variant="label" colour="onInverseSurface" style={styles.message}>
                {message}
            </Text>
            {action && (
                <Touchable
                    // The toast's swipe would otherwise take over a tap that moves by 2 points.
                    cancelable={false}
                    style={styles.action}
                    onPress={() => {
                        Toast.hide();
                        action.onPress();
                    }}
                >
                    <Text variant="label" weight="semiBold" colour="inversePrimary">
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const TOAST_CONFIG: ToastConfig = {
    message: ({ isVisible, props }) => (isVisible ? <ToastContent {...props} /> : null),
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
    const { barHeight, footerHeight } = useToastInset();
    // The library's own keyboard avoidance works only on iOS, and would cover the footer.
    const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
    const isMotionReduced = useReducedMotion();
    // The library reads `bottomOffset` only when a toast opens, so the container moves instead.
    const bottom = Math.max(barHeight, keyboardHeight) + footerHeight;
    return (
        <View style={[styles.container, { bottom }]}>
            <Toast
                config={TOAST_CONFIG}
                type="message"
                position="bottom"
                bottomOffset={SPACING.sm}
                avoidKeyboard={false}
                animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
    toast: {
        alignSelf: 'stretch',
        marginHorizontal: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADIUS.control,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    message: { flexGrow: 1, flexShrink: 1, paddingVertical: 14 },
    action: {
        marginLeft: 'auto',
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
