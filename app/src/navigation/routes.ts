import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AuthParams } from '../features/auth/authRoutes';
import type { FeedbackParams } from '../features/feedback/feedbackRoutes';
import type { HistoryParams } from '../features/history/historyRoutes';
import type { NotificationsParams } from '../features/notifications/notificationsRoutes';
import type { OnboardingParams } from '../features/onboarding/onboardingRoutes';
import type { OutfitsParams } from '../features/outfits/outfitsRoutes';
import type { PhotosParams } from '../features/photos/photosRoutes';
import type { PreferencesParams } from '../features/preferences/preferencesRoutes';
import type { PromptsParams } from '../features/prompts/promptsRoutes';
import type { ScansParams } from '../features/scans/scansRoutes';
import type { SubscriptionParams } from '../features/subscription/subscriptionRoutes';
import type { TripsParams } from '../features/trips/tripsRoutes';
import type { WardrobeParams } from '../features/wardrobe/wardrobeRoutes';
import type { WeatherParams } from '../features/weather/weatherRoutes';

export type TabParams = {
    Home: undefined;
    Wardrobe: undefined;
    Outfits: undefined;
    Laundry: { tab: 'dirty' | 'washing' | 'worn' } | undefined;
    Trips: undefined;
};

type CoreParams = {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    FirstSync: undefined;
    RejectedOperations: undefined;
};

export type RootParams = CoreParams &
    AuthParams &
    FeedbackParams &
    HistoryParams &
    NotificationsParams &
    OnboardingParams &
    OutfitsParams &
    PhotosParams &
    PreferencesParams &
    PromptsParams &
    ScansParams &
    SubscriptionParams &
    TripsParams &
    WardrobeParams &
    WeatherParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/** A feature's screens by route name. */
export type Routes<Params extends ParamListBase> = {
    [Name in keyof Params & keyof RootParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootParams {}
    }
}
