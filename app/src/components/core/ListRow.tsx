import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../styles/metrics';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
    title: string;
    subtitle?: string;
    /** The current setting, shown before the chevron. */
    value?: string;
    icon?: IconName;
    /** Takes the icon's position, such as a thumbnail. */
    leading?: ReactNode;
    /** A control beside the row's own touch target. Replaces the chevron. */
    trailing?: ReactNode;
    /** Makes the row a checkbox, with a check mark in place of the chevron. */
    isChecked?: boolean;
    isDestructive?: boolean;
    onPress?(): void;
    onLongPress?(): void;
}

export function ListRow({
    title,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    isChecked,
    isDestructive,
    onPress,
    onLongPress,
}: ListRowProps): ReactElement {
    const isCheckbox = isChecked !== undefined;
    const hasChevron = onPress !== undefined && !isCheckbox && !isDestructive && !trailing;
    // Beside a value or an icon, large text would break in the middle of a word.
    const isStacked = useIsLargeText();
    const valueText = value ? (
        <Text
            variant="label"
            colour="textSecondary"
            numberOfLines={2}
            style={!isStacked && styles.inlineValue}
        >
            {value}
        </Text>
    ) : null;
    const content = (
        <>
            {leading}
            {icon && !isStacked && (
                <Icon name={icon} colour={isDestructive ? 'error' : 'primary'} />
            )}
            <View style={styles.texts}>
                <Text weight="medium" colour={isDestructive ? 'error' : 'text'}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="label" colour="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
                {isStacked && valueText}
            </View>
            {!isStacked && valueText}
            {isCheckbox && <CheckMark isChecked={isChecked} />}
            {hasChevron && <Icon name="chevron-right" colour="textSecondary" />}
        </>
    );

    function handlePress(): void {
        if (isCheckbox) {
            playSelectionHaptic();
        }
        onPress?.();
    }

    return (
        <View style={styles.row}>
            {onPress === undefined ? (
                <View style={styles.content}>{content}</View>
            ) : (
                <Touchable
                    role={isCheckbox ? 'checkbox' : 'button'}
                    aria-checked={isChecked}
                    onPress={handlePress}
                    onLongPress={onLongPress}
                    style={styles.content}
                >
                    {content}
                </Touchable>
            )}
            {trailing}
        </View>
    );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
    return isChecked ? (
        <Icon name="check-circle" size={26} colour="primary" />
    ) : (
        <Icon name="circle-outline" size={26} colour="outline" />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    content: {
        flex: 1,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    texts: { flex: 1 },
    inlineValue: { maxWidth: '40%', textAlign: 'right' },
});
