import type { Routes } from '../../navigation/routes';
import { withTrip } from './components/withTrip';
import { PackingPickerScreen } from './screens/PackingPickerScreen';
import { PackingStepsScreen } from './screens/PackingStepsScreen';
import { SuitcaseReviewScreen } from './screens/SuitcaseReviewScreen';
import { TripEditorScreen } from './screens/TripEditorScreen';
import { TripScreen } from './screens/TripScreen';
import { UnpackScreen } from './screens/UnpackScreen';

export type TripsParams = {
    Trip: { tripId: string };
    /** Without `tripId`, it plans a new trip. */
    TripEditor: { tripId?: string };
    PackingPicker: { tripId: string };
    PackingSteps: { tripId: string };
    SuitcaseReview: { tripId: string };
    Unpack: { tripId: string };
};

export const tripsRoutes: Routes<TripsParams> = {
    Trip: withTrip(TripScreen),
    TripEditor: TripEditorScreen,
    PackingPicker: withTrip(PackingPickerScreen),
    PackingSteps: withTrip(PackingStepsScreen),
    SuitcaseReview: withTrip(SuitcaseReviewScreen),
    Unpack: withTrip(UnpackScreen),
};
