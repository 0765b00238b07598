/** A promise that the test resolves when it chooses. */
export function createDeferred(): { promise: Promise<void>; resolve(): void } {
    let resolve = (): void => undefined;
    const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
    return { promise, resolve };
}
