import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Text } from '../../../components/core/Text';
import { useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { selectDocumentsById } from '../../sync/syncSelectors';
import { selectWearsByDate } from '../historySelectors';
import { MonthGrid } from './MonthGrid';
import { WearCard } from './WearCard';

export function WearCalendar(): ReactElement {
    const { t } = useTranslation('history');
    const { formatDate } = useFormatters();
    const navigation = useNavigation();
    const today = useToday();
    const [date, setDate] = useState(today);
    const wears = useAppSelector(selectWearsByDate).get(date) ?? [];
    const outfitsById = useAppSelector((state) => selectDocumentsById(state, 'outfits'));
    return (
        <>
            <MonthGrid today={today} selectedDate={date} onSelect={setDate} />
            <SectionHeader title={formatDate(date, 'full')} />
            {wears.map((wear) => {
                const outfit = outfitsById[wear.outfitId];
                return outfit && <WearCard key={wear.id} wear={wear} outfit={outfit} />;
            })}
            {wears.length === 0 && <Text colour="textSecondary">{t('calendar.emptyDay')}</Text>}
            <Button
                variant={wears.length === 0 ? 'primary' : 'text'}
                icon="plus"
                label={t('calendar.log')}
                onPress={() => navigation.navigate('LogWear', { date })}
            />
        </>
    );
}
