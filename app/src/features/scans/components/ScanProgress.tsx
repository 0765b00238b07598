import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { ImageSource } from '../../../services/ImageEncoder';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const PHOTO_HEIGHT = 280;
const SWEEP_DURATION_MS = 1600;
const SKELETON_WIDTHS = ['55%', '40%', '48%'] as const;

export function ScanProgress({ source }: { source: ImageSource }): ReactElement {
    const { t } = useTranslation('scans');
    const colours = useColours();
    // The server finishes and counts a scan that the user has left, so leaving asks first.
    useLeaveGuard(true, {
        title: t('leaveTitle'),
        message: t('leaveMessage'),
        confirmLabel: t('leave'),
        cancelLabel: t('keepWaiting'),
        isDestructive: true,
    });
    const offset = useSharedValue(0);
    useEffect(() => {
        offset.set(withRepeat(withTiming(PHOTO_HEIGHT, { duration: SWEEP_DURATION_MS }), -1, true));
    }, [offset]);
    const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    return (
        <Screen header={<StackHeader title={t('title')} />}>
            <View aria-hidden style={[styles.photo, { backgroundColor: colours.garmentTile }]}>
                <Image
                    source={{ uri: source.uri }}
                    resizeMethod="resize"
                    style={StyleSheet.absoluteFill}
                />
                <Animated.View
                    style={[
                        styles.sweep,
                        {
                            backgroundColor: colours.tileAccent,
                            borderColor: colours.overlaySurface,
                        },
                        sweepStyle,
                    ]}
                />
            </View>
            <Text role="heading" variant="heading" aria-live="polite">
                {t('scanning')}
            </Text>
            {SKELETON_WIDTHS.map((width) => (
                <View key={width} style={styles.row}>
                    <Skeleton style={styles.thumbnail} />
                    <Skeleton style={[styles.name, { width }]} />
                </View>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    photo: { height: PHOTO_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' },
    sweep: { height: 5, borderTopWidth: 1, borderBottomWidth: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    thumbnail: { width: 56, height: 56 },
    name: { height: 16 },
});
