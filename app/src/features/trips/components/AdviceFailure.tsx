import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/core/Notice';
import { StateView } from '../../../components/core/StateView';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import type { AdviceResult } from '../useTripAdvice';

interface AdviceFailureProps {
    advice: AdviceResult;
    /** The previous answer is still shown, so the failure is a notice above it. */
    hasContent: boolean;
}

export function AdviceFailure({ advice, hasContent }: AdviceFailureProps): ReactElement | null {
    const { t } = useTranslation(['trips', 'common']);
    const getErrorMessage = useErrorMessage();
    if (advice.status !== 'failed') {
        return null;
    }
    const message = getErrorMessage(advice.error);
    const action = { label: t('common:tryAgain'), onPress: advice.retry };
    return hasContent ? (
        <Notice tone="error" message={message} action={action} />
    ) : (
        <StateView
            artwork="alert-circle-outline"
            title={t('adviceFailed')}
            message={message}
            action={action}
        />
    );
}
