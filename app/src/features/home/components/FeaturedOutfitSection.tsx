import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import { capitaliseText } from '@lapel/domain/core/text';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { getTripPhase } from '@lapel/domain/trips/tripDates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Action } from '../../../components/core/action';
import { Button } from '../../../components/core/Button';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow, useToday } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { WearFeedback } from '../../feedback/components/WearFeedback';
import { ConsentOffView } from '../../outfits/components/ConsentOffView';
import { GapNotices } from '../../outfits/components/GapNotices';
import { NoOutfitView } from '../../outfits/components/NoOutfitView';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { OutfitSkeleton } from '../../outfits/components/OutfitSkeleton';
import { RatingBadge } from '../../outfits/components/RatingBar';
import { type Suggestion, toOutfitDocument } from '../../outfits/suggestion';
import { useOutfitGarments } from '../../outfits/useOutfitGarments';
import { useOutfitWear } from '../../outfits/useOutfitWear';
import { TodaysTripOutfit } from '../../trips/components/TodaysTripOutfit';
import { selectTravelModeTrip } from '../../weather/weatherSelectors';
import { type FeaturedOutfit, isDailyOutfit, selectFeaturedOutfit } from '../homeSelectors';
import { useCollageAspectRatio } from '../useCollageAspectRatio';
import { useDailyOutfitRefresh } from '../useDailyOutfitRefresh';

interface OutfitSectionProps {
    title: string;
    outfit: Outfit;
    openAction: Action;
    children: ReactNode;
}

function OutfitSection({ title, outfit, openAction, children }: OutfitSectionProps): ReactElement {
    const { t } = useTranslation('home');
    const aspectRatio = useCollageAspectRatio();
    const garments = useOutfitGarments(outfit.itemIds);
    return (
        <View style={styles.section}>
            <SectionHeader title={title} action={openAction} />
            <Touchable
                aria-label={t('openOutfit', { headline: outfit.headline })}
                onPress={openAction.onPress}
            >
                <OutfitCollage isLarge garments={garments} aspectRatio={aspectRatio} />
            </Touchable>
            {children}
        </View>
    );
}

interface SuggestionSectionProps {
    suggestion: Suggestion;
    suggestedOutfit: SuggestedOutfit;
}

function SuggestionSection({ suggestion, suggestedOutfit }: SuggestionSectionProps): ReactElement {
    const { t } = useTranslation(['home', 'outfits']);
    const navigation = useNavigation();
    const isStacked = useIsLargeText();
    const { rating, gaps } = suggestedOutfit;
    const outfit = toOutfitDocument(suggestion, suggestedOutfit);
    const openResult = (): void =>
        navigation.navigate('OutfitResult', { suggestionId: suggestion.id });
    const { wear } = useOutfitWear(outfit, openResult);
    return (
        <OutfitSection
            title={t(suggestion.origin === 'daily' ? 'outfits:titles.daily' : 'latest')}
            outfit={outfit}
            openAction={{ label: t('why'), onPress: openResult }}
        >
            <View style={isStacked ? styles.section : styles.summary}>
                <View style={!isStacked && styles.texts}>
                    {outfit.promptText !== null && (
                        <Text variant="label" colour="textSecondary" numberOfLines={2}>
                            {capitaliseText(outfit.promptText)}
                        </Text>
                    )}
                    <Text weight="medium">{outfit.headline}</Text>
                    <RatingBadge rating={rating} />
                </View>
                <Button
                    isCompact
                    label={t('outfits:actions.wear')}
                    onPress={wear}
                    style={!isStacked && styles.wearButton}
                />
            </View>
            {/* The weather card above already says when there is no forecast. */}
            <GapNotices gaps={gaps.filter(({ kind }) => kind !== 'noWeather').slice(0, 1)} />
        </OutfitSection>
    );
}

function FeaturedOutfitView({ featured }: { featured: FeaturedOutfit }): ReactElement {
    const { t } = useTranslation(['home', 'outfits']);
    const navigation = useNavigation();
    const aspectRatio = useCollageAspectRatio();
    switch (featured.kind) {
        case 'suggestion':
            return (
                <SuggestionSection
                    suggestion={featured.suggestion}
                    suggestedOutfit={featured.outfit}
                />
            );
        case 'worn':
            return (
                <OutfitSection
                    title={t('wearing')}
                    outfit={featured.outfit}
                    openAction={{
                        label: t('details'),
                        onPress: () =>
                            navigation.navigate('Outfit', { outfitId: featured.outfit.id }),
                    }}
                >
                    <WearFeedback outfit={featured.outfit} />
                </OutfitSection>
            );
        case 'loading':
            return (
                <View style={styles.section}>
                    <SectionHeader title={t('outfits:titles.daily')} />
                    <OutfitSkeleton aspectRatio={aspectRatio} />
                </View>
            );
        case 'noOutfit':
            return <NoOutfitView noOutfit={featured} />;
        case 'consentOff':
            return <ConsentOffView />;
        case 'dismissed':
            return (
                <StateView
                    artwork="hanger"
                    title={t('dismissed.title')}
                    message={t('dismissed.message')}
                />
            );
        case 'emptyWardrobe':
            return (
                <StateView
                    artwork={[
                        ['jeans', 'denim'],
                        ['shirt', 'white'],
                        ['boots', 'brown'],
                    ]}
                    title={t('empty.title')}
                    message={t('empty.message')}
                />
            );
    }
}

export function FeaturedOutfitSection(): ReactElement {
    const now = useNow();
    const today = useToday();
    const featured = useAppSelector((state) => selectFeaturedOutfit(state, today), shallowEqual);
    const trip = useAppSelector((state) => selectTravelModeTrip(state, now));
    useDailyOutfitRefresh();
    const view = <FeaturedOutfitView featured={featured} />;
    return trip && getTripPhase(trip, now) === 'current' && isDailyOutfit(featured) ? (
        <TodaysTripOutfit trip={trip} fallback={view} />
    ) : (
        view
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    texts: { flex: 1 },
    wearButton: { minWidth: 96, maxWidth: '50%' },
});
