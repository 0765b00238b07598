import type { FeedbackPiece } from '@lapel/domain/outfits/feedback';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';

const DECISION_DISTANCE = 100;
/** How far ahead a flick is projected, so that a short, fast one also decides. */
const PROJECTION_SECONDS = 0.15;
const EXIT_DISTANCE = 600;
const EXIT_DURATION_MS = 180;
const DEGREES_PER_POINT = 0.05;

interface SwipeCardProps {
    pieces: FeedbackPiece[];
    /** False for the card that waits underneath. */
    isActive: boolean;
    onAnswer(isLiked: boolean): void;
}

function AnswerStamp({ isLiked }: { isLiked: boolean }): ReactElement {
    const { t } = useTranslation('feedback');
    const colour = isLiked ? 'success' : 'error';
    return (
        <View style={[styles.stamp, { backgroundColor: useColours()[`${colour}Container`] }]}>
            <Icon name={isLiked ? 'heart' : 'close'} size={20} colour={colour} />
            <Text weight="semiBold" colour={colour}>
                {t(isLiked ? 'swipe.like' : 'swipe.dislike')}
            </Text>
        </View>
    );
}

export function SwipeCard({ pieces, isActive, onAnswer }: SwipeCardProps): ReactElement {
    const [aspectRatio, setAspectRatio] = useState(0.8);
    const borderColor = useColours().brandSurface;
    const offset = useSharedValue(0);
    const panGesture = Gesture.Pan()
        .withTestId(isActive ? 'activeSwipeCard' : 'nextSwipeCard')
        .enabled(isActive)
        .activeOffsetX([-10, 10])
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const projectedOffset = translationX + velocityX * PROJECTION_SECONDS;
            if (!isCompleted || Math.abs(projectedOffset) < DECISION_DISTANCE) {
                offset.set(withSpring(0));
                return;
            }
            const exitOffset = Math.sign(projectedOffset) * EXIT_DISTANCE;
            offset.set(
                withTiming(exitOffset, { duration: EXIT_DURATION_MS }, (isFinished) => {
                    if (isFinished) {
                        scheduleOnRN(onAnswer, projectedOffset > 0);
                    }
                }),
            );
        });
    const cardStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: offset.get() },
            { rotate: `${offset.get() * DEGREES_PER_POINT}deg` },
        ],
    }));
    const likeStyle = useAnimatedStyle(() => ({
        opacity: Math.min(1, Math.max(0, offset.get() / DECISION_DISTANCE)),
    }));
    const dislikeStyle = useAnimatedStyle(() => ({
        opacity: Math.min(1, Math.max(0, -offset.get() / DECISION_DISTANCE)),
    }));
    return (
        <GestureDetector gesture={panGesture}>
            <Animated.View
                aria-hidden={!isActive}
                style={[StyleSheet.absoluteFill, cardStyle]}
                onLayout={({ nativeEvent: { layout } }) =>
                    layout.height > 0 && setAspectRatio(layout.width / layout.height)
                }
            >
                <OutfitCollage
                    garments={pieces}
                    aspectRatio={aspectRatio}
                    style={[styles.collage, { borderColor }]}
                />
                <View aria-hidden style={styles.stamps}>
                    <Animated.View style={likeStyle}>
                        <AnswerStamp isLiked />
                    </Animated.View>
                    <Animated.View style={dislikeStyle}>
                        <AnswerStamp isLiked={false} />
                    </Animated.View>
                </View>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    collage: { borderWidth: 1, borderRadius: RADIUS.sheet },
    stamps: {
        position: 'absolute',
        top: SPACING.lg,
        left: SPACING.lg,
        right: SPACING.lg,
        flexDirection: 'row',
        justifyContent: 'space-between',
    },
    stamp: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.full,
    },
});
