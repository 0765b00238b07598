import { MAX_PHOTOS_PER_GARMENT, MAX_PHOTOS_PER_IMPORT } from '@lapel/domain/core/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/core/ListRow';
import { Sheet } from '../../../components/core/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { pickPhotos } from '../../photos/pickThunks';
import { SourceButtons } from './SourceButtons';

const OPTIONS = [
    { route: 'Import', icon: 'image-multiple-outline' },
    { route: 'BasicsBatch', icon: 'layers-triple-outline' },
    { route: 'GarmentEditor', icon: 'pencil-outline' },
] as const;

export function AddSheet({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useTranslation('wardrobe');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    // The sheet stays open under the picker: iOS cannot present one while a modal is closing.
    const pick = useAsyncAction(async () => {
        const sources = await dispatch(
            pickPhotos({ screen: 'GarmentEditor' }, MAX_PHOTOS_PER_GARMENT),
        ).finally(onClose);
        if (sources.length > 0) {
            navigation.navigate('GarmentEditor', { sources });
        }
    });
    return (
        <Sheet title={t('add.title')} onClose={onClose}>
            <SourceButtons
                onCamera={() => {
                    onClose();
                    navigation.navigate('Camera', {
                        targetScreen: 'GarmentEditor',
                        maxCount: MAX_PHOTOS_PER_GARMENT,
                    });
                }}
                onLibrary={pick.run}
            />
            <View>
                {OPTIONS.map(({ route, icon }) => (
                    <ListRow
                        key={route}
                        icon={icon}
                        title={t(`add.${route}.title`)}
                        subtitle={t(`add.${route}.subtitle`, { maxCount: MAX_PHOTOS_PER_IMPORT })}
                        onPress={() => {
                            onClose();
                            navigation.navigate(route);
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}
