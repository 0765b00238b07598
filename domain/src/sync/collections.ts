import type { z } from 'zod';

import { garmentSchema } from '../garments/garment';
import { laundryLoadSchema } from '../laundry/laundryLoad';
import { notificationSchema } from '../notifications/notification';
import { feedbackSchema } from '../outfits/feedback';
import { outfitSchema, wearSchema } from '../outfits/outfit';
import { quickPromptSchema } from '../outfits/quickPrompt';
import { garmentPhotoSchema } from '../photos/garmentPhoto';
import { profileSchema } from '../profile/profile';
import { packingItemSchema, tripSchema } from '../trips/trip';

/** The synced subcollections of `users/{uid}`. A stored document also has a `revision`. */
export const COLLECTION_SCHEMAS = {
    profiles: profileSchema,
    garments: garmentSchema,
    garmentPhotos: garmentPhotoSchema,
    outfits: outfitSchema,
    wears: wearSchema,
    feedback: feedbackSchema,
    quickPrompts: quickPromptSchema,
    laundryLoads: laundryLoadSchema,
    trips: tripSchema,
    packingItems: packingItemSchema,
    notifications: notificationSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export type DocumentOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;
