const { Dimensions, Platform } = require('react-native');

// `Animated` then ends each animation at once, instead of rendering between a test's steps.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
// The library's mock does not render a footer.
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    default: ({ children, footerComponent: Footer }) => (
        <>
            {children}
            {Footer && <Footer />}
        </>
    ),
    BottomSheetFooter: ({ children }) => children,
}));
jest.mock('expo-localization', () => ({
    getLocales: () => [
        { languageCode: 'en', regionCode: 'GB', temperatureUnit: 'celsius', currencyCode: 'GBP' },
    ],
    getCalendars: () => [{ timeZone: 'Europe/London', firstWeekday: 2 }],
}));

// FlashList draws nothing until its native views report a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 2000 });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: measureViewport,
        measureFirstChildLayout: measureViewport,
        measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
    };
});

// The preset's default font scale is 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
