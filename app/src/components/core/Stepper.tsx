import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
    label: string;
    value: number;
    min: number;
    max: number;
    step?: number;
    /** Shown in place of the bare number, such as "45 min". */
    valueText?: string;
    onChange(value: number): void;
}

export function Stepper({
    label,
    value,
    min,
    max,
    step = 1,
    valueText,
    onChange,
}: StepperProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.stepper}>
            <IconButton
                variant="tonal"
                icon="minus"
                label={t('decrease', { label })}
                isDisabled={value <= min}
                onPress={() => onChange(Math.max(min, value - step))}
            />
            <Text variant="heading" aria-live="polite" isCentred style={styles.value}>
                {valueText ?? value}
            </Text>
            <IconButton
                variant="tonal"
                icon="plus"
                label={t('increase', { label })}
                isDisabled={value >= max}
                onPress={() => onChange(Math.min(max, value + step))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    value: { minWidth: SPACING.xxl },
});
