import { compareAnalyses } from '@lapel/domain/outfits/builder';
import type { OutfitAnalysis } from '@lapel/domain/stylist/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { useDocument } from '../../sync/syncHooks';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';
import { GapNotices } from '../components/GapNotices';
import { RatingBadge, RatingBar } from '../components/RatingBar';
import { ReasonList } from '../components/ReasonList';
import type { BestSwap } from './useBuilder';

const TRENDS = {
    increase: { icon: 'trending-up', colour: 'success' },
    decrease: { icon: 'trending-down', colour: 'error' },
    unchanged: { icon: 'trending-neutral', colour: 'textSecondary' },
} as const;

interface AnalysisProps {
    analysis: OutfitAnalysis;
    previousAnalysis: OutfitAnalysis | null;
}

function RatingTrend({
    previous,
    current,
}: Record<'previous' | 'current', OutfitAnalysis>): ReactElement {
    const { t } = useTranslation('outfits');
    const { formatNumber } = useFormatters();
    const { ratingDifference, factor } = compareAnalyses(previous, current);
    const direction = ratingDifference > 0 ? 'increase' : 'decrease';
    const trend = ratingDifference === 0 ? 'unchanged' : direction;
    const sentences = [
        t(`builder.${trend}`, { difference: formatNumber(Math.abs(ratingDifference), 1) }),
        ...(factor === null ? [] : [t('builder.mainFactor', { factor: t(`factors.${factor}`) })]),
    ];
    return (
        <View style={styles.row}>
            <Icon name={TRENDS[trend].icon} size={20} colour={TRENDS[trend].colour} />
            <Text variant="label" colour={TRENDS[trend].colour} style={styles.fill}>
                {sentences.join(' ')}
            </Text>
        </View>
    );
}

function BestSwapCard({
    bestSwap,
    onApply,
}: {
    bestSwap: BestSwap;
    onApply(): void;
}): ReactElement {
    const { t } = useTranslation('outfits');
    const garment = useDocument('garments', bestSwap.addId ?? bestSwap.removeId);
    const isStacked = useIsLargeText();
    return (
        <Card>
            <View style={isStacked ? styles.stack : styles.row}>
                {garment && <GarmentThumbnail garment={garment} size={64} />}
                <View style={!isStacked && styles.fill}>
                    <Text variant="label" weight="semiBold" colour="primary">
                        {t('builder.bestSwap')}
                    </Text>
                    <Text variant="label">{bestSwap.text}</Text>
                </View>
            </View>
            <View style={styles.row}>
                <View style={styles.fill}>
                    <RatingBadge rating={bestSwap.rating} />
                </View>
                <Button variant="tonal" isCompact label={t('builder.apply')} onPress={onApply} />
            </View>
        </Card>
    );
}

/** The score and what changed, for the footer. At large text sizes the change is in the details. */
export function AnalysisSummary({ analysis, previousAnalysis }: AnalysisProps): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <View
            aria-live="polite"
            style={[styles.summary, styles.footerSummary, { borderColor: useColours().divider }]}
        >
            <RatingBar rating={analysis.rating} />
            {previousAnalysis && !isLargeText && (
                <RatingTrend previous={previousAnalysis} current={analysis} />
            )}
        </View>
    );
}

interface AnalysisDetailsProps extends AnalysisProps {
    onApplySwap(bestSwap: BestSwap): void;
}

export function AnalysisDetails({
    analysis,
    previousAnalysis,
    onApplySwap,
}: AnalysisDetailsProps): ReactElement {
    const { t } = useTranslation('outfits');
    const isLargeText = useIsLargeText();
    const { bestSwap, weakest, reasons, gaps } = analysis;
    return (
        <>
            <SectionHeader title={analysis.headline} />
            {previousAnalysis && isLargeText && (
                <RatingTrend previous={previousAnalysis} current={analysis} />
            )}
            {bestSwap && <BestSwapCard bestSwap={bestSwap} onApply={() => onApplySwap(bestSwap)} />}
            <ReasonList reasons={reasons} />
            {weakest && (
                <View style={styles.summary}>
                    <SectionHeader isSubtle title={t('builder.weakest')} />
                    <ReasonList reasons={[weakest]} />
                </View>
            )}
            <GapNotices gaps={gaps.filter(({ text }) => text !== weakest?.text)} />
        </>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.xs, marginBottom: SPACING.xs },
    footerSummary: {
        marginTop: -SPACING.sm,
        marginHorizontal: -SPACING.lg,
        paddingTop: SPACING.md,
        paddingHorizontal: SPACING.lg,
        borderTopWidth: 1,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    stack: { gap: SPACING.sm },
    fill: { flex: 1 },
});
