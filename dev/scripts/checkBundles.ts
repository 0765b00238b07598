import { inspectBundle } from './bundleInspection';

/** Usage: `checkBundles.ts <exportDirectory>`. Fails if a phone bundle contains dev code. */
const [exportDirectory = 'app/dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
    const { byteCount, devCode } = inspectBundle(exportDirectory, platform);
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);
    if (devCode.length > 0) {
        console.error(`The ${platform} bundle contains dev code: ${devCode.join(', ')}`);
        process.exitCode = 1;
    }
}
