import type { Garment } from '@lapel/domain/garments/garment';
import {
    BUILDER_SLOTS,
    type BuilderSlot,
    canFillBuilderSlot,
    findEmptyRequiredSlot,
    findGarmentInSlot,
    listIdsInSlot,
    type Placement,
    togglePlacement,
} from '@lapel/domain/outfits/builder';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipRow } from '../../../components/core/Chip';
import { Notice } from '../../../components/core/Notice';
import { GarmentCarousel } from './GarmentCarousel';

interface SlotPickerProps {
    cleanGarments: readonly Garment[];
    placements: readonly Placement[];
    activeSlot: BuilderSlot;
    /** The pieces that the list shows first. A change scrolls it to its start. */
    leadingIds: readonly string[];
    onChangeSlot(slot: BuilderSlot): void;
    onChange(placements: Placement[]): void;
}

/** Leaves the end of the previous chip in view, so that the row reads as scrolled. */
const ACTIVE_CHIP_OFFSET = 96;

function SlotChips({
    placements,
    activeSlot,
    onChangeSlot,
}: Pick<SlotPickerProps, 'placements' | 'activeSlot' | 'onChangeSlot'>): ReactElement {
    const { t } = useTranslation('outfits');
    const isMotionReduced = useReducedMotion();
    const row = useRef<ScrollView>(null);
    const chipOffsets = useRef<Partial<Record<BuilderSlot, number>>>({});
    useEffect(() => {
        const x = Math.max(0, (chipOffsets.current[activeSlot] ?? 0) - ACTIVE_CHIP_OFFSET);
        row.current?.scrollTo({ x, animated: !isMotionReduced });
    }, [activeSlot, isMotionReduced]);
    return (
        <ChipRow ref={row}>
            {BUILDER_SLOTS.map((slot) => (
                <View
                    key={slot}
                    onLayout={({ nativeEvent }) => {
                        chipOffsets.current[slot] = nativeEvent.layout.x;
                    }}
                >
                    <Chip
                        label={t(`builder.slots.${slot}`)}
                        icon={findGarmentInSlot(placements, slot) ? 'check' : 'plus'}
                        isSelected={slot === activeSlot}
                        onPress={() => onChangeSlot(slot)}
                    />
                </View>
            ))}
        </ChipRow>
    );
}

/** The builder's slots, and under them the list of clean pieces for the active one. */
export function SlotPicker({
    cleanGarments,
    placements,
    activeSlot,
    leadingIds,
    onChangeSlot,
    onChange,
}: SlotPickerProps): ReactElement {
    const { t } = useTranslation('outfits');
    const slotGarments = useMemo(() => {
        const garments = cleanGarments.filter((garment) => canFillBuilderSlot(garment, activeSlot));
        return [
            ...garments.filter(({ id }) => leadingIds.includes(id)),
            ...garments.filter(({ id }) => !leadingIds.includes(id)),
        ];
    }, [cleanGarments, activeSlot, leadingIds]);

    function toggleGarment(garment: Garment): void {
        const nextPlacements = togglePlacement(placements, { slot: activeSlot, garment });
        onChange(nextPlacements);
        // The first pick leads on to the next slot; a swap stays, so that pieces can be compared.
        const nextSlot = findEmptyRequiredSlot(nextPlacements);
        if (nextSlot !== undefined && findGarmentInSlot(placements, activeSlot) === undefined) {
            onChangeSlot(nextSlot);
        }
    }

    return (
        <View>
            <SlotChips
                placements={placements}
                activeSlot={activeSlot}
                onChangeSlot={onChangeSlot}
            />
            {slotGarments.length === 0 ? (
                <Notice message={t('builder.emptySlot')} />
            ) : (
                <GarmentCarousel
                    key={[activeSlot, ...leadingIds].join()}
                    garments={slotGarments}
                    selectedIds={listIdsInSlot(placements, activeSlot)}
                    onToggle={toggleGarment}
                />
            )}
        </View>
    );
}
