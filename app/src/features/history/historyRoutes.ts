import type { IsoDate } from '@lapel/domain/core/primitives';

import type { Routes } from '../../navigation/routes';
import { LogWearScreen } from './screens/LogWearScreen';

export type HistoryParams = { LogWear: { date: IsoDate } };

export const historyRoutes: Routes<HistoryParams> = { LogWear: LogWearScreen };
