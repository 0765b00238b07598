import { MAX_TRIP_DAY_COUNT } from '@lapel/domain/core/limits';
import type { IsoDate } from '@lapel/domain/core/primitives';
import type { DateRange } from '@lapel/domain/trips/tripDates';
import { getDateRangeError } from '@lapel/domain/trips/tripForm';
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { useToday } from '../../../hooks/useNow';
import { SPACING } from '../../../styles/metrics';
import { useTripTexts } from '../useTripTexts';
import { RangeCalendar } from './RangeCalendar';

interface Selection {
    range: DateRange | null;
    isEndPending: boolean;
}

/** The first tap makes a day trip, and a second one on a later date extends it. */
function reduceSelection({ range, isEndPending }: Selection, date: IsoDate): Selection {
    const isEnd = isEndPending && range !== null && date >= range.startDate;
    return {
        range: { startDate: isEnd ? range.startDate : date, endDate: date },
        isEndPending: !isEnd,
    };
}

interface DateRangeModalProps {
    initialRange: DateRange | null;
    onConfirm(range: DateRange): void;
    onClose(): void;
}

/** A full-screen calendar, open while it is mounted. */
export function DateRangeModal({
    initialRange,
    onConfirm,
    onClose,
}: DateRangeModalProps): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const today = useToday();
    const { formatRangeWithLength } = useTripTexts();
    const [{ range }, selectDate] = useReducer(reduceSelection, {
        range: initialRange,
        isEndPending: false,
    });
    const minDate = initialRange && initialRange.startDate < today ? initialRange.startDate : today;
    const error = range && getDateRangeError(range);

    const footer = (
        <>
            {error && (
                <Notice
                    tone="error"
                    message={t(`editor.${error}`, { maxDayCount: MAX_TRIP_DAY_COUNT })}
                />
            )}
            <Button
                label={t('common:done')}
                isDisabled={range === null || error !== null}
                onPress={() => range && onConfirm(range)}
            />
        </>
    );
    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <Screen
                hasOwnList
                header={<StackHeader title={t('editor.dates')} onBack={onClose} />}
                footer={footer}
            >
                <Text
                    aria-live="polite"
                    weight="medium"
                    colour={range ? 'primary' : 'textSecondary'}
                    isCentred
                    style={styles.summary}
                >
                    {range ? formatRangeWithLength(range) : t('editor.datesHint')}
                </Text>
                <RangeCalendar minDate={minDate} range={range} onPressDate={selectDate} />
            </Screen>
        </Modal>
    );
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
