import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { playSuccessHaptic } from '../../../components/core/haptics';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { showToast } from '../../../components/core/ToastHost';
import type { ScreenProps } from '../../../navigation/routes';
import type { ImageSource } from '../../../services/ImageEncoder';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useDocument } from '../../sync/syncHooks';
import { GarmentThumbnail } from '../components/GarmentThumbnail';
import { MissingGarmentScreen } from '../components/MissingGarmentScreen';
import { SOURCE_BUTTONS_HEIGHT, SourceButtons } from '../components/SourceButtons';
import { CategoryPicker } from '../components/TypePicker';
import { AnalysisPanel } from '../editor/AnalysisPanel';
import { AttributeFields, NameField, TypeCandidates } from '../editor/AttributeFields';
import { DetailFields } from '../editor/DetailFields';
import { PhotoEditor, useEditorPhotoHeight } from '../editor/PhotoEditor';
import { useAnalysis } from '../editor/useAnalysis';
import { useGarmentForm } from '../editor/useGarmentForm';
import { usePhotoIntake } from '../editor/usePhotoIntake';
import { useGarmentActions } from '../useGarmentActions';

export function GarmentEditorScreen({
    navigation,
    route,
}: ScreenProps<'GarmentEditor'>): ReactElement {
    const { t } = useTranslation(['wardrobe', 'common']);
    const { deleteWithUndo } = useGarmentActions();
    const { garmentId, sources } = route.params ?? {};
    const garment = useDocument('garments', garmentId);
    const [isNew] = useState(garment === undefined);
    const form = useGarmentForm(garment);
    const analysis = useAnalysis(form);
    const intake = usePhotoIntake(form, () => isNew && analysis.runIfAllowed());
    const photoHeight = useEditorPhotoHeight();
    const { fields } = form;
    const photoCount = form.values.photos.length;

    const addedSources = useRef<ImageSource[]>(undefined);
    useEffect(() => {
        if (sources !== undefined && sources !== addedSources.current) {
            addedSources.current = sources;
            void intake.addSources(sources);
        }
    }, [sources, intake]);

    if (!isNew && garment === undefined) {
        return <MissingGarmentScreen />;
    }

    function handleSaved(): void {
        playSuccessHaptic();
        if (isNew) {
            showToast(t('editor.added', { name: fields.name }));
        }
        form.allowLeaving();
        navigation.goBack();
    }

    const deleteButton = garment && (
        <IconButton
            icon="trash-can-outline"
            label={t('deletePiece')}
            onPress={() => {
                form.allowLeaving();
                // The screen below may be this garment's own, which has nothing left to show.
                const isOverDetail = navigation.getState().routes.at(-2)?.name === 'Garment';
                navigation.pop(isOverDetail ? 2 : 1);
                deleteWithUndo([garment]);
            }}
        />
    );
    const emptyPhotos = intake.isPending ? (
        <Skeleton style={[styles.skeleton, { height: photoHeight }]} />
    ) : (
        <SourceButtons
            onCamera={intake.openCamera}
            onLibrary={intake.openLibrary}
            leading={
                fields.type === null ? undefined : (
                    <GarmentThumbnail
                        garment={{ ...fields, type: fields.type }}
                        size={SOURCE_BUTTONS_HEIGHT}
                    />
                )
            }
        />
    );
    return (
        <Screen
            header={
                <StackHeader
                    title={t(garment ? 'editor.editTitle' : 'editor.newTitle')}
                    trailing={deleteButton}
                />
            }
            footer={
                <Button
                    label={t('common:save')}
                    isDisabled={intake.isPending}
                    onPress={() => form.save(handleSaved)}
                />
            }
        >
            {photoCount > 0 ? <PhotoEditor form={form} intake={intake} /> : emptyPhotos}
            {intake.failure !== null && <Notice tone="error" message={intake.failure} />}
            {photoCount > 0 && !intake.isPending && (
                <AnalysisPanel analysis={analysis} photoCount={photoCount} />
            )}
            {garment?.batchId ? <Notice message={t('editor.batchNotice')} /> : null}
            <NameField form={form} />
            <TypeCandidates form={form} />
            <View style={styles.category}>
                <Text variant="label" weight="medium">
                    {t('fields.category')}
                </Text>
                <CategoryPicker
                    category={fields.type === null ? null : fields.category}
                    onSelect={(category) => form.setOpenAttribute({ field: 'type', category })}
                />
                <AttributeFields form={form} />
            </View>
            <DetailFields form={form} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    skeleton: { borderRadius: RADIUS.card },
    category: { gap: SPACING.sm },
});
