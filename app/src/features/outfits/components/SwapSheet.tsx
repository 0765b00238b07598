import type { Garment } from '@lapel/domain/garments/garment';
import type { OutfitInput } from '@lapel/domain/stylist/inputs';
import { rankAlternatives } from '@lapel/domain/stylist/rankAlternatives';
import type { StyledOutfit } from '@lapel/domain/stylist/results';
import { getSlot } from '@lapel/domain/stylist/slots';
import type { StylistGarment } from '@lapel/domain/stylist/stylistGarment';
import type { Forecast } from '@lapel/domain/weather/forecast';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { Notice } from '../../../components/core/Notice';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Sheet } from '../../../components/core/Sheet';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';
import { SPACING } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { selectOutfitGarments } from '../outfitsSelectors';
import { selectStylistContext, selectStylistGarments } from '../stylistSelectors';
import { useOutfitGarments } from '../useOutfitGarments';
import { PieceTile } from './PieceTile';
import { RatingBadge } from './RatingBar';

const MAX_ALTERNATIVE_COUNT = 8;

type SwapInput = Omit<OutfitInput, 'garments' | 'context'>;

interface SwapSheetProps {
    input: SwapInput;
    /** Defaults to the forecast of the current weather location. */
    forecast?: Forecast | null;
    /** Offered whatever their laundry state, such as the packed pieces on a trip. */
    assumedCleanIds?: readonly string[];
    initialGarmentId?: string;
    /** Further actions on the selected piece. */
    renderActions?(garment: Garment): ReactNode;
    /** Called after `onClose`. */
    onSwap(outfit: StyledOutfit): void;
    onClose(): void;
}

function createOutfitInput({
    input,
    forecast,
    assumedCleanIds = [],
}: Pick<SwapSheetProps, 'input' | 'forecast' | 'assumedCleanIds'>): AppThunk<OutfitInput> {
    return (_dispatch, getState, { services }) => {
        const state = getState();
        const garments = selectStylistGarments(state).map((garment): StylistGarment =>
            assumedCleanIds.includes(garment.id) ? { ...garment, laundryState: 'clean' } : garment,
        );
        // The engine ignores tombstones, so a deleted piece goes in as one that is not clean.
        const removedGarments = selectOutfitGarments(state, input.itemIds)
            .filter(({ deletedAt }) => deletedAt !== null)
            .map((garment): Garment => ({ ...garment, deletedAt: null, laundryState: 'dirty' }));
        return {
            ...input,
            garments: [...garments, ...removedGarments],
            context: selectStylistContext(state, { now: services.clock.now(), seed: 0, forecast }),
        };
    };
}

/** Ranked alternatives for one piece, computed on the phone and not counted as a request. */
export function SwapSheet({
    input,
    forecast,
    assumedCleanIds,
    initialGarmentId,
    renderActions,
    onSwap,
    onClose,
}: SwapSheetProps): ReactElement {
    const { t } = useTranslation('outfits');
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const { aiConsent } = useProfile();
    const garments = useOutfitGarments(input.itemIds).filter(
        (garment) => getSlot(garment) !== null,
    );
    const garmentsById = useAppSelector(selectGarmentsById);
    const [outfitInput] = useState(() =>
        dispatch(createOutfitInput({ input, forecast, assumedCleanIds })),
    );
    const [selectedId, setSelectedId] = useState(
        (garments.find(({ id }) => id === initialGarmentId) ?? garments[0])?.id,
    );
    const selectedGarment = garments.find(({ id }) => id === selectedId);
    const alternatives = useMemo(
        () =>
            aiConsent && selectedId !== undefined
                ? rankAlternatives(outfitInput, selectedId, MAX_ALTERNATIVE_COUNT)
                : [],
        [aiConsent, outfitInput, selectedId],
    );

    function openConsent(): void {
        onClose();
        navigation.navigate('Consent', { consents: ['aiConsent'] });
    }

    function renderAlternative({ garmentId, outfit }: (typeof alternatives)[number]): ReactNode {
        const garment = garmentsById[garmentId];
        return (
            garment && (
                <Touchable
                    key={garmentId}
                    style={styles.alternative}
                    onPress={() => {
                        onClose();
                        onSwap(outfit);
                    }}
                >
                    <GarmentThumbnail garment={garment} size={64} />
                    <View style={styles.texts}>
                        <Text weight="medium" numberOfLines={2}>
                            {garment.name}
                        </Text>
                        <RatingBadge rating={outfit.rating} />
                    </View>
                    <Icon name="swap-horizontal" colour="primary" />
                </Touchable>
            )
        );
    }

    if (!aiConsent) {
        return (
            <Sheet title={t('swap.title')} onClose={onClose}>
                <Notice
                    icon="shield-lock-outline"
                    message={t('states.consentMessage')}
                    action={{ label: t('states.consentAction'), onPress: openConsent }}
                />
            </Sheet>
        );
    }
    return (
        <Sheet title={t('swap.title')} onClose={onClose}>
            <View role="radiogroup" style={styles.pieces}>
                {garments.map((garment) => (
                    <PieceTile
                        key={garment.id}
                        role="radio"
                        garment={garment}
                        label={garment.name}
                        size={48}
                        isSelected={garment.id === selectedId}
                        onPress={() => setSelectedId(garment.id)}
                    />
                ))}
            </View>
            {selectedGarment && (
                <>
                    {renderActions?.(selectedGarment)}
                    <SectionHeader
                        isSubtle
                        title={t('swap.alternatives', { name: selectedGarment.name })}
                    />
                </>
            )}
            {alternatives.map(renderAlternative)}
            {alternatives.length === 0 && <Notice message={t('swap.none')} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pieces: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
    alternative: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    texts: { flex: 1, gap: 2 },
});
