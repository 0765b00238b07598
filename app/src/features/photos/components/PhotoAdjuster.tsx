import {
    type GarmentPhoto,
    IDENTITY_TRANSFORM,
    type PhotoTransform,
} from '@lapel/domain/photos/garmentPhoto';
import {
    clampTransform,
    getDefaultTransform,
    isIdentityTransform,
    TILE_ASPECT_RATIO,
} from '@lapel/domain/wardrobe/photoEdits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallowEqual } from 'react-redux';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { Text } from '../../../components/core/Text';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { useLocalImage } from '../useLocalImage';
import { PhotoImage } from './PhotoImage';

/** Each button adds its `step` to one field of the transform. */
const BUTTON_ROWS = [
    [
        { name: 'zoomOut', icon: 'magnify-minus-outline', field: 'scale', step: -0.1 },
        { name: 'zoomIn', icon: 'magnify-plus-outline', field: 'scale', step: 0.1 },
        { name: 'tiltLeft', icon: 'rotate-left', field: 'rotation', step: -5 },
        { name: 'tiltRight', icon: 'rotate-right', field: 'rotation', step: 5 },
        { name: 'turn', icon: 'rotate-right-variant', field: 'rotation', step: 90 },
    ],
    [
        { name: 'moveLeft', icon: 'arrow-left', field: 'x', step: -0.04 },
        { name: 'moveUp', icon: 'arrow-up', field: 'y', step: -0.04 },
        { name: 'moveDown', icon: 'arrow-down', field: 'y', step: 0.04 },
        { name: 'moveRight', icon: 'arrow-right', field: 'x', step: 0.04 },
    ],
] as const;

interface PhotoAdjusterProps {
    photo: GarmentPhoto;
    onClose(transform: PhotoTransform): void;
}

/** Moves, zooms and rotates a photo inside its tile. It is open while it is mounted. */
export function PhotoAdjuster({ photo, onClose }: PhotoAdjusterProps): ReactElement {
    const { t } = useTranslation(['photos', 'common']);
    const colours = useColours();
    const image = useLocalImage(photo, true);
    const defaultTransform = image ? getDefaultTransform(image) : IDENTITY_TRANSFORM;
    const transform = useSharedValue(
        isIdentityTransform(photo.transform) ? defaultTransform : photo.transform,
    );
    const [width, setWidth] = useState(0);
    const height = width / TILE_ASPECT_RATIO;

    function applyStep(field: keyof PhotoTransform, step: number): void {
        const current = transform.get();
        transform.set(clampTransform({ ...current, [field]: current[field] + step }));
    }

    function constrainTransform(): void {
        transform.set(clampTransform(transform.get()));
    }

    function handleGestureEnd(): void {
        'worklet';
        scheduleOnRN(constrainTransform);
    }

    const gesture = Gesture.Simultaneous(
        Gesture.Pan()
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => {
                const current = transform.get();
                transform.set({
                    ...current,
                    x: current.x + changeX / width,
                    y: current.y + changeY / height,
                });
            })
            .onEnd(handleGestureEnd),
        Gesture.Pinch()
            .onChange(({ scaleChange }) => {
                const current = transform.get();
                transform.set({ ...current, scale: current.scale * scaleChange });
            })
            .onEnd(handleGestureEnd),
        Gesture.Rotation()
            .onChange(({ rotationChange }) => {
                const current = transform.get();
                transform.set({
                    ...current,
                    rotation: current.rotation + (rotationChange * 180) / Math.PI,
                });
            })
            .onEnd(handleGestureEnd),
    );
    const transformStyle = useAnimatedStyle(() => {
        const { x, y, scale, rotation } = transform.get();
        return {
            transform: [
                { translateX: x * width },
                { translateY: y * height },
                { rotate: `${rotation}deg` },
                { scale },
            ],
        };
    });

    function closeAdjuster(): void {
        const result = clampTransform(transform.get());
        // The default is stored as the identity, since that of the cut-out is a different one.
        onClose(shallowEqual(result, defaultTransform) ? IDENTITY_TRANSFORM : result);
    }

    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={closeAdjuster}>
            <GestureHandlerRootView style={styles.fill}>
                <Screen
                    hasOwnList
                    header={
                        <StackHeader
                            title={t('adjust.title')}
                            onBack={closeAdjuster}
                            trailing={
                                <IconButton
                                    icon="restore"
                                    label={t('adjust.reset')}
                                    onPress={() => transform.set(defaultTransform)}
                                />
                            }
                        />
                    }
                    footer={<Button label={t('common:done')} onPress={closeAdjuster} />}
                >
                    <View
                        style={styles.area}
                        onLayout={({ nativeEvent: { layout } }) =>
                            setWidth(Math.min(layout.width, layout.height * TILE_ASPECT_RATIO))
                        }
                    >
                        <GestureDetector gesture={gesture}>
                            <View
                                collapsable={false}
                                style={[
                                    styles.frame,
                                    { width, height, backgroundColor: colours.garmentTile },
                                ]}
                            >
                                <Animated.View style={[styles.fill, transformStyle]}>
                                    {image && (
                                        <PhotoImage
                                            image={image}
                                            transform={IDENTITY_TRANSFORM}
                                            isInset
                                            isLarge
                                        />
                                    )}
                                </Animated.View>
                            </View>
                        </GestureDetector>
                    </View>
                    <View style={styles.controls}>
                        <Text variant="label" colour="textSecondary" isCentred>
                            {t('adjust.hint')}
                        </Text>
                        {BUTTON_ROWS.map((buttons, rowIndex) => (
                            <View key={rowIndex} style={styles.row}>
                                {buttons.map(({ name, icon, field, step }) => (
                                    <IconButton
                                        key={name}
                                        variant="tonal"
                                        icon={icon}
                                        label={t(`adjust.${name}`)}
                                        onPress={() => applyStep(field, step)}
                                    />
                                ))}
                            </View>
                        ))}
                    </View>
                </Screen>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: SPACING.lg },
    frame: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.card },
    controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
