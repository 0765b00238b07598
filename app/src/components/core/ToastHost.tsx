import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import type { Action } from './action';
import { Text } from './Text';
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
    return (
        <View style={[styles.toast, { backgroundColor: useColours().inverseSurface }]}>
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

/** Clears the tab bar and a footer's main button. */
const BOTTOM_OFFSET = 140;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    // The library's own keyboard avoidance works only on iOS, and would cover the footer.
    const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
    const isMotionReduced = useReducedMotion();
    return (
        <Toast
            config={TOAST_CONFIG}
            type="message"
            position="bottom"
            bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
            animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
    );
}

const styles = StyleSheet.create({
    toast: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        marginHorizontal: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADIUS.control,
    },
    message: { flex: 1, paddingVertical: 14 },
    action: {
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
