import { ignoreAppError } from '@lapel/domain/core/errors';
import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanReachServer } from '../auth/sessionSelectors';
import { checkPosition, namePosition } from './weatherThunks';

/** Follows the phone's position, and keeps its city's name in the user's language. */
export function useWeatherTasks(): void {
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const position = useAppSelector((state) => state.weather.position);
    const canReachServer = useAppSelector(selectCanReachServer);

    useForegroundEffect(
        useCallback(() => void dispatch(checkPosition()).catch(ignoreAppError), [dispatch]),
    );

    useEffect(() => {
        if (position !== null && canReachServer) {
            dispatch(namePosition(position, language)).catch(ignoreAppError);
        }
    }, [dispatch, position, language, canReachServer]);
}
