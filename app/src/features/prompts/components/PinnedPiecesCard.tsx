import type { Garment } from '@lapel/domain/garments/garment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { Text } from '../../../components/core/Text';
import { SPACING } from '../../../styles/metrics';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';

const MAX_THUMBNAIL_COUNT = 20;

interface PinnedPiecesCardProps {
    garments: readonly Garment[];
    onChoose(): void;
}

export function PinnedPiecesCard({ garments, onChoose }: PinnedPiecesCardProps): ReactElement {
    const { t } = useTranslation('prompts');
    const count = garments.length;
    const shownGarments = garments.slice(0, MAX_THUMBNAIL_COUNT);
    return (
        <Card style={styles.card}>
            <View>
                <Text role="heading" weight="semiBold">
                    {count > 0 ? t('pinnedCount', { count }) : t('pinned')}
                </Text>
                <Text variant="label" colour="textSecondary">
                    {t('pinnedHint')}
                </Text>
            </View>
            {count > 0 && (
                <View
                    accessible
                    role="img"
                    aria-label={shownGarments.map(({ name }) => name).join(', ')}
                    style={styles.thumbnails}
                >
                    {shownGarments.map((garment) => (
                        <GarmentThumbnail key={garment.id} garment={garment} />
                    ))}
                </View>
            )}
            <Button
                isCompact
                variant="tonal"
                icon="pin-outline"
                label={t(count > 0 ? 'changePieces' : 'choosePieces')}
                onPress={onChoose}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
