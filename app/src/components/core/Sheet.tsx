import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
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
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessible={false}
        />
    );
}

/**
 * A bottom sheet for choices, open while it is mounted. `Modal` keeps the screen's contexts, traps
 * screen reader focus and handles Android's back button. Text entry belongs on a screen.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
    const { t } = useTranslation();
    const colours = useColours();
    const insets = useSafeAreaInsets();
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <GestureHandlerRootView style={styles.fill}>
                <BottomSheet
                    accessible={false}
                    enablePanDownToClose
                    topInset={insets.top + SPACING.xl}
                    onClose={onClose}
                    backdropComponent={Backdrop}
                    backgroundStyle={{
                        backgroundColor: colours.surfaceRaised,
                        borderRadius: RADIUS.sheet,
                    }}
                    handleIndicatorStyle={{ backgroundColor: colours.outline }}
                >
                    <BottomSheetScrollView
                        contentContainerStyle={[
                            styles.content,
                            { paddingBottom: insets.bottom + SPACING.lg },
                        ]}
                    >
                        <View style={styles.header}>
                            <Text role="heading" variant="heading" style={styles.fill}>
                                {title}
                            </Text>
                            <IconButton icon="close" label={t('close')} onPress={onClose} />
                        </View>
                        {children}
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
