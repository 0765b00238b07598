import {
    countPackedRows,
    type PackingRow,
    type PackingSection,
} from '@lapel/domain/trips/packingList';
import type { Trip } from '@lapel/domain/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/core/Chip';
import { IconButton } from '../../../components/core/IconButton';
import { ListRow } from '../../../components/core/ListRow';
import { Notice } from '../../../components/core/Notice';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { useLabels } from '../../../i18n/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useUndoToast } from '../../sync/syncHooks';
import { removeItems, setRowPacked } from '../packingThunks';
import type { AdviceResult } from '../useTripAdvice';
import { useTripTexts } from '../useTripTexts';
import { useWarningFix } from '../useWarningFix';
import { PackingProgress } from './PackingProgress';
import { RowArtwork } from './RowArtwork';
import { TextItemField } from './TextItemField';

interface PackingListProps {
    trip: Trip;
    sections: PackingSection[];
    advice: AdviceResult;
}

/** Mounted only while the list has rows, so removing the last one also ends `isRemoving`. */
function PackingRows({
    trip,
    sections,
    advice,
    onOpenPicker,
}: PackingListProps & { onOpenPicker(): void }): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const labels = useLabels();
    const showUndoToast = useUndoToast();
    const getFix = useWarningFix(trip);
    const { getRowTitle, describeRow } = useTripTexts();
    const [isRemoving, setIsRemoving] = useState(false);
    const { packedCount, rowCount } = countPackedRows(sections);
    const [warning] = advice.status === 'ready' ? advice.warnings : [];
    const fix = warning && getFix(warning);

    function renderRow(row: PackingRow): ReactElement {
        const name = getRowTitle(row);
        function removeRow(): void {
            const undoChanges = dispatch(removeItems(row.items.map(({ id }) => id)));
            showUndoToast(t('packing.removed', { name }), undoChanges);
        }
        const controls = isRemoving
            ? {
                  trailing: (
                      <IconButton
                          icon="minus-circle-outline"
                          label={t('packing.remove', { name })}
                          onPress={removeRow}
                      />
                  ),
              }
            : {
                  isChecked: row.isPacked,
                  onPress: () => dispatch(setRowPacked(row, !row.isPacked)),
                  onLongPress: () => setIsRemoving(true),
              };
        return (
            <ListRow
                key={row.id}
                title={name}
                subtitle={describeRow(trip, row, advice.tips)}
                leading={<RowArtwork row={row} size={56} />}
                {...controls}
            />
        );
    }

    return (
        <View style={styles.controls}>
            <PackingProgress sections={sections} />
            <ChipGroup>
                {packedCount < rowCount && (
                    <Chip
                        icon="play-outline"
                        label={t('steps.title')}
                        onPress={() => navigation.navigate('PackingSteps', { tripId: trip.id })}
                    />
                )}
                <Chip
                    icon="plus"
                    label={t('common:add')}
                    accessibilityLabel={t('packing.fromWardrobe')}
                    onPress={onOpenPicker}
                />
                <Chip
                    icon="minus"
                    label={t('common:remove')}
                    isSelected={isRemoving}
                    onPress={() => setIsRemoving(!isRemoving)}
                />
            </ChipGroup>
            {fix && (
                <Notice tone="warning" icon={fix.icon} message={fix.message} action={fix.action} />
            )}
            {sections.map(({ category, rows }) => (
                <View key={category}>
                    <SectionHeader
                        isSubtle
                        title={
                            category === 'other' ? t('packing.other') : labels.categories[category]
                        }
                    />
                    {rows.map(renderRow)}
                </View>
            ))}
        </View>
    );
}

export function PackingList(props: PackingListProps): ReactElement {
    const { t } = useTranslation('trips');
    const navigation = useNavigation();
    const tripId = props.trip.id;
    const openPicker = (): void => navigation.navigate('PackingPicker', { tripId });
    return (
        <>
            {props.sections.length > 0 ? (
                <PackingRows {...props} onOpenPicker={openPicker} />
            ) : (
                <StateView
                    artwork={[
                        ['jeans', 'denim'],
                        ['sweater', 'burgundy'],
                        ['sneakers', 'white'],
                    ]}
                    title={t('packing.emptyTitle')}
                    message={t('packing.emptyMessage')}
                    secondaryAction={{ label: t('packing.fromWardrobe'), onPress: openPicker }}
                />
            )}
            <TextItemField tripId={tripId} />
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACING.sm },
});
