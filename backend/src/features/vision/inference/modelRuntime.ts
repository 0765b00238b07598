import type { ModelFile } from './modelFiles';

export interface FloatTensor {
    data: Float32Array;
    dims: readonly number[];
}

export interface ModelRuntime {
    /** Runs a model that has one input. */
    runModel(file: ModelFile, input: FloatTensor): Promise<ModelOutputs>;
    readLines(file: ModelFile): Promise<string[]>;
}

interface ModelOutputs {
    /** Returns the output called `name`, or the model's first output. */
    getTensor(name?: string): FloatTensor;
}

/** Returns a runtime that starts no further inference once `signal` has aborted. */
export function withAbortSignal(runtime: ModelRuntime, signal: AbortSignal): ModelRuntime {
    return {
        ...runtime,
        async runModel(file, input) {
            signal.throwIfAborted();
            return runtime.runModel(file, input);
        },
    };
}
