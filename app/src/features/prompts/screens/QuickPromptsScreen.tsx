import { listLiveGarments } from '@lapel/domain/garments/garmentsById';
import type { QuickPrompt } from '@lapel/domain/outfits/quickPrompt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { Icon } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { ListRow } from '../../../components/core/ListRow';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { useOpenRequest } from '../../outfits/request/useOpenRequest';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';
import { selectGarmentsById } from '../../wardrobe/wardrobeSelectors';
import { selectQuickPrompts } from '../promptsSelectors';

const TILE_SIZE = 52;

export function QuickPromptsScreen({ navigation }: ScreenProps<'QuickPrompts'>): ReactElement {
    const { t } = useTranslation('prompts');
    const colours = useColours();
    const openRequest = useOpenRequest();
    const prompts = useAppSelector(selectQuickPrompts);
    const garmentsById = useAppSelector(selectGarmentsById);

    function renderPrompt({ id, text, pinnedItemIds }: QuickPrompt): ReactElement {
        const pinnedGarments = listLiveGarments(pinnedItemIds, garmentsById);
        const [firstGarment] = pinnedGarments;
        const count = pinnedGarments.length;
        return (
            <Card key={id} style={styles.prompt}>
                <ListRow
                    leading={
                        firstGarment ? (
                            <GarmentThumbnail garment={firstGarment} size={TILE_SIZE} />
                        ) : (
                            <View
                                style={[styles.tile, { backgroundColor: colours.primaryContainer }]}
                            >
                                <Icon name="lightning-bolt-outline" colour="primary" />
                            </View>
                        )
                    }
                    title={text}
                    subtitle={count > 0 ? t('pinnedCount', { count }) : t('wholeWardrobe')}
                    onPress={() => openRequest(text, pinnedItemIds)}
                    trailing={
                        <IconButton
                            icon="pencil-outline"
                            label={t('editNamed', { text })}
                            onPress={() =>
                                navigation.navigate('QuickPromptEditor', { promptId: id })
                            }
                        />
                    }
                />
            </Card>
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
                <View style={styles.list}>{prompts.map(renderPrompt)}</View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.sm },
    prompt: { paddingVertical: 6, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
    tile: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
});
