import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Garment } from '@lapel/domain/garments/garment';
import type { TripNeed } from '@lapel/domain/laundry/tripNeeds';
import type { GarmentGroup } from '@lapel/domain/wardrobe/batches';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../../components/core/action';
import { Icon } from '../../../components/core/Icon';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';
import { useLaundryTexts } from '../laundryTexts';
import { useLaundryActions } from '../useLaundryActions';
import type { LaundrySection } from '../useLaundryRows';

interface SelectableProps {
    isSelected: boolean;
    onSelect(garments: readonly Garment[], isSelected: boolean): void;
}

export function LaundrySectionRow({
    section: { title, garments, wash },
    isSelected,
    onSelect,
}: SelectableProps & { section: LaundrySection }): ReactElement {
    const { t } = useTranslation(['laundry', 'common']);
    const { cancelWash } = useLaundryActions();
    const action: Action = wash
        ? {
              label: t('actions.cancelWash'),
              accessibilityLabel: t('actions.cancelWashOf', { name: title }),
              onPress: () => cancelWash(wash),
          }
        : {
              label: t(isSelected ? 'deselect' : 'common:selectAll'),
              accessibilityLabel: t(isSelected ? 'deselectIn' : 'selectAllIn', { section: title }),
              onPress: () => onSelect(garments, !isSelected),
          };
    return (
        <View style={styles.section}>
            <SectionHeader title={title} action={action} />
        </View>
    );
}

interface LaundryGroupRowProps extends SelectableProps {
    group: GarmentGroup;
    today: IsoDate;
    tripNeed: TripNeed | undefined;
    onSplit(batchId: string): void;
}

export const LaundryGroupRow = memo(function LaundryGroupRow({
    group,
    today,
    tripNeed,
    isSelected,
    onSelect,
    onSplit,
}: LaundryGroupRowProps): ReactElement {
    const { t } = useTranslation('laundry');
    const colours = useColours();
    const texts = useLaundryTexts();
    const [garment] = group.pieces;
    return (
        <View>
            <GarmentRow
                garment={garment}
                title={texts.formatBatchName(group)}
                subtitle={
                    tripNeed && garment.laundryState === 'dirty'
                        ? texts.formatTripNeed(tripNeed, today)
                        : texts.formatWearDetails(garment, today)
                }
                isChecked={isSelected}
                onPress={() => onSelect(group.pieces, !isSelected)}
            />
            {group.pieces.length > 1 && (
                <Touchable
                    aria-label={t('batch.split', { name: garment.name })}
                    onPress={() => onSplit(group.id)}
                    style={styles.splitTarget}
                >
                    <View
                        style={[
                            styles.splitBadge,
                            {
                                backgroundColor: colours.primaryContainer,
                                borderColor: colours.background,
                            },
                        ]}
                    >
                        <Icon name="unfold-more-horizontal" size={16} colour="primary" />
                    </View>
                </Touchable>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    section: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
    // Lies over the thumbnail, beside the row's own pressable and not inside it.
    splitTarget: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        width: 62,
        justifyContent: 'center',
    },
    splitBadge: {
        alignSelf: 'flex-end',
        marginTop: 40,
        padding: 2,
        borderWidth: 2,
        borderRadius: RADIUS.full,
    },
});
