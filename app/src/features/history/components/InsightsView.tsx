import { addDaysToDate, getLocalDate } from '@lapel/domain/core/dates';
import type { Insights, RankedGarment } from '@lapel/domain/history/insights';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Chip, ChipGroup } from '../../../components/core/Chip';
import { DonutChart } from '../../../components/core/DonutChart';
import { Notice } from '../../../components/core/Notice';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTimeZone, useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { selectWears } from '../../laundry/laundrySelectors';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';
import { selectInsights } from '../historySelectors';
import { usePriceFormatter } from '../usePriceFormatter';
import { BarChart } from './BarChart';
import { ColourMixChart } from './ColourMixChart';

/** Null is all time. */
const PERIODS_DAYS = [30, 90, null];

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <View style={styles.section}>
            <SectionHeader title={title} />
            {children}
        </View>
    );
}

function UsageCard({ pieceCount, wornPieceCount, wornDayCount }: Insights): ReactElement {
    const { t } = useTranslation('history');
    const colours = useColours();
    const isLargeText = useIsLargeText();
    const share = wornPieceCount / Math.max(1, pieceCount);
    return (
        <Card colour="primaryContainer" style={!isLargeText && styles.usageRow}>
            <DonutChart
                hasRoundEnds
                size={isLargeText ? 140 : 92}
                thickness={10}
                trackColour={colours.background}
                slices={[{ share, colour: colours.primary }]}
            >
                <Text variant="heading" colour="primary">
                    {t('insights.percent', { value: Math.round(share * 100) })}
                </Text>
            </DonutChart>
            <View style={[styles.usageTexts, !isLargeText && styles.fill]}>
                <Text weight="semiBold">{t('insights.usageTitle')}</Text>
                <Text variant="label" colour="textSecondary">
                    {t('insights.usage', { wornCount: wornPieceCount, totalCount: pieceCount })}
                </Text>
                <Text variant="label" colour="textSecondary">
                    {t('insights.loggedDays', { count: wornDayCount })}
                </Text>
            </View>
        </Card>
    );
}

function LeastWornList({ entries }: { entries: readonly RankedGarment[] }): ReactElement {
    const { t } = useTranslation('history');
    const { formatDate } = useFormatters();
    const navigation = useNavigation();
    const timeZone = useTimeZone();
    const formatLastWear = (lastWornAt: number | null): string =>
        lastWornAt === null
            ? t('insights.neverWorn')
            : t('insights.lastWorn', {
                  date: formatDate(getLocalDate(lastWornAt, timeZone), 'dayMonthYear'),
              });
    return (
        <View>
            {entries.map(({ garment }) => (
                <GarmentRow
                    key={garment.id}
                    garment={garment}
                    subtitle={formatLastWear(garment.lastWornAt)}
                    onPress={() => navigation.navigate('Garment', { garmentId: garment.id })}
                />
            ))}
        </View>
    );
}

function CostCharts({ lowestCostPerWear, highestCostPerWear }: Insights): ReactElement {
    const { t } = useTranslation('history');
    const formatPrice = usePriceFormatter();
    if (lowestCostPerWear.length === 0) {
        return <Notice icon="tag-outline" message={t('insights.noPrices')} />;
    }
    const maxValue = Math.max(
        ...[...lowestCostPerWear, ...highestCostPerWear].map(({ value }) => value),
    );
    return (
        <>
            <SectionHeader isSubtle title={t('insights.lowestCost')} />
            <BarChart
                entries={lowestCostPerWear}
                maxValue={maxValue}
                colour="ratingGreen"
                formatValue={formatPrice}
            />
            {highestCostPerWear.length > 0 && (
                <>
                    <SectionHeader isSubtle title={t('insights.highestCost')} />
                    <BarChart
                        entries={highestCostPerWear}
                        maxValue={maxValue}
                        colour="ratingAmber"
                        formatValue={formatPrice}
                    />
                </>
            )}
        </>
    );
}

export function InsightsView(): ReactElement {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const today = useToday();
    const [periodDays, setPeriodDays] = useState<number | null>(30);
    const startDate = periodDays === null ? null : addDaysToDate(today, 1 - periodDays);
    const insights = useAppSelector((state) => selectInsights(state, startDate));
    const hasWears = useAppSelector((state) => selectWears(state).length > 0);
    const { mostWorn, leastWorn, colourMix } = insights;
    if (!hasWears) {
        return (
            <StateView
                artwork={[
                    ['jeans', 'denim'],
                    ['sweater', 'burgundy'],
                    ['sneakers', 'white'],
                ]}
                title={t('insights.emptyTitle')}
                message={t('insights.emptyMessage')}
                action={{
                    label: t('calendar.log'),
                    onPress: () => navigation.navigate('LogWear', { date: today }),
                }}
            />
        );
    }
    return (
        <>
            <View style={styles.overview}>
                <ChipGroup>
                    {PERIODS_DAYS.map((count) => (
                        <Chip
                            key={count ?? 'all'}
                            label={
                                count === null
                                    ? t('insights.allTime')
                                    : t('insights.days', { count })
                            }
                            isSelected={count === periodDays}
                            onPress={() => setPeriodDays(count)}
                        />
                    ))}
                </ChipGroup>
                <UsageCard {...insights} />
            </View>
            {mostWorn[0] && (
                <Section title={t('insights.mostWorn')}>
                    <BarChart
                        entries={mostWorn}
                        maxValue={mostWorn[0].value}
                        formatValue={(count) => t('insights.wearCount', { count })}
                    />
                </Section>
            )}
            {colourMix.length > 0 && (
                <Section title={t('insights.colourMix')}>
                    <ColourMixChart shares={colourMix} />
                </Section>
            )}
            <Section title={t('insights.costPerWear')}>
                <CostCharts {...insights} />
            </Section>
            {leastWorn.length > 0 && (
                <Section title={t('insights.leastWorn')}>
                    <LeastWornList entries={leastWorn} />
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    overview: { gap: SPACING.sm, marginTop: -SPACING.xs },
    section: { gap: SPACING.md, marginTop: SPACING.sm },
    usageRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    usageTexts: { gap: 2 },
    fill: { flex: 1 },
});
