import { isScannable, listMarkablePieces } from '@lapel/domain/scans/checklist';
import { getGroupId, groupBatches } from '@lapel/domain/wardrobe/batches';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { useDocuments } from '../../sync/syncHooks';
import { GarmentPicker } from '../../wardrobe/components/GarmentPicker';

interface MissedPiecePickerProps {
    selectedGroupIds: readonly string[];
    onChangeCount(groupId: string, count: number): void;
    onClose(): void;
}

/** Lists what can still become dirty, with one row for each batch. */
export function MissedPiecePicker({
    selectedGroupIds,
    onChangeCount,
    onClose,
}: MissedPiecePickerProps): ReactElement {
    const { t } = useTranslation(['scans', 'common']);
    const allGarments = useDocuments('garments');
    const garments = useMemo(
        () =>
            groupBatches(listMarkablePieces(allGarments.filter(isScannable))).map(
                ({ pieces }) => pieces[0],
            ),
        [allGarments],
    );
    const selectedIds = garments
        .filter((garment) => selectedGroupIds.includes(getGroupId(garment)))
        .map(({ id }) => id);
    usePreventRemove(true, onClose);

    return (
        <Screen
            hasOwnList
            header={<StackHeader title={t('pickerTitle')} onBack={onClose} />}
            footer={<Button label={t('common:done')} onPress={onClose} />}
        >
            <GarmentPicker
                garments={garments}
                selectedIds={selectedIds}
                onToggle={(garment) =>
                    onChangeCount(getGroupId(garment), selectedIds.includes(garment.id) ? 0 : 1)
                }
            />
        </Screen>
    );
}
