import TextRecognition from '@react-native-ml-kit/text-recognition';
import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { createRef } from 'react';
import { createCameraAdapters } from '../../../src/platform/camera/createCameraAdapters.js';

const mockTakePicture = jest.fn();

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({
  CameraView({ ref }) {
    require('react').useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));

const fileSystem = { readBytes: jest.fn(), deletePath: jest.fn() };
const { camera } = createCameraAdapters({ fileSystem });

function mockManipulator(size) {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: 'file:///saved.jpg' }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('converts ML Kit lines and skips those without a frame', async () => {
  const frame = { left: 10, top: 20, width: 100, height: 30 };
  const lines = [
    { text: 'Sortie', frame, confidence: 0.8, elements: [{ text: 'Sortie' }] },
    { text: 'Unpositioned', elements: [] },
  ];
  TextRecognition.recognize.mockResolvedValue({ blocks: [{ lines }] });
  expect(await camera.recognizeLines({ uri: 'file:///a.jpg' }, 'Latin')).toEqual([
    { text: 'Sortie', confidence: 0.8, bounds: { left: 10, top: 20, right: 110, bottom: 50 } },
  ]);
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///a.jpg', 'Latin');
});

test.each([
  [{ width: 8000, height: 6000 }, [[{ width: 2400 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2400 }]]],
  [{ width: 640, height: 480 }, []],
])('limits the longer side of %j and releases the bitmaps', async (size, expectedCalls) => {
  const context = mockManipulator(size);
  await camera.resizeImage({ uri: 'file:///a.heic' }, 2400);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
  expect(context.release).toHaveBeenCalled();
});

test('decodes a thumbnail and deletes its file', async () => {
  const size = { width: 8, height: 8 };
  mockManipulator(size);
  fileSystem.readBytes.mockResolvedValue(
    new Uint8Array(encode({ ...size, data: new Uint8Array(256).fill(200) }, 100).data),
  );
  const { data } = await camera.readThumbnail({ uri: 'file:///a.jpg' }, 8);
  expect([...data.slice(0, 4)]).toEqual([200, 200, 200, 255]);
  expect(fileSystem.deletePath.mock.lastCall[0]).toBe('file:///saved.jpg');
});

test('starts a capture only after the previous one has ended', async () => {
  const previewRef = createRef();
  render(<camera.Preview ref={previewRef} />);
  const image = { uri: 'file:///b.jpg', width: 1080, height: 1440 };
  let overlappingCallCount;
  mockTakePicture
    .mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      overlappingCallCount = mockTakePicture.mock.calls.length - 1;
      throw new Error('Capture failed');
    })
    .mockResolvedValueOnce(image);
  const results = await Promise.allSettled([
    previewRef.current.captureFrame(),
    previewRef.current.captureFrame(),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: image }]);
  expect(overlappingCallCount).toBe(0);
});
