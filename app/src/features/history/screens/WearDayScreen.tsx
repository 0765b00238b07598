import type { ReactElement } from 'react';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { useFormatters } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/routes';
import { DayWears } from '../components/DayWears';

export function WearDayScreen({ route }: ScreenProps<'WearDay'>): ReactElement {
    const { date } = route.params;
    return (
        <Screen header={<StackHeader title={useFormatters().formatDate(date, 'full')} />}>
            <DayWears date={date} />
        </Screen>
    );
}
