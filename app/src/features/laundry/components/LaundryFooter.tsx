import { MAX_LOAD_GARMENT_COUNT } from '@lapel/domain/core/limits';
import type { Garment } from '@lapel/domain/garments/garment';
import { listLoadWarnings } from '@lapel/domain/laundry/loadGroups';
import { isDueForWash } from '@lapel/domain/laundry/stateMachine';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Notice } from '../../../components/core/Notice';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { type LaundryTab, selectGarmentsByTab } from '../laundrySelectors';
import { useLaundryTexts } from '../laundryTexts';
import { useLaundryActions } from '../useLaundryActions';
import { LoadWarningNotice } from './LoadWarningNotice';
import { StartWashSheet } from './StartWashSheet';

interface FooterProps {
    selectedGarments: readonly Garment[];
    onLeaveOut(garments: readonly Garment[]): void;
    onStartWash(durationMin: number): void;
    /** Called after an action has moved the selected pieces. */
    onComplete(): void;
}

/** Mounted only while pieces are selected, so its sheet closes when the last one leaves. */
function DirtySelectionActions({
    selectedGarments,
    onLeaveOut,
    onStartWash,
    onComplete,
}: FooterProps): ReactElement {
    const { t } = useTranslation('laundry');
    const { setState } = useLaundryActions();
    const isLargeText = useIsLargeText();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const count = selectedGarments.length;
    const isTooLarge = count > MAX_LOAD_GARMENT_COUNT;
    // At large text sizes a warning would cover the list, so only the sheet shows it.
    const [warning] = isTooLarge || isLargeText ? [] : listLoadWarnings(selectedGarments);
    return (
        <>
            {isTooLarge && (
                <Notice
                    tone="error"
                    message={t('warnings.tooMany', { count: MAX_LOAD_GARMENT_COUNT })}
                />
            )}
            {warning && <LoadWarningNotice warning={warning} onLeaveOut={onLeaveOut} />}
            <Button
                label={t('actions.startWash', { count })}
                isDisabled={isTooLarge}
                style={styles.startButton}
                onPress={() => setIsSheetOpen(true)}
            />
            <Button
                variant="text"
                label={t('actions.markClean')}
                style={styles.secondaryButton}
                onPress={() => {
                    setState(selectedGarments, 'clean');
                    onComplete();
                }}
            />
            {isSheetOpen && (
                <StartWashSheet
                    garments={selectedGarments}
                    onLeaveOut={onLeaveOut}
                    onStart={onStartWash}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

function DirtyFooter(props: FooterProps): ReactElement {
    const { t } = useTranslation('laundry');
    return props.selectedGarments.length > 0 ? (
        <DirtySelectionActions {...props} />
    ) : (
        <Button isDisabled label={t('actions.selectToWash')} onPress={() => undefined} />
    );
}

function WashingFooter({ selectedGarments, onComplete }: FooterProps): ReactElement {
    const { t } = useTranslation('laundry');
    const { setState } = useLaundryActions();

    function moveSelection(state: 'clean' | 'dirty'): void {
        setState(selectedGarments, state);
        onComplete();
    }

    return (
        <>
            <Button label={t('actions.markClean')} onPress={() => moveSelection('clean')} />
            <Button
                variant="text"
                label={t('actions.moveToDirty')}
                style={styles.secondaryButton}
                onPress={() => moveSelection('dirty')}
            />
        </>
    );
}

/** Without a selection, one tap sorts every piece as its wear count suggests. */
function WornFooter({ selectedGarments, onComplete }: FooterProps): ReactElement {
    const { t } = useTranslation('laundry');
    const { formatSorting } = useLaundryTexts();
    const { sortWorn } = useLaundryActions();
    const wornGarments = useAppSelector(selectGarmentsByTab).worn;

    function sortSelection(isWashNeeded: boolean): void {
        sortWorn(selectedGarments, isWashNeeded ? selectedGarments.map(({ id }) => id) : []);
        onComplete();
    }

    if (selectedGarments.length === 0) {
        const dueIds = wornGarments.filter(isDueForWash).map(({ id }) => id);
        return (
            <Button
                label={formatSorting(dueIds.length, wornGarments.length - dueIds.length)}
                onPress={() => sortWorn(wornGarments, dueIds)}
            />
        );
    }
    return (
        <View style={styles.buttons}>
            <Button
                variant="tonal"
                label={t('actions.putBack')}
                style={styles.halfButton}
                onPress={() => sortSelection(false)}
            />
            <Button
                label={t('actions.needsWash')}
                style={styles.halfButton}
                onPress={() => sortSelection(true)}
            />
        </View>
    );
}

const FOOTERS = { dirty: DirtyFooter, washing: WashingFooter, worn: WornFooter };

export function LaundryFooter({ tab, ...props }: FooterProps & { tab: LaundryTab }): ReactElement {
    const Footer = FOOTERS[tab];
    return <Footer {...props} />;
}

const styles = StyleSheet.create({
    startButton: { marginTop: SPACING.xs },
    secondaryButton: { marginBottom: -SPACING.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    halfButton: { flexGrow: 1, minWidth: '40%' },
});
