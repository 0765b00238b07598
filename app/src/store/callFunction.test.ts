import { analyseGarmentContract, removeBackgroundContract } from '@lapel/domain/contracts/vision';

import { buildProfile } from '../../../dev/testing/factories/coreFactories';
import { TEST_USER } from '../../../dev/testing/testServices';
import { createTestStore } from '../../../dev/testing/testStore';
import { updateProfile } from '../features/sync/syncThunks';
import { callFunction } from './callFunction';

const CUTOUT = { photoKey: 'photo', cutoutKey: 'photo_cutout', isDoubtful: false };

it('sends nothing and names the consent that is missing', async () => {
    const { store, services } = await createTestStore({
        profiles: [buildProfile({ aiConsent: true })],
    });

    const call = store.dispatch(callFunction(analyseGarmentContract, { photoKeys: ['photo'] }));

    await expect(call).rejects.toMatchObject({ reason: 'photoConsentRequired' });
    expect(services.callableClient.calls).toEqual([]);
});

it('sends nothing if the consent is withdrawn while the profile syncs', async () => {
    const { store, services } = await createTestStore();
    services.callableClient.setHandler(removeBackgroundContract, () => CUTOUT);
    store.dispatch(updateProfile({ photoConsent: true }));

    const call = store.dispatch(callFunction(removeBackgroundContract, { photoKey: 'photo' }));
    store.dispatch(updateProfile({ photoConsent: false }));

    await expect(call).rejects.toMatchObject({ reason: 'photoConsentRequired' });
    expect(services.callableClient.calls).toEqual([]);
});

it('syncs a consent just given before it calls', async () => {
    const { store, services } = await createTestStore();
    let serverProfile;
    services.callableClient.setHandler(removeBackgroundContract, async () => {
        serverProfile = (await services.syncServer.pull(TEST_USER.uid, 0)).entries[0]?.document;
        return CUTOUT;
    });

    store.dispatch(updateProfile({ photoConsent: true }));
    await store.dispatch(callFunction(removeBackgroundContract, { photoKey: 'photo' }));

    expect(serverProfile).toMatchObject({ photoConsent: true });
});
