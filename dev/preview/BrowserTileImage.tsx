import type { TileImageProps } from '@lapel/app/src/services/TileImage';
import { parseImageFileName } from '@lapel/domain/photos/imageFile';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { browserFileStorage } from './browserFileStorage';

export function BrowserTileImage({ uri, resizeMode }: TileImageProps): ReactElement | null {
    const [file, setFile] = useState<{ uri: string; base64: string } | null>(null);
    useEffect(() => {
        browserFileStorage.readBase64(uri).then(
            (base64) => setFile({ uri, base64 }),
            () => setFile(null),
        );
    }, [uri]);
    return (
        file && (
            <Image
                testID={file.uri}
                source={{
                    uri: `data:image/${parseImageFileName(file.uri).format};base64,${file.base64}`,
                }}
                resizeMode={resizeMode}
                style={StyleSheet.absoluteFill}
            />
        )
    );
}
