import { buildGarment, buildOutfit } from '../../../dev/testing/factories/coreFactories';
import { indexById } from '../../../dev/testing/factories/laundryFactories';
import { buildPackingItem, buildTrip } from '../../../dev/testing/factories/tripFactories';
import { getTripNeeds, type TripNeed } from './tripNeeds';

const shirt = buildGarment();
const outfit = buildOutfit([shirt]);
const trip = buildTrip({ days: { '2027-01-17': { plan: 'dinner', outfitId: outfit.id } } });

function getNeed(garmentId: string, today: string): TripNeed | undefined {
    const packingItems = [buildPackingItem(trip.id, 'packed')];
    return getTripNeeds({
        trips: [trip],
        packingItems,
        outfitsById: indexById([outfit]),
        today,
    }).get(garmentId);
}

it.each(['packed', shirt.id])('needs %s on the day of departure', (garmentId) => {
    expect(getNeed(garmentId, '2027-01-12')).toEqual({
        destinationName: 'Lisbon',
        date: '2027-01-15',
    });
});

it('needs only the outfits of later days once the trip has begun', () => {
    expect(getNeed(shirt.id, '2027-01-16')?.date).toBe('2027-01-17');
    expect(getNeed('packed', '2027-01-16')).toBeUndefined();
});

it.each(['2026-12-20', '2027-01-19'])('needs nothing on %s', (today) => {
    expect(getNeed(shirt.id, today)).toBeUndefined();
});
