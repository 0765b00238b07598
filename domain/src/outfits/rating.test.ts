import { getRatingBand, roundRating } from './rating';

it.each([
    [4.94, 4.9, 'red'],
    [4.96, 5, 'amber'],
    [7.44, 7.4, 'amber'],
    [7.46, 7.5, 'green'],
])('shows %d as %d in %s', (rating, expectedRating, expectedBand) => {
    expect([roundRating(rating), getRatingBand(rating)]).toEqual([expectedRating, expectedBand]);
});
