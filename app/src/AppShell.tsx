import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureView } from './components/core/FailureView';
import { useTheme } from './styles/theme';

function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
    return <FailureView kind="crash" onRetry={resetErrorBoundary} />;
}

/** The providers that need no store, and the error boundary. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
    const { paper, colours } = useTheme();
    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: colours.background }]}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <PaperProvider theme={paper}>
                        <StatusBar style="auto" />
                        <ErrorBoundary FallbackComponent={CrashView}>{children}</ErrorBoundary>
                    </PaperProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
