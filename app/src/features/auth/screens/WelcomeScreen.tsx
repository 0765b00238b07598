import { LANGUAGES } from '@lapel/domain/core/language';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/core/Button';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { Text } from '../../../components/core/Text';
import { LapelMark } from '../../../components/illustrations/LapelMark';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLanguage } from '../../../i18n/useLanguage';
import { deviceChanged } from '../../../store/deviceSlice';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { LANGUAGE_NAMES } from '../../preferences/languageNames';
import { WelcomeArtwork } from '../components/WelcomeArtwork';

/** The language picker. Its background runs under the status bar, so it does not use `Screen`. */
export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const colours = useColours();
    const insets = useSafeAreaInsets();
    const currentLanguage = useLanguage();
    const isLargeText = useIsLargeText();
    const message = (
        <Text colour="textSecondary" isCentred style={styles.message}>
            {t('welcome.message')}
        </Text>
    );
    return (
        <View style={[styles.screen, { backgroundColor: colours.background }]}>
            <ScrollView bounces={false} contentContainerStyle={styles.content}>
                <View
                    style={[
                        styles.hero,
                        { backgroundColor: colours.brandSurface, paddingTop: insets.top },
                    ]}
                >
                    <View style={styles.titles}>
                        <View style={styles.brand}>
                            <LapelMark size={28} colour={colours.primary} />
                            <Text variant="heading">Lapel</Text>
                        </View>
                        <Text role="heading" variant="display">
                            {t('welcome.headline')}
                        </Text>
                    </View>
                    <View style={styles.artwork}>
                        <WelcomeArtwork />
                    </View>
                    {/* The alpha suffix keeps the hue: `transparent` would fade through grey. */}
                    <LinearGradient
                        colors={[`${colours.background}00`, colours.background]}
                        style={styles.fade}
                    />
                </View>
                {!isLargeText && message}
                <View style={styles.languages}>
                    <ChipGroup isCentred>
                        {LANGUAGES.map((language) => (
                            <Chip
                                key={language}
                                label={LANGUAGE_NAMES[language]}
                                isSelected={language === currentLanguage}
                                onPress={() => dispatch(deviceChanged({ language }))}
                            />
                        ))}
                    </ChipGroup>
                </View>
                {/* At large text the message would push the picker off the screen. */}
                {isLargeText && message}
            </ScrollView>
            <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>
                <Button label={t('welcome.start')} onPress={() => navigation.navigate('SignUp')} />
                <Button
                    variant="text"
                    label={t('hasAccount')}
                    onPress={() => navigation.navigate('SignIn')}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, overflow: 'hidden' },
    titles: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
    brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    artwork: { flexGrow: 1, minHeight: 96 },
    fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 72 },
    message: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
    footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    // Wraps the five chips as three and two on any phone.
    languages: {
        alignSelf: 'center',
        maxWidth: 330,
        marginTop: SPACING.md,
        marginHorizontal: SPACING.lg,
    },
});
