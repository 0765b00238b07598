import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { showToast } from '../../../components/core/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { newPasswordFormSchema } from '../authSchemas';
import { signInWithToken } from '../authThunks';
import { AuthForm } from '../components/AuthForm';
import { PasswordField } from '../components/CredentialFields';

/** Asks before the token is used, because signing in replaces the signed-out screens. */
export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactElement {
    const { customToken, purpose } = route.params;
    const { t } = useTranslation(['auth', 'common']);
    const dispatch = useAppDispatch();
    const { auth } = useServices();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(newPasswordFormSchema),
        defaultValues: { password: '' },
    });

    // This screen has closed by now, so the outcome goes to a toast.
    function savePassword(password: string): Promise<void> {
        return auth.setPassword(password).then(
            () => showToast(t('newPassword.saved')),
            () =>
                showToast(t('newPassword.failed'), {
                    label: t('common:tryAgain'),
                    onPress: () => savePassword(password),
                }),
        );
    }

    const submitForm = handleSubmit(async ({ password }) => {
        await dispatch(signInWithToken(customToken));
        await savePassword(password);
    });
    const { run, isPending, error } = useAsyncAction(() => submitForm(), { isErrorInline: true });
    const skip = useAsyncAction(() => dispatch(signInWithToken(customToken)));

    return (
        <AuthForm
            title={t('newPassword.title')}
            message={t(`newPassword.${purpose}`)}
            submit={{ label: t('newPassword.submit'), onPress: run, isPending }}
            error={error}
        >
            <PasswordField
                control={control}
                name="password"
                label={t('newPassword.label')}
                isNew
                onSubmitEditing={run}
            />
            <Button
                variant="text"
                label={t('common:notNow')}
                isPending={skip.isPending}
                onPress={skip.run}
            />
        </AuthForm>
    );
}
