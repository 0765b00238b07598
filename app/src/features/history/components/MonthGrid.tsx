import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import { getMonthStart } from '@lapel/domain/history/calendar';
import type { Wear } from '@lapel/domain/outfits/outfit';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { useOutfitGarments } from '../../outfits/useOutfitGarments';
import { useDocument } from '../../sync/syncHooks';
import { selectWearsByDate } from '../historySelectors';
import { MonthWeeks, WeekdayNames } from './MonthWeeks';

const CELL_ASPECT_RATIO = 0.9;

function DayCollage({ wear }: { wear: Wear }): ReactElement {
    const { itemIds } = useDocument('outfits', wear.outfitId) ?? wear;
    // At this size, accessories would be too small to recognise.
    const garments = useOutfitGarments(itemIds).filter(({ category }) => category !== 'accessory');
    return (
        <OutfitCollage garments={garments} aspectRatio={CELL_ASPECT_RATIO} style={styles.collage} />
    );
}

interface DayCellProps {
    date: IsoDate;
    today: IsoDate;
    wears: readonly Wear[] | undefined;
}

/** Opens the day's outfits, or the screen that logs one. A future day is only a number. */
const DayCell = memo(function DayCell({ date, today, wears = [] }: DayCellProps): ReactElement {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const colours = useColours();
    const fullDate = useFormatters().formatDate(date, 'full');
    const [wear] = wears;
    const isToday = date === today;
    const dayNumber = (
        <Text
            variant="caption"
            weight={isToday ? 'semiBold' : 'regular'}
            colour={isToday ? 'primary' : 'textSecondary'}
            isCentred
        >
            {Number(date.slice(-2))}
        </Text>
    );
    if (date > today) {
        return <View aria-hidden>{dayNumber}</View>;
    }
    return (
        <Touchable
            aria-label={
                wear ? t('calendar.day', { date: fullDate, count: wears.length }) : fullDate
            }
            onPress={() => navigation.navigate(wear ? 'WearDay' : 'LogWear', { date })}
        >
            {dayNumber}
            <View aria-hidden style={[styles.frame, isToday && { borderColor: colours.primary }]}>
                {wear ? (
                    <DayCollage wear={wear} />
                ) : (
                    <View style={[styles.blank, { backgroundColor: colours.surface }]}>
                        <Icon name="plus" size={16} colour={isToday ? 'primary' : 'outline'} />
                    </View>
                )}
            </View>
        </Touchable>
    );
});

interface MonthGridProps {
    today: IsoDate;
    monthStart: IsoDate;
    onChangeMonth(monthStart: IsoDate): void;
}

export function MonthGrid({ today, monthStart, onChangeMonth }: MonthGridProps): ReactElement {
    const { t } = useTranslation('history');
    const { formatDate } = useFormatters();
    const wearsByDate = useAppSelector(selectWearsByDate);
    const nextMonthStart = getMonthStart(monthStart, 1);
    return (
        <View style={styles.month}>
            <View style={styles.header}>
                <IconButton
                    icon="chevron-left"
                    label={t('calendar.previousMonth')}
                    onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
                />
                <Text role="heading" weight="semiBold" isCentred style={styles.title}>
                    {capitaliseText(formatDate(monthStart, 'monthYear'))}
                </Text>
                <IconButton
                    icon="chevron-right"
                    label={t('calendar.nextMonth')}
                    isDisabled={nextMonthStart > today}
                    onPress={() => onChangeMonth(nextMonthStart)}
                />
            </View>
            <WeekdayNames monthStart={monthStart} />
            <MonthWeeks
                monthStart={monthStart}
                rowGap={SPACING.md}
                renderDay={(date) => (
                    <DayCell date={date} today={today} wears={wearsByDate.get(date)} />
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // Reaches into the screen's padding, so that a day is 44 points wide on the smallest phone.
    month: { gap: SPACING.sm, marginHorizontal: -10 },
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    frame: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.control },
    collage: { borderRadius: RADIUS.control - 2 },
    blank: {
        alignItems: 'center',
        justifyContent: 'center',
        aspectRatio: CELL_ASPECT_RATIO,
        borderRadius: RADIUS.control - 2,
    },
});
