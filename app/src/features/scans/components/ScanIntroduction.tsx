import { scanLaundryContract } from '@lapel/domain/contracts/scans';
import { isScannable } from '@lapel/domain/scans/checklist';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Icon } from '../../../components/core/Icon';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ImageSource } from '../../../services/ImageEncoder';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import {
    useAccountRefresh,
    useRemainingCount,
    useResetMessage,
} from '../../subscription/subscriptionHooks';
import { selectPlan } from '../../subscription/subscriptionSelectors';
import { useDocuments, useProfile } from '../../sync/syncHooks';
import { PileArtwork } from './PileArtwork';

interface ScanIntroductionProps {
    onOpenCamera(): void;
    onPick(source: ImageSource): void;
}

const TIPS = [
    ['spread', 'arrow-expand-all'],
    ['light', 'white-balance-sunny'],
    ['privacy', 'shield-lock-outline'],
] as const;

const EMPTY_ARTWORK = [
    ['socks', 'forest'],
    ['tShirt', 'mustard'],
    ['jeans', 'denim'],
] as const;

function LimitNotice({ onOpenPaywall }: { onOpenPaywall(): void }): ReactElement {
    const { t } = useTranslation('scans');
    const hasHigherPlan = useAppSelector(selectPlan) !== 'stylist';
    const upgradeAction = { label: t('introduction.seePlans'), onPress: onOpenPaywall };
    return (
        <Notice
            tone="warning"
            icon="timer-sand"
            message={`${t('introduction.limitReached')} ${useResetMessage()}`}
            action={hasHigherPlan ? upgradeAction : undefined}
        />
    );
}

/** Explains the scan, and whatever rules it out, before the user takes a photo. */
export function ScanIntroduction({ onOpenCamera, onPick }: ScanIntroductionProps): ReactElement {
    const { t } = useTranslation(['scans', 'photos']);
    const navigation = useNavigation();
    const { photoPicker } = useServices();
    const profile = useProfile();
    const hasGarments = useDocuments('garments').some(isScannable);
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const remainingCount = useRemainingCount('laundryScans');
    useAccountRefresh();
    const pick = useAsyncAction(async () => {
        const [source] = await photoPicker.pickPhotos(1);
        if (source) {
            onPick(source);
        }
    });
    const { consents } = scanLaundryContract;
    const isDisabled = !isOnline || consents.some((consent) => !profile[consent]);
    const isAtLimit = remainingCount === 0;
    const openPaywall = (): void => navigation.navigate('Paywall', { counter: 'laundryScans' });
    const header = <StackHeader title={t('title')} />;

    if (!hasGarments) {
        return (
            <Screen header={header}>
                <StateView
                    artwork={EMPTY_ARTWORK}
                    title={t('empty.title')}
                    message={t('empty.message')}
                    action={{
                        label: t('empty.action'),
                        onPress: () => navigation.navigate('GarmentEditor', {}),
                    }}
                />
            </Screen>
        );
    }
    return (
        <Screen
            header={header}
            footer={
                <>
                    <Button
                        icon="camera-outline"
                        label={t('introduction.takePhoto')}
                        isDisabled={isDisabled}
                        onPress={isAtLimit ? openPaywall : onOpenCamera}
                    />
                    <Button
                        variant="text"
                        label={t('photos:chooseFromLibrary')}
                        isDisabled={isDisabled}
                        onPress={isAtLimit ? openPaywall : pick.run}
                    />
                </>
            }
        >
            <ConsentNotice consents={consents} />
            {isAtLimit && <LimitNotice onOpenPaywall={openPaywall} />}
            {!isOnline && <Notice icon="cloud-off-outline" message={t('introduction.offline')} />}
            <PileArtwork />
            <View style={styles.titles}>
                <Text role="heading" variant="title">
                    {t('introduction.title')}
                </Text>
                <Text colour="textSecondary">{t('introduction.message')}</Text>
                {!isAtLimit && (
                    <Text variant="label" weight="medium" colour="primary">
                        {t('introduction.remaining', { count: remainingCount })}
                    </Text>
                )}
            </View>
            {TIPS.map(([name, icon]) => (
                <View key={name} style={styles.tip}>
                    <Icon name={icon} size={22} colour="primary" />
                    <Text variant="label" style={styles.tipText}>
                        {t(`introduction.tips.${name}`)}
                    </Text>
                </View>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    titles: { gap: SPACING.sm },
    tip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    tipText: { flex: 1 },
});
