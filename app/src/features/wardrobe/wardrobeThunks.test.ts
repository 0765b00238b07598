import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { createTestStore } from '../../../../dev/testing/testStore';
import { addBatch } from './wardrobeThunks';

describe('adding basics', () => {
    const batch = { type: 'socks', colour: 'navy', count: 20 } as const;

    it('saves 20 pieces as one operation, so that a crash leaves none or all', async () => {
        const { store } = await createTestStore();

        store.dispatch(addBatch(batch));

        expect(store.getState().outbox.pending.map(({ changes }) => changes.length)).toEqual([20]);
    });

    it('refuses a batch that would exceed 5,000 garments', async () => {
        const garments = Array.from({ length: 4981 }, () => buildGarment());
        const { store } = await createTestStore({ garments });

        expect(() => store.dispatch(addBatch(batch))).toThrow(
            expect.objectContaining({ reason: 'wardrobeFull' }),
        );
    });
});
