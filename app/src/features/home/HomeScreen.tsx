import { getLocalDate, getLocalHour } from '@lapel/domain/core/dates';
import { capitaliseText } from '@lapel/domain/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/core/Button';
import { Card } from '../../components/core/Card';
import { TabHeader } from '../../components/core/Header';
import { IconButton } from '../../components/core/IconButton';
import { ListRow } from '../../components/core/ListRow';
import { Screen } from '../../components/core/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow, useTimeZone } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../styles/metrics';
import { LaundrySummaryCard } from '../laundry/components/LaundrySummaryCard';
import { WearReviewCard } from '../laundry/components/WearReviewCard';
import { NotificationBell } from '../notifications/components/NotificationBell';
import { selectHasStylistGarments } from '../outfits/stylistSelectors';
import { QuickPromptChips } from '../prompts/components/QuickPromptChips';
import { syncNow } from '../sync/syncThunks';
import { TravelModeCard } from '../trips/components/TravelModeCard';
import { WeatherCard } from '../weather/components/WeatherCard';
import { refreshWeather } from '../weather/weatherThunks';
import { FeaturedOutfitSection } from './components/FeaturedOutfitSection';
import { PromptBox } from './components/PromptBox';

function getGreeting(hour: number): 'morning' | 'afternoon' | 'evening' {
    if (hour < 4 || hour >= 18) {
        return 'evening';
    }
    return hour < 12 ? 'morning' : 'afternoon';
}

function HomeHeader(): ReactElement {
    const { t } = useTranslation(['home', 'preferences']);
    const { formatDate } = useFormatters();
    const navigation = useNavigation();
    const now = useNow();
    const timeZone = useTimeZone();
    return (
        <TabHeader
            overline={capitaliseText(formatDate(getLocalDate(now, timeZone), 'full'))}
            title={t(`greetings.${getGreeting(getLocalHour(now, timeZone))}`)}
            trailing={
                <View style={styles.headerButtons}>
                    <NotificationBell />
                    <IconButton
                        icon="account-circle-outline"
                        label={t('preferences:title')}
                        onPress={() => navigation.navigate('Preferences')}
                    />
                </View>
            }
        />
    );
}

export function HomeScreen(): ReactElement {
    const { t } = useTranslation(['home', 'outfits']);
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const hasGarments = useAppSelector(selectHasStylistGarments);
    const { run, isPending } = useAsyncAction(() =>
        Promise.all([dispatch(syncNow()), dispatch(refreshWeather())]),
    );
    return (
        <Screen
            header={<HomeHeader />}
            footer={
                !hasGarments && (
                    <Button
                        label={t('empty.action')}
                        onPress={() => navigation.navigate('GarmentEditor', {})}
                    />
                )
            }
            refresh={{ isRefreshing: isPending, onRefresh: run }}
        >
            <WeatherCard />
            <TravelModeCard />
            {hasGarments && (
                <View style={styles.request}>
                    <PromptBox />
                    <QuickPromptChips />
                </View>
            )}
            <WearReviewCard />
            <FeaturedOutfitSection />
            <LaundrySummaryCard />
            {hasGarments && (
                <Card style={styles.links}>
                    <ListRow
                        icon="hanger"
                        title={t('outfits:actions.build')}
                        subtitle={t('builderHint')}
                        onPress={() => navigation.navigate('Builder')}
                    />
                    <ListRow
                        icon="cards-outline"
                        title={t('swipeTitle')}
                        subtitle={t('swipeHint')}
                        onPress={() => navigation.navigate('StyleSwipe')}
                    />
                </Card>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    // The buttons' own padding overlaps the margins, which leaves the greeting more width.
    headerButtons: { flexDirection: 'row', marginLeft: -SPACING.lg, marginRight: -SPACING.md },
    links: { paddingVertical: SPACING.sm, gap: SPACING.xs },
    request: { gap: SPACING.sm, marginBottom: -SPACING.xs },
});
