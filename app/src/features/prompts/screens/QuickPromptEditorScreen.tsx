import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PROMPT_LENGTH } from '@lapel/domain/core/limits';
import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import { quickPromptSchema } from '@lapel/domain/outfits/quickPrompt';
import { createDocument, deleteDocument, updateDocument } from '@lapel/domain/sync/change';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button } from '../../../components/core/Button';
import { FormTextField } from '../../../components/core/FormTextField';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { createId } from '../../../store/createId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useDocument, useUndoToast } from '../../sync/syncHooks';
import { commitChanges } from '../../sync/syncThunks';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { PinnedPiecePicker } from '../components/PinnedPiecePicker';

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
    const garmentsById = useAppSelector(selectGarmentsById);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {
            text: prompt?.text ?? route.params.text ?? '',
            pinnedItemIds: listLiveGarments(prompt?.pinnedItemIds ?? [], garmentsById).map(
                ({ id }) => id,
            ),
        },
    });
    const { field: pinnedField } = useController({ control, name: 'pinnedItemIds' });
    const pinnedCount = pinnedField.value.length;
    const [isEditingText, setIsEditingText] = useState(false);
    // While the keyboard serves the picker's search, the form makes room for the matches.
    const isSearching = useKeyboardState(({ isVisible }) => isVisible) && !isEditingText;
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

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

    return (
        <Screen
            hasOwnList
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
            <View style={[styles.fields, isSearching && styles.hidden]}>
                <FormTextField
                    control={control}
                    name="text"
                    label={t('textLabel')}
                    placeholder={t('textPlaceholder')}
                    returnKeyType="done"
                    onFocus={() => setIsEditingText(true)}
                    onEndEditing={() => setIsEditingText(false)}
                    invalidMessage={t('textInvalid', { max: MAX_PROMPT_LENGTH })}
                />
                <View>
                    <Text variant="label" weight="medium" aria-live="polite">
                        {pinnedCount > 0 ? t('pinnedCount', { count: pinnedCount }) : t('pinned')}
                    </Text>
                    <Text variant="caption" colour="textSecondary" maxFontSizeMultiplier={1.3}>
                        {t('pinnedHint')}
                    </Text>
                </View>
            </View>
            <PinnedPiecePicker pinnedIds={pinnedField.value} onChange={pinnedField.onChange} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    hidden: { display: 'none' },
    fields: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
