import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { Notice } from '../../../components/core/Notice';
import { ProgressBar } from '../../../components/core/ProgressBar';
import { Sheet } from '../../../components/core/Sheet';
import { Text } from '../../../components/core/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import type { ExportResult } from './exportThunks';
import { isExportComplete, useExport } from './useExport';

function ExportAttempt({ onRetry }: { onRetry(): void }): ReactElement {
    const { t } = useTranslation(['preferences', 'common']);
    const getErrorMessage = useErrorMessage();
    const share = useAsyncAction(({ file }: ExportResult) => file.share(), { isErrorInline: true });
    const state = useExport();

    if (state.status === 'writing') {
        return (
            <>
                <Text colour="textSecondary">{t('export.writing')}</Text>
                <ProgressBar progress={state.percent / 100} label={t('export.title')} />
            </>
        );
    }
    if (state.status === 'failed') {
        return (
            <>
                <Notice tone="error" message={getErrorMessage(state.error)} />
                <Button label={t('common:tryAgain')} onPress={onRetry} />
            </>
        );
    }
    const { result } = state;
    const isComplete = isExportComplete(result);
    const count = result.missingImageCount;
    return (
        <>
            {isComplete && <Notice tone="success" message={t('export.complete')} />}
            {count > 0 && <Notice tone="warning" message={t('export.missingPhotos', { count })} />}
            {result.hasMissingNotes && <Notice tone="warning" message={t('export.missingNotes')} />}
            {share.error !== null && <Notice tone="error" message={getErrorMessage(share.error)} />}
            <Button
                icon="export-variant"
                label={t('export.share')}
                isPending={share.isPending}
                onPress={() => share.run(result)}
            />
            {!isComplete && (
                <Button variant="text" label={t('common:tryAgain')} onPress={onRetry} />
            )}
        </>
    );
}

/** Closing the sheet cancels the export. */
export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useTranslation('preferences');
    const [attemptIndex, setAttemptIndex] = useState(0);
    return (
        <Sheet title={t('export.title')} onClose={onClose}>
            <ExportAttempt key={attemptIndex} onRetry={() => setAttemptIndex(attemptIndex + 1)} />
        </Sheet>
    );
}
