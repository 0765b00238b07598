import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { FieldMessage } from '../../../components/core/TextField';
import { Touchable } from '../../../components/core/Touchable';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

interface PickerFieldProps {
    label: string;
    icon: IconName;
    value: string | null;
    placeholder?: string;
    error?: string;
    onPress(): void;
    /** Shown in place of the button while the choice is made in the form itself. */
    children?: ReactNode;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
    label,
    icon,
    value,
    placeholder,
    error,
    onPress,
    children,
}: PickerFieldProps): ReactElement {
    const colours = useColours();
    return (
        <View style={styles.field}>
            <Text variant="label" weight="medium" aria-hidden>
                {label}
            </Text>
            {children || (
                <Touchable
                    aria-label={`${label}: ${value ?? placeholder}`}
                    onPress={onPress}
                    style={[styles.box, { borderColor: error ? colours.error : colours.outline }]}
                >
                    <Icon name={icon} colour={value ? 'primary' : 'textSecondary'} />
                    <Text colour={value ? 'text' : 'textSecondary'} style={styles.value}>
                        {value ?? placeholder}
                    </Text>
                    <Icon name="chevron-right" colour="textSecondary" />
                </Touchable>
            )}
            <FieldMessage error={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: 14,
        paddingVertical: SPACING.sm,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    value: { flex: 1 },
});
