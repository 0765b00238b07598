import { readFile } from 'node:fs/promises';

import { languageSchema } from '@lapel/domain/core/language';
import { parseOutfitRequest } from '@lapel/domain/requests/parseOutfitRequest';
import { z } from 'zod';

/** Labelled requests carry no date, so weekdays are counted from this Monday. */
const TODAY = '2027-01-11';

const samplesSchema = z
    .array(
        z.object({
            language: languageSchema,
            text: z.string(),
            expected: z.record(z.string(), z.unknown()),
        }),
    )
    .min(1);

/** Arrays are sets, and names are compared regardless of case, hyphens and spaces. */
function toComparable(value: unknown): string {
    if (Array.isArray(value)) {
        return [...new Set(value.map(toComparable))].sort().join();
    }
    return String(value)
        .toLowerCase()
        .replace(/[\s_-]/g, '');
}

/** Scores the fields that each sample asserts, and lists the wrong ones on standard error. */
export async function runEvaluation(dataPath: string): Promise<object> {
    const samples = samplesSchema.parse(JSON.parse(await readFile(dataPath, 'utf8')));
    const results = samples.map(({ language, text, expected }) => {
        const request: Record<string, unknown> = parseOutfitRequest(text, {
            language,
            today: TODAY,
            garments: [],
        });
        return Object.entries(expected).map(([field, value]) => {
            const isCorrect = toComparable(request[field]) === toComparable(value);
            if (!isCorrect) {
                console.error(
                    `${text}\n  ${field}: expected ${JSON.stringify(value)}, got ${JSON.stringify(request[field])}`,
                );
            }
            return isCorrect;
        });
    });
    const fieldResults = results.flat();
    return {
        requestCount: samples.length,
        fieldAccuracy: fieldResults.filter(Boolean).length / fieldResults.length,
        exactMatchRate: results.filter((fields) => fields.every(Boolean)).length / samples.length,
    };
}
