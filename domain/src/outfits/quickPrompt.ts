import { z } from 'zod';

import { MAX_PROMPT_LENGTH } from '../core/limits';
import { documentSchema, idSchema } from '../core/primitives';

export const MAX_PINNED_ITEM_COUNT = 200;

export const quickPromptSchema = documentSchema.extend({
    text: z.string().min(1).max(MAX_PROMPT_LENGTH),
    pinnedItemIds: z.array(idSchema).max(MAX_PINNED_ITEM_COUNT),
});
export type QuickPrompt = z.infer<typeof quickPromptSchema>;
