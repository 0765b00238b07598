import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/core/Notice';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import type { AdviceResult } from '../useTripAdvice';

export function AdviceFailure({ advice }: { advice: AdviceResult }): ReactElement | null {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    return advice.status === 'failed' ? (
        <Notice
            tone="error"
            message={getErrorMessage(advice.error)}
            action={{ label: t('tryAgain'), onPress: advice.retry }}
        />
    ) : null;
}
