import type { Garment } from '@lapel/domain/garments/garment';
import { groupBatches } from '@lapel/domain/wardrobe/batches';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/core/Text';
import { SPACING } from '../../../styles/metrics';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';

const MAX_THUMBNAIL_COUNT = 4;

/** Thumbnails of some pieces, one from each category before a second from any. Decorative. */
export function GarmentStrip({ garments }: { garments: readonly Garment[] }): ReactElement {
    const pieces = groupBatches(garments).map(({ pieces: [piece] }) => piece);
    const leadingPieces = pieces.filter(
        (piece) => pieces.find(({ category }) => category === piece.category) === piece,
    );
    const shownPieces = [...new Set([...leadingPieces, ...pieces])].slice(0, MAX_THUMBNAIL_COUNT);
    return (
        <View aria-hidden style={styles.strip}>
            {shownPieces.map((garment) => (
                <GarmentThumbnail key={garment.id} garment={garment} size={48} />
            ))}
            {pieces.length > shownPieces.length && (
                <Text variant="label" weight="medium" colour="textSecondary">
                    +{pieces.length - shownPieces.length}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
