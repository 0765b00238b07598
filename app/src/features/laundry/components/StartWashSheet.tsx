import { MINUTE_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { MAX_WASH_DURATION_MIN } from '@lapel/domain/laundry/laundryLoad';
import { listLoadWarnings } from '@lapel/domain/laundry/loadGroups';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { Sheet } from '../../../components/core/Sheet';
import { Stepper } from '../../../components/core/Stepper';
import { Text } from '../../../components/core/Text';
import { useNow, useTimeZone } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { joinDetails } from '../../../i18n/joinDetails';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { selectLastDurationMin, TIMER_REFRESH_MS } from '../laundrySelectors';
import { useLaundryTexts } from '../laundryTexts';
import { LoadWarningNotice } from './LoadWarningNotice';

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 90, 120];
const DURATION_STEP_MIN = 5;

interface StartWashSheetProps {
    garments: readonly Garment[];
    onLeaveOut(garments: readonly Garment[]): void;
    onStart(durationMin: number): void;
    onClose(): void;
}

export function StartWashSheet({
    garments,
    onLeaveOut,
    onStart,
    onClose,
}: StartWashSheetProps): ReactElement {
    const { t } = useTranslation(['laundry', 'common']);
    const { formatTime } = useFormatters();
    const { formatDuration, formatLoadTitle } = useLaundryTexts();
    const [durationMin, setDurationMin] = useState(useAppSelector(selectLastDurationMin));
    const time = formatTime(useNow(TIMER_REFRESH_MS) + durationMin * MINUTE_MS, useTimeZone());
    return (
        <Sheet
            title={formatLoadTitle(garments)}
            onClose={onClose}
            footer={
                <Button
                    icon="timer-outline"
                    label={t('start.confirm')}
                    onPress={() => onStart(durationMin)}
                />
            }
        >
            {listLoadWarnings(garments).map((warning) => (
                <LoadWarningNotice key={warning.kind} warning={warning} onLeaveOut={onLeaveOut} />
            ))}
            <View style={styles.duration}>
                <Stepper
                    label={t('start.duration')}
                    value={durationMin}
                    valueText={t('start.minutes', { minutes: durationMin })}
                    min={DURATION_STEP_MIN}
                    max={MAX_WASH_DURATION_MIN}
                    step={DURATION_STEP_MIN}
                    onChange={setDurationMin}
                />
                <Text variant="label" colour="textSecondary" isCentred>
                    {joinDetails([
                        t('common:pieceCount', { count: garments.length }),
                        t('start.readyAt', { time }),
                    ])}
                </Text>
            </View>
            <ChipGroup isCentred>
                {PRESET_DURATIONS_MIN.map((presetMin) => (
                    <Chip
                        key={presetMin}
                        label={formatDuration(presetMin)}
                        isSelected={presetMin === durationMin}
                        onPress={() => setDurationMin(presetMin)}
                    />
                ))}
            </ChipGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    duration: { alignItems: 'center', gap: SPACING.sm },
});
