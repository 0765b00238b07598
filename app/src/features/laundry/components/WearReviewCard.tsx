import { addDaysToDate } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { isDueForWash } from '@lapel/domain/laundry/stateMachine';
import type { WearReview } from '@lapel/domain/laundry/wear';
import { type Change, updateDocument } from '@lapel/domain/sync/change';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { playSelectionHaptic } from '../../../components/core/haptics';
import { Icon } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { Text } from '../../../components/core/Text';
import { toggleItem } from '../../../components/core/toggleItem';
import { Touchable } from '../../../components/core/Touchable';
import { useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { WearFeedback } from '../../feedback/components/WearFeedback';
import { useDocument } from '../../sync/syncHooks';
import { commitChanges } from '../../sync/syncThunks';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';
import { selectWearReview } from '../laundrySelectors';
import { useLaundryTexts } from '../laundryTexts';
import { useLaundryActions } from '../useLaundryActions';

interface PieceToggleProps {
    garment: Garment;
    isWashNeeded: boolean;
    onToggle(): void;
}

function PieceToggle({ garment, isWashNeeded, onToggle }: PieceToggleProps): ReactElement {
    const { t } = useTranslation('laundry');
    const colours = useColours();
    return (
        <Touchable
            role="checkbox"
            aria-checked={isWashNeeded}
            aria-label={t('review.needsWash', { name: garment.name })}
            style={styles.piece}
            onPress={() => {
                playSelectionHaptic();
                onToggle();
            }}
        >
            <View>
                <GarmentThumbnail garment={garment} size={54} />
                <View
                    style={[
                        styles.badge,
                        {
                            backgroundColor: colours[isWashNeeded ? 'primary' : 'background'],
                            borderColor: colours.surface,
                        },
                    ]}
                >
                    <Icon
                        name={isWashNeeded ? 'washing-machine' : 'hanger'}
                        size={16}
                        colour={isWashNeeded ? 'onPrimary' : 'textSecondary'}
                    />
                </View>
            </View>
            <Text
                variant="caption"
                weight="medium"
                colour={isWashNeeded ? 'primary' : 'textSecondary'}
            >
                {t(isWashNeeded ? 'review.wash' : 'review.keep')}
            </Text>
        </Touchable>
    );
}

function ReviewForm({ wear, pieces }: WearReview): ReactElement {
    const { t } = useTranslation(['laundry', 'common']);
    const { formatDate } = useFormatters();
    const { formatSorting } = useLaundryTexts();
    const { sortWorn } = useLaundryActions();
    const { clock } = useServices();
    const dispatch = useAppDispatch();
    const outfit = useDocument('outfits', wear.outfitId);
    const isYesterday = addDaysToDate(wear.date, 1) === useToday();
    const [toggledIds, setToggledIds] = useState<string[]>([]);
    const washIds = pieces
        .filter((piece) => isDueForWash(piece) !== toggledIds.includes(piece.id))
        .map(({ id }) => id);

    const createReviewChanges = (): Change[] => [
        updateDocument('wears', wear.id, { reviewedAt: clock.now() }),
    ];
    const closeReview = (): void => void dispatch(commitChanges(createReviewChanges()));

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                    {isYesterday
                        ? t('review.yesterday')
                        : t('review.earlier', { weekday: formatDate(wear.date, 'weekday') })}
                </Text>
                <IconButton icon="close" label={t('review.dismiss')} onPress={closeReview} />
            </View>
            {outfit && <WearFeedback outfit={outfit} />}
            {pieces.length === 0 ? (
                <Button isCompact variant="tonal" label={t('common:done')} onPress={closeReview} />
            ) : (
                <>
                    <Text variant="label" colour="textSecondary">
                        {t('review.question')}
                    </Text>
                    <View style={styles.pieces}>
                        {pieces.map((piece) => (
                            <PieceToggle
                                key={piece.id}
                                garment={piece}
                                isWashNeeded={washIds.includes(piece.id)}
                                onToggle={() => setToggledIds(toggleItem(toggledIds, piece.id))}
                            />
                        ))}
                    </View>
                    <Button
                        label={formatSorting(washIds.length, pieces.length - washIds.length)}
                        onPress={() => sortWorn(pieces, washIds, createReviewChanges())}
                    />
                </>
            )}
        </Card>
    );
}

/** Home's one question on the day after an outfit was worn: how it was, and what needs a wash. */
export function WearReviewCard(): ReactElement | null {
    const today = useToday();
    const review = useAppSelector((state) => selectWearReview(state, today));
    return review && <ReviewForm key={review.wear.id} {...review} />;
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        marginVertical: -SPACING.sm,
        marginRight: -SPACING.md,
    },
    title: { flex: 1 },
    pieces: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
    piece: { alignItems: 'center', gap: 6 },
    badge: {
        position: 'absolute',
        right: -6,
        bottom: -6,
        padding: 3,
        borderWidth: 2,
        borderRadius: RADIUS.full,
    },
});
