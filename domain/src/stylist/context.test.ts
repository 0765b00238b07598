import { createProfile } from '../profile/profile';
import { createStylistContext } from './context';

const NOW = Date.UTC(2027, 0, 12, 9);

function listRecentOutfits(date: string) {
    const wear = {
        id: 'wear',
        createdAt: NOW,
        deletedAt: null,
        outfitId: 'outfit',
        date,
        itemIds: ['shirt'],
        reviewedAt: null,
    };
    return createStylistContext({
        profile: createProfile('en', NOW),
        feedback: [],
        outfits: [],
        wears: [wear],
        forecast: null,
        now: NOW,
        timeZone: 'UTC',
        seed: 1,
    }).recentOutfits;
}

it('counts yesterday’s wear as recent', () => {
    expect(listRecentOutfits('2027-01-11')).toEqual([['shirt']]);
});

it('does not count a wear logged today for an old date as recent', () => {
    expect(listRecentOutfits('2026-11-01')).toEqual([]);
});
