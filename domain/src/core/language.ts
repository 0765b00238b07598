import { z } from 'zod';

export const LANGUAGES = ['en', 'fr', 'es', 'de', 'it'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
