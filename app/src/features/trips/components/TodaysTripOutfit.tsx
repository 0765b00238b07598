import { getLocalDate } from '@lapel/domain/core/dates';
import type { Trip } from '@lapel/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/core/Text';
import { useNow } from '../../../hooks/useNow';
import { OutfitSkeleton } from '../../outfits/components/OutfitSkeleton';
import { useTripAdvice } from '../useTripAdvice';
import { TipCard } from './TipCard';

interface TodaysTripOutfitProps {
    trip: Trip;
    /** Shown where the suitcase has no outfit for today. */
    fallback: ReactElement;
}

/** For Home: the outfit that the suitcase was packed for, so that Home and the trip agree. */
export function TodaysTripOutfit({ trip, fallback }: TodaysTripOutfitProps): ReactElement {
    const { t } = useTranslation('trips');
    const now = useNow();
    const { status, tips } = useTripAdvice(trip);
    const today = getLocalDate(now, trip.timeZone);
    const tip = tips.find(({ date, outfit }) => date === today && outfit !== null);
    if (!tip?.outfit) {
        return status === 'loading' ? <OutfitSkeleton /> : fallback;
    }
    return (
        <View>
            <Text variant="label" colour="textSecondary">
                {t('tips.fromSuitcase')}
            </Text>
            <TipCard trip={trip} tip={tip} outfit={tip.outfit} now={now} today={today} />
        </View>
    );
}
