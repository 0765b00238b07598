import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import type { InferenceSession } from 'onnxruntime-web';

import type { ModelFile } from '../features/vision/inference/modelFiles';
import type { ModelRuntime } from '../features/vision/inference/modelRuntime';

/** Caches `load` by file. A failed load is not cached, so the next call retries it. */
function cacheByFile<Value>(
    load: (file: ModelFile) => Promise<Value>,
): (file: ModelFile) => Promise<Value> {
    const cache = new Map<ModelFile, Promise<Value>>();
    return (file) => {
        const value =
            cache.get(file) ??
            load(file).catch((error: unknown) => {
                cache.delete(file);
                throw error;
            });
        cache.set(file, value);
        return value;
    };
}

/**
 * Runs ONNX models on one WebAssembly thread. The runtime and each model load on first use, so
 * functions that analyse no photo do not pay for them.
 */
export function createOnnxRuntime(
    getFilePath: (file: ModelFile) => string,
    importOnnx = (): Promise<typeof import('onnxruntime-web')> => import('onnxruntime-web'),
): ModelRuntime {
    const getSession = cacheByFile(async (file): Promise<InferenceSession> => {
        const onnx = await importOnnx();
        onnx.env.wasm.numThreads = 1;
        return onnx.InferenceSession.create(await readFile(getFilePath(file)), {
            logSeverityLevel: 3,
            freeDimensionOverrides: file.inputSize ? { size: file.inputSize } : {},
        });
    });

    return {
        async runModel(file, { data, dims }) {
            const session = await getSession(file);
            const { Tensor } = await importOnnx();
            // Inference blocks the event loop. Yielding first lets the call's deadline timer fire.
            await setImmediate();
            const outputs = await session.run({
                [session.inputNames[0] ?? '']: new Tensor('float32', data, dims),
            });
            return {
                getTensor(name = session.outputNames[0] ?? '') {
                    const output = outputs[name];
                    if (output?.type !== 'float32') {
                        throw new Error(`${file.fileName} has no float32 output named "${name}"`);
                    }
                    return { data: output.data as Float32Array, dims: output.dims };
                },
            };
        },
        readLines: cacheByFile(async (file) =>
            (await readFile(getFilePath(file), 'utf8')).split(/\r?\n/),
        ),
    };
}
