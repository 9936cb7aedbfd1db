import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../camera';

const mockTakePicture = jest.fn();
const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render() {
      return null;
    }
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function takePhoto(width = 4032, height = 3024) {
  mockTakePicture.mockResolvedValue({ uri: 'file:///original.jpg', width, height });
  const ref = createRef();
  render(<camera.View ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current.takePhoto();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///resized.jpg' });
});

test('taking a photo resolves to the resized file', async () => {
  expect(await takePhoto()).toBe('file:///resized.jpg');
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('a %d x %d photo is resized to %j', async (width, height, expected) => {
  await takePhoto(width, height);
  expect(mockContext.resize).toHaveBeenCalledWith(expected);
});

test('a small photo is not enlarged', async () => {
  await takePhoto(1280, 960);
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('a failed save rejects and releases the native memory', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('disk full'));
  await expect(takePhoto()).rejects.toThrow('disk full');
  expect(mockImage.release).toHaveBeenCalled();
  expect(mockContext.release).toHaveBeenCalled();
});

test('a refused prompt resolves to denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await camera.requestPermission()).toBe('denied');
});
