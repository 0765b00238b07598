import { zodResolver } from '@hookform/resolvers/zod';
import type { Garment } from '@lapel/domain/garments/garment';
import type { GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';
import {
    type Attributes,
    createFormValues,
    createGarmentFormSchema,
    EMPTY_FORM_VALUES,
    type GarmentFormValues,
    type ResolvedFields,
    resolveFields,
} from '@lapel/domain/wardrobe/garmentForm';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useLanguage } from '../../../i18n/useLanguage';
import { createId } from '../../../store/createId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectGarmentPhotos } from '../../photos/photosSelectors';
import { saveGarment } from '../wardrobeThunks';
import type { AttributeTarget } from './AttributeSheet';

export interface GarmentForm {
    garmentId: string;
    control: Control<GarmentFormValues>;
    values: GarmentFormValues;
    fields: ResolvedFields;
    hasTypeError: boolean;
    /** The attribute whose sheet is open. */
    openAttribute: AttributeTarget | null;
    setOpenAttribute(target: AttributeTarget | null): void;
    /** The values at the time of the call, for code that runs after an `await`. */
    getValues(): GarmentFormValues;
    setValues(values: Partial<GarmentFormValues>): void;
    chooseAttributes(attributes: Partial<Attributes>): void;
    updatePhoto(photoId: string, fields: Partial<GarmentPhoto>): void;
    isSaved(): boolean;
    allowLeaving(): void;
    /** Validates and saves, then calls `onSaved`. */
    save(onSaved: () => void): void;
}

/**
 * The form of a new garment, or of `garment` as it is on the first render. That of a draft follows
 * the store until its first edit, so that it shows an analysis that arrives while it is open.
 */
export function useGarmentForm(garment: Garment | undefined): GarmentForm {
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const [garmentId] = useState(() => garment?.id ?? createId());
    const photos = useAppSelector((state) => selectGarmentPhotos(state, garmentId));
    const importItem = useAppSelector((state) =>
        garment?.isDraft ? state.photos.importItems.find(({ id }) => id === garmentId) : undefined,
    );
    const storedValues = useMemo(
        () => ({
            ...(garment ? createFormValues(garment, photos, language) : EMPTY_FORM_VALUES),
            typeCandidates: importItem?.typeCandidates ?? [],
        }),
        [garment, photos, language, importItem],
    );
    const initialValues = useRef(storedValues);
    const { control, formState, getValues, setValue, handleSubmit, reset } = useForm({
        defaultValues: storedValues,
        resolver: zodResolver(createGarmentFormSchema(language)),
    });
    const isUntouchedDraft = garment?.isDraft === true && !formState.isDirty;
    useEffect(() => {
        if (isUntouchedDraft && initialValues.current !== storedValues) {
            initialValues.current = storedValues;
            reset(storedValues);
        }
    }, [isUntouchedDraft, storedValues, reset]);
    const values = useWatch({ control, compute: (current: GarmentFormValues) => current });
    const fields = resolveFields(values, language);
    const [openAttribute, setOpenAttribute] = useState<AttributeTarget | null>(null);
    const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
    const isSaved = useRef(false);

    function setValues(changes: Partial<GarmentFormValues>): void {
        for (const [name, value] of Object.entries(changes)) {
            setValue(name as keyof GarmentFormValues, value, { shouldDirty: true });
        }
    }

    const submit = useAsyncAction((onSaved: () => void) =>
        handleSubmit(
            (validValues) => {
                dispatch(
                    saveGarment({
                        garmentId,
                        initialValues: initialValues.current,
                        values: validValues,
                    }),
                );
                isSaved.current = true;
                onSaved();
            },
            (errors) => setOpenAttribute(errors.chosen ? { field: 'type' } : null),
        )(),
    );

    return {
        garmentId,
        control,
        values,
        fields,
        hasTypeError: formState.isSubmitted && fields.type === null,
        openAttribute,
        setOpenAttribute,
        getValues,
        setValues,
        chooseAttributes: (attributes) =>
            setValues({ chosen: { ...getValues().chosen, ...attributes } }),
        updatePhoto: (photoId, photoFields) =>
            setValues({
                photos: getValues().photos.map((photo) =>
                    photo.id === photoId ? { ...photo, ...photoFields } : photo,
                ),
            }),
        isSaved: () => isSaved.current,
        allowLeaving,
        save: submit.run,
    };
}
