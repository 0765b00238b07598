import type { Garment } from '@lapel/domain/garments/garment';
import {
    BUILDER_SLOTS,
    canFillBuilderSlot,
    findEmptyRequiredSlot,
    findGarmentInSlot,
    togglePlacement,
    type BuilderSlot,
    type Placement,
} from '@lapel/domain/outfits/builder';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/core/Chip';
import { Notice } from '../../../components/core/Notice';
import { GarmentRail } from './GarmentRail';

interface SlotPickerProps {
    cleanGarments: readonly Garment[];
    placements: readonly Placement[];
    activeSlot: BuilderSlot;
    onChangeSlot(slot: BuilderSlot): void;
    onChange(placements: Placement[]): void;
}

/** The builder's slots, and under them the rail of clean pieces for the active one. */
export function SlotPicker({
    cleanGarments,
    placements,
    activeSlot,
    onChangeSlot,
    onChange,
}: SlotPickerProps): ReactElement {
    const { t } = useTranslation('outfits');
    const slotGarments = useMemo(
        () => cleanGarments.filter((garment) => canFillBuilderSlot(garment, activeSlot)),
        [cleanGarments, activeSlot],
    );

    function toggleGarment(garment: Garment): void {
        const nextPlacements = togglePlacement(placements, { slot: activeSlot, garment });
        onChange(nextPlacements);
        // The first pick leads on to the next slot; a swap stays, so that pieces can be compared.
        if (findGarmentInSlot(placements, activeSlot) === undefined) {
            onChangeSlot(findEmptyRequiredSlot(nextPlacements) ?? activeSlot);
        }
    }

    return (
        <View>
            <ChipRow>
                {BUILDER_SLOTS.map((slot) => (
                    <Chip
                        key={slot}
                        label={t(`builder.slots.${slot}`)}
                        icon={findGarmentInSlot(placements, slot) ? 'check' : 'plus'}
                        isSelected={slot === activeSlot}
                        onPress={() => onChangeSlot(slot)}
                    />
                ))}
            </ChipRow>
            {slotGarments.length === 0 ? (
                <Notice message={t('builder.emptySlot')} />
            ) : (
                <GarmentRail
                    key={activeSlot}
                    garments={slotGarments}
                    selectedIds={placements
                        .filter(({ slot }) => slot === activeSlot)
                        .map(({ garment }) => garment.id)}
                    onToggle={toggleGarment}
                />
            )}
        </View>
    );
}
