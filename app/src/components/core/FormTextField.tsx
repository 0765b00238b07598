import type { ReactElement } from 'react';
import {
    type Control,
    type FieldPathByValue,
    type FieldValues,
    useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'error' | 'ref'
> {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    /** Shown while the field is invalid. Without it, the resolver's message is shown. */
    invalidMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    invalidMessage,
    ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    return (
        <TextField
            {...props}
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error && (invalidMessage ?? fieldState.error.message)}
        />
    );
}
