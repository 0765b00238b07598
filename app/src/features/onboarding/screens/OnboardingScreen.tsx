import type { Profile } from '@lapel/domain/profile/profile';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useSignOut } from '../../auth/useSignOut';
import { SwipeDeck } from '../../feedback/components/SwipeDeck';
import { ConsentCards } from '../../preferences/components/ConsentCard';
import {
    AvoidColoursField,
    DressinessField,
    StyleTagsField,
} from '../../preferences/components/StyleFields';
import { useSyncTasks } from '../../sync/useSyncTasks';
import { OnboardingHeader } from '../components/OnboardingHeader';
import { StylePreview } from '../components/StylePreview';
import { stepChanged } from '../onboardingSlice';
import { completeOnboarding, saveOnboardingAnswer } from '../onboardingThunks';

const STEPS = ['style', 'colours', 'dressiness', 'consent', 'swipe'] as const;
const SWIPE_CARD_COUNT = 8;

export function OnboardingScreen(): ReactElement {
    const { t } = useTranslation(['onboarding', 'common', 'auth']);
    const dispatch = useAppDispatch();
    const signOut = useSignOut();
    const stepIndex = useAppSelector((state) => state.onboarding.stepIndex);
    const step = STEPS[stepIndex] ?? STEPS[0];
    // Another phone may finish onboarding while this one is in the background.
    useSyncTasks();

    useEffect(() => {
        if (Platform.OS !== 'android' || stepIndex === 0) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            dispatch(stepChanged(stepIndex - 1));
            return true;
        });
        return () => subscription.remove();
    }, [dispatch, stepIndex]);

    function saveAnswer(fields: Partial<Profile>): void {
        dispatch(saveOnboardingAnswer(fields));
    }

    function finishSteps(): void {
        dispatch(completeOnboarding());
    }

    return (
        // The key starts each step at the top of its scroll view.
        <Screen
            key={step}
            header={
                <OnboardingHeader
                    stepIndex={stepIndex}
                    stepCount={STEPS.length}
                    onBack={() => dispatch(stepChanged(stepIndex - 1))}
                />
            }
            footer={
                step === 'swipe' ? (
                    <Button variant="text" label={t('common:skip')} onPress={finishSteps} />
                ) : (
                    <Button
                        label={t('common:continue')}
                        onPress={() => dispatch(stepChanged(stepIndex + 1))}
                    />
                )
            }
        >
            <View style={styles.titles}>
                <Text role="heading" variant="title" isCentred>
                    {t(`${step}.title`)}
                </Text>
                <Text colour="textSecondary" isCentred>
                    {t(`${step}.message`)}
                </Text>
            </View>
            {step === 'style' && (
                <>
                    <StyleTagsField isCentred onChange={saveAnswer} />
                    <StylePreview />
                    <Button
                        variant="text"
                        label={t('auth:signInAgain.otherAccount')}
                        onPress={signOut.run}
                    />
                </>
            )}
            {step === 'colours' && (
                <>
                    <AvoidColoursField onChange={saveAnswer} />
                    <StylePreview />
                </>
            )}
            {step === 'dressiness' && <DressinessField onChange={saveAnswer} />}
            {step === 'consent' && <ConsentCards onChange={saveAnswer} />}
            {step === 'swipe' && (
                <SwipeDeck cardCount={SWIPE_CARD_COUNT} onComplete={finishSteps} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    titles: { gap: SPACING.xs, marginVertical: SPACING.sm },
});
