import type { z } from 'zod';

import { DAY_MS } from '../core/dates';
import { AppError } from '../core/errors';
import { idSchema } from '../core/primitives';
import type { Change } from './change';
import { COLLECTION_SCHEMAS } from './collections';

/** How long the server keeps `users/{uid}/operations/{id}`, which makes a replay harmless. */
export const OPERATION_RETENTION_MS = 180 * DAY_MS;

export const MAX_OPERATION_CHANGE_COUNT = 400;

/** One user action. The server applies all of its changes in one transaction, once. */
export interface Operation {
    id: string;
    createdAt: number;
    firstSentAt: number | null;
    changes: Change[];
}

/** Throws `invalidInput` unless each field that `change` writes fits its collection's schema. */
export function validateChange(change: Change): void {
    const shape: Record<string, z.ZodType | undefined> =
        COLLECTION_SCHEMAS[change.collection].shape;
    const requiredKeys = change.kind === 'create' ? Object.keys(shape) : [];
    const invalidKeys = [...new Set([...requiredKeys, ...Object.keys(change.fields)])].filter(
        (key) => !shape[key]?.safeParse(change.fields[key]).success,
    );
    if (!idSchema.safeParse(change.id).success) {
        invalidKeys.push('id');
    }
    if (invalidKeys.length > 0) {
        throw new AppError(
            'invalidInput',
            `Invalid fields in ${change.collection}/${change.id}: ${invalidKeys.join(', ')}`,
        );
    }
}
