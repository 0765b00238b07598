import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { LapelMark } from '../../../components/illustrations/LapelMark';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import { SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

interface AuthFormProps {
    title: string;
    message: string;
    children: ReactNode;
    submit: { label: string; onPress(): void; isPending: boolean; isDisabled?: boolean };
    /** The failure of the last submission, or null. */
    error: unknown;
    /** Shows the brand mark in place of the back button. */
    isFirstScreen?: boolean;
}

/** The frame of the sign-in forms. The error sits by the button, where no keyboard covers it. */
export function AuthForm({
    title,
    message,
    children,
    submit,
    error,
    isFirstScreen,
}: AuthFormProps): ReactElement {
    const colours = useColours();
    const getErrorMessage = useErrorMessage();
    return (
        <Screen
            header={
                isFirstScreen ? (
                    <View style={styles.mark}>
                        <LapelMark size={40} colour={colours.primary} />
                    </View>
                ) : (
                    <StackHeader />
                )
            }
            footer={
                <View style={styles.group}>
                    {error !== null && <Notice tone="error" message={getErrorMessage(error)} />}
                    <Button {...submit} />
                </View>
            }
        >
            <View style={[styles.group, styles.titles]}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text colour="textSecondary">{message}</Text>
            </View>
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    mark: { paddingHorizontal: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
    group: { gap: SPACING.sm },
    titles: { marginBottom: SPACING.sm },
});
