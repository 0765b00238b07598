import { checkSessionContract, deleteAccountContract } from '@lapel/domain/contracts/account';
import { issueCodeContract, verifyCodeContract } from '@lapel/domain/contracts/auth';
import type { Contract } from '@lapel/domain/contracts/contract';
import { rateOutfitContract, suggestOutfitsContract } from '@lapel/domain/contracts/outfits';
import { scanLaundryContract } from '@lapel/domain/contracts/scans';
import { verifyPurchaseContract } from '@lapel/domain/contracts/subscription';
import {
    completeSuitcaseContract,
    reviewSuitcaseContract,
    seasonNoteContract,
    tripTipsContract,
} from '@lapel/domain/contracts/trips';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { analyseGarmentContract, removeBackgroundContract } from '@lapel/domain/contracts/vision';
import {
    findNearestCityContract,
    getWeatherContract,
    searchCitiesContract,
} from '@lapel/domain/contracts/weather';
import { HOUR_MS } from '@lapel/domain/core/dates';
import type { ErrorReason } from '@lapel/domain/core/errors';
import {
    MAX_GARMENT_COUNT,
    MAX_NAME_LENGTH,
    MAX_PHOTOS_PER_GARMENT,
    MAX_REQUEST_LENGTH,
} from '@lapel/domain/core/limits';
import { type Account, PLAN_LIMITS } from '@lapel/domain/plans/plans';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import { createStylistContext } from '@lapel/domain/stylist/context';

import {
    callContract,
    createSignedInClient,
    createTestClient,
} from '../../dev/testing/emulator/emulatorClient';
import {
    createTestUser,
    readUsage,
    seedAccount,
    seedMedia,
    type TestUserOptions,
} from '../../dev/testing/emulator/emulatorUsers';
import { buildGarment, buildProfile } from '../../dev/testing/factories/coreFactories';
import { buildPackingInput, buildTrip } from '../../dev/testing/factories/tripFactories';
import { createFunctions, type Dependencies } from './createFunctions';

interface Row {
    contract: Contract;
    /** Passes validation. */
    input: object;
    /** Fields that put `input` past a limit. */
    oversized?: object;
    /** `input` names `FOREIGN_PHOTO_KEY`. */
    hasPhotoKey?: boolean;
}

const FOREIGN_PHOTO_KEY = 'foreign-photo';
const EMAIL = 'ana@lapel.test';
const LONG_EMAIL = `${'a'.repeat(255)}@lapel.test`;

const GARMENT = buildGarment();
const STYLIST_INPUT = {
    garments: [GARMENT],
    request: EMPTY_REQUEST,
    context: createStylistContext({
        profile: buildProfile(),
        feedback: [],
        outfits: [],
        wears: [],
        forecast: null,
        now: Date.now(),
        timeZone: 'UTC',
        seed: 1,
    }),
};

