import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PROMPT_LENGTH } from '@lapel/domain/core/limits';
import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import { quickPromptSchema } from '@lapel/domain/outfits/quickPrompt';
import { createDocument, deleteDocument, updateDocument } from '@lapel/domain/sync/change';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/core/Button';
import { FormTextField } from '../../../components/core/FormTextField';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { createId } from '../../../store/createId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDocument, useUndoToast } from '../../sync/syncHooks';
import { commitChanges } from '../../sync/syncThunks';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { PinnedPiecePicker } from '../components/PinnedPiecePicker';
import { PinnedPiecesCard } from '../components/PinnedPiecesCard';

const formSchema = z.object({
    text: z.string().trim().pipe(quickPromptSchema.shape.text),
    pinnedItemIds: quickPromptSchema.shape.pinnedItemIds,
});
type FormValues = z.infer<typeof formSchema>;

export function QuickPromptEditorScreen({
    route,
    navigation,
}: ScreenProps<'QuickPromptEditor'>): ReactElement {
    const { t } = useTranslation(['prompts', 'common']);
    const dispatch = useAppDispatch();
    const { clock } = useServices();
    const showUndoToast = useUndoToast();
    const prompt = useDocument('quickPrompts', route.params.promptId);
    const initialText = prompt?.text ?? route.params.text ?? '';
    const garmentsById = useAppSelector(selectGarmentsById);
    const {
        control,
        handleSubmit,
        formState: { isDirty },
    } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {
            text: initialText,
            pinnedItemIds: listLiveGarments(prompt?.pinnedItemIds ?? [], garmentsById).map(
                ({ id }) => id,
            ),
        },
    });
    const { field: pinnedField } = useController({ control, name: 'pinnedItemIds' });
    const [isPicking, setIsPicking] = useState(false);
    const allowLeaving = useUnsavedChangesGuard(isDirty && !isPicking);

    function closeEditor(): void {
        allowLeaving();
        navigation.goBack();
    }

    function savePrompt(values: FormValues): void {
        const change = prompt
            ? updateDocument('quickPrompts', prompt.id, values)
            : createDocument('quickPrompts', {
                  ...values,
                  id: createId(),
                  createdAt: clock.now(),
                  deletedAt: null,
              });
        showUndoToast(t('saved'), dispatch(commitChanges([change])));
        closeEditor();
    }

    function deletePrompt(id: string): void {
        showUndoToast(
            t('deleted'),
            dispatch(commitChanges([deleteDocument('quickPrompts', id, clock.now())])),
        );
        closeEditor();
    }

    if (isPicking) {
        return (
            <PinnedPiecePicker
                pinnedIds={pinnedField.value}
                onChange={pinnedField.onChange}
                onClose={() => setIsPicking(false)}
            />
        );
    }
    return (
        <Screen
            header={
                <StackHeader
                    title={t(prompt ? 'edit' : 'add')}
                    trailing={
                        prompt && (
                            <IconButton
                                icon="trash-can-outline"
                                label={t('common:delete')}
                                onPress={() => deletePrompt(prompt.id)}
                            />
                        )
                    }
                />
            }
            footer={<Button label={t('common:save')} onPress={handleSubmit(savePrompt)} />}
        >
            <FormTextField
                control={control}
                name="text"
                label={t('textLabel')}
                hint={t('textHint')}
                autoFocus={!isDirty && initialText === ''}
                returnKeyType="done"
                invalidMessage={t('textInvalid', { max: MAX_PROMPT_LENGTH })}
            />
            <PinnedPiecesCard
                garments={listLiveGarments(pinnedField.value, garmentsById)}
                onChoose={() => setIsPicking(true)}
            />
        </Screen>
    );
}
