import { createGarment } from '../garments/garment';
import { createLayout, isWearable } from './pieces/layout';
import { preparePieces } from './pieces/piece';
import { createSwipeCards } from './swipeCards';

describe('swipe cards', () => {
    const cards = createSwipeCards({ seed: 3, count: 18 });

    it('are wearable', () => {
        const layouts = cards.map((card) =>
            createLayout(
                preparePieces(
                    card.map((piece) =>
                        createGarment({ id: 'id', createdAt: 0, name: '', ...piece }),
                    ),
                ),
            ),
        );

        expect(layouts.every((layout) => isWearable(layout) && layout.shoes !== null)).toBe(true);
    });

    it('all differ', () => {
        expect(new Set(cards.map((card) => JSON.stringify(card))).size).toBe(cards.length);
    });
});
