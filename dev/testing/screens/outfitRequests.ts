import type { Suggestion } from '@lapel/app/src/features/outfits/suggestion';
import { commitChanges } from '@lapel/app/src/features/sync/syncThunks';
import { updateDocument } from '@lapel/domain/sync/change';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from '../testServices';
import { pressLastControl } from './controls';
import type { RenderedApp } from './renderApp';

export async function submitRequest(text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText('What are you dressing for?'), text);
    await pressLastControl('Suggest outfits');
}

export async function waitForResult(): Promise<void> {
    await screen.findByRole('button', { name: 'Not for me' });
}

export async function requestOutfits(text: string): Promise<void> {
    await submitRequest(text);
    await waitForResult();
}

export function listRequests({ services }: RenderedApp): TestServices['callableClient']['calls'] {
    return services.callableClient.calls.filter(({ name }) => name === 'suggestOutfits');
}

export function getLatestSuggestion({ store }: RenderedApp): Suggestion {
    const [suggestion] = store.getState().outfits.suggestions;
    if (suggestion === undefined) {
        throw new Error('Expected the store to have a suggestion');
    }
    return suggestion;
}

export function listItemIds(app: RenderedApp): string[][] {
    return getLatestSuggestion(app).outfits.map(({ itemIds }) => itemIds);
}

export async function markDirty({ store }: RenderedApp, id: string): Promise<void> {
    await act(async () =>
        store.dispatch(commitChanges([updateDocument('garments', id, { laundryState: 'dirty' })])),
    );
}
