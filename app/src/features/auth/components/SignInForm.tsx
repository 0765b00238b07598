import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import type { CodePurpose } from '../authRoutes';
import { signInFormSchema } from '../authSchemas';
import { signInWithPassword } from '../authThunks';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './CredentialFields';

interface SignInFormProps {
    title: string;
    message: string;
    initialEmail: string;
    isFirstScreen?: boolean;
    /** The way out for someone who cannot sign in here. It receives the typed address. */
    alternative: { label: string; onPress(email: string): void };
}

export function SignInForm({
    initialEmail,
    alternative,
    ...formProps
}: SignInFormProps): ReactElement {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { control, handleSubmit, getValues, setFocus } = useForm({
        resolver: zodResolver(signInFormSchema),
        defaultValues: { email: initialEmail, password: '' },
    });
    const { run, isPending, error } = useAsyncAction(
        () =>
            handleSubmit(({ email, password }) => dispatch(signInWithPassword(email, password)))(),
        { isErrorInline: true },
    );

    function openCodeRequest(purpose: CodePurpose): void {
        navigation.navigate('RequestCode', { email: getValues('email'), purpose });
    }

    return (
        <AuthForm
            {...formProps}
            submit={{ label: t('signIn.submit'), onPress: run, isPending }}
            error={error}
        >
            <EmailField
                control={control}
                name="email"
                returnKeyType="next"
                onSubmitEditing={() => setFocus('password')}
            />
            <View>
                <PasswordField
                    control={control}
                    name="password"
                    label={t('password.label')}
                    onSubmitEditing={run}
                />
                <Button
                    variant="text"
                    label={t('signIn.forgotPassword')}
                    onPress={() => openCodeRequest('resetPassword')}
                    style={styles.forgotPassword}
                />
            </View>
            <Button
                variant="tonal"
                icon="email-fast-outline"
                label={t('useCode')}
                onPress={() => openCodeRequest('signIn')}
            />
            <Button
                variant="text"
                label={alternative.label}
                onPress={() => alternative.onPress(getValues('email'))}
            />
        </AuthForm>
    );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end' } });
