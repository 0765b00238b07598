import type { Language } from '@lapel/domain/core/language';
import type { i18n } from 'i18next';
import type { Page } from 'playwright-core';

import type { TestUserOptions } from '../../dev/testing/emulator/emulatorUsers';
import type { PageOptions } from '../../e2e/support/browser';

export interface SceneContext {
    language: Language;
    /** The app's catalogue in the variant's language: `t('wardrobe:title')`. */
    t: i18n['t'];
    /** Opens the app in this variant as a new user built from `user`, or signed out for null. */
    openApp(user: TestUserOptions | null, options?: PageOptions): Promise<Page>;
    /** Waits for animations to end, then saves the page as `name`. */
    capture(page: Page, name: string): Promise<void>;
}

/** One walk through the app that captures each state on its way. */
export interface Scene {
    name: string;
    run(context: SceneContext): Promise<void>;
}
