import { CODE_LENGTH } from '@lapel/domain/contracts/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../../components/core/Text';
import { FieldMessage } from '../../../components/core/TextField';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

interface CodeFieldProps {
    code: string;
    onChange(code: string): void;
    error?: string;
}

function extractDigits(text: string): string {
    return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Draws a box for each digit under one input, so that paste and autofill work. */
export function CodeField({ code, onChange, error }: CodeFieldProps): ReactElement {
    const { t } = useTranslation('auth');
    const colours = useColours();
    return (
        <View style={styles.field}>
            <View>
                <View aria-hidden style={styles.boxes}>
                    {Array.from({ length: CODE_LENGTH }, (_, index) => (
                        <View
                            key={index}
                            style={[
                                styles.box,
                                { borderColor: colours.outline, backgroundColor: colours.surface },
                                index === code.length && {
                                    borderWidth: 2,
                                    borderColor: colours.primary,
                                },
                                error !== undefined && { borderColor: colours.error },
                            ]}
                        >
                            <Text variant="title">{code[index]}</Text>
                        </View>
                    ))}
                </View>
                {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
                <TextInput
                    aria-label={t('code.label')}
                    value={code}
                    onChangeText={(text) => onChange(extractDigits(text))}
                    autoFocus
                    caretHidden
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    style={styles.input}
                />
            </View>
            <FieldMessage error={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.sm },
    boxes: { flexDirection: 'row', gap: SPACING.sm },
    box: {
        flex: 1,
        minHeight: 62,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
