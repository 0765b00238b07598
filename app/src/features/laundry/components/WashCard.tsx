import { getRemainingMinutes, type Wash } from '@lapel/domain/laundry/washes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { DonutChart } from '../../../components/core/DonutChart';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow } from '../../../hooks/useNow';
import type { ColourToken } from '../../../styles/colours';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { TIMER_REFRESH_MS } from '../laundrySelectors';
import { useLaundryTexts } from '../laundryTexts';
import { useLaundryActions } from '../useLaundryActions';

const TRACK_ALPHA_HEX = '33';

/** The card is dark in both schemes, like the Live Activity. */
const TOKENS_BY_SCHEME = {
    light: { background: 'inverseSurface', text: 'onInverseSurface', accent: 'inversePrimary' },
    dark: { background: 'surfaceRaised', text: 'text', accent: 'primary' },
} as const;

function useCardTokens(): Record<'background' | 'text' | 'accent', ColourToken> {
    return TOKENS_BY_SCHEME[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** The ring has a fixed size, so its text barely scales. The card also gives the end time. */
function TimerRing({
    remainingMin,
    durationMin,
}: {
    remainingMin: number;
    durationMin: number;
}): ReactElement {
    const { t } = useTranslation('laundry');
    const colours = useColours();
    const tokens = useCardTokens();
    const share = remainingMin === 0 ? 1 : remainingMin / durationMin;
    return (
        <DonutChart
            hasRoundEnds
            size={72}
            thickness={6}
            trackColour={`${colours[tokens.accent]}${TRACK_ALPHA_HEX}`}
            slices={[{ share, colour: colours[tokens.accent] }]}
        >
            {remainingMin === 0 ? (
                <Icon name="check" size={32} colour={tokens.accent} />
            ) : (
                <>
                    <Text variant="heading" colour={tokens.text} maxFontSizeMultiplier={1.1}>
                        {remainingMin}
                    </Text>
                    <Text
                        variant="caption"
                        colour={tokens.text}
                        maxFontSizeMultiplier={1.1}
                        style={styles.unit}
                    >
                        {t('timer.minuteUnit')}
                    </Text>
                </>
            )}
        </DonutChart>
    );
}

export function WashCard({ wash }: { wash: Wash }): ReactElement {
    const { t } = useTranslation(['laundry', 'common']);
    const colours = useColours();
    const tokens = useCardTokens();
    const texts = useLaundryTexts();
    const { finishWash } = useLaundryActions();
    const remainingMin = getRemainingMinutes(wash, useNow(TIMER_REFRESH_MS));
    const isLargeText = useIsLargeText();
    const isEnded = remainingMin === 0;
    const name = texts.formatLoadName(wash.garments);
    return (
        <Card colour={tokens.background} style={styles.card}>
            <TimerRing remainingMin={remainingMin} durationMin={wash.load.durationMin} />
            <View style={styles.texts}>
                <Text weight="semiBold" colour={tokens.text}>
                    {name}
                </Text>
                <Text variant="caption" colour={tokens.text} style={styles.status}>
                    {texts.formatWashStatus(wash, isEnded)}
                </Text>
            </View>
            <Touchable
                aria-label={t('actions.finishWashOf', { name })}
                onPress={() => finishWash(wash)}
                style={[
                    styles.doneButton,
                    isLargeText && styles.fullWidth,
                    { borderColor: colours[isEnded ? tokens.accent : tokens.text] },
                    isEnded && { backgroundColor: colours[tokens.accent] },
                ]}
            >
                <Text
                    variant="label"
                    weight="medium"
                    colour={isEnded ? tokens.background : tokens.text}
                    isCentred
                >
                    {t('common:done')}
                </Text>
            </Touchable>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACING.md,
        padding: 14,
    },
    unit: { marginTop: -6 },
    texts: { flex: 1 },
    status: { opacity: 0.8 },
    fullWidth: { width: '100%' },
    doneButton: {
        minHeight: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.lg,
        borderWidth: 1,
        borderRadius: RADIUS.full,
    },
});
