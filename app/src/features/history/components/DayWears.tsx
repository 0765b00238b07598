import type { IsoDate } from '@lapel/domain/core/primitives';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Text } from '../../../components/core/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectDocumentsById } from '../../sync/syncSelectors';
import { selectWearsByDate } from '../historySelectors';
import { WearCard } from './WearCard';

export function DayWears({ date }: { date: IsoDate }): ReactElement {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const wears = useAppSelector(selectWearsByDate).get(date) ?? [];
    const outfitsById = useAppSelector((state) => selectDocumentsById(state, 'outfits'));
    return (
        <>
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
