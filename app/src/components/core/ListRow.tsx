import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
    // Beside a value or a control, larger text would break in the middle of a word.
    const maxFontScale = value || trailing ? 1.6 : 2;
    const content = (
        <>
            {icon ? <Icon name={icon} colour={isDestructive ? 'error' : 'primary'} /> : leading}
            <View style={styles.texts}>
                <Text
                    weight="medium"
                    colour={isDestructive ? 'error' : 'text'}
                    maxFontSizeMultiplier={maxFontScale}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text
                        variant="label"
                        colour="textSecondary"
                        maxFontSizeMultiplier={maxFontScale}
                    >
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {value ? (
                <Text
                    variant="label"
                    colour="textSecondary"
                    numberOfLines={2}
                    maxFontSizeMultiplier={maxFontScale}
                    style={styles.value}
                >
                    {value}
                </Text>
            ) : null}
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
        paddingVertical: 6,
    },
    texts: { flex: 1 },
    value: { maxWidth: '40%', textAlign: 'right' },
});
