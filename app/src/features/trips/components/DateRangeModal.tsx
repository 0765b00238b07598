import { MAX_TRIP_DAY_COUNT } from '@lapel/domain/core/limits';
import { countTripDays, type DateRange } from '@lapel/domain/trips/tripDates';
import { getDateRangeError } from '@lapel/domain/trips/tripForm';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Calendar, de, en, es, fr, it, registerTranslation } from 'react-native-paper-dates';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { useToday } from '../../../hooks/useNow';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { useTripTexts } from '../useTripTexts';

for (const [language, translation] of Object.entries({ en, fr, es, de, it })) {
    registerTranslation(language, translation);
}

/** The calendar works in the runtime's local dates, and only their year, month and day are read. */
interface Selection {
    startDate: Date | undefined;
    endDate: Date | undefined;
}

/** A single date is a day trip. */
function toDateRange({ startDate, endDate = startDate }: Selection): DateRange | null {
    return startDate && endDate
        ? {
              startDate: formatISO(startDate, { representation: 'date' }),
              endDate: formatISO(endDate, { representation: 'date' }),
          }
        : null;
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
    const language = useLanguage();
    const today = useToday();
    const { formatRange } = useTripTexts();
    const [selection, setSelection] = useState<Selection>({
        startDate: initialRange ? parseISO(initialRange.startDate) : undefined,
        endDate: initialRange ? parseISO(initialRange.endDate) : undefined,
    });
    const firstDate =
        initialRange && initialRange.startDate < today ? initialRange.startDate : today;
    const validRange = useMemo(() => ({ startDate: parseISO(firstDate) }), [firstDate]);
    const range = toDateRange(selection);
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
                    {range
                        ? `${formatRange(range)} · ${t('dayCount', { count: countTripDays(range) })}`
                        : t('editor.datesHint')}
                </Text>
                <View style={styles.calendar}>
                    <Calendar
                        mode="range"
                        locale={language}
                        startWeekOnMonday
                        validRange={validRange}
                        startDate={selection.startDate}
                        endDate={selection.endDate}
                        onChange={setSelection}
                    />
                </View>
            </Screen>
        </Modal>
    );
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    calendar: { flex: 1 },
});
