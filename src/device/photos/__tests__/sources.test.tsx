/** The picker and the camera, against the replies and errors that their sources give. */
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { photos } from '..';
import { NoSpaceError } from '../../../services/posture/photoLimits';

const mockCameraLoaded = jest.fn();
const mockShot = { saveToTemporaryFileAsync: jest.fn(), dispose: jest.fn() };
const mockUsePhotoOutput = jest.fn(() => ({ capturePhoto: async () => mockShot }));

jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-vision-camera', () => {
  mockCameraLoaded();
  return { Camera: 'Camera', CommonResolutions: {}, usePhotoOutput: mockUsePhotoOutput };
});

const loadsAtLaunch = mockCameraLoaded.mock.calls.length;
const UPRIGHT = { uri: 'file:///tmp/a.jpg', width: 1536, height: 2048 };

beforeEach(() => {
  jest.clearAllMocks();
  getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1536, height: 2048 });
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: UPRIGHT.uri, width: 2048, height: 1536 }],
  });
  mockShot.saveToTemporaryFileAsync.mockResolvedValue('/tmp/a.jpg');
});

describe('the picker', () => {
  test('encodes afresh, and gives the upright size rather than the stored one', async () => {
    expect(await photos.pick()).toEqual(UPRIGHT);
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 0.9, maxWidth: 2048, maxHeight: 2048 })
    );
  });

  test('gives null when she cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await photos.pick()).toBeNull();
  });

  test.each(['permission', 'others'])('rejects the reply "%s"', async (errorCode) => {
    launchImageLibrary.mockResolvedValue({ errorCode });
    await expect(photos.pick()).rejects.toThrow(errorCode);
  });

  test.each([
    ['not a picture', { width: 0, height: 0 }],
    ['could not encode', { width: 6048, height: 8064 }],
  ])('refuses a file: %s', async (message, size) => {
    Image.getSize.mockResolvedValue(size);
    await expect(photos.pick()).rejects.toThrow(message);
  });

  test('does not trust a copy made on a full phone', async () => {
    getFSInfo.mockResolvedValue({ freeSpace: 0 });
    await expect(photos.pick()).rejects.toBeInstanceOf(NoSpaceError);
  });
});

describe('the camera', () => {
  function show() {
    const ref = createRef();
    const onUnavailable = jest.fn();
    render(<photos.CameraView ref={ref} lens="front" onUnavailable={onUnavailable} />);
    return { camera: ref.current, onUnavailable };
  }

  test('is not loaded at launch', () => {
    expect(loadsAtLaunch).toBe(0);
  });

  test('takes an unmirrored JPEG and frees its memory', async () => {
    expect(await show().camera.capture()).toEqual(UPRIGHT);
    expect(screen.root.props).toMatchObject({ device: 'front', mirrorMode: 'off' });
    expect(mockUsePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
    expect(mockShot.dispose).toHaveBeenCalledTimes(1);
  });

  test('frees the memory of a photo that it could not write', async () => {
    mockShot.saveToTemporaryFileAsync.mockRejectedValue(new Error('EIO'));
    await expect(show().camera.capture()).rejects.toThrow('EIO');
    expect(mockShot.dispose).toHaveBeenCalledTimes(1);
  });

  test('says when the phone is full', async () => {
    getFSInfo.mockResolvedValue({ freeSpace: 0 });
    await expect(show().camera.capture()).rejects.toBeInstanceOf(NoSpaceError);
  });

  test('says when the lens cannot be used', () => {
    const { onUnavailable } = show();
    screen.root.props.onError(new Error('No camera'));
    expect(onUnavailable).toHaveBeenCalled();
  });
});
