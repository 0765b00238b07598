import type { Routes } from '../../navigation/routes';
import { LaundryScanScreen } from './screens/LaundryScanScreen';

export type ScansParams = { LaundryScan: undefined };

export const scansRoutes: Routes<ScansParams> = { LaundryScan: LaundryScanScreen };
