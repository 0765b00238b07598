import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInForm } from '../components/SignInForm';
import { useSignOut } from '../useSignOut';

/** After a revoked or expired token. The phone keeps its data unless the user signs out. */
export function SignInAgainScreen({ email }: { email: string }): ReactElement {
    const { t } = useTranslation('auth');
    const signOut = useSignOut();
    return (
        <SignInForm
            title={t('signInAgain.title')}
            message={t('signInAgain.message')}
            initialEmail={email}
            isFirstScreen
            alternative={{ label: t('signInAgain.otherAccount'), onPress: signOut.run }}
        />
    );
}
