import type { Outfit, Wear } from '@lapel/domain/outfits/outfit';
import { deleteDocument } from '@lapel/domain/sync/change';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { IconButton } from '../../../components/core/IconButton';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useWear } from '../../laundry/useWearOutfit';
import { OutfitCollage } from '../../outfits/components/OutfitCollage';
import { useOutfitGarments } from '../../outfits/useOutfitGarments';
import { useUndoToast } from '../../sync/syncHooks';
import { commitChanges } from '../../sync/syncThunks';
import { useLogWear } from '../useLogWear';
import { AvailabilityLabel } from './AvailabilityLabel';

export function WearCard({ wear, outfit }: { wear: Wear; outfit: Outfit }): ReactElement {
    const { t } = useTranslation('history');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { clock } = useServices();
    const showUndoToast = useUndoToast();
    const logWear = useLogWear();
    const garments = useOutfitGarments(outfit.itemIds);
    const isWornToday = useWear(outfit.id) !== undefined;

    function removeWear(): void {
        const undoChanges = dispatch(
            commitChanges([deleteDocument('wears', wear.id, clock.now())]),
        );
        showUndoToast(t('calendar.removed'), undoChanges);
    }

    return (
        <Card style={styles.card}>
            <Touchable
                onPress={() => navigation.navigate('Outfit', { outfitId: outfit.id })}
                style={styles.summary}
            >
                <OutfitCollage garments={garments} aspectRatio={1.3} />
                <View style={styles.texts}>
                    <Text weight="semiBold">{outfit.headline}</Text>
                    <Text variant="label" colour="textSecondary">
                        {garments
                            .filter(({ deletedAt }) => deletedAt === null)
                            .map(({ name }) => name)
                            .join(', ')}
                    </Text>
                    {!isWornToday && <AvailabilityLabel outfit={outfit} />}
                </View>
            </Touchable>
            <View style={styles.actions}>
                <Button
                    isCompact
                    variant="tonal"
                    icon={isWornToday ? 'check' : 'repeat'}
                    label={t(isWornToday ? 'calendar.wearingToday' : 'calendar.wearAgain')}
                    isDisabled={isWornToday}
                    onPress={() => logWear(outfit)}
                    style={styles.wearButton}
                />
                <IconButton
                    icon="trash-can-outline"
                    label={t('calendar.remove', { name: outfit.headline })}
                    onPress={removeWear}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md, padding: SPACING.md },
    summary: { gap: SPACING.md },
    texts: { gap: SPACING.xs },
    actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    wearButton: { flex: 1 },
});
