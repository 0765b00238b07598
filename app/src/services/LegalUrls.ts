/** The operator's documents. The app shows no link for one that is null. */
export interface LegalUrls {
    terms: string | null;
    privacyPolicy: string | null;
}
