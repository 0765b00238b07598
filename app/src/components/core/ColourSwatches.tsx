import { type Colour, getColourHex } from '@lapel/domain/garments/colours';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLabels } from '../../i18n/useLanguage';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ColourSwatchesProps<Value> {
    colours: readonly Value[];
    selectedColours: readonly Value[];
    onToggle(colour: Value): void;
    /** The mark on a selected swatch: `close` for colours to avoid. */
    selectedIcon?: 'check' | 'close';
}

export function ColourSwatches<Value extends Colour>({
    colours,
    selectedColours,
    onToggle,
    selectedIcon = 'check',
}: ColourSwatchesProps<Value>): ReactElement {
    const themeColours = useColours();
    const labels = useLabels();
    const cellWidth = useIsLargeText() ? '50%' : '25%';
    return (
        <View style={styles.grid}>
            {colours.map((colour) => {
                const isSelected = selectedColours.includes(colour);
                return (
                    <Touchable
                        key={colour}
                        role="checkbox"
                        aria-checked={isSelected}
                        aria-label={labels.colours[colour]}
                        style={[styles.cell, { width: cellWidth }]}
                        onPress={() => {
                            playSelectionHaptic();
                            onToggle(colour);
                        }}
                    >
                        <View
                            style={[
                                styles.ring,
                                { borderColor: isSelected ? themeColours.primary : 'transparent' },
                            ]}
                        >
                            <View
                                style={[
                                    styles.swatch,
                                    {
                                        backgroundColor: getColourHex(colour),
                                        borderColor: themeColours.outline,
                                    },
                                ]}
                            >
                                {isSelected && (
                                    <View
                                        style={[
                                            styles.mark,
                                            { backgroundColor: themeColours.overlaySurface },
                                        ]}
                                    >
                                        <Icon
                                            name={selectedIcon}
                                            size={16}
                                            colour="onOverlaySurface"
                                        />
                                    </View>
                                )}
                            </View>
                        </View>
                        <Text
                            variant="caption"
                            weight={isSelected ? 'medium' : 'regular'}
                            isCentred
                        >
                            {labels.colours[colour]}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
    cell: { alignItems: 'center' },
    ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.full },
    swatch: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.full,
    },
    mark: { padding: 3, borderRadius: RADIUS.full },
});
