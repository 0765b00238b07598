import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { StateView } from './StateView';

interface FailureViewProps {
    kind: 'crash' | 'loadFailure';
    onRetry(): void;
}

/** Replaces the whole app, so it needs neither the store nor navigation. */
export function FailureView({ kind, onRetry }: FailureViewProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <StateView
                artwork="alert-circle-outline"
                title={t(`${kind}.title`)}
                message={t(`${kind}.message`)}
                action={{ label: t('tryAgain'), onPress: onRetry }}
            />
        </Screen>
    );
}
