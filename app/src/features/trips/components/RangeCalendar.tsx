import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import { getMonthStart, listMonthStarts } from '@lapel/domain/history/calendar';
import type { DateRange } from '@lapel/domain/trips/tripDates';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { MonthWeeks, WeekdayNames } from '../../history/components/MonthWeeks';

/** The list grows by this many months each time its end comes into view. */
const PAGE_MONTH_COUNT = 6;
const MARKER_SIZE = 44;

interface RangeCalendarProps {
    /** The first date that can be chosen. */
    minDate: IsoDate;
    range: DateRange | null;
    onPressDate(date: IsoDate): void;
}

interface DayButtonProps {
    date: IsoDate;
    isToday: boolean;
    isDisabled: boolean;
    isInRange: boolean;
    isStart: boolean;
    isEnd: boolean;
    onPress(date: IsoDate): void;
}

const DayButton = memo(function DayButton({
    date,
    isToday,
    isDisabled,
    isInRange,
    isStart,
    isEnd,
    onPress,
}: DayButtonProps): ReactElement {
    const colours = useColours();
    const { formatDate } = useFormatters();
    const plainColour = isDisabled ? 'outline' : 'text';
    return (
        <Touchable
            aria-label={formatDate(date, 'full')}
            aria-selected={isInRange}
            disabled={isDisabled}
            style={styles.day}
            onPress={() => {
                playSelectionHaptic();
                onPress(date);
            }}
        >
            {isInRange && (
                <View
                    style={[
                        styles.band,
                        { backgroundColor: colours.primaryContainer },
                        isStart && styles.bandStart,
                        isEnd && styles.bandEnd,
                    ]}
                />
            )}
            <View
                style={[
                    styles.marker,
                    { borderColor: isToday ? colours.primary : 'transparent' },
                    (isStart || isEnd) && { backgroundColor: colours.primary },
                ]}
            >
                <Text
                    variant="label"
                    weight={isInRange ? 'medium' : 'regular'}
                    colour={isStart || isEnd ? 'onPrimary' : plainColour}
                >
                    {Number(date.slice(-2))}
                </Text>
            </View>
        </Touchable>
    );
});

/** Months that scroll without end from `minDate`, opened at `range`. */
export function RangeCalendar({ minDate, range, onPressDate }: RangeCalendarProps): ReactElement {
    const { formatDate } = useFormatters();
    const colours = useColours();
    const today = useToday();
    const [initialMonthStart] = useState(getMonthStart(range?.startDate ?? minDate));
    const [laterMonthCount, setLaterMonthCount] = useState(PAGE_MONTH_COUNT);
    const monthStarts = listMonthStarts(minDate, getMonthStart(initialMonthStart, laterMonthCount));

    function renderDay(date: IsoDate): ReactElement {
        return (
            <DayButton
                date={date}
                isToday={date === today}
                isDisabled={date < minDate}
                isInRange={range !== null && range.startDate <= date && date <= range.endDate}
                isStart={date === range?.startDate}
                isEnd={date === range?.endDate}
                onPress={onPressDate}
            />
        );
    }

    function renderMonth({ item: monthStart }: { item: IsoDate }): ReactElement {
        return (
            <>
                <Text role="heading" weight="semiBold" style={styles.monthTitle}>
                    {capitaliseText(formatDate(monthStart, 'monthYear'))}
                </Text>
                <MonthWeeks monthStart={monthStart} rowGap={SPACING.xs} renderDay={renderDay} />
            </>
        );
    }

    return (
        <>
            <View style={[styles.weekdays, { borderColor: colours.divider }]}>
                <WeekdayNames monthStart={initialMonthStart} />
            </View>
            <FlashList
                data={monthStarts}
                renderItem={renderMonth}
                keyExtractor={(monthStart) => monthStart}
                initialScrollIndex={monthStarts.indexOf(initialMonthStart)}
                onEndReached={() => setLaterMonthCount(laterMonthCount + PAGE_MONTH_COUNT)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    weekdays: { paddingVertical: SPACING.sm, borderBottomWidth: 1 },
    monthTitle: {
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.lg,
        paddingBottom: SPACING.sm,
    },
    day: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    band: { position: 'absolute', left: 0, right: 0, height: MARKER_SIZE },
    bandStart: { left: '50%' },
    bandEnd: { right: '50%' },
    marker: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.full,
    },
});
