import { listLiveGarments } from '@lapel/domain/laundry/wear';
import type { QuickPrompt } from '@lapel/domain/outfits/quickPrompt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { ListRow } from '../../../components/core/ListRow';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { useOpenRequest } from '../../outfits/useOpenRequest';
import { selectDocumentsById } from '../../sync/syncSelectors';
import { selectQuickPrompts } from '../promptsSelectors';

export function QuickPromptsScreen({ navigation }: ScreenProps<'QuickPrompts'>): ReactElement {
    const { t } = useTranslation('prompts');
    const openRequest = useOpenRequest();
    const prompts = useAppSelector(selectQuickPrompts);
    const garmentsById = useAppSelector((state) => selectDocumentsById(state, 'garments'));

    function renderPrompt({ id, text, pinnedItemIds }: QuickPrompt): ReactElement {
        const count = listLiveGarments(pinnedItemIds, garmentsById).length;
        return (
            <ListRow
                key={id}
                icon={count > 0 ? 'pin-outline' : 'lightning-bolt-outline'}
                title={text}
                subtitle={count > 0 ? t('pinnedCount', { count }) : t('wholeWardrobe')}
                onPress={() => openRequest(text, pinnedItemIds)}
                trailing={
                    <IconButton
                        icon="pencil-outline"
                        label={t('editNamed', { text })}
                        onPress={() => navigation.navigate('QuickPromptEditor', { promptId: id })}
                    />
                }
            />
        );
    }

    return (
        <Screen
            header={<StackHeader title={t('title')} />}
            footer={
                <Button
                    icon="plus"
                    label={t('add')}
                    onPress={() => navigation.navigate('QuickPromptEditor', {})}
                />
            }
        >
            {prompts.length === 0 ? (
                <StateView
                    artwork={[
                        ['blazer', 'navy'],
                        ['shirt', 'white'],
                        ['trousers', 'grey'],
                    ]}
                    title={t('empty.title')}
                    message={t('empty.message')}
                />
            ) : (
                <View>{prompts.map(renderPrompt)}</View>
            )}
        </Screen>
    );
}
