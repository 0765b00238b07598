import type { Routes } from '../../navigation/routes';
import { StyleSwipeScreen } from './StyleSwipeScreen';

export type FeedbackParams = { StyleSwipe: undefined };

export const feedbackRoutes: Routes<FeedbackParams> = { StyleSwipe: StyleSwipeScreen };
