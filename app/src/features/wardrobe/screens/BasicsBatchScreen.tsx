import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_BATCH_COUNT } from '@lapel/domain/core/limits';
import { COLOUR_FAMILIES } from '@lapel/domain/garments/colours';
import { listTypesInCategory } from '@lapel/domain/garments/garmentTypes';
import { type Batch, batchSchema, getBatchName } from '@lapel/domain/wardrobe/batches';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { ColourSwatches } from '../../../components/core/ColourSwatches';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Stepper } from '../../../components/core/Stepper';
import { Text } from '../../../components/core/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { useUndoToast } from '../../sync/syncHooks';
import { BatchCard } from '../components/BatchCard';
import { TypeGrid } from '../components/TypePicker';
import { addBatch } from '../wardrobeThunks';

const DEFAULT_BATCH: Batch = { type: 'socks', colour: 'black', count: 5 };

export function BasicsBatchScreen({ navigation }: ScreenProps<'BasicsBatch'>): ReactElement {
    const { t } = useTranslation('wardrobe');
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const showUndoToast = useUndoToast();
    const { control, formState, handleSubmit } = useForm({
        defaultValues: DEFAULT_BATCH,
        resolver: zodResolver(batchSchema),
    });
    const type = useController({ control, name: 'type' }).field;
    const colour = useController({ control, name: 'colour' }).field;
    const count = useController({ control, name: 'count' }).field;
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
    const save = useAsyncAction(
        handleSubmit((batch) => {
            showUndoToast(t('added', { count: batch.count }), dispatch(addBatch(batch)));
            allowLeaving();
            navigation.goBack();
        }),
    );
    return (
        <Screen
            header={<StackHeader title={t('basics.title')} />}
            footer={<Button label={t('basics.add', { count: count.value })} onPress={save.run} />}
        >
            <BatchCard
                garment={{
                    type: type.value,
                    colours: [colour.value],
                    pattern: null,
                    material: null,
                }}
            >
                <Text weight="medium">
                    {getBatchName({ type: type.value, colour: colour.value }, language)}
                </Text>
                <Stepper
                    label={t('basics.count')}
                    value={count.value}
                    min={1}
                    max={MAX_BATCH_COUNT}
                    onChange={count.onChange}
                />
            </BatchCard>
            <SectionHeader title={t('fields.type')} isSubtle />
            <TypeGrid
                types={listTypesInCategory('basic')}
                selectedType={type.value}
                colour={colour.value}
                onSelect={type.onChange}
            />
            <SectionHeader title={t('basics.colour')} isSubtle />
            <ColourSwatches
                colours={COLOUR_FAMILIES}
                selectedColours={[colour.value]}
                onToggle={colour.onChange}
            />
        </Screen>
    );
}
