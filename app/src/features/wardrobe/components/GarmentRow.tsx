import type { Garment } from '@lapel/domain/garments/garment';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../../components/core/ListRow';
import { GarmentThumbnail } from './GarmentThumbnail';

interface GarmentRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'leading'> {
    garment: Garment;
    /** Replaces the garment's name. */
    title?: string;
}

export function GarmentRow({
    garment,
    title = garment.name,
    ...rowProps
}: GarmentRowProps): ReactElement {
    return <ListRow {...rowProps} title={title} leading={<GarmentThumbnail garment={garment} />} />;
}
