import type { GarmentAppearance } from '@lapel/domain/illustrations/renderGarmentSvg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/core/Icon';
import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';
import { RADIUS } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

interface PilePiece extends Omit<GarmentAppearance, 'material'> {
    /** Percentages of the frame. */
    left: number;
    top: number;
    height: number;
    rotation: number;
}

const PIECES: PilePiece[] = [
    {
        type: 'jeans',
        colours: ['denim'],
        pattern: null,
        left: 3,
        top: 12,
        height: 74,
        rotation: 24,
    },
    {
        type: 'sweater',
        colours: ['burgundy'],
        pattern: null,
        left: 50,
        top: 9,
        height: 60,
        rotation: 18,
    },
    {
        type: 'shirt',
        colours: ['lightBlue', 'white'],
        pattern: 'striped',
        left: 25,
        top: 11,
        height: 60,
        rotation: -16,
    },
    {
        type: 'tShirt',
        colours: ['mustard'],
        pattern: null,
        left: 38,
        top: 43,
        height: 48,
        rotation: 14,
    },
    {
        type: 'socks',
        colours: ['forest'],
        pattern: null,
        left: 70,
        top: 60,
        height: 30,
        rotation: -24,
    },
];
const CHECK_POSITIONS = [
    { left: '19%', top: '52%' },
    { left: '43%', top: '27%' },
    { left: '74%', top: '28%' },
] as const;

/** A pile as it should be photographed: from above, with a part of each piece showing. */
export function PileArtwork(): ReactElement {
    const colours = useColours();
    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: colours.garmentTile }]}>
            {PIECES.map(({ left, top, height, rotation, ...appearance }) => (
                <View
                    key={appearance.type}
                    style={[
                        styles.piece,
                        {
                            left: `${left}%`,
                            top: `${top}%`,
                            height: `${height}%`,
                            transform: [{ rotate: `${rotation}deg` }],
                        },
                    ]}
                >
                    <GarmentIllustration garment={{ ...appearance, material: null }} />
                </View>
            ))}
            {CHECK_POSITIONS.map((position) => (
                <View
                    key={position.left}
                    style={[styles.check, position, { backgroundColor: colours.overlaySurface }]}
                >
                    <Icon name="check-circle" size={26} colour="tileAccent" />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 1.5, borderRadius: RADIUS.card, overflow: 'hidden' },
    piece: { position: 'absolute', aspectRatio: 1 },
    check: { position: 'absolute', borderRadius: RADIUS.full },
});
