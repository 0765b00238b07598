import type { Occasion } from '@lapel/domain/garments/attributes';
import { type Garment, isAvailable } from '@lapel/domain/garments/garment';
import { GARMENT_TYPES } from '@lapel/domain/garments/garmentTypes';
import {
    type BuilderSlot,
    createPlacements,
    listIdsInSlot,
    type Placement,
} from '@lapel/domain/outfits/builder';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import type { OutfitAnalysis } from '@lapel/domain/stylist/results';
import { getSlot } from '@lapel/domain/stylist/slots';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNow } from '../../../hooks/useNow';
import { createId } from '../../../store/createId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDocument } from '../../sync/syncHooks';
import { selectGarments } from '../../wardrobe/wardrobeSelectors';
import { analyseOutfit, storeAnalysis } from '../outfitThunks';

const selectCleanGarments = createSelector(selectGarments, (garments) =>
    garments
        .filter((garment) => isAvailable(garment) && getSlot(garment) !== null)
        .sort(
            (first, second) =>
                GARMENT_TYPES.indexOf(first.type) - GARMENT_TYPES.indexOf(second.type) ||
                second.createdAt - first.createdAt,
        ),
);

/** Each edit gives a new `id`, so that it never overwrites an outfit that was saved before it. */
interface Draft {
    id: string;
    placements: Placement[];
    occasion: Occasion | null;
    isEdited: boolean;
}

type DraftFields = Partial<Pick<Draft, 'placements' | 'occasion'>>;

interface Analyses {
    /** Identifies the pieces and the occasion of `latest`. */
    inputKey: string;
    latest: OutfitAnalysis;
    previous: OutfitAnalysis | null;
}

export type BestSwap = NonNullable<OutfitAnalysis['bestSwap']>;

/** The slot being edited, with the pieces that it held when it was opened. */
interface SlotSelection {
    slot: BuilderSlot;
    leadingIds: string[];
}

function createSlotSelection(placements: readonly Placement[], slot: BuilderSlot): SlotSelection {
    return { slot, leadingIds: listIdsInSlot(placements, slot) };
}

function listItemIds(placements: readonly Placement[]): string[] {
    return placements.map(({ garment }) => garment.id);
}

function getInputKey({ placements, occasion }: Draft): string {
    return [occasion, ...listItemIds(placements).sort()].join();
}

interface Builder {
    cleanGarments: Garment[];
    placements: Placement[];
    occasion: Occasion | null;
    slotSelection: SlotSelection;
    /** The stored document once the outfit is saved. */
    outfit: Outfit;
    /** Null until the current pieces have been analysed. */
    analysis: OutfitAnalysis | null;
    previousAnalysis: OutfitAnalysis | null;
    isEdited: boolean;
    hasAnalysed: boolean;
    isAnalysing: boolean;
    edit(fields: DraftFields): void;
    openSlot(slot: BuilderSlot): void;
    analyse(): void;
    /** Also analyses the outfit that results. */
    applySwap(bestSwap: BestSwap): void;
}

export function useBuilder(initialItemIds: readonly string[]): Builder {
    const { t } = useTranslation('outfits');
    const dispatch = useAppDispatch();
    const now = useNow();
    const cleanGarments = useAppSelector(selectCleanGarments);
    const [draft, setDraft] = useState<Draft>(() => ({
        id: createId(),
        placements: createPlacements(cleanGarments.filter(({ id }) => initialItemIds.includes(id))),
        occasion: null,
        isEdited: false,
    }));
    const [slotSelection, setSlotSelection] = useState(() =>
        createSlotSelection(draft.placements, 'top'),
    );
    const [analyses, setAnalyses] = useState<Analyses | null>(null);

    // A sync can make a chosen piece dirty, which takes it out of its slot.
    const placements = draft.placements.flatMap(({ slot, garment: { id } }) => {
        const garment = cleanGarments.find((other) => other.id === id);
        return garment ? { slot, garment } : [];
    });
    const { occasion } = draft;
    const currentDraft = { ...draft, placements };
    const analysis = analyses?.inputKey === getInputKey(currentDraft) ? analyses.latest : null;

    const { run, isPending } = useAsyncAction(async (analysedDraft: Draft) => {
        const request = { ...EMPTY_REQUEST, occasion: analysedDraft.occasion };
        const itemIds = listItemIds(analysedDraft.placements);
        const latest = await dispatch(analyseOutfit(itemIds, request));
        const previous = analyses?.latest ?? null;
        setAnalyses({ inputKey: getInputKey(analysedDraft), latest, previous });
        dispatch(storeAnalysis(analysedDraft.id, latest));
    });

    function editDraft(fields: DraftFields): Draft {
        const editedDraft = { ...currentDraft, ...fields, id: createId(), isEdited: true };
        setDraft(editedDraft);
        return editedDraft;
    }

    function applySwap({ removeId, addId }: BestSwap): void {
        const swappedPlacements = createPlacements([
            ...placements.map(({ garment }) => garment).filter(({ id }) => id !== removeId),
            ...cleanGarments.filter(({ id }) => id === addId),
        ]);
        const addedPlacement = swappedPlacements.find(({ garment }) => garment.id === addId);
        setSlotSelection(
            createSlotSelection(swappedPlacements, addedPlacement?.slot ?? slotSelection.slot),
        );
        void run(editDraft({ placements: swappedPlacements }));
    }

    const outfit = useDocument('outfits', draft.id) ?? {
        id: draft.id,
        createdAt: now,
        deletedAt: null,
        itemIds: analysis?.itemIds ?? listItemIds(placements),
        source: 'builder',
        promptText: null,
        occasion,
        headline: analysis?.headline ?? t('builder.defaultHeadline'),
        reasons: analysis?.reasons ?? [],
        rating: analysis?.rating ?? null,
        status: 'suggested',
        wornAt: null,
    };

    return {
        cleanGarments,
        placements,
        occasion,
        slotSelection,
        outfit,
        analysis,
        previousAnalysis: analyses?.previous ?? null,
        isEdited: draft.isEdited,
        hasAnalysed: analyses !== null,
        isAnalysing: isPending,
        edit: editDraft,
        openSlot: (slot) => setSlotSelection(createSlotSelection(placements, slot)),
        analyse: () => void run(currentDraft),
        applySwap,
    };
}
