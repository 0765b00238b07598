import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const TILE_SIZE = 60;
/** Below this window width, a grid has three columns instead of four. */
const NARROW_WINDOW_WIDTH = 360;

interface OptionTileProps {
    label: string;
    isSelected: boolean;
    onPress(): void;
    /** A ring of fixed width for a scrolling row. Otherwise a square in an `OptionGrid`. */
    isRound?: boolean;
    children: ReactNode;
}

export const ROUND_OPTION_WIDTH = 84;

/** A picture with a caption, one of several to choose from. */
export function OptionTile({
    label,
    isSelected,
    onPress,
    isRound,
    children,
}: OptionTileProps): ReactElement {
    const colours = useColours();
    const gridWidth = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? '33.3%' : '25%';
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            style={[styles.option, { width: isRound ? ROUND_OPTION_WIDTH : gridWidth }]}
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
                maxFontSizeMultiplier={1.2}
                // A long single word shrinks instead of breaking.
                numberOfLines={/[ -]/.test(label) ? 3 : 1}
                adjustsFontSizeToFit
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
    label: { alignSelf: 'stretch', paddingHorizontal: 2 },
});
