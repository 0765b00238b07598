import { getLocalDate } from '@lapel/domain/core/dates';
import { ignoreAppError } from '@lapel/domain/core/errors';
import { capitaliseText } from '@lapel/domain/core/text';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useTimeZone } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCanReachServer } from '../../auth/sessionSelectors';
import { useDocument } from '../../sync/syncHooks';
import { ActionRow } from '../components/ActionRow';
import { OutfitCollage } from '../components/OutfitCollage';
import { OutfitDetails } from '../components/OutfitDetails';
import { SaveButton } from '../components/SaveButton';
import { SwapSheet } from '../components/SwapSheet';
import { WearButton } from '../components/WearButton';
import { selectStylingNote } from '../outfitsSelectors';
import { loadStylingNote, suggestVariant } from '../outfitThunks';
import { useOutfitGarments } from '../useOutfitGarments';
import { useOutfitWear } from '../useOutfitWear';

function useStylingNote({ id, source }: Outfit): string | null | undefined {
    const dispatch = useAppDispatch();
    const canReachServer = useAppSelector(selectCanReachServer);
    useEffect(() => {
        if (canReachServer && source === 'request') {
            dispatch(loadStylingNote(id)).catch(ignoreAppError);
        }
    }, [dispatch, id, canReachServer, source]);
    return useAppSelector((state) => selectStylingNote(state, id));
}

function StoredOutfit({ outfit }: { outfit: Outfit }): ReactElement {
    const { t } = useTranslation('outfits');
    const { formatDate } = useFormatters();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const timeZone = useTimeZone();
    const garments = useOutfitGarments(outfit.itemIds);
    const stylingNote = useStylingNote(outfit);
    const [swappedId, setSwappedId] = useState<string | null>(null);
    const outfitWear = useOutfitWear(outfit, setSwappedId);
    const { itemIds, promptText, occasion, wornAt } = outfit;
    return (
        <Screen
            header={
                <StackHeader title={promptText ? capitaliseText(promptText) : t('titles.outfit')} />
            }
            footer={
                <>
                    <WearButton outfit={outfit} outfitWear={outfitWear} />
                    <ActionRow>
                        <SaveButton outfit={outfit} />
                        <Button
                            variant="text"
                            icon="pencil-outline"
                            label={t('actions.remix')}
                            onPress={() => navigation.navigate('Builder', { itemIds })}
                        />
                    </ActionRow>
                </>
            }
        >
            <OutfitCollage isLarge garments={garments} />
            {wornAt !== null && !outfitWear.isWornToday && (
                <Text variant="label" colour="textSecondary">
                    {t('result.lastWorn', {
                        date: formatDate(getLocalDate(wornAt, timeZone), 'dayMonthYear'),
                    })}
                </Text>
            )}
            <OutfitDetails
                outfit={outfit}
                outfitWear={outfitWear}
                stylingNote={stylingNote}
                onSwap={setSwappedId}
            />
            {swappedId !== null && (
                <SwapSheet
                    input={{ itemIds, request: { ...EMPTY_REQUEST, occasion } }}
                    initialGarmentId={swappedId}
                    onClose={() => setSwappedId(null)}
                    onSwap={(variant) =>
                        navigation.navigate('OutfitResult', {
                            suggestionId: dispatch(suggestVariant(outfit, variant)),
                        })
                    }
                />
            )}
        </Screen>
    );
}

export function OutfitScreen({ route, navigation }: ScreenProps<'Outfit'>): ReactElement {
    const { t } = useTranslation(['outfits', 'common']);
    const outfit = useDocument('outfits', route.params.outfitId);
    return outfit ? (
        <StoredOutfit outfit={outfit} />
    ) : (
        <Screen header={<StackHeader />}>
            <StateView
                artwork="hanger"
                title={t('states.missingOutfit')}
                action={{ label: t('common:done'), onPress: navigation.goBack }}
            />
        </Screen>
    );
}
