import { createGarment, type Garment } from '@lapel/domain/garments/garment';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { createProfile, type Profile } from '@lapel/domain/profile/profile';

let idCount = 0;

export function createTestId(prefix: string): string {
    idCount += 1;
    return `${prefix}-${idCount}`;
}

export function buildGarment(overrides: Partial<Garment> = {}): Garment {
    const id = createTestId('garment');
    return createGarment({
        id,
        createdAt: idCount,
        name: id,
        type: 'shirt',
        colours: ['white'],
        ...overrides,
    });
}

/** An onboarded user with both consents off. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
    return { ...createProfile('en', 1), onboardedAt: 1, ...overrides };
}

export function buildOutfit(garments: Garment[], overrides: Partial<Outfit> = {}): Outfit {
    return {
        id: createTestId('outfit'),
        createdAt: idCount,
        deletedAt: null,
        itemIds: garments.map((garment) => garment.id),
        source: 'request',
        promptText: 'work',
        occasion: 'work',
        headline: 'Quiet neutrals',
        reasons: [{ factor: 'colour', text: 'White and navy keep it sharp.' }],
        rating: 8,
        status: 'suggested',
        wornAt: null,
        ...overrides,
    };
}
