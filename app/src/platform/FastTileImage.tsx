import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TileImageProps } from '../services/TileImage';

export function FastTileImage({ uri, resizeMode }: TileImageProps): ReactElement {
    return <FastImage source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
}
