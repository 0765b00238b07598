import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { useToday } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { NotificationRow } from '../components/NotificationRow';
import { selectNotifications, selectUnreadIds } from '../notificationsSelectors';
import { markNotificationsRead } from '../notificationsThunks';
import { useOpenNotification } from '../useOpenNotification';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
    const { t } = useTranslation('notifications');
    const dispatch = useAppDispatch();
    const notifications = useAppSelector(selectNotifications);
    const unreadIds = useAppSelector(selectUnreadIds);
    const openNotification = useOpenNotification();
    const today = useToday();
    const hasNotifications = notifications.length > 0;
    return (
        <Screen
            hasOwnList={hasNotifications}
            header={
                <StackHeader
                    title={t('title')}
                    trailing={
                        unreadIds.length > 0 && (
                            <IconButton
                                icon="check-all"
                                label={t('markAllRead')}
                                onPress={() => dispatch(markNotificationsRead(unreadIds))}
                            />
                        )
                    }
                />
            }
        >
            {hasNotifications ? (
                <FlashList
                    data={notifications}
                    keyExtractor={({ id }) => id}
                    contentContainerStyle={styles.list}
                    renderItem={({ item }) => (
                        <NotificationRow
                            notification={item}
                            today={today}
                            onOpen={openNotification}
                        />
                    )}
                />
            ) : (
                <StateView
                    artwork="bell-check-outline"
                    title={t('empty.title')}
                    message={t('empty.message')}
                    action={{ label: t('empty.action'), onPress: navigation.goBack }}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
