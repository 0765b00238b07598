import type { Routes } from '../../navigation/routes';

export type PromptsParams = Record<never, never>;

export const promptsRoutes: Routes<PromptsParams> = {};
