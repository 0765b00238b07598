import type { Trip } from '@lapel/domain/trips/trip';
import { listPiecesToUnpack, needsWashAfterTrip } from '@lapel/domain/trips/unpacking';
import { type GarmentGroup, groupBatches } from '@lapel/domain/wardrobe/batches';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { toggleItem } from '../../../components/core/toggleItem';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useLaundryTexts } from '../../laundry/laundryTexts';
import { useUndoToast } from '../../sync/syncHooks';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';
import { selectPackingSections } from '../tripsSelectors';
import { unpackTrip } from '../tripThunks';

export function UnpackScreen({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const showUndoToast = useUndoToast();
    const { formatBatchName } = useLaundryTexts();
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const garments = listPiecesToUnpack(sections);
    const groups = groupBatches(garments);
    const [washGroupIds, setWashGroupIds] = useState(() =>
        groups.filter(({ pieces }) => needsWashAfterTrip(pieces[0], trip)).map(({ id }) => id),
    );
    const washIds = groups
        .filter(({ id }) => washGroupIds.includes(id))
        .flatMap(({ pieces }) => pieces.map(({ id }) => id));
    const count = washIds.length;

    function confirmUnpacking(): void {
        const undoChanges = dispatch(unpackTrip(trip.id, garments, washIds));
        showUndoToast(count > 0 ? t('unpack.sent', { count }) : t('unpack.putBack'), undoChanges);
        navigation.goBack();
    }

    function renderGroup(group: GarmentGroup): ReactElement {
        const isWashNeeded = washGroupIds.includes(group.id);
        return (
            <GarmentRow
                key={group.id}
                garment={group.pieces[0]}
                title={formatBatchName(group)}
                subtitle={t(isWashNeeded ? 'unpack.toLaundry' : 'unpack.toWardrobe')}
                isChecked={isWashNeeded}
                onPress={() => setWashGroupIds(toggleItem(washGroupIds, group.id))}
            />
        );
    }

    return (
        <Screen
            header={<StackHeader title={t('unpack.title')} />}
            footer={
                <Button
                    label={count > 0 ? t('unpack.send', { count }) : t('unpack.putAllBack')}
                    onPress={confirmUnpacking}
                />
            }
        >
            <Text colour="textSecondary">{t('unpack.message')}</Text>
            <View>{groups.map(renderGroup)}</View>
        </Screen>
    );
}
