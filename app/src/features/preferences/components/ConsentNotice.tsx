import type { Consent } from '@lapel/domain/contracts/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/core/Notice';
import { useProfile } from '../../sync/syncHooks';

/** Names those of `consents` that are off and links to their explanation. Renders nothing if none is. */
export function ConsentNotice({ consents }: { consents: readonly Consent[] }): ReactElement | null {
    const { t } = useTranslation('preferences');
    const navigation = useNavigation();
    const profile = useProfile();
    const missingConsents = consents.filter((consent) => !profile[consent]);
    const [firstConsent] = missingConsents;
    if (firstConsent === undefined) {
        return null;
    }
    return (
        <Notice
            icon="shield-lock-outline"
            message={t(`consentNotice.${missingConsents.length > 1 ? 'both' : firstConsent}`)}
            action={{
                label: t('consentNotice.action'),
                onPress: () => navigation.navigate('Consent', { consents: missingConsents }),
            }}
        />
    );
}
