import { useCallback } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../services/ServicesContext';
import { deviceChanged } from '../../store/deviceSlice';
import { useAppDispatch } from '../../store/hooks';
import { requestSync } from './syncThunks';

export function useSyncTasks(): void {
    const dispatch = useAppDispatch();
    const { clock } = useServices();
    useForegroundEffect(
        useCallback(() => {
            dispatch(deviceChanged({ timeZone: clock.getTimeZone() }));
            dispatch(requestSync());
        }, [dispatch, clock]),
    );
}
