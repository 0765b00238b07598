import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const photoRowSchema = z.object({
    file: z.string().min(1),
    label: z.string().default(''),
    category: z.string().default(''),
    split: z.string().default(''),
    main_colour: z.string().default(''),
    pattern: z.string().default(''),
});
/** A row of labels.csv. An empty value means unlabelled. */
export type PhotoRow = z.infer<typeof photoRowSchema>;

export function readPhotoRows(dataDirectory: string): PhotoRow[] {
    const records = parse(readFileSync(join(dataDirectory, 'labels.csv')), {
        bom: true,
        columns: true,
        skip_empty_lines: true,
        trim: true,
    });
    return z.array(photoRowSchema).parse(records);
}
