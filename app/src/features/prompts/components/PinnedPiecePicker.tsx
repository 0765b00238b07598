import type { Garment } from '@lapel/domain/garments/garment';
import { MAX_PINNED_ITEM_COUNT } from '@lapel/domain/outfits/quickPrompt';
import { getSlot } from '@lapel/domain/stylist/slots';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { showToast } from '../../../components/core/ToastHost';
import { toggleItem } from '../../../components/core/toggleItem';
import { useDocuments } from '../../sync/syncHooks';
import { GarmentPicker } from '../../wardrobe/components/GarmentPicker';

interface PinnedPiecePickerProps {
    pinnedIds: string[];
    onChange(pinnedIds: string[]): void;
    onClose(): void;
}

/** Takes the editor's whole screen. Going back returns to the editor and keeps the choice. */
export function PinnedPiecePicker({
    pinnedIds,
    onChange,
    onClose,
}: PinnedPiecePickerProps): ReactElement {
    const { t } = useTranslation(['prompts', 'common']);
    const garments = useDocuments('garments');
    const candidates = useMemo(
        () =>
            garments
                .filter((garment) => !garment.isDraft && getSlot(garment) !== null)
                .sort((first, second) => second.createdAt - first.createdAt),
        [garments],
    );
    const count = pinnedIds.length;
    usePreventRemove(true, onClose);

    function toggleGarment({ id }: Garment): void {
        const nextIds = toggleItem(pinnedIds, id);
        if (nextIds.length > MAX_PINNED_ITEM_COUNT) {
            showToast(t('tooManyPinned', { max: MAX_PINNED_ITEM_COUNT }));
        } else {
            onChange(nextIds);
        }
    }

    return (
        <Screen
            hasOwnList
            header={
                <StackHeader
                    title={count > 0 ? t('pinnedCount', { count }) : t('pinned')}
                    onBack={onClose}
                />
            }
            footer={<Button label={t('common:done')} onPress={onClose} />}
        >
            <GarmentPicker garments={candidates} selectedIds={pinnedIds} onToggle={toggleGarment} />
        </Screen>
    );
}
