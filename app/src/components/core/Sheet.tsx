import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetFooter,
    type BottomSheetFooterProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
    createContext,
    type ReactElement,
    type ReactNode,
    useContext,
    useEffect,
    useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
    title: string;
    onClose(): void;
    children: ReactNode;
    /** The main action. It stays visible while `children` scroll. */
    footer?: ReactNode;
}

/** The library's own parts are screen reader stops with English labels. Close replaces them. */
const NOT_ACCESSIBLE = {
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
        <BottomSheetBackdrop
            {...props}
            {...NOT_ACCESSIBLE}
            accessibilityHint={null}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
        />
    );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
    const backgroundColor = useColours().surfaceRaised;
    return <View style={[style, styles.background, { backgroundColor }]} />;
}

function Handle(): ReactElement {
    return <View style={[styles.handle, { backgroundColor: useColours().outline }]} />;
}

/** The library takes the footer as a component, and remounts it if that is not always the same. */
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
    return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

/**
 * A bottom sheet for choices, open while it is mounted. `Modal` keeps the screen's contexts, traps
 * screen reader focus and handles Android's back button. Text entry belongs on a screen.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const backgroundColor = useColours().surfaceRaised;
    const [footerHeight, setFooterHeight] = useState(0);
    const paddingBottom = insets.bottom + SPACING.lg;
    const footerView = (
        <View
            style={[styles.footer, { backgroundColor, paddingBottom }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
            {footer}
        </View>
    );
    useEffect(() => Keyboard.dismiss(), []);
    // A tap on a notification opens another screen, which the modal would cover.
    useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            {/* The root takes the initial keyboard focus, while the controls are still off screen. */}
            <GestureHandlerRootView
                tabIndex={-1}
                style={styles.fill}
                onAccessibilityEscape={onClose}
            >
                <FooterContext value={footerView}>
                    <BottomSheet
                        {...NOT_ACCESSIBLE}
                        enablePanDownToClose
                        topInset={insets.top + SPACING.xl}
                        onClose={onClose}
                        backdropComponent={Backdrop}
                        backgroundComponent={Background}
                        handleComponent={Handle}
                        footerComponent={footer ? Footer : undefined}
                    >
                        <BottomSheetScrollView
                            contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
                        >
                            <View style={styles.header}>
                                <Text role="heading" variant="heading" style={styles.fill}>
                                    {title}
                                </Text>
                                <IconButton icon="close" label={t('close')} onPress={onClose} />
                            </View>
                            {children}
                            {footer ? <View style={{ height: footerHeight }} /> : null}
                        </BottomSheetScrollView>
                    </BottomSheet>
                </FooterContext>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    background: { borderRadius: RADIUS.sheet, pointerEvents: 'none' },
    handle: { width: 32, height: 4, alignSelf: 'center', margin: 10, borderRadius: RADIUS.full },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
