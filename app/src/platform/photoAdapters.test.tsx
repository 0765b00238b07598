import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { createFakeFileStorage } from '../../../dev/fakes/fakeFileStorage';
import { browserFileStorage } from '../../../dev/preview/browserFileStorage';
import type { Shutter } from '../services/Camera';
import { deviceCamera } from './deviceCamera';
import { documentFileStorage } from './documentFileStorage';
import { FastTileImage } from './FastTileImage';
import { libraryPicker } from './libraryPicker';
import { manipulatorEncoder } from './manipulatorEncoder';

const mockTakePicture = jest.fn();

jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('expo-camera', () => {
    const { Component } = jest.requireActual<typeof import('react')>('react');
    return {
        Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
        CameraView: class extends Component {
            takePictureAsync = mockTakePicture;
            override render() {
                return null;
            }
        },
    };
});
jest.mock('idb-keyval', () => {
    const values = new Map<string, unknown>();
    return {
        createStore: () => null,
        get: async (key: string) => values.get(key),
        set: async (key: string, value: unknown) => void values.set(key, value),
        del: async (key: string) => void values.delete(key),
        keys: async () => [...values.keys()],
    };
});

const BYTES = Uint8Array.of(0xff, 0, 1, 2);
const BASE64 = Buffer.from(BYTES).toString('base64');
const DATA_URL = `data:image/jpeg;base64,${BASE64}`;

describe.each([
    ['documentFileStorage', documentFileStorage],
    ['browserFileStorage', browserFileStorage],
    ['fakeFileStorage', createFakeFileStorage()],
])('FileStorage: %s', (_name, storage) => {
    beforeAll(() => {
        jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
            const bytes = Uint8Array.from(Buffer.from(String(url).split(',')[1]!, 'base64'));
            return { arrayBuffer: async () => bytes.buffer } as Response;
        });
    });
    afterEach(() => storage.removeFile('a.jpeg'));

    it('lists nothing before the first file', async () => {
        expect(await storage.listFileNames()).toEqual([]);
    });

    it('reads back what it saved, at a URI that ends with the name', async () => {
        expect(await storage.saveFile(DATA_URL, 'a.jpeg')).toBe(BYTES.length);

        expect(storage.getUri('a.jpeg')).toMatch(/(^|\/)a\.jpeg$/);
        expect(await storage.readBase64(storage.getUri('a.jpeg'))).toBe(BASE64);
    });

    it('overwrites a file of the same name', async () => {
        await storage.saveFile(DATA_URL, 'a.jpeg');
        await storage.saveFile('data:image/jpeg;base64,AA==', 'a.jpeg');

        expect(await storage.listFileNames()).toEqual(['a.jpeg']);
        expect(await storage.readBase64(storage.getUri('a.jpeg'))).toBe('AA==');
    });

    it('removes a file, and ignores a second removal', async () => {
        await storage.saveFile(DATA_URL, 'a.jpeg');
        await storage.removeFile('a.jpeg');
        await storage.removeFile('a.jpeg');

        await expect(storage.readBase64(storage.getUri('a.jpeg'))).rejects.toThrow();
    });
});

describe('documentFileStorage', () => {
    it('moves a file from the cache directory to the document directory', async () => {
        const source = new File(Paths.cache, 'encoded.jpg');
        source.create({ intermediates: true });
        source.write(BYTES);

        await documentFileStorage.saveFile(source.uri, 'b.jpeg');

        expect(source.exists).toBe(false);
        expect(await new File(Paths.document, 'photos', 'b.jpeg').bytes()).toEqual(BYTES);
    });

    it('reports a failed write as storageFailed', async () => {
        const saving = documentFileStorage.saveFile(new File(Paths.cache, 'absent').uri, 'c.jpeg');

        await expect(saving).rejects.toMatchObject({ reason: 'storageFailed' });
    });
});

describe('manipulatorEncoder', () => {
    const options = { format: 'webp', maxSideLength: 1024, quality: 0.8 } as const;

    function mockManipulator(width: number, height: number) {
        let size = { width, height };
        const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded', ...size }));
        const release = jest.fn();
        const context = {
            release,
            resize: (newSize: typeof size): unknown => ((size = newSize), context),
            renderAsync: jest.fn(async () => ({ ...size, saveAsync, release })),
        };
        jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
        return { context, saveAsync, release };
    }

    it.each([
        [3024, 4032, { width: 768, height: 1024 }],
        [4000, 1000, { width: 1024, height: 256 }],
        [300, 400, { width: 300, height: 400 }],
    ])('fits %d×%d inside the limit without enlarging it', async (width, height, expected) => {
        const { saveAsync } = mockManipulator(width, height);

        expect(await manipulatorEncoder.encodeImage('file:///a', options)).toMatchObject(expected);
        expect(saveAsync).toHaveBeenCalledWith({ format: 'webp', compress: 0.8 });
    });

    it('releases the context and both bitmaps', async () => {
        const { release } = mockManipulator(3024, 4032);

        await manipulatorEncoder.encodeImage('file:///a', options);

        expect(release).toHaveBeenCalledTimes(3);
    });

    it('reports a file that cannot be decoded as photoUnsupported', async () => {
        mockManipulator(1, 1).context.renderAsync.mockRejectedValue(new Error('corrupt'));

        await expect(manipulatorEncoder.encodeImage('file:///a', options)).rejects.toMatchObject({
            reason: 'photoUnsupported',
        });
    });
});

describe('libraryPicker', () => {
    const source = { uri: 'file:///a.heic', width: 3, height: 4 };
    const result = { canceled: false as const, assets: [{ ...source, exif: { GPSLatitude: 51 } }] };

    it('asks for images up to the limit, and returns only their URIs and sizes', async () => {
        jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);

        expect(await libraryPicker.pickPhotos(5)).toEqual([source]);
        expect(launchImageLibraryAsync).toHaveBeenCalledWith(
            expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 5 }),
        );
    });

    it('returns no photos when the user cancels', async () => {
        jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

        expect(await libraryPicker.pickPhotos(5)).toEqual([]);
    });

    it.each([
        ['a pick', result, [source]],
        ['an error', { code: 'E', message: 'failed' }, []],
        ['nothing', null, []],
    ])('recovers the photos when %s is pending', async (_name, pending, expected) => {
        jest.mocked(getPendingResultAsync).mockResolvedValue(pending);

        expect(await libraryPicker.getPendingPhotos()).toEqual(expected);
    });
});

describe('deviceCamera', () => {
    it('reports a refused permission', async () => {
        const response = { granted: false } as never;
        jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

        expect(await deviceCamera.requestPermission()).toBe(false);
    });

    it('takes a photo through the viewfinder', async () => {
        const shutter = createRef<Shutter>();
        mockTakePicture.mockResolvedValue({ uri: 'file:///a', width: 3, height: 4, format: 'jpg' });
        const { Viewfinder } = deviceCamera;
        render(<Viewfinder ref={shutter} isTorchOn onReady={jest.fn()} onError={jest.fn()} />);

        expect(await shutter.current!.takePhoto()).toEqual({
            uri: 'file:///a',
            width: 3,
            height: 4,
        });
    });
});

describe('FastTileImage', () => {
    it('hands the file to the native view', () => {
        render(<FastTileImage uri="file:///a.webp" resizeMode="contain" />);

        expect(screen.toJSON()).toMatchObject({
            children: [{ props: { source: { uri: 'file:///a.webp' }, resizeMode: 'contain' } }],
        });
    });
});
