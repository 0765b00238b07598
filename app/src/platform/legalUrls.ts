import type { LegalUrls } from '../services/LegalUrls';

/** Expo inlines each `process.env.EXPO_PUBLIC_…` expression at build time. */
export function readLegalUrls(): LegalUrls {
    return {
        terms: process.env.EXPO_PUBLIC_TERMS_URL || null,
        privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
    };
}
