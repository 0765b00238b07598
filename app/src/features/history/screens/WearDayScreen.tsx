import { capitaliseText } from '@lapel/domain/core/text';
import type { ReactElement } from 'react';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { useFormatters } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/routes';
import { DayWears } from '../components/DayWears';

export function WearDayScreen({ route }: ScreenProps<'WearDay'>): ReactElement {
    const { date } = route.params;
    const title = capitaliseText(useFormatters().formatDate(date, 'short'));
    return (
        <Screen header={<StackHeader title={title} />}>
            <DayWears date={date} />
        </Screen>
    );
}
