import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
    title?: string;
    /** One icon button or text button. */
    trailing?: ReactNode;
    onBack?(): void;
}

/** The header of a pushed screen: back button and centred title. */
export function StackHeader({ title, trailing, onBack }: StackHeaderProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View style={styles.stackHeader}>
            <IconButton
                icon="chevron-left"
                label={t('back')}
                onPress={onBack ?? navigation.goBack}
            />
            <Text
                role={title ? 'heading' : undefined}
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                isCentred
                style={styles.stackTitle}
            >
                {title}
            </Text>
            <View style={styles.stackTrailing}>{trailing}</View>
        </View>
    );
}

interface TabHeaderProps {
    title: string;
    overline?: string;
    subtitle?: string;
    trailing?: ReactNode;
}

/** The header of a tab: large left-aligned title. */
export function TabHeader({ title, overline, subtitle, trailing }: TabHeaderProps): ReactElement {
    return (
        <View style={styles.tabHeader}>
            <View style={styles.tabTitles}>
                {overline ? (
                    <Text
                        variant="label"
                        colour="textSecondary"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {overline}
                    </Text>
                ) : null}
                <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="label" colour="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    stackHeader: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
    },
    stackTitle: { flex: 1, paddingVertical: SPACING.xs, fontSize: 17, lineHeight: 23 },
    stackTrailing: {
        minWidth: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        justifyContent: 'flex-end',
    },
    tabHeader: {
        minHeight: 72,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        paddingBottom: SPACING.sm,
    },
    tabTitles: { flex: 1, marginRight: SPACING.sm },
});
