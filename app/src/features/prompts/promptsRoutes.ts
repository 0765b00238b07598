import type { Routes } from '../../navigation/routes';
import { QuickPromptEditorScreen } from './screens/QuickPromptEditorScreen';
import { QuickPromptsScreen } from './screens/QuickPromptsScreen';

export type PromptsParams = {
    QuickPrompts: undefined;
    /** `text` prefills a new prompt. */
    QuickPromptEditor: { promptId?: string; text?: string };
};

export const promptsRoutes: Routes<PromptsParams> = {
    QuickPrompts: QuickPromptsScreen,
    QuickPromptEditor: QuickPromptEditorScreen,
};
