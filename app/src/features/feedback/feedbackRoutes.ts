import type { Routes } from '../../navigation/routes';

export type FeedbackParams = Record<never, never>;

export const feedbackRoutes: Routes<FeedbackParams> = {};
