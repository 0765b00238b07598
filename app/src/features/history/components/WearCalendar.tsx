import type { ReactElement } from 'react';

import { SectionHeader } from '../../../components/core/SectionHeader';
import { useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { DayWears } from './DayWears';
import { MonthGrid } from './MonthGrid';

export function WearCalendar(): ReactElement {
    const { formatDate } = useFormatters();
    const today = useToday();
    return (
        <>
            <MonthGrid today={today} />
            <SectionHeader title={formatDate(today, 'full')} />
            <DayWears date={today} />
        </>
    );
}