/** One row for each callable. */
const ROWS: Row[] = [
    {
        contract: issueCodeContract,
        input: { email: EMAIL, language: 'en' },
        oversized: { email: LONG_EMAIL },
    },
    {
        contract: verifyCodeContract,
        input: { email: EMAIL, code: '123456' },
        oversized: { code: '1234567' },
    },
    { contract: checkSessionContract, input: {} },
    { contract: deleteAccountContract, input: {} },
    { contract: recordOfflineRequestContract, input: {} },
    {
        contract: verifyPurchaseContract,
        input: { receipt: 'receipt' },
        oversized: { receipt: 'r'.repeat(100_001) },
    },
    {
        contract: removeBackgroundContract,
        input: { photoKey: FOREIGN_PHOTO_KEY },
        hasPhotoKey: true,
    },
    {
        contract: analyseGarmentContract,
        input: { photoKeys: [FOREIGN_PHOTO_KEY] },
        oversized: { photoKeys: Array(MAX_PHOTOS_PER_GARMENT + 1).fill(FOREIGN_PHOTO_KEY) },
        hasPhotoKey: true,
    },
    {
        contract: suggestOutfitsContract,
        input: { ...STYLIST_INPUT, text: 'work' },
        oversized: { text: 'a'.repeat(MAX_REQUEST_LENGTH + 1) },
    },
    {
        contract: rateOutfitContract,
        input: { ...STYLIST_INPUT, itemIds: [GARMENT.id] },
        oversized: { garments: Array(MAX_GARMENT_COUNT + 1).fill(GARMENT) },
    },
    ...[completeSuitcaseContract, reviewSuitcaseContract, tripTipsContract].map((contract) => ({
        contract,
        input: buildPackingInput({ trip: buildTrip(), garments: [GARMENT], now: 0 }),
        oversized: { listedIds: Array(MAX_GARMENT_COUNT + 1).fill(GARMENT.id) },
    })),
    {
        contract: seasonNoteContract,
        input: {
            lat: 0,
            lon: 0,
            startDate: '2027-03-01',
            endDate: '2027-03-30',
            language: 'en',
            temperatureUnit: 'celsius',
        },
        oversized: { endDate: '2027-03-31' },
    },
    { contract: scanLaundryContract, input: { photoKey: FOREIGN_PHOTO_KEY }, hasPhotoKey: true },
    { contract: getWeatherContract, input: { lat: 0, lon: 0 }, oversized: { lat: 91 } },
    {
        contract: searchCitiesContract,
        input: { query: 'Rome', language: 'en' },
        oversized: { query: 'a'.repeat(MAX_NAME_LENGTH + 1) },
    },
    {
        contract: findNearestCityContract,
        input: { lat: 0, lon: 0, language: 'en' },
        oversized: { lon: 181 },
    },
];

interface Refusal {
    title: string;
    reason: ErrorReason;
    input?: unknown;
    user?: TestUserOptions;
    account?: Partial<Account>;
    isSignedOut?: boolean;
}

function listRefusals({ contract, input, oversized, hasPhotoKey }: Row): Refusal[] {
    const { requiresSignIn, consents, counter } = contract;
    const refusals: (Refusal | false)[] = [
        { title: 'malformed input', reason: 'invalidInput', input: 'text' },
        oversized !== undefined && {
            title: 'input past the limits',
            reason: 'invalidInput',
            input: { ...input, ...oversized },
        },
        requiresSignIn && { title: 'no token', reason: 'unauthenticated', isSignedOut: true },
        requiresSignIn && {
            title: 'a revoked token',
            reason: 'sessionRevoked',
            account: { sessionsValidAfter: Date.now() + HOUR_MS },
        },
        requiresSignIn &&
            contract !== deleteAccountContract && {
                title: 'a deleted account',
                reason: 'accountDeleted',
                account: { deletedAt: Date.now() },
            },
        ...consents.map((consent): Refusal => ({
            title: `a withdrawn ${consent}`,
            reason: `${consent}Required`,
            user: { profile: { [consent]: false } },
        })),
        counter !== null &&
            contract !== recordOfflineRequestContract && {
                title: "a call at the plan's limit",
                reason: 'limitReached',
                user: { usage: { [counter]: PLAN_LIMITS.free[counter] } },
            },
        hasPhotoKey === true && { title: "another user's photo key", reason: 'photoMissing' },
    ];
    return refusals.filter((refusal) => refusal !== false);
}

beforeAll(async () => {
    const { uid } = await createTestUser();
    await seedMedia(uid, FOREIGN_PHOTO_KEY, { contentType: 'image/jpeg', base64: 'AAAA' });
});

it('has a row for every deployed function', () => {
    const deployedNames = Object.keys(createFunctions({} as Dependencies));

    expect(ROWS.map((row) => row.contract.name).sort()).toEqual(deployedNames.sort());
});

describe.each(ROWS)('$contract.name', (row) => {
    it.each(listRefusals(row))('refuses $title and counts nothing', async (refusal) => {
        const user = await createTestUser({
            ...refusal.user,
            profile: { aiConsent: true, photoConsent: true, ...refusal.user?.profile },
        });
        const client = refusal.isSignedOut ? createTestClient() : await createSignedInClient(user);
        await seedAccount(user.uid, refusal.account ?? {});
        const expectedUsage = await readUsage(user.uid);

        const call = callContract(client, row.contract, refusal.input ?? row.input);

        await expect(call).rejects.toMatchObject({ reason: refusal.reason });
        expect(await readUsage(user.uid)).toEqual(expectedUsage);
    });
});
