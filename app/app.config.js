const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const permissionTexts = require('./locales/en.json').ios;

const BRAND_COLOUR = '#6A0DAD';
const LANGUAGES = ['en', 'fr', 'es', 'de', 'it'];

/** expo-notifications and expo-widgets add the push entitlement, but every notification is local. */
function withoutPushEntitlement(config) {
    return withEntitlementsPlist(config, (entitlementsConfig) => {
        delete entitlementsConfig.modResults['aps-environment'];
        return entitlementsConfig;
    });
}

/** Paths are relative to `projectRoot`, so that another Expo project can extend this one. */
module.exports = ({ projectRoot }, applicationId = 'app.lapel') => {
    const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
    return {
        name: 'Lapel',
        slug: 'lapel',
        scheme: 'lapel',
        version: '1.0.0',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: resolvePath('assets/icon.png'),
        locales: Object.fromEntries(
            LANGUAGES.map((language) => [language, resolvePath(`locales/${language}.json`)]),
        ),
        ios: {
            bundleIdentifier: applicationId,
            config: { usesNonExemptEncryption: false },
            infoPlist: { CFBundleAllowMixedLocalizations: true },
        },
        android: {
            package: applicationId,
            adaptiveIcon: {
                foregroundImage: resolvePath('assets/adaptive-icon.png'),
                monochromeImage: resolvePath('assets/adaptive-icon-monochrome.png'),
                backgroundColor: BRAND_COLOUR,
            },
            blockedPermissions: [
                'android.permission.ACCESS_FINE_LOCATION',
                'android.permission.ACCESS_NOTIFICATION_POLICY',
                'android.permission.FOREGROUND_SERVICE',
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.RECORD_AUDIO',
                'android.permission.SYSTEM_ALERT_WINDOW',
                'android.permission.WRITE_EXTERNAL_STORAGE',
            ],
        },
        plugins: [
            // The first plugin's changes are applied last.
            withoutPushEntitlement,
            [
                'expo-widgets',
                {
                    bundleIdentifier: `${applicationId}.widgets`,
                    groupIdentifier: `group.${applicationId}`,
                },
            ],
            [
                'expo-splash-screen',
                {
                    image: resolvePath('assets/splash-icon.png'),
                    imageWidth: 160,
                    backgroundColor: BRAND_COLOUR,
                },
            ],
            // A phone set to Arabic or Hebrew would otherwise mirror the English screens.
            ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
            [
                'expo-camera',
                {
                    cameraPermission: permissionTexts.NSCameraUsageDescription,
                    microphonePermission: false,
                    recordAudioAndroid: false,
                    barcodeScannerEnabled: false,
                },
            ],
            [
                'expo-image-picker',
                {
                    photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
                    cameraPermission: permissionTexts.NSCameraUsageDescription,
                    microphonePermission: false,
                },
            ],
            [
                'expo-location',
                {
                    locationWhenInUsePermission:
                        permissionTexts.NSLocationWhenInUseUsageDescription,
                    locationAlwaysPermission: false,
                    locationAlwaysAndWhenInUsePermission: false,
                    motionUsagePermission: false,
                },
            ],
            [
                'expo-notifications',
                { icon: resolvePath('assets/notification-icon.png'), color: BRAND_COLOUR },
            ],
        ],
    };
};
