import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { SPACING } from '../../../styles/metrics';
import { useFollowPosition } from '../useFollowPosition';
import { WeatherMessage } from './WeatherMessage';

/** Asks where to take the weather. The system's location prompt opens only after a tap. */
export function CityPrompt({ canAskPermission }: { canAskPermission: boolean }): ReactElement {
    const { t } = useTranslation('weather');
    const navigation = useNavigation();
    const followPosition = useFollowPosition();
    return (
        <WeatherMessage
            icon={canAskPermission ? 'weather-partly-cloudy' : 'map-marker-off-outline'}
            title={t('prompt.title')}
            message={t(canAskPermission ? 'prompt.message' : 'prompt.messageWithoutPosition')}
        >
            <View style={styles.actions}>
                {canAskPermission && (
                    <Button
                        isCompact
                        variant="tonal"
                        icon="crosshairs-gps"
                        label={t('position.use')}
                        isPending={followPosition.isPending}
                        onPress={followPosition.run}
                        style={styles.action}
                    />
                )}
                <Button
                    isCompact
                    variant={canAskPermission ? 'text' : 'tonal'}
                    label={t('prompt.chooseCity')}
                    onPress={() => navigation.navigate('HomeCity')}
                    style={styles.action}
                />
            </View>
        </WeatherMessage>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    action: { flexGrow: 1, flexShrink: 1 },
});
