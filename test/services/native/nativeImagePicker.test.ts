import {nativeImagePicker} from '@services/native/nativeImagePicker';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {IOS: {CAMERA: 'ios.permission.CAMERA'}},
  request: jest.fn(),
}));

const PHOTO_RESPONSE = {assets: [{uri: 'file:///cache/1.jpg', type: 'image/jpeg'}]};

beforeEach(() => {
  jest.resetAllMocks();
  launchCamera.mockResolvedValue(PHOTO_RESPONSE);
});

describe('capturePhoto', () => {
  it.each([
    [PHOTO_RESPONSE, {status: 'picked', uri: 'file:///cache/1.jpg'}],
    [{didCancel: true}, {status: 'cancelled'}],
    [{errorCode: 'camera_unavailable'}, {status: 'cameraUnavailable'}],
    [{errorCode: 'permission'}, {status: 'permissionDenied'}],
  ])('maps %j to %j', async (response, expectedResult) => {
    Platform.OS = 'ios';
    request.mockResolvedValue('granted');
    launchCamera.mockResolvedValue(response);

    expect(await nativeImagePicker.capturePhoto()).toEqual(expectedResult);
  });

  it('returns permissionDenied on iOS when camera access is blocked', async () => {
    Platform.OS = 'ios';
    request.mockResolvedValue('blocked');

    expect(await nativeImagePicker.capturePhoto()).toEqual({status: 'permissionDenied'});
  });

  it('requests no permission on Android', async () => {
    Platform.OS = 'android';

    await nativeImagePicker.capturePhoto();

    expect(request).not.toHaveBeenCalled();
  });
});

describe('pickPhoto', () => {
  it('returns the URI of the selected photo', async () => {
    launchImageLibrary.mockResolvedValue(PHOTO_RESPONSE);

    expect(await nativeImagePicker.pickPhoto()).toEqual({
      status: 'picked',
      uri: 'file:///cache/1.jpg',
    });
  });

  it('rejects with the message of any other error', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

    await expect(nativeImagePicker.pickPhoto()).rejects.toThrow('Activity error');
  });
});
