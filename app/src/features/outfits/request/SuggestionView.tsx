import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import { MAX_PROMPT_LENGTH } from '@lapel/domain/core/limits';
import { type Garment, isAvailable } from '@lapel/domain/garments/garment';
import type { FeedbackTag } from '@lapel/domain/outfits/feedback';
import type { StyledOutfit } from '@lapel/domain/stylist/results';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { playSelectionHaptic } from '../../../components/core/haptics';
import { Screen } from '../../../components/core/Screen';
import { showToast } from '../../../components/core/ToastHost';
import { toggleItem } from '../../../components/core/toggleItem';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createId } from '../../../store/createId';
import { useAppDispatch } from '../../../store/hooks';
import { DismissSheet } from '../../feedback/components/DismissSheet';
import { useDocument, useDocuments, useUndoToast } from '../../sync/syncHooks';
import { ActionRow } from '../components/ActionRow';
import { OutfitDetails } from '../components/OutfitDetails';
import { SaveButton } from '../components/SaveButton';
import { SwapSheet } from '../components/SwapSheet';
import { WearButton } from '../components/WearButton';
import { suggestedOutfitReplaced } from '../outfitsSlice';
import { dismissOutfit } from '../outfitThunks';
import { type Suggestion, toOutfitDocument } from '../suggestion';
import { useOutfitGarments } from '../useOutfitGarments';
import { useOutfitWear } from '../useOutfitWear';
import { OutfitPager } from './OutfitPager';

interface SuggestionViewProps {
    suggestion: Suggestion;
    /** The outfits that are not dismissed. */
    outfits: readonly [SuggestedOutfit, ...SuggestedOutfit[]];
    initialLockedIds: string[];
    notices: ReactNode;
    renderHeader(lockedIds: string[]): ReactNode;
    renderChips(lockedIds: string[]): ReactNode;
    onRegenerate(lockedIds: string[]): void;
}

type OpenSheet = { kind: 'swap'; garmentId?: string } | { kind: 'dismiss' };

/** The result screen once it has outfits. */
export function SuggestionView({
    suggestion,
    outfits,
    initialLockedIds,
    notices,
    renderHeader,
    renderChips,
    onRegenerate,
}: SuggestionViewProps): ReactElement {
    const { t } = useTranslation(['outfits', 'common']);
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const showUndoToast = useUndoToast();
    const { text, request, pinnedIds, isFilledFromWardrobe } = suggestion.query;
    const [pageIndex, setPageIndex] = useState(0);
    const [lockedIds, setLockedIds] = useState(initialLockedIds);
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const openSwapSheet = (garmentId?: string): void => setSheet({ kind: 'swap', garmentId });
    const closeSheet = (): void => setSheet(null);

    const activeIndex = Math.min(pageIndex, outfits.length - 1);
    const activeOutfit = outfits[activeIndex] ?? outfits[0];
    const outfit =
        useDocument('outfits', activeOutfit.id) ?? toOutfitDocument(suggestion, activeOutfit);
    const outfitWear = useOutfitWear(outfit, openSwapSheet);
    // Locks from different pages could contradict each other, so only this page's apply.
    const lockedGarments = useOutfitGarments(outfit.itemIds).filter(
        (garment) => lockedIds.includes(garment.id) && isAvailable(garment),
    );
    const activeLockedIds = lockedGarments.map(({ id }) => id);
    const isPromptSaved = useDocuments('quickPrompts').some((prompt) => prompt.text === text);
    const isPromptSavable = !isPromptSaved && text !== '' && text.length <= MAX_PROMPT_LENGTH;

    function swapOutfit(variant: StyledOutfit): void {
        // The styling note and any stored document describe the previous pieces.
        const replacement = { ...variant, id: createId(), stylingNote: null };
        dispatch(suggestedOutfitReplaced({ outfitId: activeOutfit.id, replacement }));
        playSelectionHaptic();
        showToast(t('toasts.swapped'), {
            label: t('common:undo'),
            onPress: () =>
                dispatch(
                    suggestedOutfitReplaced({
                        outfitId: replacement.id,
                        replacement: activeOutfit,
                    }),
                ),
        });
    }

    function submitDismissal(tags: FeedbackTag[]): void {
        closeSheet();
        showUndoToast(t('toasts.dismissed'), dispatch(dismissOutfit(outfit, tags)));
    }

    function renderLockButton(garment: Garment): ReactNode {
        return (
            isAvailable(garment) &&
            !lockedIds.includes(garment.id) && (
                <Button
                    variant="tonal"
                    isCompact
                    icon="lock-outline"
                    label={t('actions.lock')}
                    onPress={() => {
                        setLockedIds([...lockedIds, garment.id]);
                        closeSheet();
                    }}
                />
            )
        );
    }

    const actions = (
        <ActionRow>
            {!outfitWear.isWornToday && (
                <Button
                    variant="text"
                    icon="swap-horizontal"
                    label={t('actions.swap')}
                    onPress={openSwapSheet}
                />
            )}
            <SaveButton outfit={outfit} />
            {outfitWear.isWornToday ? (
                <Button
                    variant="text"
                    icon="check"
                    label={t('common:done')}
                    onPress={navigation.goBack}
                />
            ) : (
                <Button
                    variant="text"
                    icon="thumb-down-outline"
                    label={t('actions.dismiss')}
                    onPress={() => setSheet({ kind: 'dismiss' })}
                />
            )}
        </ActionRow>
    );
    // At large text sizes the actions take several lines, which the footer has no room for.
    const footer = (
        <>
            <WearButton outfit={outfit} outfitWear={outfitWear} />
            {!isLargeText && actions}
        </>
    );

    return (
        <Screen header={renderHeader(activeLockedIds)} footer={footer}>
            {renderChips(activeLockedIds)}
            {notices}
            <OutfitPager
                outfits={outfits}
                activeIndex={activeIndex}
                onChangeIndex={setPageIndex}
                lockedIds={activeLockedIds}
                onPressGarment={outfitWear.isWornToday ? undefined : openSwapSheet}
            />
            {isLargeText && actions}
            {lockedGarments.length > 0 && (
                <ChipGroup>
                    {lockedGarments.map(({ id, name }) => (
                        <Chip
                            key={id}
                            icon="lock-outline"
                            label={name}
                            trailingIcon="close"
                            accessibilityLabel={t('actions.unlock', { name })}
                            onPress={() => setLockedIds(toggleItem(lockedIds, id))}
                        />
                    ))}
                    <Chip
                        isTonal
                        icon="autorenew"
                        label={t('actions.restyle')}
                        onPress={() => onRegenerate(activeLockedIds)}
                    />
                </ChipGroup>
            )}
            <OutfitDetails
                outfit={outfit}
                outfitWear={outfitWear}
                gaps={activeOutfit.gaps}
                stylingNote={activeOutfit.stylingNote}
                onSwap={openSwapSheet}
            />
            {isPromptSavable && (
                <Button
                    variant="text"
                    icon="lightning-bolt-outline"
                    label={t('actions.savePrompt')}
                    onPress={() => navigation.navigate('QuickPromptEditor', { text })}
                />
            )}
            {sheet?.kind === 'swap' && (
                <SwapSheet
                    input={{ itemIds: outfit.itemIds, request, pinnedIds, isFilledFromWardrobe }}
                    initialGarmentId={sheet.garmentId}
                    renderActions={renderLockButton}
                    onSwap={swapOutfit}
                    onClose={closeSheet}
                />
            )}
            {sheet?.kind === 'dismiss' && (
                <DismissSheet onDismiss={submitDismissal} onClose={closeSheet} />
            )}
        </Screen>
    );
}
