import type { ScanMatch } from '@lapel/domain/contracts/scans';
import {
    type ChecklistSection,
    createChecklist,
    listSelectedPieces,
} from '@lapel/domain/scans/checklist';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ImageSource } from '../../../services/ImageEncoder';
import { useAppSelector } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useLaundryActions } from '../../laundry/useLaundryActions';
import { selectWardrobe } from '../../wardrobe/wardrobeSelectors';
import { ChecklistRow } from './ChecklistRow';
import { MissedPiecePicker } from './MissedPiecePicker';

interface ScanChecklistProps {
    source: ImageSource;
    matches: readonly ScanMatch[];
    onRetake(): void;
}

const SECTIONS: ChecklistSection[] = ['recognised', 'added', 'possible', 'unchanged'];

/** Nothing changes until the user confirms. */
export function ScanChecklist({ source, matches, onRetake }: ScanChecklistProps): ReactElement {
    const { t } = useTranslation(['scans', 'common']);
    const navigation = useNavigation();
    const laundryActions = useLaundryActions();
    const isLargeText = useIsLargeText();
    const [chosenCounts, setChosenCounts] = useState<ReadonlyMap<string, number>>(new Map());
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const entries = createChecklist(useAppSelector(selectWardrobe), matches, chosenCounts);
    const selectedPieces = listSelectedPieces(entries);
    const hasChoices = entries.some(({ section }) => section !== 'unchanged');
    const allowLeaving = useUnsavedChangesGuard(hasChoices && !isPickerOpen);

    function setCount(groupId: string, count: number): void {
        setChosenCounts((counts) => new Map(counts).set(groupId, count));
    }

    function confirmSelection(): void {
        allowLeaving();
        navigation.dispatch(
            StackActions.popTo('Tabs', { screen: 'Laundry', params: { tab: 'dirty' } }),
        );
        if (selectedPieces.length > 0) {
            laundryActions.setState(selectedPieces, 'dirty');
        }
    }

    if (isPickerOpen) {
        return (
            <MissedPiecePicker
                selectedGroupIds={entries.filter(({ count }) => count > 0).map(({ id }) => id)}
                onChangeCount={setCount}
                onClose={() => setIsPickerOpen(false)}
            />
        );
    }
    const header = <StackHeader title={t('title')} />;
    if (entries.length === 0) {
        return (
            <Screen header={header}>
                <StateView
                    artwork="image-search-outline"
                    title={t('noMatch.title')}
                    message={t('noMatch.message')}
                    action={{ label: t('useAnotherPhoto'), onPress: onRetake }}
                    secondaryAction={{
                        label: t('noMatch.chooseByHand'),
                        onPress: () => setIsPickerOpen(true),
                    }}
                />
            </Screen>
        );
    }
    const count = selectedPieces.length;
    const idleLabel = hasChoices ? t('result.tickPieces') : t('common:done');
    return (
        <Screen
            header={header}
            footer={
                <>
                    <Button
                        label={count > 0 ? t('result.confirm', { count }) : idleLabel}
                        isDisabled={hasChoices && count === 0}
                        onPress={confirmSelection}
                    />
                    <Button
                        variant="text"
                        icon="plus"
                        label={t('result.addMissed')}
                        onPress={() => setIsPickerOpen(true)}
                    />
                </>
            }
        >
            <Card style={styles.summary}>
                {!isLargeText && (
                    <Image
                        aria-hidden
                        source={{ uri: source.uri }}
                        resizeMethod="resize"
                        style={styles.photo}
                    />
                )}
                <View style={styles.summaryTexts}>
                    <Text role="heading" variant="heading">
                        {t('result.title')}
                    </Text>
                    <Text variant="label" colour="textSecondary">
                        {t(hasChoices ? 'result.message' : 'result.nothingToChange')}
                    </Text>
                </View>
            </Card>
            {SECTIONS.filter((section) => entries.some((entry) => entry.section === section)).map(
                (section) => (
                    <View key={section}>
                        <SectionHeader title={t(`sections.${section}`)} />
                        {entries
                            .filter((entry) => entry.section === section)
                            .map((entry) => (
                                <ChecklistRow
                                    key={entry.id}
                                    entry={entry}
                                    onChangeCount={(newCount) => setCount(entry.id, newCount)}
                                />
                            ))}
                    </View>
                ),
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
    photo: { width: 88, height: 88, borderRadius: RADIUS.control },
    summaryTexts: { flex: 1 },
});
