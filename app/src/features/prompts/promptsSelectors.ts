import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../store/rootReducer';
import { selectDocuments } from '../sync/syncSelectors';

/** Oldest first, so that a new prompt never moves the chips that the user knows. */
export const selectQuickPrompts = createSelector(
    (state: RootState) => selectDocuments(state, 'quickPrompts'),
    (prompts) => [...prompts].sort((first, second) => first.createdAt - second.createdAt),
);
