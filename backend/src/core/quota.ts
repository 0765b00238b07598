import { CLIENT_TIMEOUT_MS } from '@lapel/domain/contracts/contract';
import { DAY_MS } from '@lapel/domain/core/dates';
import type { Plan } from '@lapel/domain/plans/plans';
import {
    assertCostAllowed,
    type Counter,
    getCurrentUsage,
    getRemainingCount,
    type Usage,
    usageSchema,
} from '@lapel/domain/plans/usage';
import {
    type DocumentReference,
    type Firestore,
    Timestamp,
    type Transaction,
} from 'firebase-admin/firestore';

import { getAccountReference } from '../infrastructure/firestorePaths';
import { assertAccountActive, parseAccount } from './admission';

/** Longer than any call, so that only a crashed instance leaves a reservation to expire. */
export const RESERVATION_LIFETIME_MS = CLIENT_TIMEOUT_MS + 10_000;
const RESULT_RETENTION_MS = DAY_MS;

export interface QuotaRequest {
    uid: string;
    requestId: string;
    plan: Plan;
    counter: Counter;
    now: number;
    timeZone: string;
}

export interface CountedResult {
    output: unknown;
    usage: Usage;
}

interface Reservation {
    requestId: string;
    counter: Counter;
    cost: number;
    expiresAt: number;
}

interface QuotaState {
    usage: Usage;
    /** The unexpired reservations of other requests. */
    reservations: Reservation[];
    storedResult: CountedResult | null;
    usageReference: DocumentReference;
    resultReference: DocumentReference;
}

async function readQuotaState(
    firestore: Firestore,
    transaction: Transaction,
    { uid, requestId, counter, now, timeZone }: QuotaRequest,
): Promise<QuotaState> {
    const accountReference = getAccountReference(firestore, uid);
    const usageReference = accountReference.collection('usage').doc('counters');
    const resultReference = accountReference.collection('results').doc(`${counter}_${requestId}`);
    const [account, counters, result] = await transaction.getAll(
        accountReference,
        usageReference,
        resultReference,
    );
    assertAccountActive(parseAccount(account));

    const storedUsage = counters?.exists ? usageSchema.parse(counters.data()) : null;
    const usage = getCurrentUsage(storedUsage, now, timeZone);
    const storedReservations: Reservation[] = counters?.get('reservations') ?? [];
    return {
        usage,
        reservations: storedReservations.filter(
            (reservation) =>
                reservation.expiresAt > now &&
                (reservation.requestId !== requestId || reservation.counter !== counter),
        ),
        storedResult: result?.exists ? { output: JSON.parse(result.get('json')), usage } : null,
        usageReference,
        resultReference,
    };
}

/** Reserves `cost` uses and returns null, or returns the stored result of `requestId`. */
export function reserveQuota(
    firestore: Firestore,
    request: QuotaRequest,
    cost: number,
): Promise<CountedResult | null> {
    const { requestId, plan, counter, now } = request;
    return firestore.runTransaction(async (transaction) => {
        const state = await readQuotaState(firestore, transaction, request);
        if (state.storedResult !== null) {
            return state.storedResult;
        }
        const reservedCount = state.reservations
            .filter((reservation) => reservation.counter === counter)
            .reduce((sum, reservation) => sum + reservation.cost, 0);
        const remainingCount = Math.max(
            0,
            getRemainingCount(plan, state.usage, counter) - reservedCount,
        );
        assertCostAllowed(counter, cost, remainingCount);
        const reservation = { requestId, counter, cost, expiresAt: now + RESERVATION_LIFETIME_MS };
        transaction.set(state.usageReference, {
            ...state.usage,
            reservations: [...state.reservations, reservation],
        });
        return null;
    });
}

export interface QuotaCommit {
    output: unknown;
    /** 0 counts nothing and stores no result, so that a retry runs the handler again. */
    cost: number;
    applyWrites: (transaction: Transaction) => void;
}

/** Counts the call, stores its result and ends its reservation, in one transaction. */
export function commitQuota(
    firestore: Firestore,
    request: QuotaRequest,
    { output, cost, applyWrites }: QuotaCommit,
): Promise<CountedResult> {
    const { plan, counter, now } = request;
    return firestore.runTransaction(async (transaction) => {
        const state = await readQuotaState(firestore, transaction, request);
        const { reservations, storedResult } = state;
        if (storedResult !== null) {
            transaction.set(state.usageReference, { ...state.usage, reservations });
            return storedResult;
        }
        const addedCount = Math.min(cost, getRemainingCount(plan, state.usage, counter));
        const usage = { ...state.usage, [counter]: state.usage[counter] + addedCount };
        transaction.set(state.usageReference, { ...usage, reservations });
        if (cost > 0) {
            transaction.set(state.resultReference, {
                json: JSON.stringify(output),
                expiresAt: Timestamp.fromMillis(now + RESULT_RETENTION_MS),
            });
        }
        applyWrites(transaction);
        return { output, usage };
    });
}

/** Ends the reservation of a failed call. */
export function releaseQuota(firestore: Firestore, request: QuotaRequest): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        const state = await readQuotaState(firestore, transaction, request);
        transaction.set(state.usageReference, { ...state.usage, reservations: state.reservations });
    });
}
