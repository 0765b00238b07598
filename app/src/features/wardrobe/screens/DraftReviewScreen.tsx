import type { Garment } from '@lapel/domain/garments/garment';
import { isBlankDraft } from '@lapel/domain/wardrobe/drafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { playSuccessHaptic } from '../../../components/core/haptics';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import {
    selectDrafts,
    selectImportProgress,
    selectQueuedAnalysisIds,
} from '../../photos/importSelectors';
import { useDocument } from '../../sync/syncHooks';
import { MissingGarmentScreen } from '../components/MissingGarmentScreen';
import { AnalysisPanel } from '../editor/AnalysisPanel';
import { AttributeFields, NameField, TypeCandidates } from '../editor/AttributeFields';
import { PhotoEditor } from '../editor/PhotoEditor';
import { useAnalysis } from '../editor/useAnalysis';
import { useGarmentForm } from '../editor/useGarmentForm';
import { useGarmentActions } from '../useGarmentActions';

interface DraftFormProps {
    draft: Garment;
    remainingCount: number;
    onFinished(): void;
}

function DraftForm({ draft, remainingCount, onFinished }: DraftFormProps): ReactElement {
    const { t } = useTranslation(['wardrobe', 'photos']);
    const { deleteWithUndo } = useGarmentActions();
    const form = useGarmentForm(draft);
    const analysis = useAnalysis(form);
    const isAwaitingAnalysis = useAppSelector((state) =>
        selectQueuedAnalysisIds(state).has(draft.id),
    );
    const storedPhoto = useDocument('garmentPhotos', draft.coverPhotoId);
    const isCutoutDoubtful =
        storedPhoto !== undefined &&
        storedPhoto.bgRemovedKey !== null &&
        !storedPhoto.bgRemoved &&
        !form.values.photos.some(({ bgRemoved }) => bgRemoved);
    const canAnalyse = analysis.hasConsent && (analysis.remainingCount > 0 || analysis.isComplete);

    function finishDraft(): void {
        form.allowLeaving();
        onFinished();
    }

    function keepDraft(): void {
        form.save(() => {
            playSuccessHaptic();
            finishDraft();
        });
    }

    const deleteButton = (
        <IconButton
            icon="trash-can-outline"
            label={t('deletePiece')}
            onPress={() => {
                finishDraft();
                deleteWithUndo([draft]);
            }}
        />
    );
    return (
        <Screen
            header={
                <StackHeader
                    title={t('drafts.remaining', { count: remainingCount })}
                    trailing={deleteButton}
                />
            }
            footer={
                <Button
                    label={t(remainingCount > 1 ? 'drafts.keepAndNext' : 'drafts.keep')}
                    onPress={keepDraft}
                />
            }
        >
            <PhotoEditor form={form} />
            {isCutoutDoubtful && <Notice tone="warning" message={t('photos:doubtfulCutout')} />}
            {isAwaitingAnalysis && (
                <Notice icon="timer-sand" message={t('drafts.awaitingAnalysis')} />
            )}
            {isBlankDraft(draft) && !isAwaitingAnalysis && canAnalyse && (
                <AnalysisPanel analysis={analysis} photoCount={1} />
            )}
            <TypeCandidates form={form} />
            <NameField form={form} />
            <AttributeFields form={form} />
        </Screen>
    );
}

/** Steps through the drafts. Those that still await their analysis are skipped. */
export function DraftReviewScreen({ navigation, route }: ScreenProps<'DraftReview'>): ReactElement {
    const draft = useDocument('garments', route.params.garmentId);
    const drafts = useAppSelector(selectDrafts);
    const { pendingIds } = useAppSelector(selectImportProgress);
    if (draft === undefined) {
        return <MissingGarmentScreen />;
    }
    const index = drafts.indexOf(draft);
    const nextDraft = [...drafts.slice(index + 1), ...drafts.slice(0, Math.max(0, index))].find(
        ({ id }) => !pendingIds.has(id),
    );
    return (
        <DraftForm
            key={draft.id}
            draft={draft}
            remainingCount={drafts.length}
            onFinished={() =>
                nextDraft ? navigation.setParams({ garmentId: nextDraft.id }) : navigation.goBack()
            }
        />
    );
}
