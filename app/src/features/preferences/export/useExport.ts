import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../../store/hooks';
import { type ExportResult, exportUserData } from './exportThunks';

type ExportState =
    | { status: 'writing'; percent: number }
    | { status: 'written'; result: ExportResult }
    | { status: 'failed'; error: unknown };

export function isExportComplete({ missingImageCount, hasMissingNotes }: ExportResult): boolean {
    return missingImageCount === 0 && !hasMissingNotes;
}

/** Writes one export while the component is mounted. A complete one is shared at once. */
export function useExport(): ExportState {
    const dispatch = useAppDispatch();
    const [percent, setPercent] = useState(0);
    const [finalState, setFinalState] = useState<ExportState | null>(null);

    useEffect(() => {
        const controller = new AbortController();

        async function runExport(): Promise<void> {
            const result = await dispatch(
                exportUserData({
                    signal: controller.signal,
                    onProgress: (progress) => setPercent(Math.floor(progress * 100)),
                }),
            );
            if (result === null) {
                return;
            }
            setFinalState({ status: 'written', result });
            if (isExportComplete(result)) {
                await result.file.share();
            }
        }

        runExport().catch((error: unknown) => setFinalState({ status: 'failed', error }));
        return () => controller.abort();
    }, [dispatch]);

    return finalState ?? { status: 'writing', percent };
}
