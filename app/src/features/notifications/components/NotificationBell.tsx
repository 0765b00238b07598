import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/core/IconButton';
import { useAppSelector } from '../../../store/hooks';
import { selectUnreadIds } from '../notificationsSelectors';

export function NotificationBell(): ReactElement {
    const { t } = useTranslation('notifications');
    const navigation = useNavigation();
    const unreadCount = useAppSelector((state) => selectUnreadIds(state).length);
    return (
        <IconButton
            icon="bell-outline"
            label={unreadCount === 0 ? t('title') : t('bellUnread', { count: unreadCount })}
            hasBadge={unreadCount > 0}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
}
