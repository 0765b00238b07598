import { analyseGarmentContract } from '@lapel/domain/contracts/vision';
import { MAX_PHOTOS_PER_IMPORT } from '@lapel/domain/core/limits';
import { TILE_ASPECT_RATIO } from '@lapel/domain/wardrobe/photoEdits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { Notice } from '../../../components/core/Notice';
import { ProgressBar } from '../../../components/core/ProgressBar';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/routes';
import type { ImageSource } from '../../../services/ImageEncoder';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import { useRemainingCount } from '../../subscription/subscriptionHooks';
import { useProfile } from '../../sync/syncHooks';
import { ANALYSIS_COUNTER } from '../analysisThunks';
import { selectQueuedAnalysisIds } from '../importSelectors';
import { startImport } from '../importThunks';
import { pickPhotos } from '../pickThunks';

const PREVIEW_COUNT = 8;
const { consents } = analyseGarmentContract;

function SourcePreviews({ sources }: { sources: ImageSource[] }): ReactElement {
    const colours = useColours();
    const shownCount = sources.length > PREVIEW_COUNT ? PREVIEW_COUNT - 1 : PREVIEW_COUNT;
    return (
        <View aria-hidden style={styles.previews}>
            {sources.slice(0, shownCount).map(({ uri }, index) => (
                <View key={index} style={styles.cell}>
                    <Image
                        source={{ uri }}
                        resizeMethod="resize"
                        style={[styles.preview, { backgroundColor: colours.garmentTile }]}
                    />
                </View>
            ))}
            {sources.length > shownCount && (
                <View style={styles.cell}>
                    <View style={[styles.preview, { backgroundColor: colours.primaryContainer }]}>
                        <Text variant="heading" colour="primary" isCentred>
                            +{sources.length - shownCount}
                        </Text>
                    </View>
                </View>
            )}
        </View>
    );
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
    const { t } = useTranslation('photos');
    const dispatch = useAppDispatch();
    const profile = useProfile();
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const queuedCount = useAppSelector(selectQueuedAnalysisIds).size;
    const remainingCount = Math.max(0, useRemainingCount(ANALYSIS_COUNTER) - queuedCount);
    const pickedSources = route.params?.sources ?? [];
    const sources = pickedSources.slice(0, MAX_PHOTOS_PER_IMPORT);
    const hasConsent = consents.every((consent) => profile[consent]);
    const analysisCount = hasConsent ? Math.min(sources.length, remainingCount) : 0;
    const allowLeaving = useUnsavedChangesGuard(sources.length > 0);

    const pick = useAsyncAction(async () => {
        const picked = await dispatch(pickPhotos({ screen: 'Import' }, MAX_PHOTOS_PER_IMPORT));
        navigation.setParams({ sources: picked });
    });
    const start = useAsyncAction(async (count: number) => {
        dispatch(startImport(sources, count));
        allowLeaving();
        navigation.replace('Drafts');
    });
    const header = <StackHeader title={t('import.title')} />;

    if (sources.length === 0) {
        return (
            <Screen header={header}>
                <StateView
                    artwork={[
                        ['jeans', 'denim'],
                        ['shirt', 'lightBlue'],
                        ['sweater', 'burgundy'],
                    ]}
                    title={t('import.introTitle')}
                    message={t('import.introMessage', { maxCount: MAX_PHOTOS_PER_IMPORT })}
                    action={{ label: t('chooseFromLibrary'), onPress: pick.run }}
                    secondaryAction={{
                        label: t('takePhotos'),
                        onPress: () =>
                            navigation.navigate('Camera', {
                                targetScreen: 'Import',
                                maxCount: MAX_PHOTOS_PER_IMPORT,
                            }),
                    }}
                />
                <ConsentNotice consents={consents} />
            </Screen>
        );
    }
    const costText = t('import.cost', { count: remainingCount, analysisCount });
    return (
        <Screen
            header={header}
            footer={
                <>
                    <Button
                        label={t('import.start', { count: sources.length })}
                        onPress={() => start.run(analysisCount)}
                    />
                    {analysisCount > 0 && (
                        <Button
                            variant="text"
                            label={t('import.startWithoutAnalysis')}
                            onPress={() => start.run(0)}
                        />
                    )}
                </>
            }
        >
            <SourcePreviews sources={sources} />
            {pickedSources.length > sources.length && (
                <Notice
                    tone="warning"
                    message={t('import.tooMany', { maxCount: sources.length })}
                />
            )}
            <Card>
                <Text variant="heading">{t('photoCount', { count: sources.length })}</Text>
                {analysisCount > 0 && (
                    <>
                        <Text variant="label">{costText}</Text>
                        <ProgressBar progress={analysisCount / remainingCount} label={costText} />
                    </>
                )}
                <Text variant="label" colour="textSecondary">
                    {t(analysisCount > 0 ? 'import.withAnalysis' : 'import.withoutAnalysis')}
                </Text>
            </Card>
            <ConsentNotice consents={consents} />
            {hasConsent && analysisCount < sources.length && (
                <Notice
                    tone="warning"
                    message={t('import.overLimit', { count: sources.length - analysisCount })}
                    action={{
                        label: t('seePlans'),
                        onPress: () =>
                            navigation.navigate('Paywall', { counter: ANALYSIS_COUNTER }),
                    }}
                />
            )}
            {!isOnline && analysisCount > 0 && (
                <Notice icon="cloud-off-outline" message={t('import.offline')} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    previews: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
    cell: { width: '25%', padding: SPACING.xs },
    preview: {
        width: '100%',
        aspectRatio: TILE_ASPECT_RATIO,
        justifyContent: 'center',
        borderRadius: RADIUS.control,
    },
});
