import { OCCASIONS } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { canFormOutfit } from '@lapel/domain/stylist/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Chip, ChipRow } from '../../../components/core/Chip';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useLabels } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useWearOutfit } from '../../laundry/useWearOutfit';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import { useProfile } from '../../sync/syncHooks';
import { AnalysisDetails, AnalysisSummary } from '../builder/AnalysisDetails';
import { SlotPicker } from '../builder/SlotPicker';
import { useBuilder } from '../builder/useBuilder';
import { ActionRow } from '../components/ActionRow';
import { OutfitCollage } from '../components/OutfitCollage';
import { OutfitOutline } from '../components/OutfitOutline';
import { SaveButton } from '../components/SaveButton';
import { selectHasStylistGarments } from '../stylistSelectors';
import { useWardrobeActions } from '../useWardrobeActions';

const CANVAS_ASPECT_RATIO = 1.3;

export function BuilderScreen({ route, navigation }: ScreenProps<'Builder'>): ReactElement {
    const { t } = useTranslation('outfits');
    const labels = useLabels();
    const { aiConsent } = useProfile();
    const wearOutfit = useWearOutfit();
    const builder = useBuilder(route.params?.itemIds ?? []);
    const {
        cleanGarments,
        placements,
        occasion,
        slotSelection,
        outfit,
        analysis,
        previousAnalysis,
    } = builder;
    const { laundryAction, addAction } = useWardrobeActions();
    const hasGarments = useAppSelector(selectHasStylistGarments);
    const garments = placements.map(({ garment }) => garment);
    const isComplete = canFormOutfit(garments);
    const allowLeaving = useUnsavedChangesGuard(
        builder.isEdited && isComplete && outfit.status === 'suggested',
    );
    const header = <StackHeader title={t('actions.build')} />;

    function wearAndOpenOutfit(): void {
        if (wearOutfit(outfit).kind !== 'unavailable') {
            allowLeaving();
            navigation.replace('Outfit', { outfitId: outfit.id });
        }
    }

    function openSlotOf({ id }: Garment): void {
        const placement = placements.find(({ garment }) => garment.id === id);
        if (placement !== undefined) {
            builder.openSlot(placement.slot);
        }
    }

    if (cleanGarments.length === 0) {
        return (
            <Screen header={header}>
                <StateView
                    artwork={hasGarments ? 'washing-machine' : 'hanger'}
                    title={t('builder.emptyTitle')}
                    message={t('builder.emptyMessage')}
                    action={hasGarments ? laundryAction : addAction}
                    secondaryAction={hasGarments ? addAction : undefined}
                />
            </Screen>
        );
    }

    const footer = (
        <>
            {analysis ? (
                <>
                    <AnalysisSummary analysis={analysis} previousAnalysis={previousAnalysis} />
                    <Button label={t('actions.wear')} onPress={wearAndOpenOutfit} />
                </>
            ) : (
                <Button
                    label={t(builder.hasAnalysed ? 'builder.analyseAgain' : 'builder.analyse')}
                    isDisabled={!isComplete || !aiConsent}
                    isPending={builder.isAnalysing}
                    onPress={builder.analyse}
                />
            )}
            <ActionRow>
                {isComplete ? (
                    <>
                        {!analysis && (
                            <Button
                                variant="text"
                                icon="tshirt-crew-outline"
                                label={t('actions.wear')}
                                onPress={wearAndOpenOutfit}
                            />
                        )}
                        <SaveButton outfit={outfit} />
                    </>
                ) : (
                    <Text
                        variant="caption"
                        colour="textSecondary"
                        isCentred
                        style={styles.requirement}
                    >
                        {t('builder.incomplete')}
                    </Text>
                )}
            </ActionRow>
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <ConsentNotice consents={['aiConsent']} />
            {garments.length === 0 ? (
                <OutfitOutline message={t('builder.hint')} aspectRatio={CANVAS_ASPECT_RATIO} />
            ) : (
                <OutfitCollage
                    isLarge
                    garments={garments}
                    aspectRatio={CANVAS_ASPECT_RATIO}
                    onPressGarment={openSlotOf}
                />
            )}
            <SlotPicker
                cleanGarments={cleanGarments}
                placements={placements}
                activeSlot={slotSelection.slot}
                leadingIds={slotSelection.leadingIds}
                onChangeSlot={builder.openSlot}
                onChange={(nextPlacements) => builder.edit({ placements: nextPlacements })}
            />
            {analysis && (
                <AnalysisDetails
                    analysis={analysis}
                    previousAnalysis={previousAnalysis}
                    onApplySwap={builder.applySwap}
                />
            )}
            <View>
                <SectionHeader isSubtle title={t('request.occasion')} />
                <ChipRow>
                    {OCCASIONS.map((value) => (
                        <Chip
                            key={value}
                            label={labels.occasions[value]}
                            isSelected={value === occasion}
                            onPress={() =>
                                builder.edit({ occasion: value === occasion ? null : value })
                            }
                        />
                    ))}
                </ChipRow>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    requirement: { paddingVertical: 15, paddingHorizontal: SPACING.md },
});
