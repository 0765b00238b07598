import type { FirebaseOptions } from 'firebase/app';

function requireSetting(name: string, value: string | undefined): string {
    if (!value) {
        throw new Error(`${name} was not set when this bundle was built`);
    }
    return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_…` expression at build time. */
export function readFirebaseOptions(): FirebaseOptions {
    return {
        apiKey: requireSetting(
            'EXPO_PUBLIC_FIREBASE_API_KEY',
            process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        ),
        projectId: requireSetting(
            'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
            process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        ),
    };
}
