import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { TEXT_STYLES } from '../../styles/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    /** Keeps the label for screen readers only, as in a search box. */
    isLabelHidden?: boolean;
    error?: string;
    hint?: string;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    isLabelHidden,
    error,
    hint,
    icon,
    trailing,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const colours = useColours();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColour = isFocused ? colours.primary : colours.outline;
    return (
        <View style={styles.field}>
            {!isLabelHidden && (
                <Text variant="label" weight="medium" aria-hidden>
                    {label}
                </Text>
            )}
            <View style={[styles.box, { borderColor: error ? colours.error : validBorderColour }]}>
                {icon && <Icon name={icon} colour="textSecondary" />}
                <TextInput
                    aria-label={label}
                    maxFontSizeMultiplier={2}
                    placeholderTextColor={colours.textSecondary}
                    // iOS draws its caret in this colour, and Android only the highlight.
                    selectionColor={Platform.OS === 'ios' ? colours.primary : colours.brandSurface}
                    selectionHandleColor={colours.primary}
                    cursorColor={colours.primary}
                    style={[styles.input, { color: colours.text }]}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    {...inputProps}
                />
                {trailing}
            </View>
            <FieldMessage error={error} hint={hint} />
        </View>
    );
}

/** The line under a form control: its error if there is one, else its hint. */
export function FieldMessage({
    error,
    hint,
}: {
    error?: string;
    hint?: string;
}): ReactElement | null {
    useAnnouncement(error);
    if (error) {
        return (
            <Text variant="caption" colour="error" role="alert">
                {error}
            </Text>
        );
    }
    return hint ? (
        <Text variant="caption" colour="textSecondary">
            {hint}
        </Text>
    ) : null;
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingLeft: 14,
        paddingRight: SPACING.xs,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    // No line height: iOS misplaces the text of a single-line input that has one.
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingVertical: SPACING.md,
        paddingHorizontal: 0,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
        includeFontPadding: false,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
