import type { Trip } from '@lapel/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '../../../components/core/Switch';
import { useAppDispatch } from '../../../store/hooks';
import { useProfile } from '../../sync/syncHooks';
import { updateProfile } from '../../sync/syncThunks';

export function TravelModeSwitch({ trip }: { trip: Trip }): ReactElement {
    const { t } = useTranslation('trips');
    const dispatch = useAppDispatch();
    const { travelModeTripId } = useProfile();
    return (
        <Switch
            label={t('travelMode.switchLabel', { name: trip.destinationName })}
            isOn={travelModeTripId === trip.id}
            onChange={(isOn) =>
                dispatch(updateProfile({ travelModeTripId: isOn ? trip.id : null }))
            }
        />
    );
}
