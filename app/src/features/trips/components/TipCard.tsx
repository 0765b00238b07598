import { countDaysBetween } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import { isInLaundry } from '@lapel/domain/garments/garment';
import type { StyledOutfit } from '@lapel/domain/stylist/results';
import { listSectionGarments } from '@lapel/domain/trips/packingList';
import type { TripTip } from '@lapel/domain/trips/results';
import type { Trip } from '@lapel/domain/trips/trip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '../../../components/core/Button';
import { Notice } from '../../../components/core/Notice';
import { Text } from '../../../components/core/Text';
import { useLabels } from '../../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { GapNotices } from '../../outfits/components/GapNotices';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { RatingBadge } from '../../outfits/components/RatingBar';
import { ReasonList } from '../../outfits/components/ReasonList';
import { SwapSheet } from '../../outfits/components/SwapSheet';
import { WearButton } from '../../outfits/components/WearButton';
import { useOutfitGarments } from '../../outfits/useOutfitGarments';
import { useOutfitWear } from '../../outfits/useOutfitWear';
import { useDocument } from '../../sync/syncHooks';
import { selectForecast } from '../../weather/weatherSelectors';
import { chooseTipOutfit, createTipOutfit } from '../adviceThunks';
import { selectPackingSections, selectSuitcaseIds } from '../tripsSelectors';

interface TipCardProps {
    trip: Trip;
    tip: TripTip;
    outfit: StyledOutfit;
    now: number;
    /** On the destination's calendar. */
    today: IsoDate;
}

export function TipCard({ trip, tip, outfit, now, today }: TipCardProps): ReactElement {
    const { t } = useTranslation(['trips', 'outfits']);
    const dispatch = useAppDispatch();
    const labels = useLabels();
    const garments = useOutfitGarments(outfit.itemIds);
    const storedOutfit = useDocument('outfits', tip.id);
    const forecast = useAppSelector((state) => selectForecast(state, trip, now));
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const suitcaseIds = useAppSelector(
        (state) => selectSuitcaseIds(state, trip, now),
        shallowEqual,
    );
    const [swappedId, setSwappedId] = useState<string>();
    const outfitDocument = createTipOutfit(tip, outfit, now);
    const outfitWear = useOutfitWear(outfitDocument, setSwappedId);
    // A small suitcase has several tops, but often only one coat.
    const mainGarment = garments
        .filter(({ category }) => category === 'top' || category === 'dress')
        .at(-1);
    const isToday = tip.date === today;
    const isWorn = storedOutfit !== undefined && storedOutfit.wornAt !== null;
    // Before departure, dirty pieces will still be washed.
    const wearableIds = listSectionGarments(sections)
        .filter((garment) => today < trip.startDate || !isInLaundry(garment))
        .map(({ id }) => id);

    function wearOutfit(): void {
        // A choice that the engine had to drop is still stored, and Wear reads the stored outfit.
        if (storedOutfit && !shallowEqual(storedOutfit.itemIds, outfit.itemIds)) {
            dispatch(chooseTipOutfit(trip, tip, outfit));
        }
        outfitWear.wear();
    }

    return (
        <View style={styles.card}>
            <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                    {capitaliseText(tip.text) ||
                        labels.occasions[tip.request.occasion ?? 'everyday']}
                </Text>
                <RatingBadge rating={outfit.rating} />
            </View>
            <OutfitCollage
                garments={garments}
                aspectRatio={1.25}
                onPressGarment={isWorn ? undefined : ({ id }) => setSwappedId(id)}
            />
            {tip.tip && <Notice icon="lightbulb-on-outline" message={tip.tip} />}
            <GapNotices gaps={outfit.gaps} />
            <ReasonList reasons={outfit.reasons} />
            {isToday && (
                <WearButton
                    outfit={outfitDocument}
                    outfitWear={{ ...outfitWear, wear: wearOutfit }}
                />
            )}
            {!isWorn && (
                <Button
                    variant={isToday ? 'text' : 'tonal'}
                    isCompact
                    icon="swap-horizontal"
                    label={t('outfits:actions.swap')}
                    onPress={() => setSwappedId(mainGarment?.id ?? outfit.itemIds[0])}
                />
            )}
            {swappedId !== undefined && (
                <SwapSheet
                    input={{
                        itemIds: outfit.itemIds,
                        request: { ...tip.request, dayOffset: countDaysBetween(today, tip.date) },
                        pinnedIds: suitcaseIds,
                    }}
                    assumedCleanIds={wearableIds}
                    forecast={tip.isTypical ? null : forecast}
                    initialGarmentId={swappedId}
                    onSwap={(newOutfit) => dispatch(chooseTipOutfit(trip, tip, newOutfit))}
                    onClose={() => setSwappedId(undefined)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md, marginBottom: SPACING.sm },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
    title: { flexGrow: 1, flexShrink: 1 },
});
