import type { Routes } from '../../navigation/routes';
import { StyleSwipeScreen } from './screens/StyleSwipeScreen';

export type FeedbackParams = { StyleSwipe: undefined };

export const feedbackRoutes: Routes<FeedbackParams> = { StyleSwipe: StyleSwipeScreen };
