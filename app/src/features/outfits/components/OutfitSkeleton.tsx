import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/core/Skeleton';
import { SPACING } from '../../../styles/metrics';
import { COLLAGE_ASPECT_RATIO } from './OutfitCollage';
import { OutfitOutline } from './OutfitOutline';

export function OutfitSkeleton({
    aspectRatio = COLLAGE_ASPECT_RATIO,
}: {
    aspectRatio?: number;
}): ReactElement {
    const { t } = useTranslation('outfits');
    return (
        <View accessible aria-busy aria-label={t('result.loading')} style={styles.skeleton}>
            <OutfitOutline isPending message={t('result.loading')} aspectRatio={aspectRatio} />
            <Skeleton style={styles.headline} />
            <Skeleton style={styles.line} />
            <Skeleton style={[styles.line, styles.lastLine]} />
        </View>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: SPACING.lg },
    headline: { width: '60%', height: 24 },
    line: { height: 14 },
    lastLine: { width: '80%' },
});
