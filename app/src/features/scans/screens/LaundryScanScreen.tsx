import type { ScanMatch } from '@lapel/domain/contracts/scans';
import { type ErrorReason, getErrorReason, isRefusal } from '@lapel/domain/core/errors';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { useErrorHandler, useErrorMessage } from '../../../hooks/useErrorHandler';
import type { ImageSource } from '../../../services/ImageEncoder';
import { createId } from '../../../store/createId';
import { useAppDispatch } from '../../../store/hooks';
import { CameraCapture } from '../../photos/components/CameraCapture';
import { ScanChecklist } from '../components/ScanChecklist';
import { ScanIntroduction } from '../components/ScanIntroduction';
import { ScanProgress } from '../components/ScanProgress';
import { scanPile } from '../scansThunks';

type Stage =
    | { name: 'introduction' | 'camera' }
    | { name: 'scanning'; source: ImageSource }
    | { name: 'failed'; source: ImageSource; requestId: string; error: unknown }
    | { name: 'result'; source: ImageSource; matches: ScanMatch[] };

/** The same photo would fail again. */
const PHOTO_REASONS: ErrorReason[] = ['photoTruncated', 'photoUnsupported', 'photoTooLarge'];

export function LaundryScanScreen(): ReactElement {
    const { t } = useTranslation(['scans', 'common']);
    const dispatch = useAppDispatch();
    const handleError = useErrorHandler();
    const getErrorMessage = useErrorMessage();
    const [stage, setStage] = useState<Stage>({ name: 'introduction' });
    const showIntroduction = (): void => setStage({ name: 'introduction' });
    usePreventRemove(stage.name === 'camera', showIntroduction);

    async function runScan(source: ImageSource, requestId = createId()): Promise<void> {
        setStage({ name: 'scanning', source });
        try {
            setStage({
                name: 'result',
                source,
                matches: await dispatch(scanPile(source, requestId)),
            });
        } catch (error) {
            if (isRefusal(error)) {
                showIntroduction();
                handleError(error);
            } else {
                setStage({ name: 'failed', source, requestId, error });
            }
        }
    }

    switch (stage.name) {
        case 'introduction':
            return (
                <ScanIntroduction
                    onOpenCamera={() => setStage({ name: 'camera' })}
                    onPick={runScan}
                />
            );
        case 'camera':
            return (
                <CameraCapture
                    maxCount={1}
                    getHint={() => t('cameraHint')}
                    onDone={([source]) => source && void runScan(source)}
                    onClose={showIntroduction}
                />
            );
        case 'scanning':
            return <ScanProgress source={stage.source} />;
        case 'result':
            return (
                <ScanChecklist
                    source={stage.source}
                    matches={stage.matches}
                    onRetake={showIntroduction}
                />
            );
        case 'failed': {
            const reason = getErrorReason(stage.error);
            const isPhotoAtFault = PHOTO_REASONS.includes(reason);
            const retakeAction = { label: t('useAnotherPhoto'), onPress: showIntroduction };
            const retryAction = {
                label: t('common:tryAgain'),
                onPress: () => runScan(stage.source, stage.requestId),
            };
            return (
                <Screen header={<StackHeader title={t('title')} />}>
                    <StateView
                        artwork={
                            reason === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'
                        }
                        title={t('failedTitle')}
                        message={getErrorMessage(stage.error)}
                        action={isPhotoAtFault ? retakeAction : retryAction}
                        secondaryAction={isPhotoAtFault ? undefined : retakeAction}
                    />
                </Screen>
            );
        }
    }
}
