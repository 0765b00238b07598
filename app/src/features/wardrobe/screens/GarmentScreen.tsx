import { getLocalDate } from '@lapel/domain/core/dates';
import { type Garment, isAvailable } from '@lapel/domain/garments/garment';
import { moveCoverFirst } from '@lapel/domain/wardrobe/photoEdits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { SectionHeader } from '../../../components/core/SectionHeader';
import { Text } from '../../../components/core/Text';
import { GarmentIllustration } from '../../../components/illustrations/GarmentIllustration';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTimeZone, useToday } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/formatters';
import { useLabels } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { usePriceFormatter } from '../../history/usePriceFormatter';
import { PhotoCarousel, PhotoStrip } from '../../photos/components/PhotoCarousel';
import { selectGarmentPhotos, selectIsUploadPending } from '../../photos/photosSelectors';
import { useDocument } from '../../sync/syncHooks';
import { AttributeRow, formatAttribute } from '../components/AttributeRow';
import { CareSymbolIcon } from '../components/CareSymbolIcon';
import { LaundryStateTabs } from '../components/LaundryStateTabs';
import { MissingGarmentScreen } from '../components/MissingGarmentScreen';
import { TileBadge } from '../components/TileBadge';
import { useGarmentActions } from '../useGarmentActions';
import { selectWearCounts } from '../wardrobeSelectors';

/** Leaves the name and the laundry state in view on a small phone. */
const PHOTO_HEIGHT_RATIO = 0.41;
const FACT_FIELDS = ['type', 'colours', 'material', 'pattern', 'fit', 'occasions'] as const;

function GarmentPhotos({ garment }: { garment: Garment }): ReactElement {
    const { t } = useTranslation('photos');
    const { id, coverPhotoId } = garment;
    const photos = useAppSelector((state) => selectGarmentPhotos(state, id));
    const isUploadPending = useAppSelector((state) => selectIsUploadPending(state, id));
    const height = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
    const [index, setIndex] = useState(0);
    const pager = {
        photos: moveCoverFirst(photos, coverPhotoId),
        index: index < photos.length ? index : 0,
        onIndexChange: setIndex,
        fallback: <GarmentIllustration garment={garment} />,
    };
    return (
        <View style={styles.section}>
            <PhotoCarousel {...pager} height={height}>
                {isUploadPending && (
                    <TileBadge icon="cloud-upload-outline" label={t('uploadPending')} />
                )}
            </PhotoCarousel>
            {photos.length > 1 && <PhotoStrip {...pager} coverPhotoId={coverPhotoId} />}
        </View>
    );
}

function WearFigures({ garment }: { garment: Garment }): ReactElement {
    const { t } = useTranslation('wardrobe');
    const { formatDate, formatNumber } = useFormatters();
    const formatPrice = usePriceFormatter();
    const timeZone = useTimeZone();
    const today = useToday();
    const isStacked = useIsLargeText();
    const recordedCount = useAppSelector((state) => selectWearCounts(state).get(garment.id));
    // A piece marked as worn by hand has no wear record.
    const wearCount = recordedCount ?? (garment.lastWornAt === null ? 0 : 1);
    const { lastWornAt, price } = garment;
    const lastDate = lastWornAt === null ? null : getLocalDate(lastWornAt, timeZone);
    const dateStyle = lastDate?.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
    const figures: { label: string; value: string }[] = [
        { label: t('detail.wearCount', { count: wearCount }), value: formatNumber(wearCount, 0) },
        { label: t('detail.lastWorn'), value: lastDate ? formatDate(lastDate, dateStyle) : '–' },
    ];
    if (price !== null) {
        const label = t(wearCount > 0 ? 'detail.costPerWear' : 'fields.price');
        figures.push({ label, value: formatPrice(price / Math.max(1, wearCount)) });
    }
    return (
        <Card style={!isStacked && styles.figures}>
            {figures.map(({ label, value }) => (
                <View key={label} accessible style={!isStacked && styles.fill}>
                    <Text weight="semiBold" isCentred>
                        {value}
                    </Text>
                    <Text variant="caption" colour="textSecondary" isCentred>
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

function CareInstructions({ garment }: { garment: Garment }): ReactElement {
    const { t } = useTranslation('wardrobe');
    const labels = useLabels();
    return (
        <View style={styles.section}>
            <SectionHeader title={t('fields.care')} />
            {garment.estimatedFields.includes('care') && (
                <Text variant="caption" colour="warning">
                    {t('detail.careEstimated')}
                </Text>
            )}
            {garment.care.map((symbol) => (
                <View key={symbol} style={styles.careRow}>
                    <CareSymbolIcon symbol={symbol} />
                    <Text variant="label" style={styles.fill}>
                        {labels.careSymbols[symbol]}
                    </Text>
                </View>
            ))}
        </View>
    );
}

export function GarmentScreen({ navigation, route }: ScreenProps<'Garment'>): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const labels = useLabels();
    const { deleteWithUndo, setStateWithUndo } = useGarmentActions();
    const { garmentId } = route.params;
    const garment = useDocument('garments', garmentId);
    if (garment === undefined) {
        return <MissingGarmentScreen />;
    }
    const editButton = (
        <IconButton
            icon="pencil-outline"
            label={t('common:edit')}
            onPress={() => navigation.navigate('GarmentEditor', { garmentId })}
        />
    );
    const styleButton = (
        <Button
            label={t(isAvailable(garment) ? 'detail.style' : 'detail.styleWhenClean')}
            isDisabled={!isAvailable(garment)}
            onPress={() => navigation.push('OutfitResult', { lockedGarmentId: garmentId })}
        />
    );
    return (
        <Screen
            header={<StackHeader trailing={editButton} />}
            footer={garment.isBasic ? undefined : styleButton}
        >
            <GarmentPhotos garment={garment} />
            <Text role="heading" variant="title">
                {garment.name}
            </Text>
            <LaundryStateTabs
                state={garment.laundryState}
                onChange={(state) => setStateWithUndo([garment], state)}
            />
            <WearFigures garment={garment} />
            <View>
                {FACT_FIELDS.filter((field) => formatAttribute(garment, field, labels)).map(
                    (field) => (
                        <AttributeRow key={field} fields={garment} field={field} />
                    ),
                )}
            </View>
            {garment.care.length > 0 && <CareInstructions garment={garment} />}
            <Button
                variant="dangerText"
                icon="trash-can-outline"
                label={t('deletePiece')}
                onPress={() => {
                    navigation.goBack();
                    deleteWithUndo([garment]);
                }}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm },
    figures: { flexDirection: 'row', paddingVertical: SPACING.md },
    fill: { flex: 1 },
    careRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
