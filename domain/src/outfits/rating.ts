export type RatingBand = 'red' | 'amber' | 'green';

export function roundRating(rating: number): number {
    return Math.round(rating * 10) / 10;
}

/** The band follows the displayed value: 4.96 is shown as 5.0, so it is amber. */
export function getRatingBand(rating: number): RatingBand {
    const displayedRating = roundRating(rating);
    if (displayedRating < 5) {
        return 'red';
    }
    return displayedRating < 7.5 ? 'amber' : 'green';
}
