import { capitaliseText } from '@lapel/domain/core/text';
import { getMonthStart } from '@lapel/domain/history/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { DayWears } from './DayWears';
import { MonthGrid } from './MonthGrid';

export function WearCalendar(): ReactElement {
    const { t } = useTranslation('history');
    const { formatDate } = useFormatters();
    const today = useToday();
    const currentMonthStart = getMonthStart(today);
    const [monthStart, setMonthStart] = useState(currentMonthStart);
    return (
        <>
            <MonthGrid today={today} monthStart={monthStart} onChangeMonth={setMonthStart} />
            {monthStart === currentMonthStart ? (
                <>
                    <SectionHeader title={capitaliseText(formatDate(today, 'full'))} />
                    <DayWears date={today} />
                </>
            ) : (
                <Button
                    variant="tonal"
                    icon="calendar-today"
                    label={t('calendar.backToToday')}
                    onPress={() => setMonthStart(currentMonthStart)}
                />
            )}
        </>
    );
}
