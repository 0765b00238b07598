import { useRef, useState } from 'react';

import { useErrorHandler } from './useErrorHandler';

interface AsyncAction<Parameters extends unknown[]> {
    /** Never rejects. A call is ignored while the previous one is pending. */
    run(...parameters: Parameters): Promise<void>;
    isPending: boolean;
    /** The last run's failure, or null. */
    error: unknown;
}

interface AsyncActionOptions {
    /** The screen shows `error` itself, so `useErrorHandler` is skipped. */
    isErrorInline?: boolean;
}

/** Gives one user action its own pending and error state. */
export function useAsyncAction<Parameters extends unknown[]>(
    action: (...parameters: Parameters) => Promise<unknown>,
    { isErrorInline = false }: AsyncActionOptions = {},
): AsyncAction<Parameters> {
    const handleError = useErrorHandler();
    const isRunning = useRef(false);
    const [state, setState] = useState<{ isPending: boolean; error: unknown }>({
        isPending: false,
        error: null,
    });

    async function run(...parameters: Parameters): Promise<void> {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setState({ isPending: true, error: null });
        try {
            await action(...parameters);
            setState({ isPending: false, error: null });
        } catch (error) {
            setState({ isPending: false, error });
            if (!isErrorInline) {
                handleError(error);
            }
        } finally {
            isRunning.current = false;
        }
    }

    return { run, ...state };
}
