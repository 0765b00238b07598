import { analyseGarmentContract } from '@lapel/domain/contracts/vision';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Notice } from '../../../components/core/Notice';
import { Text } from '../../../components/core/Text';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import { SPACING } from '../../../styles/metrics';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import type { Analysis } from './useAnalysis';

interface AnalysisPanelProps {
    analysis: Analysis;
    photoCount: number;
}

export function AnalysisPanel({ analysis, photoCount }: AnalysisPanelProps): ReactElement {
    const { t } = useTranslation(['photos', 'common']);
    const getErrorMessage = useErrorMessage();
    const { hasConsent, isOnline, remainingCount, isPending, error } = analysis;
    if (analysis.isComplete) {
        return analysis.hasDoubtfulCutout ? (
            <Notice tone="warning" message={t('doubtfulCutout')} />
        ) : (
            <Notice tone="success" message={t('analysis.complete')} />
        );
    }
    if (error !== null) {
        return (
            <Notice
                tone="error"
                message={getErrorMessage(error)}
                action={{ label: t('common:tryAgain'), onPress: analysis.run }}
            />
        );
    }
    if (hasConsent && !isOnline && !isPending) {
        return <Notice icon="cloud-off-outline" message={t('analysis.offline')} />;
    }
    const counts = { count: photoCount, remainingCount };
    return (
        <View style={styles.panel}>
            <Button
                variant="tonal"
                icon="creation"
                label={t(isPending ? 'analysis.pending' : 'analysis.start')}
                isPending={isPending}
                isDisabled={!hasConsent}
                onPress={analysis.run}
            />
            <ConsentNotice consents={analyseGarmentContract.consents} />
            {hasConsent &&
                (photoCount > remainingCount ? (
                    <Notice tone="warning" message={t('analysis.overLimit', counts)} />
                ) : (
                    <Text variant="caption" colour="textSecondary" isCentred>
                        {t('analysis.cost', counts)}
                    </Text>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
