import { findWearReview } from '@lapel/domain/laundry/wear';
import { outfitSchema, wearSchema } from '@lapel/domain/outfits/outfit';

import { indexById } from '../testing/factories/laundryFactories';
import { createDemoHistory } from './demoHistory';

const { garments, outfits, wears } = createDemoHistory(Date.UTC(2027, 0, 12, 9), 'Europe/London');

it('creates documents that fit their schemas', () => {
    expect(outfitSchema.array().safeParse(outfits).error).toBeUndefined();
    expect(wearSchema.array().safeParse(wears).error).toBeUndefined();
});

it('refers only to pieces of the demo wardrobe', () => {
    const garmentsById = indexById(garments);
    expect(wears.flatMap(({ itemIds }) => itemIds).filter((id) => !garmentsById[id])).toEqual([]);
});

it('explains every piece that is being worn by the outfit that awaits review', () => {
    const review = findWearReview(wears, indexById(garments), '2027-01-12');
    const wornGarments = garments.filter(({ laundryState }) => laundryState === 'worn');
    expect(new Set(review?.pieces)).toEqual(new Set(wornGarments));
});
