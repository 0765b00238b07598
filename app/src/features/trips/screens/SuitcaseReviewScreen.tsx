import { getReminderKey } from '@lapel/domain/trips/results';
import type { Trip } from '@lapel/domain/trips/trip';
import { groupBatches } from '@lapel/domain/wardrobe/batches';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { Icon } from '../../../components/core/Icon';
import { Screen } from '../../../components/core/Screen';
import { Skeleton } from '../../../components/core/Skeleton';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { SPACING } from '../../../styles/metrics';
import { useLaundryTexts } from '../../laundry/laundryTexts';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import { useProfile } from '../../sync/syncHooks';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';
import { AdviceFailure } from '../components/AdviceFailure';
import { useTripAdvice } from '../useTripAdvice';
import { useWarningFix, type WarningFix } from '../useWarningFix';

function WarningCard({ fix, isStale }: { fix: WarningFix; isStale: boolean }): ReactElement {
    const { t } = useTranslation('trips');
    const { formatBatchName } = useLaundryTexts();
    return (
        <Card>
            <View style={styles.row}>
                <Icon name={fix.icon} colour="warning" />
                <Text weight="medium" style={styles.message}>
                    {fix.message}
                </Text>
            </View>
            <View>
                {groupBatches(fix.garments).map((group) => (
                    <GarmentRow
                        key={group.id}
                        garment={group.pieces[0]}
                        title={formatBatchName(group)}
                    />
                ))}
                {fix.reminder && (
                    <Text variant="label" colour="textSecondary">
                        {t('review.reminder', { name: fix.reminder })}
                    </Text>
                )}
            </View>
            <Button variant="tonal" isCompact isDisabled={isStale} {...fix.action} />
        </Card>
    );
}

export function SuitcaseReviewScreen({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const navigation = useNavigation();
    const advice = useTripAdvice(trip);
    const getFix = useWarningFix(trip);
    const { aiConsent } = useProfile();
    const { status, warnings } = advice;
    return (
        <Screen
            header={<StackHeader title={t('review.title')} />}
            footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
        >
            <ConsentNotice consents={['aiConsent']} />
            <AdviceFailure advice={advice} hasContent={warnings.length > 0} />
            {(warnings.length > 0 || status === 'loading') && (
                <Text colour="textSecondary" aria-live="polite">
                    {status === 'loading'
                        ? t('review.checking')
                        : t('review.count', { count: warnings.length })}
                </Text>
            )}
            {warnings.map((warning) => (
                <WarningCard
                    key={getReminderKey(warning)}
                    fix={getFix(warning)}
                    isStale={status !== 'ready'}
                />
            ))}
            {warnings.length === 0 && status === 'loading' && (
                <View style={styles.skeletons}>
                    <Skeleton style={styles.skeleton} />
                    <Skeleton style={styles.skeleton} />
                </View>
            )}
            {warnings.length === 0 && status === 'ready' && (
                <StateView
                    artwork="bag-checked"
                    title={t('review.clearTitle')}
                    message={t('review.clearMessage')}
                />
            )}
            {status === 'idle' && (
                <StateView
                    artwork="bag-suitcase-outline"
                    title={t(aiConsent ? 'packing.emptyTitle' : 'review.title')}
                    message={aiConsent ? undefined : t('review.consentMessage')}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md },
    message: { flex: 1 },
    skeletons: { gap: SPACING.lg },
    skeleton: { height: 160 },
});
