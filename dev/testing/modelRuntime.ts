import { join } from 'node:path';
import { runInThisContext } from 'node:vm';

import { createOnnxRuntime } from '@lapel/backend/src/infrastructure/onnxRuntime';

// Jest's sandbox forbids the dynamic import of the WebAssembly loader. ONNX Runtime is therefore
// loaded by Node itself, and then accepts only the Float32Array of Node's own realm.
const requireOutsideSandbox = process.getBuiltinModule('module').createRequire(__filename);
globalThis.Float32Array = runInThisContext('Float32Array');

/** The production runtime on the model files' source paths, so that it needs no backend build. */
export const sourceModelRuntime = createOnnxRuntime(
    (file) => join(__dirname, '../..', file.sourcePath),
    async () => requireOutsideSandbox('onnxruntime-web'),
);
