import type { Garment } from '@lapel/domain/garments/garment';
import { getPackingItemId, listSectionGarments } from '@lapel/domain/trips/packingList';
import type { Trip } from '@lapel/domain/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDocuments } from '../../sync/syncHooks';
import { GarmentPicker } from '../../wardrobe/components/GarmentPicker';
import { addGarments, removeItems } from '../packingThunks';
import { selectPackingSections } from '../tripsSelectors';

export function PackingPickerScreen({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const allGarments = useDocuments('garments');
    const garments = useMemo(
        () =>
            allGarments
                .filter(({ isDraft }) => !isDraft)
                .sort((first, second) => second.createdAt - first.createdAt),
        [allGarments],
    );
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const listedIds = listSectionGarments(sections).map(({ id }) => id);

    function toggleGarment({ id }: Garment): void {
        dispatch(
            listedIds.includes(id)
                ? removeItems([getPackingItemId(trip.id, id)])
                : addGarments(trip.id, [id], 'user'),
        );
    }

    const header = <StackHeader title={t('packing.fromWardrobe')} />;
    if (garments.length === 0) {
        return (
            <Screen header={header}>
                <StateView
                    artwork="hanger"
                    title={t('packing.emptyWardrobe')}
                    action={{
                        label: t('complete.addGarment'),
                        onPress: () => navigation.navigate('GarmentEditor', {}),
                    }}
                />
            </Screen>
        );
    }
    return (
        <Screen
            hasOwnList
            header={header}
            footer={
                <Button
                    label={t('packing.pickerDone', { count: listedIds.length })}
                    onPress={navigation.goBack}
                />
            }
        >
            <GarmentPicker garments={garments} selectedIds={listedIds} onToggle={toggleGarment} />
        </Screen>
    );
}
