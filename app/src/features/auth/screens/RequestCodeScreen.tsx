import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH } from '@lapel/domain/contracts/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { LegalLinks } from '../../preferences/components/LegalLinks';
import { emailFormSchema } from '../authSchemas';
import { requestCode } from '../authThunks';
import { AuthForm } from '../components/AuthForm';
import { EmailField } from '../components/CredentialFields';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactElement {
    const { purpose } = route.params;
    const { t } = useTranslation('auth');
    const dispatch = useAppDispatch();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(emailFormSchema),
        defaultValues: { email: route.params.email },
    });
    const submitForm = handleSubmit(async ({ email }) => {
        const resendAt = await dispatch(requestCode(email));
        navigation.navigate('VerifyCode', { email, purpose, resendAt });
    });
    const { run, isPending, error } = useAsyncAction(() => submitForm(), { isErrorInline: true });

    return (
        <AuthForm
            title={t(`requestCode.${purpose}`)}
            message={t('requestCode.message', { length: CODE_LENGTH })}
            submit={{ label: t('requestCode.submit'), onPress: run, isPending }}
            error={error}
        >
            <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={run} />
            {/* A code for an unknown address creates an account. */}
            <LegalLinks isAgreement />
        </AuthForm>
    );
}
