import { AppError, getErrorReason } from '@lapel/domain/core/errors';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/core/ToastHost';

/** Returns a function that words any failure for the user. */
export function useErrorMessage(): (error: unknown) => string {
    const { t } = useTranslation('errors');
    return useCallback((error) => t(getErrorReason(error)), [t]);
}

/**
 * Returns the default answer to a failed action: the paywall for a limit, the explanation for a
 * missing consent, else a toast.
 */
export function useErrorHandler(): (error: unknown) => void {
    const navigation = useNavigation();
    const getErrorMessage = useErrorMessage();
    return useCallback(
        (error) => {
            if (!(error instanceof AppError)) {
                console.error(error);
                showToast(getErrorMessage(error));
            } else if (error.reason === 'limitReached') {
                navigation.navigate('Paywall', { counter: error.details.counter });
            } else if (error.reason === 'aiConsentRequired') {
                navigation.navigate('Consent', { consents: ['aiConsent'] });
            } else if (error.reason === 'photoConsentRequired') {
                navigation.navigate('Consent', { consents: ['photoConsent'] });
            } else if (error.reason !== 'sessionEnded') {
                showToast(getErrorMessage(error));
            }
        },
        [navigation, getErrorMessage],
    );
}
