import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '../../../components/core/haptics';
import { StackHeader } from '../../../components/core/Header';
import { Icon } from '../../../components/core/Icon';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { Shutter } from '../../../services/Camera';
import type { ImageSource } from '../../../services/ImageEncoder';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';

type CameraStatus = 'asking' | 'starting' | 'ready' | 'denied' | 'unavailable';

interface CameraCaptureProps {
    maxCount: number;
    /** The advice over the viewfinder once `photoCount` photos have been taken. */
    getHint(photoCount: number): string;
    /** Called on Done, and on the photo that reaches `maxCount`. */
    onDone(sources: ImageSource[]): void;
    onClose(): void;
}

function useCameraStatus(): [CameraStatus, (status: CameraStatus) => void] {
    const { camera } = useServices();
    const [status, setStatus] = useState<CameraStatus>('asking');
    useEffect(() => {
        camera.requestPermission().then(
            (isGranted) => setStatus(isGranted ? 'starting' : 'denied'),
            () => setStatus('unavailable'),
        );
    }, [camera]);
    // The user may come back from Settings with the permission granted.
    useForegroundEffect(
        useCallback(() => {
            if (status === 'denied') {
                camera
                    .hasPermission()
                    .then((isGranted) => isGranted && setStatus('starting'), console.warn);
            }
        }, [camera, status]),
    );
    return [status, setStatus];
}

function FramingGuide(): ReactElement {
    const borderColor = useColours().overlaySurface;
    return (
        <View aria-hidden style={styles.guide}>
            {CORNERS.map((corner, index) => (
                <View
                    key={index}
                    style={[
                        styles.corner,
                        corner,
                        { borderColor, transform: [{ rotate: `${index * 90}deg` }] },
                    ]}
                />
            ))}
        </View>
    );
}

/** A whole screen: asks for the permission, explains a refusal, and takes a series of photos. */
export function CameraCapture({
    maxCount,
    getHint,
    onDone,
    onClose,
}: CameraCaptureProps): ReactElement {
    const { t } = useTranslation(['photos', 'common']);
    const { camera, photoPicker } = useServices();
    const colours = useColours();
    const insets = useSafeAreaInsets();
    const shutter = useRef<Shutter>(null);
    const [status, setStatus] = useCameraStatus();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [sources, setSources] = useState<ImageSource[]>([]);
    const allowLeaving = useUnsavedChangesGuard(sources.length > 0);
    const lastSource = sources.at(-1);

    function finishCapture(finalSources: ImageSource[]): void {
        allowLeaving();
        onDone(finalSources);
    }

    const capture = useAsyncAction(async () => {
        playSelectionHaptic();
        const source = await shutter.current?.takePhoto();
        const nextSources = source ? [...sources, source] : sources;
        if (nextSources.length >= maxCount) {
            finishCapture(nextSources);
        } else {
            setSources(nextSources);
        }
    });
    const pick = useAsyncAction(async () => {
        const pickedSources = await photoPicker.pickPhotos(maxCount - sources.length);
        if (pickedSources.length > 0) {
            finishCapture([...sources, ...pickedSources]);
        }
    });

    if (status === 'denied' || status === 'unavailable') {
        const libraryAction = { label: t('chooseFromLibrary'), onPress: pick.run };
        const settingsAction = {
            label: t('common:openSettings'),
            onPress: () => Linking.openSettings(),
        };
        return (
            <Screen header={<StackHeader onBack={onClose} />}>
                <StateView
                    artwork="camera-off-outline"
                    title={t(`camera.${status}.title`)}
                    message={t(`camera.${status}.message`)}
                    action={status === 'denied' ? settingsAction : libraryAction}
                    secondaryAction={status === 'denied' ? libraryAction : undefined}
                />
            </Screen>
        );
    }
    return (
        <View
            style={[
                styles.screen,
                {
                    backgroundColor: colours.onOverlaySurface,
                    paddingTop: insets.top,
                    paddingBottom: insets.bottom,
                },
            ]}
        >
            <StatusBar style="light" />
            <View style={styles.bar}>
                <IconButton
                    variant="overlay"
                    icon="close"
                    label={t('common:close')}
                    onPress={onClose}
                />
                {maxCount > 1 && (
                    <Text weight="medium" colour="overlaySurface" aria-live="polite">
                        {t('camera.count', { photoCount: sources.length, maxCount })}
                    </Text>
                )}
                <IconButton
                    variant="overlay"
                    icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
                    label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
                    onPress={() => setIsTorchOn(!isTorchOn)}
                />
            </View>
            <View style={styles.viewfinder}>
                {status !== 'asking' && (
                    <camera.Viewfinder
                        ref={shutter}
                        isTorchOn={isTorchOn}
                        onReady={() => setStatus('ready')}
                        onError={() => setStatus('unavailable')}
                    />
                )}
                <FramingGuide />
            </View>
            <Text variant="label" colour="overlaySurface" isCentred style={styles.hint}>
                {getHint(sources.length)}
            </Text>
            <View style={styles.bar}>
                {lastSource ? (
                    <Touchable
                        aria-label={t('camera.removeLast')}
                        onPress={() => setSources(sources.slice(0, -1))}
                    >
                        <Image source={{ uri: lastSource.uri }} style={styles.lastPhoto} />
                        <View style={[styles.undo, { backgroundColor: colours.overlaySurface }]}>
                            <Icon name="close" size={14} colour="onOverlaySurface" />
                        </View>
                    </Touchable>
                ) : (
                    <IconButton
                        variant="overlay"
                        icon="image-multiple-outline"
                        label={t('chooseFromLibrary')}
                        onPress={pick.run}
                    />
                )}
                <Touchable
                    aria-label={t('camera.shutter')}
                    disabled={status !== 'ready' || capture.isPending}
                    onPress={() => capture.run()}
                    style={[styles.shutter, { borderColor: colours.overlaySurface }]}
                >
                    <View style={[styles.disc, { backgroundColor: colours.overlaySurface }]} />
                </Touchable>
                <View style={styles.slot}>
                    {lastSource && (
                        <IconButton
                            variant="primary"
                            icon="check"
                            label={t('common:done')}
                            onPress={() => finishCapture(sources)}
                        />
                    )}
                </View>
            </View>
        </View>
    );
}

/** Clockwise from the top left. */
const CORNERS = [
    { top: 0, left: 0 },
    { top: 0, right: 0 },
    { bottom: 0, right: 0 },
    { bottom: 0, left: 0 },
];

const styles = StyleSheet.create({
    screen: { flex: 1 },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.md,
    },
    viewfinder: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.sheet },
    guide: { flex: 1, margin: SPACING.xl, pointerEvents: 'none' },
    corner: {
        position: 'absolute',
        width: 40,
        height: 40,
        borderTopWidth: 3,
        borderLeftWidth: 3,
        borderTopLeftRadius: RADIUS.card,
    },
    hint: { minHeight: 52, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
    shutter: { width: 76, height: 76, padding: 4, borderWidth: 3, borderRadius: RADIUS.full },
    disc: { flex: 1, borderRadius: RADIUS.full },
    slot: { width: TOUCH_TARGET_SIZE },
    lastPhoto: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        borderRadius: RADIUS.control,
    },
    undo: { position: 'absolute', top: -6, right: -6, padding: 3, borderRadius: RADIUS.full },
});
