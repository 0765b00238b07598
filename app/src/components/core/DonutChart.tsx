import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

export interface DonutSlice {
    /** From 0 to 1. */
    share: number;
    colour: string;
}

interface DonutChartProps {
    slices: readonly DonutSlice[];
    size: number;
    thickness: number;
    trackColour: string;
    /** How far the track shows around the slices, so that a slice in the background colour has an edge. */
    outlineWidth?: number;
    hasRoundEnds?: boolean;
    /** Shown in the hole. */
    children?: ReactNode;
}

/** Slices run clockwise from the top. Decorative: the values must also be written out. */
export function DonutChart({
    slices,
    size,
    thickness,
    trackColour,
    outlineWidth = 0,
    hasRoundEnds,
    children,
}: DonutChartProps): ReactElement {
    const radius = (size - thickness) / 2;
    const length = 2 * Math.PI * radius;
    const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none' };
    const getOffset = (index: number): number =>
        slices.slice(0, index).reduce((sum, { share }) => sum + share * length, 0);
    return (
        <View style={[styles.chart, { width: size, height: size }]}>
            <Svg width={size} height={size} style={styles.drawing}>
                <Circle {...circle} stroke={trackColour} strokeWidth={thickness} />
                {slices.map(
                    ({ share, colour }, index) =>
                        share > 0 && (
                            <Circle
                                key={index}
                                {...circle}
                                stroke={colour}
                                strokeWidth={thickness - 2 * outlineWidth}
                                strokeLinecap={hasRoundEnds ? 'round' : 'butt'}
                                strokeDasharray={[
                                    Math.max(0, share * length - outlineWidth),
                                    length,
                                ]}
                                strokeDashoffset={-getOffset(index)}
                            />
                        ),
                )}
            </Svg>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
