import type { Garment } from '@lapel/domain/garments/garment';
import { MAX_PINNED_ITEM_COUNT } from '@lapel/domain/outfits/quickPrompt';
import { getSlot } from '@lapel/domain/stylist/slots';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/core/ToastHost';
import { toggleItem } from '../../../components/core/toggleItem';
import { useDocuments } from '../../sync/syncHooks';
import { GarmentPicker } from '../../wardrobe/components/GarmentPicker';

interface PinnedPiecePickerProps {
    pinnedIds: string[];
    onChange(pinnedIds: string[]): void;
}

export function PinnedPiecePicker({ pinnedIds, onChange }: PinnedPiecePickerProps): ReactElement {
    const { t } = useTranslation('prompts');
    const garments = useDocuments('garments');
    const candidates = useMemo(
        () =>
            garments
                .filter((garment) => !garment.isDraft && getSlot(garment) !== null)
                .sort((first, second) => second.createdAt - first.createdAt),
        [garments],
    );

    function toggleGarment({ id }: Garment): void {
        const nextIds = toggleItem(pinnedIds, id);
        if (nextIds.length > MAX_PINNED_ITEM_COUNT) {
            showToast(t('tooManyPinned', { max: MAX_PINNED_ITEM_COUNT }));
        } else {
            onChange(nextIds);
        }
    }

    return <GarmentPicker garments={candidates} selectedIds={pinnedIds} onToggle={toggleGarment} />;
}
