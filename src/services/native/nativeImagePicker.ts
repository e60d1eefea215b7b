import {Platform} from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';

import type {ImagePicker, ImagePickerResult} from '../ImagePicker';

function mapResponse(response: ImagePickerResponse): ImagePickerResult {
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode === 'camera_unavailable') {
    return {status: 'cameraUnavailable'};
  }
  if (response.errorCode === 'permission') {
    return {status: 'permissionDenied'};
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The image picker returned no uri: ${response.errorMessage ?? 'no message'}`);
  }
  return {status: 'picked', uri};
}

export const nativeImagePicker: ImagePicker = {
  async capturePhoto() {
    // Without access, the iOS picker shows a black viewfinder and reports no error. Android
    // delegates to the camera app, which needs no permission from this one.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== 'granted') {
      return {status: 'permissionDenied'};
    }
    return mapResponse(await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}));
  },

  async pickPhoto() {
    return mapResponse(await launchImageLibrary({mediaType: 'photo'}));
  },
};
