/** Joins the short facts of a subtitle, and skips those that are absent. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}
