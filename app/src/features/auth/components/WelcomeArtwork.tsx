import type { GarmentAppearance } from '@lapel/domain/illustrations/renderGarmentSvg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';

interface ArtworkPiece {
    garment: GarmentAppearance;
    /** Percentages of the artwork. */
    frame: [left: number, top: number, width: number, height: number];
    rotationDegrees: number;
}

/** Back to front. */
const PIECES: ArtworkPiece[] = [
    {
        garment: { type: 'trenchCoat', colours: ['camel'], pattern: null, material: null },
        frame: [-10, 6, 54, 80],
        rotationDegrees: -9,
    },
    {
        garment: { type: 'dress', colours: ['forest', 'cream'], pattern: 'floral', material: null },
        frame: [60, 4, 48, 78],
        rotationDegrees: 9,
    },
    {
        garment: { type: 'jeans', colours: ['denim'], pattern: null, material: 'denim' },
        frame: [31, 36, 40, 64],
        rotationDegrees: 2,
    },
    {
        garment: {
            type: 'sweater',
            colours: ['cream', 'navy'],
            pattern: 'striped',
            material: null,
        },
        frame: [25, 0, 52, 48],
        rotationDegrees: -3,
    },
    {
        garment: { type: 'bag', colours: ['burgundy'], pattern: null, material: 'leather' },
        frame: [10, 62, 25, 28],
        rotationDegrees: -8,
    },
    {
        garment: { type: 'sneakers', colours: ['white'], pattern: null, material: 'leather' },
        frame: [65, 66, 29, 26],
        rotationDegrees: 8,
    },
];

/** A flat lay as wide as its parent. A short parent crops it from below. */
export function WelcomeArtwork(): ReactElement {
    return (
        <View style={styles.artwork}>
            {PIECES.map(({ garment, frame: [left, top, width, height], rotationDegrees }) => (
                <View
                    key={garment.type}
                    style={{
                        position: 'absolute',
                        left: `${left}%`,
                        top: `${top}%`,
                        width: `${width}%`,
                        height: `${height}%`,
                        transform: [{ rotate: `${rotationDegrees}deg` }],
                    }}
                >
                    <GarmentIllustration garment={garment} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    artwork: { position: 'absolute', top: 0, width: '100%', aspectRatio: 0.88 },
});
