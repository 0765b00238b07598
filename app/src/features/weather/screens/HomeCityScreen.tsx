import type { City } from '@lapel/domain/weather/forecast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { ListRow } from '../../../components/core/ListRow';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import { CitySearch } from '../components/CitySearch';
import { useFollowPosition } from '../useFollowPosition';
import { selectEverydayLocation } from '../weatherSelectors';
import { homeCityPreferenceChanged } from '../weatherSlice';
import { chooseHomeCity } from '../weatherThunks';

export function HomeCityScreen({ navigation }: ScreenProps<'HomeCity'>): ReactElement {
    const { t } = useTranslation('weather');
    const dispatch = useAppDispatch();
    const { homeLocation } = useProfile();
    const source = useAppSelector((state) => selectEverydayLocation(state)?.source);
    const positionName = useAppSelector((state) => state.weather.positionName);
    const followPosition = useFollowPosition();

    function selectCity(city: City): void {
        dispatch(chooseHomeCity(city));
        navigation.goBack();
    }

    return (
        <Screen header={<StackHeader title={t('homeCity.title')} />}>
            <CitySearch onSelect={selectCity} autoFocus={source === undefined} />
            <Card style={styles.sources}>
                <ListRow
                    icon="crosshairs-gps"
                    title={t('position.use')}
                    subtitle={
                        followPosition.isPending
                            ? t('position.finding')
                            : (positionName ?? undefined)
                    }
                    isChecked={source === 'position'}
                    onPress={followPosition.run}
                />
                {homeLocation && (
                    <ListRow
                        icon="home-outline"
                        title={homeLocation.name}
                        subtitle={t('homeCity.label')}
                        isChecked={source === 'homeCity'}
                        onPress={() => dispatch(homeCityPreferenceChanged(true))}
                    />
                )}
            </Card>
            <Text variant="label" colour="textSecondary">
                {t('homeCity.explanation')}
            </Text>
        </Screen>
    );
}

const styles = StyleSheet.create({ sources: { paddingVertical: SPACING.sm, gap: 0 } });
