import { MAX_OUTFIT_ITEM_COUNT } from '@lapel/domain/core/limits';
import { capitaliseText } from '@lapel/domain/core/text';
import { type Garment, isInLaundry } from '@lapel/domain/garments/garment';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { SegmentedControl } from '../../../components/core/SegmentedControl';
import { StateView } from '../../../components/core/StateView';
import { showToast } from '../../../components/core/ToastHost';
import { toggleItem } from '../../../components/core/toggleItem';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useToday } from '../../../hooks/useNow';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useFormatters } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { createId } from '../../../store/createId';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useDocuments } from '../../sync/syncHooks';
import { GarmentPicker } from '../../wardrobe/components/GarmentPicker';
import { OutfitGrid } from '../components/OutfitGrid';
import { selectLoggableOutfits } from '../historySelectors';
import { useLogWear } from '../useLogWear';

const SOURCES = ['outfits', 'pieces'] as const;
type Source = (typeof SOURCES)[number];

/** What was worn on a past day may be in the laundry by now. */
function isLoggable(garment: Garment, isPast: boolean): boolean {
    return !garment.isDraft && garment.category !== 'basic' && (isPast || !isInLaundry(garment));
}

export function LogWearScreen({ navigation, route }: ScreenProps<'LogWear'>): ReactElement {
    const { date } = route.params;
    const { t } = useTranslation('history');
    const { formatDate } = useFormatters();
    const { clock } = useServices();
    const logWear = useLogWear();
    const outfits = useAppSelector(selectLoggableOutfits);
    const garments = useDocuments('garments');
    const isLargeText = useIsLargeText();
    const isPast = date < useToday();
    const [source, setSource] = useState<Source>(outfits.length > 0 ? 'outfits' : 'pieces');
    const [itemIds, setItemIds] = useState<string[]>([]);
    // One id for the screen, so that a second tap cannot log a second outfit.
    const [outfitId] = useState(createId);
    const allowLeaving = useUnsavedChangesGuard(itemIds.length > 0);
    const candidates = useMemo(
        () =>
            garments
                .filter((garment) => isLoggable(garment, isPast))
                .sort((a, b) => (b.lastWornAt ?? 0) - (a.lastWornAt ?? 0)),
        [garments, isPast],
    );

    function logOutfit(outfit: Outfit): void {
        if (logWear(outfit, date)) {
            allowLeaving();
            navigation.goBack();
        }
    }

    function logPieces(): void {
        logOutfit({
            id: outfitId,
            createdAt: clock.now(),
            deletedAt: null,
            itemIds,
            source: 'builder',
            promptText: null,
            occasion: null,
            headline: t('ownOutfit'),
            reasons: [],
            rating: null,
            status: 'worn',
            wornAt: null,
        });
    }

    function togglePiece({ id }: Garment): void {
        const newIds = toggleItem(itemIds, id);
        if (newIds.length > MAX_OUTFIT_ITEM_COUNT) {
            showToast(t('log.tooMany', { count: MAX_OUTFIT_ITEM_COUNT }));
        } else {
            setItemIds(newIds);
        }
    }

    const header = <StackHeader title={capitaliseText(formatDate(date, 'short'))} />;
    if (candidates.length === 0 && outfits.length === 0) {
        return (
            <Screen header={header}>
                <StateView
                    artwork="hanger"
                    title={t('log.emptyTitle')}
                    message={t('log.emptyMessage')}
                    action={{
                        label: t('log.addPiece'),
                        onPress: () => navigation.navigate('GarmentEditor', {}),
                    }}
                />
            </Screen>
        );
    }
    const count = itemIds.length;
    return (
        <Screen
            hasOwnList
            header={header}
            footer={
                source === 'pieces' && (
                    <Button
                        label={count > 0 ? t('log.confirm', { count }) : t('log.choosePieces')}
                        isDisabled={count === 0}
                        onPress={logPieces}
                    />
                )
            }
        >
            <View style={styles.sources}>
                {!isLargeText && <SectionHeader title={t('log.question')} />}
                {outfits.length > 0 && (
                    <SegmentedControl<Source>
                        segments={SOURCES.map((value) => ({ value, label: t(`log.${value}`) }))}
                        value={source}
                        onChange={setSource}
                    />
                )}
            </View>
            {source === 'outfits' ? (
                <OutfitGrid outfits={outfits} hasAvailability={!isPast} onPress={logOutfit} />
            ) : (
                <GarmentPicker garments={candidates} selectedIds={itemIds} onToggle={togglePiece} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    sources: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
