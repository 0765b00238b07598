import type { Garment } from '@lapel/domain/garments/garment';
import { countCleanPieces } from '@lapel/domain/wardrobe/batches';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Chip } from '../../../components/core/Chip';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { ProgressBar } from '../../../components/core/ProgressBar';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { BatchCard } from '../components/BatchCard';
import { GarmentRow } from '../components/GarmentRow';
import { LaundryStateSheet } from '../components/LaundryStateSheet';
import { MissingGarmentScreen } from '../components/MissingGarmentScreen';
import { LAUNDRY_STATE_ICONS } from '../components/TileBadge';
import { useGarmentActions } from '../useGarmentActions';
import { selectPiecesByBatchId } from '../wardrobeSelectors';

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const { deleteWithUndo, setStateWithUndo } = useGarmentActions();
    const pieces = useAppSelector(selectPiecesByBatchId).get(route.params.batchId) ?? [];
    const [markedIds, setMarkedIds] = useState<string[] | null>(null);
    const [firstPiece] = pieces;
    if (firstPiece === undefined) {
        return <MissingGarmentScreen />;
    }
    const cleanCount = countCleanPieces(pieces);
    const summary = t('batch.cleanCount', { count: cleanCount, totalCount: pieces.length });

    function renderPiece(piece: Garment, index: number): ReactElement {
        const title = t('batch.piece', { number: index + 1 });
        const state = t(`badges.${piece.laundryState}`);
        return (
            <GarmentRow
                key={piece.id}
                garment={piece}
                title={title}
                onPress={() => navigation.navigate('Garment', { garmentId: piece.id })}
                trailing={
                    <Chip
                        label={state}
                        accessibilityLabel={t('batch.changeState', { title, state })}
                        icon={LAUNDRY_STATE_ICONS[piece.laundryState]}
                        trailingIcon="chevron-down"
                        isTonal={piece.laundryState === 'clean'}
                        onPress={() => setMarkedIds([piece.id])}
                    />
                }
            />
        );
    }

    return (
        <Screen
            header={
                <StackHeader
                    title={firstPiece.name}
                    trailing={
                        <IconButton
                            icon="pencil-outline"
                            label={t('common:edit')}
                            onPress={() =>
                                navigation.navigate('GarmentEditor', { garmentId: firstPiece.id })
                            }
                        />
                    }
                />
            }
            footer={
                <Button
                    label={t('batch.markAll')}
                    onPress={() => setMarkedIds(pieces.map(({ id }) => id))}
                />
            }
        >
            <BatchCard garment={firstPiece}>
                <Text variant="heading">{summary}</Text>
                <ProgressBar progress={cleanCount / pieces.length} label={summary} />
            </BatchCard>
            <View>{pieces.map(renderPiece)}</View>
            <Button
                variant="dangerText"
                icon="trash-can-outline"
                label={t('batch.deleteAll')}
                onPress={() => {
                    navigation.goBack();
                    deleteWithUndo(pieces);
                }}
            />
            {markedIds && (
                <LaundryStateSheet
                    onSelect={(state) =>
                        setStateWithUndo(
                            pieces.filter(({ id }) => markedIds.includes(id)),
                            state,
                        )
                    }
                    onClose={() => setMarkedIds(null)}
                />
            )}
        </Screen>
    );
}
