import { MAX_OUTFIT_ITEM_COUNT } from '@lapel/domain/core/limits';
import { type Garment, isAvailable } from '@lapel/domain/garments/garment';
import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { type GarmentGroup, groupBatches } from '@lapel/domain/wardrobe/batches';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '../../../components/core/Button';
import { ListRow } from '../../../components/core/ListRow';
import { Sheet } from '../../../components/core/Sheet';
import { Text } from '../../../components/core/Text';
import { useToday } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';
import { selectGarments, selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { useLaundryTexts } from '../laundryTexts';
import { useWear } from '../useWearOutfit';
import { selectWearBasics } from '../wearThunks';
import { CountRow } from './CountRow';

interface BasicsSheetProps {
    cleanBasics: readonly Garment[];
    chosenIds: readonly string[];
    maxCount: number;
    onChange(basicIds: string[]): void;
    onClose(): void;
}

function BasicsSheet({
    cleanBasics,
    chosenIds,
    maxCount,
    onChange,
    onClose,
}: BasicsSheetProps): ReactElement {
    const { t } = useTranslation(['laundry', 'common']);

    function renderGroup({ id, pieces }: GarmentGroup): ReactElement {
        const pieceIds = pieces.map((piece) => piece.id);
        const otherIds = chosenIds.filter((chosenId) => !pieceIds.includes(chosenId));
        const count = chosenIds.length - otherIds.length;
        const max = Math.min(pieces.length, maxCount - otherIds.length);
        const setCount = (newCount: number): void =>
            onChange([...otherIds, ...pieceIds.slice(0, Math.min(newCount, max))]);
        return (
            <View key={id}>
                <GarmentRow
                    garment={pieces[0]}
                    subtitle={t('basics.cleanCount', { count: pieces.length })}
                    isChecked={count > 0}
                    onPress={() => setCount(count > 0 ? 0 : 1)}
                />
                {count > 0 && pieces.length > 1 && (
                    <CountRow
                        question={t('basics.quantity')}
                        garmentName={pieces[0].name}
                        count={count}
                        maxCount={max}
                        onChange={setCount}
                    />
                )}
            </View>
        );
    }

    return (
        <Sheet
            title={t('basics.title')}
            onClose={onClose}
            footer={<Button label={t('common:done')} onPress={onClose} />}
        >
            <Text variant="label" colour="textSecondary">
                {t(cleanBasics.length > 0 ? 'basics.explanation' : 'basics.noneClean')}
            </Text>
            <View>{groupBatches(cleanBasics).map(renderGroup)}</View>
        </Sheet>
    );
}

interface WearBasicsProps {
    outfit: Pick<Outfit, 'id' | 'itemIds'>;
    /** Undefined until the user changes them. Pass the same value to `useWearOutfit`. */
    basicIds: readonly string[] | undefined;
    onChange(basicIds: string[]): void;
}

/** The basics that an outfit will take, or took. Renders nothing for a wardrobe without basics. */
export function WearBasics({ outfit, basicIds, onChange }: WearBasicsProps): ReactElement | null {
    const { t } = useTranslation('laundry');
    const { formatBatchName } = useLaundryTexts();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const today = useToday();
    const wear = useWear(outfit.id);
    const isOutsideOutfit = ({ id }: Garment): boolean => !outfit.itemIds.includes(id);
    const ownedBasics = useAppSelector(selectGarments).filter(
        (garment) => garment.isBasic && isOutsideOutfit(garment),
    );
    const basics = useAppSelector(
        (state) =>
            wear
                ? listLiveGarments(wear.itemIds, selectGarmentsById(state)).filter(isOutsideOutfit)
                : selectWearBasics(state, outfit.itemIds, today, basicIds),
        shallowEqual,
    );
    if (ownedBasics.length === 0) {
        return null;
    }
    const groups = groupBatches(basics);
    return (
        <>
            <ListRow
                title={t('basics.title')}
                subtitle={groups.map(formatBatchName).join(', ') || t('basics.none')}
                leading={basics[0] && <GarmentThumbnail garment={basics[0]} />}
                icon={groups.length === 0 ? 'basket-outline' : undefined}
                onPress={wear ? undefined : () => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <BasicsSheet
                    cleanBasics={ownedBasics.filter(isAvailable)}
                    chosenIds={basics.map(({ id }) => id)}
                    maxCount={MAX_OUTFIT_ITEM_COUNT - outfit.itemIds.length}
                    onChange={onChange}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
