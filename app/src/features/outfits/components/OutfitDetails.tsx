import type { Garment } from '@lapel/domain/garments/garment';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { Gap } from '@lapel/domain/stylist/results';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { Icon } from '../../../components/core/Icon';
import { Notice } from '../../../components/core/Notice';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Text } from '../../../components/core/Text';
import { useLabels } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';
import { WearFeedback } from '../../feedback/components/WearFeedback';
import { WearBasics } from '../../laundry/components/WearBasics';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';
import { useOutfitGarments } from '../useOutfitGarments';
import type { OutfitWear } from '../useOutfitWear';
import { GapNotices } from './GapNotices';
import { RatingBar } from './RatingBar';
import { ReasonList } from './ReasonList';

interface OutfitDetailsProps {
    outfit: Outfit;
    outfitWear: OutfitWear;
    gaps?: readonly Gap[];
    stylingNote?: string | null;
    onSwap(garmentId: string): void;
}

/** Everything under an outfit's collage, in the gaps of the screen's own column. */
export function OutfitDetails({
    outfit,
    outfitWear,
    gaps = [],
    stylingNote,
    onSwap,
}: OutfitDetailsProps): ReactElement {
    const { t } = useTranslation(['outfits', 'common']);
    const labels = useLabels();
    const navigation = useNavigation();
    const garments = useOutfitGarments(outfit.itemIds);
    const { isWornToday, unavailableGarments, basicIds, setBasicIds } = outfitWear;
    const [firstUnavailableGarment] = unavailableGarments;

    function getSubtitle({ deletedAt, laundryState, type }: Garment): string {
        if (deletedAt !== null) {
            return t('itemRemoved');
        }
        return laundryState === 'clean'
            ? labels.types[type]
            : t(`common:laundryStates.${laundryState}`);
    }

    return (
        <>
            {firstUnavailableGarment && (
                <Notice
                    tone="warning"
                    message={t('result.unavailable', {
                        names: unavailableGarments.map(({ name }) => name).join(', '),
                    })}
                    action={{
                        label: t('actions.swap'),
                        accessibilityLabel: t('swap.title'),
                        onPress: () => onSwap(firstUnavailableGarment.id),
                    }}
                />
            )}
            <View style={styles.summary}>
                <Text role="heading" variant="heading">
                    {outfit.headline}
                </Text>
                {outfit.rating !== null && <RatingBar rating={outfit.rating} />}
            </View>
            {outfit.wornAt !== null && (
                <Card>
                    <WearFeedback outfit={outfit} />
                </Card>
            )}
            <GapNotices gaps={gaps} />
            {outfit.reasons.length > 0 && <ReasonList reasons={outfit.reasons} />}
            {stylingNote ? (
                <Card>
                    <View style={styles.noteTitle}>
                        <Icon name="creation-outline" size={20} colour="primary" />
                        <Text variant="label" weight="semiBold" colour="primary">
                            {t('result.stylingNote')}
                        </Text>
                    </View>
                    <Text variant="label">{stylingNote}</Text>
                </Card>
            ) : null}
            <View>
                <SectionHeader isSubtle title={t('result.pieces')} />
                {garments.map((garment) => (
                    <GarmentRow
                        key={garment.id}
                        garment={garment}
                        subtitle={getSubtitle(garment)}
                        onPress={
                            garment.deletedAt === null
                                ? () => navigation.navigate('Garment', { garmentId: garment.id })
                                : undefined
                        }
                    />
                ))}
            </View>
            {!isWornToday && (
                <WearBasics outfit={outfit} basicIds={basicIds} onChange={setBasicIds} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.sm },
    noteTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
