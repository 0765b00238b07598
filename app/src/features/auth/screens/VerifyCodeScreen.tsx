import {
    CODE_LENGTH,
    CODE_LIFETIME_MS,
    type CodeSignIn,
    verifyCodeContract,
} from '@lapel/domain/contracts/auth';
import { MINUTE_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { showToast } from '../../../components/core/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/routes';
import { callFunction } from '../../../store/callFunction';
import { useAppDispatch } from '../../../store/hooks';
import { requestCode, signInWithToken } from '../authThunks';
import { AuthForm } from '../components/AuthForm';
import { CodeField } from '../components/CodeField';

function isCodeRefusal(error: unknown): error is AppError {
    return error instanceof AppError && ['codeInvalid', 'codeExpired'].includes(error.reason);
}

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
    const { email, purpose, resendAt } = route.params;
    const { t } = useTranslation(['auth', 'common', 'errors']);
    const dispatch = useAppDispatch();
    const [code, setCode] = useState('');
    const [refusal, setRefusal] = useState<string>();
    // A code works once, so a retry after a failed sign-in reuses its token.
    const codeSignIn = useRef<CodeSignIn | null>(null);
    const cooldownSeconds = Math.floor((resendAt - useNow(1000)) / 1000);

    async function submitCode(enteredCode: string): Promise<void> {
        try {
            codeSignIn.current ??= await dispatch(
                callFunction(verifyCodeContract, { email, code: enteredCode }),
            );
        } catch (error) {
            if (!isCodeRefusal(error)) {
                throw error;
            }
            const count = error.details.remainingCount ?? 0;
            setRefusal(count > 0 ? t('code.invalid', { count }) : t('errors:codeExpired'));
            setCode('');
            return;
        }
        const { customToken, isPasswordReplaced } = codeSignIn.current;
        if (purpose === 'resetPassword' || isPasswordReplaced) {
            navigation.replace('NewPassword', { customToken, purpose });
        } else {
            await dispatch(signInWithToken(customToken));
        }
    }

    const verify = useAsyncAction(submitCode, { isErrorInline: true });
    const resend = useAsyncAction(async () => {
        navigation.setParams({ resendAt: await dispatch(requestCode(email)) });
        changeCode('');
        showToast(t('code.resent'));
    });

    function changeCode(newCode: string): void {
        setCode(newCode);
        setRefusal(undefined);
        if (newCode.length === CODE_LENGTH) {
            void verify.run(newCode);
        }
    }

    return (
        <AuthForm
            title={t('code.title')}
            message={t('code.message', { email, minutes: CODE_LIFETIME_MS / MINUTE_MS })}
            submit={{
                label: t('common:continue'),
                onPress: () => verify.run(code),
                isPending: verify.isPending,
                isDisabled: code.length < CODE_LENGTH,
            }}
            error={verify.error}
        >
            <CodeField code={code} onChange={changeCode} error={refusal} />
            <Button
                variant="text"
                label={
                    cooldownSeconds > 0
                        ? t('code.resendIn', { seconds: cooldownSeconds })
                        : t('code.resend')
                }
                isDisabled={cooldownSeconds > 0}
                isPending={resend.isPending}
                onPress={resend.run}
            />
        </AuthForm>
    );
}
