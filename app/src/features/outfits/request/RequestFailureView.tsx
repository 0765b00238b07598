import { getErrorReason, isRefusal } from '@lapel/domain/core/errors';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/core/StateView';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import { useRemainingCount } from '../../subscription/subscriptionHooks';
import { useProfile } from '../../sync/syncHooks';
import { ConsentOffView } from '../components/ConsentOffView';

interface RequestFailureViewProps {
    error: unknown;
    onRetry(): void;
}

/** A refusal turns into "Try again" once the user has given the consent or raised the limit. */
export function RequestFailureView({ error, onRetry }: RequestFailureViewProps): ReactElement {
    const { t } = useTranslation(['outfits', 'common']);
    const navigation = useNavigation();
    const getErrorMessage = useErrorMessage();
    const { aiConsent } = useProfile();
    const remainingCount = useRemainingCount('outfitRequests');
    if (!aiConsent) {
        return <ConsentOffView />;
    }
    if (getErrorReason(error) === 'limitReached' && remainingCount === 0) {
        return (
            <StateView
                artwork="timer-sand"
                title={t('states.limitTitle')}
                message={t('states.limitMessage')}
                action={{
                    label: t('states.seePlans'),
                    onPress: () => navigation.navigate('Paywall', { counter: 'outfitRequests' }),
                }}
                secondaryAction={{
                    label: t('actions.build'),
                    onPress: () => navigation.navigate('Builder'),
                }}
            />
        );
    }
    return (
        <StateView
            artwork="refresh"
            title={t('states.failed')}
            message={isRefusal(error) ? undefined : getErrorMessage(error)}
            action={{ label: t('common:tryAgain'), onPress: onRetry }}
        />
    );
}
