import { type ReactElement, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '../../styles/metrics';
import { useColours } from '../../styles/theme';

/** A pulsing block that stands for loading content. Reanimated stills it under reduced motion. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
    const colours = useColours();
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    }, [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return (
        <Animated.View
            aria-hidden
            style={[
                { backgroundColor: colours.ratingTrack, borderRadius: RADIUS.control },
                style,
                pulseStyle,
            ]}
        />
    );
}
