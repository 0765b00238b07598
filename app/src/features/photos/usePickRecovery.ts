import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { takePendingPick } from './pickThunks';

/** Reopens the screen of a pick that outlived the app's process, with the picked photos. */
export function usePickRecovery(): void {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    useEffect(() => {
        dispatch(takePendingPick()).then((pick) => {
            if (pick?.target.screen === 'GarmentEditor') {
                const { garmentId } = pick.target;
                navigation.navigate('GarmentEditor', { garmentId, sources: pick.sources });
            } else if (pick) {
                navigation.navigate('Import', { sources: pick.sources });
            }
        }, console.warn);
    }, [dispatch, navigation]);
}
