import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const TILE_SIZE = 60;

interface OptionTileProps {
    label: string;
    isSelected: boolean;
    onPress(): void;
    /** A ring of fixed width for a scrolling row. Otherwise a square in an `OptionGrid`. */
    isRound?: boolean;
    children: ReactNode;
}

export const ROUND_OPTION_WIDTH = 80;

/** A picture with a caption, one of several to choose from. */
export function OptionTile({
    label,
    isSelected,
    onPress,
    isRound,
    children,
}: OptionTileProps): ReactElement {
    const colours = useColours();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            style={[styles.option, isRound && styles.roundOption]}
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
    option: { width: '25%', minWidth: 84, alignItems: 'center', gap: 2 },
    roundOption: { width: ROUND_OPTION_WIDTH, minWidth: ROUND_OPTION_WIDTH },
    ring: { padding: 2, borderWidth: 2 },
    picture: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    label: { alignSelf: 'stretch', paddingHorizontal: 2 },
});
