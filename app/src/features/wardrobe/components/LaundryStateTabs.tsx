import { LAUNDRY_STATES, type LaundryState } from '@lapel/domain/garments/attributes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { LAUNDRY_STATE_ICONS } from './TileBadge';

interface LaundryStateTabsProps {
    state: LaundryState;
    onChange(state: LaundryState): void;
}

/** Icons over captions, because four words do not fit a `SegmentedControl` on a small phone. */
export function LaundryStateTabs({ state, onChange }: LaundryStateTabsProps): ReactElement {
    const { t } = useTranslation('wardrobe');
    const colours = useColours();
    const flexBasis = useIsLargeText() ? '50%' : 'auto';
    return (
        <View role="tablist" style={[styles.track, { backgroundColor: colours.primaryContainer }]}>
            {LAUNDRY_STATES.map((option) => {
                const isSelected = option === state;
                const colour = isSelected ? 'primary' : 'textSecondary';
                const label = t(`badges.${option}`);
                return (
                    <Touchable
                        key={option}
                        role="tab"
                        aria-label={label}
                        aria-selected={isSelected}
                        onPress={() => onChange(option)}
                        style={[
                            styles.tab,
                            { flexBasis },
                            isSelected && { backgroundColor: colours.background },
                        ]}
                    >
                        <Icon name={LAUNDRY_STATE_ICONS[option]} size={20} colour={colour} />
                        <Text variant="caption" weight="medium" colour={colour}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: SPACING.xs,
        borderRadius: RADIUS.card,
    },
    tab: {
        flexGrow: 1,
        minWidth: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        paddingVertical: 6,
        borderRadius: RADIUS.control,
    },
});
