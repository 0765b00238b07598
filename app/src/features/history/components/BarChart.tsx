import type { RankedGarment } from '@lapel/domain/history/insights';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ColourToken } from '../../../styles/colours';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';

const BAR_HEIGHT = 8;
const MIN_BAR_PERCENT = 4;

interface BarChartProps {
    entries: readonly RankedGarment[];
    /** The value of a full bar. */
    maxValue: number;
    colour?: ColourToken;
    formatValue(value: number): string;
}

/** One bar for each garment. A tap opens the garment. */
export function BarChart({
    entries,
    maxValue,
    colour = 'primary',
    formatValue,
}: BarChartProps): ReactElement {
    const navigation = useNavigation();
    const colours = useColours();
    const isLargeText = useIsLargeText();
    const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
    return (
        <View style={{ gap: isLargeText ? SPACING.lg : SPACING.sm }}>
            {entries.map(({ garment, value }) => (
                <Touchable
                    key={garment.id}
                    aria-label={`${garment.name}, ${formatValue(value)}`}
                    onPress={() => navigation.navigate('Garment', { garmentId: garment.id })}
                    style={styles.row}
                >
                    <GarmentThumbnail garment={garment} size={TOUCH_TARGET_SIZE} />
                    <View style={styles.content}>
                        <View style={!isLargeText && styles.textRow}>
                            <Text variant="label" style={styles.name}>
                                {garment.name}
                            </Text>
                            <Text variant="label" weight="semiBold">
                                {formatValue(value)}
                            </Text>
                        </View>
                        <Svg width="100%" height={BAR_HEIGHT}>
                            <Rect {...bar} width="100%" fill={colours.ratingTrack} />
                            <Rect
                                {...bar}
                                width={`${Math.max(MIN_BAR_PERCENT, (100 * value) / maxValue)}%`}
                                fill={colours[colour]}
                            />
                        </Svg>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    content: { flex: 1, gap: 6 },
    textRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
    name: { flexShrink: 1 },
});
