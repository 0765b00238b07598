import type { PackingRow } from '@lapel/domain/trips/packingList';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { RADIUS } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { GarmentThumbnail } from '../../wardrobe/components/GarmentThumbnail';

/** The row's garment, or a tag for free text. */
export function RowArtwork({ row, size }: { row: PackingRow; size: number }): ReactElement {
    const backgroundColor = useColours().primaryContainer;
    const [garment] = row.garments;
    return garment ? (
        <GarmentThumbnail garment={garment} size={size} />
    ) : (
        <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
            <Icon name="tag-outline" size={size * 0.45} colour="primary" />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
