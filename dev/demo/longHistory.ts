import { addDaysToDate, DAY_MS, getLocalDate, HOUR_MS } from '@lapel/domain/core/dates';
import { createRandomGenerator, pickRandom, type RandomGenerator } from '@lapel/domain/core/random';
import type { Category } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { FEEDBACK_KINDS, toFeedbackPiece } from '@lapel/domain/outfits/feedback';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { getCutoutKey, IDENTITY_TRANSFORM } from '@lapel/domain/photos/garmentPhoto';
import type { CollectionName, DocumentOf } from '@lapel/domain/sync/collections';

import { buildOutfit, buildProfile } from '../testing/factories/coreFactories';
import { buildWash, buildWear } from '../testing/factories/laundryFactories';
import { buildNotification } from '../testing/factories/notificationFactories';
import { buildPackingItem, buildPlannedTrip } from '../testing/factories/tripFactories';
import { createRandomWardrobe } from './randomWardrobe';

export type AccountDocuments = { [Name in CollectionName]: DocumentOf<Name>[] };

export interface LongHistoryOptions {
    garmentCount: number;
    dayCount: number;
    now: number;
    timeZone: string;
}

export const HISTORY_HOME_LOCATION = { lat: 51.5, lon: -0.1, name: 'London' };

const OUTFIT_CATEGORIES: Category[] = ['top', 'bottom', 'outer', 'shoes'];
const DAYS_PER_WASH = 4;
const DAYS_PER_DISMISSAL = 5;
const DAYS_PER_SAVED_OUTFIT = 7;
const DAYS_PER_TRIP = 90;
const PACKED_PIECE_COUNT = 20;
const LIVE_NOTIFICATION_COUNT = 100;
const REASON_TEXT =
    'The navy blazer and the beige chinos are a classic pair, and warm enough for 12 °C at 18:00.';

/** As long as the app's UUIDs, which make up much of the stored and uploaded bytes. */
function createLongId(random: RandomGenerator): string {
    return Array.from({ length: 36 }, () => Math.floor(random() * 16).toString(16)).join('');
}

function createOutfit(pieces: Garment[], id: string, createdAt: number): Outfit {
    const reasons = (['colour', 'weather', 'plan'] as const).map((factor) => ({
        factor,
        text: REASON_TEXT,
    }));
    return buildOutfit(pieces, { id, createdAt, reasons });
}

function createGarments(
    { garmentCount, now, dayCount }: LongHistoryOptions,
    random: RandomGenerator,
): Garment[] {
    return createRandomWardrobe({ seed: 1, garmentCount }).map((garment, index) => ({
        ...garment,
        id: createLongId(random),
        createdAt: now - Math.round((1 + random() * dayCount) * DAY_MS),
        coverPhotoId: garment.isBasic ? null : createLongId(random),
        laundryState: index % 10 === 9 && garment.wearsPerWash !== null ? 'dirty' : 'clean',
    }));
}

/**
 * The account of a daily user with both consents: a photo of each piece but the basics, an outfit
 * with feedback each day, two washes a week, and a trip each quarter, the next in three days.
 */
export function createLongHistory(options: LongHistoryOptions): AccountDocuments {
    const { dayCount, now, timeZone } = options;
    const random = createRandomGenerator(1);
    const garments = createGarments(options, random);
    const today = getLocalDate(now, timeZone);
    const garmentsByCategory = OUTFIT_CATEGORIES.map((category) =>
        garments.filter((garment) => garment.category === category),
    );
    const pickPieces = (): Garment[] =>
        garmentsByCategory.map((categoryGarments) => pickRandom(categoryGarments, random));
    const homeLocation = HISTORY_HOME_LOCATION;
    const documents: AccountDocuments = {
        profiles: [buildProfile({ aiConsent: true, photoConsent: true, homeLocation })],
        garments,
        garmentPhotos: garments.flatMap(({ id: garmentId, coverPhotoId: id, createdAt }) =>
            id === null
                ? []
                : {
                      id,
                      createdAt,
                      deletedAt: null,
                      garmentId,
                      remoteKey: id,
                      bgRemovedKey: getCutoutKey(id),
                      bgRemoved: true,
                      transform: IDENTITY_TRANSFORM,
                  },
        ),
        quickPrompts: ['Office day', 'Dinner with friends'].map((text) => ({
            id: createLongId(random),
            createdAt: now - dayCount * DAY_MS,
            deletedAt: null,
            text,
            pinnedItemIds: [],
        })),
        outfits: [],
        wears: [],
        feedback: [],
        laundryLoads: [],
        trips: [],
        packingItems: [],
        notifications: [],
    };

    for (let daysAgo = dayCount; daysAgo >= 1; daysAgo--) {
        const createdAt = now - daysAgo * DAY_MS;
        const pieces = pickPieces();
        const outfitId = createLongId(random);
        const status = daysAgo % DAYS_PER_SAVED_OUTFIT === 0 ? 'saved' : 'worn';
        const date = addDaysToDate(today, -daysAgo);
        pieces.forEach((piece) => (piece.lastWornAt = createdAt));
        documents.outfits.push({
            ...createOutfit(pieces, outfitId, createdAt),
            status,
            wornAt: createdAt,
        });
        documents.wears.push(buildWear(pieces, date, { outfitId, reviewedAt: createdAt }));
        documents.feedback.push({
            id: createLongId(random),
            createdAt,
            deletedAt: null,
            outfitId,
            kind: pickRandom(FEEDBACK_KINDS, random),
            tags: [],
            pieces: pieces.map(toFeedbackPiece),
        });
        if (daysAgo % DAYS_PER_DISMISSAL === 0) {
            const outfit = createOutfit(pickPieces(), createLongId(random), createdAt);
            documents.outfits.push({ ...outfit, status: 'dismissed' });
        }
        if (daysAgo % DAYS_PER_WASH === 0) {
            const id = createLongId(random);
            const washedPieces = [...pieces, ...pickPieces(), ...pickPieces()];
            const fields = { id, finishedAt: createdAt + HOUR_MS };
            const deletedAt = daysAgo > DAYS_PER_WASH * LIVE_NOTIFICATION_COUNT ? now : null;
            documents.laundryLoads.push(buildWash(washedPieces, createdAt, fields).load);
            documents.notifications.push(
                buildNotification({ id: `wash-${id}`, createdAt, deletedAt, read: true }),
            );
        }
        if (daysAgo % DAYS_PER_TRIP === 1) {
            const isPast = daysAgo > 1;
            const trip = buildPlannedTrip(['', 'Museums', 'Work meetings', 'Dinner out', ''], {
                id: createLongId(random),
                createdAt,
                startDate: addDaysToDate(date, 4),
                unpackedAt: isPast ? createdAt + 10 * DAY_MS : null,
            });
            documents.trips.push(trip);
            documents.packingItems.push(
                ...garments
                    .slice(0, PACKED_PIECE_COUNT)
                    .map(({ id }) => buildPackingItem(trip.id, id, { packed: isPast })),
            );
        }
    }
    return documents;
}
