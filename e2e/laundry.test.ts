import { MINUTE_MS } from '@lapel/domain/core/dates';
import type { Page } from 'playwright-core';

import type { FakeLockScreenTimer } from '../dev/fakes/fakeLockScreenTimer';
import { createTestUser, readDocuments } from '../dev/testing/emulator/emulatorUsers';
import { buildGarment, buildOutfit } from '../dev/testing/factories/coreFactories';
import { buildGarments, buildSocks } from '../dev/testing/factories/laundryFactories';
import { waitUntil } from '../dev/testing/waitUntil';
import { openSignedInPage } from './support/browser';
import { openTab, pressButton } from './support/controls';

function readCountdownDurations(page: Page): Promise<number[]> {
    return page.evaluate(() => {
        const services: { lockScreenTimer: FakeLockScreenTimer } = Reflect.get(
            globalThis,
            'previewServices',
        );
        return services.lockScreenTimer
            .getCountdowns()
            .map(({ startedAt, endsAt }) => endsAt - startedAt);
    });
}

async function readStates(uid: string): Promise<string[]> {
    return (await readDocuments(uid, 'garments')).map(({ laundryState }) => laundryState).sort();
}

it('shows an outfit’s two socks under Dirty and its other pieces as worn after Wear', async () => {
    const pieces = [
        buildGarment({ name: 'Oxford shirt' }),
        buildGarment({ name: 'Straight jeans', type: 'jeans', colours: ['denim'] }),
        buildGarment({ name: 'Chelsea boots', type: 'boots', colours: ['brown'] }),
    ];
    const outfit = buildOutfit(pieces, { status: 'saved' });
    const user = await createTestUser({
        documents: { garments: [...pieces, ...buildSocks(2)], outfits: [outfit] },
    });
    const page = await openSignedInPage(user);

    await openTab(page, 'Outfits');
    await pressButton(page, outfit.headline);
    await pressButton(page, 'Basics');
    await pressButton(page, 'Increase: Navy socks');
    await pressButton(page, 'Done');
    await page.getByRole('button', { name: 'Wear', exact: true }).click();
    await pressButton(page, 'Back');
    await openTab(page, 'Laundry');

    await page.getByRole('checkbox', { name: 'Navy socks × 2' }).waitFor();
    await openTab(page, 'Being worn 3');
    for (const { name } of pieces) {
        await page.getByRole('checkbox', { name }).waitFor();
    }
    await waitUntil(async () =>
        expect(await readStates(user.uid)).toEqual(['dirty', 'dirty', 'worn', 'worn', 'worn']),
    );
});

it('shows a 45-minute wash on the Lock Screen, also after a restart, until Done', async () => {
    const garments = buildGarments(3, { laundryState: 'dirty' });
    const user = await createTestUser({ documents: { garments } });
    const page = await openSignedInPage(user);
    const waitForCountdowns = (durations: number[]) =>
        waitUntil(async () => expect(await readCountdownDurations(page)).toEqual(durations));

    await openTab(page, 'Laundry');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Start wash · 3 pieces');
    await page.getByRole('checkbox', { name: '45 min' }).click();
    await pressButton(page, 'Start timer');
    await waitForCountdowns([45 * MINUTE_MS]);
    await waitUntil(async () =>
        expect(await readStates(user.uid)).toEqual(Array(3).fill('washing')),
    );

    await page.reload();
    await openTab(page, 'Laundry');
    await waitForCountdowns([45 * MINUTE_MS]);
    await pressButton(page, 'Done: Lights');

    await waitForCountdowns([]);
    await waitUntil(async () => expect(await readStates(user.uid)).toEqual(Array(3).fill('clean')));
});
