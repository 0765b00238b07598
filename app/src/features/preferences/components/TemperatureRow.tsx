import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/core/ListRow';
import { SegmentedControl } from '../../../components/core/SegmentedControl';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import type { ProfileFieldProps } from './StyleFields';

const SEGMENTS = [
    { value: 'celsius', label: '°C' },
    { value: 'fahrenheit', label: '°F' },
] as const;

export function TemperatureRow({ onChange }: ProfileFieldProps): ReactElement {
    const { t } = useTranslation('preferences');
    const isLargeText = useIsLargeText();
    const units = (
        <View style={isLargeText ? styles.stackedUnits : styles.units}>
            <SegmentedControl
                segments={SEGMENTS}
                value={useProfile().temperatureUnit}
                onChange={(temperatureUnit) => onChange({ temperatureUnit })}
            />
        </View>
    );
    return (
        <>
            <ListRow icon="thermometer" title={t('temperature')} trailing={!isLargeText && units} />
            {isLargeText && units}
        </>
    );
}

const styles = StyleSheet.create({
    units: { minWidth: 112 },
    stackedUnits: { marginBottom: SPACING.md },
});
