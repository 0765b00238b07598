import { useLaundryTasks } from '../features/laundry/useLaundryTasks';
import { useNotificationsTasks } from '../features/notifications/useNotificationsTasks';
import { usePhotosTasks } from '../features/photos/usePhotosTasks';
import { useSubscriptionTasks } from '../features/subscription/useSubscriptionTasks';
import { useSyncTasks } from '../features/sync/useSyncTasks';
import { useTripsTasks } from '../features/trips/useTripsTasks';
import { useWeatherTasks } from '../features/weather/useWeatherTasks';

/** Runs each feature's effects while a user is in the app. It renders nothing, so they cost no redraw. */
export function BackgroundTasks(): null {
    useLaundryTasks();
    useNotificationsTasks();
    usePhotosTasks();
    useSubscriptionTasks();
    useSyncTasks();
    useTripsTasks();
    useWeatherTasks();
    return null;
}
