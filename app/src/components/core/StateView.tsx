import type { Colour } from '@lapel/domain/garments/colours';
import type { GarmentType } from '@lapel/domain/garments/garmentTypes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { useColours } from '../../styles/theme';
import { GarmentIllustration } from '../illustrations/GarmentIllustration';
import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ArtworkPiece = readonly [type: GarmentType, colour: Colour];

interface StateViewProps {
    title: string;
    message?: string;
    /** An icon for errors, or three garments (left, centre, right) for empty states. */
    artwork: IconName | readonly [ArtworkPiece, ArtworkPiece, ArtworkPiece];
    action?: Action;
    secondaryAction?: Action;
}

/** What a screen shows in place of its content: empty, failed or not allowed, with the next step. */
export function StateView({
    title,
    message,
    artwork,
    action,
    secondaryAction,
}: StateViewProps): ReactElement {
    const colours = useColours();
    return (
        <View style={styles.view}>
            {typeof artwork === 'string' ? (
                <View style={[styles.iconCircle, { backgroundColor: colours.primaryContainer }]}>
                    <Icon name={artwork} size={40} colour="primary" />
                </View>
            ) : (
                <View style={styles.tiles}>
                    {artwork.map(([type, colour], index) => (
                        <View
                            key={type}
                            style={[
                                styles.tile,
                                TILE_POSITIONS[index],
                                {
                                    backgroundColor: colours.garmentTile,
                                    borderColor: colours.background,
                                },
                            ]}
                        >
                            <GarmentIllustration
                                garment={{ type, colours: [colour], pattern: null, material: null }}
                            />
                        </View>
                    ))}
                </View>
            )}
            <Text role="heading" variant="heading" isCentred>
                {title}
            </Text>
            {message ? (
                <Text colour="textSecondary" isCentred style={styles.message}>
                    {message}
                </Text>
            ) : null}
            {action && <Button {...action} style={styles.action} />}
            {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
    );
}

const TILE_POSITIONS = [
    { transform: [{ translateX: 16 }, { translateY: 10 }, { rotate: '-9deg' }] },
    { zIndex: 1, transform: [{ scale: 1.18 }] },
    { transform: [{ translateX: -16 }, { translateY: 10 }, { rotate: '9deg' }] },
];

const styles = StyleSheet.create({
    view: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingVertical: SPACING.xl,
        paddingHorizontal: SPACING.sm,
    },
    iconCircle: {
        width: 88,
        height: 88,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: SPACING.md,
        borderRadius: RADIUS.full,
    },
    tiles: { flexDirection: 'row', marginTop: SPACING.md, marginBottom: SPACING.xxl },
    tile: {
        width: 96,
        height: 116,
        padding: SPACING.md,
        borderWidth: 3,
        borderRadius: RADIUS.card,
    },
    message: { maxWidth: 320 },
    action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl, minWidth: 200 },
});
