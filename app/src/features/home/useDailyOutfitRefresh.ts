import { ignoreAppError } from '@lapel/domain/core/errors';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNow, useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshDailyOutfit } from '../outfits/requestThunks';
import { useDocuments, useProfile } from '../sync/syncHooks';
import { selectLocalForecast } from '../weather/weatherSelectors';

/** Runs only while Home is in front, so that the outfit never changes on an open result screen. */
export function useDailyOutfitRefresh(): void {
    const dispatch = useAppDispatch();
    const isFocused = useIsFocused();
    const now = useNow();
    const today = useToday();
    const profile = useProfile();
    const garments = useDocuments('garments');
    const forecast = useAppSelector((state) => selectLocalForecast(state, now));
    useEffect(() => {
        if (isFocused && profile.aiConsent && garments.length > 0) {
            dispatch(refreshDailyOutfit()).catch(ignoreAppError);
        }
    }, [dispatch, isFocused, today, profile, garments, forecast]);
}
