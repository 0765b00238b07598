import { getColourHex } from '@lapel/domain/garments/colours';
import type { ColourShare } from '@lapel/domain/history/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { DonutChart } from '../../../components/core/DonutChart';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLabels } from '../../../i18n/useLanguage';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const SERIES = [
    { name: 'owned', field: 'ownedShare' },
    { name: 'worn', field: 'wornShare' },
] as const;

function Swatch({ family }: Pick<ColourShare, 'family'>): ReactElement {
    const borderColor = useColours().outline;
    return <View style={[styles.swatch, { backgroundColor: getColourHex(family), borderColor }]} />;
}

/** A table, or at large text sizes one sentence for each colour. */
function Legend({ shares }: { shares: readonly ColourShare[] }): ReactElement {
    const { t } = useTranslation('history');
    const labels = useLabels();
    const isLargeText = useIsLargeText();
    const columns = isLargeText ? [] : SERIES;
    const formatShare = (share: number): string =>
        t('insights.percent', { value: Math.round(share * 100) });

    function renderRow(share: ColourShare): ReactElement {
        const colour = labels.colours[share.family];
        const sentence = t('insights.colourShares', {
            colour,
            owned: formatShare(share.ownedShare),
            worn: formatShare(share.wornShare),
        });
        return (
            <View key={share.family} accessible aria-label={sentence} style={styles.legendRow}>
                <Swatch family={share.family} />
                <Text variant="label" style={styles.name}>
                    {isLargeText ? sentence : colour}
                </Text>
                {columns.map(({ name, field }) => (
                    <Text key={name} variant="label" weight="medium" style={styles.value}>
                        {formatShare(share[field])}
                    </Text>
                ))}
            </View>
        );
    }

    return (
        <View style={{ gap: isLargeText ? SPACING.lg : 6 }}>
            <View aria-hidden style={styles.legendRow}>
                {columns.map(({ name }) => (
                    <Text key={name} variant="caption" colour="textSecondary" style={styles.value}>
                        {t(`insights.${name}Column`)}
                    </Text>
                ))}
            </View>
            {shares.map(renderRow)}
        </View>
    );
}

export function ColourMixChart({ shares }: { shares: readonly ColourShare[] }): ReactElement {
    const { t } = useTranslation('history');
    const colours = useColours();
    return (
        <Card style={styles.card}>
            <View style={styles.charts}>
                {SERIES.map(({ name, field }) => (
                    <View key={name} style={styles.chart}>
                        <DonutChart
                            size={120}
                            thickness={28}
                            outlineWidth={1.5}
                            trackColour={colours.garmentTile}
                            slices={shares.map((share) => ({
                                share: share[field],
                                colour: getColourHex(share.family),
                            }))}
                        />
                        <Text variant="label" weight="medium" isCentred>
                            {t(`insights.${name}`)}
                        </Text>
                    </View>
                ))}
            </View>
            <Legend shares={shares} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.lg },
    charts: { flexDirection: 'row' },
    chart: { flex: 1, alignItems: 'center', gap: SPACING.sm },
    legendRow: {
        flexDirection: 'row',
        justifyContent: 'flex-end',
        alignItems: 'center',
        gap: SPACING.sm,
    },
    swatch: {
        width: 16,
        height: 16,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.full,
    },
    name: { flex: 1 },
    value: { width: '26%', textAlign: 'right' },
});
