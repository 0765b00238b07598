import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/core/StateView';

export function ConsentOffView(): ReactElement {
    const { t } = useTranslation('outfits');
    const navigation = useNavigation();
    return (
        <StateView
            artwork={[
                ['blazer', 'camel'],
                ['sweater', 'burgundy'],
                ['jeans', 'denim'],
            ]}
            title={t('states.consentTitle')}
            message={t('states.consentMessage')}
            action={{
                label: t('states.consentAction'),
                onPress: () => navigation.navigate('Consent', { consents: ['aiConsent'] }),
            }}
        />
    );
}
