import {
    BottomTabBar,
    type BottomTabBarProps,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/core/Icon';
import { OutfitsScreen } from '../features/history/OutfitsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LaundryScreen } from '../features/laundry/LaundryScreen';
import { SyncBanner } from '../features/sync/components/SyncBanner';
import { TripsScreen } from '../features/trips/TripsScreen';
import { WardrobeScreen } from '../features/wardrobe/WardrobeScreen';
import { useColours } from '../styles/theme';
import { FONT_FAMILIES } from '../styles/typography';
import { BackgroundTasks } from './BackgroundTasks';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
    Home: 'home-variant-outline',
    Wardrobe: 'hanger',
    Outfits: 'tshirt-crew-outline',
    Laundry: 'washing-machine',
    Trips: 'bag-suitcase-outline',
};

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
    return (
        <>
            <SyncBanner />
            <BottomTabBar {...props} />
        </>
    );
}

export function TabNavigator(): ReactElement {
    const { t } = useTranslation();
    const colours = useColours();
    const insets = useSafeAreaInsets();
    return (
        <>
            <BackgroundTasks />
            <Tabs.Navigator
                tabBar={renderTabBar}
                screenOptions={({ route }) => ({
                    headerShown: false,
                    freezeOnBlur: true,
                    title: t(`tabs.${route.name}`),
                    tabBarAccessibilityLabel: t(`tabs.${route.name}`),
                    tabBarIcon: ({ focused }) => (
                        <Icon
                            name={TAB_ICONS[route.name]}
                            size={26}
                            colour={focused ? 'primary' : 'textSecondary'}
                        />
                    ),
                    tabBarInactiveTintColor: colours.textSecondary,
                    tabBarAllowFontScaling: false,
                    tabBarLabelPosition: 'below-icon',
                    tabBarLabelStyle: styles.label,
                    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
                })}
            >
                <Tabs.Screen name="Home" component={HomeScreen} />
                <Tabs.Screen name="Wardrobe" component={WardrobeScreen} />
                <Tabs.Screen name="Outfits" component={OutfitsScreen} />
                <Tabs.Screen name="Laundry" component={LaundryScreen} />
                <Tabs.Screen name="Trips" component={TripsScreen} />
            </Tabs.Navigator>
        </>
    );
}

const styles = StyleSheet.create({
    bar: { paddingTop: 4, borderTopWidth: 0, elevation: 0 },
    label: {
        fontFamily: FONT_FAMILIES.medium,
        fontWeight: 'normal',
        fontSize: 11,
        lineHeight: 16,
        // The label may use the tab's padding, which "Wardrobe" needs at 320 points.
        maxWidth: '120%',
        marginHorizontal: -5,
    },
});
