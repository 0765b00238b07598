import { searchCitiesContract } from '@lapel/domain/contracts/weather';
import type { City } from '@lapel/domain/weather/forecast';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useLanguage } from '../../i18n/useLanguage';
import { callFunction } from '../../store/callFunction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 250;

interface CitySearchResult {
    status: 'idle' | 'loading' | 'loaded' | 'failed';
    /** While `status` is `loading`, the results of the previous query. */
    cities: City[];
    error: unknown;
    retry(): void;
}

interface SearchResponse {
    query: string;
    cities: City[];
    error: unknown;
}

/** Searches as the user types, and again on reconnect. An answer to an earlier query is dropped. */
export function useCitySearch(text: string): CitySearchResult {
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const typedQuery = text.trim();
    const [query] = useDebounce(typedQuery, DEBOUNCE_MS);
    const [retryCount, setRetryCount] = useState(0);
    const [response, setResponse] = useState<SearchResponse | null>(null);

    useEffect(() => {
        if (query.length < MIN_QUERY_LENGTH) {
            return;
        }
        let isCurrent = true;
        dispatch(callFunction(searchCitiesContract, { query, language })).then(
            (cities) => isCurrent && setResponse({ query, cities, error: null }),
            (error: unknown) => isCurrent && setResponse({ query, cities: [], error }),
        );
        return () => {
            isCurrent = false;
        };
    }, [dispatch, query, language, isOnline, retryCount]);

    function retry(): void {
        setResponse(null);
        setRetryCount((count) => count + 1);
    }

    if (typedQuery.length < MIN_QUERY_LENGTH) {
        return { status: 'idle', cities: [], error: null, retry };
    }
    if (response?.query !== typedQuery) {
        return { status: 'loading', cities: response?.cities ?? [], error: null, retry };
    }
    const { cities, error } = response;
    return { status: error === null ? 'loaded' : 'failed', cities, error, retry };
}
