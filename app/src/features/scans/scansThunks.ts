import { scanLaundryContract, type ScanMatch } from '@lapel/domain/contracts/scans';
import { ignoreAppError } from '@lapel/domain/core/errors';

import type { ImageSource } from '../../services/ImageEncoder';
import { callFunction } from '../../store/callFunction';
import type { AppThunk } from '../../store/types';
import { withTemporaryUpload } from '../photos/transferThunks';
import { syncNow } from '../sync/syncThunks';

/** Reuse `requestId` for a retry with the same photo, so that the scan is counted once. */
export function scanPile(source: ImageSource, requestId: string): AppThunk<Promise<ScanMatch[]>> {
    return (dispatch, getState) =>
        dispatch(
            withTemporaryUpload(source, async (photoKey) => {
                if (getState().outbox.pending.length > 0) {
                    // The server can match only the garments that it has.
                    await dispatch(syncNow()).catch(ignoreAppError);
                }
                const { matches } = await dispatch(
                    callFunction(scanLaundryContract, { photoKey }, requestId),
                );
                return matches;
            }),
        );
}
