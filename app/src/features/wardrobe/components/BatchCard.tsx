import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/core/Card';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../styles/metrics';
import type { DrawableGarment } from './GarmentImage';
import { GarmentThumbnail } from './GarmentThumbnail';

interface BatchCardProps {
    garment: DrawableGarment;
    children: ReactNode;
}

/** A piece of a basics batch, beside the batch's figures or controls. */
export function BatchCard({ garment, children }: BatchCardProps): ReactElement {
    const isStacked = useIsLargeText();
    return (
        <Card style={!isStacked && styles.row}>
            <GarmentThumbnail garment={garment} size={88} />
            <View style={[styles.content, !isStacked && styles.inlineContent]}>{children}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    content: { gap: SPACING.sm },
    inlineContent: { flex: 1 },
});
