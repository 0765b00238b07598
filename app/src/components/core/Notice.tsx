import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColourToken } from '../../styles/colours';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
    info: { background: 'primaryContainer', foreground: 'primary', icon: 'information-outline' },
    warning: { background: 'warningContainer', foreground: 'warning', icon: 'alert-outline' },
    error: { background: 'errorContainer', foreground: 'error', icon: 'alert-circle-outline' },
    success: {
        background: 'successContainer',
        foreground: 'success',
        icon: 'check-circle-outline',
    },
} satisfies Record<string, { background: ColourToken; foreground: ColourToken; icon: IconName }>;

/** An action that would leave the message less than this moves below it. */
const MIN_MESSAGE_WIDTH = 180;

interface NoticeProps {
    message: string;
    tone?: keyof typeof TONES;
    icon?: IconName;
    action?: Action;
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
    const { background, foreground, icon: toneIcon } = TONES[tone];
    useAnnouncement(tone === 'error' ? message : undefined);
    const backgroundColor = useColours()[background];
    const flexBasis = useIsLargeText() ? '100%' : MIN_MESSAGE_WIDTH;
    return (
        <View style={[styles.notice, { backgroundColor }]}>
            <View style={[styles.body, { flexBasis }]}>
                <Icon name={icon ?? toneIcon} size={22} colour={foreground} />
                <Text
                    role={tone === 'error' ? 'alert' : undefined}
                    variant="label"
                    colour={foreground}
                    style={styles.message}
                >
                    {message}
                </Text>
            </View>
            {action && (
                <Touchable
                    aria-label={action.accessibilityLabel}
                    onPress={() => action.onPress()}
                    style={styles.action}
                >
                    <Text variant="label" weight="semiBold" colour={foreground} isCentred>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: 10,
        paddingHorizontal: 14,
        borderRadius: RADIUS.card,
    },
    body: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
    message: { flex: 1, paddingVertical: SPACING.md },
    action: {
        flexShrink: 1,
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
    },
});
