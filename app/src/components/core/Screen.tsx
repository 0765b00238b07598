import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { usePublishToastInset } from './ToastInset';

interface ScreenProps {
    header?: ReactNode;
    children: ReactNode;
    /** The main action. It stays visible, above the keyboard too. */
    footer?: ReactNode;
    /** Set when `children` contain their own list. They then get no padding and no scroll view. */
    hasOwnList?: boolean;
    refresh?: { isRefreshing: boolean; onRefresh(): void };
}

/** Owns safe areas, scrolling and the keyboard for every screen. */
export function Screen({
    header,
    children,
    footer,
    hasOwnList,
    refresh,
}: ScreenProps): ReactElement {
    const colours = useColours();
    const insets = useSafeAreaInsets();
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const [footerHeight, setFooterHeight] = useState(0);
    const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
    const backgroundColor = colours.background;
    const appHeight = useSafeAreaFrame().height;
    const [screenHeight, setScreenHeight] = useState(appHeight);
    usePublishToastInset({
        barHeight: appHeight - screenHeight + bottomInset,
        footerHeight: footer ? footerHeight : 0,
    });
    return (
        <View
            style={[
                styles.fill,
                { backgroundColor, paddingTop: insets.top, paddingBottom: bottomInset },
            ]}
            onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
        >
            {header}
            {hasOwnList ? (
                <View style={styles.fill}>{children}</View>
            ) : (
                <KeyboardAwareScrollView
                    style={styles.fill}
                    contentContainerStyle={styles.content}
                    bottomOffset={footerHeight + SPACING.xxl}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={
                        refresh && (
                            <RefreshControl
                                refreshing={refresh.isRefreshing}
                                onRefresh={refresh.onRefresh}
                                tintColor={colours.primary}
                                colors={[colours.primary]}
                            />
                        )
                    }
                >
                    {children}
                </KeyboardAwareScrollView>
            )}
            {footer ? (
                <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
                    <View
                        style={[styles.footer, { backgroundColor }]}
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: {
        flexGrow: 1,
        gap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.xl,
    },
    footer: {
        gap: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.md,
    },
});
