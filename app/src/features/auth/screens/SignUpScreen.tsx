import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { LegalLinks } from '../../preferences/components/LegalLinks';
import { signUpFormSchema } from '../authSchemas';
import { signUp } from '../authThunks';
import { AuthForm } from '../components/AuthForm';
import { EmailField, PasswordField } from '../components/CredentialFields';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
    const { t } = useTranslation('auth');
    const dispatch = useAppDispatch();
    const { control, handleSubmit, getValues, setFocus } = useForm({
        resolver: zodResolver(signUpFormSchema),
        defaultValues: { email: route.params?.email ?? '', password: '' },
    });
    const { run, isPending, error } = useAsyncAction(
        () => handleSubmit(({ email, password }) => dispatch(signUp(email, password)))(),
        { isErrorInline: true },
    );

    return (
        <AuthForm
            title={t('signUp.title')}
            message={t('signUp.message')}
            submit={{ label: t('signUp.submit'), onPress: run, isPending }}
            error={error}
        >
            <EmailField
                control={control}
                name="email"
                returnKeyType="next"
                onSubmitEditing={() => setFocus('password')}
            />
            <PasswordField
                control={control}
                name="password"
                label={t('password.label')}
                isNew
                onSubmitEditing={run}
            />
            <Button
                variant="tonal"
                icon="email-fast-outline"
                label={t('useCode')}
                onPress={() =>
                    navigation.navigate('RequestCode', {
                        email: getValues('email'),
                        purpose: 'signIn',
                    })
                }
            />
            <Button
                variant="text"
                label={t('hasAccount')}
                onPress={() => navigation.replace('SignIn', { email: getValues('email') })}
            />
            <LegalLinks isAgreement />
        </AuthForm>
    );
}
