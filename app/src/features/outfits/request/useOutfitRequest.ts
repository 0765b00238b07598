import { isRefusal } from '@lapel/domain/core/errors';
import type { NoOutfit } from '@lapel/domain/stylist/results';
import { useEffect, useRef, useState } from 'react';

import { showToast } from '../../../components/core/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useToday } from '../../../hooks/useNow';
import { createId } from '../../../store/createId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPlan } from '../../subscription/subscriptionSelectors';
import { selectProfile } from '../../sync/syncSelectors';
import type { OutfitsParams } from '../outfitsRoutes';
import { selectSuggestion } from '../outfitsSelectors';
import { assertRequestAllowed, createQuery, requestOutfits } from '../requestThunks';
import { EMPTY_QUERY, type OutfitQuery, rebaseSuggestion, type Suggestion } from '../suggestion';

interface Attempt {
    query: OutfitQuery;
    requestId: string;
    isRetry: boolean;
}

interface OutfitRequestState {
    /** The query of `result`, or the one that is pending or has no result. */
    query: OutfitQuery;
    /** The pieces locked for the last request, whether or not it was answered. */
    lockedIds: string[];
    /** The last answer. It survives a later request that fails. */
    result: Suggestion | NoOutfit | null;
    isPending: boolean;
    error: unknown;
    submit(query: OutfitQuery): void;
    /** Repeats the last request with its `requestId`, so that it is never counted twice. */
    retry(): void;
}

/** Runs the request that `params` describe, or opens a stored suggestion, and then its follow-ups. */
export function useOutfitRequest(params: OutfitsParams['OutfitResult']): OutfitRequestState {
    const dispatch = useAppDispatch();
    const handleError = useErrorHandler();
    const [attempt, setAttempt] = useState<Attempt | null>(() =>
        'suggestionId' in params
            ? null
            : { query: dispatch(createQuery(params)), requestId: createId(), isRetry: false },
    );
    const [suggestionId, setSuggestionId] = useState(
        'suggestionId' in params ? params.suggestionId : null,
    );
    const [noOutfit, setNoOutfit] = useState<{ result: NoOutfit; query: OutfitQuery } | null>(null);
    const today = useToday();
    const storedSuggestion = useAppSelector((state) => selectSuggestion(state, suggestionId));
    const suggestion = storedSuggestion && rebaseSuggestion(storedSuggestion, today);

    async function sendAttempt({ query, requestId, isRetry }: Attempt): Promise<void> {
        // A retry may already have been counted, in which case the server replays its result.
        if (!isRetry) {
            dispatch(assertRequestAllowed());
        }
        const result = await dispatch(requestOutfits(query, requestId));
        if (result.kind === 'outfits') {
            setSuggestionId(result.id);
            setNoOutfit(null);
        } else if (result.cause === 'exhausted' && query.shownOutfits.length > 0) {
            // A regeneration found nothing new, so the current outfits stay.
            showToast(result.message);
        } else {
            setNoOutfit({ result, query });
        }
    }

    const { run, isPending, error } = useAsyncAction(
        (nextAttempt: Attempt) =>
            sendAttempt(nextAttempt).catch((sendError: unknown) => {
                if (isRefusal(sendError)) {
                    handleError(sendError);
                }
                throw sendError;
            }),
        { isErrorInline: true },
    );

    // A refused request is sent again as soon as the user gives the consent or changes plan.
    const usablePlan = useAppSelector((state) =>
        selectProfile(state).aiConsent ? selectPlan(state) : null,
    );
    const [previousPlan, setPreviousPlan] = useState(usablePlan);
    if (usablePlan !== previousPlan) {
        setPreviousPlan(usablePlan);
        if (usablePlan !== null && attempt !== null && isRefusal(error)) {
            setAttempt({ ...attempt });
        }
    }

    const sentAttempt = useRef<Attempt | null>(null);
    useEffect(() => {
        if (attempt !== null && attempt !== sentAttempt.current && !isPending) {
            sentAttempt.current = attempt;
            void run(attempt);
        }
    }, [attempt, isPending, run]);

    const result = noOutfit?.result ?? suggestion ?? null;
    const answeredQuery = isPending ? undefined : (noOutfit ?? suggestion)?.query;
    return {
        query: answeredQuery ?? attempt?.query ?? EMPTY_QUERY,
        lockedIds: (attempt ?? suggestion)?.query.lockedIds ?? [],
        result,
        isPending: isPending || (attempt !== null && result === null && error === null),
        error,
        submit: (query) => setAttempt({ query, requestId: createId(), isRetry: false }),
        retry: () => setAttempt(attempt && { ...attempt, isRetry: true }),
    };
}
