import type { Garment } from '@lapel/domain/garments/garment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../../../components/core/Icon';
import { Touchable } from '../../../components/core/Touchable';
import { useLabels } from '../../../i18n/useLanguage';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import {
    type DrawableGarment,
    GarmentImage,
    useImageShapes,
} from '../../wardrobe/components/GarmentImage';
import { type CollageFrame, layOutCollage } from './collageLayout';

/** A garment, its tombstone, or a swipe card's piece, which has no id or name. */
type CollagePiece = DrawableGarment & Partial<Pick<Garment, 'name' | 'deletedAt'>>;

interface OutfitCollageProps<Piece> {
    garments: readonly Piece[];
    aspectRatio?: number;
    /** Draws full-size photos instead of thumbnails. */
    isLarge?: boolean;
    /** Makes each piece that still exists a button. */
    onPressGarment?(garment: Piece): void;
    /** A mark on the piece, such as a lock. The screen also says it in words. */
    getBadgeIcon?(garment: Piece): IconName | undefined;
    style?: StyleProp<ViewStyle>;
}

export const COLLAGE_ASPECT_RATIO = 1.12;

function toFrameStyle({ left, top, width, height, zIndex }: CollageFrame): ViewStyle {
    return {
        position: 'absolute',
        left: `${left}%`,
        top: `${top}%`,
        width: `${width}%`,
        height: `${height}%`,
        zIndex,
    };
}

/** Pads the touch target of a small piece, which keeps its own size and position. */
function toTargetStyle(frame: CollageFrame, collageWidth: number, aspectRatio: number): ViewStyle {
    const getPadding = (percent: number, length: number): number =>
        Math.max(0, Math.ceil((TOUCH_TARGET_SIZE - (percent / 100) * length) / 2));
    const paddingHorizontal = getPadding(frame.width, collageWidth);
    const paddingVertical = getPadding(frame.height, collageWidth / aspectRatio);
    return {
        boxSizing: 'content-box',
        paddingHorizontal,
        paddingVertical,
        marginLeft: -paddingHorizontal,
        marginTop: -paddingVertical,
    };
}

/** A head-to-toe flat lay, as wide as its parent. */
export function OutfitCollage<Piece extends CollagePiece>({
    garments,
    aspectRatio = COLLAGE_ASPECT_RATIO,
    isLarge,
    onPressGarment,
    getBadgeIcon,
    style,
}: OutfitCollageProps<Piece>): ReactElement {
    const { t } = useTranslation('outfits');
    const colours = useColours();
    const labels = useLabels();
    const [width, setWidth] = useState(0);
    const shapes = useImageShapes(garments);
    const frames = layOutCollage(
        garments.map(({ type }, index) => ({
            type,
            aspectRatio: 1,
            isCutout: true,
            ...shapes[index],
        })),
        aspectRatio,
    );

    function getName({ name, type, deletedAt }: Piece): string {
        return deletedAt ? t('itemRemoved') : name || labels.types[type];
    }

    function renderPiece(garment: Piece, index: number): ReactElement {
        const frame = frames[index];
        const frameStyle = frame && toFrameStyle(frame);
        const targetStyle = frame && width > 0 && toTargetStyle(frame, width, aspectRatio);
        const isRemoved = Boolean(garment.deletedAt);
        const badgeIcon = isRemoved ? 'close' : getBadgeIcon?.(garment);
        const content = (
            <View style={styles.piece}>
                <View
                    style={[
                        StyleSheet.absoluteFill,
                        shapes[index]?.isCutout === false && styles.photo,
                        isRemoved && styles.removed,
                    ]}
                >
                    <GarmentImage garment={garment} isLarge={isLarge} />
                </View>
                {badgeIcon && (
                    <View style={[styles.badge, { backgroundColor: colours.overlaySurface }]}>
                        <Icon name={badgeIcon} size={isLarge ? 18 : 10} colour="onOverlaySurface" />
                    </View>
                )}
            </View>
        );
        return onPressGarment && !isRemoved ? (
            <Touchable
                key={index}
                aria-label={getName(garment)}
                onPress={() => onPressGarment(garment)}
                style={[frameStyle, targetStyle]}
            >
                {content}
            </Touchable>
        ) : (
            <View key={index} style={frameStyle}>
                {content}
            </View>
        );
    }

    const accessibilityProps = onPressGarment
        ? ({ role: 'group', 'aria-label': t('result.pieces') } as const)
        : ({
              accessible: true,
              role: 'img',
              'aria-label': garments.map(getName).join(', '),
          } as const);
    return (
        <View
            {...accessibilityProps}
            style={[styles.collage, { aspectRatio, backgroundColor: colours.garmentTile }, style]}
            onLayout={onPressGarment && (({ nativeEvent }) => setWidth(nativeEvent.layout.width))}
        >
            {garments.map(renderPiece)}
        </View>
    );
}

const styles = StyleSheet.create({
    collage: { width: '100%', overflow: 'hidden', borderRadius: RADIUS.card },
    piece: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    photo: { overflow: 'hidden', borderRadius: SPACING.sm },
    removed: { opacity: 0.2 },
    badge: { padding: SPACING.xs, borderRadius: RADIUS.full },
});
