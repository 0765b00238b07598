import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { i18n } from '@lapel/app/src/i18n/i18n';
import type { Page } from 'playwright-core';

import { REPOSITORY_DIRECTORY } from '../../dev/paths';
import { createTestUser } from '../../dev/testing/emulator/emulatorUsers';
import { closeBrowser, closePages, openPage, openSignedInPage } from '../../e2e/support/browser';
import { listCommands } from '../listCommands';
import { writeContactSheets } from './contactSheet';
import type { Scene, SceneContext } from './scene';
import { VARIANTS, type Variant } from './variants';

const ANIMATION_DURATION_MS = 700;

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

/** Returns the number of scenes that failed. */
async function captureFeature(
    feature: string,
    variantName: string,
    variant: Variant,
    sceneName?: string,
): Promise<number> {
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

    let failureCount = 0;
    for (const scene of scenes.filter(({ name }) => name === (sceneName ?? name))) {
        try {
            await scene.run(createSceneContext(variant, capture)).finally(closePages);
        } catch (error) {
            failureCount += 1;
            console.error(`Scene "${scene.name}" failed in ${variantName}:`, error);
        }
    }
    await writeContactSheets(imagePaths, variant, directory);
    await writeFile(`${directory}.txt`, auditLines.join(''));
    console.log(`${directory}: ${imagePaths.length} screenshots, ${auditLines.length} audit lines`);
    return failureCount;
}

/** Usage: `[feature…] [--variant name]… [--scene name]`. Needs a running `npm run dev`. */
async function runCommand(): Promise<void> {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { variant: { type: 'string', multiple: true }, scene: { type: 'string' } },
    });
    const features = positionals.length > 0 ? positionals : listCommands(join(__dirname, 'scenes'));
    let failureCount = 0;
    for (const variantName of values.variant ?? Object.keys(VARIANTS)) {
        const variant = VARIANTS[variantName];
        if (variant === undefined) {
            throw new Error(`--variant must be one of ${Object.keys(VARIANTS).join(', ')}`);
        }
        for (const feature of features) {
            failureCount += await captureFeature(feature, variantName, variant, values.scene);
        }
    }
    process.exitCode = failureCount > 0 ? 1 : 0;
}

runCommand()
    .catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    })
    .finally(closeBrowser);
