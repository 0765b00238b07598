import { getLocalDate } from '@lapel/domain/core/dates';
import { COLLECTION_NAMES } from '@lapel/domain/sync/collections';

import type { AppThunk } from '../../store/types';
import { selectDocumentsById } from '../sync/syncSelectors';

const EXPORT_FORMAT_VERSION = 1;

/** Shares the phone's copy of every record, with unsynced changes and tombstones. */
export function exportUserData(): AppThunk<Promise<void>> {
    return (_dispatch, getState, { services }) => {
        const state = getState();
        const { plan, planExpiresAt, usage } = state.subscription;
        const exportedAt = services.clock.now();
        const userData = {
            formatVersion: EXPORT_FORMAT_VERSION,
            exportedAt,
            account: { ...state.session.owner, plan, planExpiresAt, usage },
            ...Object.fromEntries(
                COLLECTION_NAMES.map((name) => [
                    name,
                    Object.values(selectDocumentsById(state, name)),
                ]),
            ),
        };
        const fileName = `lapel-${getLocalDate(exportedAt, state.device.timeZone)}.json`;
        return services.fileSharer.shareJson(fileName, JSON.stringify(userData, null, 2));
    };
}
