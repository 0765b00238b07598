import { type ReactElement, useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/core/FormTextField';
import { IconButton } from '../../../components/core/IconButton';
import { useAppSelector } from '../../../store/hooks';
import { MIN_PASSWORD_LENGTH } from '../authSchemas';

interface FieldProps<Values extends FieldValues> {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
    onSubmitEditing(): void;
}

/** Read-only while the phone holds a user's data: only that user can sign in again. */
export function EmailField<Values extends FieldValues>({
    returnKeyType,
    ...props
}: FieldProps<Values> & { returnKeyType: 'next' | 'send' }): ReactElement {
    const { t } = useTranslation('auth');
    const hasOwner = useAppSelector((state) => state.session.owner !== null);
    return (
        <FormTextField
            {...props}
            label={t('email.label')}
            invalidMessage={t('email.invalid')}
            icon={hasOwner ? 'lock-outline' : undefined}
            readOnly={hasOwner}
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType={returnKeyType}
            submitBehavior="submit"
        />
    );
}

export function PasswordField<Values extends FieldValues>({
    label,
    isNew,
    ...props
}: FieldProps<Values> & { label: string; isNew?: boolean }): ReactElement {
    const { t } = useTranslation('auth');
    const [isVisible, setIsVisible] = useState(false);
    const rule = isNew ? t('password.rule', { length: MIN_PASSWORD_LENGTH }) : undefined;
    return (
        <FormTextField
            {...props}
            label={label}
            hint={rule}
            invalidMessage={rule ?? t('password.missing')}
            secureTextEntry={!isVisible}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            trailing={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={t(isVisible ? 'password.hide' : 'password.show')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
        />
    );
}
