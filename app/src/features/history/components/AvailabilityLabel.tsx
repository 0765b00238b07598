import { getAvailability } from '@lapel/domain/history/availability';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';

const APPEARANCES = {
    ready: { icon: 'check-circle-outline', colour: 'success' },
    inLaundry: { icon: 'washing-machine', colour: 'warning' },
    removed: { icon: 'close-circle-outline', colour: 'textSecondary' },
} as const;

export function AvailabilityLabel({ outfit }: { outfit: Outfit }): ReactElement {
    const { t } = useTranslation('history');
    const { status, count } = useAppSelector(
        (state) => getAvailability(outfit, selectGarmentsById(state)),
        shallowEqual,
    );
    const { icon, colour } = APPEARANCES[status];
    return (
        <View style={styles.label}>
            <Icon name={icon} size={16} colour={colour} />
            <Text variant="caption" weight="medium" colour={colour} style={styles.text}>
                {t(`availability.${status}`, { count })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    text: { flexShrink: 1 },
});
