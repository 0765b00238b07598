import { getLocalDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import type {
    InAppNotification,
    NotificationTarget,
} from '@lapel/domain/notifications/notification';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTimeZone } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const ICONS: Record<NotificationTarget['screen'], IconName> = {
    home: 'tshirt-crew-outline',
    wardrobe: 'hanger',
    laundry: 'washing-machine',
    trip: 'bag-suitcase-outline',
    plan: 'star-four-points-outline',
};

interface NotificationRowProps {
    notification: InAppNotification;
    today: IsoDate;
    onOpen(notification: InAppNotification): void;
}

export const NotificationRow = memo(function NotificationRow({
    notification,
    today,
    onOpen,
}: NotificationRowProps): ReactElement {
    const { title, body, read: isRead, createdAt, target } = notification;
    const { t } = useTranslation('notifications');
    const colours = useColours();
    const isLargeText = useIsLargeText();
    const timeZone = useTimeZone();
    const { formatDate, formatTime } = useFormatters();
    const date = getLocalDate(createdAt, timeZone);
    return (
        <Card
            colour={isRead ? 'surface' : 'primaryContainer'}
            onPress={() => onOpen(notification)}
            style={styles.row}
        >
            {!isLargeText && (
                <View
                    style={[
                        styles.icon,
                        { backgroundColor: isRead ? colours.primaryContainer : colours.primary },
                    ]}
                >
                    <Icon
                        name={ICONS[target.screen]}
                        size={22}
                        colour={isRead ? 'primary' : 'onPrimary'}
                    />
                </View>
            )}
            <View style={styles.texts}>
                <Text weight={isRead ? 'medium' : 'semiBold'}>{title}</Text>
                <Text variant="label" colour="textSecondary">
                    {body}
                </Text>
                <View style={styles.status}>
                    <Text variant="caption" colour="textSecondary">
                        {date === today
                            ? formatTime(createdAt, timeZone)
                            : formatDate(date, 'short')}
                    </Text>
                    {!isRead && (
                        <Text variant="caption" weight="semiBold" colour="primary">
                            {t('unread')}
                        </Text>
                    )}
                </View>
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.sm },
    icon: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.full,
    },
    texts: { flex: 1, gap: 2 },
    status: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});
