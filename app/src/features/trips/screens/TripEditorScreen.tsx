import { zodResolver } from '@hookform/resolvers/zod';
import { listDates } from '@lapel/domain/core/dates';
import { MAX_PROMPT_LENGTH } from '@lapel/domain/core/limits';
import { capitaliseText } from '@lapel/domain/core/text';
import type { Trip } from '@lapel/domain/trips/trip';
import {
    listDroppedPlanDates,
    toTripFormValues,
    type TripForm,
    tripFormSchema,
    type TripFormValues,
} from '@lapel/domain/trips/tripForm';
import type { City } from '@lapel/domain/weather/forecast';
import { type ReactElement, useState } from 'react';
import { type Control, Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { useConfirm } from '../../../components/core/ConfirmProvider';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { TextField } from '../../../components/core/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useFormatters } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { useDocument } from '../../sync/syncHooks';
import { CitySearch } from '../../weather/components/CitySearch';
import { DateRangeModal } from '../components/DateRangeModal';
import { PickerField } from '../components/PickerField';
import { requestReminderPermission } from '../reminderThunks';
import { deleteTrip, saveTrip } from '../tripThunks';
import { useTripTexts } from '../useTripTexts';

const PLAN_EXAMPLES = ['arrival', 'sights', 'work', 'outdoors'] as const;
const MAX_LISTED_PLAN_COUNT = 4;

interface FieldProps {
    control: Control<TripFormValues, unknown, TripForm>;
}

function DestinationField({ control }: FieldProps): ReactElement {
    const { t } = useTranslation('trips');
    const { field, fieldState } = useController({ control, name: 'destination' });
    const [isSearching, setIsSearching] = useState(field.value === null);

    function selectCity({ name, lat, lon, timeZone }: City): void {
        field.onChange({ destinationName: name, lat, lon, timeZone });
        setIsSearching(false);
    }

    return (
        <PickerField
            label={t('editor.destination')}
            icon="map-marker-outline"
            value={field.value?.destinationName ?? null}
            error={fieldState.error && t('editor.destinationMissing')}
            onPress={() => setIsSearching(true)}
        >
            {isSearching && (
                <>
                    <CitySearch autoFocus onSelect={selectCity} />
                    {field.value && (
                        <Button
                            variant="text"
                            label={t('editor.keepDestination', {
                                name: field.value.destinationName,
                            })}
                            onPress={() => setIsSearching(false)}
                        />
                    )}
                </>
            )}
        </PickerField>
    );
}

function DayFields({ control }: FieldProps): ReactElement {
    const { t } = useTranslation('trips');
    const { formatDate } = useFormatters();
    const { formatRangeWithLength } = useTripTexts();
    const { field, fieldState } = useController({ control, name: 'dates' });
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const range = field.value;

    function renderPlanField(date: string, index: number): ReactElement {
        const example = PLAN_EXAMPLES[index];
        return (
            <Controller
                key={date}
                control={control}
                name={`plans.${date}`}
                render={({ field: planField }) => (
                    <TextField
                        label={capitaliseText(formatDate(date, 'full'))}
                        placeholder={example && t(`editor.planExamples.${example}`)}
                        value={planField.value ?? ''}
                        onChangeText={planField.onChange}
                        maxLength={MAX_PROMPT_LENGTH}
                        enterKeyHint="done"
                    />
                )}
            />
        );
    }

    return (
        <>
            <PickerField
                label={t('editor.dates')}
                icon="calendar-range"
                value={range && formatRangeWithLength(range)}
                placeholder={t('editor.chooseDates')}
                error={fieldState.error && t('editor.datesMissing')}
                onPress={() => {
                    Keyboard.dismiss();
                    setIsCalendarOpen(true);
                }}
            />
            {range ? (
                <>
                    <View>
                        <SectionHeader title={t('editor.plans')} />
                        <Text variant="label" colour="textSecondary">
                            {t('editor.plansHint')}
                        </Text>
                    </View>
                    {listDates(range.startDate, range.endDate).map(renderPlanField)}
                </>
            ) : (
                <StateView
                    artwork={[
                        ['hat', 'beige'],
                        ['shirt', 'lightBlue'],
                        ['sneakers', 'white'],
                    ]}
                    title={t('editor.introTitle')}
                    message={t('editor.introMessage')}
                />
            )}
            {isCalendarOpen && (
                <DateRangeModal
                    initialRange={range}
                    onConfirm={(newRange) => {
                        field.onChange(newRange);
                        setIsCalendarOpen(false);
                    }}
                    onClose={() => setIsCalendarOpen(false)}
                />
            )}
        </>
    );
}

export function TripEditorScreen({ route, navigation }: ScreenProps<'TripEditor'>): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const { formatDate } = useFormatters();
    const trip = useDocument('trips', route.params.tripId);
    // Edits are measured against this copy, so that saving does not revert another phone's edits.
    const [openedTrip] = useState(trip);
    const { control, handleSubmit, formState } = useForm<TripFormValues, unknown, TripForm>({
        resolver: zodResolver(tripFormSchema),
        defaultValues: toTripFormValues(openedTrip),
    });
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

    function confirmDroppedPlans(form: TripForm): Promise<boolean> {
        const dates = listDroppedPlanDates(form);
        const lines = dates.map((date) => `${formatDate(date, 'dayMonth')}: ${form.plans[date]}`);
        return dates.length === 0
            ? Promise.resolve(true)
            : confirm({
                  title: t('editor.dropPlans', { count: dates.length }),
                  message: lines.slice(0, MAX_LISTED_PLAN_COUNT).join('\n'),
                  confirmLabel: t('editor.dropAndSave'),
                  cancelLabel: t('common:unsavedChanges.keepEditing'),
                  isDestructive: true,
              });
    }

    const saving = useAsyncAction(async (form: TripForm) => {
        if (await confirmDroppedPlans(form)) {
            const tripId = dispatch(saveTrip(form, trip && openedTrip));
            // The trip is saved whatever the answer, and the in-app reminder needs no permission.
            void Promise.allSettled([dispatch(requestReminderPermission())]);
            allowLeaving();
            if (trip === undefined) {
                navigation.replace('Trip', { tripId });
            } else {
                navigation.goBack();
            }
        }
    });

    async function confirmDeletion(deletedTrip: Trip): Promise<void> {
        const isConfirmed = await confirm({
            title: t('editor.deleteQuestion', { name: deletedTrip.destinationName }),
            message: t('editor.deleteMessage'),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            allowLeaving();
            navigation.popToTop();
            dispatch(deleteTrip(deletedTrip));
        }
    }

    return (
        <Screen
            header={
                <StackHeader
                    title={t(route.params.tripId ? 'editor.editTitle' : 'editor.newTitle')}
                    trailing={
                        trip && (
                            <IconButton
                                icon="trash-can-outline"
                                label={t('editor.delete')}
                                onPress={() => confirmDeletion(trip)}
                            />
                        )
                    }
                />
            }
            footer={
                <Button
                    label={t('common:save')}
                    onPress={handleSubmit((form) => saving.run(form))}
                />
            }
        >
            <DestinationField control={control} />
            <DayFields control={control} />
        </Screen>
    );
}
