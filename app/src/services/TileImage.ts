import type { ComponentType } from 'react';

export interface TileImageProps {
    /** From `FileStorage.getUri`. */
    uri: string;
    resizeMode: 'contain' | 'cover';
}

/** Draws a stored file over the whole of its parent. */
export type TileImage = ComponentType<TileImageProps>;
