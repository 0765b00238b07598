import { DAY_MS } from '@lapel/domain/core/dates';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildGarment, buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import { buildSmallWardrobe } from '../../../../dev/testing/factories/outfitFactories';
import { pressLastControl } from '../../../../dev/testing/screens/controls';
import {
    listItemIds,
    listRequests,
    markDirty,
    requestOutfits,
    waitForResult,
} from '../../../../dev/testing/screens/outfitRequests';
import type { RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { renderStylistApp } from '../../../../dev/testing/screens/renderStylistApp';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import { selectDocument, selectDocuments } from '../sync/syncSelectors';

function getShownGarment(app: RenderedApp, category: string) {
    return listItemIds(app)[0]!
        .map((id) => selectDocument(app.store.getState(), 'garments', id)!)
        .find((garment) => garment.category === category)!;
}

describe('result actions', () => {
    it('keeps a locked skirt through three regenerations while the rest differs', async () => {
        const tops = (
            ['red', 'green', 'pink', 'beige', 'grey', 'sage', 'navy', 'blush', 'lilac'] as const
        ).map((colour) => buildGarment({ type: 'blouse', colours: [colour] }));
        const app = await renderStylistApp({
            garments: [...Object.values(buildSmallWardrobe()), ...tops],
        });
        await requestOutfits('work in a skirt');
        await userEvent.press(screen.getAllByRole('button', { name: 'Black skirt' })[0]!);
        await pressLastControl('Keep this piece');
        const shownOutfits = listItemIds(app);

        for (let count = 0; count < 3; count++) {
            await pressLastControl('Restyle the rest');
            await waitForResult();
            shownOutfits.push(...listItemIds(app));
        }

        expect(listRequests(app)[3]?.input).toMatchObject({ lockedIds: ['skirt'] });
        expect(shownOutfits.every((itemIds) => itemIds.includes('skirt'))).toBe(true);
        expect(new Set(shownOutfits.map(String)).size).toBe(shownOutfits.length);
    });

    it('builds every outfit around the piece to style', async () => {
        const app = await renderStylistApp();

        await app.openScreen('OutfitResult', { lockedGarmentId: 'blueShirt' });
        await waitForResult();

        expect(listItemIds(app).every((itemIds) => itemIds.includes('blueShirt'))).toBe(true);
    });

    it('swaps one piece without a request, and undoes it', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const [originalIds] = listItemIds(app);
        const shoes = getShownGarment(app, 'shoes');

        await pressLastControl('Swap');
        await userEvent.press(screen.getByRole('radio', { name: shoes.name }));
        await pressLastControl(shoes.id === 'heels' ? /Brown loafers/ : /Black heels/);
        expect(listItemIds(app)[0]).not.toContain(shoes.id);
        await pressLastControl('Undo');

        expect(listItemIds(app)[0]).toEqual(originalIds);
        expect(listRequests(app)).toHaveLength(1);
    });

    it('offers a swap, and wears nothing, when a piece got dirty before Wear', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const top = getShownGarment(app, 'top');
        await markDirty(app, top.id);

        await pressLastControl('Wear');

        expect(screen.getByText(`In place of ${top.name}`)).toBeOnTheScreen();
        expect(selectDocuments(app.store.getState(), 'wears')).toEqual([]);
    });

    it('makes one transition when Wear is tapped twice', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const wearButton = screen.getByRole('button', { name: 'Wear' });

        await act(async () => {
            fireEvent.press(wearButton);
            fireEvent.press(wearButton);
        });

        expect(getShownGarment(app, 'top')).toMatchObject({
            laundryState: 'worn',
            wearCountSinceWash: 1,
        });
    });

    it('saves the outfit on the chosen page', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');

        await userEvent.press(screen.getByRole('tab', { name: /Outfit 2 of/ }));
        await pressLastControl('Save');

        expect(selectDocuments(app.store.getState(), 'outfits')).toMatchObject([
            { status: 'saved', promptText: 'work', itemIds: listItemIds(app)[1] },
        ]);
    });

    it('sends a dismissed outfit and its reason with the next request', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const [dismissedIds] = listItemIds(app);

        await pressLastControl('Not for me');
        await pressLastControl('Too formal');
        await pressLastControl('New ideas');
        await waitForResult();

        expect(listRequests(app)[1]?.input).toMatchObject({
            context: {
                dismissedOutfits: [dismissedIds],
                feedback: [{ kind: 'notMe', tags: ['tooFormal'] }],
            },
        });
    });

    it('pads a small piece of the collage to a full touch target', async () => {
        const collageWidth = 160;
        await renderStylistApp();
        await requestOutfits('work, no heels');

        fireEvent(screen.getByLabelText('Pieces'), 'layout', {
            nativeEvent: { layout: { width: collageWidth } },
        });

        const { width, paddingHorizontal } = StyleSheet.flatten(
            screen.getByLabelText('Brown loafers').props.style,
        );
        const pieceWidth = (parseFloat(width) / 100) * collageWidth;
        expect(pieceWidth).toBeLessThan(48);
        expect(pieceWidth + 2 * paddingHorizontal).toBeGreaterThanOrEqual(48);
    });
});

describe('a stored outfit', () => {
    const { whiteShirt, trousers, loafers } = buildSmallWardrobe();
    const outfit = buildOutfit([whiteShirt, trousers, loafers], {
        status: 'worn',
        wornAt: TEST_NOW - 3 * DAY_MS,
    });

    it.each([
        [4.94, '4.9 out of 10: Weak'],
        [4.96, '5.0 out of 10: Fair'],
        [7.44, '7.4 out of 10: Fair'],
        [7.46, '7.5 out of 10: Great'],
    ])('shows a rating of %f as "%s"', async (rating, label) => {
        const app = await renderStylistApp({ outfits: [{ ...outfit, rating }] });

        await app.openScreen('Outfit', { outfitId: outfit.id });

        expect(screen.getByRole('progressbar', { name: label })).toBeOnTheScreen();
    });

    it('can be worn again', async () => {
        const app = await renderStylistApp({ outfits: [outfit] });
        await app.openScreen('Outfit', { outfitId: outfit.id });

        await pressLastControl('Wear again');

        expect(screen.getByText('You’re wearing this today')).toBeOnTheScreen();
    });

    it('marks a deleted piece, and replaces it in a copy', async () => {
        const garments = Object.values(buildSmallWardrobe({ loafers: { deletedAt: 1 } }));
        const app = await renderStylistApp({ garments, outfits: [outfit] });
        await app.openScreen('Outfit', { outfitId: outfit.id });
        expect(screen.getByText('Item removed')).toBeOnTheScreen();

        await pressLastControl('Wear again');
        await pressLastControl(/Black heels/);

        expect(listItemIds(app)).toEqual([['whiteShirt', 'trousers', 'heels']]);
        expect(selectDocument(app.store.getState(), 'outfits', outfit.id)).toMatchObject(outfit);
    });

    it('reads its styling note from the server once', async () => {
        const app = await renderStylistApp({ outfits: [outfit] });
        app.services.accountReader.setStylingNote(outfit.id, 'Tuck in the shirt.');
        const readStylingNote = jest.spyOn(app.services.accountReader, 'readStylingNote');

        await app.openScreen('Outfit', { outfitId: outfit.id });
        await pressLastControl('Back');
        await app.openScreen('Outfit', { outfitId: outfit.id });

        expect(screen.getByText('Tuck in the shirt.')).toBeOnTheScreen();
        expect(readStylingNote).toHaveBeenCalledTimes(1);
    });
});
