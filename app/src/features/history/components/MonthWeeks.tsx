import type { IsoDate } from '@lapel/domain/core/primitives';
import { getMonthStart, listMonthWeeks } from '@lapel/domain/history/calendar';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useFormatters } from '../../../i18n/formatters';

const MONDAY = 2;
/** expo-localization counts from Sunday = 1. */
const FIRST_WEEKDAY = (getCalendars()[0]?.firstWeekday ?? MONDAY) - 1;
const LARGE_TEXT_NAME_LENGTH = 2;

/** The column titles of `MonthWeeks`. Screen readers get the weekday from each day's label. */
export function WeekdayNames({ monthStart }: { monthStart: IsoDate }): ReactElement {
    const { formatDate } = useFormatters();
    const nameLength = useIsLargeText() ? LARGE_TEXT_NAME_LENGTH : undefined;
    const [firstWeek = []] = listMonthWeeks(monthStart, FIRST_WEEKDAY);
    return (
        <View aria-hidden style={styles.week}>
            {firstWeek.map((date) => (
                <Text key={date} variant="caption" weight="medium" isCentred style={styles.cell}>
                    {formatDate(date, 'shortWeekday').slice(0, nameLength)}
                </Text>
            ))}
        </View>
    );
}

interface MonthWeeksProps {
    monthStart: IsoDate;
    rowGap: number;
    renderDay(date: IsoDate): ReactElement;
}

/** A month's days in seven columns, from the phone's first weekday. */
export function MonthWeeks({ monthStart, rowGap, renderDay }: MonthWeeksProps): ReactElement {
    const nextMonthStart = getMonthStart(monthStart, 1);
    return (
        <View style={{ rowGap }}>
            {listMonthWeeks(monthStart, FIRST_WEEKDAY).map((week) => (
                <View key={week[0]} style={styles.week}>
                    {week.map((date) => (
                        <View key={date} style={styles.cell}>
                            {date >= monthStart && date < nextMonthStart && renderDay(date)}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row' },
    cell: { flex: 1 },
});
