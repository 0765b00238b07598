import type { Counter } from '@lapel/domain/plans/usage';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { PlanChooser } from '../components/PlanChooser';
import { UsageMeters } from '../components/UsageMeters';
import { useAccountRefresh, useRemainingCount, useResetMessage } from '../subscriptionHooks';
import { selectPlan } from '../subscriptionSelectors';

const PHOTO_COUNTER: Counter = 'lifetimeGarmentPhotosAnalysed';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
    const counter = route.params?.counter;
    const { t } = useTranslation(['subscription', 'common']);
    // Read once: buying Stylist here must not turn the closing screen into its limit notice.
    const [initialPlan] = useState(useAppSelector(selectPlan));
    const resetMessage = useResetMessage();
    const photoCount = useRemainingCount(PHOTO_COUNTER);
    useAccountRefresh();

    if (counter === undefined) {
        return <PlanChooser title={t('headline')} message={t('keepEverything')} />;
    }
    const isPhotoLimit = counter === PHOTO_COUNTER;
    const title = t(`limit.${counter}`);
    const message = isPhotoLimit ? t('photosLeft', { count: photoCount }) : resetMessage;
    if (initialPlan !== 'stylist') {
        return <PlanChooser title={title} message={message} />;
    }
    return (
        <Screen
            header={<StackHeader title={t('plans.stylist')} />}
            footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
        >
            <View style={styles.content}>
                <View>
                    <StateView
                        artwork={isPhotoLimit ? 'image-multiple-outline' : 'clock-outline'}
                        title={title}
                        message={message}
                    />
                </View>
                <Card>
                    <UsageMeters />
                </Card>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
