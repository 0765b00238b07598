import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/core/Chip';
import { useAppSelector } from '../../../store/hooks';
import { useOpenRequest } from '../../outfits/request/useOpenRequest';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { selectQuickPrompts } from '../promptsSelectors';

const STARTERS = ['work', 'dinner', 'outdoors'] as const;

/** The user's quick prompts, or starters while there are none. */
export function QuickPromptChips(): ReactElement {
    const { t } = useTranslation('prompts');
    const navigation = useNavigation();
    const openRequest = useOpenRequest();
    const prompts = useAppSelector(selectQuickPrompts);
    const garmentsById = useAppSelector(selectGarmentsById);
    const hasPrompts = prompts.length > 0;
    return (
        <ChipRow>
            {prompts.map(({ id, text, pinnedItemIds }) => (
                <Chip
                    key={id}
                    label={text}
                    icon={
                        listLiveGarments(pinnedItemIds, garmentsById).length > 0
                            ? 'pin-outline'
                            : undefined
                    }
                    onPress={() => openRequest(text, pinnedItemIds)}
                />
            ))}
            {!hasPrompts &&
                STARTERS.map((starter) => {
                    const text = t(`starters.${starter}`);
                    return <Chip key={starter} label={text} onPress={() => openRequest(text)} />;
                })}
            <Chip
                isTonal
                icon={hasPrompts ? 'pencil-outline' : 'plus'}
                label={t('title')}
                onPress={() => navigation.navigate('QuickPrompts')}
            />
        </ChipRow>
    );
}
