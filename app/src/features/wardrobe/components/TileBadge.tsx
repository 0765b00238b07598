import type { LaundryState } from '@lapel/domain/garments/attributes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

export const LAUNDRY_STATE_ICONS: Record<LaundryState, IconName> = {
    clean: 'hanger',
    worn: 'account',
    dirty: 'basket',
    washing: 'washing-machine',
};

export interface TileBadgeProps {
    label: string;
    icon?: IconName;
}

/** A white pill in the lower left corner of a tile or a photo. */
export function TileBadge({ label, icon }: TileBadgeProps): ReactElement {
    const iconSize = useIsLargeText() ? 20 : 12;
    return (
        <View style={styles.area}>
            <View style={[styles.badge, { backgroundColor: useColours().overlaySurface }]}>
                {icon && <Icon name={icon} size={iconSize} colour="onOverlaySurface" />}
                <Text
                    variant="caption"
                    weight="medium"
                    colour="onOverlaySurface"
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: {
        position: 'absolute',
        left: SPACING.xs,
        right: 2,
        bottom: SPACING.xs,
        flexDirection: 'row',
        pointerEvents: 'none',
    },
    badge: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        flexWrap: 'wrap',
        columnGap: 2,
        paddingHorizontal: 6,
        paddingVertical: 3,
        borderRadius: RADIUS.control,
    },
    label: { flexShrink: 1, fontSize: 11, lineHeight: 15 },
});
