import type { IsoDate } from '@lapel/domain/core/primitives';

import type { Routes } from '../../navigation/routes';
import { LogWearScreen } from './screens/LogWearScreen';
import { WearDayScreen } from './screens/WearDayScreen';

export type HistoryParams = { LogWear: { date: IsoDate }; WearDay: { date: IsoDate } };

export const historyRoutes: Routes<HistoryParams> = {
    LogWear: LogWearScreen,
    WearDay: WearDayScreen,
};
