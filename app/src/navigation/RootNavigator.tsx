import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { authRoutes } from '../features/auth/authRoutes';
import { feedbackRoutes } from '../features/feedback/feedbackRoutes';
import { historyRoutes } from '../features/history/historyRoutes';
import { notificationsRoutes } from '../features/notifications/notificationsRoutes';
import { onboardingRoutes } from '../features/onboarding/onboardingRoutes';
import { outfitsRoutes } from '../features/outfits/outfitsRoutes';
import { photosRoutes } from '../features/photos/photosRoutes';
import { preferencesRoutes } from '../features/preferences/preferencesRoutes';
import { promptsRoutes } from '../features/prompts/promptsRoutes';
import { scansRoutes } from '../features/scans/scansRoutes';
import { subscriptionRoutes } from '../features/subscription/subscriptionRoutes';
import { FirstSyncScreen } from '../features/sync/screens/FirstSyncScreen';
import { RejectedOperationsScreen } from '../features/sync/screens/RejectedOperationsScreen';
import { selectProfile } from '../features/sync/syncSelectors';
import { tripsRoutes } from '../features/trips/tripsRoutes';
import { wardrobeRoutes } from '../features/wardrobe/wardrobeRoutes';
import { weatherRoutes } from '../features/weather/weatherRoutes';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

/** Only the current stage's routes exist, and the first of them opens. */
const ROUTES_BY_STAGE = {
    signedOut: authRoutes,
    firstSync: { FirstSync: FirstSyncScreen },
    onboarding: onboardingRoutes,
    main: {
        Tabs: TabNavigator,
        RejectedOperations: RejectedOperationsScreen,
        ...feedbackRoutes,
        ...historyRoutes,
        ...notificationsRoutes,
        ...outfitsRoutes,
        ...photosRoutes,
        ...preferencesRoutes,
        ...promptsRoutes,
        ...scansRoutes,
        ...subscriptionRoutes,
        ...tripsRoutes,
        ...wardrobeRoutes,
        ...weatherRoutes,
    },
};

function selectStage(state: RootState): keyof typeof ROUTES_BY_STAGE {
    // While the status is unknown, the stored owner's data shows without waiting for Firebase.
    if (state.session.owner === null || state.session.status === 'signedOut') {
        return 'signedOut';
    }
    if (state.documents.cursor === null) {
        return 'firstSync';
    }
    return selectProfile(state).onboardedAt === null ? 'onboarding' : 'main';
}

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
    const stage = useAppSelector(selectStage);
    const routes = Object.entries(ROUTES_BY_STAGE[stage]) as [keyof RootParams, ComponentType][];
    return (
        // On iOS 26 a swipe anywhere would go back, also one on a swipe card or a slider.
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
            {routes.map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
    );
}
