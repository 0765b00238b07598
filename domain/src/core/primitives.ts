import { z } from 'zod';

/** A Firestore document id: no slash, so it cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

/** A calendar date, `YYYY-MM-DD`, without a time zone. */
export const dateSchema = z.iso.date();
export type IsoDate = z.infer<typeof dateSchema>;

function isTimeZone(timeZone: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

export const coordinatesSchema = z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Fields of every synced document. A non-null `deletedAt` makes it a tombstone. */
export const documentSchema = z.strictObject({
    id: idSchema,
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
});
export type DocumentFields = z.infer<typeof documentSchema>;
