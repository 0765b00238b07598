import { inspectBundle } from './bundleInspection';

const MAX_BYTE_COUNT = 9_000_000;

/** Usage: `checkBundles.ts <exportDirectory>`. Fails if a phone bundle is too large or has dev code. */
const [exportDirectory = 'app/dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
    const { byteCount, devCode } = inspectBundle(exportDirectory, platform);
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);
    if (byteCount > MAX_BYTE_COUNT) {
        console.error(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BYTE_COUNT}`);
        process.exitCode = 1;
    }
    if (devCode.length > 0) {
        console.error(`The ${platform} bundle contains dev code: ${devCode.join(', ')}`);
        process.exitCode = 1;
    }
}
