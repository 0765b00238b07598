import type { Garment } from '@lapel/domain/garments/garment';
import { TILE_ASPECT_RATIO } from '@lapel/domain/wardrobe/photoEdits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { selectIsUploadPending } from '../../photos/photosSelectors';
import { GarmentImage } from './GarmentImage';
import { TileBadge } from './TileBadge';

export function useGridColumnCount(): number {
    return useIsLargeText() ? 2 : 3;
}

/** With each tile's own padding, the grid's edge lines up with the screen's. */
export const GRID_CONTENT_STYLE = { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg };

interface GarmentTileProps {
    garment: Garment;
    title: string;
    badgeLabel?: string;
    badgeIcon?: IconName;
    /** Makes the tile a checkbox. */
    isSelected?: boolean;
    onPress(garment: Garment): void;
    onLongPress?(garment: Garment): void;
}

export const GarmentTile = memo(function GarmentTile({
    garment,
    title,
    badgeLabel,
    badgeIcon,
    isSelected,
    onPress,
    onLongPress,
}: GarmentTileProps): ReactElement {
    const { t } = useTranslation('photos');
    const colours = useColours();
    const isUploadPending = useAppSelector((state) => selectIsUploadPending(state, garment.id));
    const isCheckbox = isSelected !== undefined;
    const markStyle = [styles.mark, { backgroundColor: colours.overlaySurface }];
    return (
        <Touchable
            role={isCheckbox ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            aria-label={[title, badgeLabel, isUploadPending && t('uploadPending')]
                .filter(Boolean)
                .join(', ')}
            onPress={() => onPress(garment)}
            onLongPress={onLongPress && (() => onLongPress(garment))}
            style={styles.tile}
        >
            <View style={[styles.image, { backgroundColor: colours.garmentTile }]}>
                <GarmentImage garment={garment} isInset />
                {badgeLabel ? <TileBadge label={badgeLabel} icon={badgeIcon} /> : null}
                {isSelected && <View style={[styles.ring, { borderColor: colours.tileAccent }]} />}
                {isCheckbox && (
                    <View style={markStyle}>
                        <Icon
                            name={isSelected ? 'check-circle' : 'circle-outline'}
                            colour="tileAccent"
                        />
                    </View>
                )}
                {isUploadPending && !isCheckbox && (
                    <View style={markStyle}>
                        <Icon name="cloud-upload-outline" size={16} colour="onOverlaySurface" />
                    </View>
                )}
            </View>
            <Text variant="caption" numberOfLines={3} style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    tile: { gap: 6, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
    image: { aspectRatio: TILE_ASPECT_RATIO, overflow: 'hidden', borderRadius: RADIUS.control },
    title: { lineHeight: 16 },
    ring: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        borderWidth: 2,
        borderRadius: RADIUS.control,
    },
    mark: {
        position: 'absolute',
        top: 6,
        right: 6,
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.full,
    },
});
