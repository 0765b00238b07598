import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/core/IconButton';
import { ProgressBar } from '../../../components/core/ProgressBar';
import { Text } from '../../../components/core/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';

interface OnboardingHeaderProps {
    stepIndex: number;
    stepCount: number;
    onBack(): void;
}

export function OnboardingHeader({
    stepIndex,
    stepCount,
    onBack,
}: OnboardingHeaderProps): ReactElement {
    const { t } = useTranslation(['onboarding', 'common']);
    const step = stepIndex + 1;
    return (
        <View style={styles.header}>
            <View style={styles.side}>
                {stepIndex > 0 && (
                    <IconButton icon="chevron-left" label={t('common:back')} onPress={onBack} />
                )}
            </View>
            <ProgressBar
                progress={step / stepCount}
                label={t('progress', { step, stepCount })}
                style={styles.progress}
            />
            <Text
                aria-hidden
                variant="label"
                colour="textSecondary"
                isCentred
                style={[styles.side, styles.counter]}
            >
                {step}/{stepCount}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.xs,
    },
    side: { minWidth: TOUCH_TARGET_SIZE },
    counter: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
    progress: { flex: 1, height: 12 },
});
