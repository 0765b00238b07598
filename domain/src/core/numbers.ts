export function clampValue(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

/** Returns NaN where `values` is empty. */
export function getMean(values: readonly number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}
