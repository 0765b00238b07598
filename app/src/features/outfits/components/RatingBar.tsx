import { getRatingBand, type RatingBand, roundRating } from '@lapel/domain/outfits/rating';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/core/ProgressBar';
import { Text } from '../../../components/core/Text';
import { useFormatters } from '../../../i18n/formatters';
import type { ColourToken } from '../../../styles/colours';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

const BAND_COLOURS: Record<RatingBand, ColourToken> = {
    red: 'ratingRed',
    amber: 'ratingAmber',
    green: 'ratingGreen',
};

interface RatingProps {
    /** From 0 to 10. */
    rating: number;
}

interface RatingDisplay {
    score: string;
    word: string;
    label: string;
    colour: ColourToken;
}

function useRatingDisplay(rating: number): RatingDisplay {
    const { t } = useTranslation('outfits');
    const band = getRatingBand(rating);
    const score = useFormatters().formatNumber(roundRating(rating), 1);
    const word = t(`rating.${band}`);
    return { score, word, label: t('rating.label', { score, word }), colour: BAND_COLOURS[band] };
}

export function RatingBar({ rating }: RatingProps): ReactElement {
    const { score, word, label, colour } = useRatingDisplay(rating);
    return (
        <View style={styles.bar}>
            <Text aria-hidden variant="heading">
                {score}
            </Text>
            <ProgressBar
                progress={rating / 10}
                label={label}
                colour={colour}
                style={styles.track}
            />
            <Text aria-hidden variant="label" colour="textSecondary">
                {word}
            </Text>
        </View>
    );
}

/** The rating in a list row. */
export function RatingBadge({ rating }: RatingProps): ReactElement {
    const { score, word, label, colour } = useRatingDisplay(rating);
    return (
        <View accessible aria-label={label} style={styles.badge}>
            <View style={[styles.dot, { backgroundColor: useColours()[colour] }]} />
            <Text variant="label" weight="semiBold">
                {score}
            </Text>
            <Text variant="label" colour="textSecondary" numberOfLines={1} style={styles.word}>
                {word}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    track: { flex: 1 },
    badge: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 10, height: 10, borderRadius: RADIUS.full },
    word: { flexShrink: 1 },
});
