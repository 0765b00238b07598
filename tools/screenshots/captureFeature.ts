import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { i18n } from '@lapel/app/src/i18n/i18n';
import type { Page } from 'playwright-core';

import { REPOSITORY_DIRECTORY } from '../../dev/paths';
import { createTestUser } from '../../dev/testing/emulator/emulatorUsers';
import { closeBrowser, closePages, openPage, openSignedInPage } from '../../e2e/support/browser';
import { writeContactSheets } from './contactSheet';
import type { Scene, SceneContext } from './scene';
import type { Variant } from './variants';

const ANIMATION_DURATION_MS = 700;

export interface CaptureJob {
    feature: string;
    variantName: string;
    variant: Variant;
    /** Without it, every scene of the feature runs. */
    sceneName?: string;
}

function createSceneContext(variant: Variant, capture: SceneContext['capture']): SceneContext {
    const { width, height, isDark, language, hasLargeText } = variant;
    return {
        language,
        t: i18n.t,
        capture,
        async openApp(user, options) {
            const pageOptions = {
                width,
                height,
                isDark,
                locale: language === 'en' ? 'en-GB' : language,
                ...options,
                async prepare(page: Page) {
                    if (hasLargeText) {
                        await page.addInitScript({ path: join(__dirname, 'largeText.js') });
                    }
                    await options?.prepare?.(page);
                },
            };
            if (user === null) {
                return openPage(pageOptions);
            }
            const profile = user.profile === null ? null : { language, ...user.profile };
            return openSignedInPage(await createTestUser({ ...user, profile }), pageOptions);
        },
    };
}

/** Writes the screenshots, contact sheets and layout audit of one feature in one variant. */
async function captureFeature({
    feature,
    variantName,
    variant,
    sceneName,
}: CaptureJob): Promise<void> {
    const { scenes }: { scenes: Scene[] } = await import(`./scenes/${feature}.ts`);
    const directory = join(REPOSITORY_DIRECTORY, 'screenshots', variantName, feature);
    await rm(directory, { recursive: true, force: true });
    await mkdir(directory, { recursive: true });
    await i18n.changeLanguage(variant.language);

    const auditScript = await readFile(join(__dirname, 'layoutAudit.js'), 'utf8');
    const imagePaths: string[] = [];
    const auditLines: string[] = [];
    async function capture(page: Page, name: string): Promise<void> {
        const path = join(
            directory,
            `${String(imagePaths.length + 1).padStart(2, '0')}-${name}.png`,
        );
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path });
        imagePaths.push(path);
        const faults = await page.evaluate<string[]>(auditScript);
        auditLines.push(...faults.map((fault) => `${basename(path)}: ${fault}\n`));
    }

    for (const scene of scenes.filter(({ name }) => name === (sceneName ?? name))) {
        try {
            await scene.run(createSceneContext(variant, capture)).finally(closePages);
        } catch (error) {
            process.exitCode = 1;
            console.error(`Scene "${scene.name}" failed in ${variantName}:`, error);
        }
    }
    await writeContactSheets(imagePaths, variant, directory);
    await writeFile(`${directory}.txt`, auditLines.join(''));
    console.log(`${directory}: ${imagePaths.length} screenshots, ${auditLines.length} audit lines`);
}

process.once('message', async (job: CaptureJob) => {
    await captureFeature(job).finally(closeBrowser);
    process.disconnect();
});
