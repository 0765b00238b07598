import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useOpenNotification } from './useOpenNotification';

export function useNotificationsTasks(): void {
    const { push } = useServices();
    const openNotification = useOpenNotification();
    useEffect(() => push.subscribeToTaps(openNotification), [push, openNotification]);
}
