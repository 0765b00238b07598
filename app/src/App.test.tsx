import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { renderApp } from '../../dev/testing/screens/renderApp';

describe('app state', () => {
    it('writes the state when the app leaves the foreground', async () => {
        jest.mocked(AppState.addEventListener).mockClear();
        const { store } = await renderApp();
        const persistState = jest.spyOn(store, 'persistState');

        await act(async () => {
            for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
                listener('background');
            }
        });

        expect(persistState).toHaveBeenCalled();
    });
});

describe('sheet', () => {
    it('closes when another screen opens, as after a tap on a notification', async () => {
        const { openScreen } = await renderApp();
        await openScreen('Preferences');
        await userEvent.press(screen.getByText('Language'));
        expect(screen.getByText('Deutsch')).toBeOnTheScreen();

        await openScreen('About');

        expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).toBeNull();
    });
});

describe('screen reader', () => {
    it('names a switch through the prop that the native control reads', async () => {
        const { openScreen } = await renderApp();

        await openScreen('Preferences');

        expect(screen.getByLabelText('AI analysis')).toHaveProp(
            'accessibilityLabel',
            'AI analysis',
        );
    });

    it('cannot reach the screen behind a dialog', async () => {
        const { openScreen } = await renderApp();
        await openScreen('Preferences');

        await userEvent.press(screen.getByText('Sign out'));

        expect(await screen.findByText('Cancel')).toBeOnTheScreen();
        expect(screen.queryByText('Language')).toBeNull();
    });

    it('announces the error of a field', async () => {
        const { openScreen } = await renderApp();
        await openScreen('QuickPromptEditor', {});

        await userEvent.press(screen.getByText('Save'));

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            (await screen.findByRole('alert')).props.children,
        );
    });
});
