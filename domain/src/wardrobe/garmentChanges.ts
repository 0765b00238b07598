import { AppError } from '../core/errors';
import type { Language } from '../core/language';
import { createGarment, type Garment } from '../garments/garment';
import { type Change, createDocument, deleteDocument, updateDocument } from '../sync/change';
import {
    type EditedFields,
    type GarmentFormValues,
    getCoverPhotoId,
    resolveFields,
} from './garmentForm';

export interface GarmentEdit {
    garmentId: string;
    /** The form as it opened. Only what differs from it is written. */
    initialValues: GarmentFormValues;
    values: GarmentFormValues;
}

interface EditContext {
    /** Undefined for a new garment. */
    garment: Garment | undefined;
    /** The other pieces of the garment's batch, which share its attributes. */
    siblingIds: readonly string[];
    language: Language;
    now: number;
}

function getChangedFields<Fields extends object>(
    before: Partial<Record<keyof Fields, unknown>>,
    after: Fields,
): Partial<Fields> {
    const changedEntries = Object.entries(after).filter(
        ([key, value]) => JSON.stringify(before[key as keyof Fields]) !== JSON.stringify(value),
    );
    return Object.fromEntries(changedEntries) as Partial<Fields>;
}

function isEmpty(fields: object): boolean {
    return Object.keys(fields).length === 0;
}

function createPhotoChanges({ initialValues, values }: GarmentEdit, now: number): Change[] {
    const deletions = initialValues.photos
        .filter(({ id }) => !values.photos.some((photo) => photo.id === id))
        .map(({ id }) => deleteDocument('garmentPhotos', id, now));
    const writes = values.photos.flatMap((photo) => {
        const initialPhoto = initialValues.photos.find(({ id }) => id === photo.id);
        if (initialPhoto === undefined) {
            return createDocument('garmentPhotos', photo);
        }
        const fields = getChangedFields(initialPhoto, photo);
        return isEmpty(fields)
            ? []
            : updateDocument('garmentPhotos', photo.id, fields, { deletedAt: null });
    });
    return [...deletions, ...writes];
}

function createGarmentChanges(
    { garmentId, initialValues, values }: GarmentEdit,
    { garment, siblingIds, language, now }: EditContext,
): Change[] {
    const { type, ...otherFields } = resolveFields(values, language);
    if (type === null) {
        throw new AppError('invalidInput', `Garment ${garmentId} has no type`);
    }
    const fields: EditedFields = { ...otherFields, type };
    const coverPhotoId = getCoverPhotoId(values);
    if (garment === undefined) {
        const newFields = { ...fields, id: garmentId, createdAt: now, coverPhotoId };
        return [createDocument('garments', createGarment(newFields))];
    }
    // An analysis may have changed a draft since the form opened, so all that the user saw is written.
    const attributes = garment.isDraft
        ? fields
        : getChangedFields(resolveFields(initialValues, language), fields);
    const ownFields = {
        ...attributes,
        ...getChangedFields(initialValues, { coverPhotoId }),
        ...(garment.isDraft && { isDraft: false }),
    };
    const updates: [string, Partial<Garment>][] = [
        [garmentId, ownFields],
        ...siblingIds.map((id): [string, Partial<Garment>] => [id, attributes]),
    ];
    return updates
        .filter(([, changedFields]) => !isEmpty(changedFields))
        .map(([id, changedFields]) => updateDocument('garments', id, changedFields));
}

/** The one operation that saves the editor: the garment, its batch and its photos. */
export function createEditChanges(edit: GarmentEdit, context: EditContext): Change[] {
    return [...createGarmentChanges(edit, context), ...createPhotoChanges(edit, context.now)];
}
