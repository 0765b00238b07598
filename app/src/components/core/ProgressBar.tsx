import { clampValue } from '@lapel/domain/core/numbers';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColourToken } from '../../styles/colours';
import { RADIUS } from '../../styles/metrics';
import { useColours } from '../../styles/theme';

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    label: string;
    colour?: ColourToken;
    style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
    progress,
    label,
    colour = 'primary',
    style,
}: ProgressBarProps): ReactElement {
    const colours = useColours();
    const percent = Math.round(clampValue(progress, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colours.ratingTrack }, style]}
        >
            <View
                style={[styles.fill, { width: `${percent}%`, backgroundColor: colours[colour] }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.full },
    fill: { height: '100%', borderRadius: RADIUS.full },
});
