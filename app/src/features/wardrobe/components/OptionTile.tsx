import { clampValue } from '@lapel/domain/core/numbers';
import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const TILE_SIZE = 60;
const MIN_OPTION_WIDTH = 84;
const MAX_COLUMN_COUNT = 4;
const LABEL_PADDING = 3;
/** The mean width of a caption's letter at the default text size, rounded up. */
const LETTER_WIDTH = 7;

/** The width at which no word of `labels` breaks. */
export function useOptionWidth(labels: readonly string[]): number {
    const { fontScale } = useWindowDimensions();
    const wordLengths = labels.flatMap((label) => label.split(/[ -]/)).map((word) => word.length);
    return (
        Math.max(MIN_OPTION_WIDTH, Math.max(...wordLengths) * LETTER_WIDTH + 2 * LABEL_PADDING) *
        fontScale
    );
}

/** The width of a cell of an `OptionGrid`, which has as many columns as `labels` allow. */
export function useOptionCellWidth(labels: readonly string[]): DimensionValue {
    const gridWidth = useWindowDimensions().width - 2 * SPACING.lg;
    const columnCount = Math.floor(gridWidth / useOptionWidth(labels));
    return `${Math.floor(100 / clampValue(columnCount, 1, MAX_COLUMN_COUNT))}%`;
}

interface OptionTileProps {
    label: string;
    width: DimensionValue;
    /** `checkbox` where several options can be selected. */
    role?: 'radio' | 'checkbox';
    isSelected: boolean;
    isRound?: boolean;
    onPress(): void;
    children: ReactNode;
}

/** A picture with a caption, one of several to choose from. */
export function OptionTile({
    label,
    width,
    role = 'radio',
    isSelected,
    isRound,
    onPress,
    children,
}: OptionTileProps): ReactElement {
    const colours = useColours();
    return (
        <Touchable
            role={role}
            aria-checked={isSelected}
            aria-label={label}
            style={[styles.option, { width }]}
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
        >
            <View
                style={[
                    styles.ring,
                    {
                        borderColor: isSelected ? colours.primary : 'transparent',
                        borderRadius: isRound ? RADIUS.full : RADIUS.card,
                    },
                ]}
            >
                <View
                    style={[
                        styles.picture,
                        {
                            backgroundColor: colours.garmentTile,
                            borderRadius: isRound ? RADIUS.full : RADIUS.control,
                            padding: isRound ? 11 : 6,
                        },
                    ]}
                >
                    {children}
                </View>
            </View>
            <Text
                variant="caption"
                weight={isSelected ? 'medium' : 'regular'}
                colour={isSelected ? 'primary' : 'text'}
                isCentred
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

export function OptionGrid({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
    option: { alignItems: 'center', gap: 2 },
    ring: { padding: 2, borderWidth: 2 },
    picture: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    label: { alignSelf: 'stretch', paddingHorizontal: LABEL_PADDING },
});
