import { toFeedbackPiece } from '@lapel/domain/outfits/feedback';
import { IDENTITY_TRANSFORM } from '@lapel/domain/photos/garmentPhoto';
import type { CollectionName, DocumentOf } from '@lapel/domain/sync/collections';

import { buildGarment, buildOutfit, buildProfile } from '../factories/coreFactories';

const BASE_FIELDS = { id: 'sample', createdAt: 1_800_000_000_000, deletedAt: null };

const garment = buildGarment({
    material: 'wool',
    care: ['wash30', 'noBleach'],
    fit: 'slim',
    pattern: 'solid',
    occasions: ['work'],
    estimatedFields: ['material'],
    price: 49.9,
    batchId: 'batch',
    coverPhotoId: 'photo',
    laundryLoadId: 'load',
    lastWornAt: 1,
});

/** One valid document of each synced collection, with its nullable fields filled. */
export const SAMPLE_DOCUMENTS: { [Name in CollectionName]: DocumentOf<Name> } = {
    profiles: buildProfile({
        styleTags: ['classic'],
        avoidColours: ['orange'],
        photoConsent: true,
        homeLocation: { name: 'München', lat: 48.14, lon: 11.58 },
        travelModeTripId: 'trip',
    }),
    garments: garment,
    garmentPhotos: {
        ...BASE_FIELDS,
        garmentId: 'garment',
        remoteKey: 'photo',
        bgRemovedKey: 'photo_cutout',
        bgRemoved: true,
        transform: IDENTITY_TRANSFORM,
    },
    outfits: buildOutfit([garment], { wornAt: 1 }),
    wears: {
        ...BASE_FIELDS,
        outfitId: 'outfit',
        date: '2027-03-14',
        itemIds: ['garment'],
        reviewedAt: 1,
    },
    feedback: {
        ...BASE_FIELDS,
        outfitId: 'outfit',
        kind: 'loved',
        tags: ['comfortable'],
        pieces: [toFeedbackPiece(garment)],
    },
    quickPrompts: { ...BASE_FIELDS, text: 'Office day', pinnedItemIds: ['garment'] },
    laundryLoads: {
        ...BASE_FIELDS,
        garmentIds: ['garment'],
        startedAt: 1,
        durationMin: 45,
        finishedAt: 2,
    },
    trips: {
        ...BASE_FIELDS,
        destinationName: 'Auckland',
        lat: -36.85,
        lon: 174.76,
        timeZone: 'Pacific/Auckland',
        startDate: '2027-03-14',
        endDate: '2027-03-14',
        days: { '2027-03-14': { plan: 'Museum', outfitId: null } },
        unpackedAt: 1,
    },
    packingItems: {
        ...BASE_FIELDS,
        tripId: 'trip',
        garmentId: 'garment',
        text: 'Passport',
        packed: false,
        addedBy: 'user',
    },
    notifications: {
        ...BASE_FIELDS,
        title: 'Your wash is done',
        body: '6 pieces',
        read: false,
        target: { screen: 'trip', id: 'trip' },
    },
};
