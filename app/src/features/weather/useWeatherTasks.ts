import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { checkPosition, ignoreAppError, namePosition } from './weatherThunks';

/** Follows the phone's position, and keeps its city's name in the user's language. */
export function useWeatherTasks(): void {
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const position = useAppSelector((state) => state.weather.position);
    const canCallServer = useAppSelector(
        (state) => state.device.isOnline && state.session.status === 'signedIn',
    );

    useForegroundEffect(
        useCallback(() => void dispatch(checkPosition()).catch(ignoreAppError), [dispatch]),
    );

    useEffect(() => {
        if (position !== null && canCallServer) {
            dispatch(namePosition(position, language)).catch(ignoreAppError);
        }
    }, [dispatch, position, language, canCallServer]);
}
