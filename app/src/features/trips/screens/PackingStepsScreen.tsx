import { isInLaundry } from '@lapel/domain/garments/garment';
import { listSectionGarments, type PackingRow } from '@lapel/domain/trips/packingList';
import type { Trip } from '@lapel/domain/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { playSelectionHaptic } from '../../../components/core/haptics';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useLabels } from '../../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { ActionRow } from '../../outfits/components/ActionRow';
import { PackingProgress } from '../components/PackingProgress';
import { RowArtwork } from '../components/RowArtwork';
import { setRowPacked } from '../packingThunks';
import { selectPackingSections } from '../tripsSelectors';
import { useTripAdvice } from '../useTripAdvice';
import { useTripTexts } from '../useTripTexts';

/** Shows the unpacked rows one at a time. */
export function PackingStepsScreen({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const labels = useLabels();
    const { getRowTitle, describeRow } = useTripTexts();
    const { tips } = useTripAdvice(trip);
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const [answeredIds, setAnsweredIds] = useState<string[]>([]);
    const rows = sections.flatMap((section) => section.rows);
    const openRows = rows.filter(({ isPacked }) => !isPacked);
    const row = openRows.find(({ id }) => !answeredIds.includes(id));
    const previousRow = rows.find(({ id }) => id === answeredIds.at(-1));
    const header = <StackHeader title={t('steps.title')} />;

    function answerRow(answeredRow: PackingRow, isPacked: boolean): void {
        playSelectionHaptic();
        dispatch(setRowPacked(answeredRow, isPacked));
        setAnsweredIds([...answeredIds, answeredRow.id]);
    }

    function reopenPreviousRow(): void {
        if (previousRow !== undefined) {
            dispatch(setRowPacked(previousRow, false));
            setAnsweredIds(answeredIds.slice(0, -1));
        }
    }

    if (row === undefined) {
        const doneAction = { label: t('common:done'), onPress: navigation.goBack };
        const laundryCount = listSectionGarments(sections).filter(isInLaundry).length;
        return (
            <Screen header={header}>
                {openRows.length === 0 ? (
                    <StateView
                        artwork="bag-checked"
                        title={t('packing.allPacked')}
                        message={
                            laundryCount > 0
                                ? t('packing.washCount', { count: laundryCount })
                                : t('steps.doneMessage', { name: trip.destinationName })
                        }
                        action={doneAction}
                    />
                ) : (
                    <StateView
                        artwork="bag-suitcase-outline"
                        title={t('steps.skipped', { count: openRows.length })}
                        action={{ label: t('steps.again'), onPress: () => setAnsweredIds([]) }}
                        secondaryAction={doneAction}
                    />
                )}
            </Screen>
        );
    }
    const [garment] = row.garments;
    return (
        <Screen
            header={header}
            footer={
                <>
                    <Button
                        icon="check"
                        label={t('steps.packed')}
                        onPress={() => answerRow(row, true)}
                    />
                    <ActionRow>
                        <Button
                            variant="text"
                            label={t('steps.previous')}
                            isDisabled={previousRow === undefined}
                            onPress={reopenPreviousRow}
                        />
                        <Button
                            variant="text"
                            label={t('common:skip')}
                            onPress={() => answerRow(row, false)}
                        />
                    </ActionRow>
                </>
            }
        >
            <PackingProgress sections={sections} />
            <View aria-live="polite" style={styles.step}>
                <RowArtwork row={row} size={256} />
                <Text variant="label" weight="medium" colour="primary" style={styles.category}>
                    {garment ? labels.categories[garment.category] : t('packing.other')}
                </Text>
                <Text role="heading" variant="title" isCentred>
                    {getRowTitle(row)}
                </Text>
                <Text colour="textSecondary" isCentred>
                    {describeRow(trip, row, tips)}
                </Text>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    step: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
    category: { marginTop: SPACING.lg },
});
