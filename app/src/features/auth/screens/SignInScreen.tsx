import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { SignInForm } from '../components/SignInForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
    const { t } = useTranslation('auth');
    return (
        <SignInForm
            title={t('signIn.title')}
            message={t('signIn.message')}
            initialEmail={route.params?.email ?? ''}
            alternative={{
                label: t('signIn.createAccount'),
                onPress: (email) => navigation.replace('SignUp', { email }),
            }}
        />
    );
}
