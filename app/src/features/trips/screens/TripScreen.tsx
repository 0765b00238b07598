import { canFormOutfit } from '@lapel/domain/stylist/slots';
import { listSectionGarments } from '@lapel/domain/trips/packingList';
import type { Trip } from '@lapel/domain/trips/trip';
import { getTripPhase } from '@lapel/domain/trips/tripDates';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/core/Button';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Screen } from '../../../components/core/Screen';
import { SegmentedControl } from '../../../components/core/SegmentedControl';
import { showToast } from '../../../components/core/ToastHost';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNow } from '../../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ActionRow } from '../../outfits/components/ActionRow';
import { selectStylistGarments } from '../../outfits/stylistSelectors';
import { ConsentNotice } from '../../preferences/components/ConsentNotice';
import { useProfile, useSyncRefresh, useUndoToast } from '../../sync/syncHooks';
import { completeTripSuitcase } from '../adviceThunks';
import { DailyTips } from '../components/DailyTips';
import { PackingList } from '../components/PackingList';
import { TripSummary } from '../components/TripSummary';
import { UnpackOffer } from '../components/UnpackOffer';
import { selectPackingSections, selectTripToUnpack } from '../tripsSelectors';
import { useTripAdvice } from '../useTripAdvice';

/** Resolves once the pending state is drawn: the timer runs after the frame that shows it. */
function waitForPaint(): Promise<void> {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

function SuitcaseActions({ trip, hasPieces }: { trip: Trip; hasPieces: boolean }): ReactElement {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const showUndoToast = useUndoToast();
    const { aiConsent } = useProfile();
    const hasWardrobe = useAppSelector((state) => canFormOutfit(selectStylistGarments(state)));
    const completion = useAsyncAction(async () => {
        // Offline, the engine runs on this thread and blocks rendering until it ends.
        await waitForPaint();
        const { addedCount, undoChanges } = await dispatch(completeTripSuitcase(trip));
        if (addedCount > 0) {
            showUndoToast(t('complete.added', { count: addedCount }), undoChanges);
        } else if (hasWardrobe) {
            showToast(t('complete.nothingToAdd'));
        } else {
            showToast(t('complete.wardrobeTooSmall'), {
                label: t('complete.addGarment'),
                onPress: () => navigation.navigate('GarmentEditor', {}),
            });
        }
    });
    return (
        <>
            <Button
                label={t('complete.action')}
                isDisabled={!aiConsent}
                isPending={completion.isPending}
                onPress={completion.run}
            />
            {hasPieces && (
                <ActionRow>
                    <Button
                        variant="text"
                        label={t('review.title')}
                        isDisabled={!aiConsent}
                        onPress={() => navigation.navigate('SuitcaseReview', { tripId: trip.id })}
                    />
                </ActionRow>
            )}
        </>
    );
}

export function TripScreen({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    const navigation = useNavigation();
    const now = useNow();
    const { aiConsent } = useProfile();
    const sections = useAppSelector((state) => selectPackingSections(state, trip.id));
    const isToUnpack = useAppSelector((state) => selectTripToUnpack(state, now)?.id === trip.id);
    const advice = useTripAdvice(trip);
    const phase = getTripPhase(trip, now);
    const hasPieces = listSectionGarments(sections).length > 0;
    const [selectedTab, setSelectedTab] = useState<'packing' | 'tips'>(
        phase === 'current' && hasPieces && aiConsent ? 'tips' : 'packing',
    );
    const tab = phase === 'past' ? 'packing' : selectedTab;
    const hasOutfits = advice.tips.some(({ outfit }) => outfit !== null);
    const hasActions =
        phase !== 'past' && (tab === 'packing' || (!hasOutfits && advice.status !== 'loading'));
    return (
        <Screen
            refresh={useSyncRefresh()}
            header={
                <StackHeader
                    title={trip.destinationName}
                    trailing={
                        <IconButton
                            icon="pencil-outline"
                            label={t('editor.editTitle')}
                            onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
                        />
                    }
                />
            }
            footer={hasActions && <SuitcaseActions trip={trip} hasPieces={hasPieces} />}
        >
            <TripSummary trip={trip} sections={sections} tips={advice.tips} />
            {isToUnpack && <UnpackOffer trip={trip} />}
            {phase !== 'past' && (
                <>
                    <SegmentedControl
                        segments={[
                            { value: 'packing', label: t('packing.tab') },
                            { value: 'tips', label: t('tips.tab') },
                        ]}
                        value={tab}
                        onChange={(value) => setSelectedTab(value)}
                    />
                    <ConsentNotice consents={['aiConsent']} />
                </>
            )}
            {tab === 'packing' ? (
                <PackingList trip={trip} sections={sections} advice={advice} />
            ) : (
                <DailyTips trip={trip} advice={advice} />
            )}
        </Screen>
    );
}
