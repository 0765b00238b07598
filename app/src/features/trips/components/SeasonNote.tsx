import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Trip } from '@lapel/domain/trips/trip';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { Icon } from '../../../components/core/Icon';
import { Skeleton } from '../../../components/core/Skeleton';
import { Text } from '../../../components/core/Text';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../styles/metrics';
import { useProfile } from '../../sync/syncHooks';
import { loadSeasonNote } from '../adviceThunks';
import { selectSeasonNote } from '../tripsSelectors';

interface SeasonNoteProps {
    trip: Trip;
    /** The trip's first date beyond the forecast. */
    firstDate: IsoDate;
}

export function SeasonNote({ trip, firstDate }: SeasonNoteProps): ReactElement {
    const { t } = useTranslation(['trips', 'common']);
    const dispatch = useAppDispatch();
    const { formatDate } = useFormatters();
    const { aiConsent, language, temperatureUnit } = useProfile();
    const note = useAppSelector((state) => selectSeasonNote(state, trip));
    const isOnline = useAppSelector((state) => state.device.isOnline);
    const [hasFailed, setHasFailed] = useState(false);
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (aiConsent) {
            dispatch(loadSeasonNote(trip)).catch(() => setHasFailed(true));
        }
    }, [dispatch, trip, firstDate, aiConsent, language, temperatureUnit, isOnline, retryCount]);

    function retryLoading(): void {
        setHasFailed(false);
        setRetryCount(retryCount + 1);
    }

    const missingNoteText = aiConsent
        ? hasFailed && t('forecast.noteFailed')
        : t('forecast.noteConsent');
    const text = note?.text ?? missingNoteText;
    return (
        <View style={styles.note}>
            <Icon name="calendar-clock" size={20} colour="primary" />
            <View style={styles.texts}>
                <Text variant="label" weight="medium">
                    {firstDate === trip.startDate
                        ? t('forecast.notYet')
                        : t('forecast.notYetFrom', { date: formatDate(firstDate, 'dayMonth') })}
                </Text>
                {text ? (
                    <Text variant="label" colour="textSecondary">
                        {text}
                    </Text>
                ) : (
                    <Skeleton style={styles.skeleton} />
                )}
                {hasFailed && aiConsent && note === undefined && (
                    <Button
                        variant="text"
                        label={t('common:tryAgain')}
                        style={styles.retryButton}
                        onPress={retryLoading}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: SPACING.sm },
    texts: { flex: 1, gap: 2 },
    skeleton: { height: 58 },
    retryButton: { alignSelf: 'flex-start', marginLeft: -SPACING.xs, marginBottom: -SPACING.md },
});
