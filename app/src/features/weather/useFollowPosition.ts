import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../components/core/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { followPosition } from './weatherThunks';

/** The "Use my location" action. It explains why the position could not be used. */
export function useFollowPosition(): { run(): Promise<void>; isPending: boolean } {
    const { t } = useTranslation(['weather', 'common']);
    const dispatch = useAppDispatch();
    return useAsyncAction(async () => {
        const { permission, hasPosition } = await dispatch(followPosition());
        if (permission === 'blocked') {
            showToast(t('position.blocked'), {
                label: t('common:openSettings'),
                onPress: () => void Linking.openSettings(),
            });
        } else if (!hasPosition) {
            showToast(t(permission === 'granted' ? 'position.notFound' : 'position.blocked'));
        }
    });
}
