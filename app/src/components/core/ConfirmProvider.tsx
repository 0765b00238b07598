import {
    createContext,
    type ReactElement,
    type ReactNode,
    useCallback,
    useContext,
    useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../../styles/metrics';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface Question {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question in a dialog and resolves with the answer. */
export function useConfirm(): Confirm {
    const confirm = useContext(ConfirmContext);
    if (confirm === null) {
        throw new Error('useConfirm was called outside ConfirmProvider');
    }
    return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const [request, setRequest] = useState<
        (Question & { resolve(isConfirmed: boolean): void }) | null
    >(null);
    const confirm = useCallback<Confirm>((question) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setRequest({ ...question, resolve }));
    }, []);

    useAnnouncement(request?.title);

    function submitAnswer(isConfirmed: boolean): void {
        request?.resolve(isConfirmed);
        setRequest(null);
    }

    return (
        <ConfirmContext value={confirm}>
            {/* Paper's dialog does not keep a screen reader from the screen behind it. */}
            <View collapsable={false} aria-hidden={request !== null} style={styles.app}>
                {children}
            </View>
            {request && (
                <Portal>
                    <Dialog visible onDismiss={() => submitAnswer(false)} style={styles.dialog}>
                        <View role="alertdialog" style={styles.content}>
                            <ScrollView
                                alwaysBounceVertical={false}
                                style={styles.question}
                                contentContainerStyle={styles.texts}
                            >
                                <Text role="heading" variant="heading">
                                    {request.title}
                                </Text>
                                {request.message ? (
                                    <Text colour="textSecondary">{request.message}</Text>
                                ) : null}
                            </ScrollView>
                            <Button
                                variant={request.isDestructive ? 'danger' : 'primary'}
                                label={request.confirmLabel}
                                onPress={() => submitAnswer(true)}
                                style={styles.confirmButton}
                            />
                            <Button
                                variant="text"
                                label={request.cancelLabel ?? t('cancel')}
                                onPress={() => submitAnswer(false)}
                            />
                        </View>
                    </Dialog>
                </Portal>
            )}
        </ConfirmContext>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1 },
    dialog: { maxHeight: '90%', borderRadius: RADIUS.sheet },
    question: { flexGrow: 0 },
    texts: { gap: SPACING.sm },
    content: {
        flexShrink: 1,
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xl,
        paddingBottom: SPACING.md,
    },
    confirmButton: { marginTop: SPACING.md },
});
