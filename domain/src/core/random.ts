/** Returns a number in [0, 1), like `Math.random`. */
export type RandomGenerator = () => number;

/** Mulberry32: the same `seed` gives the same sequence on every runtime. */
export function createRandomGenerator(seed: number): RandomGenerator {
    let state = seed >>> 0;
    return () => {
        state = (state + 0x6d2b79f5) >>> 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    };
}

/** FNV-1a. Turns an id or a date into a seed. */
export function hashText(text: string): number {
    let hash = 0x811c9dc5;
    for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
    }
    return hash >>> 0;
}

export function pickRandom<Item>(items: readonly Item[], random: RandomGenerator): Item {
    const item = items[Math.floor(random() * items.length)];
    if (item === undefined) {
        throw new RangeError('items is empty');
    }
    return item;
}
