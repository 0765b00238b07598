import { OCCASIONS } from '@lapel/domain/garments/attributes';
import { createPlacements, type BuilderSlot } from '@lapel/domain/outfits/builder';
import { canFormOutfit } from '@lapel/domain/stylist/slots';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { Chip, ChipRow } from '../../../components/core/Chip';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useLabels } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/routes';
import { SPACING } from '../../../styles/metrics';
import { useWearOutfit } from '../../laundry/useWearOutfit';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import { useProfile } from '../../sync/syncHooks';
import type { DrawableGarment } from '../../wardrobe/components/GarmentImage';
import { ActionRow } from '../components/ActionRow';
import { AnalysisDetails, AnalysisSummary, type BestSwap } from '../builder/AnalysisDetails';
import { OutfitCollage } from '../components/OutfitCollage';
import { SaveButton } from '../components/SaveButton';
import { SlotPicker } from '../builder/SlotPicker';
import { useBuilder } from '../builder/useBuilder';

const CANVAS_ASPECT_RATIO = 1.3;

const OUTLINE_PIECES = (['blazer', 'shirt', 'trousers', 'loafers'] as const).map(
    (type): DrawableGarment => ({ type, colours: ['white'], pattern: null, material: null }),
);

function EmptyCanvas(): ReactElement {
    const { t } = useTranslation('outfits');
    return (
        <View style={styles.canvas}>
            <View aria-hidden style={styles.outline}>
                <OutfitCollage garments={OUTLINE_PIECES} aspectRatio={CANVAS_ASPECT_RATIO} />
            </View>
            <Card colour="primaryContainer" style={styles.hint}>
                <Text variant="label" weight="medium" colour="primary" isCentred>
                    {t('builder.hint')}
                </Text>
            </Card>
        </View>
    );
}

export function BuilderScreen({ route, navigation }: ScreenProps<'Builder'>): ReactElement {
    const { t } = useTranslation('outfits');
    const labels = useLabels();
    const { aiConsent } = useProfile();
    const wearOutfit = useWearOutfit();
    const builder = useBuilder(route.params?.itemIds ?? []);
    const { cleanGarments, placements, occasion, outfit, analysis } = builder;
    const [activeSlot, setActiveSlot] = useState<BuilderSlot>('top');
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

    function applySwap({ removeId, addId }: BestSwap): void {
        const swappedGarments = [
            ...garments.filter(({ id }) => id !== removeId),
            ...cleanGarments.filter(({ id }) => id === addId),
        ];
        builder.edit({ placements: createPlacements(swappedGarments) });
    }

    if (cleanGarments.length === 0) {
        return (
            <Screen header={header}>
                <StateView
                    artwork="hanger"
                    title={t('builder.emptyTitle')}
                    message={t('builder.emptyMessage')}
                    action={{
                        label: t('actions.addGarment'),
                        onPress: () => navigation.navigate('GarmentEditor', {}),
                    }}
                />
            </Screen>
        );
    }

    const footer = (
        <>
            {analysis ? (
                <>
                    <AnalysisSummary
                        analysis={analysis}
                        previousAnalysis={builder.previousAnalysis}
                    />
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
                <EmptyCanvas />
            ) : (
                <OutfitCollage
                    isLarge
                    garments={garments}
                    aspectRatio={CANVAS_ASPECT_RATIO}
                    onPressGarment={({ id }) =>
                        setActiveSlot(
                            placements.find(({ garment }) => garment.id === id)?.slot ?? activeSlot,
                        )
                    }
                />
            )}
            <SlotPicker
                cleanGarments={cleanGarments}
                placements={placements}
                activeSlot={activeSlot}
                onChangeSlot={setActiveSlot}
                onChange={(nextPlacements) => builder.edit({ placements: nextPlacements })}
            />
            {analysis && <AnalysisDetails analysis={analysis} onApplySwap={applySwap} />}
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
    canvas: { justifyContent: 'center' },
    outline: { opacity: 0.5 },
    hint: { position: 'absolute', left: SPACING.xxl, right: SPACING.xxl },
    requirement: { paddingVertical: 15, paddingHorizontal: SPACING.md },
});
